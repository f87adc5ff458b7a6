import { useNavigation } from '@react-navigation/native';
import { checkInAllFine } from '../../../services/journal/home';
import type { CheckIn, Dog } from '../../../utils/model/records';
import { dotted, plural } from '../../../utils/basics/text';
import { checkInLook } from '../../shared/checkInLook';
import { DogAvatar } from '../../shared/DogAvatar';
import { useJournal } from '../../shared/JournalProvider';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { memoByValue } from '../../ui/memoByValue';
import { Row } from '../../ui/Row';
import { useTask } from '../../ui/useTask';
import { offerUndo } from '../../ui/offerUndo';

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
  return <Button kind="soft" icon="check" label="All fine" onPress={() => task.run(checkIn)} />;
}
