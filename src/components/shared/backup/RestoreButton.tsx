import { View } from 'react-native';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { askAmong, tell, withProgress } from '@/components/ui/dialogs';
import { explain, useTask } from '@/components/ui/tasks';
import { Text } from '@/components/ui/themed';
import { toast } from '@/components/ui/Toast';
import {
  cancelRestore,
  inspectBackup,
  readReplaced,
  restore,
  type Inspected,
  type Summary,
} from '@/services/backup/restore';
import { usesHour12 } from '@/services/device/clock';
import { pickFile } from '@/services/device/files';
import { NoRoom } from '@/services/device/room';
import { toWallTime } from '@/utils/basics/dates';
import { Refusal } from '@/utils/basics/refusal';
import { dotted, formatDay, formatTime, plural } from '@/utils/basics/text';
import { offeringBackup } from './makeBackup';

const describeSize = ({ dogs, records }: Summary) =>
  dotted(plural(dogs, 'dog'), plural(records, 'record'));

const Contents = ({ title, summary }: { title: string; summary: Summary | null }) => (
  <Block>
    <View>
      <Text type="label" color="muted">
        {title}
      </Text>
      <Text type="strong">{summary ? describeSize(summary) : 'A journal that can’t be read'}</Text>
      {!!summary?.dogs && (
        <Text type="detail" numberOfLines={4}>
          {summary.names.join(', ')}
        </Text>
      )}
    </View>
  </Block>
);

const ERASED = 'What is on this phone now will be erased. This can’t be undone.';

type Current = Awaited<ReturnType<typeof readReplaced>>;

function warning(current: Current) {
  if (!current) return `${ERASED} A backup may still save some or all of it.`;
  if (current.dogs === 0) return undefined;
  return current.hasNewer ? `This phone has entries newer than the backup. ${ERASED}` : ERASED;
}

function titleOf({ exportedAt, isPartial }: Inspected) {
  const { day, time } = toWallTime(new Date(exportedAt));
  return `${isPartial ? 'Partial backup' : 'Backup'} of ${formatDay(day)}, ${formatTime(time, usesHour12())}`;
}

const askReplace = (backup: Inspected, current: Current) =>
  askAmong<'replace' | 'backUp'>(
    { title: 'Replace everything with this backup?', message: warning(current) },
    { Replace: 'replace', ...(current?.dogs !== 0 && { 'Back up first': 'backUp' }) },
    <>
      <Contents title={titleOf(backup)} summary={backup} />
      {backup.isPartial && (
        <Text type="label" color="caution">
          It was made from a damaged journal, so records may be missing.
        </Text>
      )}
      <Contents title="On this phone now" summary={current} />
    </>,
  );

// The dialog is up from the moment of picking, so nothing else can start while a file is arriving.
const pickAndInspect = () =>
  withProgress('Checking the file', async (progress) => {
    const file = await pickFile();
    if (!file) return null;
    const backup = await inspectBackup(file, progress);
    return { backup, current: await readReplaced(backup) };
  });

async function pickAndRestore() {
  const picked = await pickAndInspect();
  if (!picked) return;
  const { backup, current } = picked;
  if (!(await offeringBackup(() => askReplace(backup, current)))) return cancelRestore();
  await withProgress('Restoring', restore);
  toast(`Restored ${describeSize(backup)}`);
}

const tellFailure = (error: unknown) =>
  error instanceof Refusal && !(error instanceof NoRoom)
    ? tell("This file can't be restored", error.message)
    : tell('The restore didn’t finish', `${explain(error)} Nothing was changed.`);

export function RestoreButton() {
  const task = useTask();
  const start = () => task.run(() => pickAndRestore().catch(tellFailure));
  return <Button label="Restore" onPress={start} />;
}
