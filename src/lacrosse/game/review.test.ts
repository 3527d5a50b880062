import { buildEvent, buildGame, buildLog, buildRoster } from '@test/support/builders';

import { listAppearedPlayers } from './review';

test('a player appears by starting, having an event or having an appearance', () => {
  const appeared = listAppearedPlayers(
    buildGame({ starters: { G1: 'p1' } }),
    buildLog(buildEvent('goal', 'goal', 'p2')),
    [{ playerId: 'p3', rating: null }],
    buildRoster('GAMD'),
  );
  expect(appeared.map(({ id }) => id)).toEqual(['p1', 'p2', 'p3']);
});
