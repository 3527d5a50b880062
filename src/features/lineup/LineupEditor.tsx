import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  DraggedItem,
  DropTarget,
  FieldArea,
  findNearestSlot,
  Jersey,
  SlotField,
  useProjection,
} from '@/components/field';
import { layout } from '@/components/layout-styles';
import { useDragGesture, useDragTrail } from '@/hooks/use-gestures';
import { useLineupMoves } from '@/hooks/use-lineup-moves';
import { findSlotKey, listBenchPlayers, type Assignments, type Lineup } from '@/lacrosse/lineup';
import type { Player } from '@/lacrosse/roster';
import type { Uniform } from '@/lacrosse/uniform';
import { findById } from '@/lib/collections';
import type { Point, Size } from '@/lib/geometry';

import { Bench, BENCH_HEIGHT } from './Bench';

const DRAGGED_JERSEY_SIZE = 56;

interface LineupEditorProps {
  lineup: Lineup;
  roster: Player[];
  uniform: Uniform;
  onChange: (assignments: Assignments) => void;
}

/** The field above the bench. Drags from either report positions in the field's pixels. */
export function LineupEditor(props: LineupEditorProps): ReactElement {
  return <FieldArea>{(size) => <MeasuredEditor {...props} size={size} />}</FieldArea>;
}

function MeasuredEditor({
  lineup,
  roster,
  uniform,
  onChange,
  size,
}: LineupEditorProps & { size: Size }): ReactElement {
  const { formation, assignments } = lineup;
  const fieldHeight = size.height - BENCH_HEIGHT;
  const projection = useProjection(formation, { width: size.width, height: fieldHeight });
  const moves = useLineupMoves(assignments, onChange);
  const trail = useDragTrail();
  const liftedPlayer = findById(roster, moves.liftedId);

  function findPlacedId(pixel: Point): string | undefined {
    const slot = findNearestSlot(
      projection,
      formation.slots.filter(({ key }) => assignments[key]),
      pixel,
    );
    return slot && assignments[slot.key];
  }

  /** `pixel` is undefined for a cancelled drag. */
  function dropPlayer(playerId: string | undefined, pixel: Point | undefined): void {
    moves.liftPlayer(undefined);
    if (!playerId || !pixel) return;
    const slot = findNearestSlot(projection, formation.slots, pixel);
    if (pixel.y > fieldHeight) moves.commitMove(playerId, null);
    else if (slot) moves.commitMove(playerId, slot.key);
  }

  const fieldDrag = useDragGesture({
    trail,
    onLift: (origin) => moves.liftPlayer(findPlacedId(origin)),
    onRelease: (points) => dropPlayer(points ? findPlacedId(points[0]) : undefined, points?.at(-1)),
  });

  return (
    <>
      <GestureDetector gesture={fieldDrag}>
        <View collapsable={false} testID="lineup-field" style={layout.fill}>
          <SlotField
            hasMarkingIDs
            projection={projection}
            formation={formation}
            assignments={assignments}
            players={roster}
            uniform={uniform}
            selectedKey={moves.selection.slotKey}
            liftedKey={liftedPlayer && findSlotKey(assignments, liftedPlayer.id)}
            onPressSlot={({ key }) =>
              moves.pressTarget({ slotKey: key, playerId: assignments[key] })
            }
          />
        </View>
      </GestureDetector>
      <Bench
        players={listBenchPlayers(assignments, roster)}
        isRosterEmpty={roster.length === 0}
        uniform={uniform}
        top={fieldHeight}
        trail={trail}
        moves={moves}
        onDrop={dropPlayer}
      />
      {liftedPlayer && (
        <>
          <DropTarget trail={trail} projection={projection} slots={formation.slots} />
          <DraggedItem trail={trail} size={DRAGGED_JERSEY_SIZE}>
            <Jersey uniform={uniform} size={DRAGGED_JERSEY_SIZE} label={liftedPlayer.number} />
          </DraggedItem>
        </>
      )}
    </>
  );
}
