// Opens the journal in the folder given, and kills itself at the database call with the number given.
import { readHousehold } from '@/services/journal/household';
import { sqlite } from '../fakes/expo-sqlite';

let calls = 0;
sqlite.folder = process.argv[2];
sqlite.onCall = () => ++calls === Number(process.argv[3]) && process.kill(process.pid, 'SIGKILL');
readHousehold();
