import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';
import { pickJpeg } from '@/services/device/photoPicker';
import { deleteDog } from '@/services/journal/household';
import { libraryFile, phone } from '../fakes/phone';
import { pagesOf, zeroPages } from '../support/damage';
import { addMedication } from '../support/errands';
import { backupText, rows, seed } from '../support/journal';
import {
  choose,
  doesNotSee,
  lastSharedPdf,
  launch,
  launchWith,
  openDog,
  pick,
  pickToRestore,
  press,
  quickAdd,
  quit,
  recreateActivity,
  returnToApp,
  sees,
  tab,
  type,
  wait,
} from '../support/owner';
import { aBackup, aCare, aDog, aWalk } from '../support/records';
import { setClock } from '../support/time';

const otherBackup = JSON.stringify(aBackup({ dogs: [aDog({ name: 'Otis' })] }));
const dog = aDog();
const cached = () => readdirSync(path.join(phone.folder, 'cache'), { recursive: true }).join();
const canPress = (name) => screen.queryByRole('button', { name }) !== null;

async function addWeight() {
  await quickAdd('Weight');
  type({ 'Weight (kg)': '11' });
  await press('Save');
}

async function returnOn(day) {
  jest.setSystemTime(new Date(`${day}T10:00`));
  await returnToApp();
}

beforeEach(() => setClock('2027-01-05T10:00'));

test('a damaged page is named, Backup says what is missing, and that backup mends the journal', async () => {
  phone.permission = 'granted';
  await seed({ dogs: [dog], walks: [aWalk(dog, '2027-01-01T08:00:00Z')] });
  await zeroPages(...pagesOf('walks'));
  await launch();
  await tab('Log');
  sees(/^The journal on this phone is damaged/);

  await tab('Settings');
  await press('Backup');
  sees(/Missing: 1 walk\./);
  await press('OK');
  await pickToRestore(readFileSync(phone.shared[0].path));
  await press('Replace');
  await tab('Log');
  doesNotSee(/damaged/);
  expect(rows('dogs')).toHaveLength(1);
});

test('with its header zeroed, a journal is replaced from the error screen, and only when confirmed', async () => {
  await seed({ dogs: [dog] });
  await zeroPages(1);
  await launch();
  sees(/^The journal on this phone is damaged/);
  await press('Backup');
  sees(/none of it can be read/);
  await press('OK');

  await pickToRestore(otherBackup);
  sees('A journal that can’t be read');
  await press('Cancel');
  await press('Retry');
  sees('Your journal couldn’t be opened');

  await press('Restore');
  await press('Replace');
  sees('Otis');
});

test('photos show after a restore', async () => {
  await launchWith({ dogs: [dog] });
  await tab('Settings');
  const photo = readFileSync('tests/fixtures/dog.jpg', 'base64');
  await pickToRestore(JSON.stringify(aBackup({ dogs: [aDog({ photoBase64: photo })] })));
  await press('Replace');
  await tab('Dogs');
  const [{ props }] = screen.UNSAFE_getAllByType(Image);
  expect(readFileSync(new URL(props.source.uri).pathname, 'base64')).toBe(photo);
});

test('Backup and Restore take turns', async () => {
  await launchWith({ dogs: [dog] });
  await tab('Settings');
  await pickToRestore(otherBackup);
  await press('Cancel');

  let finish;
  phone.pickedFile.arrival = new Promise((resolve) => (finish = resolve));
  await press('Restore');
  expect(canPress('Backup')).toBe(false);
  finish();
  await wait();
  await press('Cancel');

  phone.shareSheet = new Promise((resolve) => (finish = resolve));
  await press('Backup');
  expect(canPress('Restore')).toBe(false);
  finish();
  await wait();
  await press('No');
  await press('Restore');
  await press('Replace');
  expect(rows('dogs')).toMatchObject([{ name: 'Otis' }]);
});

test('a file of unknown size restores, or is refused if over the limit, and leaves no copy', async () => {
  await launchWith({ dogs: [dog] });
  await tab('Settings');
  await pickToRestore(otherBackup);
  await press('Cancel');
  phone.pickedFile.sizeUnknown = true;
  await press('Restore');
  await press('Replace');
  expect(rows('dogs')).toMatchObject([{ name: 'Otis' }]);

  truncateSync(phone.pickedFile.path, 500_000_001);
  await press('Restore');
  sees(/^It is larger than 500 MB/);
  expect(readdirSync(phone.folder, { recursive: true }).join()).not.toMatch(/-picked|\.json|inbox/);
});

async function shareCard() {
  await openDog('Biscuit');
  await press('Export');
  await press(/^Share.*card/i);
}

test('case 155: what was shared or picked outlasts the activity, and is gone at the next launch', async () => {
  await launchWith({ dogs: [dog], careRecords: [aCare(dog, 'rabies_1yr', '2026-06-01')] });
  await tab('Settings');
  await press('Backup');
  await press('No');
  await shareCard();
  phone.pickedPhoto = { width: 100, height: 100 };
  await pickJpeg('portrait');
  writeFileSync(path.join(phone.folder, 'cache', 'Biscuit - Photo.jpeg'), '');
  writeFileSync(libraryFile('expo-sharing-tmp', 'jpeg'), '');
  await recreateActivity(() => {});
  for (const kind of ['.pdf', '.json', '.heic', '.jpg', '.jpeg']) expect(cached()).toContain(kind);
  screen.unmount();
  await deleteDog(dog.id);
  await quit();
  await launch();
  expect(cached()).not.toContain('.');
});

