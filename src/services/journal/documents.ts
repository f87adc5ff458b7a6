import { CHECK_INS_ON_PAGE_ONE, PHOTOS_IN_SUMMARY } from '../../config/limits';
import type { DayRange } from '../../utils/basics/dates';
import { certifiedDoses, vaccinationCard } from '../../utils/documents/vaccinationCard';
import { visitSummary } from '../../utils/documents/visitSummary';
import type { Dog, Settings } from '../../utils/model/records';
import { read, type Db } from '../database/connection';
import { entryTables, within, WITHIN } from '../database/tables';
import { currentDay } from '../device/clock';
import { usesHour12 } from '../device/region';
import { selectPhotoPages, selectPortrait } from './documentPhotos';
import { selectSeries } from './series';
import { selectWalksByDistance } from './walks';
import { selectWeights } from './weights';

const { careRecords, checkIns, weights } = entryTables;
const NEWEST_FIRST = 'ORDER BY position DESC';
const OF_NOTE = "(appetite = 1 OR energy = 1 OR stool = 'diarrhea' OR note <> '')";

const selectSubject = async (db: Db, dog: Dog) => ({
  dog,
  photo: await selectPortrait(db, dog.id),
  today: currentDay(),
});

export const makeVaccinationCard = (dog: Dog, withPhotos = true) =>
  read(async (db) => {
    const subject = await selectSubject(db, dog);
    const series = await selectSeries(db, dog.id, subject.today);
    const vaccines = await careRecords.select(
      db,
      `WHERE dogId = ? AND type = 'vaccine' ${NEWEST_FIRST}`,
      dog.id,
    );
    const photos = await selectPhotoPages(db, withPhotos ? certifiedDoses(series, vaccines) : []);
    return vaccinationCard(subject, series, vaccines, photos);
  });

export const makeVisitSummary = (
  dog: Dog,
  range: DayRange,
  settings: Settings,
  withPhotos = true,
) =>
  read(async (db) => {
    const subject = await selectSubject(db, dog);
    const present = {
      series: await selectSeries(db, dog.id, subject.today),
      weights: await weights.select(db, `WHERE dogId = ? ${NEWEST_FIRST} LIMIT 2`, dog.id),
      checkInsOfNote: await checkIns.select(
        db,
        `WHERE dogId = ? AND ${OF_NOTE} ${NEWEST_FIRST} LIMIT ?`,
        dog.id,
        CHECK_INS_ON_PAGE_ONE,
      ),
    };
    const inRange = within(dog.id, range);
    const care = await careRecords.select(db, `${WITHIN} ORDER BY position`, ...inRange);
    const history = {
      range,
      care,
      photos: await selectPhotoPages(db, withPhotos ? [...care].reverse() : [], PHOTOS_IN_SUMMARY),
      weights: await selectWeights(db, dog.id, range),
      checkIns: await checkIns.select(db, `${WITHIN} ${NEWEST_FIRST}`, ...inRange),
      walks: await selectWalksByDistance(db, dog.id, range),
    };
    return visitSummary(subject, present, history, { ...settings, hour12: usesHour12() });
  });
