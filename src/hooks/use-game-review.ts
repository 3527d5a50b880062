import { debounce } from 'es-toolkit/function/debounce';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { saveAppearances, saveGameNotes, saveGameReview, type GameReview } from '@/db/appearances';
import type { Appearance } from '@/lacrosse/game';
import { normalizeFreeText } from '@/lacrosse/names';

import { usePatchGameRecord } from './use-games';
import { useLeaveListener } from './use-leave-listener';
import { useWrite, type Write } from './use-write';

const NOTES_DEBOUNCE_MS = 400;

export function useAutosaveAppearances(gameId: string): (appearances: Appearance[]) => void {
  const patchRecord = usePatchGameRecord(gameId);
  const write = useWrite<Appearance[]>(
    ['results'],
    (session, appearances) => saveAppearances(session, gameId, appearances),
    'autosave',
  );
  return (appearances) => {
    patchRecord((record) => ({ ...record, appearances }));
    write(appearances);
  };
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
