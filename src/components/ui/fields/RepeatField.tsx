import { StyleSheet, View } from 'react-native';
import { REPEAT_UNITS } from '../../../config/care';
import { asChoices } from '../../../utils/basics/choices';
import type { RepeatDraft } from '../../../utils/forms/repeat';
import { layout } from '../layout';
import { Choices } from './ChoiceField';
import { Field, type InputProps } from './Field';
import { TextInputBox } from './TextField';

const UNITS = asChoices(REPEAT_UNITS);

const styles = StyleSheet.create({
  count: { flexBasis: 60, flexGrow: 1 },
  units: { flexBasis: 250, flexGrow: 20, flexShrink: 1, justifyContent: 'center' },
});

/** Every so many days, weeks, months or years. */
export function RepeatField({ value, onChange, onBlur, ...field }: InputProps<RepeatDraft>) {
  return (
    <Field {...field}>
      <View style={layout.wrap}>
        <View style={styles.count}>
          <TextInputBox
            {...field}
            inputMode="numeric"
            selectTextOnFocus
            value={value.every}
            onBlur={onBlur}
            onChange={(every) => onChange({ every, unit: value.unit })}
          />
        </View>
        <View style={styles.units}>
          <Choices
            label="Unit"
            choices={UNITS}
            value={value.unit}
            onChange={(unit) => onChange({ every: value.every, unit })}
          />
        </View>
      </View>
    </Field>
  );
}
