import type { WallTime } from '@/utils/basics/dates';
import { tidy } from '@/utils/basics/text';
import { checkRecord, entryDateError, IN_THE_FUTURE, textOrNull } from '@/utils/forms/check';
import type { Dose } from '@/utils/model/care';
import { daySchema } from '@/utils/model/fields';
import {
  prescriptionSchema,
  UNTOUCHED,
  type Prescription,
  type Step,
} from '@/utils/model/prescription';
import type { Dog } from '@/utils/model/records';
import { changedSteps } from '@/utils/prescriptions/change';
import { doseOf, toMedicine, type Medicine } from '@/utils/prescriptions/medicine';
import { phasesOf, type Phase } from '@/utils/prescriptions/phases';
import { nextStart, startOfGiven } from '@/utils/prescriptions/start';
import { midnightOf, minuteOf, momentAt } from '@/utils/prescriptions/wallClock';
import { changeDraft, timeGivenOf, type PrescriptionDraft, type StartDraft } from './draft';
import { readStep } from './stepDraft';

type PrescriptionContext = {
  id: string;
  /** For the dose that the owner says was already given. */
  doseIdentity: { id: string; createdAt: string };
  dog: Dog;
  now: WallTime;
  /** The prescription being changed, and when its form was opened, which settles the step under way. */
  stored?: { medicine: Medicine; openedAt: WallTime };
};

export type PrescriptionSave = { prescription: Prescription; firstDose: Dose | null };

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

function startErrors(start: StartDraft, isTimed: boolean, { dog, now }: PrescriptionContext) {
  if (start.by !== 'chosen' && start.by !== 'given') return {};
  // A start may lie ahead. A dose that was given may not.
  const today = start.by === 'given' ? now.day : start.day;
  const startDay =
    daySchema.safeParse(start.day).error?.issues[0]?.message ??
    entryDateError(start.day, { dog, today });
  if (start.by === 'chosen') return { startDay };
  const time = timeGivenOf(start, now);
  if (!time) return { startDay, startTime: isTimed ? 'A time is needed.' : undefined };
  return {
    startDay,
    startTime: start.day === now.day && time > now.time ? IN_THE_FUTURE : undefined,
  };
}

function startOf(step: Step, start: StartDraft, now: WallTime): number {
  if (start.by === 'given')
    return startOfGiven(step, { day: start.day, time: timeGivenOf(start, now) ?? '00:00' });
  if (start.by !== 'chosen') return nextStart(step, now);
  if (step.kind !== 'times') return midnightOf(start.day);
  return minuteOf({ day: start.day, time: (step.times[start.slot] ?? step.times[0]).time });
}

/** All of the prescription's steps, those that are over included. */
function placeSteps(
  [head, ...later]: Step[],
  draft: PrescriptionDraft,
  { stored, now }: PrescriptionContext,
): Step[] {
  if (!head) return [];
  const started = () => [{ ...head, start: momentAt(startOf(head, draft.start, now)) }, ...later];
  if (!stored) return started();

  const { medicine, openedAt } = stored;
  const { steps } = medicine.prescription;
  const clean = changeDraft(medicine, openedAt);
  if (isSame([draft.steps[0], draft.start], [clean.steps[0], clean.start])) {
    return [...steps.slice(0, steps.length - clean.steps.length + 1), ...later];
  }
  if (draft.start.by !== 'underWay') return started();
  // A form that was left open may show a step that has ended since.
  const isStillUnderWay = changeDraft(medicine, now).steps.length === clean.steps.length;
  return changedSteps(medicine, head, later, isStillUnderWay ? now : openedAt);
}

function firstDoseOf(
  prescription: Prescription,
  start: StartDraft,
  { doseIdentity, now }: PrescriptionContext,
) {
  const [step] = prescription.steps;
  if (start.by !== 'given' || !step?.start) return null;
  const given = { ...doseIdentity, dateGiven: start.day, timeGiven: timeGivenOf(start, now) };
  if (step.kind !== 'times') {
    return doseOf(prescription, given, {
      amount: step.amount,
      answers: step.kind === 'interval' ? start.day : null,
    });
  }
  const amount = step.times.find(({ time }) => step.start?.endsWith(time))?.amount ?? null;
  return doseOf(prescription, given, { amount, answers: step.start });
}

function hasNoDose(phase: Phase): boolean {
  if (phase.kind === 'times') return phase.end === phase.first;
  return phase.kind === 'interval'
    ? !phase.next && phase.logged.length === 0
    : phase.last < phase.start;
}

/** Checks the form, and works out the prescription as Save will leave it. A step's errors are under "0.end" and so on. */
export function checkPrescription(draft: PrescriptionDraft, context: PrescriptionContext) {
  const { dog, now, stored } = context;
  const before = stored?.medicine.prescription;
  const read = draft.steps.map((step, index) => readStep(step, index === draft.steps.length - 1));
  const errors: Record<string, string | undefined> = {};
  for (const [index, step] of read.entries()) {
    for (const [field, error] of Object.entries(step.errors)) errors[`${index}.${field}`] = error;
  }
  Object.assign(errors, startErrors(draft.start, draft.steps[0]?.kind === 'times', context));
  const isReadable = !Object.values(errors).some(Boolean);

  const steps = isReadable
    ? placeSteps(
        read.flatMap(({ step }) => step ?? []),
        draft,
        context,
      )
    : [];
  const isAsBefore = isSame(steps, before?.steps);
  const prescription: Prescription = {
    ...(before ?? { id: context.id, dogId: dog.id, ...UNTOUCHED }),
    name: tidy(draft.name),
    instructions: textOrNull(draft.instructions),
    steps,
    amountsToCheck: false,
  };
  // Saying how it is given says that it still is.
  if (!isAsBefore && prescription.state === 'unknown') prescription.state = 'reminding';

  const firstDose = firstDoseOf(prescription, draft.start, context);
  const after = toMedicine(
    prescription,
    [...(stored?.medicine.doses ?? []), ...(firstDose ? [firstDose] : [])],
    now.day,
  );
  const phases = phasesOf(after, now.day).slice(steps.length - draft.steps.length);
  for (const [index, phase] of phases.entries()) {
    if (!isAsBefore && hasNoDose(phase))
      errors[`${index}.end`] = 'It would end before its first dose.';
  }

  const checked = checkRecord(prescriptionSchema, prescription, errors);
  return {
    value: checked.value && ({ prescription: checked.value, firstDose } satisfies PrescriptionSave),
    errors: checked.errors,
    /** One for each step of the form, or none while any can't be read. */
    phases,
    firstDose,
    /** New steps for a finished one may be a correction or a new start. Only the owner knows. */
    mayRestart: !isAsBefore && prescription.state === 'finished',
    after: Object.values(errors).some(Boolean) ? null : after,
  };
}

export type CheckedPrescription = ReturnType<typeof checkPrescription>;
