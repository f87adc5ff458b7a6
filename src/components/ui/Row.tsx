import { memo, type FunctionComponent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type ColorRole } from '@/config/theme';
import { isSame } from '@/utils/basics/collections';
import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { layout, useColors } from './theme';
import { Touch } from './Touch';

type Props = {
  leading: ReactNode;
  title?: string;
  /** In place of the title and lines. It needs a `spokenLabel`. */
  children?: ReactNode;
  /** Lines under the title. Empty ones are left out. */
  details?: (string | null | undefined)[];
  /** What is out of the ordinary, in the colour of `tone`. */
  finding?: string | null;
  note?: string | null;
  /** Otherwise a long note is cut after two lines. */
  wholeNote?: boolean;
  /** Stands in for the arrow. False leaves that out. */
  trailing?: ReactNode;
  /** A button of its own, beside the part that `onPress` belongs to. */
  action?: ReactNode;
  tone?: 'overdue' | 'accent' | 'caution';
  onPress: () => void;
  spokenLabel?: string;
};

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.block },
  row: { paddingVertical: 12, paddingLeft: 12, paddingRight: 8 },
  // With large text, the action drops to a line of its own.
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  besideAction: { flexGrow: 1, flexBasis: '62%' },
  note: { marginTop: 4, paddingLeft: 8, borderLeftWidth: 3 },
  action: { paddingVertical: 8, paddingRight: 10, maxWidth: '100%' },
});

/** A pressable item of a list. */
export function Row({
  leading,
  title,
  children,
  details = [],
  finding,
  note,
  wholeNote,
  trailing,
  action,
  tone,
  onPress,
  spokenLabel,
}: Props) {
  const colors = useColors();
  const ground: ColorRole = tone ? `${tone}Soft` : 'block';
  const lines = details.filter(Boolean);
  const block = [styles.block, { backgroundColor: colors[ground] }];
  const pressable = (
    <Touch
      aria-label={spokenLabel ?? [title, finding, ...lines, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.row, styles.row, action ? styles.besideAction : block]}
    >
      {leading}
      <View style={layout.fill}>
        {children ?? (
          <Text type="strong" color={tone}>
            {title}
          </Text>
        )}
        {finding ? (
          <Text type="label" color={tone}>
            {finding}
          </Text>
        ) : null}
        {lines.map((line, index) => (
          <Hint key={index}>{line}</Hint>
        ))}
        {note ? (
          <Text
            numberOfLines={wholeNote ? undefined : 2}
            style={[styles.note, { borderColor: colors[tone ?? 'accent'] }]}
          >
            {note}
          </Text>
        ) : null}
      </View>
      {trailing ?? (!action && <Icon name="next" color="muted" />)}
    </Touch>
  );
  if (!action) return pressable;
  return (
    <View style={[styles.pair, block]}>
      {pressable}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/**
 * For a row whose props are plain data. Each read makes new objects of the same records, which the
 * React Compiler takes for changes.
 */
export const memoByValue = <Props extends object>(Row: FunctionComponent<Props>) =>
  memo(Row, isSame);
