import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type * as Notifications from 'expo-notifications';
import { sqlite } from './expo-sqlite';

type Pending = {
  identifier: string;
  content: Notifications.NotificationContentInput;
  at: Date;
  armed: boolean;
  exact: boolean;
  delivery: Notifications.NotificationDelivery;
};

type PickedFile = {
  path: string;
  mimeType?: string;
  /** Some of Android's providers give no size. */
  sizeUnknown?: boolean;
  /** The picker waits for this, as it does for a file on a cloud drive. */
  arrival?: Promise<void>;
};

const fresh = () => ({
  /** In Expo Go on Android, the libraries write outside the cache that the app may touch. */
  expoGo: false,
  region: 'DE',
  hour12: false,
  /** 'undetermined', 'granted', 'denied' or 'provisional'. */
  permission: 'undetermined',
  /** What the owner answers to the system's prompt. */
  answer: 'granted',
  /** Android shows its prompt once more after a refusal. */
  mayAskAgain: false,
  channels: new Map<string, Notifications.NotificationChannelInput>(),
  /** The pending notifications, by identifier. `armed` is false once a force-stop has cleared the alarm. */
  pending: new Map<string, Pending>(),
  /** The notifications in the tray, by identifier. */
  showing: new Map<string, Notifications.NotificationRequest>(),
  /** Whether Android allows exact alarms, and what the owner does on its page for them. */
  exactAlarms: true,
  exactAlarmsAnswer: true,
  exactAlarmsAsked: 0,
  /** Runs before each notification is scheduled or cancelled, and may throw. */
  onNotificationCall: (_verb: 'schedule' | 'cancel', _id: string) => {},
  lastResponse: null as Notifications.NotificationResponse | null,
  tapListeners: new Set<(response: Notifications.NotificationResponse) => void>(),
  /** What the pickers return. Null is a cancel. */
  pickedFile: null as PickedFile | null,
  pickedPhoto: null as { width: number; height: number; bytesPerPixel?: number } | null,
  datePicker: null as unknown,
  shared: [] as { path: string; mimeType: string }[],
  /** A share lasts until this settles, as it does until its sheet is closed. */
  shareSheet: null as Promise<void> | null,
  sharing: false,
  printed: [] as { path: string }[],
  cancelPrint: false,
  /** Android's printer can fail to answer at all. */
  printerHangs: false,
  diskFull: false,
});

/** The state of the pretend device that the fakes share. */
export const phone = { folder: '', ...fresh() };

/** A path for a new file in one of the folders that the libraries keep in the cache. */
export function libraryFile(folder: string, extension: string) {
  const parent = path.join(phone.folder, phone.expoGo ? 'expo-go' : 'cache', folder);
  mkdirSync(parent, { recursive: true });
  return path.join(parent, `${randomUUID()}.${extension}`);
}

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
