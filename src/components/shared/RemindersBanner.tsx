import { View } from 'react-native';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { usePermission } from './usePermission';

const REASONS = {
  unasked: 'Allow notifications to hear when care is due.',
  denied: 'Notifications are off for this app.',
  unavailable: 'This browser preview can’t send them.',
};

/** Shows nothing while reminders are on. */
export function RemindersBanner() {
  const { permission, turnOn } = usePermission();
  if (!permission || permission === 'granted') return null;
  return (
    <Block>
      <View style={layout.row}>
        <Icon name="bell" color="caution" />
        <View style={layout.fill}>
          <Text type="strong">Reminders off</Text>
          <Text type="detail" color="muted">
            {REASONS[permission]}
          </Text>
        </View>
        {permission !== 'unavailable' && <Button kind="plain" label="Turn on" onPress={turnOn} />}
      </View>
    </Block>
  );
}
