import { USUAL_TIMES } from '@/config/care';
import { byText, isSame } from '@/utils/basics/collections';
import type { Day } from '@/utils/basics/dates';
import {
  hasErrors,
  readCount,
  readRepeat,
  repeatDraft,
  textOrNull,
  type FieldErrors,
  type RepeatDraft,
} from '@/utils/forms/check';
import { dayError } from '@/utils/forms/days';
import { lengthOf, stepSchema, type Step } from '@/utils/model/prescription';
import { lastDayOf } from '@/utils/prescriptions/phases';
import { DAY, minutesIntoDay, wallTimeAt } from '@/utils/prescriptions/wallClock';

/** It keeps what was typed for each choice, for a change of mind. */
export type StepDraft = {
  kind: Step['kind'];
  amount: string;
  times: string[];
  /** The times of each other number a day, until one is edited. */
  timesAside: string[][];
  /** Null while `amount` serves all the times. */
  amounts: string[] | null;
  days: 'daily' | 'every' | 'weekdays';
  everyDays: string;
  weekdays: number[];
  repeat: RepeatDraft;
  end: 'ongoing' | 'length' | 'date';
  length: string;
  /** Null until one is chosen. A step under way keeps its end until then. */
  lastDay: Day | null;
};

export const NEW_STEP: StepDraft = {
  kind: 'times',
  amount: '',
  times: [...USUAL_TIMES[0]],
  timesAside: [],
  amounts: null,
  days: 'daily',
  everyDays: '2',
  weekdays: [],
  repeat: { every: '', unit: 'weeks' },
  end: 'ongoing',
  length: '',
  lastDay: null,
};

export function stepDraft(step: Step): StepDraft {
  const length = lengthOf(step);
  const draft: StepDraft = {
    ...NEW_STEP,
    kind: step.kind,
    amount: (step.kind === 'times' ? step.times[0] : step).amount ?? '',
    end: !step.end ? 'ongoing' : length ? 'length' : 'date',
    length: String(length ?? ''),
    lastDay: lastDayOf(step),
  };
  if (step.kind === 'asNeeded') return draft;
  if (step.kind === 'interval') return { ...draft, repeat: repeatDraft(step.repeat) };
  const { times, everyDays, weekdays } = step;
  const amounts = times.map(({ amount }) => amount ?? '');
  return {
    ...draft,
    times: times.map(({ time }) => time),
    amounts: new Set(amounts).size > 1 ? amounts : null,
    ...(everyDays > 1 && { days: 'every', everyDays: String(everyDays) }),
    ...(weekdays && { days: 'weekdays', weekdays }),
  };
}

const evenlyFrom = (first: string, length: number) =>
  Array.from(
    { length },
    (_, at) => wallTimeAt(minutesIntoDay(first) + Math.round((at * DAY) / length)).time,
  );

/** The usual times or, once the owner has set one, evenly spaced from the first. */
export function withTimesADay({ times, timesAside }: StepDraft, count: number): Partial<StepDraft> {
  const [first] = times;
  const isOwn = first && !USUAL_TIMES.some((usual) => isSame(usual, times));
  const fresh = isOwn ? evenlyFrom(first, count) : [...(USUAL_TIMES[count - 1] ?? [])];
  const before = timesAside.find(({ length }) => length === count);
  return { times: before ?? fresh, timesAside: [times, ...timesAside] };
}

function readEnd({ end, length, lastDay }: StepDraft): { end: Step['end']; error?: string } {
  if (end === 'ongoing') return { end: null };
  if (end === 'date') return { end: { until: `${lastDay}T23:59` }, error: dayError(lastDay) };
  const { count, error } = readCount(length);
  return { end: { length: count }, error };
}

function readRhythm(draft: StepDraft) {
  const { kind, times, amounts, days } = draft;
  const amount = textOrNull(draft.amount);
  if (kind === 'asNeeded') return { rhythm: { kind, amount }, errors: {} };
  if (kind === 'interval') {
    const { repeat, error } = readRepeat(draft.repeat);
    return { rhythm: { kind, amount, repeat, moved: null }, errors: { repeat: error } };
  }
  const everyDays = readCount(days === 'every' ? draft.everyDays : '1');
  const weekdays = days === 'weekdays' ? draft.weekdays : null;
  const doses = times
    .map((time, index) => ({ time, amount: amounts ? textOrNull(amounts[index] ?? '') : amount }))
    .sort(byText(({ time }) => time));
  const repeated =
    new Set(times).size < times.length ? 'Each must be a different time.' : undefined;
  const blanks = doses.filter((dose) => dose.amount === null).length;
  return {
    rhythm: { kind, everyDays: everyDays.count, weekdays, times: doses },
    errors: {
      times: times.includes('') ? 'Each needs a time.' : repeated,
      amount: blanks > 0 && blanks < times.length ? 'Each time needs an amount.' : undefined,
      everyDays: everyDays.error,
      weekdays: weekdays?.length === 0 ? 'Choose at least one day.' : undefined,
    },
  };
}

/** A step that follows the one before, or null with what is wrong. Only the last may be ongoing. */
export function readStep(draft: StepDraft, isLast: boolean) {
  const { rhythm, errors: rhythmErrors } = readRhythm(draft);
  const { end, error } = readEnd(draft);
  const errors: FieldErrors = {
    ...rhythmErrors,
    end: !end && !isLast ? 'It needs an end, since another step follows.' : error,
  };
  if (hasErrors(errors)) return { step: null, errors };
  // Only an amount is left that could be wrong.
  const parsed = stepSchema.safeParse({ ...rhythm, start: null, end });
  return { step: parsed.data ?? null, errors: { amount: parsed.error?.issues[0]?.message } };
}
