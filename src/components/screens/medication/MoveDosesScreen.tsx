import { FormScreen } from '@/components/shared/FormScreen';
import { useNow } from '@/components/shared/journal/JournalProvider';
import { useQuery } from '@/components/shared/journal/useQuery';
import type { DogScreenProps } from '@/components/shared/routes';
import { confirm } from '@/components/ui/dialogs';
import { OneOfField } from '@/components/ui/fields/choices';
import { LoadingScreen } from '@/components/ui/Pending';
import { Text } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { moveDoses, readMedicineContext } from '@/services/journal/prescriptions';
import { medicineItem } from '@/utils/agenda/items';
import { CHOOSE } from '@/utils/forms/check';
import { homesFor } from '@/utils/forms/listedCare';

export function MoveDosesScreen({ dog, prescription }: DogScreenProps<'MoveDoses'>) {
  const { id, name } = prescription;
  const now = useNow();
  const query = useQuery(readMedicineContext, [dog.id]);
  const form = useForm({ to: null as string | null }, ({ to }) => ({
    value: to,
    errors: { to: to ? undefined : CHOOSE },
  }));
  if (!query.data) return <LoadingScreen query={query} />;
  const { medicines } = query.data;
  const homes = homesFor(medicines, now).filter(({ value }) => value !== id);

  async function save(to: string) {
    const label = homes.find(({ value }) => value === to)?.label;
    const target = medicines.find((one) => one.prescription.id === to);
    const isIdle = target && !medicineItem(target, dog, now).due;
    const warning = isIdle ? ', and no reminder will come' : '';
    const message = `The prescription for ${name} is removed${warning}. This can’t be undone.`;
    if (!(await confirm({ title: `Move the doses to ${label}?`, message }, 'Move'))) return false;
    await moveDoses(prescription, to);
    return `Moved to ${label}`;
  }

  return (
    <FormScreen title="Move its doses" dog={dog} form={form} save={save}>
      <Text>
        If {name} was entered twice, or is really listed care such as Flea and tick, move its doses
        there. The reminders then come from there too.
      </Text>
      <OneOfField label="Move to" choices={homes} {...form.field('to')} />
    </FormScreen>
  );
}
