import { CARE_TYPES } from '@/config/care';
import { addDays, dayAfterSkip, type Day } from '@/utils/basics/dates';
import { inOrderGiven, type Care, type Marks } from '@/utils/model/care';
import { seriesId } from '@/utils/model/careKind';
import { carriedInterval, hasUnknownInterval, intervalOf, withNextDue } from './intervals';

/** One thing given to one dog: as much of it as its reminder depends on. */
export type Series = {
  /** It passes over a dose dated well ahead of today, unless there is no other. */
  latest: Care;
  misdated: Care | null;
  marks: Marks;
};

/** `doses` include the last, and the last that is not misdated. */
export function toSeries(doses: readonly [Care, ...Care[]], marks: Marks, today: Day): Series {
  const { given, misdated } = inOrderGiven(doses, today);
  return { latest: given.at(-1) ?? misdated ?? doses[0], misdated, marks };
}

/** Stop reminding holds until there is a later dose. */
export const isStopped = ({ latest, marks: { stoppedAfter } }: Series) =>
  stoppedAfter !== null && latest.dateGiven <= stoppedAfter;

/** Change date and Skip hold while the date that they moved is still the latest record's. */
export function moveOf({ latest, marks: { moved } }: Series) {
  if (!moved || moved.from !== latest.nextDue || moved.to <= latest.dateGiven) return null;
  // One record with no date is told from the next only by when it was given.
  return moved.from !== null || latest.dateGiven <= moved.on ? moved : null;
}

/** The day on which a series is next due. Everything that shows or sends a reminder asks here. */
export function reminderOf(series: Series): Day | null {
  const { latest, misdated } = series;
  if (latest === misdated || isStopped(series)) return null;
  return moveOf(series)?.to ?? latest.nextDue;
}

/** A series' interval, where that is known, for care that has no rule about the first dose ever. */
export const repeatOf = ({ latest }: Series, birthDate: Day | null) =>
  hasUnknownInterval(latest) ? null : intervalOf(latest, { birthDate, firstDay: null }).repeat;

/** A reminder can be moved to today or later, and must follow the last dose. */
export const earliestMove = ({ latest }: Series, today: Day) =>
  latest.dateGiven >= today ? addDays(latest.dateGiven, 1) : today;

export const movedMarks = ({ latest, marks }: Series, to: Day, today: Day): Marks => ({
  ...marks,
  moved: { from: latest.nextDue, to, on: today },
});

/** Where Skip puts the reminder. Not for vaccines. */
export function skippedDay(series: Series, birthDate: Day | null, today: Day): Day | null {
  const due = reminderOf(series);
  const repeat = series.latest.type === 'vaccine' ? null : repeatOf(series, birthDate);
  if (!due || !repeat) return null;
  return dayAfterSkip(due, today, series.latest.dateGiven, repeat);
}

/** Whether Done is offered for the next dose. */
export function isRoutine(series: Series, today: Day): boolean {
  const due = reminderOf(series);
  return due !== null && due <= today && !!CARE_TYPES[series.latest.type].preventive;
}

/** The record that Done makes: the last dose again, without what belonged to that day alone. */
export function repeatedDose({ latest }: Series, birthDate: Day | null, today: Day): Care {
  const background = { birthDate, firstDay: latest.dateGiven };
  const dose = {
    ...latest,
    dateGiven: today,
    timeGiven: null,
    lot: null,
    clinic: null,
    notes: '',
    inCourse: null,
    nextDueOverridden: false,
  };
  return withNextDue({ ...dose, repeat: carriedInterval(dose, latest, background) }, background);
}

const isProtection = ({ type }: Care) => type === 'vaccine' || !!CARE_TYPES[type].preventive;

/**
 * The vaccine or preventive that a write leaves with records and without the reminder that it had, as
 * its latest record. `before` and `after` are the series that it touches, and `saved` may have moved from one to another.
 */
export function endedReminder(before: Series[], after: Series[], saved?: Care): Care | undefined {
  const heirs = before
    .filter((series) => reminderOf(series) && isProtection(series.latest))
    .flatMap(({ latest }) => (latest.id === saved?.id ? [latest, saved] : latest))
    .map(seriesId);
  return after.find(
    (series) =>
      heirs.includes(seriesId(series.latest)) && isProtection(series.latest) && !reminderOf(series),
  )?.latest;
}
