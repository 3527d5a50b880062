import { maxBy } from 'es-toolkit/array';

import type { LogChange } from './log';
import type { MatchEvent } from './types';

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

/** Returns the change that removes the most recently recorded batch. */
export function buildLastBatchRemoval(log: MatchEvent[]): LogChange {
  const batchId = maxBy(log, (event) => event.sequence)?.batchId;
  return {
    saved: [],
    removedIds: log.filter((event) => event.batchId === batchId).map((event) => event.id),
  };
}
