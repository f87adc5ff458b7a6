import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';
import type { IconName } from '@/config/icons';
import { TOUCH } from '@/config/theme';
import { useSlow } from './tasks';
import { Icon, layout, Text, Touch, useColors } from './themed';

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** `outlined` is for a button on a coloured row, where a soft one would not show. */
  kind?: 'filled' | 'soft' | 'outlined' | 'plain';
  icon?: IconName;
  busy?: boolean;
  /** For several in a row. */
  small?: boolean;
  /** For a screen reader, where the label alone would be ambiguous. */
  spokenLabel?: string;
  style?: ViewProps['style'];
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: 18,
    maxWidth: '100%',
  },
  filled: { minHeight: 50 },
  soft: {},
  outlined: { borderWidth: 1 },
  plain: { paddingHorizontal: 8 },
  small: { minHeight: TOUCH, paddingVertical: 4, paddingHorizontal: 8 },
});

const GROUNDS = {
  filled: 'accent',
  soft: 'accentSoft',
  outlined: 'ground',
  plain: undefined,
} as const;

export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'soft', icon, busy, small, spokenLabel, style } = props;
  const colors = useColors();
  const slow = useSlow(!!busy);
  const color = kind === 'filled' ? 'onAccent' : 'accent';
  return (
    <Touch
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      onPress={() => onPress()}
      ground={GROUNDS[kind]}
      style={[
        layout.round,
        styles.button,
        styles[kind],
        small && styles.small,
        { borderColor: colors.outline },
        style,
      ]}
    >
      {slow ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text type={small ? 'label' : 'strong'} color={color} style={layout.centered}>
        {label}
      </Text>
    </Touch>
  );
}
