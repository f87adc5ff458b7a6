import { ChoiceField, OneOfField } from '@/components/ui/fields/choices';
import { DateField } from '@/components/ui/fields/DateField';
import { Pair } from '@/components/ui/fields/Field';
import { Folded } from '@/components/ui/fields/Folded';
import { describeWhen } from '@/utils/agenda/dueText';
import { choicesOf } from '@/utils/basics/collections';
import type { Clock } from '@/utils/basics/dates';
import { dotted, formatDay } from '@/utils/basics/text';
import { timeGivenOf } from '@/utils/forms/prescription/draft';
import type { Dose } from '@/utils/model/care';
import { wallTimeAt } from '@/utils/prescriptions/wallClock';
import { describeGap, describeMinute } from '@/utils/prescriptions/wording';
import type { PrescriptionFormProps } from './TimesFields';

type Props = PrescriptionFormProps & { now: Clock };

/** Which due time comes first, where there is more than one. In a Change, each has its gap from `lastDose`. */
export function FirstDoseField({ form, now, lastDose }: Props & { lastDose?: Dose | null }) {
  const { firstDoses = [], firstDose = null } = form.checked;
  const { start, steps } = form.draft;
  const kind = steps[0]?.kind;
  if (firstDoses.length < 2 || !kind) return null;
  const choices = firstDoses.map((value) => {
    const { day, time } = wallTimeAt(value);
    const when = describeWhen({ day, time: kind === 'times' ? time : null }, now);
    return { value, label: dotted(when, lastDose && describeGap(value, kind, lastDose)) };
  });
  const label =
    start === 'underWay' ? 'First new dose' : start === 'given' ? 'Which dose' : 'First dose';
  return (
    <OneOfField label={label} choices={choices} {...form.field('firstDose')} value={firstDose} />
  );
}

/** When a prescription that has not begun starts. */
export function StartFields({ form, now }: Props) {
  const { start, startDay, steps } = form.draft;
  const { errors } = form.checked;
  const [phase] = form.checked.phases;
  if (steps.length === 0 || start === 'underWay') return null;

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
      {start === 'chosen' && <DateField label="First day" {...form.field('startDay')} />}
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
      <FirstDoseField form={form} now={now} />
    </Folded>
  );
}
