import { groupBy } from 'es-toolkit/array';
import { clamp, range } from 'es-toolkit/math';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import type { Marking, Projection } from '@/lacrosse/field';

const STRIPE_COUNT = 14;

const PATH_PROPS_BY_STYLE = {
  line: {},
  tint: { fill: FIXED_COLORS.fieldTint, stroke: 'none' },
  goal: { fill: FIXED_COLORS.white, stroke: FIXED_COLORS.goal },
};

/** One path per style, because every SVG element is a native view. */
function mergeMarkings(markings: Marking[]): Marking[] {
  return Object.values(groupBy(markings, ({ style }) => style)).map((group) => ({
    ...group[0],
    path: group.map(({ path }) => path).join(''),
  }));
}

function renderMarkings(markings: Marking[], hasTestIDs = false): ReactElement[] {
  return (hasTestIDs ? markings : mergeMarkings(markings)).map(({ id, path, style }) => (
    <Path
      key={id}
      d={path}
      testID={hasTestIDs ? `marking-${id}` : undefined}
      {...PATH_PROPS_BY_STYLE[style]}
    />
  ));
}

interface FieldProps {
  projection: Projection;
  /** Gives the markings of the top end their test ids. */
  hasMarkingIDs?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Views that position themselves in the projection's pixels. */
  children?: ReactNode;
}

function Turf({ projection, hasMarkingIDs }: FieldProps): ReactElement {
  const { geometry, viewport, origin, bounds } = projection;
  const { width, length, goalOffset } = geometry;
  const scale = bounds.width / width;
  const boundary = `M0 0H${width}V${length}H0Z`;
  const stripeLength = length / STRIPE_COUNT;
  const stripes = range(0, STRIPE_COUNT, 2).map(
    (index) => `M0 ${index * stripeLength}h${width}v${stripeLength}H0Z`,
  );
  return (
    <Svg {...viewport} aria-hidden>
      <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
        <Path d={boundary} fill={FIXED_COLORS.turf} />
        <Path d={stripes.join('')} fill={FIXED_COLORS.turfStripe} />
        <G
          fill="none"
          stroke={FIXED_COLORS.fieldLine}
          strokeWidth={clamp(bounds.height / 380, 0.6, 4) / scale}
          strokeLinejoin="round"
        >
          <Path d={`${boundary}M0 ${length / 2}H${width}`} />
          <G transform={`translate(${width / 2} ${length / 2})`}>
            {renderMarkings(geometry.centerMarkings)}
          </G>
          <G transform={`translate(${width / 2} ${goalOffset})`}>
            {renderMarkings(geometry.endMarkings, hasMarkingIDs)}
          </G>
          <G transform={`translate(${width / 2} ${length - goalOffset}) rotate(180)`}>
            {renderMarkings(geometry.endMarkings)}
          </G>
        </G>
      </G>
    </Svg>
  );
}

/** Draws the apron, turf and markings to scale. Knows nothing of gestures or storage. */
export function Field({ projection, hasMarkingIDs, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.apron, projection.viewport, style]}>
      <Turf projection={projection} hasMarkingIDs={hasMarkingIDs} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  apron: { overflow: 'hidden', backgroundColor: FIXED_COLORS.apron },
});
