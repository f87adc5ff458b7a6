import { createContext, useContext } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  Text as NativeText,
  View,
  type PressableProps,
  type TextProps,
  type ViewProps,
} from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICONS, type IconName } from '@/config/icons';
import { COLORS, GUTTER, PHONE_WIDTH, RADIUS, TOUCH, TYPE, type ColorRole } from '@/config/theme';

export const ColorsContext = createContext(COLORS.light);

export const useColors = () => useContext(ColorsContext);

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center' },
  grow: { flexGrow: 1 },
  target: { minHeight: TOUCH, minWidth: TOUCH },
  rigid: { flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  stack: { gap: 8 },
  page: { padding: GUTTER, paddingTop: 8, gap: 20 },
  fields: { gap: 14 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  centered: { textAlign: 'center' },
});

/** The style that fills a view with the colour of a role. */
function useGround(role?: ColorRole) {
  const colors = useColors();
  return role && { backgroundColor: colors[role] };
}

export const Box = ({ ground, style, ...rest }: ViewProps & { ground: ColorRole }) => (
  <View style={[style, useGround(ground)]} {...rest} />
);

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

type TouchProps = Omit<PressableProps, 'style'> & {
  ground?: ColorRole;
  style?: ViewProps['style'];
};

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ ground, style, role = 'button', ...rest }: TouchProps) {
  const fill = useGround(ground);
  return (
    <Pressable
      // VoiceOver has no word for a tab, and would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [layout.target, style, fill, pressed && { opacity: 0.6 }]}
      {...rest}
    />
  );
}

type IconProps = { name: IconName; color?: ColorRole; size?: number };

export function Icon({ name, color = 'accent', size = 24 }: IconProps) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={layout.rigid}>
      <Path
        d={ICONS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export const RoundIcon = ({ name, size = 40 }: Omit<IconProps, 'color'>) => (
  <Box ground="accentSoft" style={[layout.round, { width: size, height: size }]}>
    <Icon name={name} size={size * 0.55} />
  </Box>
);
