import { pick } from 'es-toolkit/object/pick';
import { useState } from 'react';

import { useEditBoardDraft } from '@/hooks/use-boards';
import { useTeam } from '@/hooks/use-teams';
import { showViolation } from '@/hooks/use-write';
import {
  applyBoardAction,
  EMPTY_PLAY,
  isPlayEmpty,
  MAX_BOARD_ITEMS,
  type BoardAction,
  type BoardContent,
  type BoardDraft,
  type Play,
} from '@/lacrosse/board';
import { resolveVariant, type Variant } from '@/lacrosse/formats';
import { RuleViolationError } from '@/lacrosse/rule-violation';
import { pushSnapshot, redoSnapshot, undoSnapshot, type History } from '@/lib/history';

export interface BoardEditor {
  draft: BoardDraft;
  canUndo: boolean;
  canRedo: boolean;
  applyAction: (action: BoardAction) => void;
  undoAction: () => void;
  redoAction: () => void;
  /** Changes fields that undo does not cover. */
  updateDraft: (changes: Partial<BoardDraft>) => void;
  /** Replaces the open board and its history. A null `content` opens an empty board. */
  openBoard: (content: BoardContent | null, boardId?: string) => void;
}

/** Includes the field, which a blank board can change between two actions. */
type Snapshot = Play & Variant;

const EMPTY_STACKS: Omit<History<Snapshot>, 'present'> = { past: [], future: [] };

function createEmptyDraft(variant: Variant): BoardDraft {
  return {
    ...EMPTY_PLAY,
    ...resolveVariant(variant),
    name: '',
    view: 'full',
    boardId: null,
    hasUnsavedChanges: false,
  };
}

/** The draft is stored after every change. Its history lives in memory. */
export function useBoardEditor(stored: BoardDraft | null): BoardEditor {
  const team = useTeam();
  const saveDraft = useEditBoardDraft();
  const [stacks, setStacks] = useState(EMPTY_STACKS);
  // An empty, unsaved board follows the team's mode and format.
  const isBlank = !stored || (stored.boardId === null && isPlayEmpty(stored));
  const draft = isBlank ? { ...createEmptyDraft(team), view: stored?.view ?? 'full' } : stored;
  const history: History<Snapshot> = {
    ...stacks,
    present: pick(draft, ['items', 'captions', 'mode', 'format']),
  };

  function commitHistory({ present, ...newStacks }: History<Snapshot>, base: BoardDraft): void {
    if (present === history.present) return;
    setStacks(newStacks);
    saveDraft({ ...base, ...present, hasUnsavedChanges: true });
  }

  function applyAction(action: BoardAction): void {
    const play = applyBoardAction(history.present, action, draft);
    if (play.items.length > MAX_BOARD_ITEMS)
      showViolation(new RuleViolationError('boardFull', { limit: MAX_BOARD_ITEMS }));
    else commitHistory(pushSnapshot(history, play), draft);
  }

  function openBoard(content: BoardContent | null, boardId?: string): void {
    setStacks(EMPTY_STACKS);
    saveDraft({
      ...createEmptyDraft(team),
      ...content,
      boardId: boardId ?? null,
      hasUnsavedChanges: false,
    });
  }

  return {
    draft,
    canUndo: stacks.past.length > 0,
    canRedo: stacks.future.length > 0,
    applyAction,
    openBoard,
    // The stored draft still has the name that a cleared board no longer shows.
    undoAction: () => commitHistory(undoSnapshot(history), stored ?? draft),
    redoAction: () => commitHistory(redoSnapshot(history), stored ?? draft),
    updateDraft: (changes) => saveDraft({ ...draft, ...changes }),
  };
}
