import { randomUUID } from 'expo-crypto';

import { writeLogChange, type LogWriteResult } from '@/db/match-events';
import {
  createMatchEvent,
  getSubstitutionStamp,
  pushUndoEntry,
  type DepartureChange,
  type LogChange,
  type MatchEvent,
  type MatchEventDraft,
  type MatchEventFields,
} from '@/lacrosse/game';

import { updateUndoStack } from './use-game-undo';
import { usePublishLog, type GameRecord } from './use-games';
import { useWrite } from './use-write';

export interface GameLogWriter {
  /** Records new events or replaces edited ones. */
  saveEvents: (events: MatchEventDraft[], onSuccess?: (log: MatchEvent[]) => void) => void;
  deleteEvent: (eventId: string, onSuccess: () => void) => void;
  /** Records that a player has left, with the `events` that take the player off the field. */
  saveDeparture: (attendance: DepartureChange, events: MatchEventDraft[]) => void;
}

export function useGameLogWriter(gameId: string): GameLogWriter {
  const publishLog = usePublishLog(gameId);
  const write = useWrite<LogChange, LogWriteResult>(
    ['results'],
    (session, change) => writeLogChange(session, gameId, () => change),
    'append',
  );

  function applyChange(change: LogChange, onSuccess?: (log: MatchEvent[]) => void): void {
    write(change, {
      onSuccess: (result) => {
        updateUndoStack(gameId, (stack) => pushUndoEntry(stack, change, result.inverse));
        publishLog(result);
        onSuccess?.(result.log);
      },
    });
  }

  return {
    saveEvents: (events, onSuccess) => applyChange({ saved: events, removedIds: [] }, onSuccess),
    deleteEvent: (eventId, onSuccess) =>
      applyChange({ saved: [], removedIds: [eventId] }, onSuccess),
    saveDeparture: (attendance, events) =>
      applyChange({ saved: events, removedIds: [], attendance }),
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
