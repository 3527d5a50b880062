import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { projectPoint, traceCircle } from '@/lacrosse/field';
import type { Variant } from '@/lacrosse/formats';
import { buildPolylinePath, type Point } from '@/lib/geometry';

import { layout } from '../layout-styles';
import { Field } from './Field';
import { useProjection } from './use-projection';

interface FieldThumbnailProps {
  variant: Variant;
  width: number;
  /** In field coordinates, like `polylines`. */
  dots?: Point[];
  polylines?: Point[][];
}

export function FieldThumbnail({
  variant,
  width,
  dots = [],
  polylines = [],
}: FieldThumbnailProps): ReactElement {
  const projection = useProjection(variant, { width, height: width * 1.5 });
  const projectAll = (points: Point[]): Point[] =>
    points.map((point) => projectPoint(projection, point));
  return (
    <Field projection={projection} style={styles.thumbnail}>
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

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADIUS.sm },
});
