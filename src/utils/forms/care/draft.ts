import { SUBTYPES, type Subtype, type Vaccine } from '@/config/care';
import type { Day } from '@/utils/basics/dates';
import { repeatDraft, type RepeatDraft } from '@/utils/forms/check';
import type { Care, ScheduledType } from '@/utils/model/care';

/** `doseBefore` is the owner's interval on the dose before this one, if it has one, and else the suggestion. */
type IntervalDraft = ({ by: 'doseBefore' | 'suggestion' } | ({ by: 'owner' } & RepeatDraft)) & {
  /** A stored record's, until the owner touches it. */
  isAsStored?: true;
};

/** `none` keeps a date that was typed, for a change of mind. */
type NextDueDraft = { by: 'interval' } | { by: 'owner'; day: Day } | { by: 'none'; day?: Day };

/** What belongs to one vaccine. A null `duration` goes by the dose before. */
type VaccineDraft = { duration: Subtype | null; inCourse: boolean | null };

/** What belongs to one type of care, and is never carried into another. */
type TypeDraft = VaccineDraft & {
  /** Null for other care, and until one is chosen. */
  vaccine: Vaccine | null;
  /** Of an "other" vaccine. */
  name: string;
  product: string;
  interval: IntervalDraft;
  nextDue: NextDueDraft;
  dose: string;
  lot: string;
};

export type CareDraft = TypeDraft & {
  type: ScheduledType;
  dateGiven: Day;
  clinic: string;
  notes: string;
  /** What was typed for each other type, kept for a change of mind. */
  setAside: Partial<Record<ScheduledType, TypeDraft>>;
  /** Likewise for each other vaccine. */
  vaccinesAside: Partial<Record<Vaccine, VaccineDraft & { isUndated: boolean }>>;
};

const BLANK: TypeDraft = {
  vaccine: null,
  duration: null,
  name: '',
  product: '',
  inCourse: null,
  interval: { by: 'doseBefore' },
  nextDue: { by: 'interval' },
  dose: '',
  lot: '',
};

export const newCareDraft = (dateGiven: Day, type: ScheduledType = 'vaccine'): CareDraft => ({
  type,
  dateGiven,
  ...BLANK,
  clinic: '',
  notes: '',
  setAside: {},
  vaccinesAside: {},
});

export const nextDoseDraft = (today: Day, last: Care): CareDraft => ({
  ...newCareDraft(today, last.type),
  vaccine: last.subtype && SUBTYPES[last.subtype].vaccine,
  name: last.subtype === 'other' ? (last.product ?? '') : '',
  // If an "other" vaccine turns out to be a listed one, its name is shown as the product.
  product: last.product ?? '',
  dose: last.dose ?? '',
  clinic: last.clinic ?? '',
});

export function storedCareDraft(record: Care): CareDraft {
  const { repeat, nextDue, nextDueOverridden } = record;
  const ownDate: NextDueDraft = nextDue ? { by: 'owner', day: nextDue } : { by: 'none' };
  // It takes the suggestion of whichever listed vaccine it is corrected to.
  const neverHadDate = record.subtype === 'other' && !nextDue && !repeat;
  return {
    ...nextDoseDraft(record.dateGiven, record),
    duration: record.subtype,
    inCourse: record.inCourse,
    interval: repeat
      ? { by: 'owner', ...repeatDraft(repeat), isAsStored: true }
      : { by: 'suggestion', isAsStored: true },
    nextDue: nextDueOverridden && !neverHadDate ? ownDate : { by: 'interval' },
    lot: record.lot ?? '',
    notes: record.notes,
  };
}

/** `last` asks for the next dose of that record's series, and `after` for more care of its visit. */
export type CareStart = { stored?: Care; last?: Care; after?: Care; type?: ScheduledType };

export function careDraft({ stored, last, after, type }: CareStart, today: Day): CareDraft {
  if (stored) return storedCareDraft(stored);
  if (last) return nextDoseDraft(today, last);
  return after
    ? { ...newCareDraft(after.dateGiven, after.type), clinic: after.clinic ?? '' }
    : newCareDraft(today, type);
}

/** Another type starts from its own values, and going back brings the old ones back. */
export function withType(draft: CareDraft, type: ScheduledType): Partial<CareDraft> {
  const { type: left, dateGiven, clinic, notes, setAside, vaccinesAside, ...own } = draft;
  return { type, ...(setAside[type] ?? BLANK), setAside: { ...setAside, [left]: own } };
}

/** Doesn't repeat puts a typed date out of sight, and undoing it brings that back. */
function withRepeats({ nextDue }: CareDraft, repeats: boolean): NextDueDraft {
  const day = nextDue.by === 'interval' ? undefined : nextDue.day;
  if (!repeats) return { by: 'none', day };
  return day ? { by: 'owner', day } : { by: 'interval' };
}

/** Correcting the vaccine keeps what the owner typed, and going back brings back what they chose. */
export function withVaccine(draft: CareDraft, vaccine: Vaccine | null): Partial<CareDraft> {
  const { duration, inCourse, nextDue, vaccinesAside } = draft;
  const left = { duration, inCourse, isUndated: nextDue.by === 'none' };
  const before = vaccine ? vaccinesAside[vaccine] : undefined;
  return {
    vaccine,
    duration: before?.duration ?? null,
    inCourse: before?.inCourse ?? null,
    nextDue: withRepeats(draft, !before?.isUndated),
    vaccinesAside: { ...vaccinesAside, ...(draft.vaccine && { [draft.vaccine]: left }) },
  };
}

/** A date that was typed stays. Null is Doesn't repeat, which keeps the interval for a change of mind. */
export const withInterval = (
  draft: CareDraft,
  interval: IntervalDraft | null,
): Partial<CareDraft> => ({
  interval: interval ?? draft.interval,
  nextDue: withRepeats(draft, interval !== null),
});
