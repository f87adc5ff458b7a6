// What Change opens on.
import { dayOf, later, type WallTime } from '@/utils/basics/dates';
import { dueOf } from '@/utils/model/care';
import { uncut } from './cut';
import { dueTimesFrom, LONGEST_OFFER } from './dueDoses';
import { daysAround, lastChangeOf, withSteps, type Medicine } from './medicine';
import { phasesOf, type Phase } from './phases';
import { DAY, midnightOf, minuteOf, toMinute } from './wallClock';

/** The last due time that is logged or skipped, or -Infinity. A skip by a wrong clock is passed over. */
export function lastAnswered({ prescription, doses }: Medicine, now: WallTime): number {
  const { to } = daysAround(prescription, now.day);
  const skipped = prescription.skipped.filter((moment) => dayOf(moment) <= to);
  const logged = doses.flatMap(({ answers }) => (answers && dueOf(answers).time ? answers : []));
  const last = [...skipped, ...logged].reduce(later, '');
  return last ? toMinute(last) : -Infinity;
}

/** Until then, Change edits everything in place. */
export function hasBegun(medicine: Medicine, now: WallTime): boolean {
  const { prescription, latest } = medicine;
  const [first] = phasesOf(medicine, now.day);
  if (!first) return false;
  const age = minuteOf(now) - first.start;
  const isPutOff =
    first.kind === 'interval'
      ? first.step.moved !== null
      : lastAnswered(medicine, now) >= first.start;
  const hasDose = latest !== null && (age >= 0 || latest.answers !== null);
  return age >= DAY || hasDose || isPutOff || lastChangeOf(prescription) > 0;
}

/** The first due time that is today's, on offer or to come, and follows the last that is answered. */
function firstOpen(medicine: Medicine, now: WallTime): number {
  const minute = minuteOf(now);
  const soonest = Math.min(midnightOf(now.day), minute - LONGEST_OFFER);
  const from = Math.max(soonest, lastAnswered(medicine, now) + 1);
  for (const due of dueTimesFrom(phasesOf(medicine, now.day), from))
    if (due.day >= now.day || due.offerEnds > minute) return due.minute;
  return Infinity;
}

/** Whether the step that a Change made has nothing answered, and its first dose is on offer or to come. */
function isAhead(medicine: Medicine, phase: Phase, now: WallTime): boolean {
  if (phase.kind === 'asNeeded') return false;
  if (phase.kind === 'interval')
    return !phase.logged[0] && !phase.step.moved && phase.start >= midnightOf(now.day);
  const first = dueTimesFrom([phase], phase.start).next().value;
  return !!first && first.offerEnds > minuteOf(now) && lastAnswered(medicine, now) < phase.start;
}

export type Opening = {
  /** As it would be without the Change that is `replaced`. */
  medicine: Medicine;
  /** The phase that a Change starts from, and its index. */
  phase: Phase;
  index: number;
  /** Its due times from this minute on are open. Those before it stay, whatever changes. */
  openFrom: number;
  /** An earlier Change that hasn't begun: the phase that it made, and its last old dose. */
  replaced: { phase: Phase; lastOld: number } | null;
};

function onEarlierChange(stored: Medicine, now: WallTime): Opening | undefined {
  const { prescription } = stored;
  const index = lastChangeOf(prescription) - 1;
  const phases = phasesOf(stored, now.day);
  const [kept, made] = [phases[index], phases[index + 1]];
  const whole = kept?.kind === 'times' && made && isAhead(stored, made, now) && uncut(kept, made);
  if (!whole) return;
  const steps = [...prescription.steps];
  steps.splice(index, 2, whole);
  const medicine = withSteps(stored, steps);
  // What it left out stays open, though its time may have gone by since.
  const leftOut = kept.timetable.dueAt(kept.end);
  // A dose of an earlier step can be open again, as after a flight west, but is not this Change's to move.
  const openFrom = Math.max(kept.start, Math.min(firstOpen(medicine, now), leftOut));
  const phase = phasesOf(medicine, now.day)[index];
  return (
    phase && { medicine, phase, index, openFrom, replaced: { phase: made, lastOld: kept.last } }
  );
}

function onFirstOpenDose(medicine: Medicine, now: WallTime): Opening | undefined {
  const openFrom = firstOpen(medicine, now);
  const phases = phasesOf(medicine, now.day);
  const answered = lastAnswered(medicine, now);
  const isBegun = (one: Phase) =>
    one.kind === 'interval' ? one.logged.length > 0 : one.start <= answered;
  const index = phases.findIndex((one, at) => {
    if (one.kind === 'interval') return one.next !== null;
    if (one.kind === 'times') return one.last >= openFrom;
    return one.last >= minuteOf(now) && !phases.slice(at + 1).some(isBegun);
  });
  const phase = phases[index];
  return phase && { medicine, phase, index, openFrom, replaced: null };
}

/** For a prescription that has begun. Undefined if no dose is left that a Change could alter. */
export const openingOf = (medicine: Medicine, now: WallTime) =>
  onEarlierChange(medicine, now) ?? onFirstOpenDose(medicine, now);
