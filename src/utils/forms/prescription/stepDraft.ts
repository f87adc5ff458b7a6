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

/** It keeps what was typed for each choice, for a change of mind. */
export type StepDraft = {
  kind: Step['kind'];
  amount: string;
  /** How many of `times` and `amounts` are in use. */
  timesADay: number;
  times: string[];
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
  timesADay: 1,
  times: [...USUAL_TIMES[0]],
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
    timesADay: times.length,
    times: times.map(({ time }) => time),
    amounts: new Set(amounts).size > 1 ? amounts : null,
    ...(everyDays > 1 && { days: 'every', everyDays: String(everyDays) }),
    ...(weekdays && { days: 'weekdays', weekdays }),
  };
}

/** Times that the owner has set stay, and any others are the usual ones. */
export function withTimesADay({ times }: StepDraft, timesADay: number): Partial<StepDraft> {
  const usual: readonly string[] = USUAL_TIMES[timesADay - 1] ?? [];
  const own = USUAL_TIMES.some((set) => isSame(set, times)) ? [] : times;
  return { timesADay, times: [...own, ...usual.slice(own.length)] };
}

function readEnd({ end, length, lastDay }: StepDraft): { end: Step['end']; error?: string } {
  if (end === 'ongoing') return { end: null };
  if (end === 'date') return { end: { until: `${lastDay}T23:59` }, error: dayError(lastDay) };
  const { count, error } = readCount(length);
  return { end: { length: count }, error };
}

function readRhythm(draft: StepDraft) {
  const { kind, amounts, days } = draft;
  const amount = textOrNull(draft.amount);
  if (kind === 'asNeeded') return { rhythm: { kind, amount }, errors: {} };
  if (kind === 'interval') {
    const { repeat, error } = readRepeat(draft.repeat);
    return { rhythm: { kind, amount, repeat, moved: null }, errors: { repeat: error } };
  }
  const everyDays = readCount(days === 'every' ? draft.everyDays : '1');
  const weekdays = days === 'weekdays' ? draft.weekdays : null;
  const times = draft.times.slice(0, draft.timesADay);
  const doses = times
    .map((time, index) => ({ time, amount: amounts ? textOrNull(amounts[index] ?? '') : amount }))
    .sort(byText(({ time }) => time));
  const repeated =
    new Set(times).size < times.length ? 'Each must be a different time.' : undefined;
  return {
    rhythm: { kind, everyDays: everyDays.count, weekdays, times: doses },
    errors: {
      times: times.includes('') ? 'Each needs a time.' : repeated,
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
