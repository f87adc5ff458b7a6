// Which dose the owner means. Where that is in any doubt, they are asked.
import { DOSE_WINDOW } from '@/config/limits';
import { later, toWallTime, type Day, type WallTime } from '@/utils/basics/dates';
import type { Dose } from '@/utils/model/care';
import {
  asNeededStep,
  dueTimesBetween,
  isLogged,
  isTimed,
  isUnanswered,
  nextDose,
  openDoses,
  type DueDose,
} from './dueDoses';
import { minuteGiven, type Medicine } from './medicine';
import { phasesOf, type Phase } from './phases';
import { DAY, dayAt, HOUR, midnightOf, minuteOf, momentAt } from './wallClock';

/** Why one tap on Done could log the wrong dose, or one too many. */
type Doubt = 'amounts' | 'misdated' | 'unlogged' | 'recent';

export const isOnOffer = (due: DueDose, now: WallTime) =>
  minuteOf(now) >=
  (isTimed(due) ? due.minute - DOSE_WINDOW.hoursBefore * HOUR : midnightOf(due.day));

export function doubtAbout(medicine: Medicine, due: DueDose, now: WallTime): Doubt | null {
  const { prescription, doses, latest, misdated } = medicine;
  if (prescription.amountsToCheck) return 'amounts';
  if (misdated) return 'misdated';
  if (!isTimed(due)) return latest && latest.dateGiven >= now.day ? 'recent' : null;

  const minute = minuteOf(now);
  const phases = phasesOf(medicine, now.day);
  const previous = dueTimesBetween(phases, due.minute - due.spacing, due.minute).at(-1);
  if (previous && minute < due.minute && isUnanswered(medicine, previous)) return 'unlogged';

  // A step's first dose can come sooner than its own spacing after the last of the step before.
  const half =
    Math.max(due.minute - (previous?.minute ?? due.minute - due.spacing), due.spacing / 2) / 2;
  // After a flight, only `createdAt` tells how long ago a dose was.
  const ageOf = ({ createdAt }: Dose) => minute - minuteOf(toWallTime(new Date(createdAt)));
  const isRecent = (dose: Dose) =>
    minute - minuteGiven(dose) < half || Math.abs(ageOf(dose)) < half;
  const near = doses.filter(
    (dose) => dose === latest || (dose.answers ?? '') >= momentAt(minute - DAY),
  );
  return near.some(isRecent) ? 'recent' : null;
}

/** The dose that a new one's form starts on: the one that Done would log, or the next at intervals. */
export function evidentDose(medicine: Medicine, now: WallTime): DueDose | null {
  const due = nextDose(medicine, now);
  if (!due || !isTimed(due)) return asNeededStep(medicine, now) ? null : due;
  return isOnOffer(due, now) && !doubtAbout(medicine, due, now) ? due : null;
}

/** A dose at intervals that was given on `day`, before the latest, and not logged. */
function forgottenDose({ doses }: Medicine, phases: Phase[], day: Day): DueDose[] {
  const phase = phases.filter(({ start }) => dayAt(start) <= day).at(-1);
  const isMissing =
    doses.some(({ dateGiven }) => dateGiven > day) &&
    doses.every(({ dateGiven }) => dateGiven !== day);
  if (phase?.kind !== 'interval' || !isMissing) return [];
  return [{ day, time: null, amount: phase.step.amount, answers: later(day, phase.answersFrom) }];
}

/** What a dose given on `day` may be: one not logged in the last 24 hours or on that day, or the next. */
export function dosesToChoose(medicine: Medicine, day: Day, now: WallTime): DueDose[] {
  const minute = minuteOf(now);
  const phases = phasesOf(medicine, now.day);
  const unlogged = [
    ...dueTimesBetween(phases, minute - DAY + 1, minute + 1),
    ...dueTimesBetween(phases, midnightOf(day), midnightOf(day) + DAY),
  ].filter(
    (due) => !isLogged(medicine, due) && due.day <= (medicine.prescription.finishedOn ?? '~'),
  );
  // The first may be one whose time has come.
  const [first, second] = openDoses(medicine, now);
  const next = first && isTimed(first) && first.minute <= minute ? second : first;
  return [...forgottenDose(medicine, phases, day), ...unlogged, ...(next ? [next] : [])];
}