test('Share, Print and Restore keep within Expo Go’s folders', async () => {
  phone.expoGo = Platform.OS === 'android';
  await launchWith({ dogs: [dog], careRecords: [aCare(dog, 'rabies_1yr', '2026-06-01')] });
  await tab('Settings');
  await pickToRestore(otherBackup);
  sees('Otis');
  await press('Cancel');
  await shareCard();
  expect(lastSharedPdf().text).toContain('Rabies');
  await press(/^Print.*card/i);
  expect(phone.printed).toHaveLength(1);
});

test('Home asks for a backup once an entry has gone 90 days without one, and can be put off', async () => {
  const line = 'It’s time for a backup';
  await launchWith({ dogs: [dog] });
  await addWeight();
  await tab('Home');
  await returnOn('2027-04-05');
  doesNotSee(line);
  await returnOn('2027-04-06');
  sees(line);
  await press('Later');
  await returnOn('2027-05-05');
  doesNotSee(line);
  await returnOn('2027-05-06');
  await press('Backup');
  sees('Was the backup saved?');
  await press('No');
  sees(line);
  await press('Backup');
  await press('Yes, it is saved');
  expect(phone.shared).toHaveLength(2);
  await returnOn('2028-01-01');
  doesNotSee(line);
  await tab('Settings');
  sees('Last backup made 6 May 2027');
});

test('Replace says when the phone has entries newer than the backup', async () => {
  await launchWith({ dogs: [dog] });
  await tab('Settings');
  await press('Backup');
  await press('Yes, it is saved');
  const backup = readFileSync(phone.shared[0].path);
  await pickToRestore(backup);
  doesNotSee(/newer than the backup/);
  await press('Cancel');

  await addWeight();
  await tab('Settings');
  await pickToRestore(backup);
  sees(/^This phone has entries newer than the backup/);
});

test('case 95: a prescription with no dose counts as a record, and as newer than the backup', async () => {
  await launchWith({ dogs: [dog] });
  const backup = await backupText();
  await addMedication('New prescription');
  type({ Name: 'Insulin' });
  await press('Save');
  await tab('Settings');
  await pickToRestore(backup);
  sees('1 dog · 0 records');
  sees('1 dog · 1 record');
  sees(/^This phone has entries newer than the backup/);
});

test('case 95: a partial backup says so under any name, and never counts as the last backup', async () => {
  await seed({ dogs: [dog], walks: [aWalk(dog, '2027-01-01T08:00:00Z')] });
  await zeroPages(...pagesOf('walks'));
  await launch();
  await tab('Settings');
  await press('Backup');
  doesNotSee('Was the backup saved?');
  await press('OK');
  sees('Last backup made 20 Dec 2026');
  await pickToRestore(readFileSync(phone.shared[0].path));
  sees('Partial backup of 5 Jan 2027, 10:00');
  sees(/records may be missing/);
});

test('after restoring the evening’s backup, the morning’s is told apart and called older', async () => {
  await launchWith({ dogs: [dog] });
  async function backUpAt(time) {
    jest.setSystemTime(new Date(`2027-01-05T${time}`));
    await tab('Settings');
    await press('Backup');
    await press('Yes, it is saved');
    return readFileSync(phone.shared.at(-1).path);
  }
  const morning = await backUpAt('11:00');
  await addWeight();
  const evening = await backUpAt('19:00');
  await pickToRestore(evening);
  await press('Replace');

  await pickToRestore(morning);
  sees('Backup of 5 Jan 2027, 11:00');
  sees(/^This phone has entries newer than the backup/);
  await press('Cancel');
  await pickToRestore(evening);
  sees('Backup of 5 Jan 2027, 19:00');
  doesNotSee(/newer than the backup/);
});

const sharedDogs = () => JSON.parse(readFileSync(phone.shared.at(-1).path, 'utf8')).dogs;

test('Back up first saves the journal that Replace would erase, and then asks again', async () => {
  await launchWith({ dogs: [dog] });
  await tab('Settings');
  await pickToRestore(otherBackup);
  await press('Back up first');
  await press('Yes, it is saved');
  expect(sharedDogs()).toEqual([dog]);
  expect(rows('dogs')).toMatchObject([{ name: 'Biscuit' }]);
  await press('Replace');
  expect(rows('dogs')).toMatchObject([{ name: 'Otis' }]);
});

test('Back up first saves the dog that Delete would erase, and then asks again', async () => {
  await launchWith({ dogs: [dog] });
  await openDog('Biscuit');
  await press('Edit');
  await press(/^Delete/);
  await press('Back up first');
  await press('Yes, it is saved');
  expect(sharedDogs()).toEqual([dog]);
  expect(rows('dogs')).toHaveLength(1);
  await press('Delete');
  expect(rows('dogs')).toEqual([]);
});

test('Settings stores Missed care, lists hours by the phone’s clock, and tells Android of its sleep', async () => {
  phone.hour12 = true;
  await launchWith({ dogs: [dog] });
  await tab('Settings');
  await choose('Keep reminding', 'Missed care');
  await pick('Reminder hour', '6:00\u00a0PM');
  expect(rows('settings')).toMatchObject([{ missedCare: 'keep', reminderHour: 18 }]);
  expect(screen.queryByText(/Pause app activity/) !== null).toBe(Platform.OS === 'android');
});
