import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { projectPoint, TOKEN_DIMENSIONS, type Projection } from '@/lacrosse/field';
import type { Role } from '@/lacrosse/formats';
import { shortenName } from '@/lacrosse/names';
import type { PlayerDraft } from '@/lacrosse/roster';
import type { Uniform } from '@/lacrosse/uniform';
import type { Point } from '@/lib/geometry';

import { GraphicText } from './GraphicText';
import { Jersey } from './Jersey';

/** The box of a token, with the centre of its jersey at `point`. */
export function getTokenFrame(projection: Projection, point: Point): ViewStyle {
  const { x, y } = projectPoint(projection, point);
  const fieldLength = projection.bounds.height;
  const { jersey, labelWidth, labelHeight } = TOKEN_DIMENSIONS;
  return {
    position: 'absolute',
    alignItems: 'center',
    left: x - (labelWidth * fieldLength) / 2,
    top: y - (jersey * fieldLength) / 2,
    width: labelWidth * fieldLength,
    height: (jersey + labelHeight) * fieldLength,
  };
}

interface TokenProps {
  /** In pixels. */
  fieldLength: number;
  uniform: Uniform;
  role: Role;
  /** Undefined for an empty slot. */
  player?: PlayerDraft;
  /** Replaces the player's name. */
  caption?: string;
  isSelected?: boolean;
  isOutOfPosition?: boolean;
}

/** A jersey over a name, or a dashed circle with a role letter. */
export function Token({
  fieldLength,
  uniform,
  role,
  player,
  caption,
  isSelected,
  isOutOfPosition,
}: TokenProps): ReactElement {
  const size = TOKEN_DIMENSIONS.jersey * fieldLength;
  const fontSize = TOKEN_DIMENSIONS.labelHeight * fieldLength * 0.8;
  const nameWidthEm = (TOKEN_DIMENSIONS.labelWidth * fieldLength) / fontSize - 0.5;
  return (
    <>
      {isSelected && (
        <View
          style={[styles.selection, { width: size * 1.5, height: size * 1.5, top: -size / 4 }]}
        />
      )}
      {player ? (
        <>
          <Jersey uniform={uniform} size={size} label={player.number} />
          <View
            style={[styles.label, { paddingHorizontal: fontSize / 4, borderRadius: fontSize / 3 }]}
          >
            <GraphicText text={caption ?? shortenName(player.name, nameWidthEm)} size={fontSize} />
          </View>
        </>
      ) : (
        <View style={[styles.emptySlot, { width: size, height: size, borderWidth: size / 20 }]}>
          <GraphicText text={role} size={size * 0.44} isHeavy />
        </View>
      )}
      {isOutOfPosition && (
        <View
          testID="out-of-position"
          style={[styles.warning, { width: size * 0.46, height: size * 0.46, right: size * 0.2 }]}
        >
          <GraphicText text="!" size={size * 0.34} color={FIXED_COLORS.black} isHeavy />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.highlight,
    backgroundColor: FIXED_COLORS.fieldShade,
  },
  label: { backgroundColor: FIXED_COLORS.fieldShade },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderStyle: 'dashed',
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.apron,
  },
  warning: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.highlight,
  },
});
