import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { G, Path, type PathProps } from 'react-native-svg';

import { layout } from '@/components/layout-styles';
import { useTrailPathProps, type DragTrail } from '@/hooks/use-gestures';
import { traceStroke, type Stroke, type StrokeKind } from '@/lacrosse/board';
import { projectPoint, type Projection } from '@/lacrosse/field';

import { buildStrokePaths, getStrokeWidth } from './stroke-paths';

function getLineProps(kind: StrokeKind, color: string, projection: Projection): PathProps {
  const strokeWidth = getStrokeWidth(projection);
  const strokeDasharray = kind === 'dashed' ? [strokeWidth * 2.5, strokeWidth * 2.5] : undefined;
  return {
    fill: 'none',
    stroke: color,
    strokeWidth,
    strokeDasharray,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

const StrokeShape = memo(function StrokeShape({
  stroke,
  projection,
  testID,
}: {
  stroke: Stroke;
  projection: Projection;
  testID?: string;
}): ReactElement {
  // A dashed line gets an arrowhead once it is a pass, to show its direction.
  const hasArrowhead =
    stroke.kind === 'arrow' || stroke.kind === 'curve' || stroke.actorId !== null;
  const points = traceStroke(stroke).map((point) => projectPoint(projection, point));
  const { line, arrowhead } = buildStrokePaths(
    points,
    hasArrowhead ? getStrokeWidth(projection) * 4.2 : 0,
  );
  return (
    <G testID={testID}>
      <Path d={line} {...getLineProps(stroke.kind, stroke.color, projection)} />
      {arrowhead && <Path d={arrowhead} fill={stroke.color} />}
    </G>
  );
});

interface StrokeLayerProps {
  strokes: Stroke[];
  projection: Projection;
  itemTestID?: string;
}

export function StrokeLayer({ strokes, projection, itemTestID }: StrokeLayerProps): ReactElement {
  return (
    <Svg {...projection.viewport} style={StyleSheet.absoluteFill} aria-hidden>
      {strokes.map((stroke) => (
        <StrokeShape key={stroke.id} stroke={stroke} projection={projection} testID={itemTestID} />
      ))}
    </Svg>
  );
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface UnfinishedStrokeProps {
  trail: DragTrail;
  kind: StrokeKind;
  color: string;
  projection: Projection;
}

/** Has a layer of its own, so that following the finger does not redraw the finished strokes. */
export function UnfinishedStroke({
  trail,
  kind,
  color,
  projection,
}: UnfinishedStrokeProps): ReactElement {
  const pathProps = useTrailPathProps(trail, kind !== 'curve');
  return (
    <View style={[layout.anchor, styles.ownLayer, projection.viewport]}>
      <Svg {...projection.viewport} aria-hidden>
        <AnimatedPath
          animatedProps={pathProps}
          testID="unfinished-stroke"
          {...getLineProps(kind, color, projection)}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Makes a browser composite the view separately, as a phone does with every view.
  ownLayer: { backfaceVisibility: 'hidden', overflow: 'hidden' },
});
