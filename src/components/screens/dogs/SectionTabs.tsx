import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { Touch } from '@/components/ui/Touch';
import { keysOf } from '@/utils/basics/collections';

/** The words of each section of Dog Detail. */
export const SECTIONS = {
  careRecords: {
    label: 'Care',
    spokenLabel: 'Care history',
    add: 'Add care',
    empty: 'No care recorded',
    hint: 'Add a vaccine or a dose, and its next date is worked out for you.',
  },
  schedule: { label: 'Schedule' },
  weights: {
    label: 'Weight',
    add: 'Add weight',
    empty: 'No weights yet',
    hint: 'Add one to start the chart.',
  },
  checkIns: {
    label: 'Check-ins',
    add: 'Check in',
    empty: 'No check-ins yet',
    hint: 'A daily note of appetite, energy and stool shows a vet what changed.',
  },
  walks: {
    label: 'Walks',
    add: 'Add walk',
    empty: 'No walks yet',
    hint: 'Walks add up in the visit summary.',
  },
};

export type SectionName = keyof typeof SECTIONS;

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
