import { range } from 'es-toolkit/math';

import { allocateFairly } from './fair-allocation';
import { improveAllocation } from './local-search';
import { convertToShift, createShiftMatching } from './shift-matching';
import type { RotationRequest, Shift } from './types';

/**
 * Returns the player ids per role for each shift. Deterministic. In order of priority, the plan:
 * 1. keeps every pin and fills every slot, out of position only where no eligible player exists;
 * 2. minimises the sum of played² / present, exactly, with ties broken by `seasonDebt`;
 * 3. minimises back-to-back sits, then second positions and uneven strength, heuristically.
 */
export function planRotation(request: RotationRequest): Shift[] {
  const matchings = range(request.shifts).map((shift) => createShiftMatching(request, shift));
  const players = request.players.map((player) => ({
    ...player,
    from: Math.max(player.from, 0),
    until: Math.min(player.until, request.shifts),
  }));
  improveAllocation(allocateFairly(players, matchings));
  return matchings.map((matching) => convertToShift(matching, request));
}
