// Restores a large journal into the folder given, and kills itself with nine tenths of it written.
import { inspectBackup } from '@/services/backup/restore';
import { sqlite } from '../fakes/expo-sqlite';
import { asPickedFile } from './pickedFile';
import { aBackup } from './records';
import { seededJournal } from './seededJournal';

sqlite.folder = process.argv[2];
const text = JSON.stringify(aBackup(seededJournal({ dogs: 8, years: 10 }, '2027-01-05')));

inspectBackup(asPickedFile(text), (share) => share > 0.9 && process.kill(process.pid, 'SIGKILL'));
