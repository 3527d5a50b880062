import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useTranslator } from '@/hooks/use-language';
import { usePlayingTime } from '@/hooks/use-rotation';
import { useSeasonName } from '@/hooks/use-season-name';
import { sumPlayingTime } from '@/lacrosse/season';
import { joinDetails } from '@/lib/text';

import { TimeRows } from './TimeRows';

export function TeamTimeScreen(): ReactElement {
  const t = useTranslator();
  const games = usePlayingTime();
  const seasonName = useSeasonName();
  return (
    <Screen
      title={t('minutes.title')}
      subtitle={joinDetails(seasonName, games && t('minutes.gameCount', { count: games.length }))}
    >
      {games &&
        (games.length > 0 ? (
          <TimeRows isProgressive times={sumPlayingTime(games)} />
        ) : (
          <EmptyState title={t('minutes.emptyTitle')} message={t('minutes.emptyMessage')} />
        ))}
    </Screen>
  );
}
