import { range, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import {
  applyClockCommand,
  buildBoxScore,
  buildLastBatchRemoval,
  countScore,
  countScoreByPeriod,
  createFullAttendance,
  dropUndoneEntries,
  EVENT_KINDS,
  pushUndoEntry,
  readClock,
  tallyLog,
} from '@/lacrosse/game';
import { changeEventKind, listAssistableGoals } from '@/lacrosse/game/event-drafts';
import { listAssignedIds, listBuiltInFormations } from '@/lacrosse/lineup';
import { MINUTE_MS } from '@/lib/dates';
import { buildEvent, buildGame, matchViolation } from '@test/support/builders';
import {
  addGame,
  addResult,
  buildContext,
  fillLineup,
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
  startGame,
  startUnscheduledGame,
  updateClock,
} from './games';
import { saveLineup, saveWorkingLineup } from './lineups';
import { readLog, writeLogChange } from './match-events';
import { readSeasonStats } from './stats';
import { setTeamMode, updateTeam } from './teams';

async function openLiveGame() {
  const { run } = await openTestDatabase();
  await fillLineup(run);
  await addGame(run, 'game');
  await run(startGame, 'team', 'game');
  return run;
}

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
    stack = results.map(({ inverse }) => ({ inverse, batchId: null }));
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

describe('after any records, edits, deletions and undos', () => {
  const operation = fc.record({
    type: fc.constantFrom('record', 'record', 'record', 'edit', 'delete', 'undo'),
    kind: fc.oneof(fc.constantFrom('goal', 'assist'), fc.constantFrom(...EVENT_KINDS)),
    playerId: fc.constantFrom(null, 'p1', 'p7', 'p9'),
    period: fc.integer({ min: 1, max: 5 }),
    targetIndex: fc.nat(),
  });
  const operations = fc.array(operation, { minLength: 10, maxLength: 30 });

  function buildChange(log, { type, kind, playerId, period, targetIndex }, newId) {
    const target = log[targetIndex % log.length];
    if (type === 'delete') return { saved: [], removedIds: target ? [target.id] : [] };
    const base = (type === 'edit' && target) || buildEvent(newId, kind);
    const goalId = listAssistableGoals(log, base.id).at(-1)?.id ?? null;
    return {
      saved: [changeEventKind({ ...base, playerId, period, goalId }, kind, buildGame())],
      removedIds: [],
    };
  }

  /** Returns the remaining undo stack. A change that breaks an assist rule is skipped. */
  async function applyOperations(run, entries) {
    let stack = [];
    for (const [index, entry] of entries.entries()) {
      if (entry.type === 'undo') {
        await run(
          writeLogChange,
          'game',
          (log) => stack.pop()?.inverse ?? buildLastBatchRemoval(log),
        );
        continue;
      }
      const change = buildChange(await run(readLog, 'game'), entry, `e${index}`);
      try {
        stack = pushUndoEntry(
          stack,
          change,
          (await run(writeLogChange, 'game', () => change)).inverse,
        );
      } catch (error) {
        expect(error.code).toMatch(/^assist/);
      }
    }
    return stack;
  }

  function assertForOperations(checkState) {
    return fc.assert(
      fc.asyncProperty(operations, async (entries) => {
        const run = await openLiveGame();
        await checkState(run, await applyOperations(run, entries));
      }),
      { numRuns: 25 },
    );
  }

  test('the score, the log and the season totals agree', () =>
    assertForOperations(async (run) => {
      await run(endGame, 'game', buildContext());
      const log = await run(readLog, 'game');
      const stats = await run(readSeasonStats, { teamId: 'team', seasonId: null });
      expect(stats.results).toMatchObject([countScore(log)]);
      expect(stats.boxScore).toEqual(buildBoxScore(tallyLog(log)));
    }));

  test('the scorebook identities hold, the Team row included', () =>
    assertForOperations(async (run) => {
      const { game, log } = await run(readGameRecord, 'team', 'game');
      const { byPlayer, unattributed, total } = buildBoxScore(tallyLog(log));
      const lines = [...Object.values(byPlayer), unattributed];
      expect(sumBy(lines, ({ goals }) => goals)).toBe(game.ourScore);
      expect(sumBy(countScoreByPeriod(log, 1), ({ ourScore }) => ourScore)).toBe(game.ourScore);
      expect(sumBy(lines, ({ goalsAllowed }) => goalsAllowed)).toBe(game.theirScore);
      expect(total.assists).toBeLessThanOrEqual(total.goals);
      expect(
        lines.filter(({ goals, shotsOnGoal, shots }) => goals > shotsOnGoal || shotsOnGoal > shots),
      ).toEqual([]);
    }));

  test('undoing everything empties the log', () =>
    assertForOperations(async (run, stack) => {
      for (const { inverse } of stack.reverse()) await run(writeLogChange, 'game', () => inverse);
      expect(await run(readLog, 'game')).toEqual([]);
    }));
});
