import { AFTER_ALL } from '@/utils/basics/dates';
import { dueOf, type Dose } from '@/utils/model/care';
import { amountAt, lengthOf } from '@/utils/model/prescription';
import { lastDayOf, type Phase } from '@/utils/prescriptions/phases';
import { momentAt } from '@/utils/prescriptions/wallClock';

/** The first and the last that a phase's doses can answer or, as needed, be given at. */
function spanOf(phase: Phase) {
  if (phase.kind === 'interval')
    return { phase, from: phase.answersFrom, to: lastDayOf(phase.step) ?? AFTER_ALL };
  const to = phase.last < Infinity ? momentAt(phase.last) : AFTER_ALL;
  return { phase, from: momentAt(phase.start), to };
}

/** Finds the phase that holds a day or a moment. It goes on from the last one found, since doses come in order. */
function finderAmong(phases: Phase[]) {
  const spans = phases.map(spanOf);
  let at = 0;
  return (when: string) => {
    while (at > 0 && when < (spans[at]?.from ?? '')) at--;
    while (when >= (spans[at + 1]?.from ?? AFTER_ALL)) at++;
    const span = spans[at];
    return span && when >= span.from && when <= span.to ? span.phase : undefined;
  };
}

/** Gives the phase in which a dose was given as prescribed, if there is one. */
export function phaseFinder(phases: Phase[]) {
  // A number of doses has no last day, and knows its own.
  const counted = new Map(
    phases.flatMap((phase) =>
      phase.kind === 'interval' && lengthOf(phase.step)
        ? phase.logged.map(({ id }) => [id, phase] as const)
        : [],
    ),
  );
  const among = (kind: Phase['kind']) =>
    finderAmong(
      phases.filter(
        (phase) => phase.kind === kind && !(kind === 'interval' && lengthOf(phase.step)),
      ),
    );
  const [timed, atIntervals, asNeeded] = [among('times'), among('interval'), among('asNeeded')];

  return ({ id, answers, dose, dateGiven, timeGiven }: Dose): Phase | undefined => {
    const time = answers && dueOf(answers).time;
    const phase = !answers
      ? asNeeded(`${dateGiven}T${timeGiven ?? '12:00'}`)
      : time
        ? timed(answers)
        : (counted.get(id) ?? atIntervals(answers));
    return phase && amountAt(phase.step, time) === dose ? phase : undefined;
  };
}
