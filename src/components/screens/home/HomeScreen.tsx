import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { RestoreButton } from '@/components/shared/backup/RestoreButton';
import { DogSwitcher } from '@/components/shared/dogs/DogSwitcher';
import { NoDogs } from '@/components/shared/dogs/NoDogs';
import { useAddEntry } from '@/components/shared/entries/useAddEntry';
import { useJournal, useNow } from '@/components/shared/journal/JournalProvider';
import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { RemindersBanner } from '@/components/shared/reminders/RemindersBanner';
import { Button } from '@/components/ui/Button';
import { PendingPage } from '@/components/ui/Pending';
import { Page, TabScreen } from '@/components/ui/Screen';
import { layout } from '@/components/ui/theme';
import { useSlow } from '@/components/ui/useTask';
import { readHome } from '@/services/journal/home';
import { Agenda } from './Agenda';

const CHANGES = ['careRecords', 'checkIns'] as const;

function AddButtons() {
  const navigation = useNavigation();
  const { shownDogs } = useJournal();
  const addEntry = useAddEntry();
  const dogId = shownDogs.length === 1 ? shownDogs[0]?.id : undefined;
  return (
    <View style={layout.wrap}>
      <Button
        kind="soft"
        label="Add walk"
        icon="walks"
        style={layout.grow}
        onPress={() => navigation.navigate('EditWalk', { dogId })}
      />
      <Button
        label="Add care"
        icon="add"
        style={layout.grow}
        onPress={() => addEntry('careRecords')}
      />
    </View>
  );
}

export function HomeScreen() {
  const { shownDogs } = useJournal();
  const now = useNow();
  const home = useScreenQuery(
    useCallback(() => readHome(shownDogs, now.day), [shownDogs, now.day]),
    CHANGES,
  );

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
