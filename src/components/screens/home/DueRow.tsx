import { DogAvatar } from '@/components/shared/DogAvatar';
import { ItemRow } from '@/components/shared/ItemRow';
import { useJournal } from '@/components/shared/JournalProvider';
import { editRecord, logNextDose } from '@/components/shared/routes';
import { useOpen } from '@/components/shared/useOpen';
import { Button } from '@/components/ui/Button';
import { memoByValue } from '@/components/ui/memoByValue';
import { offerUndo } from '@/components/ui/offerUndo';
import { Row } from '@/components/ui/Row';
import { useTask } from '@/components/ui/useTask';
import { logDone } from '@/services/journal/schedule';
import { describeNextDue } from '@/utils/agenda/dueText';
import { doneOf, type AgendaItem } from '@/utils/agenda/items';
import { describeOnHome } from '@/utils/agenda/rowText';
import { formatDay, type WallTime } from '@/utils/basics/dates';
import { dotted } from '@/utils/basics/text';
import { repeatedDose } from '@/utils/care/reminder';
import type { CareRecord } from '@/utils/model/care';
import { careTitle } from '@/utils/model/careKind';
import type { Dog } from '@/utils/model/records';

function DueRowView({ item, now }: { item: AgendaItem; now: WallTime }) {
  const { open } = useOpen();
  const { hour12, shownDogs } = useJournal();
  const task = useTask();
  const { name, dog } = item;
  const text = describeOnHome(item, now, hour12);
  const done = doneOf(item, now);
  const openForm = () => open(logNextDose(item));
  const log = () =>
    task.run(async () => {
      const logged = `Logged ${dotted(name, text.what.at(-1))}`;
      const day = item.kind === 'care' && repeatedDose(item.series, dog.birthDate, now.day).nextDue;
      const next = day ? `. ${describeNextDue({ day, time: null }, hour12)}` : '';
      offerUndo(logged + next, await logDone(item));
    });

  return (
    <ItemRow
      leading={<DogAvatar dog={dog} />}
      text={text}
      dogName={shownDogs.length > 1 ? dog.name : undefined}
      action={
        done && (
          <Button
            kind="soft"
            label="Done"
            spokenLabel={`Done: ${name}, ${dog.name}`}
            onPress={done === 'log' ? log : openForm}
          />
        )
      }
      onPress={openForm}
    />
  );
}

export const DueRow = memoByValue(DueRowView);

/** Points to a dose that is dated well ahead of today. */
export function MisdatedRow({ record, dog }: { record: CareRecord; dog: Dog }) {
  const { open } = useOpen();
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dotted(careTitle(record), 'check the date')}
      details={[dotted(dog.name, `A dose is dated ${formatDay(record.dateGiven)}, in the future`)]}
      tone="accent"
      onPress={() => open(editRecord(record))}
    />
  );
}
