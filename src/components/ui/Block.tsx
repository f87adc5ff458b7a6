import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, type ColorRole } from '../../config/theme';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './useColors';

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.block, padding: GUTTER, gap: 12 },
});

export function Block({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.block, { backgroundColor: colors.block }]}>{children}</View>;
}

type SectionProps = { title: string; color?: ColorRole; children: ReactNode };

export const Section = ({ title, color, children }: SectionProps) => (
  <View style={layout.stack}>
    <Text type="heading" color={color}>
      {title}
    </Text>
    {children}
  </View>
);
