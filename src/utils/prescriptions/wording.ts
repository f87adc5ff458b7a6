import { INSTRUCTIONS_SHOWN } from '@/config/limits';
import { describeRepeat, formatDay, formatTime, type WallTime } from '@/utils/basics/dates';
import { listed, plural, tidy } from '@/utils/basics/text';
import type { Prescription, Step } from '@/utils/model/prescription';
import { lastDayOf, type IntervalPhase } from './intervalPhase';
import type { Phase } from './phases';
import { dayAt, minuteOf, momentAt } from './wallClock';

/** As much of the instructions as a row or a notification has room for. */
export function briefInstructions({ instructions }: Prescription): string | null {
  const characters = [...tidy(instructions ?? '')];
  if (characters.length <= INSTRUCTIONS_SHOWN) return characters.join('') || null;
  return `${characters.slice(0, INSTRUCTIONS_SHOWN).join('').trimEnd()}…`;
}

const words = (...parts: (string | null)[]) => parts.filter(Boolean).join(' ');

/** "8 units at 08:00 and 6 units at 20:00, every day", as a vet would write it. */
function describeStep(step: Step, hour12: boolean): string {
  const sentence = (amount: string | null, when: string) =>
    amount ? `${amount} ${when.replace(/^./, (first) => first.toLowerCase())}` : when;
  if (step.kind === 'asNeeded') return sentence(step.amount, 'As needed');
  if (step.kind === 'interval') {
    const isOnce = step.end !== null && 'length' in step.end && step.end.length === 1;
    return sentence(step.amount, isOnce ? 'Once' : describeRepeat(step.repeat));
  }
  const [{ amount }] = step.times;
  const days = describeRepeat({ every: step.everyDays, unit: 'days' });
  if (step.times.every((one) => one.amount === amount)) {
    return sentence(
      amount,
      `${days} at ${listed(step.times.map(({ time }) => formatTime(time, hour12)))}`,
    );
  }
  const doses = step.times.map((one) => words(one.amount, 'at', formatTime(one.time, hour12)));
  return `${listed(doses)}, ${days.toLowerCase()}`;
}

/** The day, and at set times the time, of a phase's first or last dose. */
export const describeEdge = (phase: Phase, edge: 'start' | 'last', hour12: boolean) =>
  words(
    formatDay(dayAt(phase[edge])),
    phase.kind === 'times' ? `at ${formatTime(momentAt(phase[edge]).slice(11), hour12)}` : null,
  );

/** A step with one time a day has already named it. */
const briefEdge = (phase: Phase, edge: 'start' | 'last', hour12: boolean) =>
  phase.kind === 'times' && phase.step.times.length > 1
    ? describeEdge(phase, edge, hour12)
    : formatDay(dayAt(phase[edge]));

/** Where a phase ends, or null if it is ongoing. A number of doses ends according to when they are given. */
function describeEnd(phase: Phase, hour12: boolean): string | null {
  if (phase.last === Infinity) return null;
  const last = briefEdge(phase, 'last', hour12);
  if (phase.kind !== 'interval') return `until ${last}`;
  const lastDay = lastDayOf(phase.step);
  const end = lastDay ? formatDay(lastDay) : `about ${last}`;
  return `${plural(phase.remaining, 'dose')} to go, until ${end}`;
}

/** One of the phases ahead, by its place among them, with its start if that is still to come. */
export function describePhase(phase: Phase, index: number, now: WallTime, hour12: boolean): string {
  const isAhead = phase.kind !== 'interval' && phase.start > minuteOf(now);
  const parts = [
    describeStep(phase.step, hour12),
    isAhead && `from ${briefEdge(phase, 'start', hour12)}`,
    describeEnd(phase, hour12),
  ];
  return `${index > 0 ? 'Then: ' : ''}${parts.filter(Boolean).join(', ')}`;
}

/** What is left of a step at intervals that has begun. Only one with a length counts what is logged. */
function describeRest({ step, logged, next, remaining, last }: IntervalPhase): string {
  const count =
    step.end && 'length' in step.end ? `${plural(logged.length, 'dose')} logged.` : null;
  if (!next) return count ?? 'No more doses.';
  if (last === Infinity) return words(count, `The next on ${formatDay(next.day)}.`);
  return words(count, `${remaining} more, the last on ${formatDay(dayAt(last))}.`);
}

/** How many doses a phase calls for, and when, for its form. */
export function describeCount(phase: Phase, hour12: boolean): string {
  if (phase.kind === 'interval' && phase.logged.length > 0) return describeRest(phase);
  const first = describeEdge(phase, 'start', hour12);
  if (phase.last === Infinity) return `From ${first}.`;
  const last = describeEdge(phase, 'last', hour12);
  if (phase.kind === 'asNeeded') return `From ${first} to ${last}.`;
  const count = phase.kind === 'times' ? phase.end - phase.first : phase.remaining;
  return count === 1
    ? `1 dose, on ${last}.`
    : `${plural(count, 'dose')}, from ${first} to ${last}.`;
}
