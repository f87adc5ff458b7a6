import { View, type ViewProps } from 'react-native';
import { useElapsed } from './useElapsed';

const DOUBLE_TAP = 350;

const UNTOUCHABLE = { pointerEvents: 'none' } as const;

/** For a button that appears under the finger, as Delete and Save do: a double tap's second half misses it. */
export function DoubleTapGuard({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const settled = useElapsed(DOUBLE_TAP);
  return (
    <View collapsable={false} style={[style, !settled && UNTOUCHABLE]}>
      {children}
    </View>
  );
}
