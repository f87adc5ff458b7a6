import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/fields/DateField';
import { addDays } from '@/utils/basics/dates';
import type { CareFormProps } from './careForm';

export function NextDueField({ form }: CareFormProps) {
  const { record, interval } = form.checked;
  const isSuggested = record.nextDue !== null && !record.nextDueOverridden;
  return (
    <>
      <DateField
        label={record.type === 'vet_visit' ? 'Next appointment' : 'Next due'}
        hint={isSuggested ? 'A suggestion. Your vet’s date comes first.' : undefined}
        min={addDays(record.dateGiven, 1)}
        {...form.status('nextDue', record.nextDue)}
        value={record.nextDue}
        onChange={(day) => form.update({ nextDue: { by: 'owner', day } })}
        onClear={() => form.update({ nextDue: { by: 'none' } })}
      />
      {form.draft.nextDue.by !== 'interval' && interval.repeat && (
        <Button
          kind="plain"
          label="Follow the interval"
          onPress={() => form.update({ nextDue: { by: 'interval' } })}
        />
      )}
    </>
  );
}
