import { ENTRY_KINDS } from '@/config/choices';
import { announce, type Change } from '@/services/changes';
import { whileNative } from '@/services/device/timeZone';
import { createQueue } from '@/utils/basics/queue';
import { noteEntry } from './backupState';
import { Damaged, isDamage } from './damage';
import * as files from './files';
import { LATEST, migrate, runMigrations, selectKnownVersion, SHRINKABLE, TUNING } from './migrate';
import { transact, type Connection } from './statements';
import type { Db } from './tables';

type Work<T> = (db: Connection) => Promise<T>;

// There is one connection, so reads wait their turn too: none may see half of a transaction.
const queue = createQueue();
let connection: Connection | null = null;
let location: files.Location | null = null;
/** From the start of a restore until it is adopted or dropped, the spare file is not a leftover. */
let isRestoring = false;

const enqueue = <T>(job: () => Promise<T>) =>
  whileNative(queue(job)).catch((error: unknown): never => {
    throw isDamage(error) && !(error instanceof Damaged) ? new Damaged() : error;
  });

const locate = async () => (location ??= await files.locateJournal());

async function openJournal({ file, isPointedAt }: files.Location): Promise<Connection> {
  const db = await files.open(file);
  try {
    await migrate(db, isPointedAt);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/** Another journal is removed only once the pointer has named this one, and this one has opened. */
async function connect(): Promise<Connection> {
  if (connection) return connection;
  const found = await locate();
  const spare = files.spareOf(found.file);
  const maySweep = found.isPointedAt && !isRestoring;
  connection = await openJournal(found).catch(async (error: unknown) => {
    location = null;
    // What an unfinished restore left may be taking the room that is needed.
    if (maySweep && (await files.holdsNoJournal(spare).catch(() => false)))
      await files.remove(spare);
    throw error;
  });
  if (maySweep) await files.remove(spare);
  // The journal is usable without its pointer, as on a full disk.
  if (found.isOnlyJournal) await files.renewPointer(found.file).catch(() => {});
  return connection;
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
export async function write<T>(changes: readonly Change[], work: Work<T>): Promise<T> {
  const result = await enqueue(async () =>
    transact(await connect(), async (db) => {
      if (changes.some((change) => change in ENTRY_KINDS)) await noteEntry(db);
      return work(db);
    }),
  );
  announce(changes);
  return result;
}

/** Reading takes no entry, so where there is just one journal, it can do without the pointer. */
const locateToRead = () =>
  locate().catch(async (error: unknown) => {
    const found = await files.locateByGeneration();
    if (!found.isOnlyJournal) throw error;
    return found;
  });

/** Like `read`, but from the disk and not the cache, however damaged, and in the version that it has. */
export const readAsFound = <T>(work: (db: Db, version: number) => Promise<T>): Promise<T> =>
  enqueue(async () => {
    await disconnect();
    return files.withFile((await locateToRead()).file, async (db) => {
      // With the first of these, SQLite reads a file whose end is cut off.
      await db.execAsync('PRAGMA writable_schema = ON; PRAGMA query_only = ON');
      return work(db, await selectKnownVersion(db));
    });
  });

/** Removes what `buildReplacement` made, if the pointer says that it is not in use. */
export const dropReplacement = () =>
  enqueue(async () => {
    isRestoring = false;
    const { file, isPointedAt } = await locate();
    if (isPointedAt) await files.remove(files.spareOf(file));
  }).catch(() => {});

/**
 * Builds a journal beside the present one, which it doesn't touch. `fill` is given empty tables of
 * `version`, and `finish` the same journal once it is in the latest.
 */
export async function buildReplacement<Filled, Result>(
  version: number,
  fill: Work<Filled>,
  finish: (db: Db, filled: Filled) => Promise<Result>,
): Promise<Result> {
  const spare = await enqueue(async () => {
    const { file, isPointedAt } = await locate();
    if (!isPointedAt) await files.renewPointer(file);
    location = { file, isPointedAt: true };
    isRestoring = true;
    await files.remove(files.spareOf(file));
    return files.spareOf(file);
  });
  return files.withFile(spare, async (db) => {
    await db.execAsync(
      `${SHRINKABLE} ${TUNING} PRAGMA foreign_keys = OFF; PRAGMA synchronous = EXTRA`,
    );
    return transact(db, async () => {
      await runMigrations(db, 0, version);
      const filled = await fill(db);
      await runMigrations(db, version);
      return finish(db, filled);
    });
  });
}

/** Makes the replacement the journal, by one write to the pointer. Opening it removes the old one. */
export const adoptReplacement = (changes: readonly Change[]) =>
  enqueue(async () => {
    const { file } = await locate();
    const spare = files.spareOf(file);
    await disconnect();
    await files.confirmSpare(file, LATEST);
    location = null;
    try {
      await files.pointAt(spare);
      location = { file: spare, isPointedAt: true };
    } catch (error) {
      // A write can fail after it has reached the disk.
      if ((await locate()).file !== spare) throw error;
    }
    isRestoring = false;
    await connect().catch(() => {});
    // After a failure too, the screens must show whichever journal will take the next entry.
  }).finally(() => announce(changes));

export const closeDatabase = () =>
  enqueue(async () => {
    location = null;
    isRestoring = false;
    await disconnect();
  });
