// Writes a backup to restore for a look at the app in use. `npm run sample` runs it.
import { writeFileSync } from 'node:fs';
import { toDay } from '@/utils/basics/dates';
import { showcase } from '../tests/support/showcase';

const file = 'sample-backup.json';
const now = new Date();
writeFileSync(file, JSON.stringify({ ...showcase(toDay(now)), exportedAt: now.toISOString() }));
console.log(`Wrote ${file}. In the app, choose “I have a backup”, then Restore.`);
