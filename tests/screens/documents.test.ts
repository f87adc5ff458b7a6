import { fireEvent, screen } from '@testing-library/react-native';
import {
  field,
  lastSharedPdf,
  launchWith,
  openDog,
  press,
  returnToApp,
  sees,
  setDate,
  tab,
  wait,
} from '../support/owner';
import { aDog, aWeight } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();

beforeEach(() => setClock('2027-01-05T23:50'));

test('Dogs shows the latest weight', async () => {
  const pup = aDog({ name: 'Pip' });
  await launchWith({
    dogs: [dog, pup],
    weights: [
      aWeight(dog, '2026-12-01', 11.4),
      aWeight(dog, '2026-06-01', 12.9),
      aWeight(pup, '2026-12-20', 0.64),
    ],
  });
  await tab('Dogs');
  sees('11.4 kg');
  sees('0.64 kg');
});

test('the chart fills the width that it is given', async () => {
  await launchWith({ dogs: [dog], weights: [aWeight(dog, '2026-12-01', 11.4)] });
  await openDog('Biscuit');
  await tab('Weight');
  fireEvent(field(/^Weight chart/), 'layout', { nativeEvent: { layout: { width: 600 } } });
  const band = screen.getByTestId('band').props;
  expect(band.x + band.width).toBe(600);
});

test('Export’s range follows midnight, apart from an end that the owner chose', async () => {
  const sharedText = async () => {
    await press('Share Visit summary');
    return lastSharedPdf().text;
  };
  await launchWith({ dogs: [dog] });
  await openDog('Biscuit');
  await press('Export');
  await wait(15 * 60_000);
  sees('6 Jan 2027');
  expect(await sharedText()).toContain('6 Jan 2026 to 6 Jan 2027');

  await setDate('From', '2026-11-01');
  jest.setSystemTime(new Date('2027-01-07T08:00'));
  await returnToApp();
  expect(await sharedText()).toContain('1 Nov 2026 to 7 Jan 2027');
});
