import { deleteDatabaseAsync } from 'expo-sqlite';
import { unlessDamaged } from './damage';
import { openFile } from './openFile';
import { keepingStatements, type Connection, type Db } from './statements';

// A database can't be renamed. So the journal is in one of two files, a restore builds in the other,
// and the `user_version` of a third, the pointer, says which is which.

type Slot = 1 | 2;

const FILES = { 1: 'journal.db', 2: 'journal-2.db' };
const POINTER = 'pointer.db';

const other = (slot: Slot): Slot => (slot === 1 ? 2 : 1);

export const open = async (file: string) => keepingStatements(await openFile(file));

export async function withFile<T>(file: string, work: (db: Connection) => Promise<T>) {
  const db = await open(file);
  try {
    return await work(db);
  } finally {
    await db.closeAsync();
  }
}

export async function selectVersion(db: Db): Promise<number> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  if (!row) throw new Error('The database has no version.');
  return row.user_version;
}

/** Undefined if the file is damaged. */
const versionOf = (file: string) => withFile(file, selectVersion).catch(unlessDamaged);

/** It is on the disk when this resolves. */
export const setVersion = (db: Connection, version: number) =>
  db.execAsync(`PRAGMA synchronous = EXTRA; PRAGMA user_version = ${version}`);

const pointAt = (slot: Slot) => withFile(POINTER, (db) => setVersion(db, slot));

// It fails when there is no such file, and what it leaves is tried again at the next launch.
const remove = (file: string) => deleteDatabaseAsync(file).catch(() => {});

/** With no pointer, the files speak for themselves: a restore has no version until it is confirmed. */
async function guessSlot(): Promise<Slot> {
  const second = await versionOf(FILES[2]);
  if (second !== undefined) return second > 0 ? 2 : 1;
  return (await versionOf(FILES[1])) ? 1 : 2;
}

/** Finds the journal. If the pointer names it, whatever a restore left beside it is removed. */
export async function locateJournal() {
  const pointed = await versionOf(POINTER);
  if (pointed === undefined) await remove(POINTER);
  const isPointedAt = pointed === 1 || pointed === 2;
  const slot = isPointedAt ? pointed : await guessSlot();
  if (isPointedAt) await remove(FILES[other(slot)]);
  return {
    file: FILES[slot],
    spare: FILES[other(slot)],
    isPointedAt,
    point: () => pointAt(slot),
    pointAtSpare: () => pointAt(other(slot)),
  };
}

export type Place = Awaited<ReturnType<typeof locateJournal>>;
