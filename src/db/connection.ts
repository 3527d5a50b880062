import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/services';

export type Session = SqliteRemoteDatabase;
export type Operation<Result> = (session: Session) => Promise<Result>;

export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which is rolled back if it throws. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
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

  return {
    read: enqueueOperation,
    write: (operation) => enqueueOperation(() => runTransaction(operation)),
  };
}
