import { createPiece, createPlayerTemplate } from '@/lacrosse/board';
import { buildPlayer, matchViolation, MENS_FULL_FIELD } from '@test/support/builders';
import {
  addResult,
  buildBoard,
  buildContext,
  fillLineup,
  openTestDatabase,
} from '@test/support/database';

import { saveGameReview } from './appearances';
import { listSavedBoards, saveBoard } from './boards';
import { readWorkingLineup } from './lineups';
import { archivePlayers, listPlayers, removePlayer, restorePlayer, savePlayers } from './players';

test('a second active player cannot take a number', async () => {
  const { run } = await openTestDatabase();
  await expect(
    run(savePlayers, 'team', [{ ...buildPlayer(7), id: 'other' }], buildContext()),
  ).rejects.toEqual(matchViolation('numberTaken'));
});

test('a player without history is deleted, and leaves lineups', async () => {
  const { run } = await openTestDatabase('G');
  await fillLineup(run);
  await run(removePlayer, 'p1', buildContext());
  expect(await run(listPlayers, 'team')).toEqual([]);
  expect((await run(readWorkingLineup, { id: 'team', ...MENS_FULL_FIELD })).assignments).toEqual(
    {},
  );
});

test('a player with one rating is archived, and leaves lineups', async () => {
  const { run } = await openTestDatabase('G');
  await fillLineup(run);
  await addResult(run, 'game', 1, 0);
  await run(saveGameReview, 'game', { notes: '', appearances: [{ playerId: 'p1', rating: 7 }] });
  await run(removePlayer, 'p1', buildContext());
  expect(await run(listPlayers, 'team')).toMatchObject([{ archived: true }]);
  expect((await run(readWorkingLineup, { id: 'team', ...MENS_FULL_FIELD })).assignments).toEqual(
    {},
  );
});

test('a returning player whose number was given away gets a free one', async () => {
  const { run } = await openTestDatabase('G');
  await run(archivePlayers, ['p1'], new Date());
  await run(savePlayers, 'team', [{ ...buildPlayer(1), id: 'successor' }], buildContext());
  expect(await run(restorePlayer, 'p1', buildContext())).toMatchObject({ number: 2 });
});

test("a deleted player's token keeps its label and loses its link", async () => {
  const { run } = await openTestDatabase();
  await run(
    saveBoard,
    'team',
    buildBoard('board', [
      createPiece('token', { x: 0, y: 0 }, createPlayerTemplate(buildPlayer(7))),
    ]),
    buildContext(),
  );
  await run(removePlayer, 'p7', buildContext());
  expect(await run(listSavedBoards, 'team')).toMatchObject([
    { items: [{ label: '7', playerId: null }] },
  ]);
});
