import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useQuery } from '@/components/shared/journal/useQuery';
import * as entryText from '@/utils/agenda/entryText';
import { sqlite } from '../fakes/expo-sqlite';
import { phone } from '../fakes/phone';
import { queriesOf, rows } from '../support/journal';
import {
  button,
  choose,
  doesNotSee,
  field,
  launchWith,
  openDog,
  press,
  quickAdd,
  sees,
  tab,
  type,
  wait,
} from '../support/owner';
import { aDog, aWalk, aWeight } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();
const journal = { dogs: [dog], weights: [aWeight(dog, '2027-01-01', 10)] };

function failOn(pattern) {
  sqlite.onCall = (sql) => {
    if (pattern?.test(sql))
      throw new Error('Call to function has been rejected.\n→ Caused by: disk I/O error');
  };
}

beforeEach(() => setClock('2027-01-05T10:00'));
afterEach(() => jest.restoreAllMocks());

test('a failed save names its cause, blames space only on a full disk, and keeps the form', async () => {
  await launchWith({ dogs: [dog] });
  await quickAdd('Weight');
  type({ 'Weight (kg)': '9' });
  failOn(/^INSERT/);
  await press('Save');
  sees('Couldn’t save. Cause: disk I/O error.');
  phone.diskFull = true;
  await press('Save');
  sees('Couldn’t save. The phone is out of space. Free some, then try again.');
  expect(field('Weight (kg)')).toHaveDisplayValue('9');
  expect(rows('weights')).toEqual([]);
});

test('when the dogs can’t be read after a setting was saved, the screen stays, with a message', async () => {
  await launchWith(journal);
  await tab('Settings');
  failOn(/FROM dogs/);
  await choose(/lb/);
  expect(button('Backup')).toBeOnTheScreen();
  sees('What is shown may be out of date. Cause: disk I/O error.');
  failOn(null);
  // The toast's comes first. The reminders, which failed too, offer their own.
  fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);
  await wait();
  await tab('Log');
  sees('22.0 lb');
});

test('a list that can’t be read again keeps its rows, and is read when it is next shown', async () => {
  await launchWith(journal);
  await quickAdd('Weight');
  type({ 'Weight (kg)': '9' });
  failOn(/^\s*SELECT/);
  await press('Save');
  sees('10.0 kg');
  sees(/^What is shown may be out of date/);
  failOn(null);
  await tab('Settings');
  await tab('Log');
  sees('9.0 kg');
});

test('a list that was never read says so, and doesn’t pass for empty', async () => {
  const walk = aWalk(dog, '2027-01-01T08:00:00Z', { notes: 'By the river' });
  await launchWith({ dogs: [dog], walks: [walk] });
  await openDog('Biscuit');
  failOn(/^\s*SELECT/);
  await tab('Walks');
  sees(/^Cause: disk I\/O error/);
  doesNotSee('No walks yet');
  failOn(null);
  await press('Retry');
  sees('By the river');
});

test('a read that was superseded is dropped, even if it ends last', async () => {
  const answer = {};
  const read = (name) => new Promise((resolve) => (answer[name] = () => resolve(name)));
  const seen = [];
  const { rerender } = renderHook((name) => seen.push(useQuery(read, [name]).data), {
    initialProps: 'old',
  });
  rerender('new');
  await act(async () => answer.new());
  await act(async () => answer.old());
  expect(seen.at(-1)).toBe('new');
  expect(seen).not.toContain('old');
});

test('a tab that can’t be drawn gives its cause and a way back, and spares the others', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(entryText, 'describeEntry').mockImplementation(() => {
    throw new Error('No such unit');
  });
  await launchWith(journal);
  await tab('Settings');
  expect(button('Backup')).toBeOnTheScreen();
  await tab('Log');
  sees('Cause: No such unit. What you had saved is still there.');
  await press('Back to Home');
  expect(button(/^Check in/)).toBeOnTheScreen();
});

test('any other screen that can’t be drawn starts the app afresh', async () => {
  await launchWith(journal);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(entryText, 'describeEntry').mockImplementation(() => {
    throw new Error('No such unit');
  });
  await openDog('Biscuit');
  await tab('Weight');
  sees('Cause: No such unit. What you had saved is still there.');
  await press('Back to Home');
  expect(button(/^Check in/)).toBeOnTheScreen();
});

test('a tab that was drawn out of sight has caught up with a save by the time it is opened', async () => {
  await launchWith(journal);
  await press('All fine');
  const queries = await queriesOf(() => tab('Log'));
  expect(button(/^Check-in, All fine/)).toBeOnTheScreen();
  expect(queries).toEqual([]);
});
