import { expandWeeklyRepeat, formatDayKey, formatDuration, parseStartAt } from './dates';

test('an evening event belongs to its local day', () => {
  expect(formatDayKey(parseStartAt(new Date(2027, 2, 13, 20).toISOString()))).toBe('2027-03-13');
});

test('an event without a time stays on its date', () => {
  expect(formatDayKey(parseStartAt('2027-03-13'))).toBe('2027-03-13');
});

test('a weekly repeat keeps its wall-clock time across a daylight saving transition', () => {
  const starts = expandWeeklyRepeat(
    new Date(2027, 2, 2, 17, 30).toISOString(),
    [2],
    new Date(2027, 2, 30),
  );
  expect(starts).toEqual(
    [2, 9, 16, 23, 30].map((day) => new Date(2027, 2, day, 17, 30).toISOString()),
  );
});

test('a repeat that ends before it starts has no occurrences', () => {
  expect(expandWeeklyRepeat('2027-03-02', [2], new Date(2027, 1, 1))).toEqual([]);
});

test.each([
  [720_000, '12:00'],
  [1, '0:01'],
  [0, '0:00'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
