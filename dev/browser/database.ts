import { deviceDatabase } from '@/device/database';
import type { DatabaseService, SqlConnection } from '@/services';

declare global {
  interface Window {
    /** Fault injection: the next statement whose SQL contains this text fails. */
    failNextStatement?: string;
  }
}

const LOCK_NAME = 'stickside-database';
/** After a reload, the previous page can hold the lock for a moment. */
const LOCK_TIMEOUT_MS = 3000;

let hasLock = false;

/** Only one tab can open the database file. The lock is held until the page unloads. */
function acquireTabLock(): Promise<void> {
  if (hasLock) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        hasLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(new Error('Stickside is open in another tab. Close that tab, then retry.')),
      );
  });
}

function addFaultInjection(connection: SqlConnection): SqlConnection {
  return {
    execute(sql, params) {
      if (!window.failNextStatement || !sql.includes(window.failNextStatement))
        return connection.execute(sql, params);
      window.failNextStatement = undefined;
      return Promise.reject(new Error('Injected I/O error'));
    },
  };
}

/** `sampleName` is the value of the `sample` URL parameter, or null if it is absent. */
export function createBrowserDatabase(sampleName: string | null): DatabaseService {
  return {
    async open() {
      await acquireTabLock();
      const connection = await deviceDatabase.open();
      if (sampleName !== null) await (await import('../sample')).loadSample(connection, sampleName);
      return addFaultInjection(connection);
    },
  };
}
