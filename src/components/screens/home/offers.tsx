import { StyleSheet, View } from 'react-native';
import { useBackup, useBackupState } from '@/components/shared/backup/BackupButton';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toast';
import { useTask } from '@/components/ui/useTask';
import { putOffBackup } from '@/services/backup/backup';
import { saveSettings } from '@/services/journal/household';
import { isBackupDue } from '@/utils/backup/nudge';
import { formatDay } from '@/utils/basics/dates';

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

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4, marginVertical: -8 },
  text: { flexGrow: 1, flexBasis: 160 },
});

/** Shows nothing until entries have gone without a backup for long. */
export function BackupNudge() {
  const { today } = useJournal();
  const state = useBackupState();
  const backUp = useBackup();
  const task = useTask();
  if (!state?.unbackedSince || !isBackupDue(state, today)) return null;
  return (
    <Block>
      <View style={[layout.row, styles.line]}>
        <Text type="label" style={styles.text}>
          Entries since {formatDay(state.unbackedSince)} have no backup.
        </Text>
        <Button kind="plain" label="Backup" onPress={backUp} />
        <Button kind="plain" label="Later" onPress={() => task.run(putOffBackup)} />
      </View>
    </Block>
  );
}
