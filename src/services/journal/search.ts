import { read } from '@/services/database/connection';
import { selectNumber } from '@/services/database/statements';
import type { Db } from '@/services/database/tables';
import {
  addTallies,
  matcherOf,
  searchableText,
  SEARCHED,
  type Searched,
  type Tally,
} from '@/utils/agenda/search';
import { groupsOf, keysOf } from '@/utils/basics/collections';
import type { EntryKind } from '@/utils/model/records';

// SQLite knows the letter case of ASCII alone. So it only groups the entries that read alike, which
// in a journal are most, and each group's text is matched here.

/** One dog's entries that read alike. `seqs` lists their rows, with commas. */
type Group = Tally & { kind: EntryKind; dogId: string; text: string; seqs: string };

const DAY_COLUMNS = { careRecords: 'dateGiven', weights: 'date', checkIns: 'date', walks: 'day' };

async function selectGroupsOf(db: Db, kind: EntryKind): Promise<Group[]> {
  const names = [...SEARCHED[kind], 'dogId'];
  // A vaccine's name depends on its dates. No other record's does.
  const values = names.map((name) =>
    /^(dateGiven|nextDue)$/.test(name) ? `iif(subtype NOT NULL, ${name}, NULL)` : name,
  );
  const columns = values.map((value, index) => `${value} AS ${names[index]}`).join();
  const day = DAY_COLUMNS[kind];
  const rows = await db.getAllAsync<Omit<Group, 'kind' | 'text'> & Searched['record']>(
    `SELECT ${columns}, count(*) AS count, min(${day}) AS first, max(${day}) AS last,
       group_concat(seq) AS seqs
     FROM ${kind} NOT INDEXED GROUP BY ${values.join()}`,
  );
  return rows.map((record) => {
    const { dogId, count, first, last, seqs } = record;
    const text = searchableText({ kind, record } as Searched);
    return { kind, dogId, count, first, last, seqs, text };
  });
}

const kept = new WeakMap<Db, { writes?: number; groups: Group[] }>();

/** The groups serve every keystroke until something is written. */
async function selectGroups(db: Db): Promise<Group[]> {
  const writes = await selectNumber(db, 'SELECT total_changes()');
  const before = kept.get(db);
  if (before && before.writes === writes) return before.groups;
  let groups: Group[] = [];
  for (const kind of keysOf(SEARCHED)) groups = groups.concat(await selectGroupsOf(db, kind));
  kept.set(db, { writes, groups });
  return groups;
}

/** Does the slow part of a search before its first keystroke. */
export const prepareSearch = () => read(selectGroups);

/** What `search` finds, for one dog or for all: each dog's tally, its kinds, and a kind's rows as JSON. */
export async function selectMatches(db: Db, dogId: string | null, search: string) {
  const matches = matcherOf(search);
  const found = (await selectGroups(db)).filter(
    (group) => (dogId === null || group.dogId === dogId) && matches(group.text),
  );
  const byKind = groupsOf(found, (group) => group.kind);
  const byDog = groupsOf(found, (group) => group.dogId);
  return {
    tallies: new Map(Array.from(byDog, ([id, own]) => [id, addTallies(own)])),
    kinds: keysOf(SEARCHED).filter((kind) => byKind.has(kind)),
    seqsOf: (kind: EntryKind) => `[${byKind.get(kind)?.map(({ seqs }) => seqs)}]`,
  };
}
