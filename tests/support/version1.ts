// Journals as release 0.1.0 stored them, by its own rules.
import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { toVersion1 } from '../../src/services/database/migrations/version1';
import { dayBetween, daysLater } from './arbitraries';
import { plus } from './careModel';
import { inDatabase } from './journal';

const DEFAULTS = {
  rabies_1yr: [1, 'years'],
  rabies_3yr: [3, 'years'],
  dhpp: [1, 'years'],
  leptospirosis: [1, 'years'],
  other: null,
  deworming: [3, 'months'],
  heartworm_dose: [1, 'months'],
  grooming: null,
  medication: null,
};

export const seriesKeyV1 = ({ type, subtype, product }) =>
  [
    type,
    subtype?.replace(/_\dyr/, ''),
    (type === 'medication' || subtype === 'other') && product.toLowerCase(),
  ]
    .filter(Boolean)
    .join(':');

/** `own` is the owner's interval, or null for none. `dueIn` is their date in days, or null once cleared. */
export function journalV1(birthDate, doses) {
  const dog = {
    id: randomUUID(),
    name: 'Biscuit',
    breedId: null,
    sex: 'female',
    birthDate,
    neutered: false,
    microchip: null,
    createdAt: '2020-01-01T00:00:00.000Z',
  };
  const careRecords = doses.map(({ what, product = 'Brand', dateGiven, own, dueIn }) => {
    const under = (...age) => birthDate && dateGiven < plus(birthDate, age);
    const isFirst = doses.every((other) => other.what !== what || other.dateGiven >= dateGiven);
    const puppy =
      (((what === 'dhpp' && under(16, 'weeks')) ||
        (what === 'leptospirosis' && isFirst && under(12, 'months'))) && [3, 'weeks']) ||
      (what === 'deworming' &&
        ((under(12, 'weeks') && [2, 'weeks']) || (under(6, 'months') && [1, 'months'])));
    const interval = own === undefined ? puppy || DEFAULTS[what] : own;
    const isVaccine = /rabies|dhpp|lepto|other/.test(what);
    return {
      id: randomUUID(),
      dogId: dog.id,
      type: isVaccine ? 'vaccine' : what,
      subtype: isVaccine ? what : null,
      dateGiven,
      product,
      dose: '1 tablet',
      lot: 'A1',
      clinic: null,
      notes: 'Zoë’s',
      repeat: interval && { every: interval[0], unit: interval[1] },
      repeatOverridden: own !== undefined,
      nextDue:
        dueIn === undefined
          ? interval && plus(dateGiven, interval)
          : dueIn && daysLater(dateGiven, dueIn),
      nextDueOverridden: dueIn !== undefined,
      createdAt: dog.createdAt,
    };
  });
  const settings = { weightUnit: 'kg', distanceUnit: 'km', leadDays: 3, reminderHour: 9 };
  const head = { format: 'dog-journal-backup', schemaVersion: 1, exportedAt: dog.createdAt };
  return { ...head, settings, dogs: [dog], careRecords, weights: [], checkIns: [], walks: [] };
}

const unset = fc.constant(undefined);

export const anyJournalV1 = fc
  .tuple(
    fc.option(dayBetween('2025-01-01', '2026-06-01')),
    fc.array(
      fc.record({
        what: fc.constantFrom(...Object.keys(DEFAULTS), 'medication'),
        product: fc.constantFrom('Apoquel', 'APOQUEL', 'Épi-Otic'),
        dateGiven: dayBetween('2026-06-01', '2027-01-05'),
        own: fc.oneof(unset, fc.constantFrom(null, [1, 'days'], [4, 'weeks'], [2, 'years'])),
        dueIn: fc.oneof(unset, unset, fc.constantFrom(null, 10, 400)),
      }),
      { maxLength: 25, size: 'max' },
    ),
  )
  .map(([birthDate, doses]) => journalV1(birthDate, doses));

/** Writes a journal's settings, dogs and care as a version 1 database. */
export const writeDatabaseV1 = ({ settings, dogs, careRecords }) =>
  inDatabase((db) => {
    toVersion1({ execAsync: (sql) => db.exec(`BEGIN; ${sql}`) });
    const column = (value) =>
      typeof value === 'boolean' ? +value : value?.unit ? JSON.stringify(value) : value;
    const insert = (table) => (row) =>
      db
        .prepare(
          `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map(() => '?')})`,
        )
        .run(Object.values(row).map(column));
    insert('settings')({ id: 1, ...settings });
    dogs.forEach(insert('dogs'));
    careRecords
      .map((record) => ({ ...record, seriesKey: seriesKeyV1(record) }))
      .forEach(insert('careRecords'));
    db.exec('PRAGMA user_version = 1; COMMIT');
  });
