import { createHash, randomUUID } from 'node:crypto';
import { blankPlan, laterDose, recentDays, toSeries } from '../../src/utils/care/series';
import { schedule } from '../../src/utils/care/intervals';
import { seriesKey } from '../../src/utils/model/careKind';

export const SETTINGS = {
  weightUnit: 'kg',
  distanceUnit: 'km',
  leadDays: 3,
  reminderHour: 9,
  missedCare: 'once',
};

export const aDog = (fields = {}) => ({
  id: randomUUID(),
  name: 'Biscuit',
  breedId: 'beagle',
  breedName: null,
  sex: 'female',
  birthDate: null,
  birthEstimated: false,
  neutered: false,
  microchip: null,
  allergies: null,
  contacts: null,
  archivedOn: null,
  createdAt: '2020-01-01T00:00:00.000Z',
  ...fields,
});

const plansById = new Map();

/** A plan for the series of `record`. A medication's is current, and given as its interval or times say. */
export function aPlan(record, fields = {}) {
  const rhythm = fields.times ? 'daily' : fields.repeat ? 'interval' : null;
  const medication = record.type === 'medication' &&
    (rhythm || fields.rhythm) && { rhythm, finished: false };
  return { ...blankPlan(record), ...medication, ...fields };
}

/**
 * `what` is a care type or a vaccine's subtype. A `nextDue` given here is the owner's own. A `repeat`,
 * and the fields under `plan`, go to the series' plan if this is its latest record.
 */
export function aCare(dog, what, dateGiven, { repeat = null, plan = {}, ...fields } = {}) {
  const isVaccine = /^(rabies|dhpp|bordetella|leptospirosis|lyme|influenza|other)/.test(what);
  const record = {
    id: randomUUID(),
    dogId: dog.id,
    type: isVaccine ? 'vaccine' : what,
    subtype: isVaccine ? what : null,
    dateGiven,
    timeGiven: null,
    product: null,
    dose: null,
    lot: null,
    clinic: null,
    notes: '',
    inCourse: null,
    nextDue: null,
    nextDueOverridden: 'nextDue' in fields,
    createdAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  };
  plansById.set(record.id, aPlan(record, { repeat, stopped: fields.nextDue === null, ...plan }));
  return schedule(record, { repeat }, { birthDate: dog.birthDate, firstDay: null });
}

/** The plan that a record was made with. */
export const planOf = (record) => plansById.get(record.id) ?? aPlan(record);

/** The series of which `record` is the only dose. */
export const seriesOf = (record, today) =>
  toSeries(
    { key: seriesKey(record), plan: planOf(record), firstDay: record.dateGiven },
    [record],
    recentDays(today),
  );

/** One plan for each series of `records`: that in `plans`, or else its latest record's. */
export function plansFor(records, plans = []) {
  const idOf = (care) => `${care.dogId} ${seriesKey(care)}`;
  const latest = new Map();
  for (const record of records)
    latest.set(idOf(record), laterDose(latest.get(idOf(record)) ?? record, record));
  const given = new Map(plans.map((plan) => [idOf(plan), plan]));
  return [...latest].map(([id, record]) => given.get(id) ?? planOf(record));
}

export const every = (count, unit) => ({ every: count, unit });

const anEntry = (dog, fields) => ({ id: randomUUID(), dogId: dog.id, ...fields });

export const aWeight = (dog, date, kg, fields = {}) => anEntry(dog, { date, kg, ...fields });

export const aCheckIn = (dog, date, fields = {}) =>
  anEntry(dog, { date, appetite: 3, energy: 3, stool: 'normal', note: null, ...fields });

export const aWalk = (dog, startedAt, fields = {}) =>
  anEntry(dog, { startedAt, durationMin: 30, distanceKm: null, notes: null, ...fields });

/** The dog's portrait, or with a `record`, a photo of its papers. */
export const aPhoto = (dog, base64, record = null) => ({
  id: record ? randomUUID() : dog.id,
  dogId: dog.id,
  recordId: record?.id ?? null,
  digest: createHash('sha256').update(base64).digest('hex'),
  base64,
});

/** A dog's `photoBase64` becomes its portrait. */
export const aBackup = ({ dogs = [], settings = {}, photos = [], plans, ...lists } = {}) => ({
  format: 'dog-journal-backup',
  schemaVersion: 3,
  exportedAt: '2026-12-20T12:00:00.000Z',
  dogs: dogs.map(({ photoBase64, ...dog }) => dog),
  photos: [
    ...dogs.flatMap((dog) => (dog.photoBase64 ? aPhoto(dog, dog.photoBase64) : [])),
    ...photos,
  ],
  careRecords: [],
  weights: [],
  checkIns: [],
  walks: [],
  settings: { ...SETTINGS, ...settings },
  ...lists,
  plans: plansFor(lists.careRecords ?? [], plans),
});

/** A backup without the moment it was made. */
export const contentsOf = (backup) => ({ ...backup, exportedAt: null });
