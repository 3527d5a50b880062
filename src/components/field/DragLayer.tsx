import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useNearestTargetStyle, usePointerStyle, type DragTrail } from '@/hooks/use-gestures';
import { projectPoint, TOKEN_DIMENSIONS, type Projection } from '@/lacrosse/field';
import type { Slot } from '@/lacrosse/lineup';

import { layout } from '../layout-styles';
import { getSlotReach } from './SlotField';

function getCenteredSquare(size: number): ViewStyle {
  return { width: size, height: size, left: -size / 2, top: -size / 2 };
}

/** Keeps `children`, a square of `size`, centred under the finger. */
export function DraggedItem({
  trail,
  size,
  children,
}: {
  trail: DragTrail;
  size: number;
  children: ReactNode;
}): ReactElement {
  return (
    <Animated.View
      testID="dragged-item"
      style={[layout.anchor, getCenteredSquare(size), usePointerStyle(trail)]}
    >
      {children}
    </Animated.View>
  );
}

/** Highlights the slot on which the dragged player would be dropped. */
export function DropTarget({
  trail,
  projection,
  slots,
}: {
  trail: DragTrail;
  projection: Projection;
  slots: Slot[];
}): ReactElement {
  const targets = slots.map((slot) => projectPoint(projection, slot));
  const targetStyle = useNearestTargetStyle(
    trail,
    targets,
    getSlotReach(projection),
    projection.viewport.height,
  );
  const size = TOKEN_DIMENSIONS.jersey * projection.bounds.height * 2.2;
  return (
    <Animated.View
      testID="drop-target"
      style={[layout.anchor, styles.target, getCenteredSquare(size), targetStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.highlight,
    backgroundColor: FIXED_COLORS.fieldTint,
  },
});
