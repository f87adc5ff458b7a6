// What Home says at a glance.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { COLORS } from '@/config/theme';
import { returnAt } from '../support/errands';
import { rows } from '../support/journal';
import { button, doesNotSee, launchWith, pick, press, sees, tab } from '../support/owner';
import { aCare, aDog, aPrescription, atTimes, aWeight } from '../support/records';
import { setClock } from '../support/time';

const [maggie, milo] = ['Maggie', 'Milo'].map((name) => aDog({ name }));
const groundOf = (element) => {
  let box = element;
  while (!StyleSheet.flatten(box.props.style)?.backgroundColor) box = box.parent;
  return StyleSheet.flatten(box.props.style).backgroundColor;
};

beforeEach(() => setClock('2027-01-05T08:05'));

test('case 123: each row starts with its dog, in that dog’s colour, and turns red only after an hour', async () => {
  const daily = (dog, name) =>
    aPrescription(dog, name, '2027-01-05', [atTimes({ '08:00': '5 mg' })]);
  await launchWith({
    dogs: [maggie, milo],
    prescriptions: [daily(maggie, 'Vetmedin'), daily(milo, 'Apoquel')],
  });
  expect(groundOf(button('Maggie, Vetmedin, 5 mg, Due at 08:00'))).toBe(COLORS.light.accentSoft);
  const initials = screen.getAllByText('M', { includeHiddenElements: true });
  expect(new Set(initials.map(groundOf)).size).toBe(2);

  await press('Done: Vetmedin, Maggie');
  await returnAt('2027-01-05T09:01');
  expect(groundOf(button('Milo, Apoquel, 5 mg, Was due at 08:00'))).toBe(COLORS.light.overdueSoft);
  expect(groundOf(button('Maggie, Vetmedin, 5 mg given at 08:05'))).toBe(COLORS.light.ground);
});

test('case 124: a dog with no vaccine is told so under the spec’s words, with a way to add one', async () => {
  await launchWith({
    dogs: [maggie, milo],
    careRecords: [aCare(maggie, 'rabies_3yr', '2026-06-01')],
  });
  sees('All caught up.');
  sees(/^No vaccine is recorded for Milo\./);
  await press('Add a vaccine');
  await pick('Which vaccine', 'Rabies');
  await press('Save');
  expect(rows('careRecords')[1]).toMatchObject({ dogId: milo.id });
  doesNotSee(/No vaccine/);
});

test('case 124: a weight dated ahead by a wrong clock is not the latest on Dogs', async () => {
  await launchWith({
    dogs: [milo],
    weights: [aWeight(milo, '2026-12-01', 11.4), aWeight(milo, '2031-01-01', 20)],
  });
  await tab('Dogs');
  sees('11.4 kg');
});
