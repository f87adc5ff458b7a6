import { DOSE_WINDOW } from '@/config/limits';
import type { WallTime } from '@/utils/basics/dates';
import { isTimed, type DueDose } from './dueDoses';
import { dueTimesAround, isUnanswered, type DueTime } from './dueTimes';
import { minuteGiven, type Medicine } from './medicine';
import { phasesOf } from './phases';
import { HOUR, midnightOf, minuteOf } from './wallClock';

/** Before its time, a tap may be meant for the dose before, or may double one that was just given. */
function isEarlyTapDoubtful(medicine: Medicine, due: DueTime, now: WallTime): boolean {
  const { prescription, latest } = medicine;
  if (latest && minuteOf(now) - minuteGiven(latest) < DOSE_WINDOW.hoursApart * HOUR) return true;
  const previous = dueTimesAround(prescription, phasesOf(medicine, now.day), now.day)
    .filter(({ minute }) => minute < due.minute)
    .at(-1);
  return previous !== undefined && isUnanswered(medicine, previous);
}

/** What Done does for the next dose: log it, or open its form where one tap could be a mistake. */
export function doneAction(medicine: Medicine, due: DueDose, now: WallTime): 'log' | 'form' | null {
  const minute = minuteOf(now);
  const opens = isTimed(due) ? due.minute - DOSE_WINDOW.hoursBefore * HOUR : midnightOf(due.day);
  if (minute < opens) return null;
  const isDoubtful = isTimed(due)
    ? minute < due.minute && isEarlyTapDoubtful(medicine, due, now)
    : medicine.latest?.dateGiven === now.day;
  return isDoubtful || medicine.prescription.amountsToCheck ? 'form' : 'log';
}
