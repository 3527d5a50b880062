import { uniq } from 'es-toolkit/array';
import ICAL from 'ical.js';
import { tzlib_get_ical_block, tzlib_get_timezones } from 'timezones-ical-library';

import { RuleViolationError } from '@/lacrosse/rule-violation';
import type { StartAt } from '@/lib/dates';

import { IANA_NAME_BY_WINDOWS_NAME } from './windows-time-zones';

const TIME_PROPERTIES = ['dtstart', 'dtend', 'recurrence-id', 'exdate', 'rdate'];

/** Returns the zone with the IANA or Windows `name`, or null if there is none. */
export function findTimeZone(name: string): ICAL.Timezone | null {
  const ianaName = IANA_NAME_BY_WINDOWS_NAME.get(name) ?? name;
  if (!ICAL.TimezoneService.has(name) && tzlib_get_timezones().includes(ianaName)) {
    const component = ICAL.Component.fromString(tzlib_get_ical_block(ianaName)[0]);
    ICAL.TimezoneService.register(new ICAL.Timezone({ component, tzid: name }), name);
  }
  return ICAL.TimezoneService.get(name) ?? null;
}

/** Registers each TZID that has no VTIMEZONE, which ical.js would silently read as device time. */
export function registerTimeZones(calendar: ICAL.Component): void {
  const properties = calendar
    .getAllSubcomponents('vevent')
    .flatMap((event) => TIME_PROPERTIES.flatMap((name) => event.getAllProperties(name)));
  for (const name of uniq(properties.flatMap((property) => property.getParameter('tzid') ?? []))) {
    if (!calendar.getTimeZoneByID(name) && !findTimeZone(name))
      throw new RuleViolationError('unknownTimeZone', { value: name });
  }
}

function isMidnight(time: ICAL.Time): boolean {
  return time.hour === 0 && time.minute === 0 && time.zone !== ICAL.Timezone.utcTimezone;
}

/** A floating time is read in `defaultZone`, or in the device's zone if the calendar names none. */
export function convertToStartAt(
  start: ICAL.Time,
  end: ICAL.Time,
  defaultZone: ICAL.Timezone | null,
): StartAt {
  // Some team sites write an event without a time as midnight to midnight.
  if (start.isDate || (isMidnight(start) && isMidnight(end))) return formatLocalDate(start);
  const zoned = start.clone();
  if (defaultZone && zoned.zone === ICAL.Timezone.localTimezone) zoned.zone = defaultZone;
  return zoned.toJSDate().toISOString();
}

/** The date of `time` in its own zone. */
export function formatLocalDate(time: ICAL.Time): string {
  return time.toString().slice(0, 10);
}
