import { sortBy, uniq } from 'es-toolkit/array';

import {
  findGoalieId,
  findGoalSlotKey,
  getOnField,
  isCreditedToGoalie,
  listSubstitutions,
  measurePlayingTime,
  type Game,
  type GameHistory,
  type MatchEvent,
  type MatchEventFields,
  type PlayingTime,
  type Stamp,
} from '../game';
import { filterAssignments, listAssignedIds, type Assignments } from '../lineup';
import {
  assignShift,
  buildRotationPlayers,
  getShiftPosition,
  getShiftStamp,
  isPlanCurrent,
  planShifts,
  type PlanContext,
  type PlanPin,
  type RotationPlan,
} from './game-plan';
import type { Shift } from './types';

export interface NextShift {
  index: number;
  /** Zero once the change is due. */
  startsInMs: number;
}

/** Returns the first planned shift that has not been made or skipped, or null after the last. */
export function findNextShift(
  game: Game,
  log: MatchEvent[],
  plan: RotationPlan,
  now: Stamp,
): NextShift | null {
  const position = getShiftPosition(game.timing, plan.shiftsPerPeriod, now);
  const lastApplied = Math.max(0, ...log.map((event) => event.shift ?? 0));
  const index = Math.max(lastApplied + 1, Math.floor(position));
  if (index >= game.timing.periodCount * plan.shiftsPerPeriod) return null;
  const shiftMs = game.timing.periodMs / plan.shiftsPerPeriod;
  return { index, startsInMs: Math.max(0, Math.round((index - position) * shiftMs)) };
}

function hasFollowedPlan(
  { game, log }: GameHistory,
  plan: RotationPlan,
  nextIndex: number,
): boolean {
  const appliedShifts = uniq(
    log.filter((event) => event.slotKey !== null).map((event) => event.shift),
  );
  if (appliedShifts.includes(null) || appliedShifts.length !== nextIndex - 1) return false;
  const onField = getOnField(game, log);
  return (
    listSubstitutions(game, onField, assignShift(game.slots, plan.shifts[nextIndex - 1], onField))
      .length === 0
  );
}

/** Replans from the minutes that each player will have at the start of `firstShift`. */
function replanShifts(
  context: PlanContext,
  history: GameHistory,
  plan: RotationPlan,
  firstShift: number,
): Shift[] {
  const { game, log } = history;
  const shiftMs = game.timing.periodMs / plan.shiftsPerPeriod;
  const times = measurePlayingTime(
    history,
    getShiftStamp(game.timing, plan.shiftsPerPeriod, firstShift),
  );
  const onFieldIds = listAssignedIds(getOnField(game, log));
  const players = buildRotationPlayers(context, plan).map((player) => {
    const time = times.find(({ playerId }) => playerId === player.id);
    return {
      ...player,
      from: Math.max(player.from, firstShift),
      playedBefore: (time?.playedMs ?? 0) / shiftMs,
      presentBefore: (time?.presentMs ?? 0) / shiftMs,
      satBefore: player.from < firstShift && !onFieldIds.includes(player.id),
    };
  });
  const goalieId = findGoalieId(game, log);
  const isMidPeriod = firstShift % plan.shiftsPerPeriod !== 0;
  const goaliePins: PlanPin[] =
    goalieId && isMidPeriod ? [{ player: goalieId, shift: firstShift, role: 'G' }] : [];
  const pins = [...goaliePins, ...plan.pins.filter((pin) => pin.shift >= firstShift)];
  return planShifts(game, players, { ...plan, pins }, firstShift);
}

/** Returns the field for shift `index`: as planned while the game follows the plan, else replanned. */
export function planNextField(
  context: PlanContext,
  history: GameHistory,
  plan: RotationPlan,
  index: number,
): Assignments {
  const isOnPlan = isPlanCurrent(context, plan) && hasFollowedPlan(history, plan, index);
  const shifts = isOnPlan ? plan.shifts : replanShifts(context, history, plan, index);
  return assignShift(history.game.slots, shifts[index], getOnField(history.game, history.log));
}

/** Returns the events that make shift `index`. An unchanged field is restated to mark it as made. */
export function listShiftSubstitutions(
  game: Game,
  current: Assignments,
  target: Assignments,
  index: number,
): MatchEventFields[] {
  const changes = listSubstitutions(game, current, target);
  const events = changes.length > 0 ? changes : listSubstitutions(game, {}, target);
  return events.map((event) => ({ ...event, shift: index }));
}

/** Returns the starters and substitutions of a game played exactly to `plan` by `playerIds`. */
export function expandPlan(
  game: Game,
  plan: RotationPlan,
  playerIds: string[],
): { starters: Assignments; substitutions: MatchEventFields[] } {
  const fields: Assignments[] = [];
  for (const shift of plan.shifts)
    fields.push(filterAssignments(assignShift(game.slots, shift, fields.at(-1)), playerIds));
  const substitutions = fields.slice(1).flatMap((field, previousIndex) => {
    const stamp = getShiftStamp(game.timing, plan.shiftsPerPeriod, previousIndex + 1);
    return listShiftSubstitutions(game, fields[previousIndex], field, previousIndex + 1).map(
      (event) => ({ ...event, ...stamp }),
    );
  });
  return { starters: fields[0], substitutions };
}

/**
 * Returns the starting goalie's saves and goals against, each credited to the goalie that `plan` has
 * in its period, or in its last for overtime. Returns none if `log` records a change of goalie.
 */
export function creditPlannedGoalies(
  { game, log }: GameHistory,
  plan: RotationPlan,
  playerIds: string[],
): MatchEvent[] {
  const starterId = findGoalieId(game, []);
  if (starterId === null || log.some(({ slotKey }) => slotKey === findGoalSlotKey(game))) return [];
  return log.flatMap((event) => {
    if (!isCreditedToGoalie(event.kind) || event.playerId !== starterId || event.period === null)
      return [];
    const shiftIndex = Math.min((event.period - 1) * plan.shiftsPerPeriod, plan.shifts.length - 1);
    const [playerId] = plan.shifts[shiftIndex].G;
    return playerIds.includes(playerId) ? { ...event, playerId } : [];
  });
}

function getPlayedShare(time: PlayingTime | undefined): number {
  return time && time.presentMs > 0 ? time.playedMs / time.presentMs : 0;
}

/** Sorts by the share of time present that each player has played, lowest first. */
export function sortByOverdue<Item extends { id: string }>(
  players: Item[],
  times: PlayingTime[],
): Item[] {
  return sortBy(players, [
    (player) => getPlayedShare(times.find(({ playerId }) => playerId === player.id)),
  ]);
}
