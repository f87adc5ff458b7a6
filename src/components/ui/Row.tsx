import { memo, type ComponentProps, type FunctionComponent, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { RADIUS, type ColorRole } from '@/config/theme';
import { isSame } from '@/utils/basics/collections';
import { Icon } from './Icon';
import { Text } from './Text';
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
  tone?: 'overdue' | 'accent' | 'caution' | 'quiet';
  onPress: () => void;
  spokenLabel?: string;
};

/** With less room than this for its words, a row's action drops to a line of its own. */
const BESIDE_ACTION = 205;

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.block },
  row: { paddingVertical: 10, paddingLeft: 10, paddingRight: 8, gap: 10 },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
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
  const ink = tone === 'quiet' ? 'muted' : tone;
  const ground: ColorRole = tone === 'quiet' ? 'ground' : tone ? `${tone}Soft` : 'block';
  const lines = details.filter(Boolean);
  const block = [styles.block, { backgroundColor: colors[ground] }];
  const besideAction = {
    flexGrow: 1,
    flexShrink: 1,
    paddingRight: 4,
    flexBasis: BESIDE_ACTION * PixelRatio.getFontScale(),
  };
  const pressable = (
    <Touch
      aria-label={spokenLabel ?? [title, finding, ...lines, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layout.row, styles.row, action ? besideAction : block]}
    >
      {leading}
      <View style={layout.fill}>
        {children ?? (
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
            numberOfLines={wholeNote ? undefined : 2}
            style={[styles.note, { borderColor: colors[ink ?? 'accent'] }]}
          >
            {note}
          </Phrase>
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
