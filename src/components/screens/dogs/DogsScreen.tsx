import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { NoDogs } from '@/components/shared/dogs/NoDogs';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { navigate } from '@/components/shared/routes';
import { Section } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { LazyList } from '@/components/ui/LazyList';
import { Pending } from '@/components/ui/Pending';
import { Row } from '@/components/ui/Row';
import { TabScreen } from '@/components/ui/Screen';
import { layout } from '@/components/ui/themed';
import { readLatestWeights } from '@/services/journal/dailyEntries';
import { dotted } from '@/utils/basics/text';
import { breedName, describeAge, describeArchive } from '@/utils/model/dogText';
import type { Dog } from '@/utils/model/records';
import { formatWeight } from '@/utils/weight/guidance';

function DogRow({ dog, kg }: { dog: Dog; kg?: number | null }) {
  const { settings, today } = useJournal();
  return (
    <Row
      leading={<DogAvatar dog={dog} size={64} />}
      title={dog.name}
      details={[
        breedName(dog),
        dotted(describeAge(dog, today), kg ? formatWeight(kg, dog, settings.weightUnit) : null),
        describeArchive(dog),
      ]}
      onPress={() => navigate(['DogDetail', { dogId: dog.id }])}
    />
  );
}

export function DogsScreen() {
  const { dogs, activeDogs } = useJournal();
  const weights = useScreenQuery(readLatestWeights, [], ['weights']);
  const archived = dogs.filter(({ archivedOn }) => archivedOn);
  return (
    <TabScreen
      title="Dogs"
      footer={
        dogs.length > 0 && (
          <Button
            kind="filled"
            label="Add Dog"
            icon="add"
            onPress={() => navigate(['AddDog', {}])}
          />
        )
      }
    >
      <LazyList
        contentContainerStyle={[layout.page, layout.stack]}
        screenful={8}
        items={[...activeDogs, ...archived]}
        header={dogs.length === 0 ? <NoDogs /> : weights.failed && <Pending query={weights} />}
        renderItem={(dog) => {
          const row = <DogRow key={dog.id} dog={dog} kg={weights.data?.get(dog.id)} />;
          return dog === archived[0] ? (
            <Section key={dog.id} title="Archived">
              {row}
            </Section>
          ) : (
            row
          );
        }}
      />
    </TabScreen>
  );
}
