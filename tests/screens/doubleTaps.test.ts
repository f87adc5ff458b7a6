import { rows } from '../support/journal';
import {
  button,
  doesNotSee,
  doubleTap,
  launchWith,
  press,
  quickAdd,
  sees,
  tab,
  tabNamed,
  type,
} from '../support/owner';
import { aCare, aDog, aWeight } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();

beforeEach(() => setClock('2027-01-05T10:00'));

test('a double tap on Keep editing doesn’t reach Save', async () => {
  await launchWith({ dogs: [dog] });
  await quickAdd('Weight');
  type({ 'Weight (kg)': '9' });
  await press('Cancel');
  await doubleTap(button('Keep editing'), () => button('Save'));
  expect(rows('weights')).toEqual([]);
  await press('Save');
  expect(rows('weights')).toHaveLength(1);
});

test('a double tap on Delete doesn’t answer its question', async () => {
  await launchWith({ dogs: [dog], weights: [aWeight(dog, '2027-01-01', 10)] });
  await tab('Log');
  await press(/^10\.0 kg/);
  await doubleTap(button('Delete weight'), () => button('Delete'));
  expect(rows('weights')).toHaveLength(1);
});

test('a double tap on Walk doesn’t pick a dog', async () => {
  await launchWith({ dogs: [dog, aDog({ name: 'Otis' })] });
  await tab('Log');
  await press('Add entry');
  await doubleTap(button('Walk'), () => button('Otis'));
  sees('Which dog?');
  doesNotSee('Add walk');
});

test('a double tap on Save doesn’t pick a tab', async () => {
  await launchWith({ dogs: [dog] });
  await quickAdd('Check-in');
  await doubleTap(button('Save'), () => tabNamed('Dogs'));
  expect(tabNamed('Log')).toBeSelected();
  expect(rows('checkIns')).toHaveLength(1);
});

test('a double tap on Cancel, in the question that Stop reminding asks, records no shot', async () => {
  const rex = aDog();
  await launchWith({ dogs: [rex], careRecords: [aCare(rex, 'rabies_1yr', '2026-01-02')] });
  await press(/^Rabies/);
  await press('Stop reminding');
  await doubleTap(button('Cancel'), () => button('Save'));
  expect(rows('careRecords')).toHaveLength(1);
});
