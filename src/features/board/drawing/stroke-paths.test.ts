import { createStroke, STROKE_KINDS, traceStroke } from '@/lacrosse/board';

import { buildStrokePaths } from './stroke-paths';

test.each(STROKE_KINDS)('a zero-length %s has a path without NaN', (kind) => {
  const stroke = createStroke({ id: 'stroke', kind, color: '#ffffff', step: 0 }, [
    { x: 5, y: 5 },
    { x: 5, y: 5 },
  ]);
  expect(JSON.stringify(buildStrokePaths(traceStroke(stroke), 10))).not.toContain('NaN');
});

test('the arrowhead follows the tangent at the end', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 100, y: 0 },
    { x: 100, y: 50 },
  ];
  expect(buildStrokePaths(points, 10).arrowhead).toBe('M100 50L105 40L95 40Z');
});
