import { create } from 'zustand';

import { writeLogChange, type LogWriteResult } from '@/db/match-events';
import {
  buildLastBatchRemoval,
  dropToLogEntry,
  dropUndoneEntries,
  findRestorableClock,
  type Clock,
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

/** If the last action was a Next period that can be undone, pops it and returns the clock before it. */
function popRestorableClock({ game, log }: GameRecord): Clock | null {
  const stack = dropUndoneEntries(useUndoStacks.getState()[game.id] ?? [], log);
  const clock = findRestorableClock(stack.at(-1), game, Date.now());
  if (clock) updateUndoStack(game.id, () => stack.slice(0, -1));
  return clock;
}

type ChangeBuilder = (log: MatchEvent[]) => LogChange;

/**
 * One tap of Undo. `buildChange` selects its entry inside the transaction, where the stored log
 * shows whether an earlier tap has committed, and reuses it on a retry. Call `removeEntry` only
 * after the commit, so that a failed write leaves the entry on the stack.
 */
function createUndoRequest(record: GameRecord): {
  buildChange: ChangeBuilder;
  removeEntry: () => void;
} {
  const { game } = record;
  let entry: UndoEntry | undefined;
  let change: LogChange | undefined;
  return {
    buildChange: (log) => {
      if (change) return change;
      updateUndoStack(game.id, (stack) => dropToLogEntry(stack, log));
      entry = useUndoStacks.getState()[game.id]?.at(-1);
      change = entry?.type === 'log' ? entry.inverse : buildLastBatchRemoval({ ...record, log });
      return change;
    },
    removeEntry: () =>
      updateUndoStack(game.id, (stack) => stack.filter((other) => other !== entry)),
  };
}

interface UndoCallbacks {
  onPeriodUndone: () => void;
  /** Receives the change that was undone. */
  onLogUndone: (change: LogChange) => void;
}

interface GameUndo {
  canUndo: boolean;
  undoLastAction: (callbacks: UndoCallbacks) => void;
}

export function useGameUndo(record: GameRecord): GameUndo {
  const { game, log } = record;
  const stack = useUndoStacks((stacks) => stacks[game.id]) ?? [];
  const updateClock = useUpdateClock(game);
  const publishLog = usePublishLog(game.id);
  // A failed Undo leaves its entry on the stack, so the next Undo can supersede its retry.
  const write = useWrite<ChangeBuilder, LogWriteResult>(
    ['results'],
    (session, buildChange) => writeLogChange(session, game.id, buildChange),
    'autosave',
  );

  function undoLastAction({ onPeriodUndone, onLogUndone }: UndoCallbacks): void {
    const previous = popRestorableClock(record);
    if (previous) {
      updateClock({ type: 'restore', previous });
      return onPeriodUndone();
    }
    const { buildChange, removeEntry } = createUndoRequest(record);
    write(buildChange, {
      onSuccess: (result) => {
        removeEntry();
        publishLog(result);
        onLogUndone(result.inverse);
      },
    });
  }

  const canUndo =
    game.status === 'live'
      ? stack.length > 0 || log.length > 0
      : dropToLogEntry(stack, log).length > 0;
  return { canUndo, undoLastAction };
}
