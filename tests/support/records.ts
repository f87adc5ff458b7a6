import { createHash, randomUUID } from 'node:crypto';
import { withNextDue } from '@/utils/care/intervals';
import { doseOf } from '@/utils/prescriptions/medicine';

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

const CREATED = '2020-01-01T00:00:00.000Z';

/**
 * `what` is a care type or a vaccine's subtype, and 'medication' is a single dose. A `nextDue` or a
 * `repeat` given here is the owner's own.
 */
export function aCare(dog, what, dateGiven, fields = {}) {
  const isVaccine = /^(rabies|dhpp|bordetella|leptospirosis|lyme|influenza|other)/.test(what);
  const record = {
    id: randomUUID(),
    dogId: dog.id,
    type: isVaccine ? 'vaccine' : what,
    subtype: isVaccine ? what : null,
    product: null,
    dateGiven,
    timeGiven: null,
    dose: null,
    lot: null,
    clinic: null,
    notes: '',
    inCourse: null,
    repeat: null,
    nextDue: null,
    nextDueOverridden: 'nextDue' in fields,
    prescriptionId: null,
    answers: null,
    createdAt: CREATED,
    ...fields,
  };
  return withNextDue(record, { birthDate: dog.birthDate, firstDay: null });
}

/** Marks on the series of `record`. */
export const marksOn = ({ dogId, type, subtype, product }, marks) => ({
  dogId,
  type,
  subtype,
  product: subtype === 'other' ? product : null,
  moved: null,
  stoppedAfter: null,
  ...marks,
});

export const stoppedAt = (record) => marksOn(record, { stoppedAfter: record.dateGiven });

/** A step at set times. `amounts` is like { '08:00': '8 units', '20:00': '6 units' }. */
export const atTimes = (amounts, fields = {}) => ({
  kind: 'times',
  everyDays: 1,
  weekdays: null,
  times: Object.entries(amounts).map(([time, amount]) => ({ time, amount })),
  start: null,
  end: null,
  ...fields,
});

export const atIntervals = (repeat, amount, fields = {}) => ({
  kind: 'interval',
  repeat,
  amount,
  moved: null,
  start: null,
  end: null,
  ...fields,
});

export const asNeeded = (amount, fields = {}) => ({
  kind: 'asNeeded',
  amount,
  start: null,
  end: null,
  ...fields,
});

/** `start` is a day, or a day and a time, for the first of `steps`. */
export const aPrescription = (dog, name, start, steps, fields = {}) => ({
  id: randomUUID(),
  dogId: dog.id,
  name,
  instructions: null,
  steps: steps.map((step, index) =>
    index ? step : { ...step, start: `${start}T00:00`.slice(0, 16) },
  ),
  state: 'reminding',
  finishedOn: null,
  pause: null,
  skipped: [],
  amountsToCheck: false,
  ...fields,
});

/** A dose given at `moment`, a day or a day and a time. By default it answers just that, with the first step's amount. */
export function aDose(prescription, moment, fields = {}) {
  const [dateGiven, timeGiven = null] = moment.split('T');
  const [step] = prescription.steps;
  const answers = { times: moment, interval: dateGiven }[step?.kind] ?? null;
  const timeDue = (fields.answers ?? moment).slice(11);
  const amount = (step?.times?.find(({ time }) => time === timeDue) ?? step)?.amount ?? null;
  const given = { id: randomUUID(), createdAt: CREATED, dateGiven, timeGiven };
  return { ...doseOf(prescription, given, { amount, answers }), ...fields };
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
export const aBackup = ({ dogs = [], settings = {}, photos = [], ...lists } = {}) => ({
  format: 'dog-journal-backup',
  schemaVersion: 4,
  exportedAt: '2026-12-20T12:00:00.000Z',
  dogs: dogs.map(({ photoBase64, ...dog }) => dog),
  photos: [
    ...dogs.flatMap((dog) => (dog.photoBase64 ? aPhoto(dog, dog.photoBase64) : [])),
    ...photos,
  ],
  prescriptions: [],
  careRecords: [],
  marks: [],
  weights: [],
  checkIns: [],
  walks: [],
  settings: { ...SETTINGS, ...settings },
  ...lists,
});

/** A backup without the moment it was made. */
export const contentsOf = (backup) => ({ ...backup, exportedAt: null });
