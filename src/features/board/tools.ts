import { INK_COLORS } from '@/constants/colors';
import { STROKE_KINDS, type PieceTemplate, type StrokeKind } from '@/lacrosse/board';

export type ToolName = 'move' | StrokeKind | 'cone' | 'ball' | 'erase' | 'token';

export interface Tool {
  name: ToolName;
  /** The piece that a tap places, for the cone, ball and token tools. */
  template?: PieceTemplate;
}

export type InkName = keyof typeof INK_COLORS;

export function getStrokeKind({ name }: Tool): StrokeKind | undefined {
  return STROKE_KINDS.find((kind) => kind === name);
}
