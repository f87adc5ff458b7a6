import { confirm, tell, withProgress } from '@/components/ui/dialogs';
import { explain } from '@/components/ui/tasks';
import { backUp, noteBackup } from '@/services/backup/backup';

// The share sheet closes alike whether the file was kept or not.
const WAS_IT_SAVED = {
  title: 'Was the backup saved?',
  message: 'It counts only if you saved or sent the file.',
  cancel: 'No',
};

export async function makeBackup() {
  try {
    const { missing, exportedAt } = await withProgress('Preparing the backup', backUp);
    if (missing) await tell('Part of the journal is missing', missing);
    else if (await confirm(WAS_IT_SAVED, 'Yes, it is saved')) await noteBackup(exportedAt);
  } catch (error) {
    await tell('The backup couldn’t be made', explain(error));
  }
}

/** Asks a question that offers "Back up first", and asks it again after that backup. */
export async function offeringBackup<T>(question: () => Promise<T | 'backUp'>): Promise<T> {
  const answer = await question();
  if (answer !== 'backUp') return answer;
  await makeBackup();
  return offeringBackup(question);
}
