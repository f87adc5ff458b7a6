import { StyleSheet, View } from 'react-native';
import { REPEAT_UNITS } from '../../../config/care';
import { asChoices } from '../../../utils/choices';
import { addDays } from '../../../utils/dates';
import {
  withInterval,
  type CareDraft,
  type checkCare,
  type IntervalDraft,
} from '../../../utils/forms/care';
import { Button } from '../../ui/Button';
import { ChoiceField, Choices } from '../../ui/fields/ChoiceField';
import { DateField } from '../../ui/fields/DateField';
import { Field } from '../../ui/fields/Field';
import { TextInputBox } from '../../ui/fields/TextField';
import { layout } from '../../ui/layout';
import type { Form } from '../../ui/useForm';

const REPEATS = [
  { value: true, label: 'Repeats' },
  { value: false, label: 'Doesn’t repeat' },
];
const UNITS = asChoices(REPEAT_UNITS);

const styles = StyleSheet.create({
  count: { flexBasis: 60, flexGrow: 1 },
  units: { flexBasis: 250, flexGrow: 20, flexShrink: 1, justifyContent: 'center' },
});

/** The interval and the next-due date that follows from it. */
export function ScheduleFields({ form }: { form: Form<CareDraft, ReturnType<typeof checkCare>> }) {
  const { draft, checked } = form;
  const { interval } = checked;
  const { error, reveal, onBlur } = form.field('repeat');
  const setInterval = (change: Partial<IntervalDraft>) =>
    form.update(withInterval({ ...interval, ...change }));

  return (
    <>
      <ChoiceField
        label="Interval"
        choices={REPEATS}
        value={interval.unit !== null}
        onChange={(repeats) => setInterval({ unit: repeats ? 'months' : null })}
      />
      {interval.unit && (
        <Field label="Every" error={error} reveal={reveal}>
          <View style={layout.wrap}>
            <View style={styles.count}>
              <TextInputBox
                label="Every"
                inputMode="numeric"
                selectTextOnFocus
                value={interval.every}
                error={error}
                onBlur={onBlur}
                onChange={(every) => setInterval({ every })}
              />
            </View>
            <View style={styles.units}>
              <Choices
                label="Unit"
                choices={UNITS}
                value={interval.unit}
                onChange={(unit) => setInterval({ unit })}
              />
            </View>
          </View>
        </Field>
      )}
      <DateField
        label="Next due"
        hint="This date is a suggestion. Your vet’s date comes first."
        min={checked.errors.dateGiven ? undefined : addDays(draft.dateGiven, 1)}
        {...form.field('nextDue')}
        value={checked.nextDue}
        onClear={() => form.update({ nextDue: null })}
      />
      {draft.nextDue !== undefined && interval.unit ? (
        <Button
          kind="plain"
          label="Follow the interval"
          onPress={() => form.update({ nextDue: undefined })}
        />
      ) : (
        draft.repeat &&
        checked.hasSuggestion && (
          <Button
            kind="plain"
            label="Use the suggested interval"
            onPress={() => form.update(withInterval(undefined))}
          />
        )
      )}
    </>
  );
}
