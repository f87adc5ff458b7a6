import { Button } from '@/components/ui/Button';
import { useBackup } from './useBackup';

export function BackupButton({ kind }: { kind?: 'soft' }) {
  return <Button kind={kind} label="Backup" icon="share" onPress={useBackup()} />;
}
