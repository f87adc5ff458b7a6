import { View } from 'react-native';
import { pickFile } from '../../services/device/files';
import {
  inspectBackup,
  readReplaced,
  restore,
  summarize,
  type Summary,
} from '../../services/backup/restore';
import type { Backup } from '../../utils/backup/format';
import { JournalRemoved } from '../../utils/backup/losses';
import { formatDay, toDay } from '../../utils/basics/dates';
import { dotted, plural } from '../../utils/basics/text';
import { Block } from '../ui/Block';
import { Button } from '../ui/Button';
import { confirm, tell, withProgress } from '../ui/dialogs';
import { explain } from '../ui/failures';
import { Text } from '../ui/Text';
import { toast } from '../ui/Toast';
import { useTask } from '../ui/useTask';

const describeSize = ({ dogs, records }: Summary) =>
  dotted(plural(dogs.length, 'dog'), plural(records, 'record'));

const Contents = ({ title, summary }: { title: string; summary: Summary | null }) => (
  <Block>
    <View>
      <Text type="label" color="muted">
        {title}
      </Text>
      <Text type="strong">{summary ? describeSize(summary) : 'A journal that can’t be read'}</Text>
      {!!summary?.dogs.length && (
        <Text type="detail" numberOfLines={4}>
          {summary.dogs.join(', ')}
        </Text>
      )}
    </View>
  </Block>
);

const ERASED = 'What is on this phone now will be erased. This can’t be undone.';

function warning(current: Awaited<ReturnType<typeof readReplaced>>) {
  if (!current) return `${ERASED} Backup may still save part of it first.`;
  if (current.dogs.length === 0) return undefined;
  return current.hasNewer ? `This phone has entries newer than the backup. ${ERASED}` : ERASED;
}

// The dialog is up from the moment of picking, so nothing else can start while a file is arriving.
const pickAndInspect = () =>
  withProgress('Checking the file', async (progress) => {
    const file = await pickFile();
    if (!file) return null;
    const backup = await inspectBackup(file, progress);
    return { backup, current: await readReplaced(backup) };
  });

const replaceWith = (backup: Backup) =>
  withProgress('Restoring', (progress) => restore(backup, progress)).then(
    () => toast(`Restored ${describeSize(summarize(backup))}`),
    (error: unknown) =>
      tell(
        'The restore didn’t finish',
        error instanceof JournalRemoved
          ? `${explain(error.reason)} ${error.message} Your backup file is unchanged: restore it again.`
          : `${explain(error)} Nothing was changed.`,
      ),
  );

async function pickAndRestore() {
  const picked = await pickAndInspect().catch(async (error: unknown) => {
    await tell("This file can't be restored", explain(error));
  });
  if (!picked) return;
  const { backup, current } = picked;
  const isConfirmed = await confirm(
    { title: 'Replace everything with this backup?', message: warning(current) },
    'Replace',
    <>
      <Contents
        title={`Backup of ${formatDay(toDay(new Date(backup.exportedAt)))}`}
        summary={summarize(backup)}
      />
      <Contents title="On this phone now" summary={current} />
    </>,
  );
  if (isConfirmed) await replaceWith(backup);
}

export function RestoreButton() {
  const task = useTask();
  return (
    <Button
      kind="soft"
      label="Restore"
      onPress={() => task.run(pickAndRestore, 'Couldn’t restore.')}
    />
  );
}
