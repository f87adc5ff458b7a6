import { currentTime } from '@/services/device/clock';
import { agendaOf } from '@/utils/agenda/items';
import { rows, seed } from '../../../tests/support/journal';
import { aCare, aDog, aPrescription, atTimes } from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';
import { logDone, readSchedule } from './schedule';

const dog = aDog();
const STALE = 'That dose is no longer the one that is due.';

async function shownNow() {
  const now = currentTime();
  return agendaOf(await readSchedule(dog.id, now.day), [dog], now)[0];
}

beforeEach(() => setClock('2027-01-05T08:00'));

test('Done on a row from the morning doesn’t log the evening’s dose', async () => {
  const step = atTimes({ '08:00': '8 units', '20:00': '6 units' });
  await seed({ dogs: [dog], prescriptions: [aPrescription(dog, 'Insulin', '2027-01-05', [step])] });
  const shown = await shownNow();
  setClock('2027-01-05T20:00');
  const confirm = jest.fn(async () => false);
  expect(await logDone(shown, confirm)).toBeNull();
  expect(confirm.mock.calls).toMatchObject([
    [{ dose: { answers: '2027-01-05T08:00' }, doubts: [{ kind: 'offTime' }] }],
  ]);
  expect(rows('careRecords')).toEqual([]);
});

test('a second Done on the same row logs nothing', async () => {
  await seed({ dogs: [dog], careRecords: [aCare(dog, 'flea_tick', '2026-12-01')] });
  const shown = await shownNow();
  await logDone(shown);
  await expect(logDone(shown)).rejects.toThrow(STALE);
  expect(rows('careRecords')).toHaveLength(2);
});
