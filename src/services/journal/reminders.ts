import { toDay } from '../../utils/basics/dates';
import { createQueue } from '../../utils/basics/queue';
import { planNotifications } from '../../utils/agenda/notificationPlan';
import { announce, onChange } from '../changes';
import { read } from '../database/connection';
import { selectDogs } from './dogs';
import {
  readPermission,
  replacePending,
  requestPermission,
  systemSleeps,
} from '../device/notifications';
import { usesHour12 } from '../device/region';
import { selectSeries } from './series';
import { selectSettings } from './settings';

const enqueue = createQueue();

const readPlan = () =>
  read(async (db) => {
    const settings = await selectSettings(db);
    if (!settings) return [];
    const phone = { now: new Date(), hour12: usesHour12(), sleeps: systemSleeps() };
    const series = await selectSeries(db, null, toDay(phone.now));
    return planNotifications(series, await selectDogs(db), settings, phone);
  });

let failure: { error: unknown } | null = null;

/** Why the last sync left notifications unscheduled, or null if it did not. */
export const readSyncFailure = async () => failure;

/** Brings the phone's pending notifications in line with the journal, one run at a time. */
export const syncReminders = () =>
  enqueue(async () => {
    const before = failure;
    try {
      await replacePending((await readPermission()) === 'granted' ? await readPlan() : []);
      failure = null;
    } catch (error) {
      failure = { error };
    }
    if (failure !== before) announce(['reminders']);
  });

/** Syncs now and after each change that can affect the plan. Returns the way to stop. */
export function keepRemindersInSync(): () => void {
  void syncReminders();
  return onChange(['dogs', 'careRecords', 'settings', 'permission', 'clock'], syncReminders);
}

export async function askForReminders(): Promise<void> {
  await requestPermission();
  announce(['permission']);
}
