import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { explain } from '@/components/ui/failures';
import { Icon } from '@/components/ui/Icon';
import { Hint, Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { useTask } from '@/components/ui/useTask';
import { openSystemSettings, readPermission } from '@/services/device/notifications';
import {
  allowExactAlarms,
  askForReminders,
  readReminderTrouble,
  syncReminders,
} from '@/services/journal/reminders';

const PERMISSION_CHANGES = ['permission', 'clock'] as const;

/** The system's notification permission, and the ways to change it. */
export function usePermission() {
  const { data, failed } = useScreenQuery(readPermission, PERMISSION_CHANGES);
  const task = useTask();
  const run = (work: () => Promise<void>) => task.run(work, 'Couldn’t open the system settings.');
  return {
    permission: failed ? 'denied' : data,
    turnOn: () => run(data === 'unasked' ? askForReminders : openSystemSettings),
    allowExact: () => run(allowExactAlarms),
    openSettings: () => run(openSystemSettings),
  };
}

const REASONS = {
  unasked: 'Allow notifications to hear when care is due.',
  denied: 'Notifications are off for this app.',
  unavailable: 'This browser preview can’t send them.',
};

const CHANGES = ['reminders'] as const;

const Banner = ({
  title,
  reason,
  children,
}: {
  title: string;
  reason: string;
  children: ReactNode;
}) => (
  <Block>
    <View style={layout.row}>
      <Icon name="bell" color="caution" />
      <View style={layout.fill}>
        <Text type="strong">{title}</Text>
        <Hint>{reason}</Hint>
      </View>
      {children}
    </View>
  </Block>
);

/** Shows nothing while reminders are on and all of them are set. */
export function RemindersBanner() {
  const { permission, turnOn, allowExact } = usePermission();
  const trouble = useScreenQuery(readReminderTrouble, CHANGES).data;
  if (permission && permission !== 'granted') {
    return (
      <Banner title="Reminders off" reason={REASONS[permission]}>
        {permission !== 'unavailable' && <Button kind="plain" label="Turn on" onPress={turnOn} />}
      </Banner>
    );
  }
  if (trouble?.kind === 'inexact') {
    return (
      <Banner
        title="Dose reminders may be late"
        reason="Android can hold them back an hour or more until you allow “Alarms & reminders”."
      >
        <Button kind="plain" label="Allow" onPress={allowExact} />
      </Banner>
    );
  }
  return (
    trouble && (
      <Banner title="Reminders couldn’t be set" reason={explain(trouble.error)}>
        <Button kind="plain" label="Retry" onPress={syncReminders} />
      </Banner>
    )
  );
}
