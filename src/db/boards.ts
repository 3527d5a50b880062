import { and, desc, eq, sql } from 'drizzle-orm';

import { unlinkPlayer } from '@/lacrosse/board/pieces';
import type { BoardContent, BoardDraft, SavedBoard } from '@/lacrosse/board/types';
import { parseName } from '@/lacrosse/names';

import type { Session, WriteContext } from './connection';
import { upsertRows } from './rows';
import { boards } from './schema';
import { assertWithinFreeLimit } from './settings';

function pickContent({ name, mode, format, view, items, captions }: BoardContent): BoardContent {
  return { name, mode, format, view, items, captions };
}

export async function readBoardDraft(session: Session, teamId: string): Promise<BoardDraft | null> {
  const [row] = await session
    .select()
    .from(boards)
    .where(and(eq(boards.teamId, teamId), eq(boards.working, true)));
  return row
    ? { ...pickContent(row), boardId: row.boardId, hasUnsavedChanges: row.hasUnsavedChanges }
    : null;
}

export async function saveBoardDraft(
  session: Session,
  teamId: string,
  draft: BoardDraft,
  { now }: WriteContext,
): Promise<void> {
  await upsertRows(session, boards, boards.id, [
    { ...draft, id: `${teamId}-working`, teamId, working: true, updatedAt: now.toISOString() },
  ]);
}

export async function listSavedBoards(session: Session, teamId: string): Promise<SavedBoard[]> {
  return session
    .select()
    .from(boards)
    .where(and(eq(boards.teamId, teamId), eq(boards.working, false)))
    .orderBy(desc(boards.updatedAt));
}

/** Lists the saved boards of all teams, over which the free limit is counted. */
export async function listAllBoardNames(
  session: Session,
): Promise<{ id: string; name: string; teamId: string }[]> {
  return session
    .select({ id: boards.id, name: boards.name, teamId: boards.teamId })
    .from(boards)
    .where(eq(boards.working, false));
}

/** Deletes the board `replacedId`, if given, so that the count does not grow. */
export async function saveBoard(
  session: Session,
  teamId: string,
  board: SavedBoard,
  { now }: WriteContext,
  replacedId?: string,
): Promise<void> {
  const name = parseName(board.name);
  await assertWithinFreeLimit(
    session,
    'boards',
    await listAllBoardNames(session),
    replacedId ?? board.id,
  );
  if (replacedId) await deleteBoard(session, replacedId);
  await upsertRows(session, boards, boards.id, [
    { ...pickContent(board), id: board.id, name, teamId, updatedAt: now.toISOString() },
  ]);
  await session.update(boards).set({ name }).where(eq(boards.boardId, board.id));
}

/** A draft that edits the board stays open, as unsaved work. */
export async function deleteBoard(session: Session, boardId: string): Promise<void> {
  await session.update(boards).set({ hasUnsavedChanges: true }).where(eq(boards.boardId, boardId));
  await session.delete(boards).where(eq(boards.id, boardId));
}

export async function unlinkBoardTokens(session: Session, playerId: string): Promise<void> {
  const linked = await session
    .select({ id: boards.id, items: boards.items })
    .from(boards)
    .where(sql`instr(${boards.items}, ${playerId}) > 0`);
  for (const { id, items } of linked) {
    await session
      .update(boards)
      .set({ items: unlinkPlayer(items, playerId) })
      .where(eq(boards.id, id));
  }
}
