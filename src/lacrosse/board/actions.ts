import { sortBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import { findById } from '@/lib/collections';
import { addPoints, warpPolyline, type Point } from '@/lib/geometry';

import type { Variant } from '../formats';
import { resolveMotion } from './motion';
import { roundPoint } from './strokes';
import {
  EMPTY_PLAY,
  isStroke,
  MAX_STEP_COUNT,
  type BoardItem,
  type Piece,
  type Play,
  type Side,
  type Stroke,
} from './types';

/** Each action is one undo step. */
export type BoardAction =
  | { type: 'add'; item: BoardItem }
  | { type: 'replaceTokens'; side: Side; tokens: Piece[] }
  | { type: 'move'; itemId: string; offset: Point; step: number }
  | { type: 'erase'; itemId: string }
  | { type: 'clear' }
  | { type: 'mirror' }
  | { type: 'addStep' }
  | { type: 'deleteStep'; step: number }
  | { type: 'setCaption'; step: number; caption: string };

function mapPoints(item: BoardItem, transform: (point: Point) => Point): BoardItem {
  const points = item.points.map((point) => roundPoint(transform(point)));
  return isStroke(item) ? { ...item, points } : { ...item, points: [points[0]] };
}

/** Limits `offset` so that every point stays on the field. */
function clampOffset(points: Point[], offset: Point): Point {
  const clampAxis = (axis: keyof Point): number => {
    const values = points.map((point) => point[axis]);
    return clamp(offset[axis], -Math.min(...values), 1 - Math.max(...values));
  };
  return { x: clampAxis('x'), y: clampAxis('y') };
}

function moveStrokeEnd(stroke: Stroke, offset: Point): Stroke {
  const end = stroke.points[stroke.points.length - 1];
  const points = warpPolyline(
    stroke.points,
    stroke.points[0],
    addPoints(end, clampOffset([end], offset)),
  );
  return { ...stroke, points, receiverId: null };
}

/** Returns the item to replace. In a later step, moving a piece moves the end of its last stroke. */
function moveItem(play: Play, item: BoardItem, offset: Point, step: number): BoardItem {
  const earlierStrokes = play.items
    .filter(isStroke)
    .filter((stroke) => stroke.actorId === item.id && stroke.step < step);
  const lastStroke = sortBy(earlierStrokes, ['step']).at(-1);
  if (lastStroke) return moveStrokeEnd(lastStroke, offset);
  const clampedOffset = clampOffset(item.points, offset);
  const moved = mapPoints(item, (point) => addPoints(point, clampedOffset));
  return isStroke(moved) ? { ...moved, actorId: null, receiverId: null } : moved;
}

function deleteStep({ items, captions }: Play, step: number): Play {
  return {
    captions: captions.filter((_, index) => index !== step),
    items: items
      .filter((item) => !isStroke(item) || item.step !== step)
      .map((item) =>
        isStroke(item) && item.step > step ? { ...item, step: item.step - 1 } : item,
      ),
  };
}

function reduceAction(play: Play, action: BoardAction): Play {
  const { items, captions } = play;
  switch (action.type) {
    case 'add':
      return { captions, items: [...items, action.item] };
    case 'replaceTokens':
      return {
        captions,
        items: [
          ...items.filter((item) => item.kind !== 'token' || item.side !== action.side),
          ...action.tokens,
        ],
      };
    case 'move': {
      const target = findById(items, action.itemId);
      if (!target) return play;
      const moved = moveItem(play, target, action.offset, action.step);
      return { captions, items: items.map((item) => (item.id === moved.id ? moved : item)) };
    }
    case 'erase':
      return findById(items, action.itemId)
        ? { captions, items: items.filter(({ id }) => id !== action.itemId) }
        : play;
    case 'clear':
      return isPlayEmpty(play) ? play : EMPTY_PLAY;
    case 'mirror':
      return {
        captions,
        items: items.map((item) => mapPoints(item, ({ x, y }) => ({ x: 1 - x, y }))),
      };
    case 'addStep':
      return captions.length < MAX_STEP_COUNT ? { items, captions: [...captions, ''] } : play;
    case 'deleteStep':
      return captions.length > 1 ? deleteStep(play, action.step) : play;
    case 'setCaption':
      return {
        items,
        captions: captions.map((caption, step) =>
          step === action.step ? action.caption : caption,
        ),
      };
  }
}

export function isPlayEmpty({ items, captions }: Play): boolean {
  return items.length === 0 && captions.length === 1 && captions[0] === '';
}

/** Returns `play` itself if `action` changes nothing. Its other fields are kept. */
export function applyBoardAction<Content extends Play>(
  play: Content,
  action: BoardAction,
  variant: Variant,
): Content {
  const result = reduceAction(play, action);

  return result === play ? play : { ...play, ...resolveMotion(result, variant).play };
}
