import { SUBTYPES, type Subtype, type Vaccine } from '@/config/care';
import type { Day } from '@/utils/basics/dates';
import { repeatDraft, type RepeatDraft } from '@/utils/forms/check';
import type { Care, ScheduledType } from '@/utils/model/care';

/** `doseBefore` is the owner's interval on the dose before this one, if it has one, and else the suggestion. */
type IntervalDraft = { by: 'doseBefore' } | { by: 'suggestion' } | ({ by: 'owner' } & RepeatDraft);

type NextDueDraft = { by: 'interval' } | { by: 'owner'; day: Day } | { by: 'none' };

/** What belongs to one type of care, and is never carried into another. */
type TypeDraft = {
  /** Null for other care, and until one is chosen. */
  vaccine: Vaccine | null;
  /** Null goes by the dose before. */
  duration: Subtype | null;
  product: string;
  inCourse: boolean | null;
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
};

const BLANK: TypeDraft = {
  vaccine: null,
  duration: null,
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
});

/** For more care from the same visit as `saved`. */
export const sameVisitDraft = (saved: Care): CareDraft => ({
  ...newCareDraft(saved.dateGiven, saved.type),
  clinic: saved.clinic ?? '',
});

export const nextDoseDraft = (today: Day, last: Care): CareDraft => ({
  ...newCareDraft(today, last.type),
  vaccine: last.subtype && SUBTYPES[last.subtype].vaccine,
  product: last.product ?? '',
  dose: last.dose ?? '',
  clinic: last.clinic ?? '',
});

export function storedCareDraft(record: Care): CareDraft {
  const { repeat, nextDue, nextDueOverridden } = record;
  const ownDate: NextDueDraft = nextDue ? { by: 'owner', day: nextDue } : { by: 'none' };
  return {
    ...nextDoseDraft(record.dateGiven, record),
    duration: record.subtype,
    inCourse: record.inCourse,
    interval: repeat ? { by: 'owner', ...repeatDraft(repeat) } : { by: 'suggestion' },
    nextDue: nextDueOverridden ? ownDate : { by: 'interval' },
    lot: record.lot ?? '',
    notes: record.notes,
  };
}

/** Another type starts from its own values, and going back brings the old ones back. */
export function withType(draft: CareDraft, type: ScheduledType): Partial<CareDraft> {
  const { type: left, dateGiven, clinic, notes, setAside, ...own } = draft;
  return { type, ...(setAside[type] ?? BLANK), setAside: { ...setAside, [left]: own } };
}

/** Correcting the vaccine keeps what the owner typed and the date that they set. */
export const withVaccine = (vaccine: Vaccine | null): Partial<CareDraft> => ({
  vaccine,
  duration: null,
  inCourse: null,
});

export const withDuration = (duration: Subtype): Partial<CareDraft> => ({
  duration,
  interval: { by: 'suggestion' },
});

/** A new interval takes over from a date that was set or cleared by hand. */
export const withInterval = (interval: IntervalDraft): Partial<CareDraft> => ({
  interval,
  nextDue: { by: 'interval' },
});

export const AS_LAST_OF_COURSE: Partial<CareDraft> = {
  inCourse: false,
  ...withInterval({ by: 'suggestion' }),
};
