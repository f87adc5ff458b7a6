import { USUAL_TIMES } from '@/config/care';
import { dayOf, type Day } from '@/utils/basics/dates';
import {
  readCount,
  readRepeat,
  repeatDraft,
  textOrNull,
  type RepeatDraft,
} from '@/utils/forms/check';
import { daySchema } from '@/utils/model/fields';
import { stepSchema, type Step } from '@/utils/model/prescription';
import type { Phase } from '@/utils/prescriptions/phases';
import { dayAt } from '@/utils/prescriptions/wallClock';

/** `until` is a stored end within the day, which stays until another day is chosen. */
type EndDraft =
  { by: 'ongoing' } | { by: 'length'; count: string } | { by: 'date'; day: Day; until?: string };

/** It keeps what was typed for each kind of step, for a change of mind. */
export type StepDraft = {
  kind: Step['kind'];
  amount: string;
  times: string[];
  /** One for each of `times`, or null while `amount` serves them all. */
  amounts: string[] | null;
  /** Null is every day. */
  everyDays: string | null;
  repeat: RepeatDraft;
  end: EndDraft;
};

export const NEW_STEP: StepDraft = {
  kind: 'times',
  amount: '',
  times: [...USUAL_TIMES[0]],
  amounts: null,
  everyDays: null,
  repeat: { every: '', unit: 'weeks' },
  end: { by: 'ongoing' },
};

function endDraft({ end }: Step, phase?: Phase): EndDraft {
  if (!end) return { by: 'ongoing' };
  if ('length' in end) return { by: 'length', count: String(end.length) };
  // At set times, the end can lie in the night after the last dose.
  const day = phase?.kind === 'times' ? dayAt(phase.last) : dayOf(end.until);
  return { by: 'date', day, until: end.until };
}

export function stepDraft(step: Step, phase?: Phase): StepDraft {
  const draft = { ...NEW_STEP, kind: step.kind, end: endDraft(step, phase) };
  if (step.kind !== 'times') {
    return {
      ...draft,
      amount: step.amount ?? '',
      ...(step.kind === 'interval' && { repeat: repeatDraft(step.repeat) }),
    };
  }
  const amounts = step.times.map(({ amount }) => amount ?? '');
  return {
    ...draft,
    amount: step.times[0].amount ?? '',
    times: step.times.map(({ time }) => time),
    amounts: new Set(amounts).size > 1 ? amounts : null,
    everyDays: step.everyDays > 1 ? String(step.everyDays) : null,
  };
}

/** Times that the owner has set stay, and more or fewer start from the usual ones. */
export function withTimesADay({ times, amounts }: StepDraft, count: number): Partial<StepDraft> {
  const usual: readonly string[] = USUAL_TIMES[count - 1] ?? [];
  const areUsual = USUAL_TIMES.some((set) => set.join() === times.join());
  return {
    times: usual.map((time, index) => (areUsual ? time : (times[index] ?? time))),
    amounts: amounts && usual.map((_, index) => amounts[index] ?? ''),
  };
}

/** The first time's amount is the one that is left if a single amount is wanted after all. */
export const withAmounts = (amounts: string[]): Partial<StepDraft> => ({
  amounts,
  amount: amounts[0] ?? '',
});

function readEnd(end: EndDraft): { end: Step['end']; error?: string } {
  if (end.by === 'ongoing') return { end: null };
  if (end.by === 'date') {
    const error = daySchema.safeParse(end.day).error?.issues[0]?.message;
    return { end: { until: end.until ?? `${end.day}T23:59` }, error };
  }
  const { count, error } = readCount(end.count);
  return { end: { length: count }, error };
}

function readRhythm(draft: StepDraft) {
  const { kind, times, amounts } = draft;
  const amount = textOrNull(draft.amount);
  if (kind === 'asNeeded') return { rhythm: { kind, amount }, errors: {} };
  if (kind === 'interval') {
    const { repeat, error } = readRepeat(draft.repeat);
    return { rhythm: { kind, amount, repeat, moved: null }, errors: { repeat: error } };
  }
  const everyDays = readCount(draft.everyDays ?? '1');
  const doses = times
    .map((time, index) => ({ time, amount: amounts ? textOrNull(amounts[index] ?? '') : amount }))
    .sort((a, b) => (a.time < b.time ? -1 : 1));
  const missing = times.includes('') ? 'Each needs a time.' : undefined;
  const repeated =
    new Set(times).size < times.length ? 'Each must be a different time.' : undefined;
  return {
    rhythm: { kind, everyDays: everyDays.count, times: doses },
    errors: { everyDays: everyDays.error, times: missing ?? repeated },
  };
}

export type StepErrors = Partial<
  Record<'amount' | 'times' | 'everyDays' | 'repeat' | 'end', string>
>;

/** A step that follows the one before, or null with what is wrong. Only the last may be ongoing. */
export function readStep(
  draft: StepDraft,
  isLast: boolean,
): { step: Step | null; errors: StepErrors } {
  const { rhythm, errors: rhythmErrors } = readRhythm(draft);
  const { end, error } = readEnd(draft.end);
  const errors: StepErrors = {
    ...rhythmErrors,
    end: !end && !isLast ? 'It needs an end, since another step follows.' : error,
  };
  if (Object.values(errors).some(Boolean)) return { step: null, errors };
  // Only an amount is left that could be wrong.
  const parsed = stepSchema.safeParse({ ...rhythm, start: null, end });
  return { step: parsed.data ?? null, errors: { amount: parsed.error?.issues[0]?.message } };
}
