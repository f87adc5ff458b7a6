import type { PrescriptionV3, StepV3 } from './version3';

type Upgraded = Pick<PrescriptionV3, 'id' | 'steps' | 'state' | 'pause'>;

const untilOf = ({ end }: StepV3) => (end && 'until' in end ? end.until : '~');

const isBackwards = (step: StepV3) => step.start !== null && untilOf(step) < step.start;

/**
 * Takes out what means nothing: a pause or a step that ends before it starts. Such a step never called
 * for a dose. Where no other is left, it stays to say what was prescribed, and is finished.
 */
export function prescriptionToVersion4({ id, steps: old, state, pause }: Upgraded): Upgraded {
  const kept = old.flatMap((step, index) => {
    const before = old[index - 1];
    if (isBackwards(step)) return [];
    return before && isBackwards(before) ? { ...step, start: step.start ?? before.start } : step;
  });
  const isVoid = kept.length === 0 && old.length > 0;
  const steps = isVoid ? old.slice(-1).map((step) => ({ ...step, start: untilOf(step) })) : kept;
  const upgraded = {
    id,
    steps: steps.map((step) => (step.kind === 'times' ? { ...step, weekdays: null } : step)),
    state: isVoid ? ('finished' as const) : state,
    pause: pause && pause.from < pause.to ? pause : null,
  };
  // A step that took over a start may now end before it.
  return steps.some(isBackwards) ? prescriptionToVersion4({ id, steps, state, pause }) : upgraded;
}
