import { StyleSheet, View } from 'react-native';
import { editRecord, navigationRef, replace, type Destination } from '@/components/shared/routes';
import { Button } from '@/components/ui/Button';
import { askAmong } from '@/components/ui/dialogs';
import { Row } from '@/components/ui/Row';
import { useTask } from '@/components/ui/tasks';
import { layout } from '@/components/ui/themed';
import { toast } from '@/components/ui/Toast';
import { saveReminder } from '@/services/journal/schedule';
import { actionsOf, type Action } from '@/utils/agenda/actions';
import { describeGiven, describeNext, describeWhen } from '@/utils/agenda/dueText';
import type { AgendaItem } from '@/utils/agenda/items';
import type { Clock } from '@/utils/basics/dates';

const KEPT = 'Nothing is recorded, and earlier records stay.';

/** The form of an action that has one. */
export function formOf({ name }: Action, item: AgendaItem): Destination | null {
  const dogId = item.dog.id;
  if (name === 'Change date' || name === 'Pause') return ['PutOff', { dogId, item }];
  if (name === 'Change') return ['EditPrescription', { dogId, prescriptionId: item.id }];
  return name === 'Prescribe again' ? ['EditPrescription', { dogId, againId: item.id }] : null;
}

/** The item as the owner wants it, or undefined if they back out. */
async function askAbout(
  action: Action & { to: AgendaItem },
  { name, due }: AgendaItem,
  now: Clock,
) {
  const { to } = action;
  if (action.name === 'Skip') {
    const which = due?.time ? `the dose at ${describeWhen(due, now)}` : name;
    const message = `${describeNext(to, now)}. ${KEPT}`;
    return askAmong({ title: `Skip ${which}?`, message }, { Skip: to });
  }
  const message = 'The visit summary lists it as current until it is finished.';
  if (action.name === 'Finished')
    return askAmong({ title: `Is ${name} finished?`, message }, { Finished: to });
  if (action.name !== 'Stop reminding') return to;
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

type Props = { item: AgendaItem; now: Clock; mayLeave: () => Promise<boolean> };

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: 10 } });

/**
 * Heads the form for a next dose: when the last was given, and what can be done in place of
 * recording one. Each of those ends the form, which would otherwise be out of date.
 */
export function LastDose({ item, now, mayLeave }: Props) {
  const task = useTask();
  const { latest } = item;

  const act = (action: Action) =>
    task.run(async () => {
      const form = formOf(action, item);
      if (form) replace(form);
      else if ((await mayLeave()) && (await performAction(action, item, now)))
        navigationRef.goBack();
    });

  return (
    <View style={layout.stack}>
      {latest && (
        <Row
          leading={null}
          title={describeGiven(latest, now)}
          details={[latest.dose]}
          onPress={() => replace(editRecord(latest))}
        />
      )}
      <View style={layout.chips}>
        {actionsOf(item, now).map((action) => (
          <Button
            key={action.name}
            label={action.name}
            style={styles.action}
            onPress={() => act(action)}
          />
        ))}
      </View>
    </View>
  );
}
