import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout-styles';
import { SPACE } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useTranslator } from '@/hooks/use-language';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { useColors } from '@/hooks/use-theme';
import { formatDate } from '@/i18n/date-labels';
import type { GameHeading } from '@/lacrosse/season';
import { parseStartAt } from '@/lib/dates';

const CHART_PLOT_HEIGHT = 120;
const CHART_AXIS_WIDTH = 24;
const CHART_HEIGHT = CHART_PLOT_HEIGHT + 38;
const GAMES_PER_PAGE = 8;

type ChartLibrary = typeof import('react-native-gifted-charts');

export interface ChartProps<Game> {
  library: ChartLibrary;
  games: Game[];
  /** The horizontal space of one game. */
  columnWidth: number;
  /** Props that give every chart the same axes. */
  axisProps: BarChartPropsType & LineChartPropsType;
}

interface PagedChartProps<Game> {
  /** Oldest first. */
  games: Game[];
  /** The text equivalent of one game's values. */
  describeValue: (game: Game) => string;
  Chart: ComponentType<ChartProps<Game>>;
  legend?: ReactNode;
  testID: string;
}

/** Shows the latest games that fit legibly, with buttons to page through earlier ones. */
export function PagedChart<Game extends GameHeading>({
  games,
  describeValue,
  Chart,
  legend,
  testID,
}: PagedChartProps<Game>): ReactElement {
  const t = useTranslator();
  const colors = useColors();
  const [size, measureProps] = useLayoutSize();
  const [pagesBack, setPagesBack] = useState(0);
  const { data: library } = useLazyModule('charts', loadChartLibrary);

  const lastPage = Math.ceil(games.length / GAMES_PER_PAGE) - 1;
  const page = Math.min(pagesBack, lastPage);
  const start = Math.max(0, games.length - (page + 1) * GAMES_PER_PAGE);
  const visible = games.slice(start, start + GAMES_PER_PAGE);
  const formatDay = (game: Game): string => formatDate(t, parseStartAt(game.startAt), 'shortDate');
  const plotWidth = (size?.width ?? 0) - CHART_AXIS_WIDTH;
  const axisProps = {
    width: plotWidth,
    height: CHART_PLOT_HEIGHT,
    endSpacing: 0,
    disableScroll: true,
    showFractionalValues: false,
    yAxisLabelWidth: CHART_AXIS_WIDTH,
    yAxisThickness: 0,
    yAxisTextStyle: { ...TEXT_VARIANTS.caption, color: colors.inkMuted },
    xAxisColor: colors.outline,
    xAxisLabelsHeight: 0,
    rulesType: 'solid',
    rulesColor: colors.fill,
  };

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={visible
          .map((game) => `${formatDay(game)} ${game.opponent} ${describeValue(game)}`)
          .join(', ')}
        {...measureProps}
        testID={testID}
        style={styles.chart}
      >
        {library && size && (
          <Chart
            library={library}
            games={visible}
            columnWidth={plotWidth / visible.length}
            axisProps={axisProps}
          />
        )}
        <View style={styles.labels}>
          {visible.map((game) => (
            <AppText
              key={game.id}
              variant="caption"
              color="inkMuted"
              isCentered
              maxFontSizeMultiplier={1}
              style={layout.fill}
            >
              {formatDay(game)}
            </AppText>
          ))}
        </View>
      </View>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>{legend}</View>
        {lastPage > 0 && (
          <>
            <IconButton
              isRepeatable
              icon="chevron-back"
              label={t('stats.earlierGames')}
              disabled={page === lastPage}
              onPress={() => setPagesBack(page + 1)}
              testID="chart-earlier"
            />
            <IconButton
              isRepeatable
              icon="chevron-forward"
              label={t('stats.laterGames')}
              disabled={page === 0}
              onPress={() => setPagesBack(page - 1)}
            />
          </>
        )}
      </View>
    </View>
  );
}

function loadChartLibrary(): Promise<ChartLibrary> {
  return import('react-native-gifted-charts');
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  labels: {
    position: 'absolute',
    left: CHART_AXIS_WIDTH,
    right: 0,
    bottom: SPACE.sm,
    flexDirection: 'row',
  },
});
