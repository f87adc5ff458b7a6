import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Hint, Text } from '@/components/ui/Text';
import type { RowText } from '@/utils/agenda/rowText';
import { dotted } from '@/utils/basics/text';

type Props = {
  text: RowText;
  dogName?: string;
  leading: ReactNode;
  action?: ReactNode;
  onPress: () => void;
};

// Each phrase is a view of its own, so a line breaks between phrases before it breaks inside one.
const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});

/** A series or a prescription in a list: what and how much, then when. */
export function ItemRow({ text, dogName, ...row }: Props) {
  const { name, when, date, isLate, details, warnings } = text;
  const what = dotted(...text.what);
  const aside = dotted(dogName, date);
  const tone = isLate ? 'overdue' : undefined;
  const spoken = [name, what, when, aside, ...warnings, ...details].filter(Boolean).join(', ');
  return (
    <Row {...row} tone={tone} spokenLabel={spoken}>
      <View style={styles.phrases}>
        <Text type="strong">{name}</Text>
        {what !== '' && <Text>{what}</Text>}
      </View>
      <View style={styles.phrases}>
        <Text type="label" color={tone ?? 'accent'}>
          {when}
        </Text>
        {aside !== '' && <Hint>{aside}</Hint>}
      </View>
      {warnings.map((warning, index) => (
        <Text key={index} type="label" color="caution">
          {warning}
        </Text>
      ))}
      {details.map((detail, index) => (
        <Hint key={index}>{detail}</Hint>
      ))}
    </Row>
  );
}
