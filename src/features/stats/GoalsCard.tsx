import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { layout } from '@/components/layout-styles';
import { LegendItem } from '@/components/LegendItem';
import { useTranslator } from '@/hooks/use-language';
import { useColors } from '@/hooks/use-theme';
import { formatScore } from '@/lacrosse/game';
import type { FinalScore, SeasonRecord } from '@/lacrosse/season';
import { formatSignedNumber } from '@/lib/text';

import { PagedChart, type ChartProps } from './PagedChart';

const SECTION_COUNT = 4;
const BAR_GAP = 2;
const MAX_BAR_WIDTH = 28;

function GoalsChart({
  library: { BarChart },
  games,
  columnWidth,
  axisProps,
}: ChartProps<FinalScore>): ReactElement {
  const colors = useColors();
  const barWidth = Math.min(columnWidth * 0.33, MAX_BAR_WIDTH);
  const pairSpacing = columnWidth - 2 * barWidth - BAR_GAP;
  const highestScore = Math.max(1, ...games.flatMap((game) => [game.ourScore, game.theirScore]));
  // Used instead of `initialSpacing`, which BarChart applies twice.
  const leadingSpacer = { value: 0, barWidth: 1, spacing: pairSpacing / 2 - 1 };
  const bars = games.flatMap((game) => [
    { value: game.ourScore, frontColor: colors.accent, spacing: BAR_GAP },
    { value: game.theirScore, frontColor: colors.chartMuted, spacing: pairSpacing },
  ]);
  return (
    <BarChart
      {...axisProps}
      data={[leadingSpacer, ...bars]}
      barWidth={barWidth}
      initialSpacing={0}
      noOfSections={SECTION_COUNT}
      maxValue={Math.ceil(highestScore / SECTION_COUNT) * SECTION_COUNT}
      barBorderTopLeftRadius={3}
      barBorderTopRightRadius={3}
      disablePress
    />
  );
}

export function GoalsCard({
  record,
  results,
}: {
  record: SeasonRecord;
  results: FinalScore[];
}): ReactElement {
  const t = useTranslator();
  const colors = useColors();
  const { goalsFor, goalsAgainst } = record;
  return (
    <Card title={t('stats.goals')}>
      <View style={layout.columns}>
        <Figure label={t('stats.goalsFor')} value={goalsFor} testID="stat-for" />
        <Figure label={t('stats.goalsAgainst')} value={goalsAgainst} testID="stat-against" />
        <Figure
          label={t('stats.difference')}
          value={formatSignedNumber(goalsFor - goalsAgainst)}
          testID="stat-difference"
        />
      </View>
      <PagedChart
        games={results}
        describeValue={formatScore}
        Chart={GoalsChart}
        testID="goals-chart"
        legend={
          <>
            <LegendItem color={colors.accent} label={t('stats.goalsFor')} />
            <LegendItem color={colors.chartMuted} label={t('stats.goalsAgainst')} />
          </>
        }
      />
    </Card>
  );
}
