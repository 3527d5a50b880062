import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FigureGrid } from '@/components/Figure';
import { useTranslator } from '@/hooks/use-language';
import {
  usePlayerRatings,
  useSeasonStats,
  type GameRating,
  type SeasonStats,
} from '@/hooks/use-stats';
import { useTeam } from '@/hooks/use-teams';
import { useColors } from '@/hooks/use-theme';
import { getStatLabel } from '@/i18n/labels';
import {
  formatStat,
  getStatLine,
  listColumnsForPlayer,
  MAX_RATING,
  type StatColumn,
} from '@/lacrosse/game';
import type { Player } from '@/lacrosse/roster';
import { formatAverage } from '@/lib/text';

import { PagedChart, type ChartProps } from './PagedChart';
import { SeasonPicker } from './SeasonPicker';

/** Shown even when they are zero. */
const CORE_COLUMNS: StatColumn[] = ['goals', 'assists', 'groundBalls', 'saves'];

function RatingsChart({
  library: { LineChart },
  games,
  columnWidth,
  axisProps,
}: ChartProps<GameRating>): ReactElement {
  const colors = useColors();
  return (
    <LineChart
      {...axisProps}
      data={games.map(({ rating }) => ({ value: rating }))}
      spacing={columnWidth}
      initialSpacing={columnWidth / 2}
      maxValue={MAX_RATING}
      noOfSections={5}
      color={colors.accent}
      thickness={2}
      dataPointsColor={colors.accent}
      dataPointsRadius={4}
    />
  );
}

function TotalsCard({ player, stats }: { player: Player; stats: SeasonStats }): ReactElement {
  const t = useTranslator();
  const { mode } = useTeam();
  const line = getStatLine(stats.boxScore, player.id);
  const gameCount = stats.gameCountByPlayer[player.id] ?? 0;
  const columns = uniq([...CORE_COLUMNS, ...listColumnsForPlayer(stats.boxScore, player.id)]);
  const figures = [
    { label: t('statNames.games.long'), value: gameCount, testID: 'total-games' },
    ...columns.map((column) => ({
      label: getStatLabel(t, column, mode, 'long'),
      value: formatStat(line, column),
      testID: `total-${column}`,
    })),
    {
      label: t('stats.goalsPerGame'),
      value: formatAverage(line.goals, gameCount),
      testID: 'goals-per-game',
    },
  ];
  return (
    <Card title={t('stats.seasonTotals')} accessory={<SeasonPicker />}>
      <FigureGrid figures={figures} />
    </Card>
  );
}

export function PlayerSeasonCards({ player }: { player: Player }): ReactNode {
  const t = useTranslator();
  const stats = useSeasonStats();
  const ratings = usePlayerRatings(player.id);
  if (!stats || !ratings) return null;
  const average = formatAverage(
    sumBy(ratings, ({ rating }) => rating),
    ratings.length,
  );
  return (
    <>
      <TotalsCard player={player} stats={stats} />
      <Card
        title={t('stats.gameRatings')}
        accessory={ratings.length > 0 && <Badge label={t('stats.average', { average })} />}
      >
        {ratings.length > 0 ? (
          <PagedChart
            games={ratings}
            describeValue={({ rating }) => String(rating)}
            Chart={RatingsChart}
            testID="ratings-chart"
          />
        ) : (
          <AppText color="inkMuted">{t('stats.noRatings')}</AppText>
        )}
      </Card>
    </>
  );
}
