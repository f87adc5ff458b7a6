import { View } from 'react-native';
import type { JournalSize } from '../../services/journal/backup';
import { pickFile } from '../../services/device/files';
import {
  inspectBackup,
  readJournalSize,
  restore,
  sizeOfBackup,
} from '../../services/journal/restore';
import type { Backup } from '../../utils/backupFile';
import { formatDay, toDay } from '../../utils/dates';
import type { Dog } from '../../utils/records';
import { explain } from '../ui/failures';
import { dotted, plural } from '../../utils/text';
import { useJournal } from './JournalProvider';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { confirm, tell, withProgress } from '../ui/dialogs';
import { Text } from '../ui/Text';
import { toast } from '../ui/Toast';
import { useTask } from '../ui/useTask';

const describeSize = ({ dogs, records }: JournalSize) =>
  dotted(plural(dogs, 'dog'), plural(records, 'record'));

const Contents = ({ title, size, dogs }: { title: string; size: JournalSize; dogs: Dog[] }) => (
  <Block>
    <View>
      <Text type="label" color="muted">
        {title}
      </Text>
      <Text type="strong">{describeSize(size)}</Text>
      {dogs.length > 0 && <Text type="detail">{dogs.map(({ name }) => name).join(', ')}</Text>}
    </View>
  </Block>
);

const confirmReplace = async (backup: Backup, dogs: Dog[]) =>
  confirm(
    {
      title: 'Replace everything with this backup?',
      message:
        dogs.length > 0
          ? 'What is on this phone now will be erased. This can’t be undone.'
          : undefined,
    },
    'Replace',
    <>
      <Contents
        title={`Backup of ${formatDay(toDay(new Date(backup.exportedAt)))}`}
        size={sizeOfBackup(backup)}
        dogs={backup.dogs}
      />
      <Contents title="On this phone now" size={await readJournalSize()} dogs={dogs} />
    </>,
  );

async function pickAndRestore(dogs: Dog[]) {
  const file = await pickFile();
  if (!file) return;
  let backup: Backup;
  try {
    backup = await withProgress('Checking the file', (progress) => inspectBackup(file, progress));
  } catch (error) {
    return tell("This file can't be restored", explain(error));
  }
  if (!(await confirmReplace(backup, dogs))) return;
  try {
    await withProgress('Restoring', (progress) => restore(backup, progress));
  } catch {
    return tell(
      'The restore didn’t finish',
      'Nothing was changed. Check that the phone has free space, then try again.',
    );
  }
  toast(`Restored ${describeSize(sizeOfBackup(backup))}`);
}

export function RestoreButton() {
  const { dogs } = useJournal();
  const task = useTask();
  return (
    <Button
      kind="soft"
      label="Restore"
      onPress={() =>
        task.run(() => pickAndRestore(dogs), 'Couldn’t open that file. Nothing was changed.')
      }
    />
  );
}
