import { WEEKDAYS, type Repeat } from '@/config/care';
import { INSTRUCTIONS_SHOWN } from '@/config/limits';
import type { Clock } from '@/utils/basics/dates';
import {
  describeRepeat,
  dotted,
  formatDay,
  formatNearDay,
  formatTime,
  plural,
  tidy,
} from '@/utils/basics/text';
import { lengthOf, type Prescription, type Step } from '@/utils/model/prescription';
import { firstSlotFrom } from './dueDoses';
import { lastDayOf, type Phase } from './phases';
import { dayAt, midnightOf, minuteOf, wallTimeAt } from './wallClock';

/** As much of the instructions as a row or a notification has room for. */
export function briefInstructions({ instructions }: Prescription): string | null {
  const characters = [...tidy(instructions ?? '')];
  if (characters.length <= INSTRUCTIONS_SHOWN) return characters.join('') || null;
  return `${characters.slice(0, INSTRUCTIONS_SHOWN).join('').trimEnd()}…`;
}

const every = (repeat: Repeat) => describeRepeat(repeat).toLowerCase();

/** "20 mg · 8 AM, 8 PM", as on its label. A document also says that this is every day. */
export function describeStep(step: Step, hour12: boolean, onPaper: boolean): string {
  if (step.kind === 'asNeeded') return dotted(step.amount, 'as needed');
  if (step.kind === 'interval')
    return dotted(step.amount, lengthOf(step) === 1 ? 'once' : every(step.repeat));
  const { times, weekdays, everyDays } = step;
  const named = weekdays?.map((day) => WEEKDAYS[day - 1]).join(', ');
  const days = named ?? ((onPaper || everyDays > 1) && every({ every: everyDays, unit: 'days' }));
  const clock = (time: string) => formatTime(time, hour12).replace(/:00(?=\s)/, '');
  if (times.every(({ amount }) => amount === times[0].amount))
    return dotted(times[0].amount, days, times.map(({ time }) => clock(time)).join(', '));
  const doses = times.map(({ time, amount }) => `${amount ?? 'A dose'} at ${clock(time)}`);
  return dotted(...doses, days);
}

/** A dose's day and, at set times, its time. */
export function describeMinute(minute: number, { kind }: Step, hour12: boolean): string {
  const { day, time } = wallTimeAt(minute);
  return kind === 'times' ? `${formatDay(day)} at ${formatTime(time, hour12)}` : formatDay(day);
}

/** A step's first or last dose on paper. It has a time only where its day has several. */
const describeEdge = (minute: number, step: Step, { hour12 }: Clock) =>
  step.kind === 'times' && step.times.length > 1
    ? describeMinute(minute, step, hour12)
    : formatDay(dayAt(minute));

/** For after `describePhase`: when one that is under way began. At intervals, that isn't known. */
export const describeSince = ({ kind, start, step }: Phase, now: Clock) =>
  kind !== 'interval' && start <= minuteOf(now) && ` · since ${describeEdge(start, step, now)}`;

export function describePastPhase(phase: Phase, now: Clock): string {
  const { step, last } = phase;
  return dotted(describeStep(step, now.hour12, true), `to ${describeEdge(last, step, now)}`);
}

/** A phase that is ahead, with its end, and with its start if that is still to come and doesn't go without saying. */
export function describePhase(phase: Phase, now: Clock, onPaper = false) {
  const { step } = phase;
  const edge = (minute: number) =>
    onPaper ? describeEdge(minute, step, now) : formatNearDay(dayAt(minute), now.day);
  const label = describeStep(step, now.hour12, onPaper);
  if (phase.kind === 'interval') {
    const lastDay = lastDayOf(step);
    const left = (lengthOf(step) ?? 1) > 1 && `${phase.remaining} to go`;
    return dotted(label, lastDay ? `to ${edge(midnightOf(lastDay))}` : left);
  }
  const from = (onPaper || step.start) && phase.start > minuteOf(now) && edge(phase.start);
  if (phase.last === Infinity) return dotted(label, from && `from ${from}`);
  return dotted(label, `${from ? `${from} ` : ''}to ${edge(phase.last)}`);
}

/** How many doses some phases call for from the minute `from` on, the first of them and the last. */
export function describeCount(phases: Phase[], from: number, hour12: boolean): string {
  const spans = phases.flatMap((phase) => {
    if (phase.kind === 'asNeeded') return { ...phase, count: NaN };
    if (phase.kind === 'interval')
      return phase.next
        ? { ...phase, start: midnightOf(phase.next.day), count: phase.remaining }
        : [];
    const slot = firstSlotFrom(phase, from);
    return slot < phase.end
      ? { ...phase, start: phase.timetable.dueAt(slot), count: phase.end - slot }
      : [];
  });
  const [first, final] = [spans[0], spans.at(-1)];
  if (!first || !final) return 'No more doses.';
  const start = describeMinute(first.start, first.step, hour12);
  if (final.last === Infinity) return `From ${start}, with no end.`;
  const last = describeMinute(final.last, final.step, hour12);
  const count = spans.reduce((sum, span) => sum + span.count, 0);
  if (count === 1) return `1 dose, on ${last}.`;
  return `${count ? `${plural(count, 'dose')}, from` : 'From'} ${start} to ${last}.`;
}
