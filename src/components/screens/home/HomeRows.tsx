import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { checkInLook } from '@/components/shared/entries/EntryRow';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { ItemRow } from '@/components/shared/reminders/ItemRow';
import { editRecord, logNextDose, useOpen } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { offerUndo } from '@/components/ui/failures';
import { Icon } from '@/components/ui/Icon';
import { memoByValue, Row } from '@/components/ui/Row';
import { useTask } from '@/components/ui/useTask';
import { TOUCH } from '@/config/theme';
import { deleteRecord } from '@/services/journal/care';
import { checkInAllFine } from '@/services/journal/home';
import { logDone } from '@/services/journal/schedule';
import { describeNextDue } from '@/utils/agenda/dueText';
import { doneOf, type AgendaItem } from '@/utils/agenda/items';
import { describeOnHome } from '@/utils/agenda/rowText';
import { formatDay, type WallTime } from '@/utils/basics/dates';
import { dotted, plural } from '@/utils/basics/text';
import type { CareRecord } from '@/utils/model/care';
import { careTitle, productOf } from '@/utils/model/careKind';
import type { CheckIn, Dog } from '@/utils/model/records';

const styles = StyleSheet.create({ done: { minHeight: TOUCH, paddingHorizontal: 14 } });

function DueRowView({ item, now }: { item: AgendaItem; now: WallTime }) {
  const { open } = useOpen();
  const { hour12, shownDogs } = useJournal();
  const task = useTask();
  const { name, dog } = item;
  const done = doneOf(item, now);
  const openForm = () => open(logNextDose(item));
  const log = () =>
    task.run(async () => {
      const record = await logDone(item);
      const { dose, nextDue: day } = record;
      const next = day ? `. ${describeNextDue({ day, time: null }, hour12)}` : '';
      offerUndo(`Logged ${dotted(name, dose ?? productOf(record))}${next}`, () =>
        deleteRecord(record.id),
      );
    });

  return (
    <ItemRow
      item={item}
      text={describeOnHome(item, now, hour12)}
      namesDog={shownDogs.length > 1}
      action={
        done && (
          <Button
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
  const { open } = useOpen();
  const { shownDogs } = useJournal();
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dotted(careTitle(record), shownDogs.length > 1 && dog.name, 'check the date')}
      details={[`It is dated ${formatDay(record.dateGiven)}, in the future`]}
      tone="caution"
      onPress={() => open(editRecord(record))}
    />
  );
}

function CheckInRowView({ dog, checkIn }: { dog: Dog; checkIn?: CheckIn }) {
  const navigation = useNavigation();
  const { shownDogs } = useJournal();
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dotted(checkIn ? 'Checked in' : 'Check in', shownDogs.length > 1 && dog.name)}
      {...(checkIn ? checkInLook(checkIn) : { details: ['Not done yet today'] })}
      trailing={checkIn && <Icon name="check" />}
      onPress={() => navigation.navigate('EditCheckIn', { dogId: dog.id })}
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
  return <Button kind="soft" label="All fine" onPress={() => task.run(checkIn)} />;
}
