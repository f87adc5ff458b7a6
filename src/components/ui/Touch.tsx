import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '@/config/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.6 },
});

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touch = ({ style, role = 'button', ...rest }: Props) => (
  <Pressable
    // VoiceOver has no word for a tab, and would read one as plain text.
    role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);
