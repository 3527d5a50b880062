import { eq } from 'drizzle-orm';

import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { Appearance } from '@/lacrosse/game';
import { parseOptionalText } from '@/lacrosse/names';

import type { Session } from './connection';
import { assertModeUnlocked } from './mode-lock';
import { appearances, games } from './schema';

export interface GameReview {
  appearances: Appearance[];
  notes: string;
}

export async function listAppearances(session: Session, gameId: string): Promise<Appearance[]> {
  return session
    .select({ playerId: appearances.playerId, rating: appearances.rating })
    .from(appearances)
    .where(eq(appearances.gameId, gameId));
}

/** Keeps the rating of a player who already has an appearance. */
export async function addAppearances(
  session: Session,
  gameId: string,
  playerIds: string[],
): Promise<void> {
  if (playerIds.length === 0) return;
  await session
    .insert(appearances)
    .values(playerIds.map((playerId) => ({ gameId, playerId })))
    .onConflictDoNothing();
}

/** Replaces the appearances and ratings of a game. */
export async function saveAppearances(
  session: Session,
  gameId: string,
  entries: Appearance[],
): Promise<void> {
  await assertModeUnlocked(session, gameId);
  await session.delete(appearances).where(eq(appearances.gameId, gameId));
  if (entries.length === 0) return;
  await session.insert(appearances).values(entries.map((entry) => ({ ...entry, gameId })));
}

export async function saveGameNotes(
  session: Session,
  gameId: string,
  notes: string,
): Promise<void> {
  await assertModeUnlocked(session, gameId);
  await session
    .update(games)
    .set({ notes: parseOptionalText(notes, MAX_NOTES_LENGTH) })
    .where(eq(games.id, gameId));
}

export async function saveGameReview(
  session: Session,
  gameId: string,
  review: GameReview,
): Promise<void> {
  await saveGameNotes(session, gameId, review.notes);
  await saveAppearances(session, gameId, review.appearances);
}
