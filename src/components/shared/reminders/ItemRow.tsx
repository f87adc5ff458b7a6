import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/shared/dogs/DogAvatar';
import { Phrase, Row } from '@/components/ui/Row';
import { Icon, RoundIcon } from '@/components/ui/themed';
import type { AgendaItem } from '@/utils/agenda/items';
import type { RowText } from '@/utils/agenda/rowText';
import { spoken } from '@/utils/basics/text';
import { iconOf } from '@/utils/model/careKind';

type Props = {
  item: AgendaItem;
  text: RowText;
  /** In a list of several dogs. */
  namesDog?: boolean;
  /** Otherwise its first line follows the warning, and is cut at the edge. */
  inFull?: boolean;
  action?: ReactNode;
  onPress: () => void;
};

const TONES = { late: 'overdue', due: 'accent', ahead: undefined, given: 'quiet' } as const;

// Each phrase is a view of its own, so a line breaks between phrases before it breaks inside one.
const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 1 },
  when: { columnGap: 8 },
});

const Line = ({ text }: { text: string }) => (
  <View style={styles.phrases}>
    {text.split(/(?<=·) /).map((phrase, index) => (
      <Phrase key={index}>{phrase}</Phrase>
    ))}
  </View>
);

/** A series or a prescription in a list: whose it is, what and how much, then when. */
export function ItemRow({ item, text, namesDog, inFull, ...row }: Props) {
  const { name, what, when, aside, status, warning, lines } = text;
  const { dog } = item;
  const brief = inFull ? undefined : lines[0];
  const tone = TONES[status];
  const ink = tone === 'quiet' ? 'muted' : 'text';
  const icon = iconOf(item.kind === 'care' ? item.series.latest.type : 'medication');
  return (
    <Row
      {...row}
      leading={namesDog ? <DogAvatar dog={dog} /> : <RoundIcon name={icon} />}
      trailing={tone === 'quiet' ? <Icon name="check" color="muted" /> : undefined}
      tone={tone}
      spokenLabel={spoken(namesDog && dog.name, name, what, when, aside, warning, ...lines)}
    >
      <View style={styles.phrases}>
        {namesDog && (
          <Phrase type="strong" color={ink}>
            {dog.name}:
          </Phrase>
        )}
        <Phrase type="strong" color={ink}>
          {name}
        </Phrase>
        {what !== '' && (
          <Phrase type="body" color="text">
            {what}
          </Phrase>
        )}
      </View>
      <View style={[styles.phrases, styles.when]}>
        <Phrase type="label" color={tone && tone !== 'quiet' ? tone : 'muted'}>
          {when}
        </Phrase>
        {aside && <Phrase>{aside}</Phrase>}
      </View>
      {(warning || brief) && (
        <Phrase numberOfLines={1}>
          {warning && (
            <Phrase type="label" color="caution">
              {warning}
              {brief && ' ·'}
            </Phrase>
          )}
          {brief}
        </Phrase>
      )}
      {inFull && lines.map((line, index) => <Line key={index} text={line} />)}
    </Row>
  );
}
