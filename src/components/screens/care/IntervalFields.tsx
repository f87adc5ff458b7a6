import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/fields/choices';
import { DateField } from '@/components/ui/fields/DateField';
import { Folded } from '@/components/ui/fields/Folded';
import { RepeatField } from '@/components/ui/fields/RepeatField';
import { YES_OR_NO } from '@/config/choices';
import { addDays } from '@/utils/basics/dates';
import { describeRepeat } from '@/utils/basics/text';
import { hasUnknownInterval, type Interval } from '@/utils/care/intervals';
import { withInterval } from '@/utils/forms/care/draft';
import { repeatDraft } from '@/utils/forms/check';
import type { CareFormProps } from './CareFields';

const REPEATS = [
  { value: true, label: 'Repeats' },
  { value: false, label: 'Doesn’t repeat' },
];

const REASONS: Partial<Record<Interval['basis'], string>> = {
  course: 'This dose is part of a starting course.',
  puppyLimit: 'Under 12 months of age, this dose counts for 1 year, whatever its duration.',
};

function IntervalChoice({ form, hint }: CareFormProps & { hint?: string }) {
  const { draft, checked, update } = form;
  const { interval, suggested, record, asksInterval } = checked;
  const known = interval.repeat && repeatDraft(interval.repeat);
  const typed = asksInterval ? null : draft.interval.by === 'owner' ? draft.interval : known;
  const shown = draft.nextDue.by === 'none' ? null : typed;
  const repeating = typed ? draft.interval : ({ by: 'owner', every: '', unit: 'months' } as const);
  return (
    <>
      <ChoiceField
        label="Interval"
        hint={hint}
        choices={REPEATS}
        {...(asksInterval && form.status('interval'))}
        value={asksInterval || (!shown && draft.nextDue.by === 'owner') ? null : shown !== null}
        onChange={(repeats) => update(withInterval(draft, repeats ? repeating : null))}
      />
      {shown && (
        <RepeatField
          label="Every"
          {...form.status('interval', shown.every)}
          value={shown}
          onChange={(repeat) => update(withInterval(draft, { by: 'owner', ...repeat }))}
        />
      )}
      {(record.repeat || asksInterval) && suggested.repeat && (
        <Button
          kind="plain"
          label={`Use the suggestion: ${describeRepeat(suggested.repeat).toLowerCase()}`}
          onPress={() => update(withInterval(draft, { by: 'suggestion' }))}
        />
      )}
    </>
  );
}

export function IntervalFields({ form }: CareFormProps) {
  const { draft, checked, update } = form;
  const { interval, asksFirstDose, errors, record } = checked;
  const repeat = draft.nextDue.by === 'none' ? null : interval.repeat;
  const hint = repeat ? REASONS[interval.basis] : undefined;
  // A visit has an appointment, not an interval, unless an earlier release gave it one.
  if (draft.type === 'vet_visit' && !repeat && draft.interval.by !== 'owner') return null;

  const known = repeat ? describeRepeat(repeat) : 'Doesn’t repeat';
  const summary = record.nextDue && hasUnknownInterval(record) ? 'Not set' : known;
  return (
    <>
      {asksFirstDose && (
        <ChoiceField
          label="First dose ever?"
          hint="A first dose needs a second a few weeks later."
          choices={YES_OR_NO}
          {...form.field('inCourse')}
        />
      )}
      <Folded
        label="Interval"
        summary={errors.inCourse ? 'Depends on your answer' : summary}
        hint={hint}
        isNeeded={!!errors.interval}
      >
        <IntervalChoice form={form} hint={hint} />
      </Folded>
      {!asksFirstDose && repeat && interval.basis === 'course' && (
        <Button
          kind="plain"
          label="Make this the last dose of the course"
          onPress={() => update({ inCourse: false, ...withInterval(draft, { by: 'suggestion' }) })}
        />
      )}
      {!asksFirstDose && draft.inCourse === false && (
        <Button
          kind="plain"
          label="Let the course go on"
          onPress={() => update({ inCourse: null, ...withInterval(draft, { by: 'doseBefore' }) })}
        />
      )}
    </>
  );
}

export function NextDueField({ form }: CareFormProps) {
  const { record, interval, asksInterval } = form.checked;
  const nextDue = asksInterval ? null : record.nextDue;
  const isSuggested = nextDue !== null && !record.nextDueOverridden;
  return (
    <>
      <DateField
        label={record.type === 'vet_visit' ? 'Next appointment' : 'Next due'}
        hint={isSuggested ? 'A suggestion. Your vet’s date comes first.' : undefined}
        min={addDays(record.dateGiven, 1)}
        {...form.status('nextDue', nextDue)}
        value={nextDue}
        onChange={(day) => form.update({ nextDue: { by: 'owner', day } })}
        onClear={() => form.update({ nextDue: { by: 'none' } })}
      />
      {form.draft.nextDue.by !== 'interval' && interval.repeat && (
        <Button
          kind="plain"
          label="Follow the interval"
          onPress={() => form.update({ nextDue: { by: 'interval' } })}
        />
      )}
    </>
  );
}
