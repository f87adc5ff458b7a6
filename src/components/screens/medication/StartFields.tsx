import { ChoiceField, OneOfField } from '@/components/ui/fields/choices';
import { DateField } from '@/components/ui/fields/DateField';
import { Pair } from '@/components/ui/fields/Field';
import { Folded } from '@/components/ui/fields/Folded';
import { describeWhen } from '@/utils/agenda/dueText';
import { choicesOf } from '@/utils/basics/collections';
import type { Clock } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { timeGivenOf } from '@/utils/forms/prescription/draft';
import { whenDue } from '@/utils/forms/prescription/outcome';
import type { Step } from '@/utils/model/prescription';
import { dayAt } from '@/utils/prescriptions/wallClock';
import { describeMinute } from '@/utils/prescriptions/wording';
import type { PrescriptionFormProps } from './TimesFields';

type Props = PrescriptionFormProps & { now: Clock };

const choicesAt = (minutes: number[], kind: Step['kind'] | undefined, now: Clock) =>
  minutes.map((value) => ({ value, label: describeWhen(whenDue(value, kind), now) }));

/** Which due time comes first, where there is more than one. */
function FirstDoseField({ form, now, label }: Props & { label: string }) {
  const { firstDoses = [], firstDose = null } = form.checked;
  return (
    firstDoses.length > 1 && (
      <OneOfField
        label={label}
        choices={choicesAt(firstDoses, form.draft.steps[0]?.kind, now)}
        {...form.field('firstDose')}
        value={firstDose}
        onChange={(minute) => form.update({ firstDose: minute, lastOldDose: null })}
      />
    )
  );
}

/** Where the old way ends and the new begins, for a prescription that is under way. */
export function HandOverFields({ form, now }: Props) {
  const { lastOldDoses = [], lastOldDose = null } = form.checked;
  return (
    <>
      <FirstDoseField form={form} now={now} label="First new dose" />
      {lastOldDoses.length > 0 && (
        <OneOfField<number | 'none'>
          label="Last old dose"
          hint="Those after it are left out."
          choices={[
            ...choicesAt(lastOldDoses, 'times', now),
            { value: 'none', label: 'None of these' },
          ]}
          {...form.field('lastOldDose')}
          value={lastOldDose}
        />
      )}
    </>
  );
}

/** When a prescription that has not begun starts. */
export function StartFields({ form, now }: Props) {
  const { start, startDay, steps } = form.draft;
  const { errors } = form.checked;
  const [phase] = form.checked.phases;
  if (steps.length === 0 || start === 'underWay') return null;

  // New times can move a stored start to a later day.
  const isMoved = phase && form.draft.firstDose !== null;
  const firstDay = isMoved ? dayAt(phase.start) : startDay;
  const soonest = steps[0]?.kind === 'times' ? 'At its next time' : 'Today';
  const asTyped = start === 'next' ? soonest : formatDay(startDay);
  return (
    <Folded
      label="Starts"
      summary={phase ? describeMinute(phase.start, phase.step, now.hour12) : asTyped}
      isNeeded={!!(!start || errors.startDay || errors.timeGiven || errors.firstDose)}
    >
      <ChoiceField
        label="Starts"
        choices={choicesOf({ next: soonest, chosen: 'Pick a start', given: 'Already given' })}
        {...form.field('start')}
      />
      {start === 'chosen' && (
        <DateField
          label="First day"
          {...form.field('startDay')}
          value={firstDay}
          onChange={(day) => form.update({ startDay: day, firstDose: null })}
        />
      )}
      {start === 'given' && (
        <Pair>
          <DateField label="Date given" max={now.day} {...form.field('startDay')} />
          <DateField
            label="Time given"
            mode="time"
            {...form.field('timeGiven')}
            value={timeGivenOf(form.draft, now)}
          />
        </Pair>
      )}
      <FirstDoseField
        form={form}
        now={now}
        label={start === 'given' ? 'Which dose' : 'First dose'}
      />
    </Folded>
  );
}
