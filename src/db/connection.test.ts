import { openTestDatabase } from '@test/support/database';

import { players, teams } from './schema';

const deleteTeams = (session) => session.delete(teams);

test('a bulk write that breaks a foreign key is rolled back', async () => {
  const { run, runInBulk } = await openTestDatabase();
  await expect(runInBulk(deleteTeams)).rejects.toThrow('Foreign key violation');
  expect(await run((session) => session.$count(teams))).toBe(1);
});

test('deletions cascade again after a failed bulk write', async () => {
  const { run, runInBulk } = await openTestDatabase();
  await runInBulk(deleteTeams).catch(() => undefined);
  await run(deleteTeams);
  expect(await run((session) => session.$count(players))).toBe(0);
});
