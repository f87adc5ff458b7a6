import type { Day, WallTime } from '@/utils/basics/dates';
import type { Prescription, Step } from '@/utils/model/prescription';
import { isCurrent } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { hasBegun, openingOf } from '@/utils/prescriptions/opening';
import { phasesOf } from '@/utils/prescriptions/phases';
import { dayAt } from '@/utils/prescriptions/wallClock';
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
  /** In a Change, likewise the last that is given the old way. */
  lastOldDose: number | 'none' | null;
  instructions: string;
};

export const newPrescriptionDraft = (today: Day): PrescriptionDraft => ({
  name: '',
  steps: [NEW_STEP],
  start: 'next',
  startDay: today,
  timeGiven: null,
  firstDose: null,
  lastOldDose: null,
  instructions: '',
});

export const timeGivenOf = ({ startDay, timeGiven }: PrescriptionDraft, now: WallTime) =>
  timeGiven ?? (startDay === now.day ? now.time : null);

const namedDraft = ({ name, instructions }: Prescription, today: Day) => ({
  ...newPrescriptionDraft(today),
  name,
  instructions: instructions ?? '',
});

/** For Prescribe again: the last step. A last day belonged to the earlier course, and a length may be only a part of it. */
export function againDraft({ prescription }: Medicine, today: Day): PrescriptionDraft {
  const [first, ...later] = prescription.steps.map(stepDraft);
  const step = later.at(-1) ?? first ?? NEW_STEP;
  const end = step.end === 'date' ? 'length' : step.end;
  const steps = [{ ...step, end, length: step === first ? step.length : '', lastDay: null }];
  return { ...namedDraft(prescription, today), steps, start: null };
}

/** A step under way keeps its end until a last day is chosen. */
function underWayDraft(step: Step): StepDraft {
  const { end, ...rest } = stepDraft(step);
  return {
    ...rest,
    end: end === 'length' && step.kind !== 'interval' ? 'date' : end,
    lastDay: null,
  };
}

/** For Change: the steps that are still to come. A finished prescription has none. */
export function changeDraft(stored: Medicine, now: WallTime): PrescriptionDraft {
  const draft = { ...namedDraft(stored.prescription, now.day), steps: [] };
  const [first] = phasesOf(stored, now.day);
  if (!first || !isCurrent(stored, now)) return draft;
  if (!hasBegun(stored, now)) {
    const steps = stored.prescription.steps.map(stepDraft);
    return {
      ...draft,
      steps,
      start: 'chosen',
      startDay: dayAt(first.start),
      firstDose: first.start,
    };
  }
  const opening = openingOf(stored, now);
  if (!opening) return draft;
  const { medicine, phase, index, openFrom, replaced } = opening;
  const later = medicine.prescription.steps.slice(index + 1).map(stepDraft);
  return {
    ...draft,
    start: 'underWay',
    steps: [underWayDraft((replaced?.phase ?? phase).step), ...later],
    firstDose: replaced?.phase.start ?? null,
    lastOldDose: replaced && (replaced.lastOld < openFrom ? 'none' : replaced.lastOld),
  };
}

/** The form of a Change that hasn't begun, with the `old` step in its place again. */
export const withoutChange = ({ steps }: PrescriptionDraft, old: Step) => ({
  steps: [underWayDraft(old), ...steps.slice(1)],
  firstDose: null,
  lastOldDose: null,
});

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
