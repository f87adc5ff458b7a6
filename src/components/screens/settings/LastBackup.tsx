import { useBackupState } from '@/components/shared/useBackupState';
import { Text } from '@/components/ui/Text';
import { formatDay, toDay } from '@/utils/basics/dates';

export function LastBackup() {
  const state = useBackupState();
  if (!state) return null;
  return (
    <Text type="strong">
      {state.madeAt
        ? `Last backup made ${formatDay(toDay(new Date(state.madeAt)))}`
        : 'No backup on record'}
    </Text>
  );
}
