import { clamp } from 'es-toolkit/math';

import type { Point, Size } from '@/lib/geometry';

import type { Variant } from '../formats';
import { getFieldGeometry, type FieldGeometry } from './geometry';

export const FIELD_VIEWS = ['full', 'attackHalf', 'defenseHalf'] as const;
export type FieldView = (typeof FIELD_VIEWS)[number];

/** Dimensions of a lineup token as fractions of the field length, so that tokens scale with it. */
export const TOKEN_DIMENSIONS = { jersey: 0.072, labelWidth: 0.135, labelHeight: 0.033 };

/** Width over height. A half view is zoomed in, and crops the outer edges of a wide field. */
const FRAME_ASPECT_RATIOS: Record<FieldView, number> = {
  full: 2 / 3,
  attackHalf: 0.92,
  defenseHalf: 0.92,
};
const APRON_FRACTION = 0.02;
const HALF_VIEW_FRACTION = 0.59;

/** Maps field coordinates (0–1 between the boundary lines, attacking the top) to pixels. */
export interface Projection {
  geometry: FieldGeometry;
  viewport: Size;
  /** Pixel position of the top-left corner of the boundary. */
  origin: Point;
  /** Pixel size of the area inside the boundary. */
  bounds: Size;
}

/** Returns the largest frame for `view` that fits in `available`. */
export function fitFrame(available: Size, view: FieldView = 'full'): Size {
  const height = Math.min(available.height, available.width / FRAME_ASPECT_RATIOS[view]);
  return { width: height * FRAME_ASPECT_RATIOS[view], height };
}

export function createProjection(
  variant: Variant,
  viewport: Size,
  view: FieldView = 'full',
): Projection {
  const geometry = getFieldGeometry(variant);
  const apron = geometry.length * APRON_FRACTION;
  const frameLength = (geometry.length + 2 * apron) * (view === 'full' ? 1 : HALF_VIEW_FRACTION);
  const scale = fitFrame(viewport, view).height / frameLength;
  const bounds = { width: geometry.width * scale, height: geometry.length * scale };
  const originY = {
    full: (viewport.height - bounds.height) / 2,
    attackHalf: apron * scale,
    defenseHalf: viewport.height - bounds.height - apron * scale,
  }[view];
  return {
    geometry,
    viewport,
    bounds,
    origin: { x: (viewport.width - bounds.width) / 2, y: originY },
  };
}

export function projectPoint({ origin, bounds }: Projection, point: Point): Point {
  return { x: origin.x + point.x * bounds.width, y: origin.y + point.y * bounds.height };
}

export function clampToField(point: Point): Point {
  return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
}

/** The inverse of `projectPoint`. A pixel on the apron maps outside 0–1. */
export function unprojectPoint({ origin, bounds }: Projection, pixel: Point): Point {
  return { x: (pixel.x - origin.x) / bounds.width, y: (pixel.y - origin.y) / bounds.height };
}
