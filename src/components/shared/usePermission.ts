import { useTask } from '@/components/ui/useTask';
import { openSystemSettings, readPermission } from '@/services/device/notifications';
import { allowExactAlarms, askForReminders } from '@/services/journal/reminders';
import { useScreenQuery } from './useQuery';

const CHANGES = ['permission', 'clock'] as const;

/** The system's notification permission, and the ways to change it. */
export function usePermission() {
  const { data, failed } = useScreenQuery(readPermission, CHANGES);
  const task = useTask();
  const run = (work: () => Promise<void>) => task.run(work, 'Couldn’t open the system settings.');
  return {
    permission: failed ? 'denied' : data,
    turnOn: () => run(data === 'unasked' ? askForReminders : openSystemSettings),
    allowExact: () => run(allowExactAlarms),
    openSettings: () => run(openSystemSettings),
  };
}
