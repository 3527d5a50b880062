import { range } from 'es-toolkit/math';

import { listAssignedIds, listBuiltInFormations } from '@/lacrosse/lineup';
import { matchViolation, MENS_FULL_FIELD } from '@test/support/builders';
import { buildBoard, buildContext, fillLineup, openTestDatabase } from '@test/support/database';

import { listAllBoardNames, saveBoard } from './boards';
import { deleteCustomFormation, listCustomFormations, saveCustomFormation } from './formations';
import { listSavedLineups, readWorkingLineup, saveLineup, saveWorkingLineup } from './lineups';
import { updateSettings } from './settings';
import { updateTeam } from './teams';

const MENS_TEAM = { id: 'team', ...MENS_FULL_FIELD };
const buildCustomFormation = (id) => ({
  ...listBuiltInFormations(MENS_FULL_FIELD)[0],
  id,
  name: id,
  builtIn: false,
});

test('each mode keeps its own working lineup', async () => {
  const { run } = await openTestDatabase();
  const mensLineup = await fillLineup(run);
  const womensLineup = await run(readWorkingLineup, { ...MENS_TEAM, mode: 'women' });
  await run(
    saveWorkingLineup,
    'team',
    { ...womensLineup, assignments: { A1: 'p1' } },
    buildContext(),
  );
  expect((await run(readWorkingLineup, MENS_TEAM)).assignments).toEqual(mensLineup.assignments);
});

test('a change of format converts the working lineup but not a saved one', async () => {
  const { run } = await openTestDatabase();
  await run(
    saveLineup,
    'team',
    { ...(await fillLineup(run)), id: 'saved', name: 'Saved' },
    buildContext(),
  );
  await run(updateTeam, 'team', { name: 'Herons', format: '7v7', timing: null }, buildContext());
  expect(listAssignedIds((await run(readWorkingLineup, MENS_TEAM)).assignments)).toHaveLength(7);
  expect(await run(listSavedLineups, 'team')).toMatchObject([{ formation: { format: 'full' } }]);
});

test('a deleted formation leaves the list, and its lineups still open', async () => {
  const { run } = await openTestDatabase();
  const formation = buildCustomFormation('custom');
  await run(saveCustomFormation, formation);
  await run(
    saveLineup,
    'team',
    { id: 'saved', name: 'Saved', formation, assignments: { G1: 'p1' } },
    buildContext(),
  );
  await run(deleteCustomFormation, 'custom');
  expect(await run(listCustomFormations)).toEqual([]);
  expect(await run(listSavedLineups, 'team')).toMatchObject([
    { formation, assignments: { G1: 'p1' } },
  ]);
});

describe.each([
  [
    'formations',
    2,
    (run, id, replacedId) => run(saveCustomFormation, buildCustomFormation(id), replacedId),
    listCustomFormations,
  ],
  [
    'boards',
    3,
    (run, id, replacedId) => run(saveBoard, 'team', buildBoard(id), buildContext(), replacedId),
    listAllBoardNames,
  ],
])('at the free limit of %s', (_kind, limit, saveItem, listItems) => {
  let run;

  beforeEach(async () => {
    ({ run } = await openTestDatabase());
    for (const index of range(limit)) await saveItem(run, `item${index}`);
  });

  test('a new item is refused', async () => {
    await expect(saveItem(run, 'extra')).rejects.toEqual(matchViolation('freeLimit'));
  });

  test('a saved item still saves', async () => {
    await expect(saveItem(run, 'item0')).resolves.toBeUndefined();
  });

  test('a new item can replace a saved one', async () => {
    await saveItem(run, 'extra', 'item0');
    expect((await run(listItems)).map(({ id }) => id).sort()).toEqual([
      'extra',
      ...range(1, limit).map((index) => `item${index}`),
    ]);
  });

  test('Premium lifts the limit', async () => {
    await run(updateSettings, { premium: true });
    await saveItem(run, 'extra');
    expect(await run(listItems)).toHaveLength(limit + 1);
  });
});
