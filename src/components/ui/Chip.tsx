import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { layout, useColors } from './theme';
import { Touch } from './Touch';

type Props = {
  label: string;
  chosen: boolean;
  onPress: () => void;
  leading?: ReactNode;
  grow?: boolean;
  role?: 'radio' | 'checkbox' | 'tab';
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
  const colors = useColors();
  return (
    <Touch
      role={role}
      aria-label={label}
      {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
      onPress={onPress}
      style={[
        layout.round,
        styles.chip,
        !!leading && styles.led,
        grow && styles.grow,
        {
          backgroundColor: chosen ? colors.accentSoft : colors.block,
          borderColor: chosen ? colors.accent : colors.block,
        },
      ]}
    >
      {leading}
      <Text type="label" color={chosen ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touch>
  );
}
