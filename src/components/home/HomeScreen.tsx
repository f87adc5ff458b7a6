import { useCallback } from 'react';
import { readHome } from '../../services/home';
import { RestoreButton } from '../backup/RestoreButton';
import { DogSwitcher } from '../dogs/DogSwitcher';
import { NoDogs } from '../dogs/NoDogs';
import { useJournal } from '../journal/JournalProvider';
import { useAddEntry } from '../log/useAddEntry';
import { RemindersBanner } from '../reminders/RemindersBanner';
import { Button } from '../ui/Button';
import { Pending } from '../ui/Pending';
import { Page, TabScreen } from '../ui/Screen';
import { useScreenQuery } from '../ui/useQuery';
import { DueLists } from './DueLists';
import { TodaysCheckIns } from './TodaysCheckIns';

const CHANGES = ['careRecords', 'checkIns'] as const;

export function HomeScreen() {
  const { dogs, selectedId, today } = useJournal();
  const addEntry = useAddEntry();
  const home = useScreenQuery(
    useCallback(() => readHome(selectedId, today), [selectedId, today]),
    CHANGES,
  );
  const hasDogs = dogs.length > 0;

  return (
    <TabScreen
      title="Home"
      footer={
        hasDogs && <Button label="Add care" icon="add" onPress={() => addEntry('careRecords')} />
      }
    >
      {hasDogs && <DogSwitcher />}
      <Page>
        <RemindersBanner />
        {!hasDogs ? (
          <NoDogs>
            <RestoreButton />
          </NoDogs>
        ) : home.data ? (
          <>
            <DueLists due={home.data.due} />
            <TodaysCheckIns checkIns={home.data.checkIns} />
          </>
        ) : (
          <Pending query={home} />
        )}
      </Page>
    </TabScreen>
  );
}
