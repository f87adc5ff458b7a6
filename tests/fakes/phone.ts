import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sqlite } from './expo-sqlite';

const fresh = () => ({
  region: 'DE',
  /** 'undetermined', 'granted', 'denied' or 'provisional'. */
  permission: 'undetermined',
  /** What the owner answers to the system's prompt. */
  answer: 'granted',
  channels: new Map(),
  /** The pending notifications, by identifier. `armed` is false once a force-stop has cleared the alarm. */
  pending: new Map(),
  /** Runs before each notification is scheduled or cancelled, and may throw. */
  onNotificationCall: (_verb, _id) => {},
  lastResponse: null,
  tapListeners: new Set(),
  /** What the pickers return. Null is a cancel. */
  pickedFile: null,
  pickedPhoto: null,
  datePicker: null,
  shared: [],
  printed: [],
  cancelPrint: false,
  diskFull: false,
});

/** The state of the pretend device that the fakes share. */
export const phone = { folder: '', ...fresh() };

export function removePhone() {
  if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
}

/** A fresh install, in a new temporary folder. */
export function newPhone() {
  const folder = mkdtempSync(path.join(tmpdir(), 'dog-journal-'));
  mkdirSync(path.join(folder, 'cache'));
  Object.assign(phone, fresh(), { folder });
  Object.assign(sqlite, { folder, onCall: () => {} });
}
