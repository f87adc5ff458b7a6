import { DOSE_WINDOW, LIMITS } from '../../config/limits';
import { addInterval, dayOf, type Day } from '../basics/dates';
import type { Dose } from '../model/care';
import { byTimeGiven } from '../model/doseOrder';
import {
  intervalDose,
  isLogged,
  isUnanswered,
  pendingInterval,
  timedDosesAround,
  type DueDose,
} from './dueDoses';
import type { Medicine } from './medicine';
import { phasesOf, type Phase } from './phases';
import { DAY, dayAt, HOUR, midnightOf, minuteOf } from './wallClock';

type Given = { day: Day; time: string | null };

/** The due doses that a dose could answer, in order. A null `likeliest` makes it an extra dose. */
export type Answers = { choices: DueDose[]; likeliest: DueDose | null };

function answersAtTime(medicine: Medicine, phases: Phase[], minute: number): Answers {
  const { before, after } = timedDosesAround(phases, minute + 1, 2);
  const [previous, next] = [before.at(-1), after[0]];
  const isRecent = (due: { minute: number }) => due === previous || minute - due.minute < DAY;
  const choices = [...before.filter(isRecent), ...after.slice(0, 1)].filter(
    (due) => !isLogged(medicine, due),
  );

  const wait = next ? next.minute - minute : Infinity;
  const since = previous ? minute - previous.minute : DAY / 2;
  const isNextNearer = wait <= since;
  const [open, nextOpen] = [previous, next].map((due) =>
    due && isUnanswered(medicine, due) ? due : null,
  );
  if (next && isNextNearer && isLogged(medicine, next)) return { choices, likeliest: null };
  if (nextOpen && isNextNearer && (!open || wait <= DOSE_WINDOW.hoursBefore * HOUR))
    return { choices, likeliest: nextOpen };
  // After the last dose of a course, the days go by with no later one to take its place.
  return { choices, likeliest: open && (next || since < DAY) ? open : null };
}

function answersOnDay(medicine: Medicine, phases: Phase[], day: Day): Answers {
  const { after } = timedDosesAround(phases, midnightOf(day), LIMITS.doseTimes);
  const choices = after.filter((due) => due.day === day && !isLogged(medicine, due));
  return { choices, likeliest: choices.find((due) => isUnanswered(medicine, due)) ?? null };
}

function answerAtIntervals(phases: Phase[], day: Day): DueDose | null {
  const phase = pendingInterval(phases);
  const due = phase && intervalDose(phase);
  if (!due) return null;
  const latest = phase.logged.at(-1);
  const isTheNext = latest
    ? day > latest.dateGiven
    : day >= due.day || addInterval(day, phase.step.repeat) > due.day;
  if (isTheNext) return due;
  const isForgotten =
    day >= dayAt(phase.start) && phase.logged.every(({ dateGiven }) => dateGiven !== day);
  return isForgotten ? { ...due, day, answers: day } : null;
}

/** What a dose given at a moment, or at an unknown time of a day, could be the answer to. */
export function answersFor(medicine: Medicine, { day, time }: Given, today: Day): Answers {
  const phases = phasesOf(medicine, today);
  const timed = time
    ? answersAtTime(medicine, phases, minuteOf({ day, time }))
    : answersOnDay(medicine, phases, day);
  const hasTimesLeft = phases.some(({ kind, last }) => kind === 'times' && last >= midnightOf(day));
  const atIntervals = hasTimesLeft ? null : answerAtIntervals(phases, day);
  return atIntervals ? { choices: [...timed.choices, atIntervals], likeliest: atIntervals } : timed;
}

/** Doses of another prescription as this one's. Those since its own latest answer the times that they can. */
export function adoptedBy(medicine: Medicine, doses: Dose[], today: Day): Dose[] {
  const { prescription } = medicine;
  const since = medicine.latest?.dateGiven ?? dayOf(prescription.steps[0]?.start ?? today);
  let adopting = medicine;
  return [...doses].sort(byTimeGiven).map((dose) => {
    const adopted: Dose = {
      ...dose,
      product: prescription.name,
      prescriptionId: prescription.id,
      answers: null,
    };
    if (dose.dateGiven < since) return adopted;
    const { likeliest } = answersFor(
      adopting,
      { day: dose.dateGiven, time: dose.timeGiven },
      today,
    );
    adopted.answers = likeliest?.answers ?? null;
    adopting = { ...adopting, doses: [...adopting.doses, adopted] };
    return adopted;
  });
}
