import { describeWhen } from '@/utils/agenda/dueText';
import { byText, type Choice } from '@/utils/basics/collections';
import { daysBetween, type Clock, type Day, type WallTime } from '@/utils/basics/dates';
import { tidy } from '@/utils/basics/text';
import { dueOf, NO_NEXT_DUE, recordSchema, type Dose } from '@/utils/model/care';
import { amountAt, type Step } from '@/utils/model/prescription';
import type { Dog } from '@/utils/model/records';
import { phasesAhead, type DueDose } from '@/utils/prescriptions/dueDoses';
import { toMedicine, type Medicine } from '@/utils/prescriptions/medicine';
import { phasesOf } from '@/utils/prescriptions/phases';
import { momentAt } from '@/utils/prescriptions/wallClock';
import { dosesToChoose, evidentDose } from '@/utils/prescriptions/whichDose';
import { checkRecord, CHOOSE, textOrNull, type Identity } from './check';
import { dayError, entryDateError, IN_THE_FUTURE } from './days';
import { asListedCare, isListed } from './listedCare';

export const EXTRA_DOSE = 'extra';

export type DoseDraft = {
  product: string;
  /** What it answers, or EXTRA_DOSE. Null until the owner has chosen. */
  which: string | null;
  /** Null goes by `which`. */
  amount: string | null;
  dateGiven: Day;
  /** Null goes by the clock, and empty is not known. */
  timeGiven: string | null;
  /** A prescription's id, the listed care that it really is, or null for neither. */
  belongsTo: string | null;
  lot: string;
  clinic: string;
  notes: string;
};

/** `medicines` are the dog's, as they would be without `stored`. */
type DoseContext = Identity & {
  now: WallTime;
  openedAt: WallTime;
  dog: Dog;
  medicines: Medicine[];
  stored?: Dose;
};

/** What a dose takes from the care form that led to it. */
export type Visit = Pick<Dose, 'dateGiven' | 'clinic'>;

export function newDoseDraft(now: WallTime, medicine?: Medicine, visit?: Visit): DoseDraft {
  const dateGiven = visit?.dateGiven ?? now.day;
  return {
    product: '',
    which: (medicine && dateGiven === now.day && evidentDose(medicine, now)?.answers) || null,
    amount: null,
    dateGiven,
    timeGiven: null,
    belongsTo: medicine?.prescription.id ?? null,
    lot: '',
    clinic: visit?.clinic ?? '',
    notes: '',
  };
}

export const storedDoseDraft = (dose: Dose): DoseDraft => ({
  product: dose.product,
  which: dose.answers ?? EXTRA_DOSE,
  amount: dose.dose ?? '',
  dateGiven: dose.dateGiven,
  timeGiven: dose.timeGiven ?? '',
  belongsTo: dose.prescriptionId,
  lot: dose.lot ?? '',
  clinic: dose.clinic ?? '',
  notes: dose.notes,
});

/** A date never chooses another dose, and one more than a day from the choice clears it. */
export function withDateGiven({ which }: DoseDraft, dateGiven: Day): Partial<DoseDraft> {
  const isFar =
    which && which !== EXTRA_DOSE && Math.abs(daysBetween(dueOf(which).day, dateGiven)) > 1;
  return { dateGiven, which: isFar && !dayError(dateGiven) ? null : which };
}

/** In another prescription, the owner says which dose it is. `clean` is the form as it opened. */
export const withHome = (clean: DoseDraft, belongsTo: string | null): Partial<DoseDraft> => ({
  belongsTo,
  which: belongsTo === clean.belongsTo ? clean.which : null,
});

/** The amount of an extra dose is not for the form to guess, unless all are alike. */
function usualAmount(step: Step | undefined) {
  if (step?.kind !== 'times') return step?.amount;
  return step.times.every(({ amount }) => amount === step.times[0].amount)
    ? step.times[0].amount
    : null;
}

