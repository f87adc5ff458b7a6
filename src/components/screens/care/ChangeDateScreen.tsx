import { changePlan } from '../../../services/journal/plans';
import { formatDay } from '../../../utils/basics/dates';
import { dueOf } from '../../../utils/care/reminder';
import { checkMove, earliestMove } from '../../../utils/forms/planActions';
import { careTitle } from '../../../utils/model/careKind';
import { DogHeading } from '../../shared/DogHeading';
import type { DogScreenProps } from '../../shared/routes';
import { useNow } from '../../shared/useNow';
import { DateField } from '../../ui/fields/DateField';
import { FormScreen } from '../../ui/FormScreen';
import { Text } from '../../ui/Text';
import { useForm } from '../../ui/useForm';

export function ChangeDateScreen({ dog, series }: DogScreenProps<'ChangeDate'>) {
  const now = useNow();
  const { plan, latest } = series;
  const earliest = earliestMove(series, now.day);
  const due = dueOf(series, dog, now)?.day ?? earliest;
  const form = useForm({ movedTo: due > earliest ? due : earliest }, (draft) =>
    checkMove(draft, series, now.day),
  );
  const { value } = form.checked;
  return (
    <FormScreen
      heading={<DogHeading dog={dog} title="Change date" />}
      form={form}
      save={({ movedTo }) => changePlan(plan, { movedTo, movedOn: now.day })}
      outcome={value ? `Reminder moved to ${formatDay(value.movedTo)}` : undefined}
    >
      <Text>
        This moves the reminder for {careTitle(latest)} until the next dose is logged. No dose is
        recorded
        {plan.type === 'vaccine' && ', and the vaccination card keeps its date'}.
      </Text>
      <DateField
        label="New date"
        min={earliest}
        max={plan.lastDay ?? undefined}
        {...form.field('movedTo')}
      />
    </FormScreen>
  );
}
