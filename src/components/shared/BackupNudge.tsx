import { StyleSheet, View } from 'react-native';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useTask } from '@/components/ui/useTask';
import { putOffBackup } from '@/services/backup/backup';
import { isBackupDue } from '@/utils/backup/nudge';
import { formatDay } from '@/utils/basics/dates';
import { useJournal } from './JournalProvider';
import { useBackup } from './useBackup';
import { useBackupState } from './useBackupState';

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
