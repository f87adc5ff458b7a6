import { DogHeading } from '@/components/shared/DogHeading';
import { useJournal } from '@/components/shared/JournalProvider';
import type { DogScreenProps } from '@/components/shared/routes';
import { DateField } from '@/components/ui/fields/DateField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Text } from '@/components/ui/Text';
import { useForm } from '@/components/ui/useForm';
import { saveDog } from '@/services/journal/dogs';
import { checkArchive } from '@/utils/forms/dog';

export function ArchiveScreen({ dog }: DogScreenProps<'ArchiveDog'>) {
  const { today } = useJournal();
  const form = useForm({ archivedOn: today }, (draft) => checkArchive(draft, { dog, today }));
  return (
    <FormScreen
      heading={<DogHeading dog={dog} title="Archive" />}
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
