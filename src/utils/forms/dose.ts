import { DOSE_WINDOW } from '@/config/limits';
import { later, type Day, type WallTime } from '@/utils/basics/dates';
import { formatDay, tidy } from '@/utils/basics/text';
import { isPast } from '@/utils/agenda/dueText';
import { NO_NEXT_DUE, recordSchema, type Dose } from '@/utils/model/care';
import type { Step } from '@/utils/model/prescription';
import type { Dog } from '@/utils/model/records';
import { isCurrent, phasesAhead, unloggedDose, type DueDose } from '@/utils/prescriptions/dueDoses';
import { doubtsAbout } from '@/utils/prescriptions/guard';
import { toMedicine, withInstant, type Medicine } from '@/utils/prescriptions/medicine';
import { phaseAt, phasesOf, type Phase } from '@/utils/prescriptions/phases';
import { minuteDue } from '@/utils/prescriptions/wallClock';
import { checkRecord, textOrNull, type Identity } from './check';
import { dayError, entryDateError, IN_THE_FUTURE } from './days';
import { asListedCare, isListed, repeatAsCare } from './listedCare';

export type DoseDraft = {
  product: string;
  /** Null goes by the prescription. */
  amount: string | null;
  /** Null until the owner has said. */
  dateGiven: Day | null;
  /** Null goes by the clock, and empty is not known. */
  timeGiven: string | null;
  /** A prescription's id, the listed care that it really is, or null for neither. */
  belongsTo: string | null;
  lot: string;
  clinic: string;
  notes: string;
};

/** What a dose takes from the care form that led to it. */
export type Visit = Pick<Dose, 'dateGiven' | 'clinic'>;

/** A form is of a `stored` dose, of the line of a `due` one, or else of one that answers no due time. */
export type DoseStart = { stored?: Dose; prescriptionId?: string; due?: DueDose; visit?: Visit };

/** `medicines` are the dog's, as they would be without `stored`. */
type DoseContext = DoseStart &
  Identity & { now: WallTime; openedAt: WallTime; dog: Dog; medicines: Medicine[] };

/** What a dose is called that has no line. Null while there is no such dose: the first at intervals has one. */
export function otherDoseOf(medicine: Medicine, now: WallTime) {
  const kind = isCurrent(medicine, now) && phasesAhead(medicine, now)[0]?.kind;
  if (kind === 'interval') return medicine.latest && 'Earlier dose';
  return kind === 'times' ? 'Extra dose' : 'Log a dose';
}

const medicineWith = (id: string | null | undefined, { medicines }: DoseContext) =>
  medicines.find(({ prescription }) => prescription.id === id);

function isEarlierDose(context: DoseContext): boolean {
  const medicine = !context.due && medicineWith(context.prescriptionId, context);
  return !!medicine && otherDoseOf(medicine, context.openedAt) === 'Earlier dose';
}

/** This minute, unless that is unlikely to be when it was given. */
function startingTime(context: DoseContext): Pick<DoseDraft, 'dateGiven' | 'timeGiven'> {
  const { due, visit, openedAt } = context;
  const isLapsed = due && isPast(due, openedAt, DOSE_WINDOW.hoursBefore);
  if (isLapsed && due.time) return { dateGiven: due.day, timeGiven: '' };
  if (isLapsed || isEarlierDose(context)) return { dateGiven: null, timeGiven: null };
  return { dateGiven: visit?.dateGiven ?? openedAt.day, timeGiven: null };
}

export function doseDraft(context: DoseContext): DoseDraft {
  const { stored, prescriptionId = null, visit } = context;
  if (!stored) {
    const blank = { product: '', amount: null, lot: '', clinic: visit?.clinic ?? '', notes: '' };
    return { ...blank, ...startingTime(context), belongsTo: prescriptionId };
  }
  return {
    product: stored.product,
    amount: stored.dose ?? '',
    dateGiven: stored.dateGiven,
    timeGiven: stored.timeGiven ?? '',
    belongsTo: stored.prescriptionId,
    lot: stored.lot ?? '',
    clinic: stored.clinic ?? '',
    notes: stored.notes,
  };
}

