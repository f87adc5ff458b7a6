// The words of Doses, and of the question before a dose is logged.
import { WEEKDAYS } from '@/config/care';
import { toMoment, type Clock, type Day } from '@/utils/basics/dates';
import { dotted, formatDay, formatNearDay, formatTime, linesOf } from '@/utils/basics/text';
import type { Dose, Due } from '@/utils/model/care';
import type { DoseLine } from '@/utils/prescriptions/doseLines';
import type { Doubt } from '@/utils/prescriptions/guard';
import { describeAt, describeDue, isLate, nearDay } from './dueText';

/** "Today", or "Sat 2 Jan". */
export function describeDay(day: Day, today: Day): string {
  const near = nearDay(day, today);
  if (near) return near.replace(/^./, (first) => first.toUpperCase());
  return `${WEEKDAYS.at(toMoment(day).getDay() - 1)} ${formatNearDay(day, today)}`;
}

/** "at 08:00 today", "yesterday" or "on 2 Jan": it leaves no doubt of the day. */
export function describeMoment(due: Due, now: Clock): string {
  if (due.time) return `${describeAt(due, now)}${due.day === now.day ? ' today' : ''}`;
  return nearDay(due.day, now.day) ?? `on ${describeAt(due, now)}`;
}

const whenGiven = ({ dateGiven, timeGiven }: Dose): Due => ({ day: dateGiven, time: timeGiven });

function describeGivenLine({ day, time, due, dose }: DoseLine & { dose: Dose }, now: Clock) {
  if (!due) return 'Given';
  if (dose.dateGiven !== day) return `Given ${describeMoment(whenGiven(dose), now)}`;
  if (dose.timeGiven === time) return 'Given on time';
  return dose.timeGiven ? `Given at ${formatTime(dose.timeGiven, now.hour12)}` : 'Given';
}

const OUTCOMES = {
  ahead: 'Next',
  due: 'Due',
  missed: 'Not logged',
  unlogged: 'Not logged',
  skipped: 'Skipped',
  paused: 'Paused',
};

/** A line's time and amount, what became of it, and how much it should stand out. */
export function describeLine(line: DoseLine, now: Clock) {
  const { time, status } = line;
  const amount = status === 'given' ? line.dose.dose : line.due.amount;
  const title = dotted(time && formatTime(time, now.hour12), amount) || 'A dose';
  if (status === 'given') return { title, outcome: describeGivenLine(line, now), isLate: false };
  const isAwaited = !time && (status === 'ahead' || status === 'due');
  const isOverdue = status === 'due' && isLate(line, now);
  const outcome = isAwaited ? describeDue(line, now) : isOverdue ? 'Late' : OUTCOMES[status];
  return { title, outcome, isLate: isOverdue };
}

function describeDoubt(doubt: Doubt, now: Clock): string {
  if (doubt.kind === 'offTime') return `This is the dose due ${describeMoment(doubt.due, now)}.`;
  if (doubt.kind === 'misdated')
    return `Another dose is dated ${formatDay(doubt.other.dateGiven)}, and may have been given a short while ago.`;
  const here =
    doubt.kind === 'flight' && ` That was ${describeMoment(doubt.here, now)} by the clock here.`;
  return `Another dose was given ${describeMoment(whenGiven(doubt.other), now)}.${here || ''}`;
}

/** It names when the dose was given, and the time that this is at odds with. */
export const questionAbout = (dose: Dose, doubts: Doubt[], now: Clock) => ({
  title: `Log ${dose.product} as given ${describeMoment(whenGiven(dose), now)}?`,
  message: linesOf(...doubts.map((doubt) => describeDoubt(doubt, now))),
});
