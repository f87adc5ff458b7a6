import { useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/config/theme';
import { holdReload } from '@/services/device/timeZone';
import { createSlot } from './slot';
import { raiseTapShield } from './TapShield';
import { Box, layout, Text } from './themed';

/** With no `dismiss`, the dialog stays until its work is done. One that is `fullScreen` is only its body. */
type Dialog = {
  title: string;
  message?: string;
  body: ReactNode;
  dismiss?: () => void;
  fullScreen?: boolean;
};

/** The open dialogs. Only the last is shown; those beneath it are waiting for their work. */
const slot = createSlot<(Dialog & { id: number })[]>();
const opened = () => slot.get() ?? [];
let lastId = 0;

export const dismissDialog = () => opened().at(-1)?.dismiss?.();

/** A dialog that it replaces is dismissed, and so answered. Its handle can touch no other dialog. */
export function openDialog(dialog: Dialog) {
  dismissDialog();
  const id = ++lastId;
  slot.set([...opened(), { ...dialog, id }]);
  raiseTapShield();
  return {
    redraw: (body: ReactNode) =>
      slot.set(opened().map((open) => (open.id === id ? { ...open, body } : open))),
    close() {
      slot.set(opened().filter((open) => open.id !== id));
      raiseTapShield();
    },
  };
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '88%',
    overflow: 'hidden',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  content: { padding: GUTTER, paddingTop: 24, gap: 10 },
});

/**
 * Shows the app's one dialog over its children. It is a view and not a Modal, because iOS will not
 * present a share sheet, a picker or a second modal while a modal is still closing.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const sheet = [layout.column, styles.sheet, { paddingBottom: useSafeAreaInsets().bottom }];
  const dialog = slot.useValue()?.at(-1);
  const title = dialog?.title;

  useEffect(() => (title ? holdReload() : undefined), [title]);

  useEffect(() => {
    if (!title) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissDialog();
      return true;
    });
    return () => back.remove();
  }, [title]);

  return (
    <>
      {/* `inert` keeps a browser's keyboard focus inside the dialog. */}
      <View
        style={[layout.fill, layout.column]}
        collapsable={false}
        aria-hidden={!!dialog}
        {...{ inert: !!dialog }}
      >
        {children}
      </View>
      {dialog && (
        <Box ground="scrim" style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={dialog.dismiss}
          />
          <Box
            key={dialog.id}
            role="dialog"
            aria-modal
            aria-label={dialog.title}
            onAccessibilityEscape={dialog.dismiss}
            ground="ground"
            style={dialog.fullScreen ? layout.fill : sheet}
          >
            {dialog.fullScreen ? (
              dialog.body
            ) : (
              <ScrollView contentContainerStyle={styles.content}>
                <Text type="heading">{dialog.title}</Text>
                {dialog.message && <Text color="muted">{dialog.message}</Text>}
                {dialog.body}
              </ScrollView>
            )}
          </Box>
        </Box>
      )}
    </>
  );
}
