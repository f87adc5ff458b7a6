import { openEarly } from '@/services/database/connection';
import { clearLeftovers } from '@/services/device/files';
import { showWhileOpen } from '@/services/device/notifications';
import { followTimeZone } from '@/services/device/timeZone';

/**
 * What is done once for each launch. It is outside React, which Android mounts again when it recreates
 * the activity, as it can behind a share sheet. Returns the way to stop.
 */
export function beginLaunch(): () => void {
  openEarly();
  showWhileOpen();
  // What can't be deleted now is tried again at the next launch.
  void clearLeftovers().catch(() => {});
  return followTimeZone();
}
