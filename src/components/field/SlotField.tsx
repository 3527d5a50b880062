import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { TOUCH_TARGET } from '@/constants/layout';
import { useTapGesture } from '@/hooks/use-gestures';
import { useTranslator } from '@/hooks/use-language';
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

interface SlotTokenProps extends Omit<ComponentProps<typeof Token>, 'fieldLength' | 'role'> {
  projection: Projection;
  slot: Slot;
  isLifted: boolean;
  onPress: (slot: Slot) => void;
}

const SlotToken = memo(function SlotToken({
  projection,
  slot,
  isLifted,
  onPress,
  ...token
}: SlotTokenProps): ReactElement {
  const t = useTranslator();
  const { player } = token;
  return (
    <Touchable
      aria-label={joinDetails(
        t(`roles.${slot.role}`),
        player
          ? formatPlayer({ ...player, name: joinDetails(token.caption, player.name) })
          : t('lineup.emptySlot'),
        token.isOutOfPosition && t('lineup.outOfPosition'),
        token.isSelected && t('common.selected'),
      )}
      onPress={() => onPress(slot)}
      testID={player ? `placed-${player.number}` : 'empty-slot'}
      style={[getTokenFrame(projection, slot), isLifted && styles.lifted]}
    >
      <Token fieldLength={projection.bounds.height} role={slot.role} {...token} />
    </Touchable>
  );
});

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
  const handlePress = useLatestCallback(onPressSlot);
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
        return (
          <SlotToken
            key={slot.key}
            projection={projection}
            slot={slot}
            player={player}
            uniform={uniform}
            caption={player && getCaption?.(player)}
            isSelected={slot.key === selectedKey}
            isLifted={slot.key === liftedKey}
            isOutOfPosition={player && isOutOfPosition(player, slot.role, formation)}
            onPress={handlePress}
          />
        );
      })}
    </Field>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.35 },
});
