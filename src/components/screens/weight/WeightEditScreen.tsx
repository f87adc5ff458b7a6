import { useState } from 'react';
import { deleteEntry, saveEntry } from '../../../services/journal/dailyEntries';
import { newIdentity } from '../../../services/device/identity';
import { checkWeight, weightDraft } from '../../../utils/forms/weight';
import { DogHeading } from '../../shared/DogHeading';
import { useJournal } from '../../shared/JournalProvider';
import type { DogScreenProps } from '../../shared/routes';
import { DateField } from '../../ui/fields/DateField';
import { TextField } from '../../ui/fields/TextField';
import { deletion, FormScreen } from '../../ui/FormScreen';
import { useForm } from '../../ui/useForm';

export function WeightEditScreen({ dog, stored }: DogScreenProps<'EditWeight'>) {
  const { today, settings } = useJournal();
  const [{ id }] = useState(newIdentity);
  const context = { id, dog, today, stored, unit: settings.weightUnit };
  const form = useForm(weightDraft(context), (draft) => checkWeight(draft, context));
  return (
    <FormScreen
      heading={<DogHeading dog={dog} title={stored ? 'Edit weight' : 'Add weight'} />}
      form={form}
      save={(weight) => saveEntry('weights', weight)}
      confirmedAction={stored && deletion('weight', () => deleteEntry('weights', stored.id))}
    >
      <TextField
        label={`Weight (${context.unit})`}
        inputMode="decimal"
        autoFocus={!stored}
        {...form.field('kg')}
      />
      <DateField label="Date" max={today} {...form.field('date')} />
    </FormScreen>
  );
}
