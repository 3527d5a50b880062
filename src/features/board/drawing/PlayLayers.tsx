import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import {
  listPieces,
  listStrokes,
  sortByLayer,
  type BoardItem,
  type Frame,
  type Play,
} from '@/lacrosse/board';
import { projectPoint, type Projection } from '@/lacrosse/field';
import type { Uniform } from '@/lacrosse/uniform';

import { MovingPiece, StaticPiece } from './PieceView';
import { StrokeLayer } from './StrokeLayer';

interface PlayLayersProps {
  play: Play;
  frames: Frame[];
  step: number;
  projection: Projection;
  uniform: Uniform;
  /** Animates the pieces. Without it they stand at the start of `step`, as in a diagram. */
  progress?: SharedValue<number>;
  hiddenId?: string;
}

/** The strokes of one step, beneath all pieces. */
export function PlayLayers({
  play,
  frames,
  step,
  projection,
  uniform,
  progress,
  hiddenId,
}: PlayLayersProps): ReactElement {
  const isShown = ({ id }: BoardItem): boolean => id !== hiddenId;
  const testID = progress && 'board-item';
  const pieceProps = { fieldLength: projection.bounds.height, uniform, testID };

  return (
    // One container, so that a stroke being drawn beside it does not lay out every piece again.
    <View style={StyleSheet.absoluteFill}>
      <StrokeLayer
        strokes={listStrokes(play, step).filter(isShown)}
        projection={projection}
        itemTestID={testID}
      />
      {sortByLayer(listPieces(play))
        .filter(isShown)
        .map((piece) =>
          progress && frames.some(({ paths }) => paths[piece.id]) ? (
            <MovingPiece
              key={piece.id}
              piece={piece}
              progress={progress}
              projection={projection}
              paths={frames.map(
                ({ paths, startPositions }) => paths[piece.id] ?? [startPositions[piece.id]],
              )}
              {...pieceProps}
            />
          ) : (
            <StaticPiece
              key={piece.id}
              piece={piece}
              {...projectPoint(projection, frames[step].startPositions[piece.id])}
              {...pieceProps}
            />
          ),
        )}
    </View>
  );
}
