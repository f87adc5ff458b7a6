import { screen } from '@testing-library/react-native';
import { pending, rows } from '../support/journal';
import {
  choose,
  doesNotSee,
  lastSharedPdf,
  launchWith,
  openDog,
  press,
  quickAdd,
  relaunch,
  sees,
  setDate,
  tab,
  tabNamed,
  tabsNamed,
  type,
} from '../support/owner';
import { aCare, aDog } from '../support/records';
import { setClock } from '../support/time';

const biscuit = aDog({ birthDate: '2014-01-02' });
const otis = aDog({ name: 'Otis' });
const careRecords = [
  aCare(biscuit, 'rabies_1yr', '2026-06-01'),
  aCare(biscuit, 'heartworm_dose', '2026-12-20'),
  aCare(biscuit, 'dental', '2026-02-01'),
];

const dogRows = () =>
  screen.getAllByRole('button', { name: /Beagle/ }).map(({ props }) => props.accessibilityLabel);

beforeEach(() => setClock('2027-01-05T10:00'));

test.each([
  [5, ['Edit', 'Archive', 'Archive']],
  [6, ['Edit', 'Delete dog', 'Archive instead', 'Archive']],
])('%i taps from Home end a dog’s reminders and keep its records', async (count, buttons) => {
  await launchWith({ dogs: [biscuit], careRecords });
  expect(pending()).not.toEqual([]);
  const taps = [() => tab('Dogs'), ...[/^Biscuit/, ...buttons].map((name) => () => press(name))];
  for (const tap of taps) await tap();
  expect(taps).toHaveLength(count);
  expect(pending()).toEqual([]);
  expect(rows('dogs')).toMatchObject([{ archivedOn: '2027-01-05' }]);
  expect(rows('careRecords')).toHaveLength(3);

  await relaunch();
  expect(pending()).toEqual([]);
  sees('No reminders for now');
  doesNotSee(/Heartworm/);
  await tab('Log');
  doesNotSee('Add entry');
});

test('an archived dog is listed apart, at its last age, and nothing else offers it', async () => {
  await launchWith({ dogs: [{ ...biscuit, archivedOn: '2024-12-30' }, otis], careRecords });
  expect(screen.queryByRole('radio', { name: 'Biscuit' })).toBeNull();
  await quickAdd('Walk');
  expect(screen.queryByRole('checkbox')).toBeNull();
  await choose('30 min');
  await press('Save');
  expect(rows('walks')).toMatchObject([{ dogId: otis.id }]);

  await tab('Dogs');
  sees('Archived');
  expect(dogRows()).toEqual(['Otis, Beagle', 'Biscuit, Beagle, 10 years, Archived · 30 Dec 2024']);
  await press(/^Biscuit/);
  expect(tabsNamed('Schedule')).toEqual([]);
  sees('Heartworm dose');
  await press('Export');
  await press('Share Vaccination card');
  expect(lastSharedPdf().text).toContain('Rabies');
});

test('editing an archived dog leaves it archived, and Bring back resumes its reminders', async () => {
  await launchWith({ dogs: [{ ...biscuit, archivedOn: '2027-01-01' }], careRecords });
  await openDog('Biscuit');
  await press('Edit');
  type({ Name: 'Bisky' });
  await press('Save');
  expect(rows('dogs')).toMatchObject([{ name: 'Bisky', archivedOn: '2027-01-01' }]);
  await press('Bring back');
  expect(pending()[0][0]).toBe('Bisky: Heartworm dose');
  await tab('Schedule');
  sees(/^Dental/);
});

test('the day is the owner’s, and not before the birth', async () => {
  await launchWith({ dogs: [biscuit] });
  await openDog('Biscuit');
  await tab('Schedule');
  await press('Edit');
  await press('Archive');
  await setDate('Last day with you', '2014-01-01');
  await press('Archive');
  sees('Can’t be before Biscuit was born, on 2 Jan 2014.');
  await setDate('Last day with you', '2027-01-01');
  await press('Archive');
  sees('Female · 12 years');
  expect(tabNamed('Care history')).toBeSelected();
});

test('unsaved edits are asked about once before Archive, and not after Delete', async () => {
  await launchWith({ dogs: [biscuit] });
  await openDog('Biscuit');
  await press('Edit');
  type({ Name: 'Bisky' });
  await press('Archive');
  await press('Keep editing');
  await press('Delete dog');
  await press('Archive instead');
  await press('Discard');
  sees('Last day with you');
  await press('Cancel');

  await press('Edit');
  type({ Name: 'Bisky' });
  await press('Delete dog');
  await press('Delete');
  expect(rows('dogs')).toEqual([]);
  sees('Add your first dog.');
});
