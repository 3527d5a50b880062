import { minBy } from 'es-toolkit/array';

import { measureDistanceToPolyline, type Point } from '@/lib/geometry';
import { estimateTextWidth } from '@/lib/text';

import { projectPoint, type Projection } from '../field';
import type { Frame } from './motion';
import { traceStroke } from './strokes';
import {
  listPieces,
  listStrokes,
  PIECE_DIAMETERS,
  type BoardItem,
  type Piece,
  type Play,
} from './types';

const TOUCH_RADIUS = 22;

/** Zero on the piece. A text label is a horizontal capsule whose font size is its radius. */
function measureDistanceToPiece(
  pixel: Point,
  piece: Piece,
  center: Point,
  projection: Projection,
): number {
  const radius = (PIECE_DIAMETERS[piece.kind] * projection.bounds.height) / 2;
  const halfWidth = piece.kind === 'text' ? (estimateTextWidth(piece.label) * radius) / 2 : 0;
  const axis = [-halfWidth, halfWidth].map((offset) => ({ x: center.x + offset, y: center.y }));
  return Math.max(0, measureDistanceToPolyline(pixel, axis) - radius);
}

/** Returns the nearest visible item within a finger's radius of `pixel`, topmost first on a tie. */
export function findTouchedItem(
  play: Play,
  step: number,
  frame: Frame,
  projection: Projection,
  pixel: Point,
): BoardItem | undefined {
  const strokeHits = listStrokes(play, step).map((item) => {
    const polyline = traceStroke(item).map((point) => projectPoint(projection, point));
    return { item, distance: measureDistanceToPolyline(pixel, polyline) };
  });
  const pieceHits = sortByLayer(listPieces(play)).map((item) => {
    const center = projectPoint(projection, frame.startPositions[item.id]);
    return { item, distance: measureDistanceToPiece(pixel, item, center, projection) };
  });
  const hits = [...strokeHits, ...pieceHits].filter(({ distance }) => distance <= TOUCH_RADIUS);
  return minBy(hits.reverse(), ({ distance }) => distance)?.item;
}

/** Returns `pieces` in drawing order: balls are always on top. */
export function sortByLayer(pieces: Piece[]): Piece[] {
  return [
    ...pieces.filter(({ kind }) => kind !== 'ball'),
    ...pieces.filter(({ kind }) => kind === 'ball'),
  ];
}
