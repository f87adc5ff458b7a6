import { changePlan, type PlanChange } from '../../services/journal/plans';
import { formatDay, type WallTime } from '../../utils/basics/dates';
import { dueOf, skippedDay } from '../../utils/care/reminder';
import { earliestMove } from '../../utils/forms/planActions';
import { isReminding, medicationState, NOT_MOVED, type Series } from '../../utils/care/series';
import type { Dog } from '../../utils/model/records';
import { careTitle, needsName } from '../../utils/model/careKind';
import { Button } from '../ui/Button';
import { ask, confirm } from '../ui/dialogs';
import { toast } from '../ui/Toast';

/** Either a form to open, or work that resolves to whether the owner went through with it. */
export type PlanAction = { label: string } & (
  { route: 'ChangeDate' | 'RenameSeries' } | { run: () => Promise<boolean> }
);

const KEPT = 'No dose is recorded, and earlier ones stay in the history.';

const askFinished = (title: string) =>
  ask<boolean>({ title, message: 'The visit summary lists it until it is finished.' }, (answer) => (
    <>
      <Button label="Finished" onPress={() => answer(true)} />
      <Button kind="soft" label="Still taking it" onPress={() => answer(false)} />
    </>
  ));

/** What can be done to a series' plan as it stands. */
export function planActions(series: Series, dog: Dog, now: WallTime): PlanAction[] {
  const { plan, latest } = series;
  const name = careTitle(latest);
  const due = dueOf(series, dog, now);
  const skipTo = due && skippedDay(series, due, dog, now.day);
  const state = plan.type === 'medication' ? medicationState(plan, now.day) : null;
  const canResume = state
    ? state !== 'unknown' && medicationState({ ...plan, finished: false }, now.day) === 'current'
    : true;

  async function change(to: PlanChange, done: string) {
    await changePlan(plan, to);
    toast(done);
    return true;
  }
  const finish = () => change({ finished: true }, `${name} is finished`);

  async function skip(movedTo: string) {
    const message = `It will be due on ${formatDay(movedTo)}. ${KEPT}`;
    if (!(await confirm({ title: `Skip ${name}?`, message }, 'Skip'))) return false;
    return change({ movedTo, movedOn: now.day }, `Skipped. Next due ${formatDay(movedTo)}`);
  }

  async function stop() {
    const title = `Stop reminding about ${name}?`;
    if (state) {
      const finished = await askFinished(title);
      if (finished !== false) return finished ? finish() : false;
    } else if (!(await confirm({ title, message: KEPT }, 'Stop'))) return false;
    return change({ stopped: true }, 'Reminders stopped');
  }

  const resume = () =>
    change(
      { stopped: false, ...(plan.finished && { finished: false, ...NOT_MOVED }) },
      'Reminders resumed',
    );

  const actions: (PlanAction | false | null | '')[] = [
    isReminding(plan, now.day) &&
      plan.rhythm !== 'asNeeded' &&
      earliestMove(series, now.day) <= (plan.lastDay ?? '~') &&
      latest !== series.misdated && { label: 'Change date', route: 'ChangeDate' },
    skipTo && skipTo <= (plan.lastDay ?? skipTo) && { label: 'Skip', run: () => skip(skipTo) },
    due && { label: 'Stop reminding', run: stop },
    canResume && (plan.stopped || plan.finished) && { label: 'Resume', run: resume },
    state === 'unknown' && {
      label: 'Still taking it',
      run: () => change({ finished: false }, `${name} is current`),
    },
    !due && state && state !== 'ended' && { label: 'Finished', run: finish },
    needsName(plan) && { label: 'Rename', route: 'RenameSeries' },
  ];
  return actions.flatMap((action) => action || []);
}
