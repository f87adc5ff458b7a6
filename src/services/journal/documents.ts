import { DAYS_AHEAD, PAGE_ONE, PHOTOS_IN_SUMMARY } from '@/config/limits';
import { read } from '@/services/database/connection';
import type { Db } from '@/services/database/statements';
import { entryTables, WITHIN, within } from '@/services/database/tables';
import { currentTime } from '@/services/device/clock';
import { usesHour12 } from '@/services/device/region';
import { addDays, type DayRange } from '@/utils/basics/dates';
import type { CheckInHistory } from '@/utils/documents/checkIns';
import type { Present } from '@/utils/documents/firstPage';
import type { Subject } from '@/utils/documents/page';
import type { LikeCare } from '@/utils/documents/runs';
import { certifiedDoses, vaccinationCard } from '@/utils/documents/vaccinationCard';
import { visitSummary, type WalkGroup } from '@/utils/documents/visitSummary';
import { lastLikelyDay } from '@/utils/model/doseOrder';
import type { Dog, Settings } from '@/utils/model/records';
import { selectWeights } from './dailyEntries';
import { selectPhotographed, selectPhotoPages, selectPortrait } from './documentPhotos';
import { selectMedicines } from './medicines';
import { selectSeries } from './series';

const selectWalksByDistance = (db: Db, dogId: string, range: DayRange) =>
  db.getAllAsync<WalkGroup>(
    `SELECT distanceKm AS km, count(*) AS count, total(durationMin) AS minutes
     FROM walks ${WITHIN} GROUP BY distanceKm`,
    within(dogId, range),
  );

const { careRecords, checkIns, weights } = entryTables;
const NEWEST_FIRST = 'ORDER BY position DESC';
const LIKENESS = 'product, dose, type, subtype, lot, clinic, notes, prescriptionId';
const OF_NOTE = "(appetite = 1 OR energy = 1 OR stool = 'diarrhea' OR note <> '')";

async function selectSubject(db: Db, dog: Dog): Promise<Subject> {
  const now = currentTime();
  const asOf = dog.archivedOn ? { day: dog.archivedOn, time: '23:59' } : now;
  return { dog, photo: await selectPortrait(db, dog.id), today: now.day, asOf };
}

/** For an archived dog, no dose after its last day is a series' latest. */
async function selectSeriesAsOf(db: Db, { dog: { id, archivedOn }, today }: Subject) {
  if (!archivedOn) return selectSeries(db, [id], today);
  // A series takes doses up to `DAYS_AHEAD` after the day that it is given.
  const series = await selectSeries(db, [id], addDays(archivedOn, -DAYS_AHEAD));
  return series.filter(({ latest }) => latest.dateGiven <= archivedOn);
}

async function selectLikeCare(db: Db, inRange: string[]): Promise<LikeCare[]> {
  const groups = await db.getAllAsync<Omit<LikeCare, 'positions'> & { positions: string }>(
    `SELECT ${LIKENESS}, group_concat(position) AS positions,
       CASE WHEN length(answers) > 10 THEN substr(answers, 12)
         WHEN timeGiven < '12:00' THEN 'am' WHEN timeGiven NOT NULL THEN 'pm' END AS partOfDay
     FROM careRecords ${WITHIN} GROUP BY partOfDay, ${LIKENESS}`,
    inRange,
  );
  return groups.map((group) => ({ ...group, positions: group.positions.split(',') }));
}

async function selectCheckIns(db: Db, inRange: string[]): Promise<CheckInHistory> {
  const all = await db.getFirstAsync<{ days: string | null }>(
    `SELECT group_concat(date) AS days FROM checkIns ${WITHIN}`,
    inRange,
  );
  return {
    days: all?.days?.split(',') ?? [],
    ofNote: await checkIns.select(db, `${WITHIN} AND ${OF_NOTE} ${NEWEST_FIRST}`, ...inRange),
  };
}

async function selectPresent(db: Db, subject: Subject): Promise<Present> {
  const { dog, today, asOf } = subject;
  // What a wrong clock dated ahead is never the latest.
  const to = dog.archivedOn ?? lastLikelyDay(today);
  const lastDays = (count: number) => within(dog.id, { from: addDays(asOf.day, -count), to });
  return {
    series: await selectSeriesAsOf(db, subject),
    medicines: await selectMedicines(db, [dog.id], asOf.day),
    weights: await weights.select(
      db,
      `${WITHIN} ${NEWEST_FIRST} LIMIT 2`,
      ...within(dog.id, { from: '', to }),
    ),
    checkInsOfNote: await checkIns.select(
      db,
      `${WITHIN} AND ${OF_NOTE} ${NEWEST_FIRST} LIMIT ?`,
      ...lastDays(PAGE_ONE.checkInDays),
      PAGE_ONE.checkIns,
    ),
    recentCare: await selectLikeCare(db, lastDays(PAGE_ONE.careDays)),
  };
}

export const makeVaccinationCard = (dog: Dog, withPhotos = true) =>
  read(async (db) => {
    const subject = await selectSubject(db, dog);
    const series = await selectSeriesAsOf(db, subject);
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
    const present = await selectPresent(db, subject);
    const inRange = within(dog.id, range);
    const photographed = withPhotos ? await selectPhotographed(db, inRange) : [];
    const history = {
      range,
      care: await selectLikeCare(db, inRange),
      photos: await selectPhotoPages(db, photographed, PHOTOS_IN_SUMMARY),
      weights: await selectWeights(db, dog.id, range),
      checkIns: await selectCheckIns(db, inRange),
      walks: await selectWalksByDistance(db, dog.id, range),
    };
    return visitSummary(subject, present, history, { ...settings, hour12: usesHour12() });
  });
