import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';

import {
  excludeAbsentStarters,
  hasPlayingTime,
  measurePlayingTime,
  sortLog,
} from '@/lacrosse/game';
import type { Player } from '@/lacrosse/roster';
import { sortByStart } from '@/lacrosse/schedule';
import {
  calculateSeasonDebt,
  summarizeAttendance,
  type AttendanceSummary,
  type GamePlayingTime,
} from '@/lacrosse/season';
import { getTeamTiming } from '@/lacrosse/team';

import type { Session } from './connection';
import { selectMatchEvents } from './match-events';
import { attendance, events, games, matchEvents } from './schema';
import { GAME_HEADING_COLUMNS, matchScope, selectFinalGameIds, type SeasonScope } from './stats';

/** Lists the final games, scrimmages included, whose minutes are known. Oldest first. */
export async function listPlayingTime(
  session: Session,
  scope: SeasonScope,
): Promise<GamePlayingTime[]> {
  const gameIds = selectFinalGameIds(session, scope);
  const rows = await session
    .select({ ...GAME_HEADING_COLUMNS, stored: games })
    .from(games)
    .innerJoin(events, eq(events.id, games.id))
    .where(inArray(games.id, gameIds));
  const substitutions = await selectMatchEvents(
    session,
    and(inArray(matchEvents.gameId, gameIds), isNotNull(matchEvents.slotKey)),
  );
  const entries = await session
    .select()
    .from(attendance)
    .where(inArray(attendance.eventId, gameIds));
  const logByGame = groupBy(substitutions, (event) => event.gameId);
  const attendanceByGame = groupBy(entries, (entry) => entry.eventId);

  return sortByStart(rows).flatMap(({ stored, ...heading }) => {
    const gameAttendance = attendanceByGame[stored.id] ?? [];
    const game = excludeAbsentStarters(
      { ...stored, timing: getTeamTiming(stored) },
      gameAttendance,
    );
    const history = {
      game,
      log: sortLog(logByGame[game.id] ?? []),
      attendance: gameAttendance,
    };
    return hasPlayingTime(history) ? { ...heading, times: measurePlayingTime(history, game) } : [];
  });
}

export async function readSeasonDebt(
  session: Session,
  scope: SeasonScope,
): Promise<Record<string, number>> {
  return calculateSeasonDebt(await listPlayingTime(session, scope));
}

export async function readAttendanceSummary(
  session: Session,
  scope: SeasonScope,
  player: Player,
  now: Date,
): Promise<AttendanceSummary> {
  const rows = await session
    .select({
      type: events.type,
      startAt: events.startAt,
      game: { status: games.status, squad: games.squad },
      absent: attendance.absent,
    })
    .from(events)
    .leftJoin(games, eq(games.id, events.id))
    .leftJoin(
      attendance,
      and(eq(attendance.eventId, events.id), eq(attendance.playerId, player.id)),
    )
    .where(and(matchScope(scope), eq(events.cancelled, false)));
  return summarizeAttendance(rows, player, now);
}
