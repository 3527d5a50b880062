import { buildPlayer, MENS_FULL_FIELD } from '@test/support/builders';
import { buildContext, fillLineup, openTestDatabase, populateTeam } from '@test/support/database';

import { createBackup } from './backup';
import { readWorkingLineup } from './lineups';
import { NewerDatabaseError, openDatabase } from './open';
import { listPlayers, savePlayers } from './players';
import { replaceAllData } from './reset';
import { readSettings, updateSettings } from './settings';
import { listTeams } from './teams';

test('a database from a newer version is refused and left unchanged', async () => {
  const { connection, run } = await openTestDatabase();
  await connection.execute('pragma user_version = 999', []);
  await expect(openDatabase(connection)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await run(listTeams)).toHaveLength(1);
});

test('a launch corrects a built-in formation without losing the lineups that use it', async () => {
  const { connection, run } = await openTestDatabase();
  const lineup = await fillLineup(run);
  await connection.execute("update formations set name = 'Outdated'", []);
  await openDatabase(connection);
  expect(await run(readWorkingLineup, { id: 'team', ...MENS_FULL_FIELD })).toMatchObject(lineup);
});

test('of two overlapping transactions, only the failing one is rolled back', async () => {
  const { database, run } = await openTestDatabase('');
  const failing = database.write(async (session) => {
    await savePlayers(session, 'team', [buildPlayer(1)], buildContext());
    throw new Error('Injected error');
  });
  await Promise.allSettled([failing, run(savePlayers, 'team', [buildPlayer(2)], buildContext())]);
  expect(await run(listPlayers, 'team')).toMatchObject([{ number: 2 }]);
});

test.each([
  'number = 100',
  'number = 2',
  'speed = 0',
  "name = ''",
  "position = 'X'",
  "teamId = 'missing'",
])('the schema rejects a player with %s', async (assignment) => {
  const { connection } = await openTestDatabase();
  await expect(
    connection.execute(`update players set ${assignment} where id = 'p1'`, []),
  ).rejects.toThrow(/constraint failed/);
});

test('deleting all data keeps only the paid flags and the built-in formations', async () => {
  const { run, runInBulk } = await openTestDatabase();
  await populateTeam(run, 'team');
  await run(updateSettings, { premium: true, adsRemoved: true, language: 'ko' });
  await runInBulk(replaceAllData);
  const { tables } = JSON.parse(await run(createBackup, new Date()));
  expect(Object.keys(tables).filter((name) => tables[name].rows.length > 0)).toEqual([
    'settings',
    'formations',
  ]);
  expect(await run(readSettings)).toMatchObject({
    premium: true,
    adsRemoved: true,
    language: null,
  });
});
