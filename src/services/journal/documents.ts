// What the two documents are made from. Damage to a photo, or to their list, never stops one.
import { DAYS_AHEAD, PAGE_ONE, PHOTOS_IN_SUMMARY, WALK_NOTES_IN_SUMMARY } from '@/config/limits';
import { read } from '@/services/database/connection';
import { unlessDamaged } from '@/services/database/damage';
import { AMONG, entryTables, WITHIN, within, type Db } from '@/services/database/tables';
import { currentTime, usesHour12 } from '@/services/device/clock';
import { addDays, dayOf, earlier, type Day, type DayRange } from '@/utils/basics/dates';
import { endedLately } from '@/utils/documents/firstPage';
import { firstRecentDay, type Subject } from '@/utils/documents/page';
import { choosePhotos, type PhotoPages } from '@/utils/documents/photoPages';
import { certifiedDoses, vaccinationCard } from '@/utils/documents/vaccinationCard';
import { visitSummary } from '@/utils/documents/visitSummary';
import type { WalkGroup, WalkNotes } from '@/utils/documents/walks';
import { lastLikelyDay } from '@/utils/model/care';
import type { Dog, Settings } from '@/utils/model/records';
import { selectWeights } from './dailyEntries';
import { selectJpeg, selectPhotoLabels } from './photos';
import { selectSchedule } from './schedule';
import { selectCare } from './series';

const { careRecords, checkIns, weights } = entryTables;
const NEWEST_FIRST = 'ORDER BY position DESC';

/** What both start from. For an archived dog, no dose after its last day counts. */
async function selectDog(db: Db, dog: Dog) {
  const { id, archivedOn } = dog;
  const now = currentTime();
  const asOf = { ...(archivedOn ? { day: archivedOn, time: '23:59' } : now), hour12: usesHour12() };
  const lastDay = archivedOn ?? lastLikelyDay(now.day);
  // A schedule takes in doses up to `DAYS_AHEAD` after the day that it is given.
  const schedule = await selectSchedule(db, [id], addDays(lastDay, -DAYS_AHEAD));
  if (archivedOn) {
    const asItStood = <T>(one: T) => ({ ...one, misdated: null });
    schedule.series = schedule.series
      .filter(({ latest }) => latest.dateGiven <= lastDay)
      .map(asItStood);
    schedule.medicines = schedule.medicines
      .filter(({ prescription }) => dayOf(prescription.steps[0]?.start ?? '') <= lastDay)
      .map(asItStood);
  }
  const labels = (await selectPhotoLabels(db).catch(unlessDamaged)) ?? [];
  const own = labels.filter(({ dogId }) => dogId === id);
  return { dog, today: now.day, asOf, lastDay, schedule, labels: own };
}

type Known = Awaited<ReturnType<typeof selectDog>>;

async function selectSubject(db: Db, { dog, today, asOf, labels }: Known): Promise<Subject> {
  const portrait = labels.find(({ recordId }) => !recordId);
  const photo = portrait ? await selectJpeg(db, portrait) : null;
  return { dog, photo, today, asOf };
}

async function selectPictures(db: Db, chosen: ReturnType<typeof choosePhotos> | false) {
  const pages: PhotoPages = { sheets: [], leftOut: chosen ? chosen.leftOut : 0 };
  for (const sheet of chosen ? chosen.sheets : [])
    pages.sheets.push({ ...sheet, photo: await selectJpeg(db, sheet.photo) });
  return pages;
}

async function selectCard(db: Db, { dog, schedule, labels }: Known) {
  const vaccines = await selectCare(db, `dogId = ? AND type = 'vaccine' ${NEWEST_FIRST}`, dog.id);
  return { vaccines, photos: choosePhotos(certifiedDoses(schedule.series, vaccines), labels) };
}

/** An archived dog's history ends on its last day. */
const rangeFor = ({ archivedOn }: Dog, { from, to }: DayRange): DayRange =>
  archivedOn ? { from: earlier(from, archivedOn), to: earlier(to, archivedOn) } : { from, to };

