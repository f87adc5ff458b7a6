import { View } from 'react-native';
import { useJournal } from '@/components/shared/JournalProvider';
import { Choices } from '@/components/ui/fields/ChoiceField';
import { DateField } from '@/components/ui/fields/DateField';
import { layout } from '@/components/ui/layout';
import type { Form } from '@/components/ui/useForm';
import type { checkDog, dogDraft } from '@/utils/forms/dog';

type Props = { form: Form<ReturnType<typeof dogDraft>, ReturnType<typeof checkDog>> };

const CERTAINTIES = [
  { value: false, label: 'Exact' },
  { value: true, label: 'Estimated' },
];

export function BirthFields({ form }: Props) {
  const { today } = useJournal();
  const { birthDate, birthEstimated } = form.draft;
  return (
    <View style={layout.stack}>
      <DateField
        label="Birth date"
        hint={
          birthEstimated
            ? 'Documents give a rough age, and no birthday.'
            : 'Optional, and a guess will do. With it, a puppy gets a puppy’s schedule.'
        }
        max={today}
        onClear={() => form.update({ birthDate: null, birthEstimated: false })}
        {...form.field('birthDate')}
      />
      {birthDate !== null && (
        <Choices
          label="Exact or estimated"
          choices={CERTAINTIES}
          {...form.field('birthEstimated')}
        />
      )}
    </View>
  );
}
