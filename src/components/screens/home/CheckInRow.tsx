import { useNavigation } from '@react-navigation/native';
import { checkInLook } from '@/components/shared/checkInLook';
import { DogAvatar } from '@/components/shared/DogAvatar';
import { useJournal } from '@/components/shared/JournalProvider';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { memoByValue } from '@/components/ui/memoByValue';
import { offerUndo } from '@/components/ui/offerUndo';
import { Row } from '@/components/ui/Row';
import { useTask } from '@/components/ui/useTask';
import { checkInAllFine } from '@/services/journal/home';
import { dotted, plural } from '@/utils/basics/text';
import type { CheckIn, Dog } from '@/utils/model/records';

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
