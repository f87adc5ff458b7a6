import { isDiskFull } from '@/services/device/disk';
import type { Progress } from '@/utils/backup/read';
import { read } from './connection';
import { isSound } from './damage';
import { pragma } from './files';
import { SHRINKABLE, TUNING } from './migrate';
import { TEMPORARY_FILES } from './openFile';
import type { Connection } from './statements';

/** 8 MB, so that it needs little room and a tap can come in between. */
const PAGES_AT_A_TIME = 2000;

/** The share of a file that must be free before it is worth writing anew. */
const WORTH_REWRITING = 1 / 4;

const EMPTY_THE_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** A file from before 0.4.0 can shrink only by being written anew, which needs twice its contents. */
async function needsRewriting(db: Connection): Promise<boolean> {
  if ((await pragma(db, 'auto_vacuum')) > 0) return false;
  const [pages, free] = [await pragma(db, 'page_count'), await pragma(db, 'freelist_count')];
  const contents = (pages - free) * (await pragma(db, 'page_size'));
  return free >= pages * WORTH_REWRITING && !isDiskFull(2 * contents);
}

async function rewrite(db: Connection, progress: Progress): Promise<void> {
  // Copying a damaged table would hide that rows are missing from it.
  if (!(await isSound(db))) return;
  progress(1 / 3);
  await db.execAsync(`${TEMPORARY_FILES} ${SHRINKABLE} VACUUM`);
  progress(2 / 3);
  await db.execAsync(EMPTY_THE_LOG);
}

/** Resolves to whether there is more to do. */
async function shrink(db: Connection): Promise<boolean> {
  const freePages = (await pragma(db, 'auto_vacuum')) > 0 ? await pragma(db, 'freelist_count') : 0;
  if (freePages > 0) await db.execAsync(`PRAGMA incremental_vacuum(${PAGES_AT_A_TIME})`);
  await db.execAsync(EMPTY_THE_LOG);
  return freePages > PAGES_AT_A_TIME;
}

/** Runs work that holds up every tap, and shows how far it is. */
export type ShowProgress = (work: (progress: Progress) => Promise<void>) => Promise<void>;

/** Cuts what was deleted out of the journal's file and its log. */
export async function giveSpaceBack(showProgress: ShowProgress): Promise<void> {
  if (await read(needsRewriting))
    await showProgress((progress) => read((db) => rewrite(db, progress)));
  while (await read(shrink));
}

/**
 * Overwriting `bytes` takes as many in the log. Without that room, `remove` leaves whole pages for
 * the next launch to cut off, so that a full phone can still be emptied.
 */
export async function evenWhenFull(db: Connection, bytes: number, remove: () => Promise<void>) {
  if (!isDiskFull(bytes)) return remove();
  await db.execAsync('PRAGMA secure_delete = FAST');
  await remove().finally(() => db.execAsync(TUNING));
}
