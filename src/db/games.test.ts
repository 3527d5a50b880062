import { range } from 'es-toolkit/math';

import {
  applyClockCommand,
  countScoreByPeriod,
  createFullAttendance,
  dropUndoneEntries,
  readClock,
} from '@/lacrosse/game';
import { listAssignedIds, listBuiltInFormations } from '@/lacrosse/lineup';
import { MINUTE_MS } from '@/lib/dates';
import { buildEvent, matchViolation } from '@test/support/builders';
import {
  addGame,
  addResult,
  buildContext,
  fillLineup,
  openLiveGame,
  openTestDatabase,
  saveEvents,
} from '@test/support/database';

import { listAppearances, saveAppearances, saveGameNotes } from './appearances';
import { saveAttendance } from './attendance';
import { deleteEvent } from './events';
import { findLiveGame, readGameRecord, selectGame } from './game-records';
import {
  endGame,
  enterFinalScore,
  revertGameStart,
  saveClockCheckpoint,
  saveLiveClock,
  setStartingLineup,
  startUnscheduledGame,
  updateClock,
} from './games';
import { saveLineup, saveWorkingLineup } from './lineups';
import { readLog, writeLogChange } from './match-events';
import { setTeamMode, updateTeam } from './teams';

/** The clock has been running since the epoch time 0. */
async function openRunningGame() {
  const run = await openLiveGame();
  await run(updateClock, 'game', { type: 'start' }, buildContext(0));
  return run;
}

async function readGame(run) {
  return (await run(readGameRecord, 'team', 'game')).game;
}

function setAbsent(run, playerId, absent) {
  return run(saveAttendance, 'game', { ...createFullAttendance(playerId), absent }, buildContext());
}

const GOAL = buildEvent('goal', 'goal', 'p7');
const ASSIST = buildEvent('assist', 'assist', 'p9', { goalId: 'goal', batchId: 'goal' });

test('saving one goal three times stores it once', async () => {
  const run = await openLiveGame();
  await Promise.all(range(3).map(() => saveEvents(run, 'game', GOAL)));
  expect(await run(findLiveGame)).toMatchObject({ ourScore: 1 });
});

test('deleting a goal deletes its assist', async () => {
  const run = await openLiveGame();
  await saveEvents(run, 'game', GOAL, ASSIST);
  await run(writeLogChange, 'game', () => ({ saved: [], removedIds: ['goal'] }));
  expect(await run(readLog, 'game')).toEqual([]);
});

test.each([
  ['the scorer cannot become the assisting player', { ...GOAL, playerId: 'p9' }, 'assistByScorer'],
  [
    'a goal cannot have a second assist',
    { ...ASSIST, id: 'second', playerId: 'p2' },
    'assistWithoutGoal',
  ],
  ['an assist must name a player', { ...ASSIST, playerId: null }, 'assistWithoutPlayer'],
])('%s', async (_description, event, expectedCode) => {
  const run = await openLiveGame();
  await saveEvents(run, 'game', GOAL, ASSIST);
  await expect(saveEvents(run, 'game', event)).rejects.toEqual(matchViolation(expectedCode));
});

describe.each([
  ['a record', { saved: [buildEvent('save', 'save')], removedIds: [] }],
  ['an edit', { saved: [{ ...GOAL, period: 2 }], removedIds: [] }],
  ['a deletion', { saved: [], removedIds: ['goal'] }],
])('the undo entry of %s', (_description, change) => {
  let run;
  let stack;

  beforeEach(async () => {
    run = await openLiveGame();
    const results = [
      await saveEvents(run, 'game', GOAL, ASSIST),
      await run(writeLogChange, 'game', () => change),
    ];
    stack = results.map(({ inverse }) => ({ type: 'log', inverse, batchId: null }));
  });

  test('stays while its inverse is not committed', async () => {
    expect(dropUndoneEntries(stack, await run(readLog, 'game'))).toEqual(stack);
  });

  test('is dropped once its inverse is committed', async () => {
    await run(writeLogChange, 'game', () => stack[1].inverse);
    expect(dropUndoneEntries(stack, await run(readLog, 'game'))).toEqual([stack[0]]);
  });
});

