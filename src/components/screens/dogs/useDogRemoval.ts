import { StackActions } from '@react-navigation/native';
import { offeringBackup } from '@/components/shared/backup/makeBackup';
import { confirmDiscard } from '@/components/shared/FormScreen';
import { navigationRef, replace } from '@/components/shared/routes';
import { askAmong, withProgress } from '@/components/ui/dialogs';
import { useTask } from '@/components/ui/tasks';
import { toast } from '@/components/ui/Toast';
import { deleteDog } from '@/services/journal/household';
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
