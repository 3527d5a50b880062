import { useQueryClient } from '@tanstack/react-query';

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
  setStartingLineup,
  startGame,
  startUnscheduledGame,
} from '@/db/games';
import type { LogWriteResult } from '@/db/match-events';
import { countScore, type Score } from '@/lacrosse/game';

import { playHaptic } from './haptics';
import { invalidateTopics, useDatabaseQuery } from './use-database';
import { useTeam } from './use-teams';
import { useWrite, type Write } from './use-write';

export type { GameRecord };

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

/** Applies a committed change of the log to the cached record. */
export function usePublishLog(gameId: string): (result: LogWriteResult) => void {
  const queryClient = useQueryClient();
  const patchRecord = usePatchGameRecord(gameId);
  return ({ log, inverse }) => {
    patchRecord((record) => ({ ...record, log, game: { ...record.game, ...countScore(log) } }));
    if (inverse.attendance) void invalidateTopics(queryClient, ['events']);
    playHaptic('confirm');
  };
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

export function useEndGame(): Write<string> {
  return useWrite(['games', 'results'], endGame);
}

export function useEnterFinalScore(gameId: string): Write<Score> {
  const { id } = useTeam();
  return useWrite(['games', 'results', 'events'], (session, score, context) =>
    enterFinalScore(session, id, gameId, score, context),
  );
}
