import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/services';

export type Session = SqliteRemoteDatabase;
export type Operation<Result> = (session: Session) => Promise<Result>;

export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which is rolled back if it throws. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  /**
   * Like `write`, but checks all foreign keys once, before the commit, and runs no ON DELETE
   * actions. SQLite can then empty and fill a table without a lookup per row.
   */
  writeInBulk<Result>(operation: Operation<Result>): Promise<Result>;
}

/** Created before the first attempt of a write and reused by its retries. */
export interface WriteContext {
  /** A new unique id. */
  id: string;
  now: Date;
}

/** Serialises all operations: on one connection, overlapping transactions would interleave. */
export function createDatabase(connection: SqlConnection): Database {
  const session = drizzle(async (sql, params: SqlValue[]) => ({
    rows: await connection.execute(sql, params),
  }));
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: Operation<Result>): Promise<Result> {
    const result = queueTail.then(() => operation(session));
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    await connection.execute('begin', []);
    try {
      const result = await operation(session);
      await connection.execute('commit', []);
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await connection.execute('rollback', []).catch(() => undefined);
      throw error;
    }
  }

  async function runBulkTransaction<Result>(operation: Operation<Result>): Promise<Result> {
    // This pragma has no effect inside a transaction.
    await connection.execute('pragma foreign_keys = off', []);
    try {
      return await runTransaction(async () => {
        const result = await operation(session);
        const [violation] = await connection.execute('pragma foreign_key_check', []);
        if (violation) throw new Error(`Foreign key violation in table "${violation[0]}"`);
        return result;
      });
    } finally {
      await connection.execute('pragma foreign_keys = on', []);
    }
  }

  return {
    read: enqueueOperation,
    write: (operation) => enqueueOperation(() => runTransaction(operation)),
    writeInBulk: (operation) => enqueueOperation(() => runBulkTransaction(operation)),
  };
}
