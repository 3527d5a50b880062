import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DraggedItem, findNearestSlot, SlotField, Token, useProjection } from '@/components/field';
import { playHaptic } from '@/hooks/haptics';
import { useDragGesture, useDragTrail } from '@/hooks/use-gestures';
import { useTeam } from '@/hooks/use-teams';
import { clampToField, TOKEN_DIMENSIONS, unprojectPoint } from '@/lacrosse/field';
import type { Formation, Slot } from '@/lacrosse/lineup';
import type { Point, Size } from '@/lib/geometry';

interface BuilderFieldProps {
  size: Size;
  formation: Formation;
  selectedKey: string;
  onSelect: (slotKey: string) => void;
  onMove: (slotKey: string, point: Point) => void;
}

/** A marker moves by dragging it, or by selecting it and then tapping the turf. */
export function BuilderField({
  size,
  formation,
  selectedKey,
  onSelect,
  onMove,
}: BuilderFieldProps): ReactElement {
  const { uniform } = useTeam();
  const projection = useProjection(formation, size);
  const trail = useDragTrail();
  const [liftedSlot, setLiftedSlot] = useState<Slot>();
  const fieldLength = projection.bounds.height;

  function moveSlot(slotKey: string, pixel: Point): void {
    onSelect(slotKey);
    onMove(slotKey, clampToField(unprojectPoint(projection, pixel)));
    playHaptic('confirm');
  }

  const drag = useDragGesture({
    trail,
    onLift: (origin) => setLiftedSlot(findNearestSlot(projection, formation.slots, origin)),
    onRelease: (points) => {
      setLiftedSlot(undefined);
      const slot = points && findNearestSlot(projection, formation.slots, points[0]);
      if (slot) moveSlot(slot.key, points[points.length - 1]);
    },
  });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} testID="builder-field">
        <SlotField
          projection={projection}
          formation={formation}
          assignments={{}}
          players={[]}
          uniform={uniform}
          selectedKey={selectedKey}
          liftedKey={liftedSlot?.key}
          onPressSlot={({ key }) => onSelect(key)}
          onPressTurf={(pixel) => moveSlot(selectedKey, pixel)}
        />
        {liftedSlot && (
          <DraggedItem trail={trail} size={TOKEN_DIMENSIONS.jersey * fieldLength}>
            <Token fieldLength={fieldLength} uniform={uniform} role={liftedSlot.role} />
          </DraggedItem>
        )}
      </View>
    </GestureDetector>
  );
}
