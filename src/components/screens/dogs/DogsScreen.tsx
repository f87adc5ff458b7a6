import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { readLatestWeights } from '../../../services/journal/weights';
import { breedName, describeAge } from '../../../utils/dogs';
import { dotted } from '../../../utils/text';
import { formatMeasure } from '../../../utils/units';
import { useJournal } from '../../shared/JournalProvider';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Pending } from '../../ui/Pending';
import { Row } from '../../ui/Row';
import { Page, TabScreen } from '../../ui/Screen';
import { useScreenQuery } from '../../shared/useQuery';
import { NoDogs } from '../../shared/NoDogs';
import { DogAvatar } from '../../shared/DogAvatar';

const CHANGES = ['weights'] as const;

export function DogsScreen() {
  const navigation = useNavigation();
  const { dogs, settings, today } = useJournal();
  const weights = useScreenQuery(readLatestWeights, CHANGES);
  return (
    <TabScreen
      title="Dogs"
      footer={
        dogs.length > 0 && (
          <Button label="Add Dog" icon="add" onPress={() => navigation.navigate('AddDog')} />
        )
      }
    >
      <Page>
        {dogs.length === 0 && <NoDogs />}
        <View style={layout.stack}>
          {dogs.map((dog) => {
            const kg = weights.data?.get(dog.id);
            return (
              <Row
                key={dog.id}
                leading={<DogAvatar dog={dog} size={64} />}
                title={dog.name}
                details={[
                  breedName(dog),
                  dotted(
                    describeAge(dog, today),
                    kg ? formatMeasure(kg, settings.weightUnit) : null,
                  ),
                ]}
                onPress={() => navigation.navigate('DogDetail', { dogId: dog.id })}
              />
            );
          })}
        </View>
        {weights.failed && <Pending query={weights} />}
      </Page>
    </TabScreen>
  );
}
