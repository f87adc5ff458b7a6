import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { phone } from '../fakes/phone';
import { pending, rows } from '../support/journal';
import {
  choose,
  doesNotSee,
  lastSharedPdf,
  launch,
  launchWith,
  openDog,
  press,
  sees,
  setDate,
  tab,
  type,
} from '../support/owner';
import { aCare, aDog } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();

beforeEach(() => setClock('2027-01-05T10:00'));

test('a dog keeps every field, and its photo is brought within the limits', async () => {
  phone.region = 'US';
  phone.pickedPhoto = { width: 3000, height: 4000, bytesPerPixel: 2 };
  await launch();
  await press('Continue');
  type({ Name: ' Zoë ', 'Microchip number': '000 123-456.789*012' });
  await setDate('Birth date', '2021-05-14');
  await choose('Yes');
  await press('Add photo');
  await press('Save');
  expect(rows('dogs')).toMatchObject([
    { name: 'Zoë', microchip: '000123456789012', birthDate: '2021-05-14', neutered: 1 },
  ]);
  const photo = Buffer.from(rows('photos')[0].base64, 'base64');
  expect(photo.toString('latin1', 3, 11)).toBe('768x1024');
  expect(photo.length).toBeLessThan(1_000_000);
  expect(rows('settings')).toMatchObject([
    { weightUnit: 'lb', distanceUnit: 'mi', leadDays: 3, reminderHour: 9 },
  ]);

  const { source } = screen.UNSAFE_getAllByType(Image)[0].props;
  expect(readFileSync(fileURLToPath(source.uri)).equals(photo)).toBe(true);

  await openDog('Zoë');
  await press('Edit');
  await press('Save');
  expect(rows('photos')).toHaveLength(1);
  await press('Edit');
  await press('Remove photo');
  await press('Save');
  expect(rows('photos')).toEqual([]);
  expect(readdirSync(`${phone.folder}/cache/photos`)).toEqual([]);
});

test('a new name reaches the notifications, and a breed from a later version is kept', async () => {
  await launchWith({
    dogs: [{ ...dog, breedId: 'lagotto' }],
    careRecords: [aCare(dog, 'dental', '2026-06-01')],
  });
  await openDog('Biscuit');
  sees('Mixed/Other');
  await press('Edit');
  type({ Name: 'Bisky' });
  await press('Save');
  expect(rows('dogs')).toMatchObject([{ name: 'Bisky', breedId: 'lagotto' }]);
  expect(pending()[0][0]).toBe('Bisky: Dental');
});

test('deleting the selected dog shows the others again', async () => {
  await launchWith({ dogs: [dog, aDog({ name: 'Otis' })] });
  await choose('Otis');
  await openDog('Otis');
  await press('Edit');
  await press('Delete dog');
  await press('Delete');
  await tab('Home');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  sees('Check in');
});

test('a card can be shared twice or printed, and closing the print sheet is no error', async () => {
  phone.region = 'US';
  await launchWith({ dogs: [aDog({ name: 'A/B [x]' })] });
  await openDog('A/B');
  await press('Export');
  await press('Share Vaccination card');
  await press('Share Vaccination card');
  expect(phone.shared).toHaveLength(2);
  expect(lastSharedPdf()).toMatchObject({
    name: 'A B x - Vaccination card - 5 Jan 2027.pdf',
    width: 612,
    text: expect.stringContaining('No vaccines recorded.'),
  });
  await press('Print Vaccination card');
  expect(phone.printed).toHaveLength(1);
  phone.cancelPrint = true;
  await press('Print Vaccination card');
  doesNotSee(/^Couldn’t/);
});
