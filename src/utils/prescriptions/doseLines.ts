// The lines of Doses: each due time and each other dose, what became of it, and what one tap can do.
import { LOOK_BACK } from '@/config/limits';
import { byText } from '@/utils/basics/collections';
import { addDays, AFTER_ALL, earlier, later, type Day, type WallTime } from '@/utils/basics/dates';
import { dueOf, type Dose, type Due } from '@/utils/model/care';
import type { Prescription } from '@/utils/model/prescription';
import { pausedUntil } from './actions';
import {
  dueTimesBetween,
  intervalDose,
  isOnOffer,
  isPaused,
  isSkipped,
  isTimed,
  missedDoses,
  openDoses,
  type DueDose,
} from './dueDoses';
import { finishedDay, toMedicine, type Medicine } from './medicine';
import { lastDayIn, phasesOf } from './phases';
import { DAY, midnightOf, minuteOf } from './wallClock';

export type LineButton = 'Just now' | 'On time' | 'Skip';

/** `missed` is one that Home counts. Nothing is asked about one that is merely `unlogged`. */
type Unlogged = 'ahead' | 'due' | 'missed' | 'unlogged' | 'skipped' | 'paused';

/** Its day and time are when it is due or, for a dose that answers no due time, when that was given. */
export type DoseLine = Due & { buttons: LineButton[] } & (
    { status: 'given'; dose: Dose; due: DueDose | null } | { status: Unlogged; due: DueDose }
  );

/** What tells a line from the others, before and after it is logged. */
export const answersOf = (line: DoseLine) =>
  line.status === 'given' ? line.dose.answers : line.due.answers;

/** The first day of `weeks` of lines. They count back from today, or from the end of one that is over. */
export function firstDayShown(medicine: Medicine, weeks: number, today: Day): Day {
  const last = phasesOf(medicine, today).at(-1);
  const ended = last && last.last < Infinity ? lastDayIn(last) : today;
  const lastDay = later(
    earlier(finishedDay(medicine) ?? today, ended),
    medicine.latest?.dateGiven ?? '',
  );
  return addDays(earlier(lastDay || today, today), -LOOK_BACK.days * weeks);
}

const isToCome = (due: DueDose, now: WallTime) =>
  isTimed(due) ? due.minute > minuteOf(now) : due.day > now.day;

/** The next dose that is still to come and to be given. One at intervals stays the next until it is logged. */
function nextToCome(medicine: Medicine, now: WallTime): DueDose | undefined {
  for (const due of openDoses(medicine, now)) if (!isTimed(due) || isToCome(due, now)) return due;
}

/** The doses that the prescription calls for from the day `from` through `next`. */
function dosesCalledFor(medicine: Medicine, from: Day, next: DueDose | undefined, now: WallTime) {
  const phases = phasesOf(medicine, now.day);
  const finished = finishedDay(medicine);
  if (finished !== null) {
    const end = Math.min(midnightOf(finished || now.day) + DAY, minuteOf(now) + 1);
    return dueTimesBetween(phases, midnightOf(from), end);
  }
  const end = next && isTimed(next) ? next.minute + 1 : Infinity;
  const tomorrow = midnightOf(now.day) + DAY;
  // The days ahead of a long pause would push today's lines out of sight.
  const resumes = midnightOf(pausedUntil(medicine.prescription, now) ?? now.day);
  const atIntervals = intervalDose(phases);
  return [
    ...dueTimesBetween(phases, midnightOf(from), Math.min(end, tomorrow)),
    ...dueTimesBetween(phases, Math.max(tomorrow, resumes), end),
    ...(atIntervals && atIntervals.answers === next?.answers ? [atIntervals] : []),
  ];
}

function statusOf(medicine: Medicine, due: DueDose, missed: DueDose[], now: WallTime): Unlogged {
  const minute = minuteOf(now);
  if (isTimed(due) && isPaused(medicine, due)) return 'paused';
  if (isTimed(due) && isSkipped(medicine, due)) return 'skipped';
  if (medicine.prescription.state !== 'reminding') return isToCome(due, now) ? 'ahead' : 'unlogged';
  if (!isOnOffer(due, minute)) return 'ahead';
  if (!isTimed(due) || minute < due.offerEnds) return 'due';
  return missed.some(({ answers }) => answers === due.answers) ? 'missed' : 'unlogged';
}

