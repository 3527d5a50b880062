import { findById } from '@/lib/collections';

import { useTranslator } from './use-language';
import { useSeasonScope } from './use-stats';
import { useActiveTeam } from './use-teams';

/** The name of the season that the statistics screens show. */
export function useSeasonName(): string {
  const t = useTranslator();
  const { seasons } = useActiveTeam();
  const { seasonId } = useSeasonScope();
  return findById(seasons, seasonId)?.name ?? t('season.allTime');
}
