import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout-styles';
import { SectionLabel } from '@/components/SectionLabel';
import { useTranslator } from '@/hooks/use-language';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useColors } from '@/hooks/use-theme';

const CHART_HEIGHT = 88;
const MAX_BAR_WIDTH = 16;

/** One bar per goal: above the axis while we lead, below it while we trail. */
export function LeadChart({ leads }: { leads: { period: number; lead: number }[] }): ReactElement {
  const t = useTranslator();
  const colors = useColors();
  const [size, measureProps] = useLayoutSize();
  const width = size?.width ?? 0;
  const largestLead = Math.max(0, ...leads.map(({ lead }) => lead));
  const largestDeficit = Math.max(0, ...leads.map(({ lead }) => -lead));
  const goalHeight = (CHART_HEIGHT - 2) / (largestLead + largestDeficit);
  const axisY = 1 + largestLead * goalHeight;
  const spacing = width / leads.length;
  const strokeWidth = Math.min(spacing * 0.7, MAX_BAR_WIDTH);

  const traceBars = (sign: number): string =>
    `M0 0${leads.map(({ lead }, index) => (Math.sign(lead) === sign ? `M${(index + 0.5) * spacing} ${axisY}v${-lead * goalHeight}` : '')).join('')}`;
  const periodBreaks = leads.map(({ period }, index) =>
    index > 0 && period !== leads[index - 1].period ? `M${index * spacing} 0V${CHART_HEIGHT}` : '',
  );

  return (
    <View style={layout.stack}>
      <SectionLabel text={t('game.leadChart')} />
      <View {...measureProps} testID="lead-chart">
        <Svg width={width} height={CHART_HEIGHT} aria-hidden>
          <Path d={`M0 0${periodBreaks.join('')}`} stroke={colors.outline} />
          <Path d={traceBars(1)} stroke={colors.positive} strokeWidth={strokeWidth} />
          <Path d={traceBars(-1)} stroke={colors.negative} strokeWidth={strokeWidth} />
          <Path d={`M0 ${axisY}H${width}`} stroke={colors.chartMuted} />
        </Svg>
      </View>
      <AppText variant="detail" color="inkMuted">
        {t('game.leadSummary', { lead: largestLead, deficit: largestDeficit })}
      </AppText>
    </View>
  );
}
