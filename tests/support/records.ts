import { randomUUID } from 'node:crypto';
import { schedule } from '../../src/utils/schedule';

export const SETTINGS = { weightUnit: 'kg', distanceUnit: 'km', leadDays: 3, reminderHour: 9 };

export const aDog = (fields = {}) => ({
  id: randomUUID(),
  name: 'Biscuit',
  breedId: 'beagle',
  sex: 'female',
  birthDate: null,
  neutered: false,
  microchip: null,
  createdAt: '2020-01-01T00:00:00.000Z',
  ...fields,
});

/** `what` is a care type or a vaccine's subtype. A `repeat` or `nextDue` given here is the owner's own. */
export function aCare(dog, what, dateGiven, fields = {}) {
  const isVaccine = /^(rabies|dhpp|bordetella|leptospirosis|lyme|other)/.test(what);
  const record = {
    id: randomUUID(),
    dogId: dog.id,
    type: isVaccine ? 'vaccine' : what,
    subtype: isVaccine ? what : null,
    dateGiven,
    product: null,
    dose: null,
    lot: null,
    clinic: null,
    notes: '',
    repeat: null,
    repeatOverridden: 'repeat' in fields,
    nextDue: null,
    nextDueOverridden: 'nextDue' in fields,
    createdAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  };
  return schedule(record, { birthDate: dog.birthDate, firstDose: null });
}

export const every = (count, unit) => ({ every: count, unit });

const anEntry = (dog, fields) => ({ id: randomUUID(), dogId: dog.id, ...fields });

export const aWeight = (dog, date, kg, fields = {}) => anEntry(dog, { date, kg, ...fields });

export const aCheckIn = (dog, date, fields = {}) =>
  anEntry(dog, { date, appetite: 3, energy: 3, stool: 'normal', note: null, ...fields });

export const aWalk = (dog, startedAt, fields = {}) =>
  anEntry(dog, { startedAt, durationMin: 30, distanceKm: null, notes: null, ...fields });

export const aBackup = ({ dogs = [], settings = {}, ...lists } = {}) => ({
  format: 'dog-journal-backup',
  schemaVersion: 1,
  exportedAt: '2026-12-20T12:00:00.000Z',
  dogs: dogs.map((dog) => ({ photoBase64: null, ...dog })),
  careRecords: [],
  weights: [],
  checkIns: [],
  walks: [],
  settings: { ...SETTINGS, ...settings },
  ...lists,
});

/** A backup without the moment it was made. */
export const contentsOf = (backup) => ({ ...backup, exportedAt: null });
