import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { explain } from '@/components/ui/failures';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { readReminderTrouble, syncReminders } from '@/services/journal/reminders';
import { usePermission } from './usePermission';
import { useScreenQuery } from './useQuery';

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
        <Text type="detail" color="muted">
          {reason}
        </Text>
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
