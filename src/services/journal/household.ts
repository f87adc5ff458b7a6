import { ENTRY_KINDS } from '@/config/choices';
import type { Change } from '@/services/changes';
import { read, write } from '@/services/database/connection';
import { evenWhenFull, giveSpaceBack, type ShowProgress } from '@/services/database/space';
import { dogsTable, photosTable, settingsTable, type Db } from '@/services/database/tables';
import { phoneRegion } from '@/services/device/region';
import type { Progress } from '@/utils/backup/read';
import { keysOf } from '@/utils/basics/collections';
import { defaultSettings, type Dog, type Settings } from '@/utils/model/records';
import { putPortrait, selectPhotoLabels } from './photos';
import { resumePrescriptions } from './prescriptions';
import { suggestDatesAgain } from './series';

/** What every screen needs. There are no settings until onboarding is done. */
export async function selectHousehold(db: Db) {
  const [[settings = null], dogs] = await Promise.all([
    settingsTable.select(db, ''),
    dogsTable.select(db, 'ORDER BY seq'),
  ]);
  return { settings, dogs };
}

export const readHousehold = () => read(selectHousehold);

/**
 * `photo` is a JPEG in base64, null to remove the photo, or undefined to leave it. Resolves to whether
 * a new birth date moved a reminder.
 */
export function saveDog(dog: Dog, photo?: string | null) {
  const changes: Change[] = photo === undefined ? [] : ['photos'];
  return write(['dogs', 'careRecords', ...changes], async (db) => {
    const before = await dogsTable.get(db, dog.id);
    await dogsTable.save(db, dog);
    if (photo !== undefined) await putPortrait(db, dog.id, photo);
    if (before?.archivedOn && !dog.archivedOn)
      await resumePrescriptions(db, dog.id, before.archivedOn);
    return !!before && before.birthDate !== dog.birthDate && suggestDatesAgain(db, dog.id);
  });
}

/** The foreign keys take the dog's entries with it. */
export const deleteDog = (id: string, progress?: Progress) =>
  write(['dogs', 'photos', ...keysOf(ENTRY_KINDS)], async (db) => {
    const photos = (await selectPhotoLabels(db)).filter(({ dogId }) => dogId === id);
    const bytes = photos.reduce((sum, { size }) => sum + size, 0);
    await evenWhenFull(db, bytes, async () => {
      // SQLite keeps in memory all that one statement overwrites.
      for (const [index, photo] of photos.entries()) {
        await photosTable.remove(db, photo.id);
        progress?.(index / photos.length);
      }
      await dogsTable.remove(db, id);
    });
  });

/** For after a launch. What can't be done now is tried again at the next. */
export const tidyJournal = (showProgress: ShowProgress) =>
  giveSpaceBack(showProgress).catch(() => {});

/** Changes the settings named. Those never stored start from the defaults of the phone's region. */
export const saveSettings = (change: Partial<Settings>) =>
  write(['settings'], async (db) => {
    const [settings = defaultSettings(phoneRegion())] = await settingsTable.select(db, '');
    await settingsTable.save(db, { ...settings, ...change });
  });
