import { VERSIONS } from '@/utils/backup/format';
import { inDatabase } from '../../../tests/support/journal';
import { withFile } from './files';
import { LATEST, runMigrations } from './migrate';

test('each version of the database has its version of the backup', () => {
  expect(VERSIONS.map(({ number }) => number)).toEqual(
    Array.from({ length: LATEST }, (_, index) => index + 1),
  );
});

test.each(VERSIONS)(
  'the lists of version $number cover every table, column, reference and unique index',
  async ({ number, lists, settings, portraits }) => {
    await withFile('journal.db', (db) => runMigrations(db, 0, number));
    const tables = {
      ...lists,
      settings: { schema: settings, derived: { id: null } },
      ...(portraits && { photos: { schema: portraits.photo } }),
    };
    inDatabase((db) => {
      const stored = db
        .prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
        .pluck()
        .all();
      // The state of backups belongs to the phone.
      expect(stored.filter((name) => name !== 'backupState').sort()).toEqual(
        Object.keys(tables).sort(),
      );

      for (const [name, { schema, derived }] of Object.entries(tables)) {
        const columns = db.pragma(`table_info(${name})`).map((column) => column.name);
        expect(columns.filter((column) => column !== 'seq').sort()).toEqual(
          Object.keys({ ...schema.shape, ...derived }).sort(),
        );
      }

      const earlier = [];
      for (const [name, { links = {}, quota }] of Object.entries(lists)) {
        const references = db
          .pragma(`foreign_key_list(${name})`)
          .map(({ from, table }) => [from, table]);
        const declared = Object.entries(links).map(([field, { to }]) => [field, to]);
        expect(references.filter(([from]) => from !== 'dogId').sort()).toEqual(declared.sort());
        expect(earlier).toEqual(expect.arrayContaining(declared.map(([, to]) => to)));
        earlier.push(name);

        const unique = db.pragma(`index_list(${name})`).filter((index) => index.unique);
        expect([name, unique.length]).toEqual([name, quota ? 2 : 1]);
      }
    });
  },
);
