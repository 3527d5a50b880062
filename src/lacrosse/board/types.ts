import type { Point } from '@/lib/geometry';

import type { FieldView } from '../field';
import type { Variant } from '../formats';

export const STROKE_KINDS = ['arrow', 'line', 'curve', 'dashed'] as const;
export const PIECE_KINDS = ['cone', 'ball', 'token', 'text'] as const;
export const SIDES = ['ours', 'opponent'] as const;
export type StrokeKind = (typeof STROKE_KINDS)[number];
export type PieceKind = (typeof PIECE_KINDS)[number];
export type Side = (typeof SIDES)[number];

export const MAX_BOARD_ITEMS = 1000;
export const MAX_STEP_COUNT = 12;

/** Diameters as fractions of the field length. */
export const PIECE_DIAMETERS: Record<PieceKind, number> = {
  token: 0.058,
  cone: 0.04,
  ball: 0.024,
  text: 0.058,
};

export interface Stroke {
  id: string;
  kind: StrokeKind;
  /** Two endpoints, or the control points of a curve. */
  points: Point[];
  color: string;
  step: number;
  /** The token that runs along this stroke, or the ball that is passed along it. */
  actorId: string | null;
  /** The token that receives this pass. */
  receiverId: string | null;
}

/** A piece exists in every step. `points` holds its position in the first. */
export interface Piece {
  id: string;
  kind: PieceKind;
  points: [Point];
  color: string;
  label: string;
  side: Side;
  playerId: string | null;
}

export type BoardItem = Stroke | Piece;

/** The part of a board that undo and redo cover. */
export interface Play {
  items: BoardItem[];
  /** One entry per step, so its length is the step count. */
  captions: string[];
}

export interface BoardContent extends Variant, Play {
  name: string;
  view: FieldView;
}

export interface SavedBoard extends BoardContent {
  id: string;
}

/** The board that is open in the editor. */
export interface BoardDraft extends BoardContent {
  /** The saved board that this draft edits, if any. */
  boardId: string | null;
  hasUnsavedChanges: boolean;
}

export const EMPTY_PLAY: Play = { items: [], captions: [''] };

export function isStroke(item: BoardItem): item is Stroke {
  return 'step' in item;
}

export function listPieces(play: Play): Piece[] {
  return play.items.filter((item): item is Piece => !isStroke(item));
}

export function listStrokes(play: Play, step: number): Stroke[] {
  return play.items.filter(isStroke).filter((stroke) => stroke.step === step);
}
