import { Picker } from '@react-native-picker/picker';
import { Platform, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { raiseTapShield } from '@/components/ui/TapShield';
import { Icon, layout, useColors } from '@/components/ui/themed';
import { WEB_FONT } from '@/config/theme';
import type { Choice } from '@/utils/basics/collections';
import { Field, useInputStyle, type InputProps } from './Field';
import { askWithWheel, PickerButton } from './wheel';

type ChoiceProps<T> = InputProps<T> & { choices: readonly Choice<T>[] };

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

// The browser's own arrow ignores the padding, so it is drawn again.
const SELECT = { appearance: 'none', fontFamily: WEB_FONT, paddingRight: 36 };
const ARROW = {
  position: 'absolute',
  right: 14,
  top: '50%',
  marginTop: -10,
  pointerEvents: 'none',
} as const;

/** The system's picker, for more than four choices. */
export function PickerField<T>(props: ChoiceProps<T>) {
  const { label, value, onChange, choices } = props;
  const colors = useColors();
  const { box, text } = useInputStyle(props.error);
  // A value that is not listed, such as a breed from a later version, shows as the first choice.
  const chosen = Math.max(
    0,
    choices.findIndex((choice) => choice.value === value),
  );

  function choose(index: number | undefined) {
    const choice = index !== undefined && index !== chosen && choices[index];
    if (choice) onChange(choice.value);
  }

  const draw = (index: number, turn: (index: number) => void) => (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={index}
      onValueChange={(_, position) => turn(position)}
      // Android's list is a dialog, and this is its closing.
      onBlur={Platform.OS === 'android' ? raiseTapShield : undefined}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={Platform.OS !== 'ios' && [Platform.OS === 'web' && [box, SELECT], text]}
    >
      {choices.map((choice, position) => (
        <Picker.Item key={position} label={choice.label} value={position} />
      ))}
    </Picker>
  );

  return (
    <Field {...props}>
      {Platform.OS === 'ios' ? (
        <PickerButton
          {...props}
          text={choices[chosen]?.label ?? ''}
          icon="down"
          onPress={() => askWithWheel(label, chosen, draw).then(choose)}
        />
      ) : (
        <View style={Platform.OS === 'android' && [box, { paddingLeft: 0, paddingRight: 0 }]}>
          {draw(chosen, choose)}
          {Platform.OS === 'web' && (
            <View style={ARROW}>
              <Icon name="down" color="muted" size={20} />
            </View>
          )}
        </View>
      )}
    </Field>
  );
}

/** For a list whose length varies, with nothing chosen while `value` is null. */
export const OneOfField = <T,>(props: ChoiceProps<T | null>) =>
  props.choices.length > 4 ? (
    <PickerField {...props} choices={[{ value: null, label: 'Choose…' }, ...props.choices]} />
  ) : (
    <ChoiceField {...props} />
  );
