import { TextInput, type TextInputProps } from 'react-native';
import { Field, useInputStyle, type InputProps } from './Field';

type Props = InputProps<string> &
  Pick<
    TextInputProps,
    'inputMode' | 'multiline' | 'autoCapitalize' | 'autoCorrect' | 'autoFocus' | 'selectTextOnFocus'
  >;

export function TextInputBox({ label, hint, error, reveal, onChange, ...input }: Props) {
  const { box, text } = useInputStyle(error);
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      // iOS brings a multiline input above the keyboard only if it doesn't scroll by itself.
      scrollEnabled={false}
      onChangeText={onChange}
      style={[
        box,
        text,
        { paddingVertical: 12 },
        input.multiline && { minHeight: 88, textAlignVertical: 'top' },
      ]}
      {...input}
    />
  );
}

export const TextField = (props: Props) => (
  <Field {...props}>
    <TextInputBox {...props} />
  </Field>
);
