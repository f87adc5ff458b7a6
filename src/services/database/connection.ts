import { ENTRY_KINDS } from '../../config/choices';
import { createQueue } from '../../utils/basics/queue';
import { announce, type Change } from '../changes';
import { noteEntry } from './backupState';
import { Damaged, isDamage } from './damage';
import { locateJournal, open, setVersion, withFile, type Place } from './files';
import { CACHE, LATEST, migrate, runMigrations, selectKnownVersion } from './migrate';
import { transact, type Connection, type Db } from './statements';

export type { Db };

type Work<T = unknown> = (db: Db) => Promise<T>;

// There is one connection, so reads wait their turn too: none may see half of a transaction.
const queue = createQueue();
let connection: Connection | null = null;
let place: Place | null = null;

const enqueue = <T>(job: () => Promise<T>) =>
  queue(job).catch((error: unknown): never => {
    throw isDamage(error) && !(error instanceof Damaged) ? new Damaged() : error;
  });

const locate = async () => (place ??= await locateJournal());

/** Reads the pointer afresh, and so removes the file that it doesn't name. */
function relocate() {
  place = null;
  return locate();
}

async function connect(): Promise<Connection> {
  if (connection) return connection;
  const { file, isPointedAt, point } = await locate();
  const db = await open(file);
  try {
    await migrate(db, isPointedAt);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  // The journal is usable without its pointer, as on a full disk.
  if (!isPointedAt) await point().catch(() => {});
  return (connection = db);
}

async function disconnect(): Promise<void> {
  const db = connection;
  connection = null;
  await db?.closeAsync();
}

/** Runs `work` with no write in between. The first use opens the database. */
export const read = <T>(work: Work<T>): Promise<T> => enqueue(async () => work(await connect()));

/** Opens the database while the rest of the app is loading. If that fails, so will the first read. */
export const openEarly = () => void enqueue(connect).catch(() => {});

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

/** Like `read`, but from the disk and not the cache, however damaged, and in the version that it has. */
export const readAsFound = <T>(work: (db: Db, version: number) => Promise<T>): Promise<T> =>
  enqueue(async () => {
    await disconnect();
    return withFile((await locate()).file, async (db) => {
      // With the first of these, SQLite reads a file whose end is cut off.
      await db.execAsync('PRAGMA writable_schema = ON; PRAGMA query_only = ON');
      return work(db, await selectKnownVersion(db));
    });
  });

/** Removes what `buildReplacement` made. If that fails, the next launch does. */
export const dropReplacement = () => enqueue(relocate).catch(() => {});

/**
 * Builds a journal beside the present one, which it doesn't touch. `fill` is given empty tables of
 * `version`, and `finish` the same journal once it is in the latest.
 */
export async function buildReplacement<Filled, Result>(
  version: number,
  fill: Work<Filled>,
  finish: (db: Db, filled: Filled) => Promise<Result>,
): Promise<Result> {
  const { spare } = await enqueue(async () => {
    const { isPointedAt, point } = await relocate();
    if (!isPointedAt) await point();
    return relocate();
  });
  return withFile(spare, async (db) => {
    await db.execAsync(`PRAGMA foreign_keys = OFF; PRAGMA synchronous = EXTRA; ${CACHE}`);
    return transact(db, async () => {
      await runMigrations(db, 0, version);
      const filled = await fill(db);
      await runMigrations(db, version);
      return finish(db, filled);
    });
  });
}

/** Makes the replacement the journal, by one write to the pointer, and then removes the old one. */
export async function adoptReplacement(changes: readonly Change[]): Promise<void> {
  await enqueue(async () => {
    const { spare, pointAtSpare } = await locate();
    await withFile(spare, async (db) => {
      if (!(await db.getFirstAsync('SELECT 1 FROM settings')))
        throw new Error('Nothing was built.');
      await setVersion(db, LATEST);
    });
    await disconnect();
    place = null;
    await pointAtSpare().catch(async (error: unknown) => {
      // A write can fail after it has reached the disk.
      if ((await locate()).file !== spare) throw error;
    });
    await locate().catch(() => {});
  });
  announce(changes);
}

export const closeDatabase = () =>
  enqueue(async () => {
    place = null;
    await disconnect();
  });
