import { filterAssignments, listAssignedIds } from '../lineup';
import { compareStamps } from './clock';
import type { Attendance, Game, Stamp } from './types';

export function createFullAttendance(playerId: string): Attendance {
  return { playerId, absent: false, arrival: null, departure: null };
}

export function getAttendance(attendance: Attendance[], playerId: string): Attendance {
  return attendance.find((entry) => entry.playerId === playerId) ?? createFullAttendance(playerId);
}

export function isPresentAt({ absent, arrival, departure }: Attendance, stamp: Stamp): boolean {
  const hasArrived = arrival === null || compareStamps(arrival, stamp) <= 0;
  const hasLeft = departure !== null && compareStamps(departure, stamp) <= 0;
  return !absent && hasArrived && !hasLeft;
}

/** Returns `entry` for a player who has just arrived, or who has come back after leaving. */
export function markPresent(entry: Attendance, now: Stamp): Attendance {
  const hasLeft = entry.departure !== null && compareStamps(entry.departure, now) <= 0;
  return hasLeft ? { ...entry, departure: null } : { ...entry, absent: false, arrival: now };
}

/** Applied on reading, never stored, so that marking a starter absent by mistake loses nothing. */
export function excludeAbsentStarters(game: Game, attendance: Attendance[]): Game {
  const presentIds = listAssignedIds(game.starters).filter(
    (playerId) => !getAttendance(attendance, playerId).absent,
  );
  return { ...game, starters: filterAssignments(game.starters, presentIds) };
}
