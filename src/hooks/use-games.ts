import { useQueryClient } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function/debounce';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import {
  listAppearances,
  saveAppearances,
  saveGameNotes,
  saveGameReview,
  type GameReview,
} from '@/db/appearances';
import {
  findGameRecord,
  findLiveGame,
  type GameRecord,
  type LiveGameSummary,
} from '@/db/game-records';
import {
  endGame,
  enterFinalScore,
  revertGameStart,
  saveClockCheckpoint,
  saveLiveClock,
  setStartingLineup,
  startGame,
  startUnscheduledGame,
  updateClock,
} from '@/db/games';
import {
  applyClockCommand,
  createClockCheckpoint,
  type Appearance,
  type Clock,
  type ClockCommand,
  type Game,
  type Score,
} from '@/lacrosse/game';

import { useDatabaseQuery } from './use-database';
import { useIsModeLocked } from './use-mode-lock';
import { useTeam } from './use-teams';
import { useOptimisticWrite, useWrite, type Write } from './use-write';

export type { GameRecord };

const NOTES_DEBOUNCE_MS = 400;

/** Null if the active team has no such game. A scheduled game shows how it would start now. */
export function useGameRecord(gameId: string): GameRecord | null | undefined {
  const { id } = useTeam();
  return useDatabaseQuery(
    ['game', gameId, id],
    ['games', 'events', 'teams', 'players', 'lineups'],
    (session) => findGameRecord(session, id, gameId),
  );
}

/** Applies a committed change to the cached record, which is faster than reading it again. */
export function usePatchGameRecord(
  gameId: string,
): (update: (record: GameRecord) => GameRecord) => void {
  const queryClient = useQueryClient();
  return (update) =>
    queryClient.setQueriesData<GameRecord | null>(
      { queryKey: ['game', gameId] },
      (record) => record && update(record),
    );
}

export function useLiveGame(): LiveGameSummary | null | undefined {
  return useDatabaseQuery(['live-game'], ['results', 'events'], findLiveGame);
}

export function useStartGame(gameId: string): Write {
  const { id } = useTeam();
  return useWrite(['games', 'results', 'events'], (session) => startGame(session, id, gameId));
}

/** Yields the id of the new game. */
export function useStartUnscheduledGame(): Write<void, string> {
  const { id } = useTeam();
  return useWrite(['results', 'events'], (session, _input, context) =>
    startUnscheduledGame(session, id, context),
  );
}

export function useRevertGameStart(): Write<string> {
  return useWrite(['games', 'results', 'events'], revertGameStart);
}

export function useSetStartingLineup(gameId: string): Write<string | null> {
  return useWrite(['games'], (session, lineupId) => setStartingLineup(session, gameId, lineupId));
}

function replaceLiveClock(record: GameRecord, clock: Clock): GameRecord {
  return record.game.status === 'live' ? { ...record, game: { ...record.game, ...clock } } : record;
}

/** Updates the cache first, so that an event tapped right afterwards gets the new period and time. */
export function useUpdateClock(game: Game): (command: ClockCommand) => void {
  const { id } = game;
  const patchRecord = usePatchGameRecord(id);
  const write = useWrite<Clock>(
    [],
    (session, clock) => saveLiveClock(session, id, clock),
    'autosave',
  );
  return useLatestCallback((command: ClockCommand) => {
    const clock = applyClockCommand(game, command, Date.now());
    patchRecord((record) => replaceLiveClock(record, clock));
    write(clock);
  });
}

/** Calls `onLeave` when the app leaves the foreground, and when the caller unmounts. */
function useLeaveListener(onLeave: () => void): void {
  const handleLeave = useLatestCallback(onLeave);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') handleLeave();
    });
    return () => {
      subscription.remove();
      handleLeave();
    };
  }, [handleLeave]);
}

/** Checkpoints a running clock when the caller can no longer watch for a change of device time. */
export function useClockCheckpoints(game: Game): void {
  const isLocked = useIsModeLocked(game);
  const patchRecord = usePatchGameRecord(game.id);
  const write = useWrite<number>(
    [],
    (session, now) => saveClockCheckpoint(session, game.id, now),
    'autosave',
  );
  useLeaveListener(() => {
    if (isLocked || game.runningSince === null) return;
    const now = Date.now();
    // `game` can be stale at unmount, so the cache and the database each resample their own clock.
    patchRecord((record) => {
      const checkpoint = createClockCheckpoint(record.game, now);
      return checkpoint ? replaceLiveClock(record, checkpoint) : record;
    });
    write(now);
  });
}

/** Applies several commands in one transaction, and refreshes the plan and minutes they affect. */
export function useCorrectClock(gameId: string): Write<ClockCommand[]> {
  return useWrite(['games', 'results'], async (session, commands, context) => {
    for (const command of commands) await updateClock(session, gameId, command, context);
  });
}

export function useEndGame(): Write<string> {
  return useWrite(['games', 'results'], endGame);
}

export function useEnterFinalScore(gameId: string): Write<Score> {
  const { id } = useTeam();
  return useWrite(['games', 'results', 'events'], (session, score, context) =>
    enterFinalScore(session, id, gameId, score, context),
  );
}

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
    patchRecord((record) => ({ ...record, game: { ...record.game, notes: notes.trim() } }));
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
