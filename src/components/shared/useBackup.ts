import { backUp } from '../../services/backup/backup';
import { tell, withProgress } from '../ui/dialogs';
import { explain } from '../ui/failures';
import { useTask } from '../ui/useTask';

// A whole backup gets no message: the share sheet does not say whether the file was kept.
const makeBackup = () =>
  withProgress('Preparing the backup', backUp).then(
    (missing) => missing && tell('Part of the journal is missing', missing),
    (error: unknown) => tell('The backup couldn’t be made', explain(error)),
  );

/** Asks a question that offers "Back up first", and asks it again after that backup. */
export async function offeringBackup<T>(question: () => Promise<T | 'backUp'>): Promise<T> {
  const answer = await question();
  if (answer !== 'backUp') return answer;
  await makeBackup();
  return offeringBackup(question);
}

/** What a press on Backup does. */
export function useBackup() {
  const task = useTask();
  return () => task.run(makeBackup);
}
