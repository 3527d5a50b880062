import { range } from 'es-toolkit/math';

import type { Role } from '../formats';
import { findPlannedRole, type PlanPin, type RotationPlan } from './game-plan';

type Cell = Omit<PlanPin, 'role'>;

function listPeriodShifts({ shiftsPerPeriod }: RotationPlan, shift: number): number[] {
  const firstShift = shift - (shift % shiftsPerPeriod);
  return range(firstShift, firstShift + shiftsPerPeriod);
}

export function findPin(plan: RotationPlan, { player, shift }: Cell): PlanPin | undefined {
  return plan.pins.find((pin) => pin.player === player && pin.shift === shift);
}

/** Removes the pin of `cell`. A goalie pin is removed from its whole period. */
export function removePin(plan: RotationPlan, { player, shift }: Cell): RotationPlan {
  const periodShifts = listPeriodShifts(plan, shift);
  const isRemoved = (pin: PlanPin): boolean =>
    pin.player === player &&
    (pin.role === 'G' ? periodShifts.includes(pin.shift) : pin.shift === shift);
  return { ...plan, pins: plan.pins.filter((pin) => !isRemoved(pin)) };
}

/** Adds `pin`, evicting the oldest pin of a full role. A goalie pin covers its whole period. */
export function addPin(
  plan: RotationPlan,
  pin: PlanPin,
  slotCounts: Record<Role, number>,
): RotationPlan {
  const shifts = pin.role === 'G' ? listPeriodShifts(plan, pin.shift) : [pin.shift];
  return shifts.reduce((current, shift) => {
    const { pins } = removePin(current, { player: pin.player, shift });
    const rivals = pins.filter((other) => other.shift === shift && other.role === pin.role);
    const evicted = pin.role && rivals.length >= slotCounts[pin.role] ? rivals[0] : undefined;
    return { ...current, pins: [...pins.filter((other) => other !== evicted), { ...pin, shift }] };
  }, plan);
}

/** Pins the player of `cell` and `otherPlayer` to each other's role in that shift. */
export function swapPlannedPlayers(
  plan: RotationPlan,
  cell: Cell,
  otherPlayer: string,
  slotCounts: Record<Role, number>,
): RotationPlan {
  const shift = plan.shifts[cell.shift];
  const pins = [
    { ...cell, role: findPlannedRole(shift, otherPlayer) },
    { ...cell, player: otherPlayer, role: findPlannedRole(shift, cell.player) },
  ];
  return pins.reduce((current, pin) => addPin(current, pin, slotCounts), plan);
}
