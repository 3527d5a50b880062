import type { ReactElement } from 'react';

import { BoxScoreTables } from '@/components/BoxScoreTables';
import { Screen } from '@/components/Screen';
import { useTranslator } from '@/hooks/use-language';
import { useSeasonStats } from '@/hooks/use-stats';
import { useActiveTeam } from '@/hooks/use-teams';

import { SeasonPicker } from './SeasonPicker';

export function SeasonTableScreen(): ReactElement {
  const t = useTranslator();
  const { team, players } = useActiveTeam();
  const stats = useSeasonStats();
  return (
    <Screen title={t('stats.playerStats')} actions={<SeasonPicker />}>
      {stats && (
        <BoxScoreTables
          isProgressive
          boxScore={stats.boxScore}
          players={players.filter(({ id }) => stats.gameCountByPlayer[id])}
          mode={team.mode}
          gameCountByPlayer={stats.gameCountByPlayer}
        />
      )}
    </Screen>
  );
}
