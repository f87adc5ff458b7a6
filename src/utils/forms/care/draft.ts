import {
  SUBTYPES,
  type CareType,
  type Repeat,
  type Rhythm,
  type Subtype,
  type Vaccine,
} from '../../../config/care';
import { keysOf } from '../../basics/choices';
import type { Day, WallTime } from '../../basics/dates';
import type { CareRecord } from '../../model/care';
import { kindKey } from '../../model/careKind';

/** An interval as typed. */
export type RepeatDraft = { every: string; unit: Repeat['unit'] };

/** No last day, a number of days as typed, or a date. */
export type LastDayDraft = { by: 'none' | 'days' | 'date'; text: string };

/** What belongs to one type of care or one vaccine. Undefined follows the series' plan. */
type KindDraft = Pick<CareRecord, 'subtype' | 'inCourse'> &
  Record<'product' | 'lot', string> & {
    /** Undefined until it is typed: a name in use then brings its own. */
    dose: string | undefined;
    rhythm: Rhythm | undefined;
    times: readonly string[] | undefined;
    /** Null goes back to the suggested interval. */
    repeat: RepeatDraft | null | undefined;
    lastDay: LastDayDraft | undefined;
    /** The owner's own date, or null once cleared. Undefined follows the interval. */
    nextDue: Day | null | undefined;
    /** Whether the owner has asked for a stopped series' reminders again. */
    resumes: boolean;
  };

export type CareDraft = KindDraft & {
  type: CareType;
  dateGiven: Day;
  timeGiven: string;
  /** Undefined until it is typed: the last dose's clinic then shows, but not for other care. */
  clinic: string | undefined;
  notes: string;
  /** The key of a new name that the owner has said is another series, not a correction. */
  separateAs: string | null;
  /** What was typed for each other kind of care, kept for a change of mind. */
  setAside: Partial<Record<string, KindDraft>>;
};

export const subtypesOf = (vaccine: Vaccine) =>
  keysOf(SUBTYPES).filter((subtype) => SUBTYPES[subtype].vaccine === vaccine);

const blankKind = (subtype: Subtype | null): KindDraft => ({
  subtype,
  product: '',
  dose: undefined,
  rhythm: undefined,
  times: undefined,
  lastDay: undefined,
  inCourse: null,
  repeat: undefined,
  nextDue: undefined,
  resumes: false,
  lot: '',
});

export const newCareDraft = (now: WallTime, type: CareType = 'vaccine'): CareDraft => ({
  type,
  dateGiven: now.day,
  timeGiven: now.time,
  ...blankKind(type === 'vaccine' ? 'rabies_1yr' : null),
  clinic: undefined,
  notes: '',
  separateAs: null,
  setAside: {},
});

export const nextDoseDraft = (now: WallTime, last: CareRecord): CareDraft => ({
  ...newCareDraft(now, last.type),
  subtype: last.subtype,
  product: last.product ?? '',
  dose: last.dose ?? '',
});

export const storedCareDraft = (record: CareRecord): CareDraft => ({
  ...nextDoseDraft({ day: record.dateGiven, time: record.timeGiven ?? '' }, record),
  inCourse: record.inCourse,
  nextDue: record.nextDueOverridden ? record.nextDue : undefined,
  lot: record.lot ?? '',
  clinic: record.clinic ?? '',
  notes: record.notes,
});

/** Another type or vaccine starts from its own values, and going back brings the old ones back. */
export function withKind(draft: CareDraft, type: CareType, vaccine?: Vaccine): Partial<CareDraft> {
  const { type: _, dateGiven, timeGiven, clinic, notes, separateAs, setAside, ...own } = draft;
  const subtype = type === 'vaccine' ? (subtypesOf(vaccine ?? 'rabies')[0] ?? null) : null;
  // Under the bare type is the vaccine that was chosen last.
  const kept = setAside[vaccine ? kindKey({ type, subtype }) : type];
  return {
    type,
    ...(kept ?? blankKind(subtype)),
    setAside: { ...setAside, [draft.type]: own, [kindKey(draft)]: own },
  };
}

/** A new interval takes over from a date that was set or cleared by hand. */
export const withRepeat = (repeat: CareDraft['repeat']): Partial<CareDraft> => ({
  repeat,
  nextDue: undefined,
});
