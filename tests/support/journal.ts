// Whole journals in and out of the services.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { backUp } from '@/services/backup/backup';
import { inspectBackup, restore } from '@/services/backup/restore';
import { closeDatabase } from '@/services/database/connection';
import { LISTS } from '@/utils/model/lists';
import { sqlite } from '../fakes/expo-sqlite';
import { newPhone, phone, removePhone } from '../fakes/phone';
import { asPickedFile } from './pickedFile';
import { aBackup, contentsOf } from './records';

const ignore = () => {};

export const pointerPath = () => path.join(phone.folder, 'pointer.db');

export function inFile(file, work) {
  const db = new Database(file);
  try {
    return work(db);
  } finally {
    db.close();
  }
}

/** The file that is the journal now. A restore changes it. */
export function databasePath() {
  const slot =
    existsSync(pointerPath()) &&
    inFile(pointerPath(), (db) => db.pragma('user_version', { simple: true }));
  return path.join(phone.folder, slot === 2 ? 'journal-2.db' : 'journal.db');
}

export const journalFiles = () =>
  ['journal.db', 'journal-2.db'].map((name) => path.join(phone.folder, name)).filter(existsSync);

export async function restoreText(text, progress = ignore) {
  await inspectBackup(asPickedFile(text), progress);
  await restore();
}

export const seed = (contents) => restoreText(JSON.stringify(aBackup(contents)));

export async function backupText(progress = ignore) {
  await backUp(progress);
  return readFileSync(phone.shared.at(-1).path, 'utf8');
}

export const backedUp = async () => contentsOf(JSON.parse(await backupText()));

/** Opens the database file apart from the app, to see what was really committed. */
export const inDatabase = (work) => inFile(databasePath(), work);

export const rows = (table) => inDatabase((db) => db.prepare(`SELECT * FROM ${table}`).all());

export const dump = () => JSON.stringify(['settings', ...Object.keys(LISTS)].map(rows));

/** Each pending notification about a dog as [title, body, instant], nearest first. */
export const pending = () =>
  [...phone.pending.values()]
    .filter(({ content }) => content.data.dogId)
    .sort((a, b) => a.at - b.at)
    .map(({ content, at }) => [content.title, content.body, at.toISOString()]);

export const textOf = (html) =>
  html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');

export async function reinstall() {
  await closeDatabase();
  removePhone();
  newPhone();
}

/** The SELECTs that `work` runs, each with its query plan and the number of rows that it gives. */
export async function queriesOf(work) {
  const calls = [];
  sqlite.onCall = (sql, values) => calls.push({ sql, values });
  await work();
  sqlite.onCall = () => {};
  return inDatabase((db) =>
    calls
      .filter(({ sql }) => sql.startsWith('SELECT'))
      .map(({ sql, values }) => ({
        rows: db.prepare(sql).all(values).length,
        plan: db
          .prepare(`EXPLAIN QUERY PLAN ${sql}`)
          .all(values)
          .map(({ detail }) => detail)
          .join('\n'),
      })),
  );
}
