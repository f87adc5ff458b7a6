import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const NARROWEST = 160;

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } });

/** Short fields, two to a line where there is room. */
export function Pair({ children }: { children: ReactNode }) {
  const half = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: NARROWEST * useWindowDimensions().fontScale,
  };
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={half}>{child}</View>)}
    </View>
  );
}
