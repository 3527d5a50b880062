import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { projectPoint, traceCircle } from '@/lacrosse/field';
import type { Variant } from '@/lacrosse/formats';
import { buildPolylinePath, type Point } from '@/lib/geometry';

import { Deferred } from '../Deferred';
import { layout } from '../layout-styles';
import { Field } from './Field';
import { useProjection } from './use-projection';

const HEIGHT_TO_WIDTH = 1.5;

interface FieldThumbnailProps {
  variant: Variant;
  width: number;
  /** In field coordinates, like `polylines`. */
  dots?: Point[];
  polylines?: Point[][];
}

function ThumbnailDrawing({
  variant,
  width,
  dots = [],
  polylines = [],
}: FieldThumbnailProps): ReactElement {
  const projection = useProjection(variant, { width, height: width * HEIGHT_TO_WIDTH });
  const projectAll = (points: Point[]): Point[] =>
    points.map((point) => projectPoint(projection, point));
  return (
    <Field projection={projection}>
      <Svg {...projection.viewport} style={layout.overlay} aria-hidden>
        {polylines.length > 0 && (
          <Path
            d={polylines.map(projectAll).map(buildPolylinePath).join('')}
            fill="none"
            stroke={FIXED_COLORS.white}
          />
        )}
        {dots.length > 0 && (
          <Path
            d={projectAll(dots)
              .map(({ x, y }) => traceCircle(x, y, width * 0.04))
              .join('')}
            fill={FIXED_COLORS.highlight}
          />
        )}
      </Svg>
    </Field>
  );
}

/** Draws after the first paint, because a picker shows many at once. */
export function FieldThumbnail(props: FieldThumbnailProps): ReactElement {
  const { width } = props;
  return (
    <View style={[styles.thumbnail, { width, height: width * HEIGHT_TO_WIDTH }]}>
      <Deferred>
        <ThumbnailDrawing {...props} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: RADIUS.sm, backgroundColor: FIXED_COLORS.apron },
});
