// Backups as release 0.1.0 wrote them.
import { randomUUID } from 'node:crypto';
import { aCare } from './records';

/** `what` is as for `aCare`. A `repeat` or a `nextDue` is the owner's own. It has no date unless given one. */
export function aCareV1(dog, what, dateGiven, fields = {}) {
  const { type, subtype, createdAt } = aCare(dog, what, dateGiven);
  return {
    id: randomUUID(),
    dogId: dog.id,
    type,
    subtype,
    dateGiven,
    repeatOverridden: 'repeat' in fields,
    nextDueOverridden: 'nextDue' in fields,
    createdAt,
    ...fields,
  };
}

export const backupV1 = (dog, careRecords) => ({
  format: 'dog-journal-backup',
  schemaVersion: 1,
  exportedAt: dog.createdAt,
  settings: { weightUnit: 'kg', distanceUnit: 'km', leadDays: 3, reminderHour: 9 },
  dogs: [dog],
  careRecords,
  weights: [],
  checkIns: [],
  walks: [],
});
