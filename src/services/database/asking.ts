import type { Change } from '@/services/changes';
import { write } from './connection';
import type { Db } from './tables';

class Unanswered extends Error {
  constructor(readonly question: unknown) {
    super();
  }
}

/**
 * A write that may find, in what is stored, something to `ask` the owner. It is then rolled back, and
 * made again if they confirm it. Resolves to null if they don't.
 */
export async function writeAsking<Question, T>(
  changes: readonly Change[],
  confirm: (question: Question) => Promise<boolean>,
  work: (db: Db, ask: (question: Question) => void) => Promise<T>,
): Promise<T | null> {
  function ask(question: Question): never {
    throw new Unanswered(question);
  }
  try {
    return await write(changes, (db) => work(db, ask));
  } catch (error) {
    if (!(error instanceof Unanswered)) throw error;
    const isConfirmed = await confirm(error.question as Question);
    return isConfirmed ? write(changes, (db) => work(db, () => {})) : null;
  }
}
