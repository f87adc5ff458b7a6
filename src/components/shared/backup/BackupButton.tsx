import { Button } from '@/components/ui/Button';
import { useTask } from '@/components/ui/tasks';
import { makeBackup } from './makeBackup';

export function BackupButton({ kind }: { kind?: 'filled' }) {
  const task = useTask();
  return <Button kind={kind} label="Backup" icon="share" onPress={() => task.run(makeBackup)} />;
}
