import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../../config/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { createSlot } from './slot';
import { Text } from './Text';
import { useColors } from './useColors';

const slot = createSlot<{ message: string; failed: boolean }>();

export const toast = (message: string) => slot.set({ message, failed: false });
export const toastFailure = (message: string) => slot.set({ message, failed: true });

/** Clears the tab bar and a button above it. */
const CLEARANCE = 136;

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    padding: 14,
    borderRadius: RADIUS.input,
    pointerEvents: 'none',
  },
});

export function ToastHost() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const shown = slot.useValue();

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => slot.set(null), shown.failed ? 8000 : 3000);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View
      role="alert"
      style={[
        layout.row,
        styles.toast,
        { bottom: bottom + CLEARANCE, backgroundColor: colors.text },
      ]}
    >
      <Icon name={shown.failed ? 'alert' : 'check'} color="ground" size={20} />
      <Text color="ground">{shown.message}</Text>
    </View>
  );
}
