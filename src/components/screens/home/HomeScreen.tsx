import { useCallback } from 'react';
import { readHome } from '../../../services/journal/home';
import { RestoreButton } from '../../shared/RestoreButton';
import { DogSwitcher } from '../../shared/DogSwitcher';
import { NoDogs } from '../../shared/NoDogs';
import { useJournal } from '../../shared/JournalProvider';
import { useAddEntry } from '../../shared/useAddEntry';
import { RemindersBanner } from '../../shared/RemindersBanner';
import { Button } from '../../ui/Button';
import { Pending } from '../../ui/Pending';
import { Page, TabScreen } from '../../ui/Screen';
import { useScreenQuery } from '../../shared/useQuery';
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
