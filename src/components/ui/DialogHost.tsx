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
import { GUTTER } from '../../config/theme';
import { layout } from './layout';
import { createSlot } from './slot';
import { Text } from './Text';
import { useColors } from './useColors';

/** With no `dismiss`, the dialog stays until its work is done. */
type Dialog = { title: string; message?: string; body: ReactNode; dismiss?: () => void };

export const dialogSlot = createSlot<Dialog>();

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end' },
  sheet: { maxHeight: '88%', borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  content: { padding: GUTTER, paddingTop: 24, gap: 10 },
});

/**
 * Shows the app's one dialog over its children. It is a view and not a Modal, because iOS will not
 * present a share sheet, a picker or a second modal while a modal is still closing.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const dialog = dialogSlot.useValue();
  const title = dialog?.title;

  useEffect(() => {
    if (!title) return;
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dialogSlot.get()?.dismiss?.();
      return true;
    });
    return () => back.remove();
  }, [title]);

  return (
    <>
      {/* `inert` keeps a browser's keyboard focus inside the dialog. */}
      <View style={layout.fill} collapsable={false} aria-hidden={!!dialog} {...{ inert: !!dialog }}>
        {children}
      </View>
      {dialog && (
        <View style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={dialog.dismiss}
          />
          <View
            role="dialog"
            aria-modal
            aria-label={dialog.title}
            onAccessibilityEscape={dialog.dismiss}
            style={[styles.sheet, { backgroundColor: colors.ground, paddingBottom: bottom }]}
          >
            <ScrollView contentContainerStyle={styles.content}>
              <Text type="heading">{dialog.title}</Text>
              {dialog.message && <Text color="muted">{dialog.message}</Text>}
              {dialog.body}
            </ScrollView>
          </View>
        </View>
      )}
    </>
  );
}
