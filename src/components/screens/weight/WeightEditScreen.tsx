import { useState } from 'react';
import { FormScreen } from '@/components/shared/FormScreen';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import type { DogScreenProps } from '@/components/shared/routes';
import { DateField } from '@/components/ui/fields/DateField';
import { TextField } from '@/components/ui/fields/Field';
import { useForm } from '@/components/ui/useForm';
import { newIdentity } from '@/services/device/crypto';
import { deleteEntry, saveEntry } from '@/services/journal/dailyEntries';
import { checkWeight, weightDraft } from '@/utils/forms/weight';

export function WeightEditScreen({ dog, stored }: DogScreenProps<'EditWeight'>) {
  const { today, settings } = useJournal();
  const [{ id }] = useState(newIdentity);
  const context = { id, dog, today, stored, unit: settings.weightUnit };
  const form = useForm(weightDraft(context), (draft) => checkWeight(draft, context));
  return (
    <FormScreen
      title={stored ? 'Edit weight' : 'Add weight'}
      dog={dog}
      form={form}
      save={(weight) => saveEntry('weights', weight)}
      deletion={stored && { noun: 'weight', run: () => deleteEntry('weights', stored.id) }}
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
