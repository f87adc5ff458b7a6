import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../ui/layout';
import { InViewContext } from '../ui/Toast';

/** Takes a screen that is out of view out of a browser's focus order. */
function InertWhenCovered({ children }: { children: ReactNode }) {
  const covered = !useIsFocused();
  // It restyles the whole screen, so it waits until the one above is drawn.
  const settled = useDeferredValue(covered);
  return (
    <View style={layout.fill} {...{ inert: covered && settled }}>
      <InViewContext value={!covered}>{children}</InViewContext>
    </View>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <InertWhenCovered>{children}</InertWhenCovered>
);
