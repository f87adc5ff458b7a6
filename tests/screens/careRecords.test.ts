// Adding, correcting and deleting one record of a series, and what that leaves alone.
import {
  addVaccine,
  card,
  deleteRecord,
  goHome,
  openRecord,
  pressAll,
  reads,
  seesRow,
} from '../support/errands';
import { dump, pending, rows } from '../support/journal';
import {
  button,
  choose,
  doesNotSee,
  launchWith,
  openDog,
  pick,
  press,
  sees,
  setDate,
  tab,
  type,
} from '../support/owner';
import { aCare, aDog, every, stoppedAt } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();
const start = (...careRecords) => launchWith({ dogs: [dog], careRecords });

beforeEach(() => setClock('2027-01-05T10:00'));

test('an old record typed in later does not take over the reminder', async () => {
  await start();
  for (const [day, duration] of [
    ['2024-03-10', '1-year'],
    ['2025-03-01', '3-year'],
    ['2023-02-01', '1-year'],
  ]) {
    await addVaccine('Rabies');
    await choose(duration);
    await setDate('Date given', day);
    await press('Save');
  }
  sees('Saved Rabies (1-year). Earlier record. Next due 1 Mar 2028');
  expect(pending()).toEqual([
    ['Biscuit: Rabies (3-year)', 'Due 1 Mar 2028', '2028-02-27T09:00:00.000Z'],
  ]);
  doesNotSee('Overdue');
});

describe('a lapsed rabies shot is overdue again', () => {
  const SECOND = /^Rabies.*, 1 Aug 2026/;
  const everyThreeYears = async () => {
    await press(/^Interval/);
    type({ Every: '3' });
  };
  const makeDental = async () => {
    await openRecord(SECOND);
    await pick('Type', 'Dental');
    await press('Save');
  };

  test.each([
    ['with its own interval is deleted', everyThreeYears, () => deleteRecord(SECOND)],
    ['becomes other care', everyThreeYears, makeDental],
    ['with no due date is deleted', () => press('Clear Next due'), () => deleteRecord(SECOND)],
  ])('when a later one %s', async (_, fillIn, takeAway) => {
    await start(aCare(dog, 'rabies_1yr', '2025-12-01'));
    const [first] = rows('careRecords');
    await addVaccine('Rabies');
    await setDate('Date given', '2026-08-01');
    await fillIn();
    await press('Save');
    doesNotSee('Overdue');
    await takeAway();
    expect(rows('careRecords')[0]).toEqual(first);
    expect(await card()).toContain('1 Dec 2026 Overdue');
    seesRow('Rabies (1-year), 35 days overdue, 1 Dec');
  });
});

test('a course goes on when the dose that ended it is deleted', async () => {
  const puppy = aDog({ birthDate: '2026-10-13' });
  const first = aCare(puppy, 'dhpp', '2026-12-08', { repeat: every(4, 'weeks') });
  await launchWith({ dogs: [puppy], careRecords: [first] });
  const before = dump();
  await press(/^DHPP/);
  await press('Make this the last dose of the course');
  await press('Save');
  await deleteRecord(/^DHPP,.* 5 Jan/);
  expect(dump()).toBe(before);
  await goHome();
  seesRow('DHPP, Due today');
});

test('an interval typed on a new dose leaves the one before as it was', async () => {
  await start(aCare(dog, 'flea_tick', '2026-11-20'));
  await press(/^Flea and tick/);
  await setDate('Date given', '2026-12-28');
  await press('Interval: Every month');
  await choose('weeks');
  type({ Every: '12' });
  await press('Save');
  expect(rows('careRecords').map(({ nextDue }) => nextDue)).toEqual(['2026-12-20', '2027-03-22']);
  expect(pending().map(([, body]) => body)).toEqual(['Due 22 Mar 2027']);
});

test.each([
  ['a Duration', every(2, 'years'), () => choose('3-year')],
  ['an interval', null, () => press(/^Interval/).then(() => choose('weeks'))],
])('an old paper with %s of its own leaves the latest dose alone', async (_, repeat, change) => {
  await start(aCare(dog, 'rabies_1yr', '2026-10-01', { repeat }));
  const state = () => [rows('careRecords')[0], rows('marks'), pending()];
  const before = state();
  await addVaccine('Rabies');
  await change();
  await setDate('Date given', '2022-10-01');
  reads('Earlier record.');
  await press('Save');
  expect(rows('careRecords')).toHaveLength(2);
  expect(state()).toEqual(before);
});

