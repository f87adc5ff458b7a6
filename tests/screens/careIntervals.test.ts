import {
  addCare,
  addVaccine,
  alarms,
  BORDETELLA,
  deleteRecord,
  DHPP,
  isChosen,
  openRecord,
  reads,
  seesRow,
} from '../support/errands';
import { rows } from '../support/journal';
import {
  choose,
  doesNotSee,
  launchWith,
  openDog,
  press,
  sees,
  setDate,
  type,
} from '../support/owner';
import { aCare, aDog, every } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();
const start = (...careRecords) => launchWith({ dogs: [dog], careRecords });

beforeEach(() => setClock('2027-01-05T10:00'));

const bornOn = (birthDate) => launchWith({ dogs: [aDog({ birthDate })] });
const dueDates = () => rows('careRecords').map(({ nextDue }) => nextDue);

test('the next-due date follows the interval until it is set or cleared by hand', async () => {
  await start();
  await addVaccine(BORDETELLA);
  reads('Next due 5 Jul 2027');
  sees('A suggestion. Your vet’s date comes first.');
  await setDate('Next due', '2027-08-01');
  await setDate('Date given', '2027-01-02');
  reads('Next due 1 Aug 2027');
  await press('Clear Next due');
  reads('No further reminder');
  await press('Interval: Doesn’t repeat');
  await choose('Repeats');
  type({ Every: '12' });
  await press('Save');
  expect(rows('careRecords')).toMatchObject([{ nextDue: '2028-01-02', nextDueOverridden: 0 }]);
});

test('Doesn’t repeat, then Repeats, is a year again', async () => {
  await start();
  await addVaccine('Rabies');
  await press('Interval: Every year');
  await choose('Doesn’t repeat');
  doesNotSee(/Next due \d/);
  await choose('Repeats');
  reads('Next due 5 Jan 2028');
});

test('a hand-set date and the owner’s interval can each be taken back', async () => {
  await start(aCare(dog, 'dental', '2026-03-01', { repeat: every(2, 'years'), nextDue: null }));
  await openRecord(/^Dental/);
  await press('Follow the interval');
  reads('Next due 1 Mar 2028');
  await press('Interval: Every 2 years');
  await press(/^Use the suggestion/);
  await press('Save');
  expect(rows('careRecords')).toMatchObject([{ nextDue: '2027-03-01', nextDueOverridden: 0 }]);
  expect(alarms()).toEqual(['2027-02-26T09:00']);
});

test('Bordetella lasts 6 months or, if chosen, a year, and the next dose starts from that choice', async () => {
  await start();
  await addVaccine(BORDETELLA);
  isChosen('6 months');
  await choose('1 year');
  await setDate('Date given', '2026-01-10');
  await press('Save');
  await press(/^Bordetella \(1-year\), Due in 5 days/);
  isChosen('1 year');
  await choose('6 months');
  await press('Save');
  expect(dueDates()).toEqual(['2027-01-10', '2027-07-05']);
  expect(alarms()).toEqual(['2027-07-02T09:00']);
});

test.each([
  ['Add care', () => addCare('Deworming')],
  ['its row on Home', () => press(/^Deworming/)],
])('a dose added through %s starts from the owner’s interval, in plain view', async (_, open) => {
  await start(aCare(dog, 'deworming', '2026-12-05', { repeat: every(1, 'months') }));
  await open();
  seesRow('Interval: Every month');
  await press('Save');
  sees('Saved Deworming. Next due 5 Feb 2027');
});

test('choosing a Duration replaces the owner’s interval', async () => {
  await start(aCare(dog, 'rabies_1yr', '2025-01-10', { repeat: every(2, 'years') }));
  await press(/^Rabies/);
  reads('Next due 5 Jan 2029');
  await choose('1-year');
  await press('Save');
  expect(dueDates()).toEqual(['2027-01-10', '2028-01-05']);
});

