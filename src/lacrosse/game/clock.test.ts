import { formatDuration, MINUTE_MS } from '@/lib/dates';
import { buildGame } from '@test/support/builders';

import { applyClockCommand, getPeriodMs, getRemainingMs, readClock } from './clock';

const RUNNING_GAME = buildGame({ clockMs: 5 * MINUTE_MS, runningSince: 1_000_000 });

test.each([
  ['keeps running while the app is closed', 1_090_000, '5:30'],
  ['stops at the end of the period', 9_000_000, '0:00'],
  ['ignores a device time before its start', 0, '7:00'],
])('the clock %s', (_description, now, expected) => {
  expect(formatDuration(getRemainingMs(RUNNING_GAME.timing, readClock(RUNNING_GAME, now)))).toBe(
    expected,
  );
});

test('the next period starts paused and stores the length of the last', () => {
  const clock = applyClockCommand(RUNNING_GAME, { type: 'setPeriod', period: 2 }, 1_060_000);
  expect(clock).toMatchObject({
    period: 2,
    clockMs: 0,
    runningSince: null,
    endedPeriodsMs: [6 * MINUTE_MS],
  });
});

test('returning to a period resumes it where it ended', () => {
  const clock = applyClockCommand(
    buildGame({ period: 2, endedPeriodsMs: [1234] }),
    { type: 'setPeriod', period: 1 },
    0,
  );
  expect(clock).toMatchObject({ period: 1, clockMs: 1234, endedPeriodsMs: [] });
});

test('restoring a running clock keeps the seconds since the period changed', () => {
  const advanced = applyClockCommand(RUNNING_GAME, { type: 'setPeriod', period: 2 }, 1_055_000);
  const clock = applyClockCommand(advanced, { type: 'restore', previous: RUNNING_GAME }, 1_060_000);
  expect(clock).toEqual({
    period: 1,
    clockMs: 6 * MINUTE_MS,
    runningSince: 1_060_000,
    endedPeriodsMs: [],
    timing: RUNNING_GAME.timing,
  });
});

test('every period after regulation has the overtime length', () => {
  expect([4, 5, 12].map((period) => getPeriodMs(RUNNING_GAME.timing, period) / MINUTE_MS)).toEqual([
    12, 4, 4,
  ]);
});
