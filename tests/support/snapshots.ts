import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sqlite } from '../fakes/expo-sqlite';
import { phone } from '../fakes/phone';
import { reinstall } from './journal';

/** The files as they are at this instant, which is all that a kill leaves. */
export const snapshot = () =>
  readdirSync(phone.folder)
    .filter((name) => name.includes('.db'))
    .map((name) => [name, readFileSync(path.join(phone.folder, name))]);

export async function relaunchWith(files) {
  sqlite.onCall = () => {};
  await reinstall();
  for (const [name, bytes] of files) writeFileSync(path.join(phone.folder, name), bytes);
}
