import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/theme';
import type { Choice } from '@/utils/basics/collections';
import { Field, type InputProps } from './Field';

export type ChoiceProps<T> = InputProps<T> & { choices: readonly Choice<T>[] };

export const Choices = <T,>({ label, value, onChange, choices }: ChoiceProps<T>) => (
  <View role="radiogroup" aria-label={label} style={layout.chips}>
    {choices.map((choice) => (
      <Chip
        key={choice.label}
        grow
        label={choice.label}
        chosen={choice.value === value}
        onPress={() => choice.value !== value && onChange(choice.value)}
      />
    ))}
  </View>
);

/** One-tap buttons, for four choices or fewer. */
export const ChoiceField = <T,>(props: ChoiceProps<T>) => (
  <Field {...props}>
    <Choices {...props} />
  </Field>
);
