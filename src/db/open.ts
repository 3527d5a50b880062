import { sql } from 'drizzle-orm';

import type { SqlConnection } from '@/services';

import { createDatabase, type Database, type Session } from './connection';
import { seedFormations } from './formations';
import migrations from './migrations/statements.json';
import { settings } from './schema';

export class NewerDatabaseError extends Error {}

/** `user_version` holds the number of migrations applied. */
async function applyMigrations(session: Session): Promise<void> {
  const [[version]] = await session.values<[number]>(sql`pragma user_version`);
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `user_version=${version} exceeds the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) return;
  for (const statement of migrations.slice(version).flat()) await session.run(sql.raw(statement));
  await session.run(sql.raw(`pragma user_version = ${migrations.length}`));
}

export async function seedDatabase(session: Session): Promise<void> {
  await session.insert(settings).values({ id: 1 }).onConflictDoNothing();
  await seedFormations(session);
}

/** Migrates and seeds the database. On any failure it throws and leaves the file unchanged. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // Neither pragma has an effect inside a transaction.
  await connection.execute('pragma foreign_keys = on', []);
  await connection.execute('pragma journal_mode = wal', []);
  // 32 MB: a restore then keeps its pages in memory until the commit.
  await connection.execute('pragma cache_size = -32000', []);
  const database = createDatabase(connection);
  await database.write(async (session) => {
    await applyMigrations(session);
    await seedDatabase(session);
  });
  return database;
}
