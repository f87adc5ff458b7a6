import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { InViewContext } from '@/components/ui/Toast';

// A browser then neither restyles a screen that is out of view nor moves the focus into it.
const COVERED = Platform.select<object>({
  web: { inert: true, style: [layout.fill, { contentVisibility: 'hidden' }] },
});

function Coverable({ children }: { children: ReactNode }) {
  const inView = useIsFocused();
  return (
    <View style={layout.fill} {...(!inView && COVERED)}>
      <InViewContext value={inView}>{children}</InViewContext>
    </View>
  );
}

export const screenLayout = ({ children }: { children: ReactNode }) => (
  <Coverable>{children}</Coverable>
);
