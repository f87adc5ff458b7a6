// No reminder ends unasked, and no interval outlives what it was for.
import {
  addCare,
  addVaccine,
  goHome,
  isNotOffered,
  openRecord,
  openSchedule,
  pressAll,
  reads,
  seesRow,
} from '../support/errands';
import { dump, rows } from '../support/journal';
import {
  choose,
  doesNotSee,
  launchWith,
  openDog,
  pick,
  press,
  sees,
  setDate,
  type,
} from '../support/owner';
import { aCare, aDog, every, marksOn } from '../support/records';
import { setClock } from '../support/time';

const dog = aDog();
const start = (...careRecords) => launchWith({ dogs: [dog], careRecords });
const last = () => rows('careRecords').at(-1);
const leish = (day, fields?) => aCare(dog, 'other', day, { product: 'Leish', ...fields });
const yearly = { repeat: every(1, 'years') };

beforeEach(() => setClock('2027-01-05T10:00'));

describe('case 143', () => {
  async function expectAsked(name, ...taps) {
    const before = dump();
    await pressAll(...taps);
    sees(`End the reminder for ${name}?`);
    await press('Cancel');
    expect(dump()).toBe(before);
    await pressAll(...taps, 'End it');
    expect(dump()).not.toBe(before);
  }

  test('deleting the dose that reminds asks, while an earlier one has no date', async () => {
    await start(leish('2026-06-01', yearly), leish('2025-06-01'));
    await openRecord(/1 Jun 2026/);
    await expectAsked('Leish', 'Delete record', 'Delete');
  });

  test('or was stopped', async () => {
    const [first, second] = ['2026-10-01', '2026-12-20'].map((day) => aCare(dog, 'flea_tick', day));
    await launchWith({
      dogs: [dog],
      careRecords: [first, second],
      marks: [marksOn(first, { stoppedAfter: first.dateGiven })],
    });
    await openRecord(/20 Dec 2026/);
    await expectAsked('Flea and tick', 'Delete record', 'Delete');
  });

  test('so does correcting its date to before that one', async () => {
    await start(leish('2026-06-01', yearly), leish('2025-06-01'));
    await openRecord(/1 Jun 2026/);
    await setDate('Date given', '2024-06-01');
    await expectAsked('Leish', 'Save');
  });

  test('and correcting a Lyme that is due to another vaccine', async () => {
    await start(aCare(dog, 'lyme', '2026-01-10'));
    await openRecord(/^Lyme/);
    await pick('Which vaccine', 'Other');
    type({ Name: 'Giardia' });
    await expectAsked('Giardia', 'Save');
  });

  test('and ending the course of such a vaccine', async () => {
    await start(leish('2026-12-15', { repeat: every(3, 'weeks') }));
    await pressAll(/^Leish/, 'Make this the last dose of the course');
    await expectAsked('Leish', 'Save');
  });

  test.each([
    ['clearing the date', () => press('Clear Next due')],
    ['Doesn’t repeat', () => press(/^Interval/).then(() => choose('Doesn’t repeat'))],
  ])('%s doesn’t ask', async (_, end) => {
    await start(leish('2026-06-01', yearly));
    await openRecord(/^Leish/);
    await end();
    await press('Save');
    expect(last().nextDue).toBeNull();
  });

  test('nor does deleting the only record', async () => {
    await start(leish('2026-06-01', yearly));
    await openRecord(/^Leish/);
    await pressAll('Delete record', 'Delete');
    expect(rows('careRecords')).toEqual([]);
  });
});

describe('case 144', () => {
  test.each([
    [every(2, 'weeks'), '2021-03-01', '2027-03-01'],
    [every(2, 'weeks'), '2026-06-02', '2026-12-15'],
    [every(1, 'months'), '2021-03-01', '2027-01-01'],
  ])(
    'an interval of %j, last used on %s, makes the next due on %s',
    async (repeat, day, nextDue) => {
      await start(aCare(dog, 'deworming', day, { repeat }));
      await addCare('Deworming');
      await setDate('Date given', '2026-12-01');
      await press('Save');
      expect(last().nextDue).toBe(nextDue);
    },
  );

  const flea = (day, product, weeks?) =>
    aCare(dog, 'flea_tick', day, { product, repeat: weeks ? every(weeks, 'weeks') : null });

  test.each([
    ['as the next dose', [flea('2026-10-13', 'Bravecto', 12)], () => press(/^Flea/), 'NexGard'],
    ['in a stored one', [flea('2027-01-05', 'Bravecto', 12)], () => openRecord(/^Flea/), 'NexGard'],
    [
      'back to one with its own',
      [flea('2026-06-01', 'Bravecto', 12), flea('2026-12-05', 'NexGard')],
      () => press(/^Flea/),
      'bravecto',
    ],
  ])('another product asks for its interval, %s', async (_, records, open, Product) => {
    await start(...records);
    await open();
    type({ Product });
    await press('Save');
    sees(/^Give an interval or a date/);
    await pressAll(/^Use the suggestion/, 'Save');
    expect(last()).toMatchObject({ product: Product, nextDue: '2027-02-05' });
  });

  test.each([
    ['both go by the usual one', flea('2026-12-05', 'Frontline'), 'NexGard', '2027-02-05'],
    ['it is the same one', flea('2026-10-13', 'Bravecto', 12), 'bravecto ', '2027-03-30'],
  ])('it doesn’t where %s', async (_, record, Product, nextDue) => {
    await start(record);
    await press(/^Flea/);
    type({ Product });
    await press('Save');
    expect(last().nextDue).toBe(nextDue);
  });
});

test('case 145: Done at home copies no clinic', async () => {
  await start(aCare(dog, 'flea_tick', '2026-12-05', { clinic: 'Town Vets' }));
  await press(/^Done/);
  expect(rows('careRecords').map(({ clinic }) => clinic)).toEqual(['Town Vets', null]);
});

test('case 145: Skip moves on by at least half an interval', async () => {
  await start(
    aCare(dog, 'flea_tick', '2026-10-14', { repeat: every(12, 'weeks'), nextDue: '2027-01-05' }),
  );
  await pressAll(/^Flea/, 'Skip');
  reads('Next due 31 Mar 2027');
});

describe('case 146', () => {
  test('a date that has passed reads as overdue on the dog’s Care, and on Schedule', async () => {
    await start(aCare(dog, 'bordetella', '2026-05-14'));
    await openDog('Biscuit');
    seesRow(/^Bordetella, Overdue since 14 Nov/);
    await goHome();
    await openSchedule();
    doesNotSee(/Next due/);
  });

  test('a visit that is logged from its own row answers it, though it is early', async () => {
    await start(aCare(dog, 'vet_visit', '2026-12-20', { nextDue: '2027-01-07' }));
    await pressAll(/^Vet visit/, 'Save');
    isNotOffered(/^Vet visit/);
  });

  test('Home says that no vaccine is recorded, also while other care is coming up', async () => {
    await start(aCare(dog, 'deworming', '2026-10-20'));
    sees('No vaccine is recorded for Biscuit.');
    await addVaccine('Rabies');
    await press('Save');
    doesNotSee(/No vaccine/);
  });
});
