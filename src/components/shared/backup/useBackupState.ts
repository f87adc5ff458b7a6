import { useScreenQuery } from '@/components/shared/journal/useQuery';
import { readBackupState } from '@/services/backup/backup';

export const useBackupState = () => useScreenQuery(readBackupState, [], ['settings', 'clock']).data;
