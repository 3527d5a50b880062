import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { EventKind } from './event-kinds';
import type { MatchEvent, Score } from './types';

export type GameResult = 'win' | 'draw' | 'loss';

export function countScore(log: Pick<MatchEvent, 'kind'>[]): Score {
  return {
    ourScore: log.filter((event) => event.kind === 'goal').length,
    theirScore: log.filter((event) => event.kind === 'oppgoal').length,
  };
}

export function getResult({ ourScore, theirScore }: Score): GameResult {
  if (ourScore === theirScore) return 'draw';
  return ourScore > theirScore ? 'win' : 'loss';
}

export function formatScore({ ourScore, theirScore }: Score): string {
  return `${ourScore}–${theirScore}`;
}

function listGoals(log: MatchEvent[]): MatchEvent[] {
  return log.filter((event) => event.kind === 'goal' || event.kind === 'oppgoal');
}

export function isScoreOnly(log: MatchEvent[]): boolean {
  return log.every((event) => event.period === null || event.slotKey !== null);
}

/** Lists the goals of `kind` beyond `goalCount`. Those with a player or an assist are kept first. */
export function listSurplusGoals(
  log: MatchEvent[],
  kind: EventKind,
  goalCount: number,
): MatchEvent[] {
  const assistedIds = new Set(log.map((event) => event.goalId));
  return sortBy(
    log.filter((event) => event.kind === kind),
    [(goal) => goal.playerId === null, (goal) => !assistedIds.has(goal.id)],
  ).slice(goalCount);
}

function hasGoalTimes(log: MatchEvent[]): boolean {
  return !isScoreOnly(log) && listGoals(log).every((goal) => goal.period !== null);
}

/** Returns one score per period, or an empty list if any goal has no period. */
export function countScoreByPeriod(log: MatchEvent[], lastPeriod: number): Score[] {
  if (!hasGoalTimes(log)) return [];
  const goals = listGoals(log);
  const periodCount = Math.max(lastPeriod, ...goals.map((goal) => goal.period ?? 0));
  return range(1, periodCount + 1).map((period) =>
    countScore(goals.filter((goal) => goal.period === period)),
  );
}

/** Returns our lead after each goal, or an empty list if the order of goals is unknown. */
export function listLeads(log: MatchEvent[]): { period: number; lead: number }[] {
  if (!hasGoalTimes(log)) return [];
  let lead = 0;
  return listGoals(log).map((goal) => {
    lead += goal.kind === 'goal' ? 1 : -1;
    return { period: goal.period ?? 1, lead };
  });
}
