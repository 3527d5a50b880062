import { buildCalendarPreview } from '@/lacrosse/calendar-import';
import { buildExportUid, createEventDetails } from '@/lacrosse/schedule';
import { addGame, buildContext, openTestDatabase } from '@test/support/database';

import {
  createEvent,
  deleteEvent,
  importEvents,
  listEvents,
  listEventsAround,
  updateEvent,
} from './events';
import { enterFinalScore } from './games';

const getLocalStart = (day, hour) => new Date(2027, 2, day, hour).toISOString();

async function createSeries(type = 'training') {
  const { run } = await openTestDatabase();
  const details = createEventDetails(type, getLocalStart(2, 17));
  await run(createEvent, 'team', {
    ...details,
    id: 'series',
    repeat: { weekdays: [2], until: new Date(2027, 2, 16) },
  });
  const listStarts = async () => (await run(listEvents, 'team')).map(({ startAt }) => startAt);
  return { run, details, listStarts };
}

test.each([
  ['single', getLocalStart(16, 17)],
  ['following', getLocalStart(17, 18)],
])('a change with scope %s moves the right occurrences', async (scope, expectedLastStart) => {
  const { run, details, listStarts } = await createSeries();
  await run(updateEvent, 'series-1', { ...details, startAt: getLocalStart(10, 18) }, scope);
  expect(await listStarts()).toEqual([
    getLocalStart(2, 17),
    getLocalStart(10, 18),
    expectedLastStart,
  ]);
});

test('deleting the following occurrences spares a played game', async () => {
  const { run, listStarts } = await createSeries('game');
  await run(enterFinalScore, 'team', 'series-2', { ourScore: 1, theirScore: 0 }, buildContext());
  await run(deleteEvent, 'series-0', 'following');
  expect(await listStarts()).toEqual([getLocalStart(16, 17)]);
});

test('the events of a month include its first and last local hours', async () => {
  const { run } = await openTestDatabase();
  await addGame(run, 'first', { startAt: getLocalStart(1, 0) });
  await addGame(run, 'last', { startAt: getLocalStart(31, 23) });
  expect(
    await run(listEventsAround, 'team', new Date(2027, 2, 1), new Date(2027, 2, 31)),
  ).toHaveLength(2);
});

describe('importing a calendar again', () => {
  const imported = {
    ...createEventDetails('game', getLocalStart(2, 17)),
    opponent: 'Foxes',
    sourceUid: 'uid',
    sourceOccurrence: '',
  };
  const importEvent = (run, event) =>
    run(importEvents, 'team', { events: [event], droppedIds: [] }, buildContext());

  test('updates an event by its UID', async () => {
    const { run } = await openTestDatabase();
    await importEvent(run, imported);
    await importEvent(run, { ...imported, startAt: getLocalStart(3, 9) });
    expect(await run(listEvents, 'team')).toMatchObject([{ startAt: getLocalStart(3, 9) }]);
  });

  test('never changes a played game', async () => {
    const { run } = await openTestDatabase();
    await importEvent(run, imported);
    const [{ id }] = await run(listEvents, 'team');
    await run(enterFinalScore, 'team', id, { ourScore: 3, theirScore: 1 }, buildContext());
    await importEvent(run, { ...imported, type: 'training', cancelled: true });
    expect(await run(listEvents, 'team')).toMatchObject([{ ...imported, game: { ourScore: 3 } }]);
  });
});

describe('a sequence of calendar files', () => {
  const buildOccurrence = (day, overrides) => ({
    uid: 'club',
    occurrenceDate: `2027-03-${day}`,
    startAt: getLocalStart(day, 17),
    summary: 'Scrimmage vs Foxes',
    location: '',
    description: '',
    category: '',
    isCancelled: false,
    ...overrides,
  });
  const series = [buildOccurrence(16), buildOccurrence(23)];

  /** Previews and imports a file of `occurrences`, and returns the stored events. */
  async function importFile(run, occurrences) {
    const file = { name: '', occurrences, completeUids: occurrences.map(({ uid }) => uid) };
    const stored = await run(listEvents, 'team');
    const context = buildContext();
    const { rows, droppedIds } = buildCalendarPreview(file, 'Herons', stored, context.now);
    await run(
      importEvents,
      'team',
      { events: rows.map(({ event }) => event), droppedIds },
      context,
    );
    return run(listEvents, 'team');
  }

  async function importClubFileAndOwnExport(run) {
    const [{ id }] = await importFile(run, [buildOccurrence(16)]);
    const exported = { uid: buildExportUid(id), occurrenceDate: '', summary: 'Herons vs Foxes' };
    return importFile(run, [buildOccurrence(16, exported)]);
  }

  test('reinstates an occurrence that an earlier file dropped', async () => {
    const { run } = await openTestDatabase();
    await importFile(run, series);
    expect(await importFile(run, [series[0]])).toMatchObject([{}, { cancelled: true }]);
    expect(await importFile(run, series)).toMatchObject([{}, { cancelled: false }]);
  });

  test('keeps a dropped occurrence that the coach reinstated', async () => {
    const { run } = await openTestDatabase();
    const [, { id, sourceDetails }] = await importFile(run, series);
    await importFile(run, [series[0]]);
    await run(updateEvent, id, sourceDetails, 'single');
    expect(await importFile(run, [series[0]])).toMatchObject([{}, { cancelled: false }]);
  });

  test("updates an event from the club's file after our own export was imported", async () => {
    const { run } = await openTestDatabase();
    await importClubFileAndOwnExport(run);
    expect(await importFile(run, [buildOccurrence(16, { location: 'Field 2' })])).toMatchObject([
      { location: 'Field 2' },
    ]);
  });

  test('keeps the scrimmage flag, which our own export omits', async () => {
    const { run } = await openTestDatabase();
    expect(await importClubFileAndOwnExport(run)).toMatchObject([{ scrimmage: true }]);
  });
});
