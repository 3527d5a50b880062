import { MINUTE_MS } from '@/lib/dates';
import { buildEvent, buildGame, buildLog, buildStamp } from '@test/support/builders';

import { createFullAttendance } from './attendance';
import {
  buildLastBatchRemoval,
  dropUndoneEntries,
  findRestorableClock,
  pushUndoEntry,
} from './undo';

const EMPTY_CHANGE = { saved: [], removedIds: [] };

describe('with an empty undo stack', () => {
  const history = {
    game: buildGame(),
    log: buildLog(buildEvent('goal', 'goal', 'p7')),
    attendance: [],
  };

  test('the last batch of a live game is removed', () => {
    expect(buildLastBatchRemoval(history).removedIds).toEqual(['goal']);
  });

  test('nothing is removed from a final game', () => {
    expect(buildLastBatchRemoval({ ...history, game: buildGame({ status: 'final' }) })).toEqual(
      EMPTY_CHANGE,
    );
  });

  test('removing an injury clears the departure', () => {
    const log = buildLog(buildEvent('injury', 'substitution', null, { slotKey: 'G1' }));
    const attendance = [{ ...createFullAttendance('p1'), departure: buildStamp(1, 0) }];
    expect(buildLastBatchRemoval({ ...history, log, attendance }).attendance).toEqual({
      playerId: 'p1',
      departure: null,
    });
  });
});

describe('after Next period', () => {
  const previousClock = buildGame({ runningSince: 0 });
  const entry = { type: 'period', previousClock, changedAt: 5000 };

  test('a prompt undo lets the previous clock run on, even if the new one was started', () => {
    expect(findRestorableClock(entry, buildGame({ period: 2, runningSince: 7000 }), 9000)).toBe(
      previousClock,
    );
  });

  test('an undo during a break pauses the previous clock where it ended', () => {
    expect(findRestorableClock(entry, buildGame({ period: 2 }), 2 * MINUTE_MS)).toMatchObject({
      period: 1,
      clockMs: 5000,
      runningSince: null,
    });
  });

  test('a period that is under way is not undone', () => {
    expect(findRestorableClock(entry, buildGame(buildStamp(2, 1)), 2 * MINUTE_MS)).toBeNull();
  });

  test('a save that changed nothing does not hide the entry', () => {
    expect(dropUndoneEntries(pushUndoEntry([entry], EMPTY_CHANGE, EMPTY_CHANGE), [])).toEqual([
      entry,
    ]);
  });
});

test('an entry that changes only attendance stays on the stack', () => {
  const change = { ...EMPTY_CHANGE, attendance: { playerId: 'p11', departure: null } };
  expect(dropUndoneEntries(pushUndoEntry([], change, change), [])).toHaveLength(1);
});
