import type { Projection } from '@/lacrosse/field';
import {
  addPoints,
  buildPolylinePath,
  interpolatePoint,
  measureDistance,
  subtractPoints,
  type Point,
} from '@/lib/geometry';

export interface StrokePaths {
  line: string;
  /** A filled triangle. SVG markers are avoided because Android rejects their orientation. */
  arrowhead: string | null;
}

export function getStrokeWidth(projection: Projection): number {
  return projection.bounds.height * 0.006;
}

/** `points` are in pixels. The arrowhead follows the tangent at the last one. */
export function buildStrokePaths(points: Point[], arrowheadLength: number): StrokePaths {
  const tip = points[points.length - 1];
  const tangentIndex = points.findLastIndex(
    (point) => measureDistance(point, tip) > arrowheadLength,
  );
  if (arrowheadLength === 0 || tangentIndex === -1)
    return { line: buildPolylinePath(points), arrowhead: null };

  const base = interpolatePoint(
    tip,
    points[tangentIndex],
    arrowheadLength / measureDistance(tip, points[tangentIndex]),
  );
  const halfWidth = { x: (tip.y - base.y) / 2, y: (base.x - tip.x) / 2 };
  return {
    line: buildPolylinePath([...points.slice(0, tangentIndex + 1), base]),
    arrowhead: `${buildPolylinePath([tip, addPoints(base, halfWidth), subtractPoints(base, halfWidth)])}Z`,
  };
}
