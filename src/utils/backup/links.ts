import { formatDay } from '../basics/dates';
import { Refusal } from '../basics/refusal';
import { seriesId, type CareKind } from '../model/careKind';
import { placeOf } from './faults';
import type { Fields, ListName } from './format';

export const seriesOf = (record: Fields) => seriesId(record as CareKind & { dogId: string });

/** Checks how a file's records refer to each other, in whatever order its lists come. */
export function createLinkCheck(hasPlans: boolean) {
  const ids = new Set<unknown>();
  const dogs = new Set<unknown>();
  // These three remember the first place that names each dog or series.
  const owners = new Map<unknown, { dogId: unknown; place: string; checkInDays: Set<string> }>();
  const given = new Map<string, string>();
  const planned = new Map<string, string>();

  function add(list: ListName, record: Fields, index: number): void {
    const place = () => placeOf(list, index);
    if ('id' in record && list !== 'photos') {
      if (ids.has(record.id)) throw new Refusal(`The id of ${place()} is used twice.`);
      ids.add(record.id);
    }
    if (list === 'dogs') return void dogs.add(record.id);

    let owner = owners.get(record.dogId);
    if (!owner) {
      owner = { dogId: record.dogId, place: place(), checkInDays: new Set() };
      owners.set(record.dogId, owner);
    }
    record.dogId = owner.dogId; // One copy of the text serves all of a dog's records.

    if (list === 'checkIns') {
      const day = String(record.date);
      if (owner.checkInDays.has(day)) {
        throw new Refusal(`One dog has two check-ins on ${formatDay(day)}.`);
      }
      owner.checkInDays.add(day);
    } else if (list === 'plans') {
      const series = seriesOf(record);
      const earlier = planned.get(series);
      if (earlier) throw new Refusal(`The same care has both ${earlier} and ${place()}.`);
      planned.set(series, place());
    } else if (list === 'careRecords' && hasPlans) {
      const series = seriesOf(record);
      if (!given.has(series)) given.set(series, place());
    }
  }

  function finish(): void {
    for (const { dogId, place } of owners.values()) {
      if (!dogs.has(dogId)) throw new Refusal(`The dog of ${place} is not in the file.`);
    }
    for (const [series, place] of given) {
      if (!planned.has(series)) throw new Refusal(`There is no care plan for ${place}.`);
    }
    for (const [series, place] of planned) {
      if (!given.has(series)) throw new Refusal(`There is no care record for ${place}.`);
    }
  }

  return { add, finish };
}
