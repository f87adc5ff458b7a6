import { isDiskFull } from '@/services/device/disk';
import { read } from './connection';
import { isSound } from './damage';
import { pragma } from './files';
import { SHRINKABLE } from './migrate';
import { TEMPORARY_FILES } from './openFile';
import type { Connection } from './statements';

/** 8 MB, so that it needs little room and a tap can come in between. */
const PAGES_AT_A_TIME = 2000;

/** A file from before 0.4.0 can shrink only by being written anew, which needs twice its contents. */
async function rewrite(db: Connection, freePages: number): Promise<void> {
  const bytes = ((await pragma(db, 'page_count')) - freePages) * (await pragma(db, 'page_size'));
  // Copying a damaged table would hide that rows are missing from it.
  if (isDiskFull(2 * bytes) || !(await isSound(db))) return;
  await db.execAsync(`${TEMPORARY_FILES} ${SHRINKABLE} VACUUM`);
}

/** Resolves to whether there is more to do. */
async function shrink(db: Connection): Promise<boolean> {
  const freePages = await pragma(db, 'freelist_count');
  const isGradual = freePages > 0 && (await pragma(db, 'auto_vacuum')) > 0;
  if (isGradual) await db.execAsync(`PRAGMA incremental_vacuum(${PAGES_AT_A_TIME})`);
  else if (freePages > 0) await rewrite(db, freePages);
  await db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  return isGradual && freePages > PAGES_AT_A_TIME;
}

/** Cuts what was deleted out of the journal's file and its log. */
export async function giveSpaceBack(): Promise<void> {
  while (await read(shrink));
}
