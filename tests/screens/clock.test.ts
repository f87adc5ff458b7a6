import { Platform } from 'react-native';
import { read } from '@/services/database/connection';
import { phone } from '../fakes/phone';
import { rows } from '../support/journal';
import {
  button,
  field,
  launchWith,
  press,
  quickAdd,
  recreateActivity,
  returnToApp,
  sees,
  setDate,
  tab,
  type,
  wait,
} from '../support/owner';
import { aDog } from '../support/records';
import { setClock, setTimeZone } from '../support/time';

const DAY = 24 * 60 * 60 * 1000;
const dogs = [aDog()];

// Node follows a change of zone by itself, as Hermes does not, so the restart is what is checked.
const reload = globalThis.expo.reloadAppAsync;

beforeEach(() => {
  setClock('2027-01-05T10:00');
  reload.mockClear();
});

test('left open, the app follows the second midnight too', async () => {
  await launchWith({ dogs });
  for (const day of ['6 Jan 2027', '7 Jan 2027']) {
    await wait(DAY);
    await press(/^Check in/);
    sees(`Adds a check-in for ${day}.`);
    await press('Cancel');
  }
});

test('the app starts again when it returns in another time zone, and only then', async () => {
  await launchWith({ dogs });
  await returnToApp();
  expect(reload).not.toHaveBeenCalled();
  setTimeZone('Pacific/Auckland');
  await returnToApp();
  expect(reload).toHaveBeenCalledTimes(1);
});

test('a zone that changed while Android had destroyed the activity is noticed', async () => {
  await launchWith({ dogs });
  await recreateActivity(() => setTimeZone('Pacific/Auckland'));
  expect(reload).toHaveBeenCalledTimes(1);
});

test('the app doesn’t start again in the middle of a native call', async () => {
  await launchWith({ dogs });
  void read(() => new Promise((finish) => setTimeout(finish, 5000)));
  setTimeZone('Pacific/Auckland');
  await returnToApp();
  expect(reload).not.toHaveBeenCalled();
  await wait(8000);
  expect(reload).toHaveBeenCalledTimes(1);
});

test('a new time zone waits for an open dialog, and for the form that it leads to', async () => {
  await launchWith({ dogs });
  await tab('Log');
  await press('Add entry');
  setTimeZone('Europe/Berlin');
  await returnToApp();
  await press('Weight');
  type({ 'Weight (kg)': '9' });
  await returnToApp();
  await wait(10_000);
  expect(field('Weight (kg)')).toHaveDisplayValue('9');
  expect(reload).not.toHaveBeenCalled();
  await press('Save');
  await wait(10_000);
  expect(rows('weights')).toHaveLength(1);
  expect(reload).toHaveBeenCalledTimes(1);
});

test.each([
  [true, '8:25\u00a0AM'],
  [false, '08:25'],
])('a time field follows the phone’s clock (12-hour: %s)', async (hour12, text) => {
  phone.hour12 = hour12;
  await launchWith({ dogs });
  await quickAdd('Walk');
  await setDate('Time', '08:25');
  expect(button('Time')).toHaveAccessibilityValue({ text });
  if (Platform.OS === 'android') expect(phone.datePicker.is24Hour).toBe(!hour12);
});
