import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/fields/choices';
import { DateField } from '@/components/ui/fields/DateField';
import { TextField } from '@/components/ui/fields/Field';
import { RepeatField } from '@/components/ui/fields/RepeatField';
import { layout, Text, useColors } from '@/components/ui/themed';
import { STEP_KINDS } from '@/config/care';
import { GUTTER } from '@/config/theme';
import { choicesOf } from '@/utils/basics/collections';
import type { Day } from '@/utils/basics/dates';
import { endShown, mayHaveLength } from '@/utils/forms/prescription/draft';
import { lengthOf } from '@/utils/model/prescription';
import { lastDayIn, type Phase } from '@/utils/prescriptions/phases';
import { describeCount } from '@/utils/prescriptions/wording';
import { stepOf, TimesFields, type PrescriptionFormProps, type StepProps } from './TimesFields';

const KINDS = choicesOf(STEP_KINDS);

const styles = StyleSheet.create({
  later: { borderTopWidth: 1, paddingTop: GUTTER / 2 },
  heading: { justifyContent: 'space-between' },
});

type EndProps = StepProps & { keptDay: Day | null; mayCount: boolean; hint?: string };

function EndFields({ step, change, field, keptDay, mayCount, hint }: EndProps) {
  const { end, lastDay } = step;
  const unit = step.kind === 'interval' ? 'Doses' : 'Days';
  const choices = choicesOf({
    ongoing: 'Ongoing',
    length: `Number of ${unit.toLowerCase()}`,
    date: 'Until a date',
  });
  return (
    <>
      <ChoiceField
        label="For how long"
        choices={choices.filter(({ value }) => mayCount || value !== 'length')}
        {...(end === 'ongoing' && field('end'))}
        value={end}
        onChange={field('end').onChange}
      />
      {end === 'length' && (
        <TextField label={unit} hint={hint} inputMode="numeric" {...field('length', 'end')} />
      )}
      {end === 'date' && (
        <DateField
          label="Last day"
          hint={hint}
          {...field('lastDay', 'end')}
          value={lastDay ?? keptDay}
          onChange={(day) => change({ end, lastDay: day })}
        />
      )}
    </>
  );
}

/** Its doses are counted from the minute `from`. `stored` is the phase that a Change opened on, and `children` come before its end. */
type Props = PrescriptionFormProps & {
  index: number;
  from: number;
  stored?: Phase;
  children?: ReactNode;
};

export function StepFields({ form, index, from, stored, children }: Props) {
  const colors = useColors();
  const { hour12 } = useJournal();
  const { steps } = form.draft;
  const step = steps[index];
  if (!step) return null;

  const phase = form.checked.phases[index];
  const ending = phase ?? stored;
  const props = stepOf(form, step, index);
  const logged =
    phase?.kind === 'interval' && phase.logged.length > 0 && lengthOf(phase.step)
      ? `${phase.logged.length} logged.`
      : undefined;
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
        <TextField label="Amount" autoCapitalize="none" {...props.field('amount')} />
      )}
      <ChoiceField label="How it is given" choices={KINDS} {...props.field('kind')} />
      {step.kind === 'times' && <TimesFields {...props} />}
      {step.kind === 'interval' && (
        <RepeatField
          label="Every"
          {...props.field('repeat')}
          {...form.status(`${index}.repeat`, step.repeat.every)}
        />
      )}
      {children}
      <EndFields
        {...props}
        step={{ ...step, end: endShown(form.draft, form.clean, index) }}
        keptDay={ending && ending.last < Infinity ? lastDayIn(ending) : null}
        mayCount={mayHaveLength(form.draft, form.clean, index)}
        hint={phase && steps.length > 1 ? describeCount([phase], from, hour12) : logged}
      />
    </View>
  );
}
