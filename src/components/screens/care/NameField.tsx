import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Field, type InputProps } from '../../ui/fields/Field';
import { TextInputBox } from '../../ui/fields/TextField';
import { layout } from '../../ui/layout';

/** The name of a medication or of another vaccine, with the names already used a tap away. */
export function NameField({
  names,
  ...field
}: Omit<InputProps<string>, 'label'> & { names: string[] }) {
  return (
    <Field label="Name" {...field}>
      <TextInputBox label="Name" autoCapitalize="words" autoCorrect={false} {...field} />
      {names.length > 0 && (
        <View role="radiogroup" aria-label="Used before" style={layout.wrap}>
          {names.map((name) => (
            <Chip
              key={name}
              label={name}
              chosen={name === field.value}
              onPress={() => field.onChange(name)}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
