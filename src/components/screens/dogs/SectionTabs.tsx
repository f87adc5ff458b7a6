import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useColors } from '@/components/ui/useColors';
import { keysOf } from '@/utils/basics/choices';
import { SECTIONS, type SectionName } from './sections';

const styles = StyleSheet.create({
  // Only large text takes a second row.
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, borderBottomWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3 },
});

type Props = { archived: boolean; chosen: SectionName; onChoose: (name: SectionName) => void };

export function SectionTabs({ archived, chosen, onChoose }: Props) {
  const colors = useColors();
  const names = keysOf(SECTIONS).filter((name) => !archived || name !== 'schedule');
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.rule }]}>
      {names.map((name) => {
        const section = SECTIONS[name];
        const selected = name === chosen;
        return (
          <Touch
            key={name}
            role="tab"
            aria-label={'spokenLabel' in section ? section.spokenLabel : section.label}
            aria-selected={selected}
            onPress={() => onChoose(name)}
            style={[styles.tab, { borderColor: selected ? colors.accent : 'transparent' }]}
          >
            <Text type="label" color={selected ? 'accent' : 'muted'}>
              {section.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
