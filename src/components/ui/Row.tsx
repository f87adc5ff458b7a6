import { memo, type ComponentProps, type FunctionComponent, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { RADIUS, type ColorRole } from '@/config/theme';
import { isSame } from '@/utils/basics/collections';
import { spoken } from '@/utils/basics/text';
import { Icon, layout, Text, Touch, useColors } from './themed';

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
  /** With less room than this for its words, the action drops to a line of its own. */
  wordsWidth?: number;
  tone?: 'overdue' | 'accent' | 'caution' | 'quiet';
  onPress: () => void;
  spokenLabel?: string;
};

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.block },
  row: { paddingVertical: 10, paddingLeft: 10, paddingRight: 8, gap: 10 },
  pair: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0 },
  beside: { flexGrow: 1, flexShrink: 1, paddingRight: 4 },
  note: { marginTop: 4, paddingLeft: 8, borderLeftWidth: 3 },
  action: { paddingVertical: 8, paddingRight: 8, maxWidth: '100%' },
});

/** Some of a row's words. The space keeps them apart from the next, for software that reads them. */
export const Phrase = ({ children, ...props }: ComponentProps<typeof Text>) => (
  <Text type="detail" color="muted" {...props}>
    {children}{' '}
  </Text>
);

/** A pressable item of a list. */
export function Row(props: Props) {
  const { title, details = [], finding, note, action, wordsWidth = 205, tone } = props;
  const colors = useColors();
  const ink = tone === 'quiet' ? 'muted' : tone;
  const ground: ColorRole = tone === 'quiet' ? 'ground' : tone ? `${tone}Soft` : 'block';
  const lines = details.filter(Boolean);
  const block = [styles.block, { backgroundColor: colors[ground] }];
  const room = { flexBasis: wordsWidth * PixelRatio.getFontScale() };

  const pressable = (
    <Touch
      aria-label={props.spokenLabel ?? spoken(title, finding, ...lines, note)}
      onPress={props.onPress}
      style={[layout.row, styles.row, action ? [styles.beside, room] : block]}
    >
      {props.leading}
      <View style={layout.fill}>
        {props.children ?? (
          <Phrase type="strong" color={ink ?? 'text'}>
            {title}
          </Phrase>
        )}
        {finding ? (
          <Phrase type="label" color={ink}>
            {finding}
          </Phrase>
        ) : null}
        {lines.map((line, index) => (
          <Phrase key={index}>{line}</Phrase>
        ))}
        {note ? (
          <Phrase
            type="body"
            color="text"
            numberOfLines={props.wholeNote ? undefined : 2}
            style={[styles.note, { borderColor: colors[ink ?? 'accent'] }]}
          >
            {note}
          </Phrase>
        ) : null}
      </View>
      {props.trailing ?? (!action && <Icon name="next" color="muted" />)}
    </Touch>
  );
  if (!action) return pressable;
  return (
    <View style={[layout.row, styles.pair, block]}>
      {pressable}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Like `isSame`, but to some `depth` it passes over parts that are the very same object. */
function isAlike(one: unknown, other: unknown, depth = 2): boolean {
  if (one === other) return true;
  if (depth === 0 || !isObject(one) || !isObject(other)) return isSame(one, other);
  return Object.keys({ ...one, ...other }).every((key) => isAlike(one[key], other[key], depth - 1));
}

/**
 * For a row whose props are plain data. Each read makes new objects of the same records, which the
 * React Compiler takes for changes.
 */
export const memoByValue = <Props extends object>(Row: FunctionComponent<Props>) =>
  memo(Row, (before, after) => isAlike(before, after));
