import {
  deleteBoard,
  listAllBoardNames,
  listSavedBoards,
  readBoardDraft,
  saveBoard,
  saveBoardDraft,
} from '@/db/boards';
import type { BoardDraft, SavedBoard } from '@/lacrosse/board';

import { useDatabaseQuery } from './use-database';
import { useTeam } from './use-teams';
import { useOptimisticWrite, useWrite, type Write } from './use-write';

/** Null if the team has not used the board yet. */
export function useBoardDraft(): BoardDraft | null | undefined {
  const { id } = useTeam();
  return useDatabaseQuery(['board-draft', id], ['boards'], (session) =>
    readBoardDraft(session, id),
  );
}

export function useEditBoardDraft(): (draft: BoardDraft) => void {
  const { id } = useTeam();
  return useOptimisticWrite(['board-draft', id], 'boards', (session, draft, context) =>
    saveBoardDraft(session, id, draft, context),
  );
}

export function useSavedBoards(): SavedBoard[] | undefined {
  const { id } = useTeam();
  return useDatabaseQuery(['saved-boards', id], ['boards'], (session) =>
    listSavedBoards(session, id),
  );
}

export function useAllBoardNames(): { id: string; name: string; teamId: string }[] | undefined {
  return useDatabaseQuery(['all-board-names'], ['boards'], listAllBoardNames);
}

/** `replacedId` names a saved board to delete in the same transaction. */
export function useSaveBoard(): Write<{ board: SavedBoard; replacedId?: string }> {
  const { id } = useTeam();
  return useWrite(['boards'], (session, { board, replacedId }, context) =>
    saveBoard(session, id, board, context, replacedId),
  );
}

export function useDeleteBoard(): Write<string> {
  return useWrite(['boards'], deleteBoard);
}
