import fc from 'fast-check';

import { i18n } from '@/i18n';
import { buildCalendarPreview } from '@/lacrosse/calendar-import';
import { RuleViolationError } from '@/lacrosse/rule-violation';
import { createEventDetails } from '@/lacrosse/schedule';
import { matchViolation } from '@test/support/builders';
import { generateMutations } from '@test/support/mutations';

import { writeCalendar } from './calendar-export';
import { readCalendarFile } from './calendar-file';
import { IANA_NAME_BY_WINDOWS_NAME } from './windows-time-zones';

const NOW = new Date('2027-01-01T12:00:00Z');
const NEW_YORK_START = 'DTSTART;TZID=America/New_York:20270302T173000';

/** Each event is a list of content lines. */
function buildCalendar(...events) {
  return [
    'BEGIN:VCALENDAR',
    ...events.flatMap((lines) => ['BEGIN:VEVENT', 'UID:uid', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n');
}

const readCalendar = (content) => readCalendarFile(Uint8Array.from(Buffer.from(content)), NOW);
const previewCalendar = (content, stored = []) =>
  buildCalendarPreview(readCalendar(content), 'Bay Herons', stored, NOW);
const listStarts = (...events) =>
  readCalendar(buildCalendar(...events)).occurrences.map(({ startAt }) => startAt);

/** Returns the opponent of each ticked game, in a calendar with one event for each title. */
function listOpponents(titles) {
  const events = titles.map((title) => [NEW_YORK_START, `SUMMARY:${title}`]);
  return previewCalendar(buildCalendar(...events).replaceAll('UID:uid\r\n', ''))
    .rows.filter(({ isSelected, event }) => isSelected && event.type === 'game')
    .map(({ event }) => event.opponent);
}

test.each([
  [
    'a TZID without a VTIMEZONE',
    ['DTSTART;TZID=America/Los_Angeles:20270825T183000'],
    '2027-08-26T01:30:00.000Z',
  ],
  ['a floating time', ['DTSTART:20270825T183000'], new Date(2027, 7, 25, 18, 30).toISOString()],
  ['an all-day event', ['DTSTART;VALUE=DATE:20270825'], '2027-08-25'],
  ['a date without VALUE=DATE', ['DTSTART:20270825', 'DTEND:20270826'], '2027-08-25'],
  ['midnight to midnight', ['DTSTART:20270825T000000', 'DTEND:20270826T000000'], '2027-08-25'],
  ['midnight in UTC', ['DTSTART:20270825T000000Z'], '2027-08-25T00:00:00.000Z'],
])('reads the start of %s', (_description, lines, expected) => {
  expect(listStarts(lines)).toEqual([expected]);
});

test.each([
  ['Eastern Standard Time', '20270125', '2027-01-25T23:30:00.000Z'],
  ['"Eastern Standard Time"', '20270825', '2027-08-25T22:30:00.000Z'],
  ['Korea Standard Time', '20270825', '2027-08-25T09:30:00.000Z'],
])('reads the Windows zone %s on %s without a VTIMEZONE', (zone, date, expected) => {
  expect(listStarts([`DTSTART;TZID=${zone}:${date}T183000`])).toEqual([expected]);
});

test.each([...IANA_NAME_BY_WINDOWS_NAME])(
  '%s has the offset that Intl gives %s',
  (name, timeZone) => {
    const [start] = listStarts([`DTSTART;TZID=${name}:20270825T183000`]);
    expect(new Date(start).toLocaleTimeString('en-GB', { timeZone })).toBe('18:30:00');
  },
);

test('a repeat honours its exceptions and overrides across a daylight saving transition', () => {
  const master = [
    NEW_YORK_START,
    'RRULE:FREQ=WEEKLY;COUNT=4',
    'EXDATE;TZID=America/New_York:20270309T173000',
  ];
  const override = ['RECURRENCE-ID:20270323T213000Z', 'DTSTART:20270324T200000Z'];
  expect(listStarts(override, master)).toEqual([
    '2027-03-02T22:30:00.000Z',
    '2027-03-16T21:30:00.000Z',
    '2027-03-24T20:00:00.000Z',
  ]);
});

test.each([
  [
    'after one that matches nothing',
    'EXDATE;TZID=America/New_York:20270304T173000,20270309T173000',
  ],
  ['in UTC', 'EXDATE:20270309T223000Z'],
  ['without a zone', 'EXDATE:20270309T173000'],
  ['without a time', 'EXDATE;VALUE=DATE:20270309'],
])('applies an EXDATE %s', (_description, exclusion) => {
  expect(listStarts([NEW_YORK_START, 'RRULE:FREQ=WEEKLY;COUNT=3', exclusion])).toEqual([
    '2027-03-02T22:30:00.000Z',
    '2027-03-16T21:30:00.000Z',
  ]);
});

test('an RDATE adds an occurrence in its own zone', () => {
  expect(listStarts([NEW_YORK_START, 'RDATE;TZID=Asia/Seoul:20270310T090000'])).toEqual([
    '2027-03-02T22:30:00.000Z',
    '2027-03-10T00:00:00.000Z',
  ]);
});

test.each([
  ['America/New_York', '20270316', '2027-03-17T00:00:00.000Z'],
  ['America/New_York', '20270316T200000', '2027-03-17T00:00:00.000Z'],
  ['America/New_York', '20270316T200000Z', '2027-03-10T01:00:00.000Z'],
  ['Asia/Seoul', '20270316', '2027-03-16T11:00:00.000Z'],
  ['Asia/Seoul', '20270316T195959', '2027-03-09T11:00:00.000Z'],
])('a repeat in %s with UNTIL=%s ends at %s', (zone, until, expected) => {
  const lines = [`DTSTART;TZID=${zone}:20270302T200000`, `RRULE:FREQ=WEEKLY;UNTIL=${until}`];
  expect(listStarts(lines).at(-1)).toBe(expected);
});

test.each(['\r\n ', '\n\t'])('unfolds %j inside a UTF-8 character', (fold) => {
  const bytes = Buffer.from(buildCalendar([NEW_YORK_START, 'SUMMARY:정기 훈련']));
  const index = bytes.indexOf('훈') + 1;
  const folded = Buffer.concat([
    bytes.subarray(0, index),
    Buffer.from(fold),
    bytes.subarray(index),
  ]);
  expect(readCalendar(folded).occurrences).toMatchObject([{ summary: '정기 훈련' }]);
});

test('an endless repeat is cut a year ahead', () => {
  expect(listStarts([NEW_YORK_START, 'RRULE:FREQ=WEEKLY']).at(-1)).toBe('2027-12-28T22:30:00.000Z');
});

test.each([
  ['Bay Herons vs. Foxes', 'game', 'Foxes'],
  ['Foxes at Bay Herons', 'game', 'Foxes'],
  ['🥍 Bay Herons @ Camp Hill · arrive 5:00', 'game', 'Camp Hill'],
  ['Game: Herons vs Foxes at Memorial Field (Home)', 'game', 'Foxes'],
  ['Bay Herons at TBD', 'game', ''],
  ['vs 가람 폭시스', 'game', '가람 폭시스'],
  ['연습 경기', 'game', ''],
  ['가람과 연습경기', 'game', '가람'],
  ['한빛vs가람', 'game', '가람'],
  ['Scrimmage w/ Foxes', 'game', 'Foxes'],
  ['Game at 10am', 'game', ''],
  ['Pre-game practice', 'training', ''],
  ['Practice at Field 3', 'training', ''],
  ['정기 훈련', 'training', ''],
])('classifies "%s" as a %s', (title, type, opponent) => {
  expect(previewCalendar(buildCalendar([NEW_YORK_START, `SUMMARY:${title}`])).rows).toMatchObject([
    { isSelected: true, event: { type, opponent } },
  ]);
});

test.each(['Bay Herons party at the pool', 'No practice', '학부모 모임'])(
  'lists "%s" unticked, as a training',
  (title) => {
    expect(previewCalendar(buildCalendar([NEW_YORK_START, `SUMMARY:${title}`])).rows).toMatchObject(
      [{ isSelected: false, event: { type: 'training' } }],
    );
  },
);

test('the opponent in most of the games is not taken for our team', () => {
  expect(listOpponents(['Foxes vs Herons', 'Scrimmage vs Foxes'])).toEqual(['Foxes', 'Foxes']);
});

test('a dash marks a game if our team is on both sides of it in the calendar', () => {
  expect(listOpponents(['Herons - Foxes', 'Owls - Herons'])).toEqual(['Foxes', 'Owls']);
});

test.each([
  [['Herons - Bowling']],
  [['Herons - Bowling', 'Herons - Laser Tag at Fun Zone', 'Practice - Herons']],
  [['Bowling - Herons', 'Laser Tag - Herons']],
])('a dash marks no game in %j', (titles) => {
  expect(listOpponents(titles)).toEqual([]);
});

test('a dash gives the opponent of a game that a keyword marks', () => {
  expect(listOpponents(['Herons - Foxes (scrimmage)'])).toEqual(['Foxes']);
});

test.each([[['SUMMARY:vs Foxes', 'STATUS:CANCELLED']], [['SUMMARY:[CANCELED] vs Foxes']]])(
  'reads a cancellation from %j',
  (lines) => {
    expect(previewCalendar(buildCalendar([NEW_YORK_START, ...lines])).rows).toMatchObject([
      { event: { cancelled: true, opponent: 'Foxes' } },
    ]);
  },
);

test("a newer file keeps the coach's corrections to fields that it did not change", () => {
  const [{ event }] = previewCalendar(buildCalendar([NEW_YORK_START, 'SUMMARY:vs TBD'])).rows;
  const stored = { ...event, id: 'e', game: null, opponent: 'Foxes', cancelled: true };
  const newer = buildCalendar([NEW_YORK_START, 'SUMMARY:vs TBD', 'LOCATION:Field 2']);
  expect(previewCalendar(newer, [stored]).rows[0].event).toMatchObject({
    opponent: 'Foxes',
    cancelled: true,
    location: 'Field 2',
  });
});

test('a newer file updates the occurrences that it keeps and drops the others', () => {
  const first = previewCalendar(buildCalendar([NEW_YORK_START, 'RRULE:FREQ=WEEKLY;COUNT=2']));
  const stored = first.rows.map(({ event }, index) => ({ ...event, id: `e${index}`, game: null }));
  const newer = buildCalendar([
    NEW_YORK_START.replace('1730', '1800'),
    'RRULE:FREQ=WEEKLY;COUNT=1',
  ]);
  expect(previewCalendar(newer, stored)).toMatchObject({
    rows: [{ status: 'update' }],
    droppedIds: ['e1'],
  });
});

test.each([
  ['a roster', 'Number,Name', 'notCalendar'],
  ['a truncated file', buildCalendar([NEW_YORK_START]).slice(0, 60), 'truncatedCalendar'],
  ['a file without events', buildCalendar(), 'noEventsFound'],
  ['an impossible date', buildCalendar(['DTSTART:20271345T100000Z']), 'damagedCalendar'],
  [
    'an unknown zone',
    buildCalendar(['DTSTART;TZID=Mars/Olympus:20270302T173000']),
    'unknownTimeZone',
  ],
  [
    'a rule that never matches',
    buildCalendar([NEW_YORK_START, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']),
    'unsupportedRepeat',
  ],
  [
    '5,001 occurrences',
    buildCalendar([NEW_YORK_START, 'RRULE:FREQ=DAILY;COUNT=5001']),
    'tooManyOccurrences',
  ],
])('refuses %s with its cause', (_description, text, expectedCode) => {
  expect(() => previewCalendar(text)).toThrow(matchViolation(expectedCode));
});

test('mutated input gives a named error, or events with valid starts', () => {
  const text = buildCalendar([
    NEW_YORK_START,
    'RRULE:FREQ=WEEKLY;BYDAY=TU,TH;COUNT=6',
    'SUMMARY:vs Foxes',
  ]);
  fc.assert(
    fc.property(generateMutations(Buffer.from(text)), (bytes) => {
      try {
        for (const { event } of previewCalendar(bytes).rows)
          expect(event.startAt).toMatch(/^\d{4}-\d\d-\d\d/);
      } catch (error) {
        expect(error).toBeInstanceOf(RuleViolationError);
      }
    }),
    { numRuns: 400 },
  );
});

test('our export imports back, with special characters kept as text', () => {
  const game = {
    ...createEventDetails('game', '2027-03-02T22:30:00.000Z'),
    opponent: 'Foxes; A, B',
    location: '강변 구장',
    notes: 'One\nEND:VEVENT',
  };
  const training = { ...createEventDetails('training', '2027-03-04'), title: 'Film review' };
  const text = writeCalendar(
    i18n.t,
    'Bay Herons',
    [
      { ...game, id: 'a' },
      { ...training, id: 'b' },
    ],
    NOW,
  );
  expect(previewCalendar(text).rows).toMatchObject([
    { event: { ...game, title: expect.any(String) } },
    { event: training, isSelected: true },
  ]);
});
