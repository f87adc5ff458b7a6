import { StyleSheet, View } from 'react-native';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DateField } from '@/components/ui/fields/DateField';
import { RepeatField } from '@/components/ui/fields/RepeatField';
import { TextField } from '@/components/ui/fields/TextField';
import { Text } from '@/components/ui/Text';
import { layout, useColors } from '@/components/ui/theme';
import { STEP_KINDS } from '@/config/care';
import { GUTTER } from '@/config/theme';
import { choicesOf } from '@/utils/basics/collections';
import type { StepDraft } from '@/utils/forms/prescription/stepDraft';
import { describeCount } from '@/utils/prescriptions/wording';
import type { PrescriptionFormProps, StepProps } from './prescriptionForm';
import { TimesFields } from './TimesFields';
import { useSetAside } from './useSetAside';

const KINDS = choicesOf(STEP_KINDS);

const styles = StyleSheet.create({
  later: { borderTopWidth: 1, paddingTop: GUTTER / 2 },
  heading: { justifyContent: 'space-between' },
});

/** `count` says how many doses the step comes to, and when. */
function EndFields({ step, change, status, count }: StepProps & { count?: string }) {
  const { today } = useJournal();
  const { end } = step;
  const switchTo = useSetAside(end);
  const unit = step.kind === 'interval' ? 'Doses' : 'Days';
  const blank = {
    ongoing: { by: 'ongoing' },
    length: { by: 'length', count: '' },
    date: { by: 'date', day: today },
  } as const;
  return (
    <>
      <ChoiceField
        label="For how long"
        choices={choicesOf({
          ongoing: 'Ongoing',
          length: `Number of ${unit.toLowerCase()}`,
          date: 'Until a date',
        })}
        {...(end.by === 'ongoing' && status('end'))}
        value={end.by}
        onChange={(by) => change({ end: switchTo(blank[by]) })}
      />
      {end.by === 'length' && (
        <TextField
          label={unit}
          hint={count}
          inputMode="numeric"
          {...status('end', end.count)}
          value={end.count}
          onChange={(typed) => change({ end: { by: 'length', count: typed } })}
        />
      )}
      {end.by === 'date' && (
        <DateField
          label="Last day"
          hint={count}
          {...status('end', end.day)}
          value={end.day}
          onChange={(day) => change({ end: { by: 'date', day } })}
        />
      )}
    </>
  );
}

export function StepFields({ form, index }: PrescriptionFormProps & { index: number }) {
  const colors = useColors();
  const { hour12 } = useJournal();
  const { steps } = form.draft;
  const step = steps[index];
  if (!step) return null;

  const phase = form.checked.phases[index];
  const change = (part: Partial<StepDraft>) =>
    form.update({ steps: steps.map((one, at) => (at === index ? { ...one, ...part } : one)) });
  const props: StepProps = {
    step,
    change,
    status: (field, value) => form.status(`${index}.${field}`, value),
  };
  const name = `Step ${index + 1}`;
  return (
    <View
      role="group"
      aria-label={name}
      style={[layout.fields, index > 0 && [styles.later, { borderColor: colors.rule }]]}
    >
      {index > 0 && (
        <View style={[layout.row, styles.heading]}>
          <Text type="heading">Then</Text>
          <Button
            kind="plain"
            label="Remove"
            spokenLabel={`Remove ${name}`}
            onPress={() => form.update({ steps: steps.filter((_, at) => at !== index) })}
          />
        </View>
      )}
      {!(step.kind === 'times' && step.amounts) && (
        <TextField
          label="Amount"
          autoCapitalize="none"
          {...props.status('amount', step.amount)}
          value={step.amount}
          onChange={(amount) => change({ amount })}
        />
      )}
      <ChoiceField
        label="How it is given"
        choices={KINDS}
        value={step.kind}
        onChange={(kind) => change({ kind })}
      />
      {step.kind === 'times' && <TimesFields {...props} />}
      {step.kind === 'interval' && (
        <RepeatField
          label="Every"
          {...props.status('repeat', step.repeat.every)}
          value={step.repeat}
          onChange={(repeat) => change({ repeat })}
        />
      )}
      <EndFields {...props} count={phase && describeCount(phase, hour12)} />
    </View>
  );
}
