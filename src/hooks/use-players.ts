import { hasGameHistory, removePlayer, restorePlayer, savePlayers } from '@/db/players';
import type { Player, PlayerDraft } from '@/lacrosse/roster';

import { useDatabaseQuery } from './use-database';
import { useActiveTeam, useTeam } from './use-teams';
import { useWrite, type Write } from './use-write';

/** Includes archived players, whom past games still reference. */
export function useAllPlayers(): Player[] {
  return useActiveTeam().players;
}

export function useRoster(): Player[] {
  return useAllPlayers().filter((player) => !player.archived);
}

export function useSavePlayers(): Write<PlayerDraft[]> {
  const { id } = useTeam();
  return useWrite(['players'], (session, drafts, context) =>
    savePlayers(session, id, drafts, context),
  );
}

export function useHasGameHistory(playerId: string): boolean | undefined {
  return useDatabaseQuery(['has-history', playerId], ['results', 'events'], (session) =>
    hasGameHistory(session, playerId),
  );
}

export function useRemovePlayer(): Write<string> {
  return useWrite(['players', 'lineups', 'boards'], removePlayer);
}

export function useRestorePlayer(): Write<string, PlayerDraft> {
  return useWrite(['players'], restorePlayer);
}
