import { View } from 'react-native';
import { makeBackup } from '@/components/shared/backup/makeBackup';
import { useBackupState } from '@/components/shared/backup/useBackupState';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Banner } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { useTask } from '@/components/ui/tasks';
import { layout } from '@/components/ui/themed';
import { toast } from '@/components/ui/Toast';
import { putOffBackup } from '@/services/backup/backup';
import { saveSettings } from '@/services/journal/household';
import { isBackupDue } from '@/utils/backup/nudge';

export function MoreRemindersOffer() {
  const task = useTask();
  const choose = (missedCare: 'once' | 'keep') =>
    task.run(async () => {
      await saveSettings({ missedCare });
      toast('Saved. Missed care, in Settings, can change it.');
    });
  return (
    <Banner title="Should missed care remind you again?">
      <View style={[layout.wrap, { maxWidth: '100%' }]}>
        <Button kind="plain" label="Keep reminding" onPress={() => choose('keep')} />
        <Button kind="plain" label="Remind once" onPress={() => choose('once')} />
      </View>
    </Banner>
  );
}

/** Shows nothing until entries have gone without a backup for long. */
export function BackupNudge() {
  const { today } = useJournal();
  const state = useBackupState();
  const task = useTask();
  if (!state || !isBackupDue(state, today)) return null;
  return (
    <Banner title="It’s time for a backup">
      <Button kind="plain" label="Backup" onPress={() => task.run(makeBackup)} />
      <Button kind="plain" label="Later" onPress={() => task.run(putOffBackup)} />
    </Banner>
  );
}
