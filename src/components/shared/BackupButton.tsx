import { backUp } from '../../services/journal/backup';
import { explain } from '../ui/failures';
import { Button } from '../ui/Button';
import { tell, withProgress } from '../ui/dialogs';
import { useTask } from '../ui/useTask';

// Success gets no message: the share sheet does not say whether the file was kept.
const makeBackup = () =>
  withProgress('Preparing the backup', backUp).catch((error: unknown) =>
    tell('The backup couldn’t be made', explain(error)),
  );

export function BackupButton() {
  const task = useTask();
  return <Button label="Backup" icon="share" onPress={() => task.run(makeBackup)} />;
}
