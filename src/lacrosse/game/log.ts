import { maxBy } from 'es-toolkit/array';

import { findById } from '@/lib/collections';

import { assertNoViolation, type RuleCode } from '../rule-violation';
import { compareStamps, OPENING_STAMP } from './clock';
import type { MatchEvent, MatchEventDraft, Stamp } from './types';

export interface DepartureChange {
  playerId: string;
  departure: Stamp | null;
}

/** A record, edit, deletion or undo. `saved` is upserted by id, so a change is idempotent. */
export interface LogChange {
  saved: MatchEventDraft[];
  removedIds: string[];
  /** An injury changes attendance together with the log, so that one undo reverses both. */
  attendance?: DepartureChange;
}

export type MatchEventFields = Partial<MatchEventDraft> & Pick<MatchEventDraft, 'kind'>;

export function createMatchEvent(
  id: string,
  now: number,
  fields: MatchEventFields,
): MatchEventDraft {
  return {
    id,
    batchId: id,
    createdAt: new Date(now).toISOString(),
    playerId: null,
    period: null,
    clockMs: null,
    goalId: null,
    penalty: null,
    slotKey: null,
    shift: null,
    ...fields,
  };
}

export function getEventStamp({ period, clockMs }: MatchEventDraft): Stamp | null {
  return period === null || clockMs === null ? null : { period, clockMs };
}

function compareEvents(first: MatchEvent, second: MatchEvent): number {
  return (
    compareStamps(getEventStamp(first) ?? OPENING_STAMP, getEventStamp(second) ?? OPENING_STAMP) ||
    first.sequence - second.sequence
  );
}

/** Sorts chronologically. Every function that takes a `log` expects this order. */
export function sortLog(events: MatchEvent[]): MatchEvent[] {
  return [...events].sort(compareEvents);
}

/** Lists the other events that would precede `draft` in the log if it were saved. */
export function listEarlierEvents(log: MatchEvent[], draft: MatchEventDraft): MatchEvent[] {
  const saved = { ...draft, sequence: draft.sequence ?? Number.MAX_SAFE_INTEGER };
  return log.filter((event) => event.id !== draft.id && compareEvents(event, saved) < 0);
}

function validateAssist(assist: MatchEventDraft, events: MatchEventDraft[]): RuleCode | null {
  const goal = findById(events, assist.goalId);
  const isDuplicate = events.some(
    (other) => other.goalId === assist.goalId && other.id !== assist.id,
  );
  if (goal?.kind !== 'goal' || goal.id === assist.id || isDuplicate) return 'assistWithoutGoal';
  if (assist.playerId === null) return 'assistWithoutPlayer';
  return assist.playerId === goal.playerId ? 'assistByScorer' : null;
}

/**
 * Returns the log after `change`, or throws if it breaks an assist rule. An assist takes the stamp
 * of its goal and is removed with it. Unchanged events keep their object identity.
 */
export function applyLogChange(log: MatchEvent[], change: LogChange): MatchEvent[] {
  const eventsById = new Map(log.map((event) => [event.id, event]));
  const firstSequence = (maxBy(log, (event) => event.sequence)?.sequence ?? 0) + 1;
  for (const id of change.removedIds) eventsById.delete(id);
  change.saved.forEach((draft, index) => {
    const sequence = eventsById.get(draft.id)?.sequence ?? draft.sequence ?? firstSequence + index;
    eventsById.set(draft.id, { ...draft, sequence });
  });

  const events = [...eventsById.values()];
  for (const assist of events.filter((event) => event.kind === 'assist')) {
    const goal = eventsById.get(assist.goalId ?? '');
    const isAssistSaved = findById(change.saved, assist.id) !== undefined;
    if (goal?.kind !== 'goal') {
      assertNoViolation(isAssistSaved ? 'assistWithoutGoal' : null);
      eventsById.delete(assist.id);
    } else if (isAssistSaved || findById(change.saved, goal.id)) {
      assertNoViolation(validateAssist(assist, events));
      eventsById.set(assist.id, { ...assist, period: goal.period, clockMs: goal.clockMs });
    }
  }
  return sortLog([...eventsById.values()]);
}

/** Returns the change that turns `source` into `target`, comparing events by identity. */
export function diffLogs(
  source: MatchEvent[],
  target: MatchEvent[],
): LogChange & { saved: MatchEvent[] } {
  const sourceEvents = new Set(source);
  const targetIds = new Set(target.map((event) => event.id));
  return {
    saved: target.filter((event) => !sourceEvents.has(event)),
    removedIds: source.filter((event) => !targetIds.has(event.id)).map((event) => event.id),
  };
}
