import { range } from 'es-toolkit/math';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { BannerArea } from '@/components/BannerArea';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { FIXED_COLORS } from '@/constants/colors';
import { useTranslator } from '@/hooks/use-language';
import { useSeasonStats } from '@/hooks/use-stats';
import { useColors } from '@/hooks/use-theme';
import { traceCircle } from '@/lacrosse/field';
import { summarizeRecord } from '@/lacrosse/season';
import { formatDayKey } from '@/lib/dates';

import { GoalsCard } from './GoalsCard';
import { LeadersCard } from './LeadersCard';
import { RecordCard } from './RecordCard';
import { SeasonPicker } from './SeasonPicker';

export function StatsScreen(): ReactElement {
  const t = useTranslator();
  const stats = useSeasonStats();
  const record = stats && summarizeRecord(stats.results);
  return (
    <Screen
      isTab
      title={t('tabs.stats')}
      actions={<SeasonPicker />}
      banner={<BannerArea slot="stats" />}
    >
      {record?.gameCount === 0 && (
        <>
          <EmptyState
            illustration={<GoalIllustration />}
            title={t('stats.emptyTitle')}
            message={t('stats.emptyMessage')}
          >
            <Button
              label={t('stats.scheduleGame')}
              onPress={openNewGameForm}
              testID="schedule-game"
            />
          </EmptyState>
          <RecordCard record={record} />
        </>
      )}
      {stats && record && record.gameCount > 0 && (
        <>
          <RecordCard record={record} />
          <GoalsCard record={record} results={stats.results} />
          <LeadersCard boxScore={stats.boxScore} />
        </>
      )}
    </Screen>
  );
}

function openNewGameForm(): void {
  router.navigate('/schedule');
  router.navigate({
    pathname: '/event-form',
    params: { type: 'game', day: formatDayKey(new Date()) },
  });
}

function GoalIllustration(): ReactElement {
  const colors = useColors();
  const netPath = range(1, 7)
    .map((index) => `M${50 + index * 11.4} 14V94M50 ${14 + index * 11.4}H130`)
    .join('');
  return (
    <Svg width={180} height={120} fill="none" aria-hidden>
      <Ellipse
        cx={90}
        cy={96}
        rx={84}
        ry={20}
        fill={colors.positiveFill}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Path d={netPath} stroke={colors.chartMuted} strokeOpacity={0.6} />
      <Path
        d="M50 95V14H130V95"
        stroke={FIXED_COLORS.cone}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={traceCircle(112, 104, 6)}
        fill={FIXED_COLORS.highlight}
        stroke={colors.accent}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
