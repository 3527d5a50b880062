import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { DatabaseService, SqlConnection, SqlValue } from '@/services';

const DATABASE_NAME = 'stickside.db';
const STATEMENT_CACHE_SIZE = 100;

function createConnection(database: SQLiteDatabase): SqlConnection {
  // Reusing a prepared statement saves two of the five asynchronous native calls per query.
  const statements = new Map<string, SQLiteStatement>();

  async function evictStatement(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // Finalizing repeats the statement's last error, with a less specific message.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  return {
    async execute(sql, params) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      if (statements.size > STATEMENT_CACHE_SIZE) await evictStatement([...statements.keys()][0]);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        const rows = await result.getAllAsync();
        // Some pragmas take effect when they are prepared, so a cached one might do nothing.
        if (sql.startsWith('pragma')) await evictStatement(sql);
        return rows;
      } catch (error) {
        await evictStatement(sql);
        throw error;
      }
    },
  };
}

export const deviceDatabase: DatabaseService = {
  async open() {
    return createConnection(await openDatabaseAsync(DATABASE_NAME));
  },
};
