import { screen } from '@testing-library/react-native';
import { rows } from '../support/journal';
import {
  choose,
  doesNotSee,
  lastSharedPdf,
  launchWith,
  openDog,
  pick,
  press,
  sees,
  setDate,
  tab,
  type,
} from '../support/owner';
import { aCare, aCheckIn, aDog, aWalk, aWeight } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog({ breedId: null });

async function edit(contents) {
  await launchWith({ dogs: [dog], ...contents });
  await openDog('Biscuit');
  await press('Edit');
}

beforeEach(() => setClock('2027-01-05T10:00'));

test('a guessed birthday is never printed, and a typed breed is, as text', async () => {
  await edit();
  type({ 'Breed name': ' Lurcher <b>mix ' });
  await setDate('Birth date', '2021-06-15');
  await choose('Estimated');
  await press('Save');
  sees('Lurcher <b>mix');
  sees('Female · about 5 years');
  await press('Export');
  for (const document of ['Vaccination card', 'Visit summary']) {
    await press(`Share ${document}`);
    expect(lastSharedPdf().text).toMatch(/Breed Lurcher <b>mix .*Age about 5 years/);
    expect(lastSharedPdf().text).not.toMatch(/Born|2021/);
  }
  expect(rows('dogs')).toMatchObject([{ breedName: 'Lurcher <b>mix', birthEstimated: 1 }]);
});

test('a listed breed ends the typed one, and clearing the birth date ends its estimate', async () => {
  await edit({
    dogs: [{ ...dog, breedName: 'Lurcher', birthDate: '2021-06-15', birthEstimated: true }],
  });
  await pick('Breed', 'Beagle');
  doesNotSee('Breed name');
  await press('Clear Birth date');
  await press('Save');
  expect(rows('dogs')).toMatchObject([
    { breedId: 'beagle', breedName: null, birthDate: null, birthEstimated: 0 },
  ]);
});

test.each([
  ['Rabies (1-year)', { careRecords: [aCare(dog, 'rabies_1yr', '2025-06-01')] }],
  ['Weight', { weights: [aWeight(dog, '2025-09-01', 9), aWeight(dog, '2025-06-01', 8)] }],
  ['Check-in', { checkIns: [aCheckIn(dog, '2025-06-01')] }],
  ['Walk', { walks: [aWalk(dog, '2025-06-01T23:30:00-08:00')] }],
])('a birth date after the first entry gets a message that names it: %s', async (name, entries) => {
  await edit({ weights: [aWeight(dog, '2026-01-01', 10)], ...entries });
  await setDate('Birth date', '2026-12-01');
  await press('Save');
  sees(`Can’t be after the first entry: ${name} on 1 Jun 2025.`);
  expect(rows('dogs')).toMatchObject([{ birthDate: null }]);
  await setDate('Birth date', '2025-06-01');
  await press('Save');
  expect(rows('dogs')).toMatchObject([{ birthDate: '2025-06-01' }]);
});

test('a dog that was chosen, archived and brought back hides no other on Home', async () => {
  await launchWith({ dogs: [dog, aDog({ name: 'Otis' })] });
  await choose('Biscuit');
  await openDog('Biscuit');
  await press('Edit');
  await press('Archive');
  await press('Archive');
  await press('Bring back');
  await press('Back');
  await tab('Home');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  sees('Check in · Otis');
});

test('with no chart, nothing is said of a breed range', async () => {
  await launchWith({ dogs: [dog] });
  await openDog('Biscuit');
  await tab('Weight');
  sees('No weights yet');
  doesNotSee('No breed range.');
});

test('the summary says that a puppy’s days are counted from an estimate', async () => {
  await launchWith({ dogs: [{ ...dog, birthDate: '2026-12-01', birthEstimated: true }] });
  await openDog('Biscuit');
  await press('Export');
  await press('Share Visit summary');
  expect(lastSharedPdf().text).toContain('since the estimated birth');
});
