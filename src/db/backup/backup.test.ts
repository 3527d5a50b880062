import fc from 'fast-check';

import { createPiece } from '@/lacrosse/board';
import { RuleViolationError } from '@/lacrosse/rule-violation';
import { matchViolation } from '@test/support/builders';
import {
  addResult,
  buildBoard,
  buildContext,
  openTestConnection,
  openTestDatabase,
  populateTeam,
} from '@test/support/database';
import { generateMutations } from '@test/support/mutations';

import { saveBoard } from '../boards';
import { openDatabase } from '../open';
import { findRestorePointDate, readSettings, updateSettings } from '../settings';
import { readWorkspace } from '../workspace';
import { createBackup } from './create';
import { BACKUP_TABLES } from './format';
import { parseBackup } from './parse';
import { restoreBackup, undoRestore } from './restore';

const NOW = new Date(0);

/** Reads every table that SQLite knows, so a table that the backup omits fails the comparison. */
async function dumpTables(connection) {
  const names = (
    await connection.execute(
      "select name from sqlite_master where type = 'table' and name != 'restorePoints'",
      [],
    )
  ).flat();
  const entries = await Promise.all(
    names.map(async (name) => [
      name,
      await connection.execute(`select * from ${name} order by 1, 2`, []),
    ]),
  );
  return Object.fromEntries(entries);
}

async function openPopulatedDatabase() {
  const opened = await openTestDatabase('GDM');
  await populateTeam(opened.run, 'team');
  return { ...opened, text: await opened.run(createBackup, NOW) };
}

test('every table is backed up, and the test data has rows in each', async () => {
  const tables = await dumpTables((await openPopulatedDatabase()).connection);
  expect(BACKUP_TABLES.map(({ name }) => name).sort()).toEqual(Object.keys(tables).sort());
  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
});

test('backup then restore reproduces every table', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.constantFrom('null', '[1]', '007', '"; drop table teams; --'),
  );
  return fc.assert(
    fc.asyncProperty(text, fc.double({ min: 0, max: 1, noNaN: true }), async (label, x) => {
      const source = await openPopulatedDatabase();
      await addResult(source.run, 'extra', 2, 1, { opponent: label, notes: label });
      await source.run(
        saveBoard,
        'team',
        buildBoard('extra', [createPiece('text', { x, y: x }, { kind: 'text', label })]),
        buildContext(),
      );
      await source.run(updateSettings, { lastBackupAt: NOW.toISOString() });
      const target = await openTestDatabase();
      await target.runInBulk(restoreBackup, parseBackup(await source.run(createBackup, NOW)), NOW);
      expect(await dumpTables(target.connection)).toEqual(await dumpTables(source.connection));
    }),
    { numRuns: 15 },
  );
});

test('a restore keeps the paid flags of this device', async () => {
  const source = await openTestDatabase();
  await source.run(updateSettings, { premium: true });
  const { run, runInBulk } = await openTestDatabase();
  await run(updateSettings, { adsRemoved: true });
  await runInBulk(restoreBackup, parseBackup(await source.run(createBackup, NOW)), NOW);
  expect(await run(readSettings)).toMatchObject({ premium: false, adsRemoved: true });
});

test('a restore can be undone', async () => {
  const { connection, runInBulk } = await openTestDatabase();
  const expected = await dumpTables(connection);
  await runInBulk(restoreBackup, parseBackup((await openPopulatedDatabase()).text), NOW);
  await runInBulk(undoRestore);
  expect(await dumpTables(connection)).toEqual(expected);
});

test('a restore into an app without a team offers no undo', async () => {
  const database = await openDatabase(await openTestConnection());
  const backup = parseBackup((await openPopulatedDatabase()).text);
  await database.writeInBulk((session) => restoreBackup(session, backup, NOW));
  expect(await database.read(findRestorePointDate)).toBeNull();
});

test.each([
  ['another kind of file', () => 'Number,Name', 'notBackup'],
  ['other JSON', () => '{"version":1}', 'notBackup'],
  ['a truncated file', (text) => text.slice(0, 500), 'truncatedBackup'],
  ['a newer version', (text) => text.replace('"version":1', '"version":2'), 'newerBackup'],
  [
    'an invalid value',
    (text) => text.replace('"Player 1",1,"G"', '"Player 1",1,"X"'),
    'damagedBackup',
  ],
  ['a missing parent row', (text) => text.replace('["p1","team"', '["p0","team"'), 'damagedBackup'],
])('%s is refused with its cause', async (_description, damageText, expectedCode) => {
  const { text } = await openPopulatedDatabase();
  expect(() => parseBackup(damageText(text))).toThrow(matchViolation(expectedCode));
});

test('a backup that violates a constraint changes nothing', async () => {
  const { connection, runInBulk, text } = await openPopulatedDatabase();
  const expected = await dumpTables(connection);
  await expect(
    runInBulk(restoreBackup, parseBackup(text.replace('"Player 1",1,', '"Player 1",2,')), NOW),
  ).rejects.toEqual(matchViolation('damagedBackup'));
  expect(await dumpTables(connection)).toEqual(expected);
});

test('a mutated backup restores whole or changes nothing', async () => {
  const { connection, run, runInBulk, text } = await openPopulatedDatabase();
  const expected = await dumpTables(connection);
  await fc.assert(
    fc.asyncProperty(generateMutations(Buffer.from(text)), async (bytes) => {
      try {
        await runInBulk(restoreBackup, parseBackup(Buffer.from(bytes).toString()), NOW);
        expect((await run(readWorkspace)).active.players).toHaveLength(3);
        await runInBulk(undoRestore);
      } catch (error) {
        expect(error).toBeInstanceOf(RuleViolationError);
      }
      expect(await dumpTables(connection)).toEqual(expected);
    }),
  );
});
