import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database, Session } from './connection';
import { seedDatabase } from './open';
import * as schema from './schema';
import { readSettings, updateSettings } from './settings';

/**
 * Empties `tables`, runs `populate`, and reseeds. Only the two paid flags are preserved.
 * Requires `writeInBulk`, in which the order of tables and rows does not matter.
 */
export async function replaceAllData(
  session: Session,
  populate?: () => Promise<void>,
  tables: SQLiteTable[] = Object.values(schema),
): Promise<void> {
  const { adsRemoved, premium } = await readSettings(session);
  for (const table of tables) await session.delete(table);
  await populate?.();
  await seedDatabase(session);
  await updateSettings(session, { adsRemoved, premium });
}

/** Rewrites the database file so that no deleted content remains in its free pages or its log. */
export async function compactDatabase(database: Database): Promise<void> {
  // VACUUM cannot run inside the transaction that `write` opens.
  await database.read(async (session) => {
    await session.run(sql`vacuum`);
    await session.run(sql`pragma wal_checkpoint(truncate)`);
  });
}
