// The one question that guards every way of logging a dose.
import { toWallTime, type WallTime } from '@/utils/basics/dates';
import { dueOf, type Dose, type Due } from '@/utils/model/care';
import { isOnOffer, isTimed, unloggedDose } from './dueDoses';
import { minuteGiven, type Medicine } from './medicine';
import { phaseAt, phasesOf } from './phases';
import { usualGaps } from './timetable';
import { HOUR, minuteDue, minuteOf } from './wallClock';

/** What is odd about a dose. */
export type Doubt =
  /** It was given outside the hours of the due time that it answers. */
  | { kind: 'offTime'; due: Due }
  | { kind: 'near' | 'misdated'; other: Dose }
  /** `here` is when the other was given, by the clock of the place that the phone is in now. */
  | { kind: 'flight'; other: Dose; here: WallTime };

/** What stands for the shortest gap of a step that is given as needed. */
const AS_NEEDED_GAP = 2 * HOUR;

function offTime(medicine: Medicine, dose: Dose, now: WallTime): Doubt[] {
  const due = dose.answers && unloggedDose(medicine, dose.answers, now.day);
  if (!due || !isTimed(due)) return [];
  const given = minuteGiven(dose);
  return isOnOffer(due, given) && given < due.offerEnds ? [] : [{ kind: 'offTime', due }];
}

/** Where one step hands over to another, two doses can be due closer than either step's are. */
function gapAsDue(one: Dose, other: Dose): number {
  if (!one.answers || !other.answers) return Infinity;
  const [first, second] = [dueOf(one.answers), dueOf(other.answers)];
  return first.time || second.time ? Math.abs(minuteDue(first) - minuteDue(second)) : Infinity;
}

/** Earlier releases kept when a dose was typed in, which is never on the very minute. */
const keepsInstant = ({ timeGiven, createdAt }: Dose) =>
  timeGiven !== null && createdAt.endsWith(':00.000Z');

function tooNear(medicine: Medicine, dose: Dose, now: WallTime): Doubt[] {
  const given = minuteGiven(dose);
  const placed = dose.answers ? minuteDue(dueOf(dose.answers)) : given;
  const step = phaseAt(phasesOf(medicine, now.day), placed)?.step;
  const gaps = step ? usualGaps(step, given) : [];
  const shortest = gaps.length > 0 ? Math.min(...gaps) : AS_NEEDED_GAP;
  // Only a dose that is given here and now is sure to go by this place's clock.
  const isFresh = minuteOf(now) - given < HOUR;

  for (const other of [...medicine.doses].reverse()) {
    const isNear = (minute: number) =>
      Math.abs(given - minute) < Math.min(shortest, gapAsDue(dose, other)) / 2;
    if (isNear(minuteGiven(other))) return [{ kind: 'near', other }];
    const here = isFresh && keepsInstant(other) && toWallTime(new Date(other.createdAt));
    if (here && isNear(minuteOf(here))) return [{ kind: 'flight', other, here }];
  }
  // A dose that a wrong clock dated ahead may have been given a moment ago.
  return medicine.misdated && isFresh ? [{ kind: 'misdated', other: medicine.misdated }] : [];
}

/** What to ask about before `dose` is stored. `medicine` has the doses around it, but not itself. */
export const doubtsAbout = (medicine: Medicine, dose: Dose, now: WallTime) => [
  ...offTime(medicine, dose, now),
  ...tooNear(medicine, dose, now),
];