/** The amount of a dose with no line is not for the form to guess, unless the step has just one. */
function usualAmount(step: Step | undefined) {
  if (step?.kind !== 'times') return step?.amount;
  return step.times.every(({ amount }) => amount === step.times[0].amount)
    ? step.times[0].amount
    : null;
}

/** No date or time turns a dose into another. `phase` is the one in which they lie. */
function answersOf(medicine: Medicine, phase: Phase | undefined, day: Day, context: DoseContext) {
  const { stored, due, now } = context;
  if (due) return due.answers;
  if (stored?.prescriptionId === medicine.prescription.id) return stored.answers;
  if (stored?.answers && unloggedDose(medicine, stored.answers, now.day)) return stored.answers;
  if (phase?.kind !== 'interval') return null;
  // At intervals every dose counts: it was forgotten before the latest, or else is the one that is due.
  const isForgotten = day < (medicine.latest?.dateGiven ?? '');
  return isForgotten ? later(day, phase.answersFrom) : (phase.next?.answers ?? null);
}

function dateError(day: Day | null, context: DoseContext) {
  const { dog, now, stored, prescriptionId } = context;
  if (!day) return dayError(day);
  const latest = isEarlierDose(context) && medicineWith(prescriptionId, context)?.latest;
  return (
    entryDateError(day, { today: now.day, dog, stored: stored?.dateGiven }) ??
    (latest && day >= latest.dateGiven
      ? `Must be before the latest dose, on ${formatDay(latest.dateGiven)}. A later one has its own line.`
      : undefined)
  );
}

/** Checks the form, and works out what it should show, down to the prescription as Save will leave it. */
export function checkDose(draft: DoseDraft, context: DoseContext) {
  const { dog, now, openedAt, stored, due } = context;
  const { belongsTo } = draft;
  // Until the date is a real one, the rest of the form goes by today's.
  const dateGiven = draft.dateGiven && !dayError(draft.dateGiven) ? draft.dateGiven : now.day;
  // The clock says nothing of another day, and a form that is left open stays with its dose.
  const timeByClock = [openedAt, now].find(({ day }) => day === draft.dateGiven)?.time;
  const timeGiven = (draft.timeGiven ?? timeByClock) || null;
  const medicine = medicineWith(belongsTo, context);
  const minute = minuteDue({ day: dateGiven, time: timeGiven });
  const phase = medicine && phaseAt(phasesOf(medicine, now.day), minute);
  const amount = draft.amount ?? (due ? due.amount : usualAmount(phase?.step)) ?? '';

  const typed: Dose = {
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
    answers: medicine ? answersOf(medicine, phase, dateGiven, context) : null,
    createdAt: stored?.createdAt ?? context.createdAt,
  };
  const keepsTime = dateGiven === stored?.dateGiven && timeGiven === stored.timeGiven;
  const dose = keepsTime ? typed : withInstant(typed);
  const left = medicineWith(stored?.prescriptionId, context)?.prescription;
  const record = isListed(belongsTo)
    ? asListedCare(dose, belongsTo, dog.birthDate, left && repeatAsCare(left))
    : dose;
  const isAhead = !keepsTime && dateGiven === now.day && (timeGiven ?? '') > now.time;
  const checked = checkRecord(recordSchema, record, {
    dateGiven: dateError(draft.dateGiven, context),
    timeGiven: isAhead ? IN_THE_FUTURE : undefined,
  });
  const joined = checked.value && medicine;
  const isAsStored = keepsTime && belongsTo === stored.prescriptionId;
  return {
    ...checked,
    dose,
    amount,
    doubts: joined && !isAsStored ? doubtsAbout(joined, dose, now) : [],
    after: joined ? toMedicine(joined.prescription, [...joined.doses, dose], now.day) : null,
  };
}

export type CheckedDose = ReturnType<typeof checkDose>;
