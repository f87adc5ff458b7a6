import { DOSE_WINDOW } from '@/config/limits';
import { isSame } from '@/utils/basics/collections';
import type { WallTime } from '@/utils/basics/dates';
import { tidy } from '@/utils/basics/text';
import {
  checkRecord,
  CHOOSE,
  hasErrors,
  textOrNull,
  type FieldErrors,
  type Identity,
} from '@/utils/forms/check';
import { entryDateError, IN_THE_FUTURE } from '@/utils/forms/days';
import { dueOf, type Dose } from '@/utils/model/care';
import {
  amountAt,
  endsBeforeStart,
  lengthOf,
  prescriptionSchema,
  UNTOUCHED,
  type Prescription,
  type Step,
} from '@/utils/model/prescription';
import type { Dog } from '@/utils/model/records';
import {
  changedSteps,
  doseInQuestion,
  firstNewDoses,
  underWay,
  type Revision,
} from '@/utils/prescriptions/change';
import type { DueDose } from '@/utils/prescriptions/dueDoses';
import { doseOf, toMedicine, type Medicine } from '@/utils/prescriptions/medicine';
import { lastDayOf, phasesOf, type Phase } from '@/utils/prescriptions/phases';
import { nextStart, timesToStart } from '@/utils/prescriptions/timetable';
import { HOUR, midnightOf, minuteOf, momentAt } from '@/utils/prescriptions/wallClock';
import { changeDraft, endShown, timeGivenOf, type PrescriptionDraft } from './draft';
import { readStep } from './stepDraft';

type Context = {
  id: string;
  /** For the dose that the owner says was already given. */
  doseIdentity: Identity;
  dog: Dog;
  now: WallTime;
  /** The prescription being changed, and when its form was opened, which settles the step under way. */
  stored?: { medicine: Medicine; openedAt: WallTime };
};

export type PrescriptionSave = { prescription: Prescription; firstDose: Dose | null };

/** Where the form's steps lie. `steps` are all of the prescription's, or null while that is open. */
type Placed = {
  steps: Step[] | null;
  errors: FieldErrors;
  /** The minutes that the first dose could be due at, and the one that it is. */
  firstDoses?: number[];
  firstDose?: number;
  /** The dose that Save asks about. */
  inQuestion?: DueDose | null;
};

function startErrors(draft: PrescriptionDraft, step: Step, { dog, now }: Context) {
  const { start, startDay: day } = draft;
  if (start !== 'chosen' && start !== 'given') return { start: start ? undefined : CHOOSE };
  // A start may lie ahead. A dose that was given may not.
  const startDay = entryDateError(day, { dog, today: start === 'given' ? now.day : day });
  if (start === 'chosen') return { startDay };
  const time = timeGivenOf(draft, now);
  if (!time)
    return { startDay, timeGiven: step.kind === 'times' ? 'A time is needed.' : undefined };
  return { startDay, timeGiven: day === now.day && time > now.time ? IN_THE_FUTURE : undefined };
}

/** What the first dose of a prescription that has not begun could be. */
function firstDosesOf(draft: PrescriptionDraft, step: Step, now: WallTime): number[] {
  if (draft.start === 'next') return [nextStart(step, minuteOf(now))];
  if (step.kind !== 'times') return [midnightOf(draft.startDay)];
  const { minuteOf: minuteOfSlot, slotFrom } = timesToStart(step);
  if (draft.start === 'chosen')
    return step.times.map((_, index) => minuteOfSlot(slotFrom(midnightOf(draft.startDay)) + index));
  const given = minuteOf({ day: draft.startDay, time: timeGivenOf(draft, now) ?? '00:00' });
  const around = [slotFrom(given) - 1, slotFrom(given)].map(minuteOfSlot);
  const near = around.filter(
    (minute) => Math.abs(minute - given) <= DOSE_WINDOW.hoursBefore * HOUR,
  );
  return near.length === 1 ? near : around;
}

/** One that the owner picked counts only while it is among those offered. */
function pickFirstDose(firstDoses: number[], draft: PrescriptionDraft) {
  const firstDose = firstDoses.find((one) => firstDoses.length === 1 || one === draft.firstDose);
  const isOpen = firstDoses.length > 0 && firstDose === undefined;
  return { firstDoses, firstDose, errors: { firstDose: isOpen ? CHOOSE : undefined } };
}

function placeNew(
  draft: PrescriptionDraft,
  step: Step,
  following: Step[],
  context: Context,
): Placed {
  const errors = startErrors(draft, step, context);
  if (hasErrors(errors)) return { steps: null, errors };
  const now = draft.start === 'next' ? (context.stored?.openedAt ?? context.now) : context.now;
  const picked = pickFirstDose(firstDosesOf(draft, step, now), draft);
  const start = picked.firstDose === undefined ? null : momentAt(picked.firstDose);
  return { ...picked, steps: start ? [{ ...step, start }, ...following] : null };
}

function endError({ phase, step, now }: Revision) {
  if ((lastDayOf(step) ?? now.day) < now.day) return 'Can’t be before today.';
  const logged = phase.kind === 'interval' ? phase.logged.length : 0;
  return (lengthOf(step) ?? logged) < logged ? `${logged} are already logged.` : undefined;
}

