import { createQueue } from '../../utils/queue';
import { planReminders } from '../../utils/reminderPlan';
import { selectDue } from './care';
import { announce, onChange } from './changes';
import { read } from '../database/connection';
import { selectDogs } from './dogs';
import { readPermission, replacePending, requestPermission } from '../device/notifications';
import { selectSettings } from './settings';

const enqueue = createQueue();

const readPlan = () =>
  read(async (db) => {
    const settings = await selectSettings(db);
    if (!settings) return [];
    return planReminders(await selectDue(db, null), await selectDogs(db), settings, new Date());
  });

/** Brings the phone's pending notifications in line with the journal, one run at a time. */
export const syncReminders = () =>
  enqueue(async () =>
    replacePending((await readPermission()) === 'granted' ? await readPlan() : []),
  );

/** Syncs now and after each change that can affect the plan. Returns the way to stop. */
export function keepRemindersInSync(onFailure: () => void): () => void {
  const sync = () => void syncReminders().catch(onFailure);
  sync();
  return onChange(['dogs', 'careRecords', 'settings', 'permission', 'clock'], sync);
}

export async function askForReminders(): Promise<void> {
  await requestPermission();
  announce(['permission']);
}
