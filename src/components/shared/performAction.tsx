import { Button } from '@/components/ui/Button';
import { ask, confirm } from '@/components/ui/dialogs';
import { toast } from '@/components/ui/Toast';
import { saveReminder } from '@/services/journal/schedule';
import type { Action } from '@/utils/agenda/actions';
import { describeNext, describeWhen } from '@/utils/agenda/dueText';
import type { AgendaItem } from '@/utils/agenda/items';
import type { WallTime } from '@/utils/basics/dates';
import type { Destination } from './routes';

const KEPT = 'No dose is recorded, and earlier ones stay in the history.';

/** The form of an action that has one. */
export function formOf({ name }: Action, item: AgendaItem): Destination | null {
  const dogId = item.dog.id;
  if (name === 'Change date' || name === 'Pause') return ['PutOff', { dogId, item }];
  if (name === 'Change') return ['EditPrescription', { dogId, prescriptionId: item.id }];
  return name === 'Rename' && item.kind === 'care'
    ? ['RenameSeries', { dogId, series: item.series }]
    : null;
}

/** The item as the owner wants it, or undefined if they back out. */
async function askAbout(
  action: Action & { to: AgendaItem },
  { name, due }: AgendaItem,
  now: WallTime,
  hour12: boolean,
) {
  const { to } = action;
  if (action.name === 'Skip') {
    const which = due?.time ? `the dose at ${describeWhen(due, now.day, hour12)}` : name;
    const message = `${describeNext(to, now, hour12)}. ${KEPT}`;
    return (await confirm({ title: `Skip ${which}?`, message }, 'Skip')) ? to : undefined;
  }
  if (action.name !== 'Stop reminding') return to;
  const title = `Stop reminding about ${name}?`;
  const { finished } = action;
  if (!finished) return (await confirm({ title, message: KEPT }, 'Stop')) ? to : undefined;
  return ask<AgendaItem>(
    { title, message: 'The visit summary lists it until it is finished.' },
    (answer) => (
      <>
        <Button label="Finished" onPress={() => answer(finished)} />
        <Button kind="soft" label="Still taking it" onPress={() => answer(to)} />
      </>
    ),
  );
}

/** Carries out an action that has no form. Resolves to whether the owner went through with it. */
export async function performAction(
  action: Action,
  item: AgendaItem,
  now: WallTime,
  hour12: boolean,
) {
  const changed = 'to' in action && (await askAbout(action, item, now, hour12));
  if (!changed) return false;
  await saveReminder(changed);
  const next =
    action.name === 'Still taking it'
      ? 'Current. Change says how it is given'
      : describeNext(changed, now, hour12);
  toast(`${item.name}: ${action.name === 'Skip' ? 'Skipped. ' : ''}${next}`);
  return true;
}
