import { useMemo, useState } from 'react';
import { DogSwitcher } from '@/components/shared/DogSwitcher';
import { EntryList } from '@/components/shared/EntryList';
import { useJournal } from '@/components/shared/JournalProvider';
import { NoDogs } from '@/components/shared/NoDogs';
import { useAddEntry } from '@/components/shared/useAddEntry';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page, TabScreen } from '@/components/ui/Screen';
import { ENTRY_KINDS } from '@/config/choices';
import { keysOf } from '@/utils/basics/choices';
import { SearchField } from './SearchField';

export function LogScreen() {
  const { dogs, activeDogs, selectedId } = useJournal();
  const addEntry = useAddEntry();
  const [typed, setTyped] = useState('');
  const filter = useMemo(() => ({ dogId: selectedId, kinds: keysOf(ENTRY_KINDS) }), [selectedId]);

  if (dogs.length === 0) {
    return (
      <TabScreen title="Log">
        <Page>
          <NoDogs />
        </Page>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Log"
      besideTitle={<SearchField value={typed} onChange={setTyped} />}
      footer={activeDogs.length > 0 && <Button label="Add entry" icon="add" onPress={addEntry} />}
    >
      {dogs.length > 1 && <DogSwitcher />}
      <EntryList
        filter={filter}
        search={typed.trim()}
        empty={
          <Notice
            icon="log"
            title="Nothing logged yet"
            message="Care, weights, check-ins and walks all appear here, newest first."
          />
        }
      />
    </TabScreen>
  );
}
