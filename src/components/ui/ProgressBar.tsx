import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS } from '@/config/theme';
import { layout } from './layout';
import { Text } from './Text';
import { useColors } from './useColors';

const styles = StyleSheet.create({
  line: { paddingVertical: 16 },
  bar: { height: 8, borderRadius: RADIUS.round },
});

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[layout.row, styles.line]}
    >
      {/* The system turns this even while JavaScript is busy parsing a large file. */}
      <ActivityIndicator aria-hidden color={colors.accent} />
      <View style={[layout.fill, styles.bar, { backgroundColor: colors.accentSoft }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      <Text type="label" color="muted">
        {percent}%
      </Text>
    </View>
  );
}
