import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { IconName } from '@/config/icons';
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