test('only one game can be live', async () => {
  const run = await openLiveGame();
  await expect(run(startUnscheduledGame, 'team', buildContext())).rejects.toEqual(
    matchViolation('liveGameExists'),
  );
});

test.each([
  ['the log', (run) => saveEvents(run, 'game', GOAL)],
  ['the clock', (run) => run(updateClock, 'game', { type: 'start' }, buildContext())],
  ['the ratings', (run) => run(saveAppearances, 'game', [])],
  ['the notes', (run) => run(saveGameNotes, 'game', '')],
  [
    'the attendance',
    (run) => run(saveAttendance, 'game', createFullAttendance('p1'), buildContext()),
  ],
  ['the start', (run) => run(revertGameStart, 'game')],
  ['the event', (run) => run(deleteEvent, 'game', 'single')],
])('the mode lock protects %s', async (_description, attemptWrite) => {
  const run = await openLiveGame();
  await run(setTeamMode, 'team', 'women');
  await expect(attemptWrite(run)).rejects.toEqual(matchViolation('modeLocked'));
});

test('a started game keeps its format and periods when the team changes them', async () => {
  const run = await openLiveGame();
  await run(updateTeam, 'team', { name: 'Herons', format: 'sixes', timing: null }, buildContext());
  expect((await run(readGameRecord, 'team', 'game')).game).toMatchObject({
    format: 'full',
    timing: { periodMs: 12 * MINUTE_MS },
  });
});

test('a saved lineup of another mode does not supply the starters', async () => {
  const { run } = await openTestDatabase();
  const lineup = { ...(await fillLineup(run)), id: 'saved', name: 'First' };
  await run(saveLineup, 'team', lineup, buildContext());
  await addGame(run, 'game');
  await run(setStartingLineup, 'game', 'saved');
  await run(setTeamMode, 'team', 'women');
  const [formation] = listBuiltInFormations({ mode: 'women', format: 'full' });
  const assignments = { G1: 'p1' };
  await run(saveWorkingLineup, 'team', { formation, assignments, sourceId: null }, buildContext());
  expect((await readGame(run)).starters).toEqual(assignments);
});

test('an absent player is neither a starter nor in the squad', async () => {
  const { run } = await openTestDatabase();
  await fillLineup(run);
  await addGame(run, 'game');
  await setAbsent(run, 'p1', true);
  const { game } = await run(readGameRecord, 'team', 'game');
  expect([...listAssignedIds(game.starters), ...game.squad]).not.toContain('p1');
});

test('the spare goalie starts when the goalie is absent', async () => {
  const { run } = await openTestDatabase('GDDDMMMAAAG');
  await fillLineup(run);
  await addGame(run, 'game');
  await setAbsent(run, 'p1', true);
  expect((await run(readGameRecord, 'team', 'game')).game.starters.G1).toBe('p11');
});

test('marking a starter absent during a game and present again loses nothing', async () => {
  const run = await openLiveGame();
  await setAbsent(run, 'p1', true);
  expect((await run(readGameRecord, 'team', 'game')).game.starters.G1).toBeUndefined();
  await setAbsent(run, 'p1', false);
  expect((await run(readGameRecord, 'team', 'game')).game.starters.G1).toBe('p1');
  expect(await run(listAppearances, 'game')).toHaveLength(10);
});

test.each([
  ['drops overtime periods with no time and no events', 0, [], 4],
  ['keeps empty overtime periods before one with an event', 0, [{ ...GOAL, period: 6 }], 6],
  ['keeps an overtime period whose clock ran', 1000, [], 7],
])('ending a game %s', async (_description, clockMs, events, expectedPeriod) => {
  const run = await openLiveGame();
  await run(updateClock, 'game', { type: 'setPeriod', period: 7 }, buildContext());
  await run(updateClock, 'game', { type: 'setElapsed', clockMs }, buildContext());
  await saveEvents(run, 'game', ...events);
  await run(endGame, 'game', buildContext());
  expect((await readGame(run)).period).toBe(expectedPeriod);
});

