import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { MINUTE_MS } from '@/lib/dates';

import type { Variant } from '../formats';
import { compareStamps, convertToGameMs } from './clock';
import { getEventStamp } from './log';
import type { Game, MatchEvent, Penalty, Stamp } from './types';

function createPenalty(type: Penalty['type'], minutes: number, releasable: boolean): Penalty {
  return { type, durationMs: minutes * MINUTE_MS, releasable };
}

const PENALTY_OPTIONS = {
  men: [
    createPenalty('personal', 1, true),
    createPenalty('technical', 0.5, true),
    createPenalty('personal', 2, true),
    createPenalty('personal', 3, true),
  ],
  women: [
    createPenalty('yellow', 2, false),
    createPenalty('green', 1, true),
    createPenalty('red', 4, false),
  ],
  sixes: [createPenalty('minor', 0.5, true), createPenalty('major', 1, false)],
};

const FOUL_OUT_PERSONAL_COUNT = 3;
const FOUL_OUT_PERSONAL_MS = 5 * MINUTE_MS;

/** The first option is the default for a new penalty. */
export function listPenaltyOptions({ mode, format }: Variant): Penalty[] {
  return PENALTY_OPTIONS[format === 'sixes' ? 'sixes' : mode];
}

/** Returns `option`, keeping `current.releasable` unless the type changes. */
export function applyPenaltyOption(current: Penalty, option: Penalty): Penalty {
  return option.type === current.type ? { ...option, releasable: current.releasable } : option;
}

export interface ActivePenalty {
  event: MatchEvent;
  remainingMs: number;
}

/** A penalty without a player is treated as served by a player of its own. */
function getOffenderKey({ event }: ActivePenalty): string {
  return event.playerId ?? event.id;
}

/** One offender's penalties run consecutively; different offenders' run concurrently. */
function advancePenalties(penalties: ActivePenalty[], elapsedMs: number): ActivePenalty[] {
  const availableMsByOffender = new Map<string, number>();
  return penalties.flatMap((penalty) => {
    const availableMs = availableMsByOffender.get(getOffenderKey(penalty)) ?? elapsedMs;
    const servedMs = Math.min(availableMs, penalty.remainingMs);
    availableMsByOffender.set(getOffenderKey(penalty), availableMs - servedMs);
    return servedMs < penalty.remainingMs
      ? [{ ...penalty, remainingMs: penalty.remainingMs - servedMs }]
      : [];
  });
}

/**
 * A goal releases the conceding side's releasable penalties: all for men, the first for women.
 * While a clock correction leaves it ahead of the clock, it spares those recorded after it.
 */
function releasePenalties(
  penalties: ActivePenalty[],
  goal: MatchEvent,
  game: Game,
  isAheadOfClock: boolean,
): ActivePenalty[] {
  const concedingKind = goal.kind === 'goal' ? 'opppenalty' : 'penalty';
  const releasable = penalties
    .filter(({ event }) => event.kind === concedingKind && event.penalty?.releasable)
    .filter(({ event }) => !isAheadOfClock || event.sequence < goal.sequence);
  const released = game.mode === 'women' ? releasable.slice(0, 1) : releasable;
  return penalties.filter((penalty) => !released.includes(penalty));
}

/** Returns one entry per offender who is serving time at `now`, with the total time remaining. */
export function listActivePenalties(game: Game, log: MatchEvent[], now: Stamp): ActivePenalty[] {
  const nowMs = convertToGameMs(game, now);
  let penalties: ActivePenalty[] = [];
  let cursorMs = 0;
  for (const event of log) {
    const isGoal = event.kind === 'goal' || event.kind === 'oppgoal';
    const stamp = isGoal || event.penalty ? getEventStamp(event) : null;
    if (!stamp) continue;
    // A clock correction can leave an event stamped later than `now`.
    const eventMs = Math.min(convertToGameMs(game, stamp), nowMs);
    penalties = advancePenalties(penalties, eventMs - cursorMs);
    cursorMs = eventMs;
    if (event.penalty) penalties.push({ event, remainingMs: event.penalty.durationMs });
    else penalties = releasePenalties(penalties, event, game, compareStamps(stamp, now) > 0);
  }
  return Object.values(groupBy(advancePenalties(penalties, nowMs - cursorMs), getOffenderKey)).map(
    (queue) => ({
      event: queue[0].event,
      remainingMs: sumBy(queue, (penalty) => penalty.remainingMs),
    }),
  );
}

/** Positive if we have more players on the field than the opponent. */
export function countPlayerAdvantage(penalties: ActivePenalty[]): number {
  return sumBy(penalties, ({ event }) => (event.kind === 'opppenalty' ? 1 : -1));
}

export function findPenaltyWarning(
  log: MatchEvent[],
  playerId: string,
): 'redCard' | 'secondYellow' | 'foulOut' | null {
  const penalties = log.flatMap((event) => (event.playerId === playerId && event.penalty) || []);
  const { red = [], yellow = [], personal = [] } = groupBy(penalties, (penalty) => penalty.type);
  if (red.length > 0) return 'redCard';
  if (yellow.length >= 2) return 'secondYellow';
  const personalMs = sumBy(personal, (penalty) => penalty.durationMs);
  return personal.length >= FOUL_OUT_PERSONAL_COUNT || personalMs >= FOUL_OUT_PERSONAL_MS
    ? 'foulOut'
    : null;
}
