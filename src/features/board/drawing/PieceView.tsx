import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { GraphicText, Jersey } from '@/components/field';
import { FIXED_COLORS, INK_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTrackStyle } from '@/hooks/use-playback';
import { PIECE_DIAMETERS, type Piece } from '@/lacrosse/board';
import { projectPoint, type Projection } from '@/lacrosse/field';
import type { Uniform } from '@/lacrosse/uniform';
import { resamplePolyline, type Point } from '@/lib/geometry';
import { estimateTextWidth } from '@/lib/text';

const TRACK_POINT_COUNT = 32;

interface PieceProps {
  piece: Piece;
  /** In pixels. */
  fieldLength: number;
  uniform: Uniform;
  testID?: string;
}

function getPieceFrame(
  { kind, label }: Piece,
  fieldLength: number,
  center: Point = { x: 0, y: 0 },
): ViewStyle {
  const height = PIECE_DIAMETERS[kind] * fieldLength;
  const width = kind === 'text' ? ((estimateTextWidth(label) * 1.1 + 1) * height) / 2 : height;
  return { width, height, left: center.x - width / 2, top: center.y - height / 2 };
}

function PieceShape({
  piece: { kind, side, label, color },
  fieldLength,
  uniform,
}: PieceProps): ReactElement {
  const size = PIECE_DIAMETERS[kind] * fieldLength;
  switch (kind) {
    case 'ball':
      return <View style={[styles.disc, styles.ball, { borderWidth: size / 8 }]} />;
    case 'cone':
      return (
        <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
          <Path
            d="M10 2H14L19 19H23V23H1V19H5Z"
            fill={FIXED_COLORS.cone}
            stroke={FIXED_COLORS.white}
            strokeLinejoin="round"
          />
        </Svg>
      );
    case 'text':
      return (
        <View
          style={{
            paddingHorizontal: size / 6,
            borderRadius: size / 6,
            backgroundColor:
              color === INK_COLORS.black ? FIXED_COLORS.white : FIXED_COLORS.fieldShade,
          }}
        >
          <GraphicText text={label} size={size / 2} color={color} />
        </View>
      );
    case 'token':
      return side === 'ours' ? (
        <Jersey uniform={uniform} size={size} label={label} />
      ) : (
        <View style={[styles.disc, styles.opponent, { borderWidth: size / 16 }]}>
          <GraphicText text={label} size={size * 0.42} isHeavy />
        </View>
      );
  }
}

/** `x` and `y` are in pixels. */
export const StaticPiece = memo(function StaticPiece({
  x,
  y,
  ...props
}: PieceProps & Point): ReactElement {
  return (
    <View
      testID={props.testID}
      style={[styles.piece, getPieceFrame(props.piece, props.fieldLength, { x, y })]}
    >
      <PieceShape {...props} />
    </View>
  );
});

interface MovingPieceProps extends PieceProps {
  progress: SharedValue<number>;
  projection: Projection;
  /** One per step, in field coordinates. */
  paths: Point[][];
}

/** Compares `paths` by value, because every edit of the board rebuilds them. */
function arePropsEqual(previous: MovingPieceProps, next: MovingPieceProps): boolean {
  return (
    shallow({ ...previous, paths: null }, { ...next, paths: null }) &&
    isEqual(previous.paths, next.paths)
  );
}

export const MovingPiece = memo(function MovingPiece({
  progress,
  projection,
  paths,
  ...props
}: MovingPieceProps): ReactElement {
  const track = paths.map((path) => {
    const pixels = path.map((point) => projectPoint(projection, point));
    return pixels.length > 2 ? resamplePolyline(pixels, TRACK_POINT_COUNT) : pixels;
  });
  const trackStyle = useTrackStyle(progress, track);
  return (
    <Animated.View
      testID={props.testID}
      style={[styles.piece, getPieceFrame(props.piece, props.fieldLength), trackStyle]}
    >
      <PieceShape {...props} />
    </Animated.View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  piece: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  ball: {
    width: '100%',
    height: '100%',
    borderColor: FIXED_COLORS.brandDark,
    backgroundColor: FIXED_COLORS.highlight,
  },
  opponent: {
    width: '84%',
    height: '84%',
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.opponent,
  },
});
