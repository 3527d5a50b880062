import { ROLES } from '../formats';
import { normalizeRole } from '../roster';
import type { Formation } from './formations';

/** Maps a slot key to a player id. An empty slot has no entry. */
export type Assignments = Partial<Record<string, string>>;

export interface Lineup {
  formation: Formation;
  assignments: Assignments;
}

export function findSlotKey(assignments: Assignments, playerId: string): string | undefined {
  return Object.keys(assignments).find((slotKey) => assignments[slotKey] === playerId);
}

export function listAssignedIds(assignments: Assignments): string[] {
  return Object.values(assignments).filter((playerId) => playerId !== undefined);
}

export function listBenchPlayers<Item extends { id: string }>(
  assignments: Assignments,
  players: Item[],
): Item[] {
  const assignedIds = listAssignedIds(assignments);
  return players.filter((player) => !assignedIds.includes(player.id));
}

export function filterAssignments(assignments: Assignments, playerIds: string[]): Assignments {
  return Object.fromEntries(
    Object.entries(assignments).filter(([, playerId]) => playerId && playerIds.includes(playerId)),
  );
}

/**
 * Moves a player to `targetKey`, or to the bench if it is null. The previous occupant takes the
 * slot or the bench that the player left.
 */
export function movePlayer(
  assignments: Assignments,
  playerId: string,
  targetKey: string | null,
): Assignments {
  const sourceKey = findSlotKey(assignments, playerId);
  const displacedId = targetKey === null ? undefined : assignments[targetKey];
  const result = { ...assignments };
  if (sourceKey) delete result[sourceKey];
  if (sourceKey && displacedId) result[sourceKey] = displacedId;
  if (targetKey !== null) result[targetKey] = playerId;
  return result;
}

/** Reassigns players by the role of their slot. Those left over go to the bench. */
export function changeFormation(lineup: Lineup, formation: Formation): Lineup {
  const assignments: Assignments = {};
  for (const role of ROLES) {
    const [oldSlots, newSlots] = [lineup.formation, formation].map(({ slots }) =>
      slots.filter((slot) => normalizeRole(slot.role, formation) === role),
    );
    const playerIds = oldSlots.flatMap((slot) => lineup.assignments[slot.key] ?? []);
    playerIds.slice(0, newSlots.length).forEach((playerId, index) => {
      assignments[newSlots[index].key] = playerId;
    });
  }
  return { formation, assignments };
}

export function countEmptySlots({ formation, assignments }: Lineup): number {
  return formation.slots.filter((slot) => !assignments[slot.key]).length;
}
