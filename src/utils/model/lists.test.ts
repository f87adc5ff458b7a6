import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import * as z from 'zod/mini';
import { VERSIONS } from '@/utils/backup/format';
import { LISTS } from './lists';
import { settingsSchema } from './records';

test('today’s records have just the fields, types and limits that their version was released with', () => {
  const shapeOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const shapes = {
    settings: shapeOf(settingsSchema),
    ...Object.fromEntries(
      Object.entries(LISTS).map(([name, { schema }]) => [name, shapeOf(schema)]),
    ),
  };
  // If this fails, raise the version: see "Changing a format" in docs/architecture.md.
  const file = `tests/fixtures/shapes-v${VERSIONS.length}.json`;
  if (process.env.FREEZE && !existsSync(file)) writeFileSync(file, JSON.stringify(shapes));
  expect(shapes).toEqual(JSON.parse(readFileSync(file, 'utf8')));
});
