import { useState } from 'react';
import { deleteEntry, saveEntry } from '../../../services/journal/dailyEntries';
import { newIdentity } from '../../../services/device/identity';
import { checkWalk, walkDraft } from '../../../utils/forms/walk';
import { DogHeading } from '../../shared/DogHeading';
import { useJournal } from '../../shared/JournalProvider';
import type { DogScreenProps } from '../../shared/routes';
import { DateField } from '../../ui/fields/DateField';
import { TextField } from '../../ui/fields/TextField';
import { deletion, FormScreen } from '../../ui/FormScreen';
import { useForm } from '../../ui/useForm';

export function WalkEditScreen({ dog, dogId, stored }: DogScreenProps<'EditWalk'>) {
  const { today, settings } = useJournal();
  const [{ id }] = useState(newIdentity);
  const unit = settings.distanceUnit;
  const context = () => ({ id, dogId, stored, unit, now: new Date() });
  const form = useForm(walkDraft(context()), (draft) => checkWalk(draft, context()));
  return (
    <FormScreen
      heading={<DogHeading dog={dog} title={stored ? 'Edit walk' : 'Add walk'} />}
      form={form}
      save={(walk) => saveEntry('walks', walk)}
      confirmedAction={stored && deletion('walk', () => deleteEntry('walks', stored.id))}
    >
      <TextField
        label="Duration (minutes)"
        inputMode="numeric"
        autoFocus={!stored}
        {...form.field('durationMin')}
      />
      <TextField
        label={`Distance (${unit})`}
        hint="Optional."
        inputMode="decimal"
        {...form.field('distanceKm')}
      />
      <DateField label="Date" max={today} {...form.field('date')} />
      <DateField label="Time" mode="time" {...form.field('time')} />
      <TextField label="Notes" multiline {...form.field('notes')} />
    </FormScreen>
  );
}
