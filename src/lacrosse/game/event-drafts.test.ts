import { buildEvent, buildGame, buildLog, buildStamp } from '@test/support/builders';

import { changeKindAndPrefill, getLastEditablePeriod } from './event-drafts';

describe('with a goalie change between two goals of the same stamp', () => {
  const log = buildLog(
    buildEvent('before', 'goal', 'p7', buildStamp(2, 0)),
    buildEvent('change', 'goalie', 'p11', { ...buildStamp(2, 0), slotKey: 'G1' }),
    buildEvent('after', 'goal', 'p7', buildStamp(2, 0)),
  );

  test.each([
    ['the earlier goal', 'oppgoal', 'p1', log[0]],
    ['the later goal', 'save', 'p11', log[2]],
    ['a new event in the first period', 'save', 'p1', buildEvent('new', 'goal')],
    ['a save by p2', 'oppgoal', 'p2', buildEvent('new', 'save', 'p2')],
    ['the earlier goal', 'groundball', 'p7', log[0]],
  ])('changing %s to %s credits %s', (_description, kind, expectedId, draft) => {
    expect(changeKindAndPrefill(draft, kind, buildGame(), log).playerId).toBe(expectedId);
  });
});

test.each([
  ['live', 2, 1, 2],
  ['final', 2, 1, 5],
  ['final', 5, 1, 6],
  ['final', 4, 5, 6],
])(
  'a %s game in period %i with a goal in period %i is editable up to period %i',
  (status, period, goalPeriod, expected) => {
    const log = buildLog(buildEvent('goal', 'goal', 'p7', buildStamp(goalPeriod, 0)));
    expect(getLastEditablePeriod(buildGame({ status, period }), log)).toBe(expected);
  },
);
