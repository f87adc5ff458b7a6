import { View } from 'react-native';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useTask } from '@/components/ui/useTask';
import { saveSettings } from '@/services/journal/settings';

export function MoreRemindersOffer() {
  const task = useTask();
  const choose = (missedCare: 'once' | 'keep') =>
    task.run(async () => {
      await saveSettings({ missedCare });
      toast('Saved. Missed care, in Settings, can change it.');
    });
  return (
    <Block>
      <Text>
        If care isn’t logged, should the app remind you again on its due date, and 1, 7 and 30 days
        after?
      </Text>
      <View style={layout.wrap}>
        <Button
          kind="soft"
          label="Keep reminding"
          style={layout.grow}
          onPress={() => choose('keep')}
        />
        <Button
          kind="plain"
          label="Remind once"
          style={layout.grow}
          onPress={() => choose('once')}
        />
      </View>
    </Block>
  );
}
