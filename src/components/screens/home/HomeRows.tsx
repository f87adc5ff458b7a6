import { StyleSheet } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { checkInLook } from '@/components/shared/entries/EntryRow';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { ItemRow } from '@/components/shared/reminders/ItemRow';
import { editRecord, logNextDose, navigate } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { memoByValue, Row } from '@/components/ui/Row';
import { offerUndo, useTask } from '@/components/ui/tasks';
import { Icon } from '@/components/ui/themed';
import { TOUCH } from '@/config/theme';
import { deleteRecord } from '@/services/journal/care';
import { checkInAllFine, logDone } from '@/services/journal/schedule';
import { describeNextDue } from '@/utils/agenda/dueText';
import { doneOf, type AgendaItem } from '@/utils/agenda/items';
import { describeOnHome } from '@/utils/agenda/rowText';
import type { Clock } from '@/utils/basics/dates';
import { dotted, formatDay, plural } from '@/utils/basics/text';
import type { CareRecord } from '@/utils/model/care';
import { careTitle, productOf } from '@/utils/model/careKind';
import type { CheckIn, Dog } from '@/utils/model/records';

const styles = StyleSheet.create({ done: { minHeight: TOUCH, paddingHorizontal: 14 } });

function DueRowView({ item, now }: { item: AgendaItem; now: Clock }) {
  const { shownDogs } = useJournal();
  const task = useTask();
  const { name, dog } = item;
  const done = doneOf(item, now);
  const openForm = () => navigate(logNextDose(item));
  const log = () =>
    task.run(async () => {
      const record = await logDone(item);
      const { dose, nextDue: day } = record;
      const next = day ? `. ${describeNextDue({ day, time: null }, now)}` : '';
      offerUndo(`Logged ${dotted(name, dose ?? productOf(record))}${next}`, () =>
        deleteRecord(record.id),
      );
    });

  return (
    <ItemRow
      item={item}
      text={describeOnHome(item, now)}
      namesDog={shownDogs.length > 1}
      action={
        done && (
          <Button
            kind="filled"
            style={styles.done}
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
  const { shownDogs } = useJournal();
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dotted(careTitle(record), shownDogs.length > 1 && dog.name, 'check the date')}
      details={[`It is dated ${formatDay(record.dateGiven)}, in the future`]}
      tone="caution"
      onPress={() => navigate(editRecord(record))}
    />
  );
}

function CheckInRowView({ dog, checkIn }: { dog: Dog; checkIn?: CheckIn }) {
  const { shownDogs } = useJournal();
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dotted(checkIn ? 'Checked in' : 'Check in', shownDogs.length > 1 && dog.name)}
      {...(checkIn ? checkInLook(checkIn) : { details: ['Not done yet today'] })}
      trailing={checkIn && <Icon name="check" />}
      onPress={() => navigate(['EditCheckIn', { dogId: dog.id }])}
    />
  );
}

export const CheckInRow = memoByValue(CheckInRowView);

/** Checks in each of `dogs` at Good, Good, normal. */
export function AllFineButton({ dogs }: { dogs: Dog[] }) {
  const task = useTask();
  async function checkIn() {
    const { count, undo } = await checkInAllFine(dogs);
    offerUndo(`Checked in ${plural(count, 'dog')}`, undo);
  }
  return <Button label="All fine" onPress={() => task.run(checkIn)} />;
}
