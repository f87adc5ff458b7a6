import { useNavigation } from '@react-navigation/native';
import { logDose } from '../../../services/journal/care';
import { describeItem, type AgendaItem } from '../../../utils/agenda/lists';
import { formatDay, formatTime, type WallTime } from '../../../utils/basics/dates';
import { isRoutineDose, type Due } from '../../../utils/care/reminder';
import type { CareRecord } from '../../../utils/model/care';
import type { Dog } from '../../../utils/model/records';
import { careTitle } from '../../../utils/model/careKind';
import { dotted } from '../../../utils/basics/text';
import { DogAvatar } from '../../shared/DogAvatar';
import { useJournal } from '../../shared/JournalProvider';
import { Button } from '../../ui/Button';
import { memoByValue } from '../../ui/memoByValue';
import { Row } from '../../ui/Row';
import { useTask } from '../../ui/useTask';
import { offerUndo } from '../../ui/offerUndo';

function DueRowView({ item, now }: { item: AgendaItem; now: WallTime }) {
  const navigation = useNavigation();
  const { hour12 } = useJournal();
  const task = useTask();
  const { series, dog, due } = item;
  const { latest } = series;
  const name = careTitle(latest);
  const { title, date, given, missed, late } = describeItem(item, now, hour12);
  const isRoutine = due && isRoutineDose(series, due, dog, now);

  async function log(dose: Due) {
    const undo = await logDose(series, dose, dog);
    offerUndo(
      `Logged ${dotted(name, latest.dose, dose.time && formatTime(dose.time, hour12))}`,
      undo,
    );
  }

  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={title}
      details={[
        dotted(dog.name, (isRoutine || latest.type === 'medication') && latest.dose, date),
        given,
        missed,
      ]}
      tone={late ? 'overdue' : undefined}
      action={
        isRoutine && (
          <Button
            kind="soft"
            label="Done"
            spokenLabel={`Done: ${name}, ${dog.name}`}
            onPress={() => task.run(() => log(due))}
          />
        )
      }
      onPress={() => navigation.navigate('EditCare', { dogId: dog.id, last: latest })}
    />
  );
}

export const DueRow = memoByValue(DueRowView);

/** Points to a dose that is dated well ahead of today. */
export function MisdatedRow({ record, dog }: { record: CareRecord; dog: Dog }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<DogAvatar dog={dog} />}
      title={dotted(careTitle(record), 'check the date')}
      details={[dotted(dog.name, `A dose is dated ${formatDay(record.dateGiven)}, in the future`)]}
      tone="accent"
      onPress={() => navigation.navigate('EditCare', { dogId: dog.id, stored: record })}
    />
  );
}
