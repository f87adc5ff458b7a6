import { FormScreen } from '@/components/shared/FormScreen';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import type { DogScreenProps } from '@/components/shared/routes';
import { DateField } from '@/components/ui/fields/DateField';
import { Text } from '@/components/ui/themed';
import { useForm } from '@/components/ui/useForm';
import { saveDog } from '@/services/journal/household';
import { checkArchive } from '@/utils/forms/dog';

export function ArchiveScreen({ dog }: DogScreenProps<'ArchiveDog'>) {
  const { today } = useJournal();
  const form = useForm({ archivedOn: today }, (draft) => checkArchive(draft, dog, today));
  return (
    <FormScreen
      title="Archive"
      dog={dog}
      form={form}
      saveLabel="Archive"
      save={async (archived) => {
        await saveDog(archived);
        return `${dog.name} is archived`;
      }}
    >
      <Text>
        {dog.name} leaves Home, and the reminders end. Every record and both documents stay under
        Dogs, where you can bring {dog.name} back.
      </Text>
      <DateField
        label="Last day with you"
        hint="The age stops on this day."
        max={today}
        {...form.field('archivedOn')}
      />
    </FormScreen>
  );
}
