import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touch } from '../../ui/Touch';

type Props = { label: string; text: string; hint?: string; onOpen: () => void };

/** One line in place of fields that an ordinary dose leaves alone. */
export const FoldedField = ({ label, text, hint, onOpen }: Props) => (
  <Touch aria-label={`${label}: ${text}`} aria-expanded={false} onPress={onOpen} style={layout.row}>
    <View style={layout.fill}>
      <Text>
        <Text type="label">{label}: </Text>
        {text}
      </Text>
      {hint && (
        <Text type="detail" color="muted">
          {hint}
        </Text>
      )}
    </View>
    <Icon name="down" />
  </Touch>
);
