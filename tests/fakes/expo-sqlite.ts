// expo-sqlite's async API over real SQLite. The sync API and exclusive transactions fail on web, so they are absent.
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import type * as Real from 'expo-sqlite';

type Connection = Pick<Real.SQLiteDatabase, 'execAsync' | 'getAllAsync' | 'closeAsync'> & {
  prepareAsync: (sql: string) => Promise<Statement>;
};

type Statement = Pick<Real.SQLiteStatement, 'finalizeAsync'> & {
  executeAsync: (
    values: Real.SQLiteBindValue[],
  ) => Promise<Pick<Real.SQLiteExecuteAsyncResult<unknown>, 'getAllAsync'>>;
};

export const sqlite = {
  folder: '',
  /** Runs before each call, with its SQL. It may throw to make the call fail. */
  onCall: (_sql: string, _values: unknown[]) => {},
};

export const defaultDatabaseDirectory: typeof Real.defaultDatabaseDirectory = tmpdir();

const open = new Set<{ name: string }>();

// As on iOS, text ends at a NUL.
const bind = (value: unknown) =>
  typeof value === 'boolean'
    ? +value
    : typeof value === 'string' && value.includes('\0')
      ? value.split('\0')[0]
      : (value ?? null);

async function call<T>(sql: string, values: unknown[], work: () => T) {
  await null;
  sqlite.onCall(sql, values);
  try {
    return work();
  } catch (error) {
    const { message } = error as Error;
    throw new Error(`Call to function 'NativeDatabase' has been rejected: ${message}`);
  }
}

export async function openDatabaseAsync(name: string): Promise<Connection> {
  const db = await call('(open)', [name], () => new Database(path.join(sqlite.folder, name)));
  open.add(db);
  // better-sqlite3 turns on foreign keys and defensive mode. A phone does not.
  db.pragma('foreign_keys = OFF');
  db.unsafeMode(true);
  function execute(prepared: ReturnType<typeof db.prepare>, values: unknown[]) {
    if (prepared.reader) return prepared.all(values.map(bind));
    prepared.run(values.map(bind));
    return [];
  }
  return {
    execAsync: (sql) => call(sql, [], () => void db.exec(sql)),
    getAllAsync: (sql: string, ...given: unknown[]) =>
      call(sql, given.flat(), () => execute(db.prepare(sql), given.flat())),
    async prepareAsync(sql) {
      let prepared: ReturnType<typeof db.prepare> | undefined;
      let isFinalized = false;
      let isRunning = false;
      return {
        async executeAsync(values) {
          if (isFinalized) throw new Error('Access to closed resource');
          // The real one would start over, and give both callers the wrong rows.
          if (isRunning) throw new Error('The statement is in use.');
          isRunning = true;
          const rows = await call(sql, values, () =>
            execute((prepared ??= db.prepare(sql)), values),
          ).finally(() => (isRunning = false));
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void (isFinalized = true),
      };
    },
    async closeAsync() {
      db.close();
      open.delete(db);
    },
  };
}

/** As on a phone, it refuses an open or missing database, and takes its log with it. */
export const deleteDatabaseAsync: typeof Real.deleteDatabaseAsync = (name) =>
  call('(delete)', [name], () => {
    const file = path.join(sqlite.folder, name);
    if ([...open].some((db) => db.name === file)) throw new Error('It is currently open.');
    rmSync(file);
    for (const suffix of ['-journal', '-wal', '-shm']) rmSync(file + suffix, { force: true });
  });
