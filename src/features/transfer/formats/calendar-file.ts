import { addYears } from 'date-fns/addYears';
import { isValid } from 'date-fns/isValid';
import { groupBy, partition, sortBy, uniqBy } from 'es-toolkit/array';
import ICAL from 'ical.js';

import type { CalendarFile, CalendarOccurrence } from '@/lacrosse/calendar-import';
import { convertToViolation, RuleViolationError } from '@/lacrosse/rule-violation';
import { sortByStart } from '@/lacrosse/schedule';
import { parseStartAt } from '@/lib/dates';

import { assertOccurrenceCount, expandStarts } from './calendar-repeats';
import {
  convertToStartAt,
  findTimeZone,
  formatLocalDate,
  registerTimeZones,
} from './calendar-times';
import { decodeText } from './decode-text';
import { unfoldLines } from './unfold-lines';

function parseCalendars(text: string): ICAL.Component[] {
  const start = text.search(/BEGIN:VCALENDAR/i);
  if (start === -1) throw new RuleViolationError(text.trim() === '' ? 'fileEmpty' : 'notCalendar');
  const end = [...text.matchAll(/END:VCALENDAR/gi)].at(-1);
  if (!end) throw new RuleViolationError('truncatedCalendar');
  assertOccurrenceCount(text.match(/^BEGIN:VEVENT/gim)?.length ?? 0);
  const parsed: unknown[] = ICAL.parse(
    text.slice(start, end.index + end[0].length).replace(/\r\n?/g, '\n'),
  );
  // One calendar parses to a jCal array, which starts with its name; several parse to a list of them.
  return (typeof parsed[0] === 'string' ? [parsed] : parsed).map(
    (jCal) => new ICAL.Component(jCal as unknown[]),
  );
}

function readText(component: ICAL.Component, name: string): string {
  return String(component.getFirstPropertyValue(name) ?? '').trim();
}

function createEvent(component: ICAL.Component): ICAL.Event {
  // ical.js would roll an impossible date, such as month 13, over into a valid one.
  const rawStart = component.getFirstProperty('dtstart')?.toJSON()[3];
  // A date without VALUE=DATE parses as a malformed date-time.
  const start = String(rawStart).replace(/T::$/, '');
  if (!isValid(parseStartAt(start))) throw new RuleViolationError('damagedCalendar');
  if (start !== rawStart) {
    component.removeAllProperties('dtend');
    component.updatePropertyWithValue('dtstart', ICAL.Time.fromDateString(start));
  }
  // Passing no exceptions keeps the constructor from scanning the whole calendar for them.
  return new ICAL.Event(component, { exceptions: [] });
}

function readOccurrences(
  calendar: ICAL.Component,
  horizon: Date,
): Pick<CalendarFile, 'occurrences' | 'completeUids'> {
  registerTimeZones(calendar);
  const defaultZone = findTimeZone(readText(calendar, 'x-wr-timezone'));
  const events = sortBy(calendar.getAllSubcomponents('vevent').map(createEvent), [
    (event) => event.sequence ?? 0,
  ]);
  const [overrides, masters] = partition(events, (event) => event.isRecurrenceException());
  const occurrencesByKey = new Map<string, CalendarOccurrence>();

  function addOccurrence(event: ICAL.Event, start: ICAL.Time, occurrenceDate: string): void {
    const { component } = event;
    const startAt = convertToStartAt(start, event.endDate, defaultZone);
    const summary = readText(component, 'summary');
    const uid = event.uid || `${summary}@${event.startDate}`;
    occurrencesByKey.set(`${uid}/${occurrenceDate}`, {
      uid,
      occurrenceDate,
      startAt,
      summary,
      location: readText(component, 'location'),
      description: readText(component, 'description'),
      category: readText(component, 'categories'),
      isCancelled: readText(component, 'status').toUpperCase() === 'CANCELLED',
    });
  }

  for (const event of masters) {
    const startsByDate = groupBy(
      uniqBy(expandStarts(event, horizon, occurrencesByKey.size), String),
      formatLocalDate,
    );
    for (const [date, starts] of Object.entries(startsByDate)) {
      // The key is the date alone where possible, so that it survives a change of the series' time.
      for (const start of starts)
        addOccurrence(
          event,
          start,
          !event.isRecurring() ? '' : starts.length > 1 ? String(start) : date,
        );
    }
  }
  for (const event of overrides) {
    const zone = masters.find(({ uid }) => uid === event.uid)?.startDate.zone;
    const original = zone ? event.recurrenceId.convertToZone(zone) : event.recurrenceId;
    addOccurrence(
      event,
      event.startDate,
      occurrencesByKey.has(`${event.uid}/${original}`)
        ? String(original)
        : formatLocalDate(original),
    );
  }
  return {
    occurrences: [...occurrencesByKey.values()],
    completeUids: masters.map(({ uid }) => uid),
  };
}

export function readCalendarFile(bytes: Uint8Array, now: Date): CalendarFile {
  // RFC 5545 folds lines by octets, so a fold can fall inside a multi-byte character.
  const text = decodeText(unfoldLines(bytes));
  try {
    const calendars = parseCalendars(text);
    const parts = calendars.map((calendar) => readOccurrences(calendar, addYears(now, 1)));
    const occurrences = sortByStart(parts.flatMap((part) => part.occurrences));
    assertOccurrenceCount(occurrences.length);
    if (occurrences.length === 0) throw new RuleViolationError('noEventsFound');
    const name = readText(calendars[0], 'x-wr-calname') || readText(calendars[0], 'name');
    return { name, occurrences, completeUids: parts.flatMap((part) => part.completeUids) };
  } catch (error) {
    throw convertToViolation(error, 'damagedCalendar');
  }
}