/** What the dose could be, in order. What was chosen or stored stays among them. */
function choicesFor(draft: DoseDraft, medicine: Medicine, { now, stored }: DoseContext): DueDose[] {
  const phases = phasesOf(medicine, now.day);
  const kept = [draft.which, stored?.prescriptionId === draft.belongsTo && stored.answers].flatMap(
    (answers) => {
      if (!answers || answers === EXTRA_DOSE) return [];
      const due = dueOf(answers);
      const step = phases.filter(({ start }) => momentAt(start) <= `${answers}~`).at(-1)?.step;
      return { ...due, answers, amount: step ? amountAt(step, due.time) : null };
    },
  );
  const all = [...kept, ...dosesToChoose(medicine, draft.dateGiven, now)];
  const distinct = new Map(all.map((due) => [due.answers, due]));
  return [...distinct.values()].sort(byText(({ answers }) => answers));
}

function timeError({ dateGiven, timeGiven }: Dose, { now, stored }: DoseContext) {
  const isAsStored = dateGiven === stored?.dateGiven && timeGiven === stored.timeGiven;
  return !isAsStored && dateGiven === now.day && timeGiven && timeGiven > now.time
    ? IN_THE_FUTURE
    : undefined;
}

/** Checks the form, and works out what it should show, down to the prescription as Save will leave it. */
export function checkDose(draft: DoseDraft, context: DoseContext) {
  const { dog, now, openedAt, stored } = context;
  const { dateGiven, belongsTo } = draft;
  const isDated = !dayError(dateGiven);
  // The clock says nothing of another day, and a form that is left open stays with its dose.
  const timeByClock = [openedAt, now].find(({ day }) => day === dateGiven)?.time;
  const timeGiven = (draft.timeGiven ?? timeByClock) || null;
  const medicine = context.medicines.find(({ prescription }) => prescription.id === belongsTo);
  const choices = medicine && isDated ? choicesFor(draft, medicine, context) : [];
  const chosen = choices.find(({ answers }) => answers === draft.which);
  const step = medicine && phasesAhead(medicine, now)[0]?.step;
  // While it is taken as needed, nothing is due that it could be.
  const isAsNeeded = step?.kind === 'asNeeded';
  const isOpen = !draft.which && choices.some(({ day }) => !isAsNeeded || day <= now.day);
  const amount = draft.amount ?? (chosen ? chosen.amount : isOpen ? null : usualAmount(step)) ?? '';

  const dose: Dose = {
    id: stored?.id ?? context.id,
    dogId: dog.id,
    type: 'medication',
    subtype: null,
    product: medicine?.prescription.name ?? tidy(draft.product),
    dateGiven,
    timeGiven,
    dose: textOrNull(amount),
    lot: textOrNull(draft.lot),
    clinic: textOrNull(draft.clinic),
    notes: draft.notes.trim(),
    ...NO_NEXT_DUE,
    prescriptionId: medicine?.prescription.id ?? null,
    answers: chosen?.answers ?? null,
    createdAt: stored?.createdAt ?? context.createdAt,
  };
  const record =
    isDated && isListed(belongsTo) ? asListedCare(dose, belongsTo, dog.birthDate) : dose;
  const checked = checkRecord(recordSchema, record, {
    which: isOpen ? CHOOSE : undefined,
    dateGiven: entryDateError(dateGiven, { today: now.day, dog, stored: stored?.dateGiven }),
    timeGiven: timeError(dose, context),
  });
  return {
    ...checked,
    dose,
    amount,
    choices,
    chosen,
    isOpen,
    /** A dose that answers a time, or is given as needed, is expected to share its day. */
    isExpected: isAsNeeded || !!chosen?.time,
    after:
      medicine && checked.value
        ? toMedicine(medicine.prescription, [...medicine.doses, dose], now.day)
        : null,
  };
}

export type CheckedDose = ReturnType<typeof checkDose>;

export const labelDoses = (doses: DueDose[], now: Clock): Choice<string>[] => [
  ...doses.map((due) => ({
    value: due.answers,
    label: `${due.time ? '' : 'Due '}${describeWhen(due, now)}`,
  })),
  { value: EXTRA_DOSE, label: 'Extra dose' },
];
