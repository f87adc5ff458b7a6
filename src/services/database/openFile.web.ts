import { openDatabaseAsync } from 'expo-sqlite';
import { Refusal } from '@/utils/basics/refusal';

const TRIES = 30;
const PAUSE = 100;

const POOL = 6;

export const TEMPORARY_FILES = '';

/**
 * expo-sqlite keeps databases in a pool of files, which it fills only when it finds none at all. This
 * adds those that an interrupted first launch left out, and touches no other.
 */
async function fillPool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const names = [];
  for await (const name of pool.keys()) names.push(name);
  for (let count = names.length; count > 0 && count < POOL; count++)
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
}

let filling: Promise<void> | undefined;

/** After a reload, the page that was there before can hold the files for another two seconds. */
export async function openFile(name: string) {
  // Where the browser has no such storage, opening says so.
  await (filling ??= fillPool().catch(() => {}));
  for (let tries = 0; tries < TRIES; tries++) {
    try {
      return await openDatabaseAsync(name);
    } catch (error) {
      if (!/NoModificationAllowed|SyncAccessHandle/.test(String(error))) throw error;
      await new Promise((resume) => setTimeout(resume, PAUSE));
    }
  }
  throw new Refusal(
    'It can be open in only one browser tab at a time. Close the other tab, then retry.',
  );
}
