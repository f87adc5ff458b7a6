import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** While it `isHeld`, it stays as high as it was, so that nothing below it moves. */
export function Steady({ isHeld, children }: { isHeld: boolean; children: ReactNode }) {
  const height = useRef(0);
  const [minHeight, setMinHeight] = useState<number>();
  useLayoutEffect(() => setMinHeight(isHeld ? height.current : undefined), [isHeld]);
  return (
    <View
      onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
      style={{ minHeight }}
    >
      {children}
    </View>
  );
}