test('a puppy’s DHPP is due in three weeks', async () => {
  await bornOn('2026-11-01');
  await addVaccine(DHPP);
  await setDate('Date given', '2026-12-27');
  sees('This dose is part of a starting course.');
  await press('Save');
  seesRow('DHPP, Due in 12 days, 17 Jan');
});

test.each([
  ['4', 'weeks', ['2026-12-01', '2026-12-29'], '2027-12-29'],
  ['1', 'months', ['2026-12-03', '2027-01-03'], '2028-01-03'],
])(
  'the owner’s interval of %s %s ends with the puppy’s course',
  async (count, unit, days, booster) => {
    await bornOn('2026-09-08');
    await addVaccine(DHPP);
    await setDate('Date given', '2026-11-03');
    await press('Interval: Every 3 weeks');
    await choose(unit);
    type({ Every: count });
    await press('Save');
    for (const day of days) {
      await addVaccine(DHPP);
      await setDate('Date given', day);
      await press('Save');
    }
    expect(dueDates()).toEqual([...days, booster]);
  },
);

test.each([
  ['Rabies', '2026-09-01', '2026-12-22', 'rabies_3yr', '2027-12-22'],
  [DHPP, '2026-09-08', '2027-01-03', 'dhpp_3yr', '2028-01-03'],
])(
  'a puppy’s 3-year %s counts for one, and the form says why',
  async (name, born, day, subtype, nextDue) => {
    await bornOn(born);
    await addVaccine(name);
    await choose('3-year');
    await setDate('Date given', day);
    reads('Under 12 months of age, this dose counts for 1 year');
    await press('Save');
    expect(rows('careRecords')).toMatchObject([{ subtype, nextDue }]);
  },
);

test('one tap makes a dose the last of its course, and one takes that back', async () => {
  const puppy = aDog({ birthDate: '2026-10-27' });
  await launchWith({ dogs: [puppy], careRecords: [aCare(puppy, 'dhpp', '2026-12-22')] });
  await press(/^DHPP/);
  doesNotSee('1-year');
  await press('Make this the last dose of the course');
  await press('Let the course go on');
  reads('Next due 26 Jan 2027');
  await press('Make this the last dose of the course');
  await press('Save');
  sees('Saved DHPP. Next due 5 Jan 2028');
});

test.each([
  ['Yes', '26 Jan 2027'],
  ['No', '5 Jan 2028'],
])(
  'an adult’s only leptospirosis dose asks if it was the first, and %s gives %s',
  async (answer, next) => {
    await bornOn('2024-01-01');
    await addVaccine('Leptospirosis');
    await press('Save');
    sees('Choose one.');
    await choose(answer, 'First dose ever?');
    await press('Save');
    sees(`Saved Leptospirosis. Next due ${next}`);
  },
);

test('a suggested date follows the series’ first dose, when one is added and when it is deleted', async () => {
  await bornOn('2026-08-01');
  await addVaccine('Lyme');
  doesNotSee('First dose ever?');
  await press('Save');
  await addVaccine('Lyme');
  await setDate('Date given', '2026-12-15');
  await press('Save');
  expect(dueDates()).toEqual(['2028-01-05', '2027-01-05']);
  await deleteRecord(/^Lyme,.* 15 Dec/);
  expect(dueDates()).toEqual(['2027-01-26']);
});

test('a birth date after a record is refused by that record’s name, and a true one corrects its suggestion', async () => {
  await start(aCare(dog, 'rabies_3yr', '2025-06-01'));
  await openDog('Biscuit');
  await press('Edit');
  await setDate('Birth date', '2026-12-01');
  await press('Save');
  sees('Can’t be after the first entry: Rabies (3-year) on 1 Jun 2025.');
  expect(dueDates()).toEqual(['2028-06-01']);
  await setDate('Birth date', '2025-02-01');
  await press('Save');
  expect(dueDates()).toEqual(['2026-06-01']);
});
