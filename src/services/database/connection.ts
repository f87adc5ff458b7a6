import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { ENTRY_KINDS } from '../../config/choices';
import { createQueue } from '../../utils/basics/queue';
import { JournalRemoved } from '../../utils/backup/losses';
import { Refusal } from '../../utils/basics/refusal';
import { isDiskFull } from '../device/disk';
import { announce, type Change } from '../changes';
import { noteEntry } from './backupState';
import { Damaged, isDamage, unlessDamaged } from './damage';
import { MIGRATIONS } from './migrations';
import { keepingStatements, type Connection, type Db } from './statements';

export type { Db };

type Work = (db: Db) => Promise<unknown>;

const FILE = 'journal.db';

const PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; -- A save that was reported survives a dead battery.
  PRAGMA cache_size = -16000; -- Up to 16 MB. With the default 2 MB, a large restore keeps rereading its indexes.
`;

// There is one connection, so reads wait their turn too: none may see half of a transaction.
const queue = createQueue();
let connection: Connection | null = null;

const enqueue = <T>(job: () => Promise<T>) =>
  queue(job).catch((error: unknown): never => {
    throw isDamage(error) && !(error instanceof Damaged) ? new Damaged() : error;
  });

const open = async () => keepingStatements(await openDatabaseAsync(FILE));

async function transact(db: Connection, work: Work): Promise<void> {
  try {
    await db.execAsync('BEGIN');
    await work(db);
    await db.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite has already rolled back, and this would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function selectVersion(db: Db): Promise<number> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (!row) throw new Error('The database has no version.');
  if (row.user_version > MIGRATIONS.length) {
    throw new Refusal('It was saved by a newer version of the app. Update the app to open it.');
  }
  return row.user_version;
}

async function migrate(db: Connection): Promise<void> {
  const version = await selectVersion(db);
  await db.execAsync(PRAGMAS);
  if (version === MIGRATIONS.length) return;
  // With the keys on, rebuilding `dogs` would delete every record. They can't change in a transaction.
  await db.execAsync('PRAGMA foreign_keys = OFF');
  await transact(db, async () => {
    for (const step of MIGRATIONS.slice(version)) await step(db);
    if (await db.getFirstAsync('PRAGMA foreign_key_check')) throw new Damaged();
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
  await db.execAsync('PRAGMA foreign_keys = ON');
}

async function connect(): Promise<Connection> {
  if (connection) return connection;
  const db = await open();
  try {
    await migrate(db);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  return (connection = db);
}

async function disconnect(): Promise<void> {
  const db = connection;
  connection = null;
  await db?.closeAsync();
}

/** Runs `work` with no write in between. The first use opens the database. */
export const read = <T>(work: (db: Db) => Promise<T>): Promise<T> =>
  enqueue(async () => work(await connect()));

/** Like `read`, but a database that can't be migrated is read in the version that it has. */
export const readAsFound = <T>(work: (db: Db, version: number) => Promise<T>): Promise<T> =>
  enqueue(async () => {
    const migrated = await connect().catch(() => null);
    if (migrated) return work(migrated, MIGRATIONS.length);
    const db = await open();
    try {
      return await work(db, await selectVersion(db));
    } finally {
      await db.closeAsync();
    }
  });

/** Runs `work` as one transaction and, once it is committed, announces what changed. */
export async function write(changes: readonly Change[], work: Work): Promise<void> {
  await enqueue(async () =>
    transact(await connect(), async (db) => {
      await work(db);
      if (changes.some((change) => change in ENTRY_KINDS)) await noteEntry(db);
    }),
  );
  announce(changes);
}

/** Resolves to false, with nothing changed, if the database is damaged or can't be opened. */
async function rewriteInPlace(work: Work): Promise<boolean> {
  const db = await connect().catch((error: unknown) => {
    // A journal that only lacks room may be whole, and a new one would lack room too.
    if (isDiskFull() && !isDamage(error)) throw error;
  });
  if (!db) return false;
  const check = await db
    .getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)')
    .catch(unlessDamaged);
  if (check?.quick_check !== 'ok') return false;
  return (await transact(db, work).then(() => true, unlessDamaged)) ?? false;
}

/**
 * Like `write`, for work that replaces everything. A database that is damaged or can't be opened is
 * given up for a new one, so the owner must have confirmed it.
 */
export async function rewrite(changes: readonly Change[], work: Work): Promise<void> {
  await enqueue(async () => {
    if (!(await rewriteInPlace(work))) {
      await disconnect();
      await deleteDatabaseAsync(FILE);
      try {
        await transact(await connect(), work);
      } catch (cause) {
        announce(changes);
        throw new JournalRemoved(cause);
      }
    }
    // The log has grown to the size of the journal. The work is committed whether or not it shrinks.
    await connection?.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});
  });
  announce(changes);
}

export const closeDatabase = () => enqueue(disconnect);
