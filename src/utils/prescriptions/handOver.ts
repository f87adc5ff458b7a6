// Where the old way of giving a medicine ends and the new begins: what the owner picks, and is asked.
import { DOSE_WINDOW, FIRST_NEW_DOSES } from '@/config/limits';
import { isSame } from '@/utils/basics/collections';
import type { WallTime } from '@/utils/basics/dates';
import { amountAt, type Step } from '@/utils/model/prescription';
import { pausedUntil } from './actions';
import { dueTimesBetween, dueTimesFrom, LONGEST_OFFER } from './dueDoses';
import { minuteGiven, type Medicine } from './medicine';
import { lastAnswered, type Opening } from './opening';
import { phasesOf, timedPhase, type Phase } from './phases';
import { startAfter, usualGaps } from './timetable';
import {
  DAY,
  dayAt,
  HOUR,
  midnightOf,
  minuteOf,
  noonOf,
  startOfDay,
  toMinute,
  wallTimeAt,
} from './wallClock';

/** A Change: what it opened on, and the step that the owner has made of that. */
export type Revision = Opening & { step: Step; now: WallTime };

const rhythmOf = (step: Step) =>
  step.kind === 'times'
    ? [step.everyDays, step.weekdays, step.times.map(({ time }) => time)]
    : step.kind;

const amountsOf = (step: Step) => (step.kind === 'times' ? step.times : step.amount);

/** Whether the times, the days and the kind are as they were. */
const keepsRhythm = ({ phase, step }: Revision) => isSame(rhythmOf(step), rhythmOf(phase.step));

export const keepsAmounts = ({ phase, step }: Revision) =>
  isSame(amountsOf(step), amountsOf(phase.step));

/** At intervals a new amount is simply the next dose's. Amounts that an upgrade guessed are corrected throughout. */
export function needsHandOver(revision: Revision): boolean {
  const isCorrection = revision.medicine.prescription.amountsToCheck;
  if (!keepsRhythm(revision)) return true;
  return revision.step.kind !== 'interval' && !keepsAmounts(revision) && !isCorrection;
}

/** One side of a hand-over. Its minute is its due time or, if it has none, when it was given. */
export type Side = { minute: number; amount: string | null; step: Step };

/** The last dose the old way that comes before `minute`. */
function doseBefore({ medicine, index, now }: Revision, minute: number): Side | null {
  const { latest } = medicine;
  for (const phase of phasesOf(medicine, now.day)
    .slice(0, index + 1)
    .reverse()) {
    const { step } = phase;
    if (phase.kind === 'times') {
      const { slotFrom, dueAt, amountOf } = phase.timetable;
      const slot = slotFrom(Math.min(minute, phase.last + 1)) - 1;
      if (slot >= phase.first) return { minute: dueAt(slot), amount: amountOf(slot), step };
    } else if (latest) return { minute: minuteGiven(latest), amount: latest.dose, step };
  }
  return null;
}

/** A phase's times after `minute` that are on offer or to come: all to the end of tomorrow, and at least a few. */
export function timesOffered(phase: Phase, minute: number, now: WallTime): number[] {
  const offered: number[] = [];
  const from = Math.max(minute + 1, minuteOf(now) - LONGEST_OFFER);
  for (const due of dueTimesFrom([phase], from)) {
    if (offered.length >= FIRST_NEW_DOSES && due.minute >= midnightOf(now.day) + 2 * DAY) break;
    if (due.offerEnds > minuteOf(now)) offered.push(due.minute);
  }
  return offered;
}

const inOrder = (minutes: number[]) => [...new Set(minutes)].sort((a, b) => a - b);

