import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { ROLES, type Role, type Timing } from '../formats';
import { getAttendance, type Attendance, type Game, type Stamp } from '../game';
import { countSlotsByRole, type Assignments, type Slot } from '../lineup';
import { calculateOverall, listPositions, normalizeRole, type PlayerDraft } from '../roster';
import { planRotation } from './plan-rotation';
import type { RotationPin, RotationPlayer, RotationRequest, Shift } from './types';

export const MAX_SHIFTS_PER_PERIOD = 6;

export interface PlanPin {
  player: string;
  shift: number;
  /** Null pins the player to the bench. */
  role: Role | null;
}

export interface RotationOptions {
  shiftsPerPeriod: number;
  /** If true, every player may play every role. */
  anyRole: boolean;
  pins: PlanPin[];
}

export interface RotationPlan extends RotationOptions {
  shifts: Shift[];
  /** Identifies the slots, roles and attendance for which `shifts` was planned. */
  inputKey: string;
}

export interface PlanContext {
  game: Pick<Game, 'mode' | 'format' | 'timing' | 'slots'>;
  players: PlayerDraft[];
  attendance: Attendance[];
  seasonDebt: Record<string, number>;
}

export const DEFAULT_ROTATION_OPTIONS: RotationOptions = {
  shiftsPerPeriod: 2,
  anyRole: false,
  pins: [],
};

export function getShiftStamp(timing: Timing, shiftsPerPeriod: number, shift: number): Stamp {
  return {
    period: Math.floor(shift / shiftsPerPeriod) + 1,
    clockMs: Math.ceil(((shift % shiftsPerPeriod) * timing.periodMs) / shiftsPerPeriod),
  };
}

/** Returns `stamp` as a fractional shift index. */
export function getShiftPosition(timing: Timing, shiftsPerPeriod: number, stamp: Stamp): number {
  return (stamp.period - 1) * shiftsPerPeriod + (stamp.clockMs * shiftsPerPeriod) / timing.periodMs;
}

export function buildRotationPlayers(
  context: PlanContext,
  options: RotationOptions,
): RotationPlayer[] {
  const { game, players, attendance, seasonDebt } = context;
  const getPosition = (stamp: Stamp): number =>
    getShiftPosition(game.timing, options.shiftsPerPeriod, stamp);
  const shiftCount = game.timing.periodCount * options.shiftsPerPeriod;
  return players.flatMap((player) => {
    const { absent, arrival, departure } = getAttendance(attendance, player.id);
    if (absent) return [];
    const ownRoles = listPositions(player).map((role) => normalizeRole(role, game));
    return {
      id: player.id,
      roles: uniq(options.anyRole ? [...ownRoles, ...ROLES] : ownRoles),
      from: arrival ? Math.ceil(getPosition(arrival)) : 0,
      until: departure ? Math.floor(getPosition(departure)) : shiftCount,
      seasonDebt: seasonDebt[player.id] ?? 0,
      strength: calculateOverall(player),
    };
  });
}

/** Plans whole periods, then pins the goalie of each period to all of its shifts. */
function planGoaliePins(
  request: RotationRequest,
  options: RotationOptions,
  firstShift: number,
): RotationPin[] {
  const { shiftsPerPeriod, pins } = options;
  const getPeriodIndex = (shift: number): number => Math.floor(shift / shiftsPerPeriod);
  const convertToPeriodPin = ({ player, shift }: PlanPin): RotationPin => ({
    player,
    shift: getPeriodIndex(shift),
    role: 'G',
  });
  const periods = planRotation({
    shifts: request.shifts / shiftsPerPeriod,
    slots: request.slots,
    players: request.players.map((player) => ({
      ...player,
      from:
        player.from <= firstShift
          ? getPeriodIndex(firstShift)
          : Math.ceil(player.from / shiftsPerPeriod),
      until: getPeriodIndex(player.until),
      playedBefore: (player.playedBefore ?? 0) / shiftsPerPeriod,
      presentBefore: (player.presentBefore ?? 0) / shiftsPerPeriod,
    })),
    pins: pins.filter((pin) => pin.role === 'G').map(convertToPeriodPin),
    exclusions: pins.filter((pin) => pin.role !== 'G').map(convertToPeriodPin),
  });
  return range(request.shifts).flatMap((shift) =>
    periods[getPeriodIndex(shift)].G.map((player): RotationPin => ({ player, shift, role: 'G' })),
  );
}

/** Plans the shifts from `firstShift`, before which no entry of `players` may be present. */
export function planShifts(
  game: PlanContext['game'],
  players: RotationPlayer[],
  options: RotationOptions,
  firstShift = 0,
): Shift[] {
  const request: RotationRequest = {
    shifts: game.timing.periodCount * options.shiftsPerPeriod,
    slots: countSlotsByRole(game.slots),
    players,
    pins: options.pins.flatMap(({ role, ...cell }) => (role ? { ...cell, role } : [])),
    exclusions: options.pins.flatMap((pin) =>
      pin.role ? [] : ROLES.map((role) => ({ ...pin, role })),
    ),
  };
  return planRotation({
    ...request,
    pins: [...planGoaliePins(request, options, firstShift), ...request.pins],
  });
}

function buildInputKey(context: PlanContext, options: RotationOptions): string {
  const players = buildRotationPlayers(context, options).map(({ id, roles, from, until }) =>
    [id, ...roles, from, until].join(),
  );
  return JSON.stringify([
    context.game.timing.periodCount,
    countSlotsByRole(context.game.slots),
    players.sort(),
  ]);
}

export function createRotationPlan(context: PlanContext, options: RotationOptions): RotationPlan {
  const shifts = planShifts(context.game, buildRotationPlayers(context, options), options);
  return { ...options, shifts, inputKey: buildInputKey(context, options) };
}

export function isPlanCurrent(
  context: Omit<PlanContext, 'seasonDebt'>,
  plan: RotationPlan,
): boolean {
  return plan.inputKey === buildInputKey({ ...context, seasonDebt: {} }, plan);
}

export function findPlannedRole(shift: Shift, playerId: string): Role | null {
  return ROLES.find((role) => shift[role].includes(playerId)) ?? null;
}

/** Assigns the players of `shift` to slots. A player who keeps a role keeps the slot in `current`. */
export function assignShift(slots: Slot[], shift: Shift, current: Assignments = {}): Assignments {
  const assignments: Assignments = {};
  for (const role of ROLES) {
    const slotKeys = slots.filter((slot) => slot.role === role).map((slot) => slot.key);
    const enteringIds = shift[role].filter((id) => !slotKeys.some((key) => current[key] === id));
    for (const key of slotKeys) {
      const playerId = shift[role].find((id) => id === current[key]) ?? enteringIds.shift();
      if (playerId) assignments[key] = playerId;
    }
  }
  return assignments;
}
