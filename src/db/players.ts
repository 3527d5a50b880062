import { eq, inArray } from 'drizzle-orm';

import { parseName } from '@/lacrosse/names';
import { findFreeNumber, validateNumber, type Player, type PlayerDraft } from '@/lacrosse/roster';
import { assertNoViolation, RuleViolationError } from '@/lacrosse/rule-violation';
import { findById } from '@/lib/collections';

import { unlinkBoardTokens } from './boards';
import type { Session, WriteContext } from './connection';
import { requireRow, upsertRows } from './rows';
import { appearances, lineupAssignments, matchEvents, players } from './schema';

/** Includes archived players. Sorted by number. */
export async function listPlayers(session: Session, teamId: string): Promise<Player[]> {
  return session.select().from(players).where(eq(players.teamId, teamId)).orderBy(players.number);
}

export async function listActivePlayers(session: Session, teamId: string): Promise<Player[]> {
  return (await listPlayers(session, teamId)).filter((player) => !player.archived);
}

/** Inserts or updates `drafts` as active players. */
export async function savePlayers(
  session: Session,
  teamId: string,
  drafts: PlayerDraft[],
  { now }: WriteContext,
): Promise<void> {
  const stored = await listPlayers(session, teamId);
  const roster = [
    ...stored.filter(({ id, archived }) => !archived && !findById(drafts, id)),
    ...drafts,
  ];
  const rows = drafts.map((draft): Player => {
    assertNoViolation(validateNumber(draft.number, draft.id, roster));
    return {
      ...draft,
      teamId,
      name: parseName(draft.name),
      secondPositions: draft.secondPositions.filter((role) => role !== draft.position),
      createdAt: findById(stored, draft.id)?.createdAt ?? now.toISOString(),
      archived: false,
      archivedAt: null,
    };
  });
  await upsertRows(session, players, players.id, rows);
}

export async function hasGameHistory(session: Session, playerId: string): Promise<boolean> {
  const rows = await session
    .select({ gameId: matchEvents.gameId })
    .from(matchEvents)
    .where(eq(matchEvents.playerId, playerId))
    .unionAll(
      session
        .select({ gameId: appearances.gameId })
        .from(appearances)
        .where(eq(appearances.playerId, playerId)),
    )
    .limit(1);
  return rows.length > 0;
}

export async function archivePlayers(
  session: Session,
  playerIds: string[],
  now: Date,
): Promise<void> {
  await session
    .update(players)
    .set({ archived: true, archivedAt: now.toISOString() })
    .where(inArray(players.id, playerIds));
  await session.delete(lineupAssignments).where(inArray(lineupAssignments.playerId, playerIds));
}

/** Archives a player with game history, and deletes any other. */
export async function removePlayer(
  session: Session,
  playerId: string,
  { now }: WriteContext,
): Promise<void> {
  if (await hasGameHistory(session, playerId)) {
    await archivePlayers(session, [playerId], now);
  } else {
    await unlinkBoardTokens(session, playerId);
    await session.delete(players).where(eq(players.id, playerId));
  }
}

/** Returns the restored player, who gets a free number if the previous one is in use. */
export async function restorePlayer(
  session: Session,
  playerId: string,
  context: WriteContext,
): Promise<PlayerDraft> {
  const player = requireRow(await session.select().from(players).where(eq(players.id, playerId)));
  const active = await listActivePlayers(session, player.teamId);
  const isNumberTaken = validateNumber(player.number, playerId, active) !== null;
  const number = isNumberTaken
    ? findFreeNumber(active.map((other) => other.number))
    : player.number;
  if (number === null) throw new RuleViolationError('rosterFull');
  const restored = { ...player, number };
  await savePlayers(session, player.teamId, [restored], context);
  return restored;
}