describe('reverting the start', () => {
  test('makes the game scheduled, with a reset clock', async () => {
    const run = await openRunningGame();
    await run(updateClock, 'game', { type: 'setElapsed', clockMs: 1000 }, buildContext());
    await run(revertGameStart, 'game');
    expect(await readGame(run)).toMatchObject({
      status: 'scheduled',
      clockMs: 0,
      runningSince: null,
    });
  });

  test('removes the appearances of the starters', async () => {
    const run = await openLiveGame();
    await run(revertGameStart, 'game');
    expect(await run(listAppearances, 'game')).toEqual([]);
  });

  test("makes the game follow the team's periods again", async () => {
    const run = await openLiveGame();
    await run(revertGameStart, 'game');
    await run(
      updateTeam,
      'team',
      { name: 'Herons', format: 'sixes', timing: null },
      buildContext(),
    );
    expect((await readGame(run)).timing.periodMs).toBe(8 * MINUTE_MS);
  });

  test('does nothing once the log has an event', async () => {
    const run = await openLiveGame();
    await saveEvents(run, 'game', GOAL);
    await run(revertGameStart, 'game');
    expect((await readGame(run)).status).toBe('live');
  });
});

describe('a clock checkpoint', () => {
  test('keeps the elapsed time when the device time is set back', async () => {
    const run = await openRunningGame();
    await run(saveClockCheckpoint, 'game', 5 * MINUTE_MS);
    expect(readClock(await readGame(run), 0).clockMs).toBe(5 * MINUTE_MS);
  });

  test.each([
    ['final', (run) => run(endGame, 'game', buildContext(1000))],
    ['scheduled again', (run) => run(revertGameStart, 'game')],
    ['mode-locked', (run) => run(setTeamMode, 'team', 'women')],
    ['deleted', (run) => run(deleteEvent, 'game', 'single')],
    ['paused', (run) => run(updateClock, 'game', { type: 'pause' }, buildContext(1000))],
    ['sampled later', (run) => run(saveClockCheckpoint, 'game', 6 * MINUTE_MS)],
  ])('does not change a game that is %s', async (_description, changeGame) => {
    const run = await openRunningGame();
    await changeGame(run);
    const expected = await run(selectGame, 'game');
    await run(saveClockCheckpoint, 'game', 5 * MINUTE_MS);
    expect(await run(selectGame, 'game')).toEqual(expected);
  });
});

test('a late clock write does not restart a final game', async () => {
  const run = await openLiveGame();
  const clock = applyClockCommand(await readGame(run), { type: 'start' }, 0);
  await run(endGame, 'game', buildContext());
  await run(saveLiveClock, 'game', clock);
  expect((await readGame(run)).runningSince).toBeNull();
});

test('a score-only result is stored as goals with no player or time', async () => {
  const { run } = await openTestDatabase();
  await addResult(run, 'game', 2, 1);
  const log = await run(readLog, 'game');
  expect(log).toMatchObject(
    ['goal', 'goal', 'oppgoal'].map((kind) => ({
      kind,
      playerId: null,
      period: null,
      clockMs: null,
    })),
  );
  expect(countScoreByPeriod(log, 1)).toEqual([]);
});

test('lowering a score removes goals without a scorer first', async () => {
  const { run } = await openTestDatabase();
  await addResult(run, 'game', 3, 0);
  const lastGoal = (await run(readLog, 'game')).at(-1);
  await saveEvents(run, 'game', { ...lastGoal, playerId: 'p7' });
  await run(enterFinalScore, 'team', 'game', { ourScore: 1, theirScore: 0 }, buildContext());
  expect(await run(readLog, 'game')).toMatchObject([{ playerId: 'p7' }]);
});
