import type { Destination } from '@/components/shared/routes';
import { askAmong, confirm } from '@/components/ui/dialogs';
import { toast } from '@/components/ui/Toast';
import { readMedicines } from '@/services/journal/prescriptions';
import { saveReminder } from '@/services/journal/schedule';
import type { Action } from '@/utils/agenda/actions';
import { describeNext } from '@/utils/agenda/dueText';
import type { AgendaItem } from '@/utils/agenda/items';
import type { Clock } from '@/utils/basics/dates';
import { currentNamesake } from '@/utils/prescriptions/dueDoses';

const KEPT = 'Nothing is recorded, and earlier records stay.';

/** The form of an action that has one. */
export function formOf({ name }: Action, item: AgendaItem): Destination | null {
  const dogId = item.dog.id;
  if (name === 'Change date' || name === 'Pause') return ['PutOff', { dogId, item }];
  if (name === 'Change') return ['EditPrescription', { dogId, prescriptionId: item.id }];
  return name === 'Prescribe again' ? ['EditPrescription', { dogId, againId: item.id }] : null;
}

/** Asks before a prescription reminds again beside a current one of its name. */
async function mayRemindAgain({ kind, id, name, dog }: AgendaItem, action: string, now: Clock) {
  const medicines = kind === 'medicine' ? await readMedicines(dog.id, now.day) : [];
  const title = `${name} already has a prescription`;
  return (
    !currentNamesake(medicines, { id, name }, now) ||
    confirm({ title, message: 'Two would both remind you.' }, action)
  );
}

/** The item as the owner wants it. It is undefined or false if they back out. */
async function askAbout(action: Action & { to: AgendaItem }, item: AgendaItem, now: Clock) {
  const { to } = action;
  const { name } = item;
  if (action.name === 'Skip') {
    const message = `${describeNext(to, now)}. ${KEPT}`;
    return askAmong({ title: `Skip ${name}?`, message }, { Skip: to });
  }
  const message = 'The visit summary lists it as current until it is finished.';
  if (action.name === 'Finished')
    return askAmong({ title: `Is ${name} finished?`, message }, { Finished: to });
  if (action.name !== 'Stop reminding') return (await mayRemindAgain(item, action.name, now)) && to;
  const title = `Stop reminding about ${name}?`;
  return action.finished
    ? askAmong(
        { title, message, isOpen: true },
        { Finished: action.finished, 'Still taking it': to },
      )
    : askAmong({ title, message: KEPT }, { Stop: to });
}

/** Carries out an action that has no form. Resolves to whether the owner went through with it. */
export async function performAction(action: Action, item: AgendaItem, now: Clock) {
  const changed = 'to' in action && (await askAbout(action, item, now));
  if (!changed) return false;
  await saveReminder(changed);
  const next =
    action.name === 'Still taking it'
      ? 'Current. Change says how it is given'
      : describeNext(changed, now);
  toast(`${item.name}: ${action.name === 'Skip' ? 'Skipped. ' : ''}${next}`);
  return true;
}
