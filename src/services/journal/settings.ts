import { write } from '@/services/database/connection';
import { settingsTable } from '@/services/database/tables';
import { phoneRegion } from '@/services/device/region';
import { defaultSettings } from '@/utils/model/defaultSettings';
import type { Settings } from '@/utils/model/records';

/** Changes the settings named. Those never stored start from the defaults of the phone's region. */
export const saveSettings = (change: Partial<Settings>) =>
  write(['settings'], async (db) => {
    const [settings = defaultSettings(phoneRegion())] = await settingsTable.select(db, '');
    await settingsTable.save(db, { ...settings, ...change });
  });
