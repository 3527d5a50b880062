import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Field, useProjection } from '@/components/field';
import { layout } from '@/components/layout-styles';
import {
  useDragGesture,
  useDragTrail,
  usePointerStyle,
  useTapGesture,
  type DragTrail,
} from '@/hooks/use-gestures';
import { useTranslator } from '@/hooks/use-language';
import type { Playback } from '@/hooks/use-playback';
import { useTeam } from '@/hooks/use-teams';
import {
  createPiece,
  createStroke,
  findTouchedItem,
  isStroke,
  resolveMotion,
  type BoardAction,
  type BoardContent,
  type BoardItem,
  type Frame,
} from '@/lacrosse/board';
import {
  clampToField,
  fitFrame,
  projectPoint,
  unprojectPoint,
  type Projection,
} from '@/lacrosse/field';
import type { Uniform } from '@/lacrosse/uniform';
import { subtractPoints, type Point, type Size } from '@/lib/geometry';

import { StaticPiece } from './drawing/PieceView';
import { PlayLayers } from './drawing/PlayLayers';
import { StrokeLayer, UnfinishedStroke } from './drawing/StrokeLayer';
import { getStrokeKind, type Tool } from './tools';

interface BoardSurfaceProps {
  size: Size;
  board: BoardContent;
  tool: Tool;
  color: string;
  playback: Playback;
  onAction: (action: BoardAction) => void;
}

/** Turns taps and drags into actions. Nothing is committed before release, so a gesture is one undo step. */
export function BoardSurface({
  size,
  board,
  tool,
  color,
  playback,
  onAction,
}: BoardSurfaceProps): ReactElement {
  const t = useTranslator();
  const { uniform } = useTeam();
  const { step, progress } = playback;
  const projection = useProjection(board, fitFrame(size, board.view), board.view);
  const { frames } = resolveMotion(board, board);
  const trail = useDragTrail();
  const [drag, setDrag] = useState<{ item?: BoardItem } | null>(null);
  const strokeKind = getStrokeKind(tool);

  const findItem = (pixel: Point): BoardItem | undefined =>
    findTouchedItem(board, step, frames[step], projection, pixel);
  const convertToField = (pixel: Point): Point => clampToField(unprojectPoint(projection, pixel));

  function handleTap(pixel: Point): void {
    playback.seekTo(step);
    const erasedItem = tool.name === 'erase' ? findItem(pixel) : undefined;
    if (erasedItem) onAction({ type: 'erase', itemId: erasedItem.id });
    if (tool.template)
      onAction({
        type: 'add',
        item: createPiece(randomUUID(), convertToField(pixel), { color, ...tool.template }),
      });
  }

  function handleLift(origin: Point): void {
    playback.seekTo(step);
    setDrag({ item: tool.name === 'move' ? findItem(origin) : undefined });
  }

  function handleRelease(points: Point[] | null): void {
    setDrag(null);
    if (!points) return;
    const [start, end] = [points[0], points[points.length - 1]];
    const movedItem = tool.name === 'move' ? findItem(start) : undefined;
    if (movedItem) {
      onAction({
        type: 'move',
        itemId: movedItem.id,
        step,
        offset: subtractPoints(unprojectPoint(projection, end), unprojectPoint(projection, start)),
      });
    } else if (strokeKind) {
      onAction({
        type: 'add',
        item: createStroke(
          { id: randomUUID(), kind: strokeKind, color, step },
          points.map(convertToField),
        ),
      });
    } else {
      handleTap(tool.template ? end : start);
    }
  }

  const dragGesture = useDragGesture({ trail, onLift: handleLift, onRelease: handleRelease });
  // Disabled during a drag, so that only one recogniser processes each move.
  const tapGesture = useTapGesture(handleTap, drag === null);
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={t('board.itemCount', { count: board.items.length })}
        testID="board-surface"
        style={styles.surface}
      >
        <Field projection={projection}>
          <PlayLayers
            play={board}
            frames={frames}
            step={step}
            projection={projection}
            uniform={uniform}
            progress={progress}
            hiddenId={drag?.item?.id}
          />
          {drag && strokeKind && (
            <UnfinishedStroke
              trail={trail}
              kind={strokeKind}
              color={color}
              projection={projection}
            />
          )}
          {drag?.item && (
            <MovedItem
              trail={trail}
              item={drag.item}
              frame={frames[step]}
              projection={projection}
              uniform={uniform}
            />
          )}
        </Field>
      </View>
    </GestureDetector>
  );
}

interface MovedItemProps {
  trail: DragTrail;
  item: BoardItem;
  frame: Frame;
  projection: Projection;
  uniform: Uniform;
}

function MovedItem({ trail, item, frame, projection, uniform }: MovedItemProps): ReactElement {
  const offsetStyle = usePointerStyle(trail, true);
  return (
    <Animated.View style={[layout.overlay, offsetStyle]}>
      {isStroke(item) ? (
        <StrokeLayer strokes={[item]} projection={projection} />
      ) : (
        <StaticPiece
          piece={item}
          fieldLength={projection.bounds.height}
          uniform={uniform}
          {...projectPoint(projection, frame.startPositions[item.id])}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', marginVertical: 'auto' },
});
