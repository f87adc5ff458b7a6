import { dayOf, timeOf, type Day, type WallTime } from '@/utils/basics/dates';
import { tidy } from '@/utils/basics/text';
import { NO_NEXT_DUE, recordSchema, type Dose } from '@/utils/model/care';
import { daySchema } from '@/utils/model/fields';
import type { Dog } from '@/utils/model/records';
import { answersFor, type Answers } from '@/utils/prescriptions/answers';
import { phasesAhead, type DueDose } from '@/utils/prescriptions/dueDoses';
import { toMedicine, type Medicine } from '@/utils/prescriptions/medicine';
import { checkRecord, entryDateError, IN_THE_FUTURE, textOrNull } from './check';
import { asListedCare, isListed } from './listedCare';

/** What the form fills in by itself until the owner says otherwise. */
type Guess<T> = { by: 'form' } | { by: 'owner'; value: T };

export const byOwner = <T>(value: T): Guess<T> => ({ by: 'owner', value });
const GUESSED = { by: 'form' } as const;

export type DoseDraft = {
  product: string;
  /** The due time that it answers, or null for an extra dose. */
  answers: Guess<string | null>;
  dose: Guess<string>;
  dateGiven: Day;
  timeGiven: Guess<string | null>;
  /** A prescription's id, the listed care that it really is, or null for neither. */
  belongsTo: string | null;
  lot: string;
  clinic: string;
  notes: string;
};

/** `medicines` are the dog's, as they would be without `stored`. */
type DoseContext = {
  id: string;
  createdAt: string;
  now: WallTime;
  openedAt: WallTime;
  dog: Dog;
  medicines: Medicine[];
  stored?: Dose;
};

/** What a dose takes from the care form that led to it. */
export type Visit = Pick<Dose, 'dateGiven' | 'clinic'>;

export const newDoseDraft = (
  today: Day,
  prescriptionId: string | null,
  visit?: Visit,
): DoseDraft => ({
  product: '',
  answers: GUESSED,
  dose: GUESSED,
  dateGiven: visit?.dateGiven ?? today,
  timeGiven: GUESSED,
  belongsTo: prescriptionId,
  lot: '',
  clinic: visit?.clinic ?? '',
  notes: '',
});

export const storedDoseDraft = (dose: Dose): DoseDraft => ({
  product: dose.product,
  answers: byOwner(dose.answers),
  dose: byOwner(dose.dose ?? ''),
  dateGiven: dose.dateGiven,
  timeGiven: byOwner(dose.timeGiven),
  belongsTo: dose.prescriptionId,
  lot: dose.lot ?? '',
  clinic: dose.clinic ?? '',
  notes: dose.notes,
});

/** The draft, and the form as it opened. */
type Drafts = { draft: DoseDraft; clean: DoseDraft };

const answersADay = ({ answers }: DoseDraft) =>
  answers.by === 'owner' && answers.value !== null && !timeOf(answers.value);

/** Elsewhere, a dose answers another due time. Put back, or on any day at intervals, it answers what it did. */
export function moved(
  { draft, clean }: Drafts,
  change: Partial<Pick<DoseDraft, 'dateGiven' | 'belongsTo'>>,
): DoseDraft {
  const after = { ...draft, ...change };
  const isSameDose =
    after.belongsTo === clean.belongsTo &&
    (after.dateGiven === clean.dateGiven || answersADay(clean));
  return { ...after, answers: isSameDose ? clean.answers : GUESSED };
}

/** The owner's choice of dose stays if it is one of that day's, or an extra one. */
export function withDateGiven(drafts: Drafts, dateGiven: Day): DoseDraft {
  const { draft, clean } = drafts;
  const { answers } = draft;
  const isChosen = answers.by === 'owner' && answers !== clean.answers;
  return isChosen && (answers.value === null || dayOf(answers.value) === dateGiven)
    ? { ...draft, dateGiven }
    : moved(drafts, { dateGiven });
}

/** The due time that the owner chose stays among the choices, whatever time is then typed. */
function withChosen({ choices }: Answers, chosen: string | null): DueDose[] {
  if (!chosen || choices.some(({ answers }) => answers === chosen)) return choices;
  const time = timeOf(chosen) || null;
  const others = choices.filter((choice) => time || choice.time);
  return [...others, { day: dayOf(chosen), time, amount: null, answers: chosen }].sort((a, b) =>
    a.answers < b.answers ? -1 : 1,
  );
}

function readAnswer(draft: DoseDraft, medicine: Medicine, timeGiven: string | null, now: WallTime) {
  const found = answersFor(medicine, { day: draft.dateGiven, time: timeGiven }, now.day);
  const answers =
    draft.answers.by === 'owner' ? draft.answers.value : (found.likeliest?.answers ?? null);
  const choices = withChosen(found, answers);
  const step = phasesAhead(medicine, now)[0]?.step;
  // The amount of an extra dose at set times is not for the form to guess, unless all are alike.
  const amounts = new Set(
    step?.kind === 'times'
      ? step.times.map(({ amount }) => amount)
      : [step?.amount ?? medicine.latest?.dose],
  );
  const usual = amounts.size === 1 ? [...amounts][0] : null;
  const amount = choices.find((choice) => choice.answers === answers)?.amount ?? usual ?? '';
  return { answers, choices, amount, isAsNeeded: step?.kind === 'asNeeded' };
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
  const isDated = daySchema.safeParse(dateGiven).success;
  // The clock says nothing of another day, and a form that is left open stays with its dose.
  const timeByClock = [openedAt, now].find(({ day }) => day === dateGiven)?.time ?? null;
  const timeGiven = draft.timeGiven.by === 'owner' ? draft.timeGiven.value : timeByClock;
  const medicine = context.medicines.find(({ prescription }) => prescription.id === belongsTo);
  const due = medicine && isDated ? readAnswer(draft, medicine, timeGiven || null, now) : undefined;
  const amount = draft.dose.by === 'owner' ? draft.dose.value : (due?.amount ?? '');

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
    answers: due?.answers ?? null,
    createdAt: stored?.createdAt ?? context.createdAt,
  };
  const record =
    isDated && isListed(belongsTo) ? asListedCare(dose, belongsTo, dog.birthDate) : dose;
  const checked = checkRecord(recordSchema, record, {
    dateGiven: isDated
      ? entryDateError(dateGiven, { today: now.day, dog, stored: stored?.dateGiven })
      : undefined,
    timeGiven: timeError(dose, context),
  });
  return {
    ...checked,
    dose,
    amount,
    choices: due?.choices ?? [],
    isAsNeeded: due?.isAsNeeded ?? false,
    after:
      medicine && checked.value
        ? toMedicine(medicine.prescription, [...medicine.doses, dose], now.day)
        : null,
  };
}

export type CheckedDose = ReturnType<typeof checkDose>;
