import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, Text, Touch, useColors } from './themed';

type Props = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  leading?: ReactNode;
  grow?: boolean;
  role?: 'radio' | 'checkbox';
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    gap: 8,
    borderWidth: 2,
    paddingVertical: 4,
    paddingHorizontal: 14,
    maxWidth: '100%',
  },
  led: { paddingLeft: 4 },
  grow: { flexGrow: 1, paddingHorizontal: 6 },
});

/** One of a set of one-tap choices. */
export function Chip({ label, chosen, onPress, leading, grow, role = 'radio' }: Props) {
  const border = { borderColor: useColors()[chosen ? 'accent' : 'block'] };
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      ground={chosen ? 'accentSoft' : 'block'}
      style={[layout.round, styles.chip, !!leading && styles.led, grow && styles.grow, border]}
    >
      {leading}
      <Text type="label" color={chosen ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touch>
  );
}
