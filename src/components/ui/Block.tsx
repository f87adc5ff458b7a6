import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, type ColorRole } from '@/config/theme';
import { Text } from './Text';
import { useColors } from './useColors';

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.block, padding: GUTTER, gap: 12 },
});

export function Block({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.block, { backgroundColor: colors.block }]}>{children}</View>;
}

type SectionProps = { title: string; color?: ColorRole; gap?: number; children: ReactNode };

export const Section = ({ title, color, gap = 8, children }: SectionProps) => (
  <View style={{ gap }}>
    <Text type="heading" color={color}>
      {title}
    </Text>
    {children}
  </View>
);
