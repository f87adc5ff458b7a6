import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '@/components/ui/themed';
import { REPEAT_UNITS } from '@/config/care';
import { asChoices } from '@/utils/basics/collections';
import type { RepeatDraft } from '@/utils/forms/check';
import { Choices } from './choices';
import { Field, TextInputBox, type InputProps } from './Field';

const UNITS = asChoices(REPEAT_UNITS);

const COUNT_WIDTH = 60;

const styles = StyleSheet.create({
  units: { flexBasis: 250, flexGrow: 20, flexShrink: 1, justifyContent: 'center' },
});

/** Every so many days, weeks, months or years. */
export function RepeatField({ value, onChange, onBlur, ...field }: InputProps<RepeatDraft>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Field {...field}>
      <View style={layout.wrap}>
        <View style={{ flexBasis: COUNT_WIDTH * fontScale, flexGrow: 1 }}>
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
