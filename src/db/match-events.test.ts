import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import {
  buildBoxScore,
  buildLastBatchRemoval,
  countScore,
  countScoreByPeriod,
  EVENT_KINDS,
  pushUndoEntry,
  tallyLog,
} from '@/lacrosse/game';
import { changeEventKind, listAssistableGoals } from '@/lacrosse/game/event-drafts';
import { buildEvent, buildGame, buildStamp } from '@test/support/builders';
import { buildContext, openLiveGame } from '@test/support/database';

import { readGameRecord } from './game-records';
import { endGame } from './games';
import { readLog, writeLogChange } from './match-events';
import { readSeasonStats } from './stats';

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
          (log) =>
            stack.pop()?.inverse ??
            buildLastBatchRemoval({ game: buildGame(), log, attendance: [] }),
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

test('the inverse of an injury restores the log and the attendance', async () => {
  const run = await openLiveGame();
  const { inverse } = await run(writeLogChange, 'game', () => ({
    saved: [buildEvent('injury', 'substitution', null, { slotKey: 'G1' })],
    removedIds: [],
    attendance: { playerId: 'p1', departure: buildStamp(1, 5) },
  }));
  await run(writeLogChange, 'game', () => inverse);
  expect(await run(readGameRecord, 'team', 'game')).toMatchObject({
    log: [],
    attendance: [{ playerId: 'p1', absent: false, departure: null }],
  });
});
