import { readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { phone } from '../fakes/phone';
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
import { aCare, aDog, aPhoto, aWeight } from '../support/records';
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

async function openExport(contents) {
  await launchWith({ dogs: [dog], ...contents });
  await openDog('Biscuit');
  await press('Export');
}

test('case 96: with six full photos on each of six vaccines, both documents print and say what they left out', async () => {
  const vaccines = ['rabies_1yr', 'dhpp', 'bordetella', 'leptospirosis', 'lyme', 'influenza'];
  const careRecords = vaccines.map((vaccine) => aCare(dog, vaccine, '2026-12-01'));
  const full = (mark) => `/9j/${mark}`.padEnd(1_333_332, 'A');
  const photos = careRecords.flatMap((record, index) =>
    [1, 2, 3, 4, 5, 6].map((number) => aPhoto(dog, full(`V${index}N${number}`), record)),
  );
  await openExport({ careRecords, photos: [aPhoto(dog, full('Face')), ...photos] });

  await press('Share Vaccination card');
  const marks = readFileSync(phone.shared.at(-1).path, 'utf8').match(/(?<=9j\/)V\dN\d/g);
  expect(marks.filter((mark) => mark.endsWith('N1'))).toHaveLength(6);
  expect(marks.filter((mark) => mark.endsWith('N2'))).toHaveLength(2);
  expect(lastSharedPdf().text).toContain('28 more photos are left out');
  await press('Share Visit summary');
  expect(lastSharedPdf().text).toContain('28 more photos are left out');
  expect(phone.shared).toHaveLength(2);
});

test('case 97: a request for a PDF that is never answered ends within a minute, and Export works again', async () => {
  await openExport();
  phone.printerHangs = true;
  await press('Share Vaccination card');
  await wait(52_000);
  sees('Couldn’t make the PDF. The phone didn’t finish it. Try again.');
  phone.printerHangs = false;
  await press('Share Vaccination card');
  expect(phone.shared).toHaveLength(1);
});
