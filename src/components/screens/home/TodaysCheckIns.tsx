import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { describeCheckIn } from '../../../utils/entryText';
import type { CheckIn } from '../../../utils/records';
import { dotted } from '../../../utils/text';
import { DogAvatar } from '../../shared/DogAvatar';
import { useJournal } from '../../shared/JournalProvider';
import { Section } from '../../ui/Block';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';

export const TodaysCheckIns = memo(function TodaysCheckIns({ checkIns }: { checkIns: CheckIn[] }) {
  const navigation = useNavigation();
  const { shownDogs } = useJournal();
  return (
    <Section title="Today’s check-in">
      {shownDogs.map((dog) => {
        const checkIn = checkIns.find(({ dogId }) => dogId === dog.id);
        return (
          <Row
            key={dog.id}
            leading={<DogAvatar dog={dog} />}
            title={dotted(checkIn ? 'Checked in' : 'Check in', dog.name)}
            details={[checkIn ? describeCheckIn(checkIn) : 'Not done yet today']}
            tone={checkIn ? undefined : 'accent'}
            trailing={checkIn && <Icon name="check" />}
            onPress={() => navigation.navigate('EditCheckIn', { dogId: dog.id })}
          />
        );
      })}
    </Section>
  );
});
