import { create } from 'zustand';

import {
  listPlayerRatings,
  readSeasonStats,
  type GameRating,
  type SeasonScope,
  type SeasonStats,
} from '@/db/stats';

import { useDatabaseQuery } from './use-database';
import { useActiveTeam } from './use-teams';

export type { GameRating, SeasonStats };

/** Keyed by the current season's id, so that a new season or another team starts at its default. */
const useSeasonSelections = create<Partial<Record<string, SeasonScope>>>(() => ({}));

/** The season that every statistics screen shows. */
export function useSeasonScope(): SeasonScope {
  const { team, seasons } = useActiveTeam();
  return (
    useSeasonSelections((selections) => selections[seasons[0].id]) ?? {
      teamId: team.id,
      seasonId: seasons[0].id,
    }
  );
}

/** A null `seasonId` selects all time. */
export function useSelectSeason(): (seasonId: string | null) => void {
  const { team, seasons } = useActiveTeam();
  return (seasonId) =>
    useSeasonSelections.setState({ [seasons[0].id]: { teamId: team.id, seasonId } });
}

export function useSeasonStats(): SeasonStats | undefined {
  const scope = useSeasonScope();
  return useDatabaseQuery(['season-stats', scope], ['results', 'events'], (session) =>
    readSeasonStats(session, scope),
  );
}

export function usePlayerRatings(playerId: string): GameRating[] | undefined {
  const scope = useSeasonScope();
  return useDatabaseQuery(['ratings', scope, playerId], ['results', 'events'], (session) =>
    listPlayerRatings(session, scope, playerId),
  );
}
