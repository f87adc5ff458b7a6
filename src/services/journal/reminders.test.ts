import { read, write } from '@/services/database/connection';
import { dogsTable } from '@/services/database/tables';
import { toDay } from '@/utils/basics/dates';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { phone } from '../../../tests/fakes/phone';
import { pending, seed } from '../../../tests/support/journal';
import { aCare, aDog, every } from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';
import { keepRemindersInSync, readReminderTrouble, syncReminders } from './reminders';

const vaccines = (dog, count, given = '2027-01-01') =>
  Array.from({ length: count }, (_, index) =>
    aCare(dog, 'other', given, {
      product: `${given} ${index}`,
      repeat: every(10 + index, 'days'),
    }),
  );

async function syncWith(count, overdue = 0) {
  const dog = aDog();
  await seed({
    dogs: [dog],
    careRecords: [...vaccines(dog, count).reverse(), ...vaccines(dog, overdue, '2026-01-01')],
  });
  await syncReminders();
  return dog;
}

beforeEach(() => {
  setClock('2027-01-05T10:00');
  phone.permission = 'granted';
});

test('of 70 series due ahead and 5 overdue, the nearest 60 future ones are pending', async () => {
  await syncWith(70, 5);
  expect(pending().map(([title]) => title)).toEqual(
    Array.from({ length: 60 }, (_, index) => `Biscuit: 2027-01-01 ${index}`),
  );
});

test('replacing 60 with 60 others never runs into the system’s cap', async () => {
  await syncWith(60);
  const { id } = await syncWith(60);
  expect([...phone.pending.values()].map(({ content }) => content.data.dogId)).toEqual(
    Array(60).fill(id),
  );
});

test('new ones are scheduled before old ones are cancelled', async () => {
  await syncWith(2);
  const verbs = [];
  phone.onNotificationCall = (verb) => verbs.push(verb);
  await syncWith(2);
  expect(verbs).toEqual(['schedule', 'schedule', 'cancel', 'cancel']);
});

test('alarms that a force-stop cleared are set again', async () => {
  await syncWith(2);
  phone.pending.forEach((notification) => (notification.armed = false));
  await syncReminders();
  expect([...phone.pending.values()].map(({ armed }) => armed)).toEqual([true, true]);
});

test('one that cannot be scheduled does not hold up the rest', async () => {
  let calls = 0;
  phone.onNotificationCall = () => {
    if (++calls === 1) throw new Error('Refused');
  };
  await syncWith(3);
  expect(pending()).toHaveLength(2);
  expect((await readReminderTrouble()).error.message).toBe('Refused');
});

test('two syncs do not overlap', async () => {
  await syncWith(2);
  const steps = [];
  sqlite.onCall = (sql) => sql.includes('FROM settings') && steps.push('read');
  phone.onNotificationCall = (verb) => steps.push(verb);
  await Promise.all([syncReminders(), syncReminders()]);
  expect(steps).toEqual(['read', 'schedule', 'schedule', 'read', 'schedule', 'schedule']);
});

test('a change of dogs alone plans the notifications again', async () => {
  const pip = aDog({ name: 'Pip' });
  phone.permission = 'granted';
  await seed({ dogs: [pip], careRecords: [aCare(pip, 'lyme', toDay(new Date()))] });
  const stop = keepRemindersInSync();
  await syncReminders();
  await write(['dogs'], (db) => dogsTable.save(db, { ...pip, name: 'Pippa' }));
  // Syncs and reads take turns, so these outlast one that was started.
  for (let turn = 0; turn < 200; turn++) await read(async () => {});
  stop();
  expect(pending().map(([title]) => title)).toEqual(['Pippa: Lyme']);
});
