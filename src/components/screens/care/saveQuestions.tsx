import { readIsExtraDose } from '../../../services/journal/care';
import { formatDay } from '../../../utils/basics/dates';
import type { CareContext, CareSave } from '../../../utils/forms/care/check';
import { careTitle, kindKey, seriesKey } from '../../../utils/model/careKind';
import { dotted } from '../../../utils/basics/text';
import { Button } from '../../ui/Button';
import { ask, confirm } from '../../ui/dialogs';

/** True to rename the whole series, false to start another, and undefined to go back to the form. */
export function askToRename({ record }: CareSave, { series, stored, last }: CareContext) {
  const [from, to] = [careTitle(stored ?? last ?? record), careTitle(record)];
  const joins = series.has(seriesKey(record));
  const message = `${from} has other doses. Renaming changes them all${joins ? `, and joins them to ${to}` : ''}.`;
  return ask<boolean>({ title: `Rename ${from} to ${to}?`, message }, (answer) => (
    <>
      <Button label="Rename" onPress={() => answer(true)} />
      <Button
        kind="soft"
        label={joins ? `Only this dose is ${to}` : 'Start another'}
        onPress={() => answer(false)}
      />
    </>
  ));
}

/** Asks before a save that would drop stored details or record a dose twice. */
export async function confirmSave(save: CareSave, { stored, now }: CareContext): Promise<boolean> {
  const { record } = save;
  if (stored) {
    const details = (['product', 'dose', 'lot'] as const).map(
      (name) => !record[name] && stored[name],
    );
    const dropped = kindKey(stored) !== kindKey(record) && dotted(...details);
    const title = `Change it to ${careTitle(record)}?`;
    return (
      !dropped || confirm({ title, message: `These details will be dropped: ${dropped}` }, 'Change')
    );
  }
  if (!(await readIsExtraDose(save))) return true;
  const when = record.dateGiven === now.day ? 'today' : formatDay(record.dateGiven);
  const message = `${careTitle(record)} is already recorded for ${record.timeGiven ? 'that time' : when}.`;
  return confirm({ title: 'Record a second one?', message }, 'Record it');
}
