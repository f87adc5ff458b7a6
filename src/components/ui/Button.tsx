import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/config/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { layout, useColors } from './theme';
import { Touch } from './Touch';
import { useSlow } from './useTask';

type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: 'filled' | 'soft' | 'plain';
  icon?: IconName;
  busy?: boolean;
  /** For a screen reader, where the label alone would be ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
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
  plain: { paddingHorizontal: 8 },
});

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  busy,
  spokenLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const slow = useSlow(!!busy);
  const color = kind === 'filled' ? 'onAccent' : 'accent';
  const backgroundColor = { filled: colors.accent, soft: colors.accentSoft, plain: undefined }[
    kind
  ];
  return (
    <Touch
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[layout.round, styles.button, styles[kind], { backgroundColor }, style]}
    >
      {slow ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <Text type="strong" color={color} style={layout.centered}>
        {label}
      </Text>
    </Touch>
  );
}
