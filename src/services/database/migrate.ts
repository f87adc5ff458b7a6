import { Refusal } from '@/utils/basics/refusal';
import { Damaged, isSound } from './damage';
import { pragma } from './files';
import { toVersion1 } from './migrations/version1';
import { toVersion2 } from './migrations/version2';
import { toVersion3 } from './migrations/version3';
import { toVersion4 } from './migrations/version4';
import { transact, type Connection } from './statements';
import type { Db } from './tables';

/**
 * Append only: migration n takes a database from `user_version` n − 1 to n, and owners' phones have
 * already run the released ones. Each names its columns, since `tables.ts` knows only the latest.
 */
const MIGRATIONS = [toVersion1, toVersion2, toVersion3, toVersion4];

export const LATEST = MIGRATIONS.length;

/**
 * A cache of up to 16 MB: with the default 2 MB, a large restore keeps rereading its indexes. What is
 * deleted is overwritten with zeros.
 */
export const TUNING = 'PRAGMA cache_size = -16000; PRAGMA secure_delete = ON;';

/** It takes hold in a file with no tables, or at a VACUUM. */
export const SHRINKABLE = 'PRAGMA auto_vacuum = INCREMENTAL;';

const PRAGMAS = `
  ${TUNING}
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL; -- A save that was reported survives a dead battery.
`;

export async function selectKnownVersion(db: Db): Promise<number> {
  const version = await pragma(db, 'user_version');
  if (version > LATEST) {
    throw new Refusal('It was saved by a newer version of the app. Update the app to open it.');
  }
  return version;
}

/** The caller has turned foreign keys off, and begun a transaction. */
export async function runMigrations(db: Connection, from: number, to = LATEST): Promise<void> {
  for (const step of MIGRATIONS.slice(from, to)) await step(db);
  if (from < to && (await db.getFirstAsync('PRAGMA foreign_key_check'))) throw new Damaged();
}

/** Readies a journal for use. One that is known to exist is never taken for a fresh install. */
export async function migrate(db: Connection, isKnownToExist: boolean): Promise<void> {
  const version = await selectKnownVersion(db);
  if (version < 0 || (version === 0 && isKnownToExist)) throw new Damaged();
  // Copying a damaged table would hide that rows are missing from it.
  if (version > 0 && version < LATEST && !(await isSound(db))) throw new Damaged();
  await db.execAsync(version === 0 ? SHRINKABLE + PRAGMAS : PRAGMAS);
  if (version === LATEST) return;
  // With the keys on, rebuilding `dogs` would delete every record. They can't change in a transaction.
  await db.execAsync('PRAGMA foreign_keys = OFF');
  await transact(db, async () => {
    await runMigrations(db, version);
    await db.execAsync(`PRAGMA user_version = ${LATEST}`);
  });
  await db.execAsync('PRAGMA foreign_keys = ON');
}
