import fc from 'fast-check';

import {
  buildFileName,
  estimateTextWidth,
  formatPercentage,
  formatSignedNumber,
  truncateToWidth,
} from './text';

test.each([
  [1, 3, '33.3%'],
  [11, 16, '68.8%'],
  [0, 2, '0.0%'],
  [0, 0, '—'],
])('formats %i of %i as %s', (part, total, expected) => {
  expect(formatPercentage(part, total)).toBe(expected);
});

test.each([
  [-2, '\u22122'],
  [0, '0'],
  [3, '+3'],
])('formats the difference %i as %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

test.each([
  ['../../a/b\\c?d#e', 'a-b-c-d-e.png'],
  ['한빛 헤론스', '한빛-헤론스.png'],
  ['///', 'Stickside.png'],
])('builds a safe file name from %s', (title, expected) => {
  expect(buildFileName(title, 'png')).toBe(expected);
});

test('truncated text never exceeds maxWidth', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.integer({ min: 2, max: 20 }),
      (text, maxWidth) => {
        expect(estimateTextWidth(truncateToWidth(text, maxWidth))).toBeLessThanOrEqual(maxWidth);
      },
    ),
  );
});
