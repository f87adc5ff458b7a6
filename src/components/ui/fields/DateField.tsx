import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/themed';
import type { Day } from '@/utils/basics/dates';
import { DateInput } from './DateInput';
import { Field, type InputProps } from './Field';

export type DateInputProps = Omit<InputProps<string>, 'value'> & {
  /** A day, or HH:MM in `time` mode. It is empty while half typed in a browser. */
  value: string | null;
  mode?: 'date' | 'time';
  min?: Day;
  max?: Day;
  /** Makes the date optional. */
  onClear?: () => void;
};

export function DateField(props: DateInputProps) {
  const { label, value, onClear } = props;
  return (
    <Field {...props}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <DateInput {...props} />
        </View>
        {onClear && value !== null && (
          <Button kind="plain" label="Clear" spokenLabel={`Clear ${label}`} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}
