import { deleteDatabaseAsync } from 'expo-sqlite';
import { unlessDamaged } from './damage';
import { openFile } from './openFile';
import { keepingStatements, selectNumber, type Connection } from './statements';
import type { Db } from './tables';

// A database can't be renamed. So the journal is in one of two files, a restore builds in the other,
// and the `user_version` of a third, the pointer, says which is which: 1 or 2. In case the pointer is
// lost, each restored journal has a higher generation than the one that it replaced.

const [FIRST, SECOND] = ['journal.db', 'journal-2.db'];
const POINTER = 'pointer.db';

/** Where the journal is. Only the pointer's word is good enough for removing the other file. */
export type Location = { file: string; isPointedAt: boolean; isOnlyJournal?: boolean };

export const spareOf = (file: string) => (file === FIRST ? SECOND : FIRST);

export const open = async (file: string) => keepingStatements(await openFile(file));

export async function withFile<T>(file: string, work: (db: Connection) => Promise<T>) {
  const db = await open(file);
  try {
    return await work(db);
  } finally {
    await db.closeAsync();
  }
}

/** The value of a pragma that is a number. */
export async function pragma(db: Db, name: string): Promise<number> {
  const value = await selectNumber(db, `PRAGMA ${name}`);
  if (value === undefined) throw new Error(`The database has no ${name}.`);
  return value;
}

/** Fails when there is no such file, and what it leaves is tried again at the next launch. */
export const remove = (file: string) => deleteDatabaseAsync(file).catch(() => {});

/** It is on the disk when this resolves. */
const setVersion = (db: Connection, version: number) =>
  db.execAsync(`PRAGMA synchronous = EXTRA; PRAGMA user_version = ${version}`);

export const pointAt = (file: string) =>
  withFile(POINTER, (db) => setVersion(db, file === FIRST ? 1 : 2));

/** In place of one that is lost or damaged. */
export const renewPointer = (file: string) => remove(POINTER).then(() => pointAt(file));

/** What stands for the generation of a file with none. A restore has no version until it is confirmed. */
const [NO_JOURNAL, UNREADABLE] = [-2, -1];

/** Undefined if the file is damaged. SQLite can report one failed read as damage, so it is asked twice. */
async function readUnlessDamaged(file: string, work: (db: Db) => Promise<number>) {
  const attempt = () => withFile(file, work).catch(unlessDamaged);
  return (await attempt()) ?? attempt();
}

const selectGeneration = async (db: Db) =>
  (await pragma(db, 'user_version')) === 0 ? NO_JOURNAL : pragma(db, 'application_id');

const generationOf = async (file: string) =>
  (await readUnlessDamaged(file, selectGeneration)) ?? UNREADABLE;

export const holdsNoJournal = async (file: string) => (await generationOf(file)) === NO_JOURNAL;

/** Makes the restore that is built beside `file` a journal, and the newer of the two. */
export async function confirmSpare(file: string, version: number): Promise<void> {
  const before = await generationOf(file).catch(() => UNREADABLE);
  // The minutes since 1970 are past any count of restores.
  const generation = before === UNREADABLE ? Math.floor(Date.now() / 60_000) : before + 1;
  await withFile(spareOf(file), async (db) => {
    if (!(await db.getFirstAsync('SELECT 1 FROM settings'))) throw new Error('Nothing was built.');
    await db.execAsync(`PRAGMA application_id = ${Math.max(1, generation)}`);
    await setVersion(db, version);
  });
}

/** Where the journal is without the pointer's word: in the file of the higher generation. */
export async function locateByGeneration(): Promise<Location> {
  const [first, second] = [await generationOf(FIRST), await generationOf(SECOND)];
  return {
    file: second > first ? SECOND : FIRST,
    isPointedAt: false,
    isOnlyJournal: Math.min(first, second) === NO_JOURNAL,
  };
}

/** Only a pointer that is missing or damaged is lost. If it merely can't be read, this fails. */
export async function locateJournal(): Promise<Location> {
  const pointed = await readUnlessDamaged(POINTER, (db) => pragma(db, 'user_version'));
  if (pointed === 1 || pointed === 2)
    return { file: pointed === 1 ? FIRST : SECOND, isPointedAt: true };
  const found = await locateByGeneration();
  // If a later launch could read it after all, it might name the other file, and have this one removed.
  if (pointed === undefined && !found.isOnlyJournal) await deleteDatabaseAsync(POINTER);
  return found;
}
