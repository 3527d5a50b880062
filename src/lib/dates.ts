import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** An ISO instant in UTC, or an ISO date (`2027-03-13`) if the time is not set. */
export type StartAt = string;

/** Returns the local calendar day of `date` as an ISO date. */
export function formatDayKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function hasStartTime(startAt: StartAt): boolean {
  return startAt.includes('T');
}

/** A `startAt` without a time parses to local midnight. */
export function parseStartAt(startAt: StartAt): Date {
  return parseISO(startAt);
}

/** Combines the local date of `day` with the local wall-clock time of `time`. */
export function buildStartAt(day: Date, time: Date | null): StartAt {
  if (!time) return formatDayKey(day);
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).toISOString();
}

/** Keeps the wall-clock time of `startAt`, also across a daylight saving transition. */
export function moveToDay(startAt: StartAt, day: Date): StartAt {
  return buildStartAt(day, hasStartTime(startAt) ? parseStartAt(startAt) : null);
}

/** Lists the occurrences from `startAt` through the day `until`. In `weekdays`, 0 is Sunday. */
export function expandWeeklyRepeat(startAt: StartAt, weekdays: number[], until: Date): StartAt[] {
  const start = parseISO(formatDayKey(parseStartAt(startAt)));
  if (until < start) return [];
  return eachDayOfInterval({ start, end: until })
    .filter((day) => weekdays.includes(day.getDay()))
    .map((day) => moveToDay(startAt, day));
}

/** Formats as m:ss, rounding up so that a countdown shows 0:00 only when it has expired. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function roundToMinutes(durationMs: number): number {
  return Math.round(durationMs / MINUTE_MS);
}
