import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useTranslator } from '@/hooks/use-language';
import { useColors } from '@/hooks/use-theme';
import { ATTRIBUTES, MAX_ATTRIBUTE, type Attribute, type Attributes } from '@/lacrosse/roster';
import { buildPolylinePath, type Point } from '@/lib/geometry';

const CHART_SIZE = { width: 290, height: 244 };
const CHART_RADIUS = 80;
const LABEL_SIZE = { width: 76, height: 36 };
const GRID_LEVELS = [0.25, 0.5, 0.75, 1];

function getAxisPoint(axisIndex: number, radiusX: number, radiusY = radiusX): Point {
  const angle = (2 * Math.PI * axisIndex) / ATTRIBUTES.length;
  return {
    x: CHART_SIZE.width / 2 + radiusX * Math.sin(angle),
    y: CHART_SIZE.height / 2 - radiusY * Math.cos(angle),
  };
}

function buildPolygon(getFraction: (attribute: Attribute) => number): string {
  return `${buildPolylinePath(ATTRIBUTES.map((attribute, index) => getAxisPoint(index, CHART_RADIUS * getFraction(attribute))))}Z`;
}

const GRID_PATH = [
  ...GRID_LEVELS.map((level) => buildPolygon(() => level)),
  ...ATTRIBUTES.map((_, index) =>
    buildPolylinePath([getAxisPoint(index, 0), getAxisPoint(index, CHART_RADIUS)]),
  ),
].join('');

/** The axis labels state every value, so they are also the chart's text equivalent. */
export function RadarChart({ attributes }: { attributes: Attributes }): ReactElement {
  const t = useTranslator();
  const colors = useColors();
  return (
    <View testID="radar-chart" style={styles.chart}>
      <Svg {...CHART_SIZE} aria-hidden>
        <Path d={GRID_PATH} fill="none" stroke={colors.outline} />
        <Path
          d={buildPolygon((attribute) => attributes[attribute] / MAX_ATTRIBUTE)}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      {ATTRIBUTES.map((attribute, index) => {
        const { x, y } = getAxisPoint(index, CHART_RADIUS + 42, CHART_RADIUS + 23);
        return (
          <View
            key={attribute}
            accessible
            style={[
              styles.label,
              { left: x - LABEL_SIZE.width / 2, top: y - LABEL_SIZE.height / 2 },
            ]}
          >
            <AppText variant="caption" color="inkMuted" maxFontSizeMultiplier={1.3}>
              {t(`attributes.${attribute}`)}
            </AppText>
            <AppText variant="strong" maxFontSizeMultiplier={1.2}>
              {attributes[attribute]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { ...CHART_SIZE, alignSelf: 'center' },
  label: { ...LABEL_SIZE, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