/** What the owner picks the First new dose from. */
export function firstNewDoses(revision: Revision): number[] {
  const { medicine, phase, openFrom, step, now } = revision;
  const before = doseBefore(revision, openFrom);
  const settled = Math.max(before?.minute ?? -Infinity, lastAnswered(medicine, now));
  if (step.kind === 'asNeeded')
    return [
      Math.max(
        minuteOf(now),
        keepsRhythm(revision) ? phase.start : lastAnswered(medicine, now) + 1,
      ),
    ];
  if (keepsRhythm(revision)) return timesOffered(phase, settled, now);

  // Where doses are days apart, any of the next days will do, and so will keeping count from the last dose.
  const countedFrom = before?.minute ?? phase.start;
  if (step.kind === 'interval') {
    const soonest = Math.max(midnightOf(now.day), startOfDay(settled) + DAY);
    const days = Array.from({ length: FIRST_NEW_DOSES }, (_, day) => soonest + day * DAY);
    return inOrder([...days, Math.max(soonest, startAfter(step, countedFrom))]);
  }
  const onAnyDay = timedPhase({ ...step, everyDays: 1, end: null }, minuteOf(now) - DAY);
  const onItsDays = timedPhase({ ...step, end: null }, startOfDay(countedFrom));
  const ways = step.everyDays > 1 ? [onAnyDay, onItsDays] : [onAnyDay];
  // A time just before a running pause would be due in spite of it.
  const pausedFrom = pausedUntil(medicine.prescription, now) && medicine.prescription.pause?.from;
  const after = Math.max(settled, pausedFrom ? toMinute(pausedFrom) - 1 : -Infinity);
  return inOrder(ways.flatMap((way) => timesOffered(way, after, now)));
}

/** A new amount is taken to start with the next dose, unless an open one's time has come. */
export const startsWithNext = (revision: Revision) =>
  keepsRhythm(revision) && revision.openFrom > minuteOf(revision.now);

/** What the owner picks the Last old dose from, besides none. With the same times, all of them stay. */
export function lastOldDoses(revision: Revision, firstNew: number): number[] {
  const { phase, openFrom, step } = revision;
  if (phase.kind !== 'times' || keepsRhythm(revision)) return [];
  const replacedFrom = firstNew - (step.kind === 'times' ? DOSE_WINDOW.hoursBefore * HOUR : 0);
  // To keep a course's last dose would be to change nothing.
  const open = dueTimesBetween([phase], openFrom, Math.min(replacedFrom, phase.last));
  return open.map(({ minute }) => minute);
}

/** The last minute of the old way. `lastOld` is the dose that the owner picked, if any. */
export function cutOf(revision: Revision, firstNew: number, lastOld: number | null): number {
  const { phase, openFrom, now } = revision;
  if (keepsRhythm(revision)) return firstNew - 1;
  if (phase.kind !== 'times') return Math.min(firstNew, minuteOf(now)) - 1;
  return lastOld ?? openFrom - 1;
}

export type HandOver = {
  lastOld: Side | null;
  firstNew: Side;
  /** What Save asks about. `crowded` is the number of doses on the first new one's day. */
  oddity: 'soon' | 'late' | { crowded: number } | null;
};

const dosesADay = (step: Step) =>
  step.kind === 'times' ? step.times.length : step.kind === 'interval' ? 1 : Infinity;

function oddityOf(revision: Revision, lastOld: Side, firstNew: Side, after: Medicine) {
  const ways = [lastOld.step, revision.phase.step, firstNew.step];
  const gaps = ways.flatMap((step) => usualGaps(step, lastOld.minute));
  const margin = Math.min(...gaps) / 2;
  const gap = firstNew.minute - lastOld.minute;
  if (gap < margin) return 'soon';
  if (gap >= Math.max(...gaps) + margin && lastOld.step.kind !== 'asNeeded') return 'late';

  const day = startOfDay(firstNew.minute);
  const timed = dueTimesBetween(phasesOf(after, revision.now.day), day, day + DAY);
  const others = [lastOld, firstNew].filter(
    ({ step, minute }) => step.kind !== 'times' && minute >= day,
  );
  const crowded = timed.length + others.length;
  return crowded > Math.max(...ways.map(dosesADay)) ? { crowded } : null;
}

/** The two doses that meet, in a prescription that is `after` the Change. One as needed has no first dose. */
export function handOverOf(
  revision: Revision,
  start: number,
  cut: number,
  after: Medicine,
): HandOver | null {
  const { step } = revision;
  if (step.kind === 'asNeeded') return null;
  const minute = step.kind === 'times' ? start : noonOf(dayAt(start));
  const firstNew = { minute, amount: amountAt(step, wallTimeAt(start).time), step };
  const lastOld = doseBefore(revision, cut + 1);
  const oddity =
    lastOld && !keepsRhythm(revision) ? oddityOf(revision, lastOld, firstNew, after) : null;
  return { lastOld, firstNew, oddity };
}
