/** SVG path data in yards. */
export interface Marking {
  id: string;
  path: string;
  style: 'line' | 'tint' | 'goal';
}

export const YARDS_PER_METRE = 1 / 0.9144;

export function createLine(id: string, ...subpaths: string[]): Marking {
  return { id, path: subpaths.join(''), style: 'line' };
}

export function traceSegment(x1: number, y1: number, x2: number, y2: number): string {
  return `M${x1} ${y1}L${x2} ${y2}`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}`;
}

function traceFrontSemicircle(radius: number): string {
  return `M${-radius} 0A${radius} ${radius} 0 0 0 ${radius} 0`;
}

// The origin of every marking below is the centre of the goal line; +y points towards midfield.

const GOAL: Marking = { id: 'goal', path: 'M-1 0L1 0L0 -2.1Z', style: 'goal' };

export function buildCrease(radius: number): Marking[] {
  return [createLine('goal-circle', traceCircle(0, 0, radius)), GOAL];
}

/** The 8 m and 12 m distances are measured from the edge of the goal circle. */
export function buildWomensGoalArea(circleRadiusMetres: number): Marking[] {
  const circleRadius = circleRadiusMetres * YARDS_PER_METRE;
  const arcRadius = circleRadius + 8 * YARDS_PER_METRE;
  const fanRadius = circleRadius + 12 * YARDS_PER_METRE;
  // Intersection of the arc with its 45° side, y = x - circleRadius.
  const cornerX = (circleRadius + Math.sqrt(2 * arcRadius ** 2 - circleRadius ** 2)) / 2;
  const cornerY = cornerX - circleRadius;
  const hashes = [-3, -2, -1, 0, 1, 2, 3].map((index) => {
    const angle = (index * 4 * YARDS_PER_METRE) / arcRadius;
    const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
    // Longer than the regulation 0.3 m, which is under one point on a phone.
    const [inner, outer] = [arcRadius - 0.5, arcRadius + 0.5];
    return traceSegment(inner * sine, inner * cosine, outer * sine, outer * cosine);
  });
  return [
    { id: 'crease', path: `${traceFrontSemicircle(circleRadius)}Z`, style: 'tint' },
    createLine(
      'arc',
      traceSegment(-circleRadius, 0, -cornerX, cornerY),
      `A${arcRadius} ${arcRadius} 0 0 0 ${cornerX} ${cornerY}L${circleRadius} 0`,
    ),
    createLine(
      'fan',
      traceFrontSemicircle(fanRadius),
      traceSegment(-fanRadius, 0, -circleRadius, 0),
      traceSegment(circleRadius, 0, fanRadius, 0),
    ),
    createLine(
      'hashes',
      ...hashes,
      ...[-arcRadius, arcRadius].flatMap((x) => [
        traceSegment(x, -0.5, x, 0.5),
        traceCircle(x, -5, 0.15),
      ]),
    ),
    ...buildCrease(circleRadius),
  ];
}