/** Newest first, from the day `from` on. */
export function doseLines(medicine: Medicine, from: Day, now: WallTime): DoseLine[] {
  const { doses, prescription } = medicine;
  const next = nextToCome(medicine, now);
  const calledFor = dosesCalledFor(medicine, from, next, now);
  const latestCome = calledFor.filter((due) => !isToCome(due, now)).at(-1);
  const missed = missedDoses(medicine, now);
  const weekAgo = addDays(now.day, -LOOK_BACK.days);

  function buttonsOf(due: DueDose, status: Unlogged): LineButton[] {
    const isNext = due.answers === next?.answers;
    const isPast = isTimed(due) ? due.minute < minuteOf(now) : due.day < now.day;
    // Amounts that an upgrade guessed are not logged in one tap.
    const mayLog = !prescription.amountsToCheck;
    const isLeftOut = status === 'skipped' || status === 'paused';
    const offered: (LineButton | false)[] = [
      mayLog && (isNext || due === latestCome) && 'Just now',
      mayLog && isPast && 'On time',
      !isLeftOut && (isNext || due.day >= weekAgo) && 'Skip',
    ];
    return offered.flatMap((button) => button || []);
  }

  const answering = new Map(doses.map((dose) => [dose.answers, dose]));
  const lines = calledFor.map((due): DoseLine => {
    const { day, time } = due;
    const dose = isTimed(due) && answering.get(due.answers);
    if (dose) return { day, time, status: 'given', due, dose, buttons: [] };
    const status = statusOf(medicine, due, missed, now);
    return { day, time, status, due, buttons: buttonsOf(due, status) };
  });
  const placed = new Set(lines.flatMap((line) => (line.status === 'given' ? line.dose : [])));
  const others = doses
    .filter((dose) => dose.dateGiven >= from && !placed.has(dose) && !answersEarlier(dose, from))
    .map((dose): DoseLine => {
      const { dateGiven: day, timeGiven: time } = dose;
      return { day, time, status: 'given', due: null, dose, buttons: [] };
    });
  const order = ({ day, time, due }: DoseLine) => `${day} ${time ?? (due ? AFTER_ALL : '')}`;
  return [...others, ...lines].sort(byText(order)).reverse();
}

/** Such a dose is on the line of its due time, which Earlier will show. */
const answersEarlier = ({ answers }: Dose, from: Day) =>
  !!answers && dueOf(answers).time !== null && answers < from;

/** A line as it was when one tap answered it, and what that stored. Undo leaves only the line. */
export type Answer = { line: DoseLine; dose?: Dose; prescription?: Prescription };

/** A prescription with what `answers` stored, so that a line needn't wait for it to be read again. */
export function withAnswers(medicine: Medicine, answers: Answer[], today: Day): Medicine {
  const { doses, misdated } = medicine;
  const added = answers.flatMap(({ dose }) =>
    dose && !doses.some(({ id }) => id === dose.id) ? dose : [],
  );
  const prescription = answers.flatMap((answer) => answer.prescription ?? []).at(-1);
  return {
    ...toMedicine(prescription ?? medicine.prescription, [...doses, ...added], today),
    misdated,
  };
}

/**
 * Keeps lines from moving under the owner's finger once some are answered: no later dose appears
 * above them, and a skipped one has no button left for a second tap.
 */
export function keepingPlaces(lines: DoseLine[], answers: Answer[], now: WallTime): DoseLine[] {
  const answered = answers.map(({ line }) => line);
  const wasNext = answered.find(({ due }) => due && (!isTimed(due) || isToCome(due, now)))?.due;
  const isNew = ({ due }: DoseLine) =>
    !!due && !!wasNext && due.answers > wasNext.answers && isToCome(due, now);
  const isAltered = (line: DoseLine) =>
    answered.some(
      ({ due, day, status }) =>
        due?.answers === line.due?.answers &&
        (day !== line.day || (line.status === 'skipped' && status !== 'skipped')),
    );
  return lines
    .filter((line) => !isNew(line))
    .map((line) => (isAltered(line) ? { ...line, buttons: [] } : line));
}
