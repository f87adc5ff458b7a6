import { View } from 'react-native';
import { RestoreButton } from '@/components/shared/backup/RestoreButton';
import { DogSwitcher } from '@/components/shared/dogs/DogSwitcher';
import { NoDogs } from '@/components/shared/dogs/NoDogs';
import { useAddEntry } from '@/components/shared/entries/useAddEntry';
import { useJournal, useNow } from '@/components/shared/journal/JournalProvider';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { RemindersBanner } from '@/components/shared/reminders/RemindersBanner';
import { navigate } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { PendingPage } from '@/components/ui/Pending';
import { Page, TabScreen } from '@/components/ui/Screen';
import { useSlow } from '@/components/ui/tasks';
import { layout } from '@/components/ui/themed';
import { readHome } from '@/services/journal/schedule';
import { Agenda } from './Agenda';

function AddButtons() {
  const [first, second] = useJournal().shownDogs;
  const addEntry = useAddEntry();
  const addWalk = () => navigate(['EditWalk', { dogId: second ? undefined : first?.id }]);
  const addCare = () => addEntry('careRecords');
  return (
    <View style={layout.wrap}>
      <Button label="Add walk" icon="walks" style={layout.grow} onPress={addWalk} />
      <Button kind="filled" label="Add care" icon="add" style={layout.grow} onPress={addCare} />
    </View>
  );
}

export function HomeScreen() {
  const { shownDogs } = useJournal();
  const now = useNow();
  const home = useScreenQuery(readHome, [shownDogs, now.day], ['careRecords', 'checkIns']);

  const slow = useSlow(!home.data);

  if (shownDogs.length === 0) {
    return (
      <TabScreen title="Home">
        <Page>
          <RemindersBanner />
          <NoDogs>
            <RestoreButton />
          </NoDogs>
        </Page>
      </TabScreen>
    );
  }
  // Drawing the frame first would hold up the read.
  if (!home.data && !home.failed && !slow) return null;
  return (
    <TabScreen title="Home" footer={<AddButtons />}>
      <DogSwitcher />
      {home.data ? <Agenda home={home.data} now={now} /> : <PendingPage query={home} />}
    </TabScreen>
  );
}
