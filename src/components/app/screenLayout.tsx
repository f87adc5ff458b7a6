import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InViewContext } from '../ui/Toast';

/** Long enough for the screen above to be drawn, in milliseconds. The tap shield is up for longer. */
const DRAWING = 200;

// Its own pointer events keep the navigator's changes to them from restyling all that is inside.
const styles = StyleSheet.create({ screen: { flex: 1, pointerEvents: 'auto' } });

/** Takes a screen that is out of view out of a browser's focus order. That restyles it, so it waits. */
function InertWhenCovered({ children }: { children: ReactNode }) {
  const covered = !useIsFocused();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(covered), DRAWING);
    return () => clearTimeout(timer);
  }, [covered]);
  return (
    <View style={styles.screen} {...{ inert: covered && settled }}>
      <InViewContext value={!covered}>{children}</InViewContext>
    </View>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <InertWhenCovered>{children}</InertWhenCovered>
);
