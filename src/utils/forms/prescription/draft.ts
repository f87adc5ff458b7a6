import { dayOf, timeOf, type Day, type WallTime } from '@/utils/basics/dates';
import { changeableSteps } from '@/utils/prescriptions/change';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { phasesOf } from '@/utils/prescriptions/phases';
import { nextStart } from '@/utils/prescriptions/start';
import { momentAt } from '@/utils/prescriptions/wallClock';
import { NEW_STEP, stepDraft, type StepDraft } from './stepDraft';

/**
 * `slot` is which of that day's times comes first, from 0. A null `time` is now, or on another day,
 * not known. `underWay` is for a prescription that has begun.
 */
export type StartDraft =
  | { by: 'next' }
  | { by: 'chosen'; day: Day; slot: number }
  | { by: 'given'; day: Day; time: string | null }
  | { by: 'underWay' };

export const timeGivenOf = ({ day, time }: StartDraft & { by: 'given' }, now: WallTime) =>
  time ?? (day === now.day ? now.time : null);

export type PrescriptionDraft = {
  name: string;
  steps: StepDraft[];
  start: StartDraft;
  instructions: string;
};

export const NEW_PRESCRIPTION: PrescriptionDraft = {
  name: '',
  steps: [NEW_STEP],
  start: { by: 'next' },
  instructions: '',
};

/** For Change: the step under way and those after it. */
export function changeDraft(medicine: Medicine, now: WallTime): PrescriptionDraft {
  const { name, instructions } = medicine.prescription;
  const { steps, hasBegun } = changeableSteps(medicine, now);
  const phases = phasesOf(medicine, now.day).slice(-steps.length);
  const draft = {
    name,
    steps: steps.map((step, index) => stepDraft(step, phases[index])),
    instructions: instructions ?? '',
  };
  const [first] = steps;
  if (first && hasBegun) return { ...draft, start: { by: 'underWay' } };
  if (!first?.start || first.start === momentAt(nextStart(first, now)))
    return { ...draft, start: { by: 'next' } };
  const { start } = first;
  const slot =
    first.kind === 'times' ? first.times.findIndex(({ time }) => time >= timeOf(start)) : 0;
  return { ...draft, start: { by: 'chosen', day: dayOf(start), slot: Math.max(0, slot) } };
}

/** The step that Then… adds is like the one before, since a taper changes one thing at a time. */
export const withNextStep = (
  { steps }: PrescriptionDraft,
  lastAmount = '',
): Partial<PrescriptionDraft> => ({
  steps: [
    ...steps,
    { ...(steps.at(-1) ?? { ...NEW_STEP, amount: lastAmount }), end: { by: 'ongoing' } },
  ],
});
