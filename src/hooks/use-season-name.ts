import { useTranslation } from 'react-i18next';

import { findById } from '@/lib/collections';

import { useSeasonScope } from './use-stats';
import { useActiveTeam } from './use-teams';

/** The name of the season that the statistics screens show. */
export function useSeasonName(): string {
  const { t } = useTranslation();
  const { seasons } = useActiveTeam();
  const { seasonId } = useSeasonScope();
  return findById(seasons, seasonId)?.name ?? t('season.allTime');
}
