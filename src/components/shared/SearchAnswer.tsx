import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/useColors';
import { RADIUS } from '@/config/theme';
import { describeDays, type Tally } from '@/utils/agenda/search';
import { formatCount } from '@/utils/basics/text';

const styles = StyleSheet.create({
  answer: { borderRadius: RADIUS.block, paddingVertical: 12, paddingHorizontal: 16 },
});

function countOf(tally?: Tally | null) {
  if (!tally) return 'Nothing found';
  return tally.count === 1 ? '1 entry' : `${formatCount(tally.count)} entries`;
}

/** How often, and since when. */
export function SearchAnswer({ tally }: { tally?: Tally | null }) {
  const colors = useColors();
  const count = countOf(tally);
  useEffect(() => AccessibilityInfo.announceForAccessibility(count), [count]);

  if (!tally) {
    return (
      <Notice
        icon="search"
        title={count}
        message="Search looks through names, products, clinics, lots and notes. Try a shorter word."
      />
    );
  }
  return (
    <View accessible role="status" style={[styles.answer, { backgroundColor: colors.accentSoft }]}>
      <Text type="heading" color="accent">
        {count}
      </Text>
      <Text type="detail">{describeDays(tally)}</Text>
    </View>
  );
}
