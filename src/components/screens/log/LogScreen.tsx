import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { DogSwitcher } from '@/components/shared/dogs/DogSwitcher';
import { NoDogs } from '@/components/shared/dogs/NoDogs';
import { EntryList } from '@/components/shared/entries/EntryList';
import { useAddEntry } from '@/components/shared/entries/useAddEntry';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Button } from '@/components/ui/Button';
import { useInputStyle } from '@/components/ui/fields/Field';
import { Page, TabScreen } from '@/components/ui/Screen';
import { Icon, layout, Touch, useColors } from '@/components/ui/themed';
import { ENTRY_KINDS } from '@/config/choices';
import { RADIUS, TOUCH } from '@/config/theme';
import { prepareSearch } from '@/services/journal/search';
import { keysOf } from '@/utils/basics/collections';

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 180, justifyContent: 'center' },
  input: { minHeight: TOUCH, paddingLeft: 42, paddingRight: TOUCH, borderRadius: RADIUS.round },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

type Props = { value: string; onChange: (text: string) => void };

function SearchField({ value, onChange }: Props) {
  const colors = useColors();
  const { box, text } = useInputStyle();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder="Search"
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        // If this fails, the search itself will, and say so.
        onFocus={() => void prepareSearch().catch(() => {})}
        style={[box, text, styles.input]}
      />
      <View style={styles.glass}>
        <Icon name="search" color="muted" size={20} />
      </View>
      {value !== '' && (
        <Touch
          aria-label="Clear search"
          onPress={() => onChange('')}
          style={[layout.round, styles.clear]}
        >
          <Icon name="clear" size={20} />
        </Touch>
      )}
    </View>
  );
}

const EMPTY = {
  icon: 'log',
  title: 'Nothing logged yet',
  message: 'Care, weights, check-ins and walks all appear here, newest first.',
} as const;

export function LogScreen() {
  const { dogs, activeDogs, selectedId } = useJournal();
  const addEntry = useAddEntry();
  const [typed, setTyped] = useState('');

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
      footer={
        activeDogs.length > 0 && (
          <Button kind="filled" label="Add entry" icon="add" onPress={addEntry} />
        )
      }
    >
      {dogs.length > 1 && <DogSwitcher />}
      <EntryList
        filter={{ dogId: selectedId, kinds: keysOf(ENTRY_KINDS) }}
        search={typed.trim()}
        empty={EMPTY}
      />
    </TabScreen>
  );
}
