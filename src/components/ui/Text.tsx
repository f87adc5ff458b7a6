import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { TYPE, type ColorRole } from '@/config/theme';
import { useColors } from './theme';

type Props = TextProps & { type?: keyof typeof TYPE; color?: ColorRole };

const styles = StyleSheet.create({
  ...TYPE,
  // A right-to-left name would otherwise move its whole line to the other side.
  base: {
    textAlign: 'left',
    writingDirection: 'ltr',
    minWidth: 0,
    maxWidth: '100%',
    flexShrink: 1,
  },
});

export function Text({ type = 'body', color = 'text', style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      role={type === 'title' || type === 'heading' ? 'heading' : undefined}
      style={[styles.base, styles[type], { color: colors[color] }, style]}
      {...rest}
    />
  );
}

export const Hint = (props: TextProps) => <Text type="detail" color="muted" {...props} />;
