import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { writeLogChange, type LogWriteResult } from '@/db/match-events';
import {
  buildLastBatchRemoval,
  countScore,
  createMatchEvent,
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
  const write = useWrite<(log: MatchEvent[]) => LogChange, LogWriteResult>(
    ['results'],
    (session, buildChange) => writeLogChange(session, gameId, buildChange),
    'append',
  );

  function publishLog(log: MatchEvent[]): void {
    patchRecord((record) => ({ ...record, log, game: { ...record.game, ...countScore(log) } }));
    playHaptic('confirm');
  }

  function applyChange(change: LogChange, onSuccess?: (log: MatchEvent[]) => void): void {
    write(() => change, {
      onSuccess: ({ log, inverse }) => {
        useUndoStacks.setState((stacks) => ({
          [gameId]: pushUndoEntry(stacks[gameId] ?? [], change, inverse),
        }));
        publishLog(log);
        onSuccess?.(log);
      },
    });
  }

  return {
    saveEvents: (events, onSuccess) => applyChange({ saved: events, removedIds: [] }, onSuccess),
    deleteEvent: (eventId, onSuccess) =>
      applyChange({ saved: [], removedIds: [eventId] }, onSuccess),
    undoLastChange: (onSuccess) => {
      const stack = useUndoStacks.getState()[gameId] ?? [];
      useUndoStacks.setState({ [gameId]: stack.slice(0, -1) });
      write((log) => stack.at(-1)?.inverse ?? buildLastBatchRemoval(log), {
        onSuccess: ({ log, inverse }) => {
          publishLog(log);
          onSuccess(inverse);
        },
      });
    },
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
