import { ENTRY_KINDS } from '@/config/choices';
import type { Fields, List } from '@/utils/model/lists';

/** The id of a record's row. */
export const idOf = (list: List, record: Fields) => String(list.derived?.id?.(record) ?? record.id);

/**
 * Damage can repeat a row, or take one that another refers to. The sieve lets through only what a
 * restore will accept, given the lists in their order.
 */
export function createSieve() {
  /** For each list, the dog of each record that was let through, by its id. */
  const kept = new Map<string, Map<string, unknown>>();

  /** The function that it returns gives a record as it can be kept, or null. */
  return (name: string, list: List) => {
    const rivals = [...kept].filter(([other]) => name in ENTRY_KINDS && other in ENTRY_KINDS);
    const links = Object.entries(list.links ?? {});
    const dogOf = new Map<string, unknown>();
    const tally = new Map<string, number>();
    kept.set(name, dogOf);

    return (found: Fields): Fields | null => {
      const id = idOf(list, found);
      if (dogOf.has(id) || rivals.some(([, ids]) => ids.has(id))) return null;
      let record = found;
      for (const [field, { to, whenLost }] of links) {
        if (record[field] === null || kept.get(to)?.get(String(record[field])) === record.dogId)
          continue;
        if (!whenLost) return null;
        record = { ...record, ...whenLost };
      }
      if (list.quota) {
        const key = list.quota.key(record);
        const count = (tally.get(key) ?? 0) + 1;
        if (count > list.quota.most(record)) return null;
        tally.set(key, count);
      }
      dogOf.set(id, record.dogId);
      return record;
    };
  };
}
