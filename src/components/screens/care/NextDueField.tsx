import { addDays } from '../../../utils/basics/dates';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/fields/DateField';
import type { CareFormProps } from './careForm';

export function NextDueField({ form }: CareFormProps) {
  const { record, interval, plan, isLatest } = form.checked;
  return (
    <>
      <DateField
        label="Next due"
        hint="This date is a suggestion. Your vet’s date comes first."
        min={addDays(record.dateGiven, 1)}
        {...form.field('nextDue')}
        value={record.nextDue}
        onClear={() => form.update({ nextDue: null })}
      />
      {(record.nextDueOverridden || (isLatest && plan.stopped)) && interval.repeat && (
        <Button
          kind="plain"
          label="Follow the interval"
          onPress={() => form.update({ nextDue: undefined, resumes: true })}
        />
      )}
    </>
  );
}
