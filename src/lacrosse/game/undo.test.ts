import { buildEvent, buildGame, buildLog } from '@test/support/builders';

import {
  dropUndoneEntries,
  findRemovableBatchId,
  findRestorableClock,
  pushPeriodEntry,
} from './undo';

describe('with an empty undo stack', () => {
  const log = buildLog(buildEvent('goal', 'goal', 'p7'));

  test('the last batch of a live game is removable', () => {
    expect(findRemovableBatchId(buildGame(), log)).toBe('goal');
  });

  test('no batch of a final game is removable', () => {
    expect(findRemovableBatchId(buildGame({ status: 'final' }), log)).toBeNull();
  });
});

describe('after Next period', () => {
  const previousClock = buildGame({ clockMs: 5000 });
  const stack = pushPeriodEntry([], previousClock);

  test('the previous clock is restorable', () => {
    expect(findRestorableClock(stack, buildGame({ period: 2 }))).toBe(previousClock);
  });

  test('it is restorable after a second Next period has been undone', () => {
    const game = buildGame({ period: 2 });
    expect(findRestorableClock(pushPeriodEntry(stack, game), game)).toBe(previousClock);
  });

  test('it is not restorable once the new period has started', () => {
    expect(findRestorableClock(stack, buildGame({ period: 2, runningSince: 0 }))).toBeUndefined();
  });

  test('a later record is undone first', () => {
    const entry = { inverse: { saved: [], removedIds: ['goal'] }, batchId: 'goal' };
    expect(findRestorableClock([...stack, entry], buildGame({ period: 2 }))).toBeUndefined();
  });
});

test('an entry that changes only attendance stays on the stack', () => {
  const inverse = { saved: [], removedIds: [], attendance: { playerId: 'p11', departure: null } };
  expect(dropUndoneEntries([{ inverse, batchId: null }], [])).toHaveLength(1);
});
