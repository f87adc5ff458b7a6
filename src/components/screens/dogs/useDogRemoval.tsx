import { StackActions, useNavigation } from '@react-navigation/native';
import { offeringBackup } from '@/components/shared/useBackup';
import { Button } from '@/components/ui/Button';
import { ask } from '@/components/ui/dialogs';
import { confirmDiscard } from '@/components/ui/FormScreen';
import { toast } from '@/components/ui/Toast';
import { useTask } from '@/components/ui/useTask';
import { deleteDog } from '@/services/journal/dogs';
import type { Dog } from '@/utils/model/records';

const askDelete = ({ name, archivedOn }: Dog) =>
  ask<'archive' | 'delete' | 'backUp'>(
    {
      title: `Delete ${name}?`,
      message: `All of this dog’s records and reminders go too. This can’t be undone.${
        archivedOn ? '' : ' Archiving ends the reminders and keeps the records.'
      }`,
    },
    (answer) => (
      <>
        {!archivedOn && <Button label="Archive instead" onPress={() => answer('archive')} />}
        <Button kind="soft" label="Back up first" onPress={() => answer('backUp')} />
        <Button
          kind={archivedOn ? 'filled' : 'soft'}
          label="Delete"
          onPress={() => answer('delete')}
        />
      </>
    ),
  );

/** Archive and Delete, from a dog's form. While `busy`, it asks about unsaved edits itself. */
export function useDogRemoval(edited: boolean) {
  const navigation = useNavigation();
  const { run, busy } = useTask();

  const archive = (dog: Dog) =>
    navigation.dispatch(StackActions.replace('ArchiveDog', { dogId: dog.id }));

  const remove = (dog: Dog) =>
    run(async () => {
      const choice = await offeringBackup(() => askDelete(dog));
      if (choice === 'archive' && (!edited || (await confirmDiscard()))) archive(dog);
      if (choice !== 'delete') return;
      await deleteDog(dog.id);
      toast('Deleted');
      navigation.dispatch(StackActions.popToTop());
    }, 'Nothing was changed.');

  return { archive, remove, busy };
}
