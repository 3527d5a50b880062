import { clamp, round } from 'es-toolkit/math';

import { measurePolyline, resamplePolyline, smoothPolyline, type Point } from '@/lib/geometry';

import type { Stroke } from './types';

const COORDINATE_DECIMALS = 4;
/** Distance between the control points of a curve, in field coordinates. */
const CONTROL_POINT_SPACING = 0.06;

export function roundPoint({ x, y }: Point): Point {
  return { x: round(x, COORDINATE_DECIMALS), y: round(y, COORDINATE_DECIMALS) };
}

/** Builds a stroke from the points of a drag, in field coordinates. */
export function createStroke(
  fields: Pick<Stroke, 'id' | 'kind' | 'color' | 'step'>,
  trail: Point[],
): Stroke {
  const pointCount =
    fields.kind === 'curve'
      ? clamp(Math.round(measurePolyline(trail) / CONTROL_POINT_SPACING), 5, 24)
      : 2;
  return {
    ...fields,
    points: resamplePolyline(trail, pointCount).map(roundPoint),
    actorId: null,
    receiverId: null,
  };
}

/** Returns the polyline that is drawn, hit-tested and animated for `stroke`. */
export function traceStroke(stroke: Stroke): Point[] {
  return smoothPolyline(stroke.points);
}
