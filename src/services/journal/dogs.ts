import { ENTRY_KINDS } from '../../config/choices';
import { keysOf } from '../../utils/basics/choices';
import { type Dog } from '../../utils/model/records';
import { read, write, type Db } from '../database/connection';
import { dogsTable } from '../database/tables';
import { putPortrait } from './photos';
import { suggestDatesAgain } from './series';
import { selectSettings } from './settings';

export const selectDogs = (db: Db) => dogsTable.select(db, 'ORDER BY seq');

/** What every screen needs. */
export const readHousehold = () =>
  read(async (db) => ({ settings: await selectSettings(db), dogs: await selectDogs(db) }));

/** `photo` is a JPEG in base64, null to remove the photo, or undefined to leave it. */
export const saveDog = (dog: Dog, photo?: string | null) =>
  write(
    photo === undefined ? ['dogs', 'careRecords'] : ['dogs', 'careRecords', 'photos'],
    async (db) => {
      const [before] = await dogsTable.select(db, 'WHERE id = ?', dog.id);
      await dogsTable.save(db, dog);
      if (photo !== undefined) await putPortrait(db, dog.id, photo);
      if (before && before.birthDate !== dog.birthDate) await suggestDatesAgain(db, dog.id);
    },
  );

/** The foreign keys take the dog's photo and entries with it. */
export const deleteDog = (id: string) =>
  write(['dogs', 'photos', ...keysOf(ENTRY_KINDS)], (db) =>
    db.runAsync('DELETE FROM dogs WHERE id = ?', [id]),
  );
