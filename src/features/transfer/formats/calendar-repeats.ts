import ICAL from 'ical.js';

import { MAX_CALENDAR_OCCURRENCES } from '@/constants/limits';
import { RuleViolationError } from '@/lacrosse/rule-violation';
import { formatDayKey } from '@/lib/dates';

import { formatLocalDate } from './calendar-times';

/** ical.js searches without end for a daily or weekly rule that these parts make impossible. */
const MONTHLY_OR_YEARLY_PARTS = ['BYMONTHDAY', 'BYYEARDAY', 'BYWEEKNO'];
const MAX_INTERVAL = 400;

export function assertOccurrenceCount(count: number): void {
  if (count > MAX_CALENDAR_OCCURRENCES)
    throw new RuleViolationError('tooManyOccurrences', { limit: MAX_CALENDAR_OCCURRENCES });
}

function listValues<Value>(event: ICAL.Event, propertyName: string): Value[] {
  return event.component.getAllProperties(propertyName).flatMap((property) => property.getValues());
}

function isSupportedRule({ freq, interval, parts }: ICAL.Recur): boolean {
  if (interval > MAX_INTERVAL) return false;
  if (freq === 'MONTHLY' || freq === 'YEARLY') return true;
  const hasInvalidPart =
    MONTHLY_OR_YEARLY_PARTS.some((part) => part in parts) || /\d/.test(String(parts.BYDAY ?? ''));
  const canMissItsWeekday = freq === 'DAILY' && 'BYDAY' in parts && interval % 7 === 0;
  return (freq === 'DAILY' || freq === 'WEEKLY') && !hasInvalidPart && !canMissItsWeekday;
}

/** Reads an UNTIL without "Z" in `zone`, and a date as the end of that day. ical.js assumes UTC. */
function localizeUntil(rule: ICAL.Recur, zone: ICAL.Timezone): ICAL.Recur {
  const { until } = rule;
  if (!until || (!until.isDate && until.zone === ICAL.Timezone.utcTimezone)) return rule;
  const localEnd = until.isDate ? ICAL.Time.fromDateTimeString(`${until}T23:59:59`) : until;
  const localized = rule.clone();
  localized.until = localEnd.convertToZone(zone).convertToZone(ICAL.Timezone.utcTimezone);
  return localized;
}

/** Iterates over RRULE and RDATE only: ical.js skips the EXDATE after one that matches nothing. */
function createStartIterator(event: ICAL.Event, rules: ICAL.Recur[]): ICAL.RecurExpansion {
  const component = new ICAL.Component('vevent');
  for (const rule of rules)
    component.addPropertyWithValue('rrule', localizeUntil(rule, event.startDate.zone));
  for (const date of listValues<ICAL.Time>(event, 'rdate'))
    component.addPropertyWithValue('rdate', date);
  return new ICAL.RecurExpansion({ component, dtstart: event.startDate });
}

/** An EXDATE excludes a whole day if either it or the event has no time. */
function removeExcludedStarts(event: ICAL.Event, starts: ICAL.Time[]): ICAL.Time[] {
  const { zone, isDate } = event.startDate;
  const exclusions = new Set(
    listValues<ICAL.Time>(event, 'exdate').map((time) =>
      isDate || time.isDate ? formatLocalDate(time) : String(time.convertToZone(zone)),
    ),
  );
  return starts.filter(
    (start) =>
      !exclusions.has(formatLocalDate(start)) && !exclusions.has(String(start.convertToZone(zone))),
  );
}

/** Lists the start times of `event`. A rule without an end is cut at `horizon`. */
export function expandStarts(
  event: ICAL.Event,
  horizon: Date,
  precedingCount: number,
): ICAL.Time[] {
  if (!event.isRecurring()) return [event.startDate];
  const rules = listValues<ICAL.Recur>(event, 'rrule');
  if (!rules.every(isSupportedRule))
    throw new RuleViolationError('unsupportedRepeat', { value: event.summary ?? '' });
  const lastDay = rules.every((rule) => rule.isFinite()) ? null : formatDayKey(horizon);
  // With only RDATE, the iterator omits DTSTART.
  const starts = rules.length === 0 ? [event.startDate] : [];
  const iterator = createStartIterator(event, rules);
  for (
    let start = iterator.next();
    start && (!lastDay || formatLocalDate(start) <= lastDay);
    start = iterator.next()
  ) {
    assertOccurrenceCount(precedingCount + starts.push(start));
  }
  return removeExcludedStarts(event, starts);
}
