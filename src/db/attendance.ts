import { and, eq, isNull } from 'drizzle-orm';

import { readClock, type Attendance } from '@/lacrosse/game';
import { movePlayer } from '@/lacrosse/lineup';
import { getTeamTiming } from '@/lacrosse/team';

import type { Session, WriteContext } from './connection';
import { assertModeUnlocked } from './mode-lock';
import { upsertRows } from './rows';
import { appearances, attendance, games } from './schema';

export async function listAttendance(session: Session, eventId: string): Promise<Attendance[]> {
  return session.select().from(attendance).where(eq(attendance.eventId, eventId));
}

type GameRow = typeof games.$inferSelect;

async function removeFromStarters(
  session: Session,
  game: GameRow,
  playerId: string,
): Promise<void> {
  await session
    .update(games)
    .set({ starters: movePlayer(game.starters, playerId, null) })
    .where(eq(games.id, game.id));
  await session
    .delete(appearances)
    .where(
      and(
        eq(appearances.gameId, game.id),
        eq(appearances.playerId, playerId),
        isNull(appearances.rating),
      ),
    );
}

/** Returns `entry`, with the current time as its arrival if the player joins a live game. */
async function updateStartedGame(
  session: Session,
  game: GameRow,
  entry: Attendance,
  now: Date,
): Promise<Attendance> {
  await assertModeUnlocked(session, game.id);
  if (entry.absent) await removeFromStarters(session, game, entry.playerId);
  if (entry.absent || game.squad.includes(entry.playerId)) return entry;
  await session
    .update(games)
    .set({ squad: [...game.squad, entry.playerId] })
    .where(eq(games.id, game.id));
  if (game.status === 'final') return entry;
  return {
    ...entry,
    arrival: entry.arrival ?? readClock({ ...game, timing: getTeamTiming(game) }, now.getTime()),
  };
}

export async function saveAttendance(
  session: Session,
  eventId: string,
  entry: Attendance,
  { now }: WriteContext,
): Promise<void> {
  const [game] = await session.select().from(games).where(eq(games.id, eventId));
  const saved =
    game && game.status !== 'scheduled'
      ? await updateStartedGame(session, game, entry, now)
      : entry;
  await upsertRows(
    session,
    attendance,
    [attendance.eventId, attendance.playerId],
    [{ ...saved, eventId }],
  );
}
