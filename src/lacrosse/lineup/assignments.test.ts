import fc from 'fast-check';

import { buildPlayer, buildRoster, MENS_FULL_FIELD } from '@test/support/builders';

import { changeFormation, countEmptySlots, listBenchPlayers, movePlayer } from './assignments';
import { buildAutoAssignments } from './auto-lineup';
import { BUILT_IN_FORMATIONS, listBuiltInFormations } from './formations';

const [MENS_FORMATION] = listBuiltInFormations(MENS_FULL_FIELD);

function buildFormation(roles) {
  return { ...MENS_FULL_FIELD, slots: [...roles].map((role) => ({ key: role, role })) };
}

describe('Auto', () => {
  test('makes every position match before any fallback', () => {
    expect(
      buildAutoAssignments(buildFormation('AM'), [
        buildPlayer(1, 'M', 80),
        buildPlayer(2, 'D', 70),
      ]),
    ).toEqual({ M: 'p1', A: 'p2' });
  });

  test('chooses the goalie with the highest defense plus agility', () => {
    const players = [
      buildPlayer(1, 'G', 80),
      buildPlayer(2, 'G', 40, { defense: 85, agility: 85 }),
    ];
    expect(buildAutoAssignments(buildFormation('G'), players)).toEqual({ G: 'p2' });
  });

  test('breaks a tie between goalies by overall', () => {
    expect(
      buildAutoAssignments(buildFormation('G'), [
        buildPlayer(1, 'G'),
        buildPlayer(2, 'G', 50, { speed: 90 }),
      ]),
    ).toEqual({ G: 'p2' });
  });

  test('breaks any other tie by the lower number', () => {
    expect(
      buildAutoAssignments(buildFormation('A'), [buildPlayer(9, 'A'), buildPlayer(4, 'A')]),
    ).toEqual({ A: 'p4' });
  });

  test('uses a spare goalie as a fallback', () => {
    const assignments = buildAutoAssignments(MENS_FORMATION, buildRoster('GGAAMMDD'));
    expect(countEmptySlots({ formation: MENS_FORMATION, assignments })).toBe(2);
  });

  test('fills the goal last when the roster has no goalie', () => {
    expect(
      buildAutoAssignments(buildFormation('GA'), [
        buildPlayer(1, 'D', 90),
        buildPlayer(2, 'D', 40),
      ]),
    ).toEqual({ A: 'p1', G: 'p2' });
  });

  test('matches every outfield position in Sixes', () => {
    const formation = { ...buildFormation('M'), format: 'sixes' };
    expect(
      buildAutoAssignments(formation, [
        buildPlayer(1, 'M', 40),
        buildPlayer(2, 'D', 70),
        buildPlayer(3, 'G', 99),
      ]),
    ).toEqual({ M: 'p2' });
  });
});

test.each([
  ['a slot to a slot swaps', 'p1', 'M', { A: 'p2', M: 'p1' }],
  ['the bench to a slot benches the occupant', 'p3', 'M', { A: 'p1', M: 'p3' }],
  ['a slot to the bench empties it', 'p1', null, { M: 'p2' }],
])('a move from %s', (_description, playerId, targetKey, expected) => {
  expect(movePlayer({ A: 'p1', M: 'p2' }, playerId, targetKey)).toEqual(expected);
});

test('a change of formation reassigns by role and benches the rest', () => {
  const lineup = { formation: buildFormation('AM'), assignments: { A: 'p1', M: 'p2' } };
  expect(changeFormation(lineup, buildFormation('MD')).assignments).toEqual({ M: 'p2' });
});

test('no sequence of moves, Auto and formation changes duplicates or loses a player', () => {
  const players = buildRoster('GGAAAAMMMMDDDD');
  const operation = fc.oneof(
    fc
      .tuple(fc.constantFrom(...players), fc.nat(13))
      .map(([player, slotIndex]) => ({ formation, assignments }) => ({
        formation,
        assignments: movePlayer(assignments, player.id, formation.slots[slotIndex]?.key ?? null),
      })),
    fc.constant(({ formation }) => ({
      formation,
      assignments: buildAutoAssignments(formation, players),
    })),
    fc
      .constantFrom(...BUILT_IN_FORMATIONS)
      .map((formation) => (lineup) => changeFormation(lineup, formation)),
  );
  fc.assert(
    fc.property(fc.array(operation, { maxLength: 40, size: 'max' }), (operations) => {
      const { formation, assignments } = operations.reduce(
        (lineup, applyOperation) => applyOperation(lineup),
        { formation: MENS_FORMATION, assignments: {} },
      );
      const placedIds = formation.slots.flatMap(({ key }) => assignments[key] ?? []);
      const benchIds = listBenchPlayers(assignments, players).map(({ id }) => id);
      expect([...placedIds, ...benchIds].sort()).toEqual(players.map(({ id }) => id).sort());
    }),
  );
});
