import { Button } from '../../ui/Button';
import { usePermission } from '../../shared/usePermission';

export function SystemSettingsLink() {
  const { permission, openSettings } = usePermission();
  if (permission === 'unavailable') return null;
  return <Button kind="plain" label="Open system settings" onPress={openSettings} />;
}
