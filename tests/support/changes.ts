// A Change, made through the real form's draft and check.
import { checkPrescription } from '@/utils/forms/prescription/check';
import { changeDraft, withoutChange } from '@/utils/forms/prescription/draft';
import { stepDraft } from '@/utils/forms/prescription/stepDraft';
import { openingOf } from '@/utils/prescriptions/opening';
import { dog } from './medicines';

const check = (medicine, now, draft) =>
  checkPrescription(draft, {
    id: 'new',
    doseIdentity: {},
    dog,
    now,
    stored: { medicine, openedAt: now },
  });

/** The form with `step` typed in, and its end untouched unless that has one. It takes the owner's answers. */
export function changeTo(medicine, now, step) {
  const draft = changeDraft(medicine, now);
  const [{ end, length, lastDay }, ...later] = draft.steps;
  const typed = { ...stepDraft(step), ...(!step.end && { end, length, lastDay }) };
  return (answers = {}) => check(medicine, now, { ...draft, steps: [typed, ...later], ...answers });
}

/** What Save leaves for each answer that the owner could give. */
export function everyAnswer(form) {
  const { firstDoses = [null] } = form({ firstDose: null });
  return firstDoses.flatMap((firstDose) => {
    const asked = form({ firstDose, lastOldDose: null });
    const { lastOldDoses = [] } = asked;
    return lastOldDoses.length === 0
      ? asked
      : [...lastOldDoses, 'none'].map((lastOldDose) => form({ firstDose, lastOldDose }));
  });
}

/** Change, Undo it, Save. Null if that isn't offered. */
export function undone(medicine, now) {
  const opening = openingOf(medicine, now);
  const draft = changeDraft(medicine, now);
  if (draft.start !== 'underWay' || !opening?.replaced) return null;
  return check(medicine, now, { ...draft, ...withoutChange(draft, opening.phase.step) }).after;
}
