import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../ui/layout';

/** Takes a screen that is out of view out of a browser's focus order. */
function InertWhenCovered({ children }: { children: ReactNode }) {
  return (
    <View style={layout.fill} {...{ inert: !useIsFocused() }}>
      {children}
    </View>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <InertWhenCovered>{children}</InertWhenCovered>
);
