import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field, TextField, TextInputBox, type InputProps } from '@/components/ui/fields/Field';
import { layout } from '@/components/ui/themed';
import { narrow } from '@/utils/forms/suggestions';

type Props = InputProps<string> & {
  used: string[];
};

/** A name, with the few used most recently a tap away. They narrow as the owner types. */
export function SuggestingField({ used, ...field }: Props) {
  const names = narrow(used, field.value).filter((name) => name !== field.value);
  return (
    <Field {...field}>
      <TextInputBox autoCapitalize="words" autoCorrect={false} {...field} />
      {names.length > 0 && (
        <View role="radiogroup" aria-label={`${field.label} used before`} style={layout.wrap}>
          {names.map((name) => (
            <Chip key={name} label={name} chosen={false} onPress={() => field.onChange(name)} />
          ))}
        </View>
      )}
    </Field>
  );
}

export const LotField = (field: Omit<InputProps<string>, 'label'>) => (
  <TextField label="Lot number" autoCapitalize="characters" autoCorrect={false} {...field} />
);
