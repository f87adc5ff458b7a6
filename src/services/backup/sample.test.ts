import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { currentDay } from '@/services/device/clock';
import { addDays } from '@/utils/basics/dates';
import { restoreText, rows } from '../../../tests/support/journal';

test('the sample backup restores, with two dogs, medicines and a certificate up to today', async () => {
  execSync('npm run sample', { env: { ...process.env, TZ: 'UTC' } });
  await restoreText(readFileSync('sample-backup.json'));
  expect(rows('dogs')).toHaveLength(2);
  expect(rows('prescriptions').map(({ name }) => name)).toEqual(['Cytopoint', 'Apoquel']);
  expect(rows('photos').filter(({ recordId }) => recordId)).toHaveLength(1);
  expect(rows('checkIns').at(-1).date).toBe(addDays(currentDay(), -1));
});
