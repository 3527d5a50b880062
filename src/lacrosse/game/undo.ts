import { dropRightWhile, maxBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { findById } from '@/lib/collections';
import { SECOND_MS } from '@/lib/dates';

import { getAttendance, isPresentAt } from './attendance';
import { applyClockCommand, readClock } from './clock';
import { getEventStamp, listEarlierEvents, type DepartureChange, type LogChange } from './log';
import { getOnField } from './on-field';
import type { GameHistory } from './playing-time';
import type { Clock, Game, MatchEvent } from './types';

/** The time within which a coach notices a mistaken Next period. */
const PERIOD_UNDO_LIMIT_MS = 30 * SECOND_MS;

interface LogUndoEntry {
  type: 'log';
  inverse: LogChange;
  /** The batch that the change recorded, or null for an edit or a deletion. */
  batchId: string | null;
}

interface PeriodUndoEntry {
  type: 'period';
  previousClock: Clock;
  /** The epoch time of Next period. */
  changedAt: number;
}

export type UndoEntry = LogUndoEntry | PeriodUndoEntry;

/** Consecutive records of one batch, such as a goal and its assist, merge into one entry. */
export function pushUndoEntry(
  stack: UndoEntry[],
  change: LogChange,
  inverse: LogChange,
): UndoEntry[] {
  const batchId =
    change.saved.find((event) => inverse.removedIds.includes(event.id))?.batchId ?? null;
  const top = stack.at(-1);
  if (batchId === null || top?.type !== 'log' || top.batchId !== batchId)
    return [...stack, { type: 'log', inverse, batchId }];
  const removedIds = [...top.inverse.removedIds, ...inverse.removedIds];
  return [...stack.slice(0, -1), { ...top, inverse: { saved: [], removedIds } }];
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
  return dropRightWhile(
    stack,
    (entry) => entry.type === 'log' && isChangeApplied(log, entry.inverse),
  );
}

/** Returns `stack` up to the latest change of the log that has not been undone. */
export function dropToLogEntry(stack: UndoEntry[], log: MatchEvent[]): UndoEntry[] {
  return dropRightWhile(
    stack,
    (entry) => entry.type !== 'log' || isChangeApplied(log, entry.inverse),
  );
}

/** Returns the clock that undoes `entry`, if it is a Next period whose period has barely begun. */
export function findRestorableClock(
  entry: UndoEntry | undefined,
  game: Game,
  now: number,
): Clock | null {
  if (entry?.type !== 'period' || game.status !== 'live') return null;
  const { previousClock, changedAt } = entry;
  if (game.period !== previousClock.period + 1) return null;
  if (readClock(game, now).clockMs > PERIOD_UNDO_LIMIT_MS) return null;
  // Play goes on during a mistaken tap, but not during a break.
  return now - changedAt > PERIOD_UNDO_LIMIT_MS
    ? applyClockCommand(previousClock, { type: 'pause' }, changedAt)
    : previousClock;
}

/** If `event` vacated the slot of a player who had left, returns the change that clears the departure. */
function findDepartureInverse(
  { game, log, attendance }: GameHistory,
  event: MatchEvent,
): DepartureChange | undefined {
  const stamp = getEventStamp(event);
  if (!stamp || event.slotKey === null || event.playerId !== null) return undefined;
  const playerId = getOnField(game, listEarlierEvents(log, event))[event.slotKey];
  if (!playerId || isPresentAt(getAttendance(attendance, playerId), stamp)) return undefined;
  return { playerId, departure: null };
}

/** Returns the change that removes the most recent batch of a live game. An old result is kept. */
export function buildLastBatchRemoval(history: GameHistory): LogChange {
  const { game, log } = history;
  const lastEvent = game.status === 'live' ? maxBy(log, (event) => event.sequence) : undefined;
  const batch = log.filter((event) => event.batchId === lastEvent?.batchId);
  return {
    saved: [],
    removedIds: batch.map((event) => event.id),
    attendance: batch.length === 1 ? findDepartureInverse(history, batch[0]) : undefined,
  };
}

/** A live game can return to scheduled while its log is empty. */
export function canRevertStart(game: Game, log: MatchEvent[]): boolean {
  return game.status === 'live' && log.length === 0;
}
