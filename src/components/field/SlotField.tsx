import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '@/constants/layout';
import { useTapGesture } from '@/hooks/use-gestures';
import { projectPoint, type Projection } from '@/lacrosse/field';
import type { Variant } from '@/lacrosse/formats';
import type { Assignments, Slot } from '@/lacrosse/lineup';
import { formatPlayer, isOutOfPosition, type PlayerDraft } from '@/lacrosse/roster';
import type { Uniform } from '@/lacrosse/uniform';
import { findById } from '@/lib/collections';
import { findNearestIndex, type Point } from '@/lib/geometry';
import { joinDetails } from '@/lib/text';

import { Touchable } from '../Touchable';
import { Field } from './Field';
import { getTokenFrame, Token } from './Token';

/** The distance in pixels within which a touch takes the nearest slot. */
export function getSlotReach(projection: Projection): number {
  return Math.max(TOUCH_TARGET, projection.bounds.height * 0.1);
}

export function findNearestSlot(
  projection: Projection,
  slots: Slot[],
  pixel: Point,
): Slot | undefined {
  return slots[
    findNearestIndex(
      pixel,
      slots.map((slot) => projectPoint(projection, slot)),
      getSlotReach(projection),
    )
  ];
}

interface SlotFieldProps {
  projection: Projection;
  formation: Variant & { slots: Slot[] };
  assignments: Assignments;
  players: PlayerDraft[];
  uniform: Uniform;
  onPressSlot: (slot: Slot) => void;
  /** Receives a tap that is out of reach of every slot. */
  onPressTurf?: (pixel: Point) => void;
  selectedKey?: string;
  /** The slot whose token is being dragged. It stays as a faded marker of the origin. */
  liftedKey?: string;
  getCaption?: (player: PlayerDraft) => string;
  hasMarkingIDs?: boolean;
}

/** A field with one pressable token per slot. */
export function SlotField({
  projection,
  formation,
  assignments,
  players,
  uniform,
  onPressSlot,
  onPressTurf,
  selectedKey,
  liftedKey,
  getCaption,
  hasMarkingIDs,
}: SlotFieldProps): ReactElement {
  const { t } = useTranslation();
  const turfTap = useTapGesture((pixel) => {
    const slot = findNearestSlot(projection, formation.slots, pixel);
    if (slot) onPressSlot(slot);
    else onPressTurf?.(pixel);
  });

  return (
    <Field projection={projection} hasMarkingIDs={hasMarkingIDs}>
      <GestureDetector gesture={turfTap} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {formation.slots.map((slot) => {
        const player = findById(players, assignments[slot.key]);
        const isMisplaced = player && isOutOfPosition(player, slot.role, formation);
        const caption = player && getCaption?.(player);
        return (
          <Touchable
            key={slot.key}
            aria-label={joinDetails(
              t(`roles.${slot.role}`),
              player ? formatPlayer(player) : t('lineup.emptySlot'),
              caption,
              isMisplaced && t('lineup.outOfPosition'),
              slot.key === selectedKey && t('common.selected'),
            )}
            onPress={() => onPressSlot(slot)}
            testID={player ? `placed-${player.number}` : 'empty-slot'}
            style={[getTokenFrame(projection, slot), slot.key === liftedKey && styles.lifted]}
          >
            <Token
              fieldLength={projection.bounds.height}
              uniform={uniform}
              role={slot.role}
              player={player}
              caption={caption}
              isSelected={slot.key === selectedKey}
              isOutOfPosition={isMisplaced}
            />
          </Touchable>
        );
      })}
    </Field>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.35 },
});
