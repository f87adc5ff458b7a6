import { StyleSheet, View } from 'react-native';
import { REPEAT_UNITS } from '../../../config/care';
import { asChoices } from '../../../utils/basics/choices';
import { withRepeat, type RepeatDraft } from '../../../utils/forms/care/draft';
import { Choices } from '../../ui/fields/ChoiceField';
import { Field } from '../../ui/fields/Field';
import { TextInputBox } from '../../ui/fields/TextField';
import { layout } from '../../ui/layout';
import type { CareFormProps } from './careForm';

const UNITS = asChoices(REPEAT_UNITS);

const styles = StyleSheet.create({
  count: { flexBasis: 60, flexGrow: 1 },
  units: { flexBasis: 250, flexGrow: 20, flexShrink: 1, justifyContent: 'center' },
});

/** Every so many days, weeks, months or years. */
export function RepeatField({ form }: CareFormProps) {
  const { repeat } = form.checked.interval;
  const shown = form.draft.repeat ?? {
    every: String(repeat?.every || ''),
    unit: repeat?.unit ?? 'days',
  };
  const { error, reveal, onBlur } = form.field('repeat');
  const change = (part: Partial<RepeatDraft>) => form.update(withRepeat({ ...shown, ...part }));
  return (
    <Field label="Every" error={error} reveal={reveal}>
      <View style={layout.wrap}>
        <View style={styles.count}>
          <TextInputBox
            label="Every"
            inputMode="numeric"
            selectTextOnFocus
            value={shown.every}
            error={error}
            onBlur={onBlur}
            onChange={(every) => change({ every })}
          />
        </View>
        <View style={styles.units}>
          <Choices
            label="Unit"
            choices={UNITS}
            value={shown.unit}
            onChange={(unit) => change({ unit })}
          />
        </View>
      </View>
    </Field>
  );
}
