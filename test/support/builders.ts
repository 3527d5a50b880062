import { getFormatRules } from '@/lacrosse/formats';
import { applyLogChange, createMatchEvent } from '@/lacrosse/game';
import { buildAutoAssignments, listAssignedIds, listBuiltInFormations } from '@/lacrosse/lineup';
import { mapAttributes } from '@/lacrosse/roster';
import { MINUTE_MS } from '@/lib/dates';

export const MENS_FULL_FIELD = { mode: 'men', format: 'full' };

/** The player's id is `p<number>`. `rating` sets all six attributes. */
export function buildPlayer(number, position = 'M', rating = 50, overrides = {}) {
  return {
    id: `p${number}`,
    name: `Player ${number}`,
    number,
    position,
    secondPositions: [],
    ...mapAttributes(() => rating),
    ...overrides,
  };
}

/** One player per letter of `positions`, numbered from 1. */
export function buildRoster(positions) {
  return [...positions].map((position, index) => buildPlayer(index + 1, position));
}

/** A live men's game of 4 × 12 minutes, with p1 in goal and p2 to p10 on the field. */
export function buildGame(overrides = {}) {
  const [formation] = listBuiltInFormations(MENS_FULL_FIELD);
  const starters = buildAutoAssignments(formation, buildRoster('GDDDMMMAAA'));
  return {
    id: 'game',
    ...MENS_FULL_FIELD,
    status: 'live',
    period: 1,
    clockMs: 0,
    runningSince: null,
    endedPeriodsMs: [],
    timing: getFormatRules(MENS_FULL_FIELD).timing,
    slots: formation.slots,
    starters,
    squad: listAssignedIds(starters),
    ...overrides,
  };
}

export function buildStamp(period, elapsedMinutes) {
  return { period, clockMs: elapsedMinutes * MINUTE_MS };
}

export function buildEvent(id, kind, playerId = null, overrides = {}) {
  return createMatchEvent(id, 0, { kind, playerId, ...buildStamp(1, 0), ...overrides });
}

export function buildLog(...events) {
  return applyLogChange([], { saved: events, removedIds: [] });
}

export function matchViolation(code) {
  return expect.objectContaining({ code });
}
