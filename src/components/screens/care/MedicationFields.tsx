import { useState } from 'react';
import { RHYTHMS, USUAL_TIMES } from '../../../config/care';
import { choicesOf } from '../../../utils/basics/choices';
import { formatDay } from '../../../utils/basics/dates';
import type { LastDayDraft } from '../../../utils/forms/care/draft';
import { describeRhythm } from '../../../utils/care/series';
import type { Dog } from '../../../utils/model/records';
import { dotted } from '../../../utils/basics/text';
import { useJournal } from '../../shared/JournalProvider';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { DateField } from '../../ui/fields/DateField';
import { TextField } from '../../ui/fields/TextField';
import type { CareFormProps } from './careForm';
import { FoldedField } from './FoldedField';
import { RepeatField } from './RepeatField';

const RHYTHM_CHOICES = choicesOf(RHYTHMS);
const COUNTS = USUAL_TIMES.map(({ length }) => ({
  value: length as number,
  label: String(length),
}));
const ENDS = choicesOf({ none: 'Ongoing', days: 'Number of days', date: 'Until a date' });

function DoseTimesFields({ form }: CareFormProps) {
  const times = form.draft.times ?? form.checked.plan.times;
  const { error, reveal } = form.field('times');
  // Times that the owner has set stay, and more or fewer start from the usual ones.
  const setCount = (count: number) =>
    form.update({
      times: USUAL_TIMES.some((usual) => usual.join() === times.join())
        ? USUAL_TIMES[count - 1]
        : USUAL_TIMES[count - 1]?.map((usual, index) => times[index] ?? usual),
    });
  return (
    <>
      <ChoiceField
        label="Times a day"
        choices={COUNTS}
        value={times.length}
        onChange={setCount}
        error={error}
        reveal={reveal}
      />
      {times.map((time, index) => (
        <DateField
          key={index}
          label={`Time ${index + 1}`}
          mode="time"
          value={time}
          onChange={(next) =>
            form.update({ times: times.map((old, at) => (at === index ? next : old)) })
          }
        />
      ))}
    </>
  );
}

function LastDayFields({ form }: CareFormProps) {
  const { plan, record } = form.checked;
  const shown: LastDayDraft = form.draft.lastDay ?? {
    by: plan.lastDay ? 'date' : 'none',
    text: plan.lastDay ?? '',
  };
  const field = {
    ...form.field('lastDay'),
    value: shown.text,
    onChange: (text: string) => form.update({ lastDay: { ...shown, text } }),
  };
  const choose = (by: LastDayDraft['by']) =>
    form.update({ lastDay: { by, text: by === 'date' ? (plan.lastDay ?? record.dateGiven) : '' } });
  const counted = plan.lastDay
    ? `The last day is ${formatDay(plan.lastDay)}.`
    : 'The date given is the first.';
  return (
    <>
      <ChoiceField label="For how long" choices={ENDS} value={shown.by} onChange={choose} />
      {shown.by === 'days' && (
        <TextField label="Days" hint={counted} inputMode="numeric" {...field} />
      )}
      {shown.by === 'date' && <DateField label="Last day" min={record.dateGiven} {...field} />}
    </>
  );
}

/** How a medication is given. For one that is under way, it is one line until the owner opens it. */
export function MedicationFields({ form, dog }: CareFormProps & { dog: Dog }) {
  const { hour12 } = useJournal();
  const [wasOpened, setOpened] = useState(false);
  const { plan, series } = form.checked;
  const { rhythm, lastDay } = plan;
  const isOpen = wasOpened || !rhythm || !series || form.draft.rhythm !== undefined;
  if (!isOpen) {
    const text = dotted(
      describeRhythm(series, dog, hour12),
      lastDay && `until ${formatDay(lastDay)}`,
    );
    return <FoldedField label="How it is given" text={text} onOpen={() => setOpened(true)} />;
  }
  return (
    <>
      <ChoiceField
        label="How it is given"
        choices={RHYTHM_CHOICES}
        {...form.field('rhythm')}
        value={rhythm ?? undefined}
        onChange={(next) => form.update({ rhythm: next, nextDue: undefined })}
      />
      {rhythm === 'daily' && <DoseTimesFields form={form} />}
      {rhythm === 'interval' && <RepeatField form={form} />}
      {(rhythm === 'daily' || rhythm === 'interval') && <LastDayFields form={form} />}
    </>
  );
}
