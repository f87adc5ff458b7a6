import { formatDay, toDay } from '../../../utils/basics/dates';
import { useBackupState } from '../../shared/useBackupState';
import { Text } from '../../ui/Text';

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
