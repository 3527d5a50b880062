import { sortBy } from 'es-toolkit/array';

import { ROLES, type Role } from '@/lacrosse/formats';
import type { PlayerDraft } from '@/lacrosse/roster';
import {
  buildRotationPlayers,
  findPin,
  findPlannedRole,
  type PlanContext,
  type RotationPlan,
} from '@/lacrosse/rotation';
import { findById } from '@/lib/collections';

export interface PlanCell {
  /** Null on the bench. */
  role: Role | null;
  isPresent: boolean;
  isPinned: boolean;
  isOutOfPosition: boolean;
}

export interface PlanRow {
  player: PlayerDraft;
  cells: PlanCell[];
  playedMs: number;
}

/** One row per expected player, grouped by first position. */
export function buildPlanRows(context: PlanContext, plan: RotationPlan): PlanRow[] {
  const expected = buildRotationPlayers(context, plan);
  const shiftMs = context.game.timing.periodMs / plan.shiftsPerPeriod;
  return sortBy(context.players, [({ position }) => ROLES.indexOf(position)]).flatMap((player) => {
    const entry = findById(expected, player.id);
    if (!entry) return [];
    const cells = plan.shifts.map((planned, shift): PlanCell => {
      const role = findPlannedRole(planned, player.id);
      return {
        role,
        isPresent: shift >= entry.from && shift < entry.until,
        isPinned: findPin(plan, { player: player.id, shift }) !== undefined,
        isOutOfPosition: role !== null && !entry.roles.includes(role),
      };
    });
    return { player, cells, playedMs: cells.filter(({ role }) => role).length * shiftMs };
  });
}
