import { clamp, range, sum } from 'es-toolkit/math';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function measureDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the index of the candidate nearest to `point`, or -1 if none is within `maxDistance`. */
export function findNearestIndex(point: Point, candidates: Point[], maxDistance: number): number {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = maxDistance;
  for (let index = 0; index < candidates.length; index += 1) {
    const distance = measureDistance(point, candidates[index]);
    if (distance <= nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** Returns SVG path data. An empty `points` gives a valid path that draws nothing. */
export function buildPolylinePath(points: Point[]): string {
  'worklet';
  if (points.length === 0) return 'M0 0';
  return `M${points.map((point) => `${Math.round(point.x * 10) / 10} ${Math.round(point.y * 10) / 10}`).join('L')}`;
}

function measureSegments(points: Point[]): number[] {
  return points.slice(1).map((point, index) => measureDistance(points[index], point));
}

export function measurePolyline(points: Point[]): number {
  return sum(measureSegments(points));
}

function measureDistanceToSegment(point: Point, start: Point, end: Point): number {
  const segment = subtractPoints(end, start);
  const offset = subtractPoints(point, start);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  if (squaredLength === 0) return measureDistance(point, start);
  const fraction = clamp((offset.x * segment.x + offset.y * segment.y) / squaredLength, 0, 1);
  return measureDistance(point, interpolatePoint(start, end, fraction));
}

export function measureDistanceToPolyline(point: Point, points: Point[]): number {
  return Math.min(
    ...points.map((start, index) =>
      measureDistanceToSegment(point, start, points[index + 1] ?? start),
    ),
  );
}

/** Returns `pointCount` equidistant points along the polyline, both endpoints included. */
export function resamplePolyline(points: Point[], pointCount: number): Point[] {
  const segmentLengths = measureSegments(points);
  const spacing = sum(segmentLengths) / (pointCount - 1);
  return range(pointCount).map((sampleIndex) => {
    let remaining = spacing * sampleIndex;
    for (const [index, length] of segmentLengths.entries()) {
      if (remaining < length)
        return interpolatePoint(points[index], points[index + 1], remaining / length);
      remaining -= length;
    }
    return points[points.length - 1];
  });
}

/** Chaikin corner cutting. Preserves both endpoints and their tangents. */
export function smoothPolyline(points: Point[], iterationCount = 2): Point[] {
  if (iterationCount === 0 || points.length < 3) return points;
  const innerPoints = points
    .slice(1)
    .flatMap((end, index) =>
      [0.25, 0.75].map((fraction) => interpolatePoint(points[index], end, fraction)),
    );
  return smoothPolyline([points[0], ...innerPoints, points[points.length - 1]], iterationCount - 1);
}

/** Moves the endpoints to `start` and `end`, blending the displacement along the polyline. */
export function warpPolyline(points: Point[], start: Point, end: Point): Point[] {
  const lastIndex = points.length - 1;
  const startOffset = subtractPoints(start, points[0]);
  const endOffset = subtractPoints(end, points[lastIndex]);
  return points.map((point, index) =>
    addPoints(point, interpolatePoint(startOffset, endOffset, index / lastIndex)),
  );
}
