import {
  SUBTYPES,
  type CareType,
  type Repeat,
  type Subtype,
  type Vaccine,
} from '../../config/care';
import { keysOf } from '../choices';
import { formatDay, type Day } from '../dates';
import { careSchema, daySchema, repeatSchema, type CareRecord, type Dog } from '../records';
import { defaultRepeat, schedule } from '../schedule';
import { needsName, seriesKey } from '../series';
import { tidy } from '../text';
import { parseWhole } from '../units';
import { checkRecord, futureError, textOrNull } from './check';

/** An interval as typed. With no unit, the care does not repeat. */
export type IntervalDraft = { every: string; unit: Repeat['unit'] | null };

export type CareDraft = Pick<CareRecord, 'type' | 'subtype' | 'dateGiven'> &
  Record<'product' | 'dose' | 'lot' | 'clinic' | 'notes', string> & {
    /** The owner's own interval. Undefined follows the suggestion. */
    repeat: IntervalDraft | undefined;
    /** The owner's own date, or null once cleared. Undefined follows the interval. */
    nextDue: Day | null | undefined;
  };

export type CareContext = {
  id: string;
  createdAt: string;
  today: Day;
  dog: Dog;
  stored?: CareRecord;
  /** The latest record of each of the dog's series. */
  latest: CareRecord[];
  /** All of the dog's vaccines. */
  vaccines: CareRecord[];
};

const intervalDraft = (repeat: Repeat | null): IntervalDraft => ({
  every: String(repeat?.every ?? 1),
  unit: repeat?.unit ?? null,
});

export const subtypesOf = (vaccine: Vaccine) =>
  keysOf(SUBTYPES).filter((subtype) => SUBTYPES[subtype].vaccine === vaccine);

/** An empty form, or with `last`, the next dose of that series. */
export const newCareDraft = (today: Day, last?: CareRecord): CareDraft => ({
  type: last?.type ?? 'vaccine',
  subtype: last ? last.subtype : 'rabies_1yr',
  dateGiven: today,
  product: last?.product ?? '',
  dose: last?.dose ?? '',
  lot: '',
  clinic: last?.clinic ?? '',
  notes: '',
  repeat: last?.repeatOverridden ? intervalDraft(last.repeat) : undefined,
  nextDue: undefined,
});

export const storedCareDraft = (record: CareRecord): CareDraft => ({
  ...newCareDraft(record.dateGiven, record),
  lot: record.lot ?? '',
  notes: record.notes,
  nextDue: record.nextDueOverridden ? record.nextDue : undefined,
});

/** An interval belongs to what was given, so another type or vaccine starts from its own. */
export const withType = (type: CareType, subtype: Subtype = 'rabies_1yr'): Partial<CareDraft> => ({
  type,
  subtype: type === 'vaccine' ? subtype : null,
  repeat: undefined,
});

/** A new interval takes over from a date that was set or cleared by hand. */
export const withInterval = (repeat: IntervalDraft | undefined): Partial<CareDraft> => ({
  repeat,
  nextDue: undefined,
});

/** The names in use for this kind of named care. */
export const namesInUse = (draft: CareDraft, latest: CareRecord[]) =>
  latest.flatMap((record) =>
    needsName(record) && record.type === draft.type && record.product ? [record.product] : [],
  );

function describeOutcome(record: CareRecord, latest: CareRecord | undefined): string {
  if (latest && latest.id !== record.id && latest.dateGiven > record.dateGiven) {
    return `Earlier record. Reminders follow the one from ${formatDay(latest.dateGiven)}.`;
  }
  return record.nextDue ? `Next due ${formatDay(record.nextDue)}` : 'No further reminder';
}

/** Checks the form, and gives the interval, next-due date and outcome that it should show. */
export function checkCare(draft: CareDraft, context: CareContext) {
  const { dog, stored, today } = context;
  const id = stored?.id ?? context.id;
  const key = seriesKey(draft);
  const latest = context.latest.find((record) => seriesKey(record) === key);
  const doses = context.vaccines.filter((record) => record.id !== id && seriesKey(record) === key);
  const firstDose = doses.map((record) => record.dateGiven).sort()[0] ?? null;
  const background = { birthDate: dog.birthDate, firstDose };

  // Care with no default goes on at the interval that the owner gave it, so that another dose of a
  // running medication does not end its reminders.
  const suggested = defaultRepeat(draft, background);
  const running = !stored && !suggested && latest?.nextDue && latest.repeat;
  const own = draft.repeat ?? (running ? intervalDraft(running) : undefined);
  const repeat = own?.unit ? { every: parseWhole(own.every), unit: own.unit } : null;
  const isCountable =
    daySchema.safeParse(draft.dateGiven).success &&
    (!repeat || repeatSchema.safeParse(repeat).success);

  const typed: CareRecord = {
    ...draft,
    id,
    dogId: dog.id,
    product: tidy(draft.product) || null,
    dose: textOrNull(draft.dose),
    lot: textOrNull(draft.lot),
    clinic: textOrNull(draft.clinic),
    notes: draft.notes.trim(),
    repeat,
    repeatOverridden: own !== undefined,
    nextDue: draft.nextDue ?? null,
    nextDueOverridden: draft.nextDue !== undefined,
    createdAt: stored?.createdAt ?? context.createdAt,
  };
  const record = isCountable ? schedule(typed, background) : typed;
  return {
    ...checkRecord(careSchema, record, {
      dateGiven: futureError(draft.dateGiven, today, stored?.dateGiven),
    }),
    interval: own ?? intervalDraft(suggested),
    hasSuggestion: suggested !== null,
    nextDue: record.nextDue,
    outcome: isCountable ? describeOutcome(record, latest) : undefined,
  };
}
