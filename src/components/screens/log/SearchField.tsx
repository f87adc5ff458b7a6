import { StyleSheet, TextInput, View } from 'react-native';
import { useInputStyle } from '@/components/ui/fields/Field';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Touch } from '@/components/ui/Touch';
import { useColors } from '@/components/ui/useColors';
import { RADIUS, TOUCH } from '@/config/theme';
import { prepareSearch } from '@/services/journal/search';

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 180, justifyContent: 'center' },
  input: { minHeight: TOUCH, paddingLeft: 42, paddingRight: TOUCH, borderRadius: RADIUS.round },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});

type Props = { value: string; onChange: (text: string) => void };

export function SearchField({ value, onChange }: Props) {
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
