// expo-sqlite's async API over real SQLite. The sync API and exclusive transactions fail on web, so they are absent.
import path from 'node:path';
import Database from 'better-sqlite3';

export const sqlite = {
  folder: '',
  /** Runs before each call, with its SQL. It may throw to make the call fail. */
  onCall: (_sql, _values) => {},
};

// As on iOS, text ends at a NUL.
const bind = (value) =>
  typeof value === 'boolean'
    ? +value
    : typeof value === 'string' && value.includes('\0')
      ? value.split('\0')[0]
      : (value ?? null);

async function call(sql, values, work) {
  await null;
  sqlite.onCall(sql, values);
  try {
    return work();
  } catch (error) {
    throw new Error(`Call to function 'NativeDatabase' has been rejected: ${error.message}`);
  }
}

export async function openDatabaseAsync(name) {
  const db = await call('(open)', [], () => new Database(path.join(sqlite.folder, name)));
  // better-sqlite3 turns these on. A phone does not.
  db.pragma('foreign_keys = OFF');
  const statement =
    (method) =>
    (sql, values = []) =>
      call(sql, values, () => db.prepare(sql)[method](values.map(bind)) ?? null);
  const execAsync = (sql) => call(sql, [], () => void db.exec(sql));
  return {
    execAsync,
    runAsync: statement('run'),
    getFirstAsync: statement('get'),
    getAllAsync: statement('all'),
    closeAsync: async () => void db.close(),
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
