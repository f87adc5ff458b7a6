import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Page, Screen } from '@/components/ui/Screen';
import { useTask } from '@/components/ui/tasks';
import { Hint, layout, RoundIcon, Text } from '@/components/ui/themed';
import { saveSettings } from '@/services/journal/household';
import { askForReminders } from '@/services/journal/reminders';

const POINTS = [
  {
    icon: 'lock',
    title: 'Your records stay on this phone',
    text: 'There is no account, and nothing is sent anywhere. An iPhone’s own device backup can still include the journal.',
  },
  {
    icon: 'share',
    title: 'Keep a backup',
    text: 'Without one, a lost phone means lost records. Make one in Settings now and then.',
  },
  {
    icon: 'bell',
    title: 'Know before care is due',
    text: 'Allow notifications on the next step to get a reminder for each vaccine and dose.',
  },
] as const;

const styles = StyleSheet.create({
  welcome: { gap: 12, paddingTop: 40, paddingBottom: 12 },
  point: { alignItems: 'flex-start' },
});

/** `onChoose` is told whether the owner goes on to Add Dog, or to Home to restore a backup. */
export function OnboardingScreen({ onChoose }: { onChoose: (addDog: boolean) => void }) {
  const task = useTask();

  const finish = (addDog: boolean) =>
    task.run(async () => {
      // A prompt that fails must not lock the owner out. Home's banner offers it again.
      await askForReminders().catch(() => {});
      onChoose(addDog);
      await saveSettings({});
    });

  return (
    <Screen
      footer={
        <>
          <Button kind="filled" label="Continue" onPress={() => finish(true)} />
          <Button kind="plain" label="I have a backup" onPress={() => finish(false)} />
        </>
      }
    >
      <Page>
        <View style={styles.welcome}>
          <RoundIcon name="paw" size={88} />
          <Text type="title">Dog Health Journal</Text>
          <Text color="muted">
            Every shot, dose and walk in one place, with the papers ready when a vet or kennel asks.
          </Text>
        </View>
        {POINTS.map(({ icon, title, text }) => (
          <View key={title} style={[layout.row, styles.point]}>
            <RoundIcon name={icon} />
            <View style={layout.fill}>
              <Text type="strong">{title}</Text>
              <Hint>{text}</Hint>
            </View>
          </View>
        ))}
      </Page>
    </Screen>
  );
}
