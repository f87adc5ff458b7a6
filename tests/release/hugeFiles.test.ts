import { spawnSync } from 'node:child_process';
import { bundleForNode } from '../support/bundleForNode';

test('case 94: under a 512 MB heap, huge unknown keys are passed over and 50,000 prescriptions refused', () => {
  const script = bundleForNode('tests/support/restoreHugeFiles.ts');
  const { stdout } = spawnSync(process.execPath, ['--max-old-space-size=512', script]);
  expect(String(stdout).trim().split('\n')).toEqual([
    'Restored 0 records, with 0 notifications',
    'It has more than 5,000 prescriptions, the most that a backup can hold.',
    'Restored 5000 records, with 60 notifications',
  ]);
});
