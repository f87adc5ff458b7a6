import { openDatabaseAsync } from 'expo-sqlite';
import { Refusal } from '../../utils/basics/refusal';

const TRIES = 30;
const PAUSE = 100;

/** After a reload, the page that was there before can hold the files for another two seconds. */
export async function openFile(name: string) {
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
