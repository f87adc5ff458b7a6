import type { IconName } from '../../../config/icons';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { useInputStyle, type FieldProps } from './Field';

type Props = FieldProps & { text: string; icon: IconName; onPress: () => void };

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, error, text, icon, onPress }: Props) {
  const { box } = useInputStyle(error);
  return (
    <Touch aria-label={label} aria-valuetext={text} onPress={onPress} style={[layout.row, box]}>
      <Text style={layout.fill}>{text}</Text>
      <Icon name={icon} color="muted" size={20} />
    </Touch>
  );
}
