import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/fields/choices';
import { DateField } from '@/components/ui/fields/DateField';
import { Field, Pair, TextField } from '@/components/ui/fields/Field';
import { layout } from '@/components/ui/themed';
import type { Form } from '@/components/ui/useForm';
import { USUAL_TIMES, WEEKDAYS } from '@/config/care';
import { choicesOf } from '@/utils/basics/collections';
import type { CheckedPrescription } from '@/utils/forms/prescription/check';
import type { PrescriptionDraft } from '@/utils/forms/prescription/draft';
import { withTimesADay, type StepDraft } from '@/utils/forms/prescription/stepDraft';

export type PrescriptionFormProps = { form: Form<PrescriptionDraft, CheckedPrescription> };

/** What each group of a step's fields is given. `field` binds one, whose error may have another name. */
export function stepOf(form: PrescriptionFormProps['form'], step: StepDraft, index: number) {
  const change = (part: Partial<StepDraft>) =>
    form.update({
      steps: form.draft.steps.map((one, at) => (at === index ? { ...one, ...part } : one)),
    });
  const field = <Name extends keyof StepDraft>(name: Name, errorName: string = name) => ({
    value: step[name],
    onChange: (value: StepDraft[Name]) => change({ [name]: value }),
    ...form.status(`${index}.${errorName}`, step[name]),
  });
  return { step, change, field };
}

export type StepProps = ReturnType<typeof stepOf>;

const COUNTS = USUAL_TIMES.map(({ length }) => ({ value: length as number, label: `${length}` }));
const USUAL_COUNTS = [...COUNTS.slice(0, 4), { value: 5, label: 'More' }];

const DAYS = choicesOf({
  daily: 'Every day',
  every: 'Every few days',
  weekdays: 'Chosen weekdays',
});

/** `list` may be shorter than `index`. */
const replaced = (list: string[], index: number, value: string) =>
  Array.from({ length: Math.max(list.length, index + 1) }, (_, at) =>
    at === index ? value : (list[at] ?? ''),
  );

function DaysFields({ step, change, field }: StepProps) {
  const { days, weekdays } = step;
  const toggle = (day: number) =>
    change({
      weekdays: weekdays.includes(day)
        ? weekdays.filter((one) => one !== day)
        : [...weekdays, day].sort(),
    });
  return (
    <>
      <ChoiceField label="Which days" choices={DAYS} {...field('days')} />
      {days === 'every' && (
        <TextField
          label="Every how many days"
          hint="2 is every other day."
          inputMode="numeric"
          selectTextOnFocus
          {...field('everyDays')}
        />
      )}
      {days === 'weekdays' && (
        <Field label="Days of the week" {...field('weekdays')}>
          <View style={layout.chips}>
            {WEEKDAYS.map((label, at) => (
              <Chip
                key={label}
                role="checkbox"
                grow
                label={label}
                chosen={weekdays.includes(at + 1)}
                onPress={() => toggle(at + 1)}
              />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}

/** The times and days of a step at set times, and where they differ, their amounts. */
export function TimesFields(props: StepProps) {
  const { step, change, field } = props;
  const { times, amounts, days } = step;
  const timesADay = times.length;
  const { onBlur, ...ofTimes } = field('times');
  // The first time's amount is the one that is left if a single amount is wanted after all.
  const setAmounts = (all: string[]) => change({ amounts: all, amount: all[0] ?? '' });
  // An amount's error stands beside the first that is blank, if one is.
  const blamed = Math.max(
    0,
    times.findIndex((_, index) => !amounts?.[index]?.trim()),
  );
  return (
    <>
      <ChoiceField
        label="Times a day"
        choices={timesADay > 4 ? COUNTS : USUAL_COUNTS}
        {...ofTimes}
        value={timesADay}
        onChange={(count) => change(withTimesADay(step, count))}
      />
      <Pair>
        {times.flatMap((time, index) => [
          <DateField
            key={`time ${index}`}
            label={`Time ${index + 1}`}
            mode="time"
            value={time}
            onBlur={onBlur}
            onChange={(next) => change({ times: replaced(times, index, next), timesAside: [] })}
          />,
          amounts && (
            <TextField
              key={`amount ${index}`}
              label={`Amount ${index + 1}`}
              autoCapitalize="none"
              {...(index === blamed && field('amount'))}
              value={amounts[index] ?? ''}
              onChange={(next) => setAmounts(replaced(amounts, index, next))}
            />
          ),
        ])}
      </Pair>
      {days !== 'daily' && <DaysFields {...props} />}
      <View style={layout.wrap}>
        {amounts && (
          <Button kind="plain" label="Same amount" onPress={() => change({ amounts: null })} />
        )}
        {!amounts && timesADay > 1 && (
          <Button
            kind="plain"
            label="Amounts differ"
            onPress={() => setAmounts(times.map(() => step.amount))}
          />
        )}
        {days === 'daily' && (
          <Button kind="plain" label="Not every day" onPress={() => change({ days: 'every' })} />
        )}
      </View>
    </>
  );
}
