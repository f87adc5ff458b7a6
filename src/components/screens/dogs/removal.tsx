import { StackActions } from '@react-navigation/native';
import { offeringBackup } from '@/components/shared/backup/BackupButton';
import { confirmDiscard, FormScreen } from '@/components/shared/FormScreen';
import { useJournal } from '@/components/shared/journal/JournalProvider';
import { navigationRef, replace, type DogScreenProps } from '@/components/shared/routes';
import { askAmong, withProgress } from '@/components/ui/dialogs';
import { DateField } from '@/components/ui/fields/DateField';
import { useTask } from '@/components/ui/tasks';
import { Text } from '@/components/ui/themed';
import { toast } from '@/components/ui/Toast';
import { useForm } from '@/components/ui/useForm';
import { deleteDog, saveDog } from '@/services/journal/household';
import { checkArchive } from '@/utils/forms/dog';
import type { Dog } from '@/utils/model/records';

const askDelete = ({ name, archivedOn }: Dog) =>
  askAmong<'archive' | 'delete' | 'backUp'>(
    {
      title: `Delete ${name}?`,
      message: `All of this dog’s records and reminders go too. This can’t be undone.${
        archivedOn ? '' : ' Archiving ends the reminders and keeps the records.'
      }`,
    },
    {
      ...(!archivedOn && { 'Archive instead': 'archive' }),
      'Back up first': 'backUp',
      Delete: 'delete',
    },
  );

/** Archive and Delete, from a dog's form. While `busy`, it asks about unsaved edits itself. */
export function useDogRemoval(edited: boolean) {
  const { run, busy } = useTask();

  const archive = (dog: Dog) => replace(['ArchiveDog', { dogId: dog.id }]);

  const remove = (dog: Dog) =>
    run(async () => {
      const choice = await offeringBackup(() => askDelete(dog));
      if (choice === 'archive' && (!edited || (await confirmDiscard()))) archive(dog);
      if (choice !== 'delete') return;
      await withProgress(`Deleting ${dog.name}`, (progress) => deleteDog(dog.id, progress));
      toast('Deleted');
      navigationRef.dispatch(StackActions.popToTop());
    }, 'Nothing was changed.');

  return { archive, remove, busy };
}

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
