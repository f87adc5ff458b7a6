import type { Settings } from '../../utils/model/records';
import { defaultSettings } from '../../utils/model/defaultSettings';
import { write, type Db } from '../database/connection';
import { settingsTable } from '../database/tables';
import { phoneRegion } from '../device/region';

/** Null until onboarding is done, which is when the row is first written. */
export const selectSettings = async (db: Db) => (await settingsTable.select(db, ''))[0] ?? null;

/** Changes the settings named. Those never stored start from the defaults of the phone's region. */
export const saveSettings = (change: Partial<Settings>) =>
  write(['settings'], async (db) => {
    const settings = (await selectSettings(db)) ?? defaultSettings(phoneRegion());
    await settingsTable.save(db, { ...settings, ...change });
  });
