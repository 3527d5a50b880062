import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { formatDayKey, parseStartAt, type StartAt } from '@/lib/dates';

import { mapRoles } from './formats';
import { getResult, type Game, type GameResult, type PlayingTime, type Score } from './game';
import type { Player } from './roster';
import { sortByStart, type EventType } from './schedule';

const FORM_GAME_COUNT = 5;

export interface Season {
  id: string;
  name: string;
}

export interface GameHeading {
  id: string;
  startAt: StartAt;
  opponent: string;
}

export type FinalScore = GameHeading & Score;

export interface SeasonRecord {
  gameCount: number;
  resultCounts: Record<GameResult, number>;
  goalsFor: number;
  goalsAgainst: number;
  /** The last five games, oldest first. */
  form: FinalScore[];
}

export function summarizeRecord(games: FinalScore[]): SeasonRecord {
  const resultCounts = { win: 0, draw: 0, loss: 0 };
  for (const game of games) resultCounts[getResult(game)] += 1;
  return {
    gameCount: games.length,
    resultCounts,
    goalsFor: sumBy(games, (game) => game.ourScore),
    goalsAgainst: sumBy(games, (game) => game.theirScore),
    form: sortByStart(games).slice(-FORM_GAME_COUNT),
  };
}

export interface GamePlayingTime extends GameHeading {
  times: PlayingTime[];
}

export function sumPlayingTime(games: GamePlayingTime[]): PlayingTime[] {
  const timesByPlayer = groupBy(
    games.flatMap((game) => game.times),
    (time) => time.playerId,
  );
  return Object.entries(timesByPlayer).map(([playerId, times]) => ({
    playerId,
    playedMs: sumBy(times, (time) => time.playedMs),
    presentMs: sumBy(times, (time) => time.presentMs),
    msByRole: mapRoles((role) => sumBy(times, (time) => time.msByRole[role])),
  }));
}

/** Returns, per player id, the milliseconds by which the player trails an equal share of each game. */
export function calculateSeasonDebt(games: GamePlayingTime[]): Record<string, number> {
  const debtMs: Record<string, number> = {};
  for (const { times } of games) {
    const equalShare =
      sumBy(times, (time) => time.playedMs) / (sumBy(times, (time) => time.presentMs) || 1);
    for (const { playerId, playedMs, presentMs } of times) {
      debtMs[playerId] = (debtMs[playerId] ?? 0) + Math.round(equalShare * presentMs - playedMs);
    }
  }
  return debtMs;
}

export type AttendanceSummary = Record<EventType, { attendedCount: number; eventCount: number }>;

interface AttendedEvent {
  type: EventType;
  startAt: StartAt;
  game: Pick<Game, 'status' | 'squad'> | null;
  /** Null if the coach recorded nothing for the player. */
  absent: boolean | null;
}

/** True if the event has taken place and the player was on the roster for it. */
function wasExpected({ startAt, game, absent }: AttendedEvent, player: Player, now: Date): boolean {
  if (game) return game.status === 'final' && (absent !== null || game.squad.includes(player.id));
  const start = parseStartAt(startAt);
  const hadJoined = formatDayKey(start) >= formatDayKey(parseStartAt(player.createdAt));
  const hadLeft = player.archivedAt !== null && parseStartAt(player.archivedAt) < start;
  return start <= now && (absent !== null || (hadJoined && !hadLeft));
}

export function summarizeAttendance(
  events: AttendedEvent[],
  player: Player,
  now: Date,
): AttendanceSummary {
  const summary = {
    game: { attendedCount: 0, eventCount: 0 },
    training: { attendedCount: 0, eventCount: 0 },
  };
  for (const event of events.filter((candidate) => wasExpected(candidate, player, now))) {
    summary[event.type].eventCount += 1;
    if (!event.absent) summary[event.type].attendedCount += 1;
  }
  return summary;
}