async function selectSummaryPhotos(db: Db, { dog, labels }: Known, range: DayRange) {
  const photographed = await careRecords.select(
    db,
    `${WITHIN} AND seq IN (SELECT seq FROM careRecords WHERE ${AMONG}) ${NEWEST_FIRST}`,
    ...within(dog.id, rangeFor(dog, range)),
    JSON.stringify(labels.map(({ recordId }) => recordId)),
  );
  return choosePhotos(photographed, labels, PHOTOS_IN_SUMMARY);
}

async function selectWalkNotes(db: Db, inRange: string[], most: number): Promise<WalkNotes> {
  const latest = await db.getAllAsync<WalkNotes['latest'][number] & { total: number }>(
    `SELECT startedAt, notes, count(*) OVER () AS total FROM walks ${WITHIN} AND notes > '' ${NEWEST_FIRST} LIMIT ?`,
    [...inRange, most],
  );
  return { latest, total: latest[0]?.total ?? 0 };
}

async function selectPresent(db: Db, { dog, asOf, lastDay: to, schedule }: Known) {
  const since = (from: Day) => within(dog.id, { from, to });
  const lastMonth = since(addDays(asOf.day, -PAGE_ONE.checkInDays));
  const ended = endedLately(schedule.medicines, asOf).map(({ prescription }) => prescription.id);
  return {
    ...schedule,
    weights: await weights.select(db, `${WITHIN} ${NEWEST_FIRST} LIMIT 2`, ...since('')),
    checkIns: await checkIns.select(db, `${WITHIN} ${NEWEST_FIRST}`, ...lastMonth),
    notedWalks: await selectWalkNotes(db, since(firstRecentDay(asOf)), PAGE_ONE.notes),
    recentCare: await careRecords.select(
      db,
      `${WITHIN} OR prescriptionId IN (SELECT value FROM json_each(?)) AND dateGiven <= ? ORDER BY position`,
      ...since(firstRecentDay(asOf)),
      JSON.stringify(ended),
      to,
    ),
  };
}

/** The photos of papers that each document will carry, and how many it has no room for. */
export const previewPhotos = (dog: Dog, range: DayRange) =>
  read(async (db) => {
    const known = await selectDog(db, dog);
    return {
      card: (await selectCard(db, known)).photos,
      summary: await selectSummaryPhotos(db, known, range),
    };
  });

export const makeVaccinationCard = (dog: Dog, withPhotos = true) =>
  read(async (db) => {
    const known = await selectDog(db, dog);
    const { vaccines, photos } = await selectCard(db, known);
    const pictures = await selectPictures(db, withPhotos && photos);
    const subject = await selectSubject(db, known);
    return vaccinationCard(subject, known.schedule.series, vaccines, pictures);
  });

export const makeVisitSummary = (
  dog: Dog,
  wanted: DayRange,
  settings: Settings,
  withPhotos = true,
) =>
  read(async (db) => {
    const known = await selectDog(db, dog);
    const range = rangeFor(dog, wanted);
    const inRange = within(dog.id, range);
    const history = {
      range,
      care: await careRecords.selectMany(db, `${WITHIN} ORDER BY position`, ...inRange),
      photos: await selectPictures(db, withPhotos && (await selectSummaryPhotos(db, known, range))),
      weights: await selectWeights(db, dog.id, range),
      checkIns: await checkIns.selectMany(db, `${WITHIN} ${NEWEST_FIRST}`, ...inRange),
      notedWalks: await selectWalkNotes(db, inRange, WALK_NOTES_IN_SUMMARY),
      walks: await db.getAllAsync<WalkGroup>(
        `SELECT distanceKm AS km, count(*) AS count, total(durationMin) AS minutes
         FROM walks ${WITHIN} GROUP BY distanceKm`,
        inRange,
      ),
    };
    const subject = await selectSubject(db, known);
    return visitSummary(subject, await selectPresent(db, known), history, settings);
  });
