import { announce, onChange } from '@/services/changes';
import { read } from '@/services/database/connection';
import { usesHour12 } from '@/services/device/clock';
import * as system from '@/services/device/notifications';
import { whileNative } from '@/services/device/timeZone';
import { planNotifications, type NotificationPlan } from '@/utils/agenda/notificationPlan';
import { toDay } from '@/utils/basics/dates';
import { createQueue } from '@/utils/basics/queue';
import { selectHousehold } from './household';
import { selectSchedule } from './schedule';

const enqueue = createQueue();

const NOTHING: NotificationPlan = { notices: [], stillDue: new Set(), hasDoseTimes: false };

const readPlan = () =>
  read(async (db) => {
    const { settings, dogs: all } = await selectHousehold(db);
    if (!settings) return NOTHING;
    const phone = { now: new Date(), hour12: usesHour12(), sleeps: system.systemSleeps() };
    const dogs = all.filter(({ archivedOn }) => !archivedOn);
    const dogIds = dogs.map(({ id }) => id);
    const schedule = await selectSchedule(db, dogIds, toDay(phone.now));
    return planNotifications(schedule, dogs, settings, phone);
  });

/** `error` is why some could not be set. `inexact` means that a dose's may come late. */
type Trouble = { kind: 'failed'; error: unknown } | { kind: 'inexact' } | null;

let trouble: Trouble = null;

/** What was wrong with the reminders at the last sync, if anything. */
export const readReminderTrouble = async () => trouble;

async function sync(): Promise<Trouble> {
  const plan = (await system.readPermission()) === 'granted' ? await readPlan() : NOTHING;
  // A tray that can't be cleared must not keep reminders from being set. The next sync tries again.
  await system.dismissAnswered(plan).catch(() => {});
  await system.replacePending(plan);
  return plan.hasDoseTimes && (await system.needsExactAlarms()) ? { kind: 'inexact' } : null;
}

/** Brings the phone's notifications in line with the journal, one run at a time. */
export const syncReminders = () =>
  enqueue(async () => {
    const before = trouble;
    trouble = await whileNative(sync()).catch(
      (error: unknown) => ({ kind: 'failed', error }) as const,
    );
    if (trouble || before) announce(['reminders']);
  });

/** Syncs now and after each change that can affect the plan. Returns the way to stop. */
export function keepRemindersInSync(): () => void {
  void syncReminders();
  return onChange(['dogs', 'careRecords', 'settings', 'permission', 'clock'], syncReminders);
}

export async function askForReminders(): Promise<void> {
  await system.requestPermission();
  announce(['permission']);
}

/** Alarms that are already set stay inexact, so all are set again afterwards. */
export async function allowExactAlarms(): Promise<void> {
  await system.requestExactAlarms();
  announce(['permission']);
}

/** For after a save, so it never fails: Home goes on asking until they are allowed. */
export const askForExactAlarms = (): Promise<void> =>
  system
    .needsExactAlarms()
    .then((needed) => (needed ? allowExactAlarms() : undefined))
    .catch(() => {});
