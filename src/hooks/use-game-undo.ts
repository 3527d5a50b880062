import { create } from 'zustand';

import { writeLogChange, type LogWriteResult } from '@/db/match-events';
import {
  buildLastBatchRemoval,
  dropUndoneEntries,
  findRemovableBatchId,
  findRestorableClock,
  type Game,
  type LogChange,
  type MatchEvent,
  type UndoEntry,
} from '@/lacrosse/game';

import { useUpdateClock } from './use-clock-writes';
import { usePublishLog, type GameRecord } from './use-games';
import { useWrite } from './use-write';

/** Undo stacks by game id. With an empty stack, as after a restart, Undo removes the last record. */
const useUndoStacks = create<Partial<Record<string, UndoEntry[]>>>(() => ({}));

export function updateUndoStack(gameId: string, update: (stack: UndoEntry[]) => UndoEntry[]): void {
  useUndoStacks.setState((stacks) => ({ [gameId]: update(stacks[gameId] ?? []) }));
}

/** Call after a log was rewritten by anything other than a `GameLogWriter`. */
export function clearUndoStacks(): void {
  useUndoStacks.setState({}, true);
}

type ChangeBuilder = (log: MatchEvent[]) => LogChange;

/**
 * One tap of Undo. `buildChange` selects its entry inside the transaction, where the stored log
 * shows whether an earlier tap has committed, and reuses it on a retry. Call `removeEntry` only
 * after the commit, so that a failed write leaves the entry on the stack.
 */
function createUndoRequest(game: Game): { buildChange: ChangeBuilder; removeEntry: () => void } {
  let change: LogChange | undefined;
  return {
    buildChange: (log) => {
      if (change) return change;
      updateUndoStack(game.id, (stack) => dropUndoneEntries(stack, log));
      change =
        useUndoStacks.getState()[game.id]?.at(-1)?.inverse ?? buildLastBatchRemoval(game, log);
      return change;
    },
    removeEntry: () =>
      updateUndoStack(game.id, (stack) => stack.filter(({ inverse }) => inverse !== change)),
  };
}

interface GameUndo {
  canUndo: boolean;
  /** `onLogRestored` receives the change that was undone, unless that was Next period. */
  undoLastAction: (onLogRestored: (undone: LogChange) => void) => void;
}

export function useGameUndo({ game, log }: GameRecord): GameUndo {
  const stack = useUndoStacks((stacks) => stacks[game.id]) ?? [];
  const updateClock = useUpdateClock(game);
  const publishLog = usePublishLog(game.id);
  // A failed Undo leaves its entry on the stack, so the next Undo can supersede its retry.
  const write = useWrite<ChangeBuilder, LogWriteResult>(
    ['results'],
    (session, buildChange) => writeLogChange(session, game.id, buildChange),
    'autosave',
  );
  const previousClock = findRestorableClock(stack, game);

  function undoLastAction(onLogRestored: (undone: LogChange) => void): void {
    if (previousClock) return updateClock({ type: 'restore', previous: previousClock });
    const { buildChange, removeEntry } = createUndoRequest(game);
    write(buildChange, {
      onSuccess: (result) => {
        removeEntry();
        publishLog(result);
        onLogRestored(result.inverse);
      },
    });
  }

  return {
    canUndo:
      previousClock !== undefined ||
      findRemovableBatchId(game, log) !== null ||
      dropUndoneEntries(stack, log).length > 0,
    undoLastAction,
  };
}
