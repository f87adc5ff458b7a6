import { USUAL_TIMES } from '../../../config/care';
import { LIMITS } from '../../../config/limits';
import { addDays, addInterval, type Day } from '../../basics/dates';
import { nearestSlot } from '../../care/doseTimes';
import { afterNewDose, blankPlan, NOT_MOVED } from '../../care/series';
import { repeatSchema, type CareRecord, type Plan } from '../../model/care';
import { daySchema } from '../../model/fields';
import { isCourseInterval, suggestedInterval } from '../../care/intervals';
import { parseWhole } from '../../basics/units';
import type { CareDraft, LastDayDraft, RepeatDraft } from './draft';

// What the care form says of a series' plan.

/**
 * How the form's record stands in its series. `lastGiven` is the day of the latest other dose, and
 * `dateChanged` is about the next-due date.
 */
type Standing = { isNew: boolean; lastGiven: Day; dateChanged: boolean };

export const readRepeat = ({ every, unit }: RepeatDraft) => ({ every: parseWhole(every), unit });

function readLastDay({ by, text }: LastDayDraft, from: Day): { day: Day | null; error?: string } {
  if (by === 'none') return { day: null };
  if (by === 'date') {
    const error = daySchema.safeParse(text).error?.issues[0]?.message;
    if (error) return { day: null, error };
    return text < from ? { day: null, error: 'Can’t be before the date given.' } : { day: text };
  }
  const count = parseWhole(text);
  const { min, max } = LIMITS.repeatEvery;
  return Number.isInteger(count) && count >= min && count <= max
    ? { day: addDays(from, count - 1) }
    : { day: null, error: `Must be a whole number from ${min} to ${max}.` };
}

/** A new dose of a medication that had ended, or that was never explained, must say how it is given. */
function startsOver(
  { rhythm, finished, lastDay, times }: Plan,
  { dateGiven, timeGiven }: CareDraft,
  lastGiven: Day,
) {
  // A forgotten pill of the last day is no new course.
  if (finished && dateGiven <= lastGiven) return false;
  const isTimed = times.length > 0 && timeGiven;
  const day = isTimed ? nearestSlot({ day: dateGiven, time: timeGiven }, times).day : dateGiven;
  return rhythm === null || finished !== false || (lastDay !== null && lastDay < day);
}

function readMedication(before: Plan, draft: CareDraft, { isNew, lastGiven }: Standing) {
  const isFresh = isNew && startsOver(before, draft, lastGiven);
  const plan = isFresh ? blankPlan(before) : before;
  const rhythm = draft.rhythm ?? plan.rhythm;
  const repeats = rhythm === 'daily' || rhythm === 'interval';
  const times =
    rhythm === 'daily' ? (draft.times ?? (plan.times[0] ? plan.times : USUAL_TIMES[0])) : [];
  const repeat = draft.repeat
    ? readRepeat(draft.repeat)
    : (plan.repeat ?? { every: NaN, unit: 'days' });
  const lastDay =
    repeats && draft.lastDay ? readLastDay(draft.lastDay, draft.dateGiven) : undefined;
  return {
    plan: {
      ...plan,
      rhythm,
      times: [...times].sort(),
      repeat: rhythm === 'interval' ? repeat : null,
      lastDay: repeats ? (lastDay ? lastDay.day : plan.lastDay) : null,
      finished: draft.rhythm ? (plan.finished ?? false) : plan.finished,
    } satisfies Plan,
    errors: {
      rhythm: isFresh && !rhythm ? 'Choose one.' : undefined,
      times: times.includes('')
        ? 'Each needs a time.'
        : new Set(times).size < times.length
          ? 'Each must be a different time.'
          : undefined,
      lastDay: lastDay?.error,
    },
  };
}

function readInterval(plan: Plan, draft: CareDraft, record: CareRecord): Plan {
  // An interval that is put out of sight by Doesn't repeat is not saved.
  const typed = draft.nextDue === null ? undefined : draft.repeat;
  const repeat = typed === undefined ? plan.repeat : typed && readRepeat(typed);
  const endsCourse = record.inCourse === false && isCourseInterval(record, repeat);
  return { ...plan, repeat: endsCourse ? null : repeat };
}

/** Setting the latest record's date by hand takes over the reminder, and clearing it stops it. */
function withOwnDate(plan: Plan, record: CareRecord, isCleared: boolean): Plan {
  const repeats =
    plan.repeat ?? suggestedInterval(record, { birthDate: null, firstDay: null }).repeat;
  return {
    ...plan,
    ...NOT_MOVED,
    stopped: isCleared && !!repeats,
    ...(plan.type === 'medication' && !isCleared && { finished: plan.finished ?? false }),
  };
}

/** The plan as it will be saved with the series' latest record, and what is wrong with it. */
export function readPlan(before: Plan, draft: CareDraft, record: CareRecord, standing: Standing) {
  const base = standing.isNew ? afterNewDose(before) : before;
  const read =
    record.type === 'medication'
      ? readMedication(base, draft, standing)
      : { plan: readInterval(base, draft, record), errors: {} };
  let { plan }: { plan: Plan } = read;
  if (draft.repeat !== undefined || draft.rhythm) plan = { ...plan, ...NOT_MOVED };
  if ((standing.dateChanged || draft.resumes) && hasDueDate(plan)) {
    plan = withOwnDate(plan, record, draft.nextDue === null);
  }
  const repeatError = plan.repeat && repeatSchema.safeParse(plan.repeat).error?.issues[0]?.message;
  return { plan, errors: { ...read.errors, repeat: repeatError || undefined } };
}

/** Whether its records have a next-due date to show and set. */
export const hasDueDate = ({ rhythm }: Plan) => rhythm === null || rhythm === 'interval';

/**
 * An earlier record leaves the plan alone: an old paper says nothing of what the dog is on now. An
 * interval that was typed for it becomes its own date.
 */
export function asEarlier(record: CareRecord, { repeat, nextDue }: CareDraft): CareRecord {
  const own = repeat && nextDue === undefined && repeatSchema.safeParse(readRepeat(repeat)).data;
  return own
    ? { ...record, nextDue: addInterval(record.dateGiven, own), nextDueOverridden: true }
    : record;
}
