import { dropRightWhile, maxBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { findById } from '@/lib/collections';

import type { LogChange } from './log';
import type { Game, MatchEvent } from './types';

export interface UndoEntry {
  inverse: LogChange;
  /** The batch that the change recorded, or null for an edit or a deletion. */
  batchId: string | null;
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

function isChangeApplied(log: MatchEvent[], { saved, removedIds }: LogChange): boolean {
  return (
    removedIds.every((id) => !findById(log, id)) &&
    saved.every((event) => isEqual(event, findById(log, event.id)))
  );
}

/** Returns `stack` without the top entries whose inverse `log` already reflects. */
export function dropUndoneEntries(stack: UndoEntry[], log: MatchEvent[]): UndoEntry[] {
  return dropRightWhile(stack, ({ inverse }) => isChangeApplied(log, inverse));
}

/** Returns the most recent batch, unless it is an untimed goal, which belongs to an entered score. */
export function findRemovableBatchId(log: MatchEvent[]): string | null {
  const lastEvent = maxBy(log, (event) => event.sequence);
  return lastEvent && lastEvent.period !== null ? lastEvent.batchId : null;
}

/** Returns the change that removes the most recent batch. It is empty if none is removable. */
export function buildLastBatchRemoval(log: MatchEvent[]): LogChange {
  const batchId = findRemovableBatchId(log);
  return {
    saved: [],
    removedIds: log.filter((event) => event.batchId === batchId).map((event) => event.id),
  };
}

/** A live game can return to scheduled while its log is empty. */
export function canRevertStart(game: Game, log: MatchEvent[]): boolean {
  return game.status === 'live' && log.length === 0;
}
