import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../../config/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { createSlot } from './slot';
import { Text } from './Text';
import { Touch } from './Touch';
import { useColors } from './useColors';

type Action = { label: string; run: () => unknown };

const slot = createSlot<{ message: string; failed: boolean; action?: Action }>();

export const toast = (message: string, action?: Action) =>
  slot.set({ message, failed: false, action });
export const toastFailure = (message: string) => slot.set({ message, failed: true });

/** Clears the tab bar and a button above it. */
const CLEARANCE = 136;

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    padding: 14,
    borderRadius: RADIUS.input,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: '50%' },
  action: { marginVertical: -8, paddingHorizontal: 8 },
});

export function ToastHost() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const shown = slot.useValue();

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => slot.set(null), shown.failed || shown.action ? 8000 : 3000);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  const { message, failed, action } = shown;
  return (
    <View
      role="alert"
      style={[
        layout.row,
        styles.toast,
        !action && styles.untouchable,
        { bottom: bottom + CLEARANCE, backgroundColor: colors.text },
      ]}
    >
      <Icon name={failed ? 'alert' : 'check'} color="ground" size={20} />
      <Text color="ground" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touch
          aria-label={action.label}
          onPress={() => {
            slot.set(null);
            action.run();
          }}
          style={[layout.round, styles.action]}
        >
          <Text type="strong" color="accentSoft">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}
