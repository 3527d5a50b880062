import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Session } from '@/db/connection';
import { writeLogChange, type LogWriteResult } from '@/db/match-events';
import {
  buildLastBatchRemoval,
  countScore,
  createMatchEvent,
  dropUndoneEntries,
  getSubstitutionStamp,
  pushUndoEntry,
  type LogChange,
  type MatchEvent,
  type MatchEventDraft,
  type MatchEventFields,
  type UndoEntry,
} from '@/lacrosse/game';

import { playHaptic } from './haptics';
import { usePatchGameRecord, type GameRecord } from './use-games';
import { useWrite } from './use-write';

/** Undo stacks by game id. With an empty stack, as after a restart, Undo removes the last record. */
const useUndoStacks = create<Partial<Record<string, UndoEntry[]>>>(() => ({}));

function updateUndoStack(gameId: string, update: (stack: UndoEntry[]) => UndoEntry[]): void {
  useUndoStacks.setState((stacks) => ({ [gameId]: update(stacks[gameId] ?? []) }));
}

type ChangeBuilder = (log: MatchEvent[]) => LogChange;

/**
 * One tap of Undo. `buildChange` selects its entry inside the transaction, where the stored log
 * shows whether an earlier tap has committed, and reuses it on a retry. Call `removeEntry` only
 * after the commit, so that a failed write leaves the entry on the stack.
 */
function createUndoRequest(gameId: string): {
  buildChange: ChangeBuilder;
  removeEntry: () => void;
} {
  let change: LogChange | undefined;
  return {
    buildChange: (log) => {
      if (change) return change;
      updateUndoStack(gameId, (stack) => dropUndoneEntries(stack, log));
      change = useUndoStacks.getState()[gameId]?.at(-1)?.inverse ?? buildLastBatchRemoval(log);
      return change;
    },
    removeEntry: () =>
      updateUndoStack(gameId, (stack) => stack.filter(({ inverse }) => inverse !== change)),
  };
}

/** Call after a log was rewritten by anything other than a `GameLogWriter`. */
export function clearUndoStacks(): void {
  useUndoStacks.setState({}, true);
}

export function useHasUndoEntries(gameId: string): boolean {
  return useUndoStacks((stacks) => Boolean(stacks[gameId]?.length));
}

export interface GameLogWriter {
  /** Records new events or replaces edited ones. */
  saveEvents: (events: MatchEventDraft[], onSuccess?: (log: MatchEvent[]) => void) => void;
  deleteEvent: (eventId: string, onSuccess: () => void) => void;
  undoLastChange: (onSuccess: (redo: LogChange) => void) => void;
}

export function useGameLogWriter(gameId: string): GameLogWriter {
  const patchRecord = usePatchGameRecord(gameId);
  const writeChange = (session: Session, buildChange: ChangeBuilder): Promise<LogWriteResult> =>
    writeLogChange(session, gameId, buildChange);
  const write = useWrite(['results'], writeChange, 'append');
  // A failed Undo leaves its entry on the stack, so the next Undo can supersede its retry.
  const writeUndo = useWrite(['results'], writeChange, 'autosave');

  function publishLog(log: MatchEvent[]): void {
    patchRecord((record) => ({ ...record, log, game: { ...record.game, ...countScore(log) } }));
    playHaptic('confirm');
  }

  function applyChange(change: LogChange, onSuccess?: (log: MatchEvent[]) => void): void {
    write(() => change, {
      onSuccess: ({ log, inverse }) => {
        updateUndoStack(gameId, (stack) => pushUndoEntry(stack, change, inverse));
        publishLog(log);
        onSuccess?.(log);
      },
    });
  }

  function undoLastChange(onSuccess: (redo: LogChange) => void): void {
    const { buildChange, removeEntry } = createUndoRequest(gameId);
    writeUndo(buildChange, {
      onSuccess: ({ log, inverse }) => {
        removeEntry();
        if (inverse.saved.length === 0 && inverse.removedIds.length === 0) return;
        publishLog(log);
        onSuccess(inverse);
      },
    });
  }

  return {
    saveEvents: (events, onSuccess) => applyChange({ saved: events, removedIds: [] }, onSuccess),
    deleteEvent: (eventId, onSuccess) =>
      applyChange({ saved: [], removedIds: [eventId] }, onSuccess),
    undoLastChange,
  };
}

/** Stamps `substitutions` with the current game time, as one batch. */
export function createSubstitutionBatch(
  { game, log }: GameRecord,
  substitutions: MatchEventFields[],
): MatchEventDraft[] {
  const now = Date.now();
  const shared = { ...getSubstitutionStamp(game, log, now), batchId: randomUUID() };
  return substitutions.map((fields) =>
    createMatchEvent(randomUUID(), now, { ...fields, ...shared }),
  );
}
