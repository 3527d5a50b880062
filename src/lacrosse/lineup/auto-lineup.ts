import { partition, sortBy } from 'es-toolkit/array';

import { calculateOverall, normalizeRole, type PlayerDraft } from '../roster';
import { filterAssignments, listBenchPlayers, type Assignments, type Lineup } from './assignments';
import type { Formation, Slot } from './formations';

/** Fills the goal, then every position match, then the remaining slots with the goal last. */
export function buildAutoAssignments(formation: Formation, players: PlayerDraft[]): Assignments {
  const ranked = sortBy(players, [(player) => -calculateOverall(player), 'number']);
  // The sort is stable, so ties keep the order of `ranked`.
  const goalies = sortBy(
    ranked.filter((player) => player.position === 'G'),
    [(player) => -(player.defense + player.agility)],
  );
  const [goalSlots, outfieldSlots] = partition(formation.slots, (slot) => slot.role === 'G');
  const assignments: Assignments = {};

  function fillSlot(slot: Slot, candidates: PlayerDraft[]): void {
    const [best] = listBenchPlayers(assignments, candidates);
    if (best && !assignments[slot.key]) assignments[slot.key] = best.id;
  }

  for (const slot of goalSlots) fillSlot(slot, goalies);
  for (const slot of outfieldSlots) {
    const role = normalizeRole(slot.role, formation);
    fillSlot(
      slot,
      ranked.filter((player) => normalizeRole(player.position, formation) === role),
    );
  }
  for (const slot of [...outfieldSlots, ...goalSlots]) fillSlot(slot, ranked);
  return assignments;
}

/** Keeps only `presentPlayers`. If that empties the goal, the best spare goalie takes it. */
export function selectStarters(
  { formation, assignments }: Lineup,
  presentPlayers: PlayerDraft[],
): Assignments {
  const starters = filterAssignments(
    assignments,
    presentPlayers.map(({ id }) => id),
  );
  const slots = formation.slots.filter(
    ({ key, role }) => role === 'G' && assignments[key] && !starters[key],
  );
  const spareGoalies = listBenchPlayers(starters, presentPlayers).filter(
    ({ position }) => position === 'G',
  );
  return { ...starters, ...buildAutoAssignments({ ...formation, slots }, spareGoalies) };
}
