import { Refusal } from '@/utils/basics/refusal';
import type { Db } from './tables';

export class Damaged extends Refusal {
  constructor(
    message = 'The journal on this phone is damaged. Use Backup to save what can still be read, then Restore.',
  ) {
    super(message);
  }
}

// SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite passes on no code.
const DAMAGE =
  /disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export const isDamage = (error: unknown) =>
  error instanceof Damaged || DAMAGE.test(String((error as Error | null)?.message));

/** For a `catch`: undefined stands for what damage hides, and any other error goes on. */
export function unlessDamaged(error: unknown): undefined {
  if (!isDamage(error)) throw error;
}

/** Whether every page can be read, and every index agrees with its table. */
export async function isSound(db: Db): Promise<boolean> {
  const row = await db
    .getFirstAsync<{ integrity_check: string }>('PRAGMA integrity_check(1)')
    .catch(unlessDamaged);
  return row?.integrity_check === 'ok';
}
