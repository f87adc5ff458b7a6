import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSlot } from './slot';

/** The longest gap between the two halves of a double tap, in milliseconds. */
const DOUBLE_TAP = 350;

const slot = createSlot<object>();

/** For whenever something else comes to lie under the finger: a double tap's second half misses it. */
export const raiseTapShield = () => slot.set({});

/** Lies over the whole app for a moment. Turning off the app's pointer events would restyle every view. */
export function TapShield() {
  const raised = slot.useValue();

  useEffect(() => {
    if (!raised) return;
    const timer = setTimeout(() => slot.set(null), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [raised]);

  return raised && <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
