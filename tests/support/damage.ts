import { readFileSync, writeFileSync } from 'node:fs';
import { closeDatabase } from '@/services/database/connection';
import { databasePath, inDatabase } from './journal';

export const PAGE = 4096;

/** The numbers of the pages that hold a table's or an index's rows. */
export const pagesOf = (name, type = 'leaf') =>
  inDatabase((db) =>
    db.prepare('SELECT pageno FROM dbstat WHERE name = ? AND pagetype = ?').pluck().all(name, type),
  );

/** Closes the app's connection and zeroes these pages, the first of which is number 1. */
export async function zeroPages(...pages) {
  await closeDatabase();
  const bytes = readFileSync(databasePath());
  for (const page of pages) bytes.fill(0, (page - 1) * PAGE, page * PAGE);
  writeFileSync(databasePath(), bytes);
}
