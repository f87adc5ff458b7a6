// Where the form's steps lie in time: from a start, or in a Change from where the old way ends.
import { DOSE_WINDOW } from '@/config/limits';
import type { WallTime } from '@/utils/basics/dates';
import { CHOOSE, hasErrors, type FieldErrors } from '@/utils/forms/check';
import { entryDateError, IN_THE_FUTURE } from '@/utils/forms/days';
import { lengthOf, type Step, type TimedStep } from '@/utils/model/prescription';
import type { Dog } from '@/utils/model/records';
import { afterChange, withNewEnd } from '@/utils/prescriptions/change';
import {
  cutOf,
  firstNewDoses,
  handOverOf,
  lastOldDoses,
  needsHandOver,
  startsWithNext,
  type HandOver,
  type Revision,
} from '@/utils/prescriptions/handOver';
import { lastDayOf } from '@/utils/prescriptions/phases';
import { nextStart, timesToStart } from '@/utils/prescriptions/timetable';
import { HOUR, midnightOf, minuteOf, momentAt } from '@/utils/prescriptions/wallClock';
import { timeGivenOf, type PrescriptionDraft } from './draft';

/** `steps` are all of the prescription's, or null while that is open. */
export type Placed = {
  steps: Step[] | null;
  errors: FieldErrors;
  /** The minutes that the first dose could be due at, and the one that it is. */
  firstDoses?: number[];
  firstDose?: number;
  lastOldDoses?: number[];
  lastOldDose?: number | 'none';
  handOver?: HandOver | null;
};

/** One that the owner picked counts only while it is among those offered. */
function pickFirstDose(firstDoses: number[], wanted: number | null | undefined) {
  const firstDose = firstDoses.find((one) => firstDoses.length === 1 || one === wanted);
  return {
    firstDoses,
    firstDose,
    errors: { firstDose: firstDose === undefined ? CHOOSE : undefined },
  };
}

/** `storedStart` is where a prescription that is being changed began. */
type Setting = { dog: Dog; now: WallTime; storedStart: number | null };

function startErrors(draft: PrescriptionDraft, step: Step, { dog, now }: Setting) {
  const { start, startDay: day } = draft;
  if (start !== 'chosen' && start !== 'given') return { start: start ? undefined : CHOOSE };
  // A start may lie ahead. A dose that was given may not.
  const startDay = entryDateError(day, { dog, today: start === 'given' ? now.day : day });
  if (start === 'chosen') return { startDay };
  const time = timeGivenOf(draft, now);
  if (!time)
    return { startDay, timeGiven: step.kind === 'times' ? 'A time is needed.' : undefined };
  return { startDay, timeGiven: day === now.day && time > now.time ? IN_THE_FUTURE : undefined };
}

/** The times of the first day. New ones never move a stored start earlier, or into the past, by themselves. */
function timesOfFirstDay(draft: PrescriptionDraft, step: TimedStep, { now, storedStart }: Setting) {
  const { dueAt, slotFrom, firstFrom } = timesToStart(step);
  const all = step.times.map((_, index) => dueAt(slotFrom(midnightOf(draft.startDay)) + index));
  // Choosing a first day clears the first dose.
  if (storedStart === null || draft.firstDose === null || all.includes(draft.firstDose)) return all;
  const possible = all.filter((minute) => minute >= Math.min(storedStart, minuteOf(now)));
  return [...new Set([...possible, firstFrom(Math.max(storedStart, minuteOf(now)))])].sort(
    (a, b) => a - b,
  );
}

/** What the first dose of a prescription that has not begun could be. */
function firstDosesOf(draft: PrescriptionDraft, step: Step, setting: Setting): number[] {
  const { now } = setting;
  if (draft.start === 'next') return [nextStart(step, minuteOf(now))];
  if (step.kind !== 'times') return [midnightOf(draft.startDay)];
  if (draft.start === 'chosen') return timesOfFirstDay(draft, step, setting);
  const { dueAt, slotFrom } = timesToStart(step);
  const given = minuteOf({ day: draft.startDay, time: timeGivenOf(draft, now) ?? '00:00' });
  const around = [slotFrom(given) - 1, slotFrom(given)].map(dueAt);
  const near = around.filter(
    (minute) => Math.abs(minute - given) <= DOSE_WINDOW.hoursBefore * HOUR,
  );
  return near.length === 1 ? near : around;
}

export function placeNew(
  draft: PrescriptionDraft,
  step: Step,
  following: Step[],
  setting: Setting,
): Placed {
  const errors = startErrors(draft, step, setting);
  if (hasErrors(errors)) return { steps: null, errors };
  const picked = pickFirstDose(firstDosesOf(draft, step, setting), draft.firstDose);
  const start = picked.firstDose === undefined ? null : momentAt(picked.firstDose);
  return { ...picked, steps: start ? [{ ...step, start }, ...following] : null };
}

function endError({ phase, step, now }: Revision) {
  if ((lastDayOf(step) ?? now.day) < now.day) return 'Can’t be before today.';
  const logged = phase.kind === 'interval' ? phase.logged.length : 0;
  return (lengthOf(step) ?? logged) < logged ? `${logged} are already logged.` : undefined;
}

const NO_DOSE_LEFT = 'This step has no dose left that could change.';

/** With `keepsEnd`, the owner has not touched the end. */
export function placeChange(
  draft: PrescriptionDraft,
  typed: Revision,
  following: Step[],
  keepsEnd: boolean,
): Placed {
  const error = keepsEnd ? undefined : endError(typed);
  if (error) return { steps: null, errors: { '0.end': error } };
  const revision = keepsEnd ? typed : withNewEnd(typed);
  if (!needsHandOver(revision))
    return { steps: afterChange(typed, following, null, keepsEnd).prescription.steps, errors: {} };

  const firstDoses = firstNewDoses(revision);
  if (firstDoses.length === 0) return { steps: null, errors: { '0.end': NO_DOSE_LEFT } };
  const preselected = startsWithNext(revision) ? firstDoses[0] : null;
  const picked = pickFirstDose(firstDoses, draft.firstDose ?? preselected);
  const { firstDose: firstNew } = picked;
  if (firstNew === undefined) return { ...picked, steps: null };

  const olds = lastOldDoses(revision, firstNew);
  const lastOldDose = [...olds, 'none' as const].find((one) => one === draft.lastOldDose);
  const asked = { ...picked, lastOldDoses: olds, lastOldDose };
  if (olds.length > 0 && !lastOldDose)
    return { ...asked, steps: null, errors: { lastOldDose: CHOOSE } };

  const cut = cutOf(revision, firstNew, olds.find((one) => one === lastOldDose) ?? null);
  const after = afterChange(revision, following, { firstNew, cut }, keepsEnd);
  const handOver = handOverOf(revision, firstNew, cut, after);
  return { ...asked, handOver, steps: after.prescription.steps };
}
