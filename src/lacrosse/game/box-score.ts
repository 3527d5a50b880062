import { sortBy } from 'es-toolkit/array';

import { formatDuration } from '@/lib/dates';
import { formatPercentage } from '@/lib/text';

import type { Player } from '../roster';
import { EVENT_KIND_RULES, STAT_KEYS, type EventKind, type StatKey } from './event-kinds';
import type { MatchEvent } from './types';

export type StatLine = Record<StatKey, number>;

/** Events of one kind by one player, aggregated. */
export interface EventTally {
  playerId: string | null;
  kind: EventKind;
  eventCount: number;
  penaltyMs: number;
}

export interface BoxScore {
  byPlayer: Partial<Record<string, StatLine>>;
  /** Events without a player: the Team row. */
  unattributed: StatLine;
  total: StatLine;
}

export const EMPTY_STAT_LINE = Object.fromEntries(STAT_KEYS.map((key) => [key, 0])) as StatLine;

export function tallyLog(log: MatchEvent[]): EventTally[] {
  return log.map(({ playerId, kind, penalty }) => ({
    playerId,
    kind,
    eventCount: 1,
    penaltyMs: penalty?.durationMs ?? 0,
  }));
}

export function buildBoxScore(tallies: EventTally[]): BoxScore {
  const boxScore: BoxScore = {
    byPlayer: {},
    unattributed: { ...EMPTY_STAT_LINE },
    total: { ...EMPTY_STAT_LINE },
  };
  for (const { playerId, kind, eventCount, penaltyMs } of tallies) {
    const ownLine =
      playerId === null
        ? boxScore.unattributed
        : (boxScore.byPlayer[playerId] ??= { ...EMPTY_STAT_LINE });
    for (const line of [ownLine, boxScore.total]) {
      for (const key of EVENT_KIND_RULES[kind].stats) line[key] += eventCount;
      if (kind === 'penalty') line.penaltyMs += penaltyMs;
    }
  }
  return boxScore;
}

export function getStatLine(boxScore: BoxScore, playerId: string): StatLine {
  return boxScore.byPlayer[playerId] ?? EMPTY_STAT_LINE;
}

export type StatColumn = StatKey | 'faceoffRate' | 'saveRate';

export function formatStat(line: StatLine, column: StatColumn): string {
  switch (column) {
    case 'saveRate':
      return formatPercentage(line.saves, line.saves + line.goalsAllowed);
    case 'faceoffRate':
      return formatPercentage(line.faceoffsWon, line.faceoffsWon + line.faceoffsLost);
    case 'penaltyMs':
      return formatDuration(line.penaltyMs);
    default:
      return String(line[column]);
  }
}

/** Omits the columns for which `total` has no records. */
export function listPlayerColumns(total: StatLine): StatColumn[] {
  const groups: [isRecorded: boolean, columns: StatColumn[]][] = [
    [total.goals > 0, ['goals']],
    [total.assists > 0, ['assists', 'points']],
    // Goals count as shots, so shots were recorded only if they outnumber goals.
    [total.shots > total.goals, ['shots', 'shotsOnGoal']],
    [total.groundBalls > 0, ['groundBalls']],
    [total.turnovers > 0, ['turnovers']],
    [total.causedTurnovers > 0, ['causedTurnovers']],
    [total.faceoffsWon + total.faceoffsLost > 0, ['faceoffsWon']],
    [total.faceoffsLost > 0, ['faceoffsLost', 'faceoffRate']],
    [total.penalties > 0, ['penalties', 'penaltyMs']],
  ];
  return groups.flatMap(([isRecorded, columns]) => (isRecorded ? columns : []));
}

/** Omits the columns for which `total` has no records. */
export function listGoalieColumns(total: StatLine): StatColumn[] {
  if (total.saves > 0) return ['saves', 'goalsAllowed', 'saveRate'];
  return total.goalsAllowed > 0 ? ['goalsAllowed'] : [];
}

export function hasGoalieStats(line: StatLine): boolean {
  return line.saves + line.goalsAllowed > 0;
}

/** Lists the columns that the tables of `boxScore` show for one player. */
export function listColumnsForPlayer(boxScore: BoxScore, playerId: string): StatColumn[] {
  const line = getStatLine(boxScore, playerId);
  const goalieColumns = hasGoalieStats(line) ? listGoalieColumns(boxScore.total) : [];
  return [...listPlayerColumns(boxScore.total), ...goalieColumns];
}

/** Lists the players with a non-zero `key`, highest first. Ties keep the order of `players`. */
export function rankPlayers(
  boxScore: BoxScore,
  players: Player[],
  key: StatKey,
): { player: Player; value: number }[] {
  const entries = players.map((player) => ({
    player,
    value: getStatLine(boxScore, player.id)[key],
  }));
  return sortBy(
    entries.filter(({ value }) => value > 0),
    [({ value }) => -value],
  );
}
