import { useCallback, useState } from 'react';
import { RATINGS, STOOLS } from '../../../config/choices';
import { readCheckIn } from '../../../services/journal/checkIns';
import { deleteEntry, saveEntry } from '../../../services/journal/dailyEntries';
import { newIdentity } from '../../../services/device/identity';
import { choicesOf } from '../../../utils/choices';
import type { Day } from '../../../utils/dates';
import { checkCheckIn, checkInDraft } from '../../../utils/forms/checkIn';
import type { CheckIn } from '../../../utils/records';
import { DogHeading } from '../../shared/DogHeading';
import { useJournal } from '../../shared/JournalProvider';
import { LoadingScreen } from '../../ui/LoadingScreen';
import type { DogScreenProps } from '../../shared/routes';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { DateField } from '../../ui/fields/DateField';
import { TextField } from '../../ui/fields/TextField';
import { confirmDiscard, deletion, FormScreen } from '../../ui/FormScreen';
import { toastFailure } from '../../ui/Toast';
import { useForm } from '../../ui/useForm';
import { NEVER, useQuery } from '../../shared/useQuery';

type Props = DogScreenProps<'EditCheckIn'>;

const RATING_CHOICES = ([1, 2, 3] as const).map((value) => ({ value, label: RATINGS[value] }));

/**
 * The form edits the check-in of the day chosen, if there is one. On a free day it makes a new one,
 * or moves the one that was opened from a list.
 */
function CheckInForm({
  dog,
  dogId,
  stored: opened,
  day,
  first,
}: Props & { day: Day; first?: CheckIn }) {
  const { today } = useJournal();
  const [{ id }] = useState(newIdentity);
  const [stored, setStored] = useState(first);
  const form = useForm(checkInDraft(day, first), (draft) =>
    checkCheckIn(draft, { id, dogId, today, stored }),
  );

  async function chooseDay(date: Day) {
    const { draft, clean } = form;
    form.update({ date });
    try {
      const next = (await readCheckIn(dogId, date)) ?? opened;
      if (next?.id === stored?.id) return;
      if (draft.note !== clean.note && !(await confirmDiscard()))
        return form.update({ date: draft.date });
      setStored(next);
      form.reset(checkInDraft(date, next));
    } catch {
      form.update({ date: draft.date });
      toastFailure('That day couldn’t be read. Try again.');
    }
  }

  return (
    <FormScreen
      heading={<DogHeading dog={dog} title={stored ? 'Edit check-in' : 'Check-in'} />}
      form={form}
      save={(checkIn) => saveEntry('checkIns', checkIn)}
      confirmedAction={stored && deletion('check-in', () => deleteEntry('checkIns', stored.id))}
    >
      <DateField label="Date" max={today} {...form.field('date')} onChange={chooseDay} />
      <ChoiceField label="Appetite" choices={RATING_CHOICES} {...form.field('appetite')} />
      <ChoiceField label="Energy" choices={RATING_CHOICES} {...form.field('energy')} />
      <ChoiceField label="Stool" choices={choicesOf(STOOLS)} {...form.field('stool')} />
      <TextField label="Note" multiline {...form.field('note')} />
    </FormScreen>
  );
}

export function CheckInEditScreen(props: Props) {
  const { dogId, stored } = props;
  const { today } = useJournal();
  const [day] = useState(stored?.date ?? today);
  const query = useQuery(
    useCallback(async () => ({ first: await readCheckIn(dogId, day) }), [dogId, day]),
    NEVER,
  );
  return query.data ? (
    <CheckInForm {...props} {...query.data} day={day} />
  ) : (
    <LoadingScreen query={query} />
  );
}
