import type { Day, WallTime } from '@/utils/basics/dates';
import type { Prescription } from '@/utils/model/prescription';
import { hasBegun, underWay } from '@/utils/prescriptions/change';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { phasesOf } from '@/utils/prescriptions/phases';
import { nextStart } from '@/utils/prescriptions/timetable';
import { dayAt, minuteOf } from '@/utils/prescriptions/wallClock';
import { NEW_STEP, stepDraft, type StepDraft } from './stepDraft';

export type PrescriptionDraft = {
  name: string;
  steps: StepDraft[];
  /** `underWay` is for a prescription that has begun. Null is for the owner to choose. */
  start: 'next' | 'chosen' | 'given' | 'underWay' | null;
  /** The first day, or the day of the dose that was given. */
  startDay: Day;
  /** Null is now or, on another day, not known. */
  timeGiven: string | null;
  /** The minute of the due time that the owner picked, where there is more than one. */
  firstDose: number | null;
  /** Whether a new amount covers the dose on offer. Save asks. */
  covers: boolean | null;
  instructions: string;
};

export const newPrescriptionDraft = (today: Day): PrescriptionDraft => ({
  name: '',
  steps: [NEW_STEP],
  start: 'next',
  startDay: today,
  timeGiven: null,
  firstDose: null,
  covers: null,
  instructions: '',
});

export const timeGivenOf = ({ startDay, timeGiven }: PrescriptionDraft, now: WallTime) =>
  timeGiven ?? (startDay === now.day ? now.time : null);

const namedDraft = ({ name, instructions }: Prescription, today: Day) => ({
  ...newPrescriptionDraft(today),
  name,
  instructions: instructions ?? '',
});

/** For Prescribe again: the last step. A last day belonged to the earlier course. */
export function againDraft({ prescription }: Medicine, today: Day): PrescriptionDraft {
  const last = prescription.steps.at(-1);
  const step = last ? stepDraft(last) : NEW_STEP;
  const end = step.end === 'date' ? 'length' : step.end;
  const steps = [{ ...step, end, lastDay: null }];
  return { ...namedDraft(prescription, today), steps, start: null };
}

/** For Change: the steps that are still to come. A finished prescription has none. */
export function changeDraft(medicine: Medicine, now: WallTime): PrescriptionDraft {
  const { steps } = medicine.prescription;
  const draft = namedDraft(medicine.prescription, now.day);
  const current = underWay(medicine, now);
  if (!current || !isCurrent(medicine, now)) return { ...draft, steps: [] };

  const { phase, index } = current;
  if (hasBegun(medicine, now)) {
    const { end, ...head } = stepDraft(phase.step);
    const shownEnd = end === 'length' && phase.kind !== 'interval' ? 'date' : end;
    const rest = steps.slice(index + 1).map(stepDraft);
    return {
      ...draft,
      start: 'underWay',
      steps: [{ ...head, end: shownEnd, lastDay: null }, ...rest],
    };
  }
  const [first = phase] = phasesOf(medicine, now.day);
  const isNext = first.start === nextStart(first.step, minuteOf(now));
  const chosen = { start: 'chosen', startDay: dayAt(first.start), firstDose: first.start } as const;
  return { ...draft, steps: steps.map(stepDraft), ...(!isNext && chosen) };
}

/** A step under way ends on a last day. Only a number of doses at intervals can be corrected. */
export const mayHaveLength = (draft: PrescriptionDraft, clean: PrescriptionDraft, index: number) =>
  index > 0 ||
  draft.start !== 'underWay' ||
  (draft.steps[0]?.kind === 'interval' && clean.steps[0]?.end === 'length');

export function endShown(draft: PrescriptionDraft, clean: PrescriptionDraft, index: number) {
  const end = draft.steps[index]?.end ?? 'ongoing';
  return end === 'length' && !mayHaveLength(draft, clean, index) ? 'date' : end;
}

/** The step that Then… adds is like the one before, since a taper changes one thing at a time. */
export function withNextStep({ steps }: PrescriptionDraft, lastAmount: string): StepDraft[] {
  const before = steps.at(-1) ?? { ...NEW_STEP, amount: lastAmount };
  return [...steps, { ...before, end: 'ongoing', length: '', lastDay: null }];
}
