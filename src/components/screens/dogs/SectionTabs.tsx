import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { SECTIONS, type SectionName } from './sections';

const ROWS: SectionName[][] = [
  ['careRecords', 'schedule'],
  ['weights', 'checkIns', 'walks'],
];

const ARCHIVED_ROWS: SectionName[][] = [
  ['careRecords', 'weights'],
  ['checkIns', 'walks'],
];

type Props = { archived: boolean; chosen: SectionName; onChoose: (name: SectionName) => void };

/** The rows are set, so that no chip is left alone on one. */
export const SectionTabs = ({ archived, chosen, onChoose }: Props) => (
  <View role="tablist" style={{ gap: layout.chips.gap }}>
    {(archived ? ARCHIVED_ROWS : ROWS).map((names, row) => (
      <View key={row} style={layout.chips}>
        {names.map((name) => (
          <Chip
            key={name}
            role="tab"
            grow
            label={SECTIONS[name].label}
            chosen={name === chosen}
            onPress={() => onChoose(name)}
          />
        ))}
      </View>
    ))}
  </View>
);
