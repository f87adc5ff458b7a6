import { readBackupState } from '@/services/backup/backup';
import { useScreenQuery } from './useQuery';

const CHANGES = ['settings', 'clock'] as const;

export const useBackupState = () => useScreenQuery(readBackupState, CHANGES).data;
