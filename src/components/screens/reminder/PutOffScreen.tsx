import { FormScreen } from '@/components/shared/FormScreen';
import { useNow } from '@/components/shared/journal/JournalProvider';
import type { DogScreenProps } from '@/components/shared/routes';
import { DateField } from '@/components/ui/fields/DateField';
import { Text } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { saveReminder } from '@/services/journal/schedule';
import { daysOffered, putOff } from '@/utils/agenda/actions';
import { describeNext } from '@/utils/agenda/dueText';
import { later, type Day } from '@/utils/basics/dates';
import { checkPutOff } from '@/utils/forms/days';

/** Change date or, for a prescription at set times, Pause. */
export function PutOffScreen({ dog, item }: DogScreenProps<'PutOff'>) {
  const now = useNow();
  const { name, due, latest } = item;
  const days = daysOffered(item, now);
  // Change date starts on the due day, or with none if that has passed, and left so it moves nothing.
  const start = due?.time ? later(due.day, days.min) : due && due.day >= days.min ? due.day : null;
  const form = useForm({ day: start }, (draft) => checkPutOff(draft, days));
  const moved = (day: Day | null) =>
    day && (due?.time || form.edited) ? putOff(item, day, now) : null;
  const after = form.checked.value && moved(form.draft.day);
  const card = latest?.type === 'vaccine' ? ', and the vaccination card keeps its date' : '';
  const { title, label, effect } = due?.time
    ? {
        title: 'Pause',
        label: 'Start again on',
        effect: `No dose of ${name} is due until this day. A course still ends when it would have.`,
      }
    : {
        title: 'Change date',
        label: 'New date',
        effect: `This moves the reminder for ${name} until it is next logged. Nothing is recorded${card}.`,
      };
  return (
    <FormScreen
      title={title}
      dog={dog}
      form={form}
      save={async () => (after ? saveReminder(after) : 'Nothing was moved.')}
      outcome={after ? describeNext(after, now) : undefined}
    >
      <Text>{effect}</Text>
      <DateField label={label} {...days} {...form.field('day')} />
    </FormScreen>
  );
}
