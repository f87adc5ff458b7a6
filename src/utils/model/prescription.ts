import * as z from 'zod/mini';
import { LIMITS } from '@/config/limits';
import { momentSchema, moveSchema, repeatSchema } from './care';
import { checkWhole, daySchema, id, nameSchema, text, timeSchema, wholeBetween } from './fields';

const amount = z.nullable(text(LIMITS.line));
const count = wholeBetween(LIMITS.repeatEvery);

const span = {
  /** Null starts it after the last dose of the step before. */
  start: z.nullable(momentSchema),
  /** Null is ongoing. A `length` is in logged doses for a step at intervals, and else in days. */
  end: z.nullable(
    z.union(
      [z.object({ until: momentSchema }), z.object({ length: count })],
      'Must be a last day or a length.',
    ),
  ),
};

const atMost = (count: number) => z.maxLength(count, `Must be ${count} or fewer.`);

const ascending = <T>(keyOf: (item: T) => string) =>
  z.refine<T[]>(
    (all) => all.map(keyOf).every((key, index, keys) => key > (keys[index - 1] ?? '')),
    'Must all differ, earliest first.',
  );

const weekday = wholeBetween({ min: 1, max: 7 });
const doseTime = z.object({ time: timeSchema, amount });

const timedStep = z.object({
  kind: z.literal('times'),
  everyDays: count,
  times: z.tuple([doseTime], doseTime).check(
    atMost(LIMITS.doseTimes),
    ascending(({ time }) => time),
  ),
  ...span,
  /** From 1 for Monday to 7. With them, `everyDays` is 1. */
  weekdays: z.nullable(
    z.array(weekday).check(z.minLength(1, 'Choose at least one day.'), ascending(String)),
  ),
});

const intervalStep = z.object({
  kind: z.literal('interval'),
  repeat: repeatSchema,
  amount,
  /** It applies while the interval still gives the day that it moved. */
  moved: z.nullable(moveSchema),
  ...span,
});

const asNeededStep = z.object({ kind: z.literal('asNeeded'), amount, ...span });

export const stepSchema = z.discriminatedUnion('kind', [timedStep, intervalStep, asNeededStep]);

export const untilOf = ({ end }: Step) => (end && 'until' in end ? end.until : null);
export const lengthOf = ({ end }: Step) => (end && 'length' in end ? end.length : null);
export const amountAt = (step: Step, time: string | null) =>
  step.kind === 'times'
    ? (step.times.find((one) => one.time === time)?.amount ?? null)
    : step.amount;

export function endsBeforeStart(step: Step): boolean {
  const until = untilOf(step);
  return until !== null && step.start !== null && until < step.start;
}

const TOO_MANY_STEPS = `Must be ${LIMITS.steps} or fewer. Finish this prescription, and add it anew.`;

/** What the vet asked for. */
export const prescriptionSchema = z
  .object({
    id,
    dogId: id,
    name: nameSchema(LIMITS.line),
    instructions: z.nullable(text(LIMITS.notes)),
    steps: z.array(stepSchema).check(z.maxLength(LIMITS.steps, TOO_MANY_STEPS)),
    /** `silent` is still taken, with no reminders. `unknown` comes only from an earlier release. */
    state: z.enum(['reminding', 'silent', 'finished', 'unknown']),
    /** When the owner said that it was finished. Earlier releases didn't store that. */
    finishedOn: z.nullable(daySchema),
    /** No dose at set times is due from `from` until just before `to`. */
    pause: z.nullable(z.object({ from: momentSchema, to: momentSchema })),
    /** The due times that Skip left out. */
    skipped: z.array(momentSchema).check(atMost(LIMITS.skippedDoses)),
    /** An upgrade took the amounts from doses that didn't agree, and the owner has yet to look. */
    amountsToCheck: z.boolean(),
  })
  .check(
    checkWhole(({ steps, state, finishedOn, pause }) => {
      if (finishedOn && state !== 'finished') return ['finishedOn', 'Is only for a finished one.'];
      if (pause && pause.to <= pause.from) return ['pause', 'Must end after it starts.'];
      if (steps.some(endsBeforeStart)) return ['steps', 'One ends before it starts.'];
      if (steps.some((step) => step.kind === 'times' && step.weekdays && step.everyDays > 1))
        return ['steps', 'One is both on weekdays and every few days.'];
      if (state === 'unknown' && steps.length > 0)
        return ['steps', 'One of unknown state has none.'];
      if (steps[0]?.start === null) return ['steps', 'The first needs a start.'];
      if (steps.slice(0, -1).some(({ end }) => !end))
        return ['steps', 'Only the last can be ongoing.'];
    }),
  );

export type Prescription = z.output<typeof prescriptionSchema>;
export type Step = z.output<typeof stepSchema>;
export type TimedStep = z.output<typeof timedStep>;
export type IntervalStep = z.output<typeof intervalStep>;
export type AsNeededStep = z.output<typeof asNeededStep>;

/** Of a prescription that has only just been written. */
export const UNTOUCHED = {
  state: 'reminding',
  finishedOn: null,
  pause: null,
  skipped: [],
  amountsToCheck: false,
} satisfies Partial<Prescription>;
