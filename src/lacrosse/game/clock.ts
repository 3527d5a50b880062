import { clamp, range, sumBy } from 'es-toolkit/math';

import type { Timing } from '../formats';
import type { Clock, MatchEvent, Stamp } from './types';

export const OPENING_STAMP: Stamp = { period: 1, clockMs: 0 };

export function getPeriodMs(timing: Timing, period: number): number {
  return period > timing.periodCount ? timing.overtimeMs : timing.periodMs;
}

export function getRemainingMs(timing: Timing, stamp: Stamp): number {
  return Math.max(0, getPeriodMs(timing, stamp.period) - stamp.clockMs);
}

export function compareStamps(first: Stamp, second: Stamp): number {
  return first.period - second.period || first.clockMs - second.clockMs;
}

/** Returns the game time at the epoch time `now`, clamped to the period. */
export function readClock(clock: Clock, now: number): Stamp {
  const runningMs = clock.runningSince === null ? 0 : Math.max(0, now - clock.runningSince);
  return {
    period: clock.period,
    clockMs: Math.min(clock.clockMs + runningMs, getPeriodMs(clock.timing, clock.period)),
  };
}

export type ClockCommand =
  | { type: 'start' }
  | { type: 'pause' }
  | { type: 'setPeriod'; period: number }
  | { type: 'setElapsed'; clockMs: number }
  | { type: 'setTiming'; timing: Timing }
  /** Continues `previous` as if no command had followed it. */
  | { type: 'restore'; previous: Clock };

function changePeriod(clock: Clock, period: number): Clock {
  const elapsedByPeriod = [...clock.endedPeriodsMs, clock.clockMs];
  return {
    timing: clock.timing,
    period,
    // Returning to an earlier period resumes it where it ended.
    clockMs: elapsedByPeriod[period - 1] ?? 0,
    runningSince: null,
    endedPeriodsMs: range(period - 1).map((index) => elapsedByPeriod[index] ?? 0),
  };
}

/** Returns only the clock fields of `clock`, with its elapsed time sampled at `now`. */
function sampleClock(clock: Clock, now: number): Clock {
  return {
    ...readClock(clock, now),
    runningSince: clock.runningSince === null ? null : now,
    endedPeriodsMs: clock.endedPeriodsMs,
    timing: clock.timing,
  };
}

/** Every command is idempotent, so a retry cannot apply one twice. */
export function applyClockCommand(clock: Clock, command: ClockCommand, now: number): Clock {
  const sampled = sampleClock(clock, now);
  switch (command.type) {
    case 'start':
      return { ...sampled, runningSince: now };
    case 'pause':
      return { ...sampled, runningSince: null };
    case 'setPeriod':
      return command.period === clock.period ? sampled : changePeriod(sampled, command.period);
    case 'setElapsed':
      return {
        ...sampled,
        clockMs: clamp(command.clockMs, 0, getPeriodMs(clock.timing, clock.period)),
      };
    case 'setTiming':
      return { ...sampled, timing: command.timing };
    case 'restore':
      return sampleClock({ ...command.previous, timing: clock.timing }, now);
  }
}

/**
 * Resamples a running `clock`, so that a device time set back later cannot rewind it past `now`.
 * Returns null if it is paused, or if its own sample is not older than `now`.
 */
export function createClockCheckpoint(clock: Clock, now: number): Clock | null {
  return clock.runningSince !== null && clock.runningSince < now ? sampleClock(clock, now) : null;
}

/** Returns the last period of regulation, or the last overtime period with an event in `log`. */
export function getLastRecordedPeriod(timing: Timing, log: MatchEvent[]): number {
  return Math.max(timing.periodCount, log.at(-1)?.period ?? 0);
}

/** Steps a paused `clock` back over trailing overtime periods with no elapsed time and no events. */
export function dropUnplayedOvertime(clock: Clock, log: MatchEvent[]): Clock {
  const lastRecordedPeriod = getLastRecordedPeriod(clock.timing, log);
  let result = clock;
  while (result.period > lastRecordedPeriod && result.clockMs === 0)
    result = changePeriod(result, result.period - 1);
  return result;
}

/**
 * Converts `stamp` to milliseconds played since the start. A period that ended early counts its
 * elapsed time; one whose clock never ran counts its full length.
 */
export function convertToGameMs(clock: Clock, stamp: Stamp): number {
  const getPlayedMs = (period: number): number =>
    clock.endedPeriodsMs[period - 1] || getPeriodMs(clock.timing, period);
  return (
    sumBy(range(1, stamp.period), getPlayedMs) + Math.min(stamp.clockMs, getPlayedMs(stamp.period))
  );
}

/** Returns a paused clock on which every regulation period ran to its full length. */
export function completeRegulation(clock: Clock): Clock {
  const { timing } = clock;
  const period = Math.max(clock.period, timing.periodCount);
  return {
    timing,
    period,
    runningSince: null,
    clockMs: period > timing.periodCount ? clock.clockMs : timing.periodMs,
    endedPeriodsMs: range(1, period).map((endedPeriod) => getPeriodMs(timing, endedPeriod)),
  };
}
