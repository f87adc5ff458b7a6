import { useState } from 'react';
import { YES_OR_NO } from '../../../config/choices';
import { withRepeat } from '../../../utils/forms/care/draft';
import { describeRepeat } from '../../../utils/care/series';
import type { Interval } from '../../../utils/care/intervals';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import type { CareFormProps } from './careForm';
import { FoldedField } from './FoldedField';
import { RepeatField } from './RepeatField';

const REPEATS = [
  { value: true, label: 'Repeats' },
  { value: false, label: 'Doesn’t repeat' },
];

const REASONS: Partial<Record<Interval['basis'], string>> = {
  course: 'This dose is part of a starting course.',
  limit: 'A rabies dose under 12 months of age counts for 1 year, whatever its duration.',
};

/** The interval of any care but a medication. */
export function IntervalFields({ form }: CareFormProps) {
  const [isOpen, setOpen] = useState(false);
  const { draft, checked, update } = form;
  const { interval, suggested, plan, asksFirstDose } = checked;
  const repeat = draft.nextDue === null ? null : interval.repeat;
  const hint = repeat ? REASONS[interval.basis] : undefined;

  // Doesn't repeat only clears the date, so that Repeats brings back the interval that was there.
  function setRepeats(repeats: boolean) {
    if (!repeats) return update({ nextDue: null });
    update(
      withRepeat(interval.repeat || draft.repeat ? draft.repeat : { every: '1', unit: 'months' }),
    );
  }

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
      {isOpen || draft.repeat ? (
        <>
          <ChoiceField
            label="Interval"
            hint={hint}
            choices={REPEATS}
            value={repeat !== null}
            onChange={setRepeats}
          />
          {repeat && <RepeatField form={form} />}
          {repeat && plan.repeat && suggested.repeat && (
            <Button
              kind="plain"
              label="Use the suggested interval"
              onPress={() => update(withRepeat(null))}
            />
          )}
        </>
      ) : (
        !checked.errors.inCourse && (
          <FoldedField
            label="Interval"
            text={repeat ? describeRepeat(repeat) : 'Doesn’t repeat'}
            hint={hint}
            onOpen={() => setOpen(true)}
          />
        )
      )}
      {!asksFirstDose && repeat && interval.basis === 'course' && (
        <Button
          kind="soft"
          label="Last dose of the course"
          onPress={() => update({ inCourse: false, ...withRepeat(undefined) })}
        />
      )}
      {!asksFirstDose && draft.inCourse === false && (
        <Button
          kind="plain"
          label="The course goes on"
          onPress={() => update({ inCourse: null })}
        />
      )}
    </>
  );
}
