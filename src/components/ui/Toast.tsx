import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, PHONE_WIDTH, RADIUS } from '@/config/theme';
import { createSlot } from './slot';
import { raiseTapShield } from './TapShield';
import { Box, Icon, layout, Text, Touch } from './themed';

export type ToastAction = { label: string; run: () => unknown };

type Toast = { message: string; failed: boolean; action?: ToastAction };

/** False in a screen that another one covers. */
export const InViewContext = createContext(true);

const slot = createSlot<Toast>();

export function toast(message: string, action?: ToastAction, failed = false) {
  slot.set({ message, failed, action });
  if (action) raiseTapShield();
}

export const dismissToast = () => slot.set(null);

/** Clears the tab bar and a button above it. */
const CLEARANCE = 136;

const styles = StyleSheet.create({
  toast: { borderRadius: RADIUS.input, paddingHorizontal: 14, gap: 10 },
  floating: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: PHONE_WIDTH - 2 * GUTTER,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
  // With large text, the action drops to a line of its own.
  withAction: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingRight: 6 },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: 3 },
  action: { paddingHorizontal: 8 },
});

function Bar({
  message,
  failed,
  action,
  style,
  lines,
}: Toast & { style: ViewProps['style']; lines?: number }) {
  return (
    <Box role="alert" ground="text" style={[layout.row, styles.toast, style]}>
      <Icon name={failed ? 'alert' : 'check'} color="ground" size={20} />
      <Text
        type={action ? 'detail' : 'body'}
        color="ground"
        numberOfLines={lines}
        style={styles.message}
      >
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
    </Box>
  );
}

/** Times every toast, and floats those with no action over the app. Taps pass through them. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const shown = slot.useValue();

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(dismissToast, shown.failed || shown.action ? 8000 : 3000);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown || shown.action) return null;
  return <Bar {...shown} style={[styles.floating, { bottom: bottom + CLEARANCE }]} />;
}

type PlaceProps = { style: ViewProps['style']; children?: ReactNode };

/**
 * A toast with an action takes taps, so it never floats: the screen in view gives it room here, in
 * place of `children`.
 */
export function ToastPlace({ style, children }: PlaceProps) {
  const shown = slot.useValue();
  const inView = useContext(InViewContext);
  if (!shown?.action || !inView) return children;
  // Two lines are no higher than a title, so no row moves. The cause of a failure is worth a move.
  const lines = children && !shown.failed ? 2 : undefined;
  return <Bar {...shown} lines={lines} style={[styles.withAction, style]} />;
}
