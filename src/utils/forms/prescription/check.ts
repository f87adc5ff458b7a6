import { isSame } from '@/utils/basics/collections';
import type { WallTime } from '@/utils/basics/dates';
import { tidy } from '@/utils/basics/text';
import {
  checkRecord,
  hasErrors,
  textOrNull,
  type FieldErrors,
  type Identity,
} from '@/utils/forms/check';
import { dueOf, type Dose } from '@/utils/model/care';
import {
  amountAt,
  endsBeforeStart,
  prescriptionSchema,
  UNTOUCHED,
  type Prescription,
} from '@/utils/model/prescription';
import type { Dog } from '@/utils/model/records';
import { doseOf, toMedicine, type Medicine } from '@/utils/prescriptions/medicine';
import { openingOf, type Opening } from '@/utils/prescriptions/opening';
import { hasNoDose, phasesOf } from '@/utils/prescriptions/phases';
import { changeDraft, endShown, timeGivenOf, type PrescriptionDraft } from './draft';
import { placeChange, placeNew, type Placed } from './placement';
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

const ENDED_MEANWHILE = 'This step has moved on meanwhile. Open Change again.';

const isSameStep = (one: Opening, other: Opening | undefined) =>
  one.index === other?.index && !one.replaced === !other.replaced;

/** `clean` is the form as it opened. */
function placeSteps(draft: PrescriptionDraft, clean: PrescriptionDraft, context: Context): Placed {
  const { stored, dog, now } = context;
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
  if (!stored || draft.start !== 'underWay')
    return placeNew(draft, step, following, {
      dog,
      now,
      storedStart: stored ? clean.firstDose : null,
    });

  const opening = openingOf(stored.medicine, now);
  if (!opening || !isSameStep(opening, openingOf(stored.medicine, stored.openedAt)))
    return { steps: null, errors: { steps: ENDED_MEANWHILE } };
  return placeChange(draft, { ...opening, step, now }, following, keepsEnd);
}

/** Steps that the owner has left alone stay as they are stored, with nothing to ask. */
function placeOrKeep(draft: PrescriptionDraft, context: Context): Placed {
  const { stored } = context;
  const clean = stored ? changeDraft(stored.medicine, stored.openedAt) : draft;
  const timing = ({ name, instructions, ...rest }: PrescriptionDraft) => rest;
  if (!stored || !isSame(timing(draft), timing(clean))) return placeSteps(draft, clean, context);
  // A first dose that was picked before is shown among its choices.
  const shown = clean.firstDose === null ? undefined : placeSteps(draft, clean, context);
  const handOver = shown?.handOver && { ...shown.handOver, oddity: null };
  return { ...shown, handOver, steps: stored.medicine.prescription.steps, errors: {} };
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

/** Checks the form, and works out the prescription as Save will leave it. A step's errors are under "0.end" and so on. */
export function checkPrescription(draft: PrescriptionDraft, context: Context) {
  const { dog, now, stored } = context;
  const before = stored?.medicine.prescription;
  const { steps, errors, ...questions } = placeOrKeep(draft, context);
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
