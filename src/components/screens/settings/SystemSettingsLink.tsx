import { usePermission } from '@/components/shared/usePermission';
import { Button } from '@/components/ui/Button';

export function SystemSettingsLink() {
  const { permission, openSettings } = usePermission();
  if (permission === 'unavailable') return null;
  return <Button kind="plain" label="Open system settings" onPress={openSettings} />;
}