function placeChange(
  draft: PrescriptionDraft,
  revision: Revision,
  following: Step[],
  keepsEnd: boolean,
): Placed {
  const picked = pickFirstDose(firstNewDoses(revision), draft);
  const errors = { ...picked.errors, '0.end': keepsEnd ? undefined : endError(revision) };
  if (hasErrors(errors)) return { ...picked, steps: null, errors };
  const inQuestion = doseInQuestion(revision);
  const covers = inQuestion && draft.covers;
  const decisions = { firstDose: picked.firstDose ?? null, covers, keepsEnd };
  return { ...picked, inQuestion, steps: changedSteps(revision, following, decisions) };
}

const ENDED_MEANWHILE = 'This step has ended meanwhile. Open Change again.';

function placeSteps(draft: PrescriptionDraft, context: Context): Placed {
  const { stored, now } = context;
  const clean = stored ? changeDraft(stored.medicine, stored.openedAt) : draft;
  const untimed = ({ name, instructions, ...rest }: PrescriptionDraft) => rest;
  if (stored && isSame(untimed(draft), untimed(clean)))
    return { steps: stored.medicine.prescription.steps, errors: {} };

  const typed = draft.steps.map((one, index) => ({ ...one, end: endShown(draft, clean, index) }));
  const isEndUnset = typed[0]?.end === 'date' && !typed[0].lastDay;
  const keepsEnd = draft.start === 'underWay' && isEndUnset && clean.steps[0]?.end !== 'ongoing';
  const errors: FieldErrors = {};
  const [step, ...following] = typed.flatMap((one, index) => {
    const isKept = index === 0 && keepsEnd;
    const isLast = isKept || index === draft.steps.length - 1;
    const read = readStep(isKept ? { ...one, end: 'ongoing' } : one, isLast);
    for (const [field, error] of Object.entries(read.errors)) errors[`${index}.${field}`] = error;
    return read.step ?? [];
  });
  if (!step || hasErrors(errors)) return { steps: null, errors };
  if (!stored || draft.start !== 'underWay') return placeNew(draft, step, following, context);

  const { medicine, openedAt } = stored;
  const current = underWay(medicine, now);
  const hasEnded = !current || current.index !== underWay(medicine, openedAt)?.index;
  if (hasEnded) return { steps: null, errors: { '0.end': ENDED_MEANWHILE } };
  return placeChange(draft, { medicine, ...current, step, now }, following, keepsEnd);
}

/** The dose that the owner says was already given. */
function firstDoseOf(prescription: Prescription, draft: PrescriptionDraft, context: Context) {
  const [step] = prescription.steps;
  if (draft.start !== 'given' || !step?.start) return null;
  const timeGiven = timeGivenOf(draft, context.now);
  const given = { ...context.doseIdentity, dateGiven: draft.startDay, timeGiven };
  const answers = { times: step.start, interval: draft.startDay, asNeeded: null }[step.kind];
  return doseOf(prescription, given, { amount: amountAt(step, dueOf(step.start).time), answers });
}

function hasNoDose(phase: Phase): boolean {
  if (phase.kind === 'times') return phase.end === phase.first;
  return phase.kind === 'interval' ? !phase.next && !phase.latest : phase.last < phase.start;
}

/** Checks the form, and works out the prescription as Save will leave it. A step's errors are under "0.end" and so on. */
export function checkPrescription(draft: PrescriptionDraft, context: Context) {
  const { dog, now, stored } = context;
  const before = stored?.medicine.prescription;
  const { steps, errors, ...questions } = placeSteps(draft, context);
  const isAsBefore = steps === before?.steps;
  const prescription: Prescription = {
    ...(before ?? { id: context.id, dogId: dog.id, ...UNTOUCHED }),
    name: tidy(draft.name),
    instructions: textOrNull(draft.instructions),
    steps: steps ?? [],
    // Only amounts that the form showed have been checked.
    amountsToCheck: !!before?.amountsToCheck && draft.steps.length === 0,
  };
  // Saying how it is given says that it still is.
  if (!isAsBefore && prescription.state === 'unknown') prescription.state = 'reminding';

  const given = firstDoseOf(prescription, draft, context);
  const doses = [...(stored?.medicine.doses ?? []), ...(given ? [given] : [])];
  const after = toMedicine(prescription, doses, now.day);
  const phases = phasesOf(after, now.day).slice(
    Math.max(0, prescription.steps.length - draft.steps.length),
  );
  for (const [index, phase] of phases.entries()) {
    const isOver = phase.kind === 'interval' && phase.isClosed;
    if (!isAsBefore && ((hasNoDose(phase) && !isOver) || endsBeforeStart(phase.step)))
      errors[`${index}.end`] = 'It would end before its first dose.';
  }

  const checked = checkRecord(prescriptionSchema, prescription, errors);
  return {
    ...questions,
    value: checked.value && { prescription: checked.value, firstDose: given },
    errors: checked.errors,
    /** One for each step of the form, or none while any can't be read. */
    phases,
    given,
    after: hasErrors(errors) ? null : after,
  };
}

export type CheckedPrescription = ReturnType<typeof checkPrescription>;
