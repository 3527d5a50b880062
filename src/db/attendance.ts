import { and, eq, isNull } from 'drizzle-orm';

import { getAttendance, readClock, type Attendance, type DepartureChange } from '@/lacrosse/game';
import { findSlotKey } from '@/lacrosse/lineup';
import { getTeamTiming } from '@/lacrosse/team';

import { addAppearances } from './appearances';
import type { Session, WriteContext } from './connection';
import { assertModeUnlocked } from './mode-lock';
import { upsertRows } from './rows';
import { appearances, attendance, games } from './schema';

const KEY_COLUMNS = [attendance.eventId, attendance.playerId];

export async function listAttendance(session: Session, eventId: string): Promise<Attendance[]> {
  return session.select().from(attendance).where(eq(attendance.eventId, eventId));
}

async function removeUnratedAppearance(
  session: Session,
  gameId: string,
  playerId: string,
): Promise<void> {
  await session
    .delete(appearances)
    .where(
      and(
        eq(appearances.gameId, gameId),
        eq(appearances.playerId, playerId),
        isNull(appearances.rating),
      ),
    );
}

/** Returns `entry`, with the current time as its arrival if the player joins a live game. */
async function updateStartedGame(
  session: Session,
  game: typeof games.$inferSelect,
  entry: Attendance,
  now: Date,
): Promise<Attendance> {
  const { playerId, absent } = entry;
  await assertModeUnlocked(session, game.id);
  if (absent) await removeUnratedAppearance(session, game.id, playerId);
  else if (findSlotKey(game.starters, playerId)) await addAppearances(session, game.id, [playerId]);
  if (absent || game.squad.includes(playerId)) return entry;

  await session
    .update(games)
    .set({ squad: [...game.squad, playerId] })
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
  await upsertRows(session, attendance, KEY_COLUMNS, [{ ...saved, eventId }]);
}

/** Stores `change` and returns its inverse. */
export async function replaceDeparture(
  session: Session,
  eventId: string,
  change: DepartureChange,
): Promise<DepartureChange> {
  const { playerId, departure } = getAttendance(
    await listAttendance(session, eventId),
    change.playerId,
  );
  await upsertRows(session, attendance, KEY_COLUMNS, [{ ...change, eventId }]);
  return { playerId, departure };
}
