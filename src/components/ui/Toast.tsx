import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, PHONE_WIDTH, RADIUS } from '../../config/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { createSlot } from './slot';
import { raiseTapShield } from './TapShield';
import { Text } from './Text';
import { Touch } from './Touch';
import { useColors } from './useColors';

export type ToastAction = { label: string; run: () => unknown };

type Toast = { message: string; failed: boolean; action?: ToastAction };

const slot = createSlot<Toast>();

function show(next: Toast) {
  slot.set(next);
  if (next.action) raiseTapShield();
}

export const toast = (message: string, action?: ToastAction) =>
  show({ message, failed: false, action });
export const toastFailure = (message: string, action?: ToastAction) =>
  show({ message, failed: true, action });
export const dismissToast = () => slot.set(null);

/** Clears the tab bar and a button above it. */
const CLEARANCE = 136;

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: PHONE_WIDTH - 2 * GUTTER,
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
    const timer = setTimeout(dismissToast, shown.failed || shown.action ? 8000 : 3000);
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
            dismissToast();
            raiseTapShield();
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
