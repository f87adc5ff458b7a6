import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createQueue } from '../../utils/queue';
import { Refusal } from '../../utils/refusal';
import { announce, type Change } from '../journal/changes';
import { MIGRATIONS } from './migrations';

/** The handle that queued work is given. Calling `read` or `write` from such work would deadlock. */
export type Db = Pick<SQLiteDatabase, 'getAllAsync' | 'getFirstAsync' | 'runAsync'>;

// There is one connection, so reads wait their turn too: none may see half of a transaction.
const enqueue = createQueue();
let connection: SQLiteDatabase | null = null;

const PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; -- A save that was reported survives a dead battery.
  PRAGMA cache_size = -16000; -- Up to 16 MB. With the default 2 MB, a large restore keeps rereading its indexes.
`;

async function migrate(db: SQLiteDatabase): Promise<void> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (!row) throw new Error('The database has no version.');
  if (row.user_version > MIGRATIONS.length) {
    throw new Refusal('It was saved by a newer version of the app. Update the app to open it.');
  }
  await db.execAsync(PRAGMAS);
  if (row.user_version === MIGRATIONS.length) return;
  // With the keys on, rebuilding `dogs` would delete every record. They can't change in a transaction.
  await db.execAsync('PRAGMA foreign_keys = OFF');
  await db.withTransactionAsync(async () => {
    for (const step of MIGRATIONS.slice(row.user_version)) await step(db);
    if (await db.getFirstAsync('PRAGMA foreign_key_check')) throw new Error('A record has no dog.');
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
  await db.execAsync('PRAGMA foreign_keys = ON');
}

async function connect(): Promise<SQLiteDatabase> {
  if (connection) return connection;
  const db = await openDatabaseAsync('journal.db');
  try {
    await migrate(db);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  return (connection = db);
}

/** Runs `work` with no write in between. The first use opens the database. */
export const read = <T>(work: (db: Db) => Promise<T>): Promise<T> =>
  enqueue(async () => work(await connect()));

/** Runs `work` as one transaction and, once it is committed, announces what changed. */
export async function write(changes: readonly Change[], work: (db: Db) => Promise<unknown>) {
  await enqueue(async () => {
    const db = await connect();
    await db.withTransactionAsync(async () => void (await work(db)));
  });
  announce(changes);
}

export const closeDatabase = () =>
  enqueue(async () => {
    await connection?.closeAsync();
    connection = null;
  });
