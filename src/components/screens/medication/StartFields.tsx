import { useJournal } from '@/components/shared/journal/JournalProvider';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { DateField } from '@/components/ui/fields/DateField';
import { Pair } from '@/components/ui/fields/Field';
import { Folded } from '@/components/ui/fields/Folded';
import { choicesOf } from '@/utils/basics/collections';
import { formatDay, formatTime, type WallTime } from '@/utils/basics/dates';
import { timeGivenOf } from '@/utils/forms/prescription/draft';
import { describeEdge } from '@/utils/prescriptions/wording';
import type { PrescriptionFormProps } from './prescriptionForm';
import { useSetAside } from './useSetAside';

/** When a prescription that has not begun starts. */
export function StartFields({ form, now }: PrescriptionFormProps & { now: WallTime }) {
  const { hour12 } = useJournal();
  const { start, steps } = form.draft;
  const { phases, errors } = form.checked;
  const switchTo = useSetAside(start);
  const [step] = steps;
  if (!step || start.by === 'underWay') return null;

  const isTimed = step.kind === 'times';
  const soonest = isTimed ? 'At its next time' : 'Today';
  const blank = {
    next: { by: 'next' },
    chosen: { by: 'chosen', day: now.day, slot: 0 },
    given: { by: 'given', day: now.day, time: null },
  } as const;
  const times = [...step.times]
    .sort()
    .map((time, value) => ({ value, label: formatTime(time, hour12) }));
  const asTyped = start.by === 'next' ? soonest : formatDay(start.day);
  return (
    <Folded
      label="Starts"
      summary={phases[0] ? describeEdge(phases[0], 'start', hour12) : asTyped}
      isNeeded={!!(errors.startDay || errors.startTime)}
    >
      <ChoiceField
        label="Starts"
        choices={choicesOf({ next: soonest, chosen: 'Pick a start', given: 'Already given' })}
        value={start.by}
        onChange={(by) => form.update({ start: switchTo(blank[by]) })}
      />
      {start.by === 'chosen' && (
        <>
          <DateField
            label="First day"
            {...form.status('startDay', start.day)}
            value={start.day}
            onChange={(day) => form.update({ start: { ...start, day } })}
          />
          {isTimed && times.length > 1 && (
            <ChoiceField
              label="First dose"
              choices={times}
              value={start.slot}
              onChange={(slot) => form.update({ start: { ...start, slot } })}
            />
          )}
        </>
      )}
      {start.by === 'given' && (
        <Pair>
          <DateField
            label="Date given"
            max={now.day}
            {...form.status('startDay', start.day)}
            value={start.day}
            onChange={(day) => form.update({ start: { ...start, day } })}
          />
          <DateField
            label="Time given"
            mode="time"
            {...form.status('startTime', start.time)}
            value={timeGivenOf(start, now)}
            onChange={(time) => form.update({ start: { ...start, time: time || null } })}
          />
        </Pair>
      )}
    </Folded>
  );
}
