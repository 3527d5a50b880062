import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { GraphicText, Jersey } from '@/components/field';
import { FIXED_COLORS, INK_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTrackStyle } from '@/hooks/use-playback';
import { PIECE_DIAMETERS, type Piece } from '@/lacrosse/board';
import type { Uniform } from '@/lacrosse/uniform';
import type { Point } from '@/lib/geometry';
import { estimateTextWidth } from '@/lib/text';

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

export function MovingPiece({
  progress,
  track,
  ...props
}: PieceProps & { progress: SharedValue<number>; track: Point[][] }): ReactElement {
  const trackStyle = useTrackStyle(progress, track);
  return (
    <Animated.View
      testID={props.testID}
      style={[styles.piece, getPieceFrame(props.piece, props.fieldLength), trackStyle]}
    >
      <PieceShape {...props} />
    </Animated.View>
  );
}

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
