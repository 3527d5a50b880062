import { difference, sortBy, uniq } from 'es-toolkit/array';

import { findById } from '@/lib/collections';

import { findSlotKey, listAssignedIds, type Assignments } from '../lineup';
import type { Player } from '../roster';
import { compareStamps, readClock } from './clock';
import { EVENT_KIND_RULES, type EventKind } from './event-kinds';
import { getEventStamp, type MatchEventFields } from './log';
import type { Game, MatchEvent, Stamp } from './types';

/** Puts the event's player in its slot, vacating any other slot that the player held. */
export function applySubstitution(
  assignments: Assignments,
  { slotKey, playerId }: MatchEvent,
): Assignments {
  if (slotKey === null) return assignments;
  const result = { ...assignments };
  const previousKey = playerId === null ? undefined : findSlotKey(assignments, playerId);
  if (previousKey) delete result[previousKey];
  if (playerId === null) delete result[slotKey];
  else result[slotKey] = playerId;
  return result;
}

export function getOnField(game: Game, log: MatchEvent[]): Assignments {
  return log.reduce(applySubstitution, game.starters);
}

export interface FieldChange {
  enteringIds: string[];
  leavingIds: string[];
}

export function diffFields(before: Assignments, after: Assignments): FieldChange {
  const [beforeIds, afterIds] = [before, after].map(listAssignedIds);
  return {
    enteringIds: difference(afterIds, beforeIds),
    leavingIds: difference(beforeIds, afterIds),
  };
}

export function findGoalSlotKey(game: Game): string | null {
  return game.slots.find((slot) => slot.role === 'G')?.key ?? null;
}

export function findGoalieId(game: Game, log: MatchEvent[]): string | null {
  const slotKey = findGoalSlotKey(game);
  return slotKey === null ? null : (getOnField(game, log)[slotKey] ?? null);
}

/** Returns one substitution per slot that differs between `current` and `target`. */
export function listSubstitutions(
  game: Game,
  current: Assignments,
  target: Assignments,
): MatchEventFields[] {
  return game.slots
    .filter(({ key }) => current[key] !== target[key])
    .map(({ key }) => ({ kind: 'substitution', slotKey: key, playerId: target[key] ?? null }));
}

/**
 * Returns the stamp for a substitution at the epoch time `now`. It is never earlier than the last
 * one, which would override it after the clock was corrected backwards.
 */
export function getSubstitutionStamp(game: Game, log: MatchEvent[], now: number): Stamp {
  const current = readClock(game, now);
  const lastEvent = log.findLast((event) => event.slotKey !== null);
  const last = lastEvent && getEventStamp(lastEvent);
  return last && compareStamps(last, current) > 0 ? last : current;
}

/** Returns the starters and every player with an event. */
export function listRecordedPlayerIds(game: Game, log: MatchEvent[]): string[] {
  return uniq([...listAssignedIds(game.starters), ...log.flatMap((event) => event.playerId ?? [])]);
}

/** Returns the squad in its stored order, followed by the players who joined after the start. */
export function listPickerPlayers(game: Game, players: Player[], kind: EventKind): Player[] {
  const ordered = [
    ...game.squad.flatMap((id) => findById(players, id) ?? []),
    ...players.filter((player) => !player.archived && !game.squad.includes(player.id)),
  ];
  if (!EVENT_KIND_RULES[kind].listsGoaliesFirst) return ordered;
  return sortBy(ordered, [
    (player) => player.position !== 'G',
    (player) => !player.secondPositions.includes('G'),
  ]);
}
