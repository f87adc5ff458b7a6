import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type ColorRole } from '../../config/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { useColors } from './useColors';

type Props = {
  leading: ReactNode;
  title: string;
  /** Lines under the title. Empty ones are left out. */
  details?: (string | null | undefined)[];
  note?: string | null;
  trailing?: ReactNode;
  tone?: 'overdue' | 'accent';
  onPress: () => void;
  spokenLabel?: string;
};

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.block, paddingVertical: 12, paddingLeft: 12, paddingRight: 8 },
});

/** A pressable item of a list. */
export function Row({
  leading,
  title,
  details = [],
  note,
  trailing,
  tone,
  onPress,
  spokenLabel,
}: Props) {
  const colors = useColors();
  const ground: ColorRole = tone ? `${tone}Soft` : 'block';
  const lines = details.filter(Boolean);
  return (
    <Touch
      aria-label={spokenLabel ?? [title, ...lines, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.row, styles.row, { backgroundColor: colors[ground] }]}
    >
      {leading}
      <View style={layout.fill}>
        <Text type="strong" color={tone}>
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index} type="detail" color="muted">
            {line}
          </Text>
        ))}
        {note ? (
          <Text type="detail" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon name="next" color="muted" />}
    </Touch>
  );
}
