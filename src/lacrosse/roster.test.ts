import { range } from 'es-toolkit/math';

import { buildPlayer } from '@test/support/builders';

import { parseName, validateName } from './names';
import { calculateOverall, findFreeNumber, parseJerseyNumber } from './roster';

test('overall is the rounded mean of the six attributes', () => {
  expect(calculateOverall(buildPlayer(7, 'M', 60, { shooting: 90 }))).toBe(65);
});

test('defense and agility count double for a goalie, rounding half up', () => {
  expect(calculateOverall(buildPlayer(1, 'G', 60, { defense: 90, agility: 80 }))).toBe(73);
});

test.each([
  ['00', 0],
  ['99', 99],
  ['100', null],
  ['-1', null],
  ['7.5', null],
  ['', null],
])('parses the number "%s" as %s', (text, expected) => {
  expect(parseJerseyNumber(text)).toBe(expected);
});

test.each([
  [[1, 2, 4], 3],
  [range(1, 100), 0],
  [range(100), null],
])('offers the lowest free number (case %#)', (usedNumbers, expected) => {
  expect(findFreeNumber(usedNumbers)).toBe(expected);
});

test('a name is trimmed and normalised to NFC', () => {
  expect(parseName(` ${'김민준'.normalize('NFD')} `)).toBe('김민준');
});

test.each([
  ['  ', 'nameRequired'],
  ['🥍'.repeat(40), null],
  ['한'.repeat(40).normalize('NFD'), null],
  ['a'.repeat(41), 'nameTooLong'],
])('name length counts code points (case %#)', (name, expected) => {
  expect(validateName(name)).toBe(expected);
});
