import { uniq } from 'es-toolkit/array';

import { MENS_FULL_FIELD } from '@test/support/builders';

import { getFieldGeometry, TOKEN_DIMENSIONS } from '../field';
import { isSameVariant, listFormats, MODES } from '../formats';
import {
  BUILT_IN_FORMATIONS,
  countSlotsByRole,
  listBuiltInFormations,
  validateSlotRoles,
} from './formations';

const VARIANTS = MODES.flatMap((mode) => listFormats(mode).map((format) => ({ mode, format })));
const EXPECTED_SPLITS = {
  full: '3,3,3,1',
  '10v10': '3,3,3,1',
  '8v8': '2,3,2,1',
  '7v7': '2,2,2,1',
  '6v6': '2,1,2,1',
  sixes: '0,5,0,1',
  '4v4': '0,4,0,0',
};
const WOMENS_FULL_FIELD = { mode: 'women', format: 'full' };

test('full-field women have exactly ten formations of twelve slots', () => {
  expect(listBuiltInFormations(WOMENS_FULL_FIELD).map(({ slots }) => slots.length)).toEqual(
    Array(10).fill(12),
  );
});

test('full-field men have at least eight formations', () => {
  expect(listBuiltInFormations(MENS_FULL_FIELD).length).toBeGreaterThanOrEqual(8);
});

test.each(VARIANTS.filter((variant) => !isSameVariant(variant, WOMENS_FULL_FIELD)))(
  '$mode $format has two or more formations with its role split',
  (variant) => {
    const splits = listBuiltInFormations(variant).map(({ slots }) =>
      Object.values(countSlotsByRole(slots)).join(),
    );
    expect(splits.length).toBeGreaterThanOrEqual(2);
    expect(uniq(splits)).toEqual([EXPECTED_SPLITS[variant.format]]);
  },
);

// Tokens scale with the field, so this holds at every screen size.
test.each(BUILT_IN_FORMATIONS)('no tokens or names overlap in $id', (formation) => {
  const { width, length } = getFieldGeometry(formation);
  const { jersey, labelWidth, labelHeight } = TOKEN_DIMENSIONS;
  const isOverlapping = (first, second) =>
    (Math.abs(first.x - second.x) * width) / length < labelWidth &&
    Math.abs(first.y - second.y) < jersey + labelHeight;
  const overlaps = formation.slots.flatMap((slot, index) =>
    formation.slots
      .slice(index + 1)
      .filter((other) => isOverlapping(slot, other))
      .map((other) => `${slot.key}/${other.key}`),
  );
  expect(overlaps).toEqual([]);
});

test.each([
  [MENS_FULL_FIELD, 'A', 'mensSplit'],
  [WOMENS_FULL_FIELD, 'A', null],
  [WOMENS_FULL_FIELD, 'G', 'oneGoalie'],
  [{ mode: 'men', format: '4v4' }, 'G', 'noGoalie'],
])('in %j, changing a midfield slot to %s gives %s', (variant, role, expected) => {
  const slots = listBuiltInFormations(variant)[0].slots.map((slot) =>
    slot.key === 'M1' ? { ...slot, role } : slot,
  );
  expect(validateSlotRoles(slots, variant)).toBe(expected);
});
