// Backups as release 0.2.0 wrote them. Today’s builders serve for records, since new fields are ignored.
import { backupV1 } from './version1';

/** The plan of the series that `record` is in. */
export const aPlanV2 = ({ dogId, type, subtype, product }, fields = {}) => ({
  dogId,
  type,
  subtype,
  product,
  repeat: null,
  movedTo: null,
  movedOn: null,
  stopped: false,
  rhythm: null,
  times: [],
  lastDay: null,
  finished: type === 'medication' ? false : null,
  ...fields,
});

export function backupV2(dog, careRecords, plans) {
  const older = backupV1({ ...dog, photoBase64: null, photoSha256: null }, careRecords);
  return { ...older, schemaVersion: 2, settings: { ...older.settings, missedCare: 'once' }, plans };
}