test('after a correction, the toast names the date that Home does', async () => {
  await start(aCare(dog, 'rabies_1yr', '2025-01-10'), aCare(dog, 'rabies_1yr', '2026-01-25'));
  await openRecord(/25 Jan 2026/);
  await setDate('Date given', '2024-01-25');
  await press('Save');
  reads('Earlier record. Overdue since 10 Jan 2026');
  await goHome();
  seesRow(/^Rabies.* overdue, 10 Jan 2026/);
});

test('the line beside Save goes by the series for the first of two doses on one day, and when it is stopped', async () => {
  const dental = aCare(dog, 'dental', '2026-07-01');
  const second = aCare(dog, 'rabies_3yr', '2026-06-01', { createdAt: '2026-06-02T00:00:00.000Z' });
  await launchWith({
    dogs: [dog],
    careRecords: [aCare(dog, 'rabies_1yr', '2026-06-01'), second, dental],
    marks: [stoppedAt(dental)],
  });
  await openRecord(/^Rabies \(1-year\)/);
  sees('Earlier record. Next due 1 Jun 2029');
  await press('Cancel');
  await press(/^Dental/);
  sees('Reminders stopped');
});

test('correcting Which vaccine keeps the owner’s date', async () => {
  await start(aCare(dog, 'rabies_1yr', '2026-06-01', { nextDue: '2027-09-09' }));
  await openRecord(/^Rabies/);
  await pick('Which vaccine', 'Leptospirosis');
  await press('Save');
  expect(rows('careRecords')).toMatchObject([{ subtype: 'leptospirosis', nextDue: '2027-09-09' }]);
});

test('a corrected name can move that record alone, with the date that the form showed', async () => {
  const leish = (day, fields) => aCare(dog, 'other', day, { product: 'Leish', ...fields });
  await start(
    leish('2026-01-20', { repeat: every(1, 'years') }),
    leish('2026-06-01', { repeat: every(8, 'months') }),
  );
  await openRecord(/^Leish,.* 1 Jun/);
  type({ Name: 'Giardia' });
  expect(button('Next due')).toHaveAccessibilityValue({ text: '1 Feb 2027' });
  await pressAll('Save', 'Only this one');
  await goHome();
  seesRow('Leish, Due in 15 days, 20 Jan');
  seesRow('Giardia, Due in 27 days, 1 Feb');
});

test('moving a dose onto a day that has one asks first', async () => {
  await start(aCare(dog, 'flea_tick', '2026-11-20'), aCare(dog, 'flea_tick', '2026-12-20'));
  const before = dump();
  await openRecord(/^Flea and tick,.* 20 Nov/);
  await setDate('Date given', '2026-12-20');
  await press('Save');
  sees('Flea and tick is already recorded for 20 Dec 2026.');
  await press('Cancel');
  expect(dump()).toBe(before);
});

test('a dose dated years ahead hides its series neither on Home nor in the Log, and Home points to it', async () => {
  await start(
    aCare(dog, 'heartworm_dose', '2026-10-05'),
    aCare(dog, 'heartworm_dose', '2031-03-01'),
  );
  await tab('Log');
  seesRow('Heartworm dose, 1 Mar 2031');
  seesRow('Heartworm dose, Overdue since 5 Nov, 5 Oct 2026');
  await goHome();
  seesRow('Heartworm dose, 2 months overdue, 5 Nov');
  await press(/^Heartworm dose · check the date/);
  await setDate('Date given', '2026-12-20');
  await press('Save');
  seesRow(/^Heartworm dose, Due in 15 days/);
  doesNotSee(/check the date/);
});

test('an archived dog’s records name no next date', async () => {
  await launchWith({
    dogs: [{ ...dog, archivedOn: '2027-01-01' }],
    careRecords: [aCare(dog, 'dental', '2026-07-01')],
  });
  await openDog('Biscuit');
  seesRow('Dental, 1 Jul 2026');
  await press(/^Dental/);
  doesNotSee(/Next due \d/);
});
