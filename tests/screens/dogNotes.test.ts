import { screen } from '@testing-library/react-native';
import { rows } from '../support/journal';
import { doesNotSee, launchWith, openDog, press, sees, tab, type } from '../support/owner';
import { aDog } from '../support/records';
import { setClock } from '../support/time';

beforeEach(() => setClock('2027-01-05T10:00'));

test('allergies and contacts are kept as typed, up to 1,000 characters, and shown once set', async () => {
  await launchWith({ dogs: [aDog()] });
  await openDog('Biscuit');
  doesNotSee('Allergies and conditions');
  await press('Edit');
  type({ 'Allergies and conditions': 'x'.repeat(1001), 'Contacts and ID': ' ' });
  await press('Save');
  sees('Must be 1,000 characters or fewer.');
  type({ 'Allergies and conditions': 'Penicillin <b>\nEpilepsy ' });
  await press('Save');
  expect(rows('dogs')).toMatchObject([{ allergies: 'Penicillin <b>\nEpilepsy', contacts: null }]);
  await press(/^Allergies and conditions/);
  sees(/Penicillin <b>\sEpilepsy$/);
  doesNotSee(/Contacts and ID/);
});

test('a new dog takes another’s contacts in one tap, and never its allergies', async () => {
  const contacts = 'Sam 555 0100\nElm Vets 555 0199';
  await launchWith({
    dogs: [aDog({ contacts }), aDog({ name: 'Otis', contacts, allergies: 'Chicken' }), aDog()],
  });
  await tab('Dogs');
  await press('Add Dog');
  type({ Name: 'Pip' });
  expect(screen.getAllByRole('button', { name: /contacts$/ })).toHaveLength(1);
  await press('Use Otis’s contacts');
  await press('Save');
  expect(rows('dogs').at(-1)).toMatchObject({ name: 'Pip', contacts, allergies: null });
  await press(/^Pip/);
  sees(/Elm Vets 555 0199/);
});
