import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { Banner } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { explain, useTask } from '@/components/ui/tasks';
import { openSystemSettings, readPermission } from '@/services/device/notifications';
import {
  allowExactAlarms,
  askForReminders,
  readReminderTrouble,
  syncReminders,
} from '@/services/journal/reminders';

/** The system's notification permission, and the ways to change it. */
export function usePermission() {
  const { data, failed } = useScreenQuery(readPermission, [], ['permission', 'clock']);
  const task = useTask();
  const run = (work: () => Promise<void>) => task.run(work, 'Couldn’t open the system settings.');
  return {
    permission: failed ? 'denied' : data,
    turnOn: () => run(data === 'unasked' ? askForReminders : openSystemSettings),
    allowExact: () => run(allowExactAlarms),
    openSettings: () => run(openSystemSettings),
  };
}

/** Shows nothing while reminders are on and all of them are set. */
export function RemindersBanner() {
  const { permission, turnOn, allowExact } = usePermission();
  const trouble = useScreenQuery(readReminderTrouble, [], ['reminders']).data;
  if (permission && permission !== 'granted') {
    return permission === 'unavailable' ? (
      <Banner icon="bell" title="Reminders off" reason="in this browser preview" />
    ) : (
      <Banner icon="bell" title="Reminders off">
        <Button kind="plain" label="Turn on" onPress={turnOn} />
      </Banner>
    );
  }
  if (trouble?.kind === 'inexact') {
    return (
      <Banner icon="bell" title="Dose reminders may be late">
        <Button kind="plain" label="Allow alarms" onPress={allowExact} />
      </Banner>
    );
  }
  return (
    trouble && (
      <Banner icon="bell" title="Reminders couldn’t be set" reason={`· ${explain(trouble.error)}`}>
        <Button kind="plain" label="Retry" onPress={syncReminders} />
      </Banner>
    )
  );
}
