import { debounce } from 'es-toolkit/function/debounce';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  listAppearances,
  saveAppearances,
  saveGameNotes,
  saveGameReview,
  type GameReview,
} from '@/db/appearances';
import type { Appearance } from '@/lacrosse/game';
import { normalizeFreeText } from '@/lacrosse/names';

import { useDatabaseQuery } from './use-database';
import { usePatchGameRecord } from './use-games';
import { useLeaveListener } from './use-leave-listener';
import { useOptimisticWrite, useWrite, type Write } from './use-write';

const NOTES_DEBOUNCE_MS = 400;

export function useAppearances(gameId: string): Appearance[] | undefined {
  return useDatabaseQuery(['appearances', gameId], ['games', 'events'], (session) =>
    listAppearances(session, gameId),
  );
}

export function useAutosaveAppearances(gameId: string): (appearances: Appearance[]) => void {
  return useOptimisticWrite<Appearance[]>(
    ['appearances', gameId],
    'results',
    (session, appearances) => saveAppearances(session, gameId, appearances),
  );
}

/** Stores the latest `notes` after a pause in typing, or at once on leaving the screen or the app. */
export function useAutosaveGameNotes(gameId: string): (notes: string) => void {
  const patchRecord = usePatchGameRecord(gameId);
  const write = useWrite<string>(
    [],
    (session, notes) => saveGameNotes(session, gameId, notes),
    'autosave',
  );
  const storeNotes = useLatestCallback((notes: string) => {
    patchRecord((record) => ({
      ...record,
      game: { ...record.game, notes: normalizeFreeText(notes) },
    }));
    write(notes);
  });
  const [scheduleStore] = useState(() => debounce(storeNotes, NOTES_DEBOUNCE_MS));
  useLeaveListener(scheduleStore.flush);
  return scheduleStore;
}

export function useSaveGameReview(gameId: string): Write<GameReview> {
  return useWrite(['games', 'results'], (session, review) =>
    saveGameReview(session, gameId, review),
  );
}
