import { useState, type ReactElement } from 'react';

import { FreeLimitPage } from '@/components/sheet';
import { useAllBoardNames, useSaveBoard } from '@/hooks/use-boards';
import { useTeamList } from '@/hooks/use-teams';
import { showViolation } from '@/hooks/use-write';
import type { SavedBoard } from '@/lacrosse/board';
import { findById } from '@/lib/collections';

interface LimitedSave {
  saveBoard: (board: SavedBoard, onSuccess: () => void) => void;
  /** The page to show instead, while a save is blocked by the free limit. */
  limitPage: ReactElement | null;
}

export function useLimitedSave(): LimitedSave {
  const teams = useTeamList();
  const allBoards = useAllBoardNames() ?? [];
  const write = useSaveBoard();
  const [blocked, setBlocked] = useState<{ board: SavedBoard; onSuccess: () => void } | null>(null);

  function saveBoard(board: SavedBoard, onSuccess: () => void, replacedId?: string): void {
    write(
      { board, replacedId },
      {
        onViolation: (violation) =>
          violation.code === 'freeLimit'
            ? setBlocked({ board, onSuccess })
            : showViolation(violation),
        onSuccess: () => {
          setBlocked(null);
          onSuccess();
        },
      },
    );
  }

  const savedItems = allBoards.map((board) => ({
    ...board,
    detail: findById(teams, board.teamId)?.name ?? '',
  }));
  const limitPage = blocked && (
    <FreeLimitPage
      kind="boards"
      savedItems={savedItems}
      onSave={(replacedId) => saveBoard(blocked.board, blocked.onSuccess, replacedId)}
    />
  );
  return { saveBoard, limitPage };
}
