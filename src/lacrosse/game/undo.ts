import { dropRightWhile, maxBy, takeRightWhile } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { findById } from '@/lib/collections';

import type { LogChange } from './log';
import type { Clock, Game, MatchEvent } from './types';

export interface UndoEntry {
  inverse: LogChange;
  /** The batch that the change recorded, or null for an edit or a deletion. */
  batchId: string | null;
  /** For Next period, whose `inverse` is empty: the clock before it. */
  previousClock?: Clock;
}

export function pushPeriodEntry(stack: UndoEntry[], previousClock: Clock): UndoEntry[] {
  return [...stack, { inverse: { saved: [], removedIds: [] }, batchId: null, previousClock }];
}

/** Returns the clock to restore if Next period was the last action, and its period has not begun. */
export function findRestorableClock(stack: UndoEntry[], game: Game): Clock | undefined {
  if (game.status !== 'live' || game.clockMs > 0 || game.runningSince !== null) return undefined;
  return takeRightWhile(stack, ({ previousClock }) => previousClock !== undefined)
    .map(({ previousClock }) => previousClock)
    .findLast((clock) => clock?.period === game.period - 1);
}

/** Consecutive records of one batch, such as a goal and its assist, merge into one entry. */
export function pushUndoEntry(
  stack: UndoEntry[],
  change: LogChange,
  inverse: LogChange,
): UndoEntry[] {
  const batchId =
    change.saved.find((event) => inverse.removedIds.includes(event.id))?.batchId ?? null;
  const top = stack.at(-1);
  if (batchId === null || top?.batchId !== batchId) return [...stack, { inverse, batchId }];
  const removedIds = [...top.inverse.removedIds, ...inverse.removedIds];
  return [...stack.slice(0, -1), { batchId, inverse: { saved: [], removedIds } }];
}

function isChangeApplied(log: MatchEvent[], { saved, removedIds, attendance }: LogChange): boolean {
  // The log cannot show whether a change of attendance alone has been applied.
  if (saved.length === 0 && removedIds.length === 0) return attendance === undefined;
  return (
    removedIds.every((id) => !findById(log, id)) &&
    saved.every((event) => isEqual(event, findById(log, event.id)))
  );
}

/** Returns `stack` without the top entries whose inverse `log` already reflects. */
export function dropUndoneEntries(stack: UndoEntry[], log: MatchEvent[]): UndoEntry[] {
  return dropRightWhile(stack, ({ inverse }) => isChangeApplied(log, inverse));
}

/** Returns the most recent batch of a live game. An old result must not change by one tap. */
export function findRemovableBatchId(game: Game, log: MatchEvent[]): string | null {
  if (game.status !== 'live') return null;
  return maxBy(log, (event) => event.sequence)?.batchId ?? null;
}

/** Returns the change that removes the most recent batch. It is empty if none is removable. */
export function buildLastBatchRemoval(game: Game, log: MatchEvent[]): LogChange {
  const batchId = findRemovableBatchId(game, log);
  return {
    saved: [],
    removedIds: log.filter((event) => event.batchId === batchId).map((event) => event.id),
  };
}

/** A live game can return to scheduled while its log is empty. */
export function canRevertStart(game: Game, log: MatchEvent[]): boolean {
  return game.status === 'live' && log.length === 0;
}
