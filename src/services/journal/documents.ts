import type { DayRange } from '../../utils/dates';
import { vaccinationCard } from '../../utils/documents/vaccinationCard';
import { visitSummary } from '../../utils/documents/visitSummary';
import type { Dog, Settings } from '../../utils/records';
import { selectSeries } from './series';
import { selectCheckInReport } from './checkIns';
import { currentDay } from '../device/clock';
import { read, type Db } from '../database/connection';
import { entryTables, within, WITHIN } from '../database/tables';
import { selectPhoto } from './dogs';
import { selectWalkTotals } from './walks';
import { selectWeights } from './weights';

const selectLatestCare = async (db: Db, dogId: string) =>
  (await selectSeries(db, dogId, currentDay())).map(({ latest }) => latest);

const selectSubject = async (db: Db, dog: Dog) => ({
  dog,
  photo: await selectPhoto(db, dog.id),
  today: currentDay(),
});

export const makeVaccinationCard = (dog: Dog) =>
  read(async (db) => {
    const latest = await selectLatestCare(db, dog.id);
    const vaccines = await entryTables.careRecords.select(
      db,
      "WHERE dogId = ? AND type = 'vaccine' ORDER BY position DESC",
      dog.id,
    );
    return vaccinationCard(await selectSubject(db, dog), latest, vaccines);
  });

export const makeVisitSummary = (dog: Dog, range: DayRange, settings: Settings) =>
  read(async (db) => {
    const visit = {
      range,
      latest: await selectLatestCare(db, dog.id),
      care: await entryTables.careRecords.select(
        db,
        `${WITHIN} ORDER BY position DESC`,
        ...within(dog.id, range),
      ),
      weights: await selectWeights(db, dog.id, range),
      ...(await selectCheckInReport(db, dog.id, range)),
      walks: await selectWalkTotals(db, dog.id, range),
    };
    return visitSummary(await selectSubject(db, dog), visit, settings);
  });
