import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { useColors } from './useColors';

type Props = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  leading?: ReactNode;
  grow?: boolean;
  role?: 'radio' | 'tab';
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 6,
    paddingHorizontal: 16,
    maxWidth: '100%',
  },
  led: { paddingLeft: 6 },
  grow: { flexGrow: 1, paddingHorizontal: 8 },
});

/** One of a set of one-tap choices. */
export function Chip({ label, chosen, onPress, leading, grow, role = 'radio' }: Props) {
  const colors = useColors();
  return (
    <Touch
      role={role}
      aria-label={label}
      {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen }}
      onPress={onPress}
      style={[
        layout.round,
        styles.chip,
        !!leading && styles.led,
        grow && styles.grow,
        { backgroundColor: chosen ? colors.accent : colors.block },
      ]}
    >
      {leading}
      <Text type="label" color={chosen ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touch>
  );
}
