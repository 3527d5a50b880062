import { sum } from 'es-toolkit/math';

import { mapRoles, type Role } from '../formats';
import { getAttendance } from './attendance';
import { convertToGameMs } from './clock';
import { getEventStamp } from './log';
import { applySubstitution } from './on-field';
import type { Attendance, Game, MatchEvent, Stamp } from './types';

export interface GameHistory {
  game: Game;
  log: MatchEvent[];
  attendance: Attendance[];
}

export interface PlayingTime {
  playerId: string;
  playedMs: number;
  presentMs: number;
  msByRole: Record<Role, number>;
}

/** Minutes are known only if substitutions were recorded and the clock ran in every period. */
export function hasPlayingTime({ game, log }: GameHistory): boolean {
  // The last period may be empty: a game can end right after the period was advanced.
  const periodsMs = game.period === 1 ? [game.clockMs] : game.endedPeriodsMs;
  return (
    periodsMs.every((elapsedMs) => elapsedMs > 0) &&
    log.some((event) => event.kind === 'substitution')
  );
}

function measurePresence(
  game: Game,
  { absent, arrival, departure }: Attendance,
  endMs: number,
): number {
  if (absent) return 0;
  const fromMs = arrival ? convertToGameMs(game, arrival) : 0;
  const untilMs = departure ? Math.min(convertToGameMs(game, departure), endMs) : endMs;
  return Math.max(0, untilMs - fromMs);
}

/** Replays the substitutions up to `end`. Returns an entry for the squad and everyone who played. */
export function measurePlayingTime(
  { game, log, attendance }: GameHistory,
  end: Stamp,
): PlayingTime[] {
  const endMs = convertToGameMs(game, end);
  const totals = new Map(game.squad.map((playerId) => [playerId, mapRoles(() => 0)]));
  let onField = game.starters;
  let cursorMs = 0;

  function creditUntil(timeMs: number): void {
    for (const slot of game.slots) {
      const playerId = onField[slot.key];
      if (!playerId) continue;
      const msByRole = totals.get(playerId) ?? mapRoles(() => 0);
      msByRole[slot.role] += timeMs - cursorMs;
      totals.set(playerId, msByRole);
    }
    cursorMs = timeMs;
  }

  for (const event of log) {
    const stamp = event.slotKey === null ? null : getEventStamp(event);
    if (!stamp) continue;
    const timeMs = Math.min(convertToGameMs(game, stamp), endMs);
    if (timeMs !== cursorMs) creditUntil(timeMs);
    onField = applySubstitution(onField, event);
  }
  creditUntil(endMs);

  return [...totals].map(([playerId, msByRole]) => {
    const playedMs = sum(Object.values(msByRole));
    const presentMs = measurePresence(game, getAttendance(attendance, playerId), endMs);
    return { playerId, msByRole, playedMs, presentMs: Math.max(playedMs, presentMs) };
  });
}
