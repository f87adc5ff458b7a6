import {
  aMedicine,
  at,
  daily,
  doseDue,
  dosesAhead,
  lasting,
  monthly,
  short,
  twiceDaily,
  until,
  weekly,
} from '../../../tests/support/medicines';
import { asNeeded, atIntervals, atTimes, every } from '../../../tests/support/records';
import { dueTimesBetween, isCurrent, unloggedDose } from './dueDoses';
import { phasesOf } from './phases';
import { DAY, midnightOf, momentAt } from './wallClock';

const spans = (medicine, today = '01-05') =>
  phasesOf(medicine, at(today).day).map(({ start, last }) =>
    [start, last].map((minute) => (minute < Infinity ? short(momentAt(minute)) : '…')).join(' '),
  );

describe('at set times', () => {
  test.each([
    ['01-05T08:00', '01-14T20:00 6'],
    ['01-05T20:00', '01-15T08:00 8'],
  ])('twice a day for 10 days from %s is 20 doses, to %s', (start, last) => {
    const doses = dosesAhead(aMedicine(start, [twiceDaily(lasting(10))]), '01-05T07:00');
    expect([doses.length, doses.at(-1)]).toEqual([20, last]);
  });

  test('every 3 days for 7 days has three days of doses', () => {
    const medicine = aMedicine('01-05', [daily('08:00', { everyDays: 3, ...lasting(7) })]);
    expect(dosesAhead(medicine, '01-01')).toEqual([
      '01-05T08:00 1',
      '01-08T08:00 1',
      '01-11T08:00 1',
    ]);
  });

  test('a dose at the very end is the last, and an end before the start leaves none', () => {
    expect(spans(aMedicine('01-05', [twiceDaily(until('01-06T20:00'))]))).toEqual([
      '01-05T08:00 01-06T20:00',
    ]);
    expect(phasesOf(aMedicine('01-05', [twiceDaily(until('01-01'))]), '2027-01-05')).toMatchObject([
      { first: 0, end: 0 },
    ]);
  });

  test('a taper goes from step to step', () => {
    const steps = [
      twiceDaily(lasting(5)),
      daily('08:00', lasting(5)),
      daily('08:00', { everyDays: 2, ...lasting(10) }),
    ];
    expect(spans(aMedicine('01-05T20:00', steps))).toEqual([
      '01-05T20:00 01-10T08:00',
      '01-11T08:00 01-15T08:00',
      '01-17T08:00 01-25T08:00',
    ]);
  });

  test.each([
    ['daily, at half its spacing', daily('20:00'), '01-05T20:00'],
    ['daily, at less than half', daily('19:59'), '01-06T19:59'],
    ['at uneven times', atTimes({ '07:00': '1', '12:00': '1' }), '01-05T12:00'],
    ['twice every third day', twiceDaily({ everyDays: 3 }), '01-08T08:00'],
    ['weekly', weekly(), '01-12T00:00'],
    ['as needed', asNeeded('1'), '01-05T08:01'],
  ])('after a last dose at 08:00, a step given %s starts in its turn', (_, step, start) => {
    expect(spans(aMedicine('01-05', [twiceDaily(until('01-05T08:00')), step]))[1]).toBe(
      `${start} …`,
    );
  });

  const thrice = atTimes({ '07:00': '1', '15:00': '1', '23:00': '1' });

  test.each([
    ['once, then once in the evening', daily('08:00', lasting(1)), daily('20:00'), '01-06T20:00'],
    ['once, then twice', daily('08:00', lasting(1)), twiceDaily(), '01-06T08:00'],
    [
      'twice to the morning, then three times',
      twiceDaily(until('01-05T08:00')),
      thrice,
      '01-05T23:00',
    ],
    ['twice to the evening, then three times', twiceDaily(lasting(1)), thrice, '01-06T07:00'],
  ])('the last day of a step gets no more doses than its others: %s', (_, first, step, start) => {
    expect(spans(aMedicine('01-05', [first, step]))[1]).toBe(`${start} …`);
  });
});

describe('at intervals', () => {
  test('a dose is due on the first day, and stays overdue', () => {
    expect(doseDue(aMedicine('01-05', [weekly()]), '06-01')).toBe('01-05 w');
  });

  test('the next follows the last one given, and an extra dose moves nothing', () => {
    const doses = ['01-05', ['01-13', '01-12'], ['01-15', null]];
    expect(doseDue(aMedicine('01-05', [weekly()], doses), '01-15')).toBe('01-20 w');
  });

  test('a length counts logged doses, however late', () => {
    const doses = ['01-05', ['01-13', '01-12'], '01-20', '01-27'];
    const after = (count) => aMedicine('01-05', [weekly(lasting(4))], doses.slice(0, count));
    expect(doseDue(after(3), '02-20')).toBe('01-27 w');
    expect(isCurrent(after(4), at('01-27'))).toBe(false);
  });

  test('the last dose is foreseen from today once the next is overdue', () => {
    const medicine = aMedicine('01-05', [weekly(lasting(3))], ['01-05']);
    expect(spans(medicine, '01-06')).toEqual(['01-05T00:00 01-19T12:00']);
    expect(spans(medicine, '01-14')).toEqual(['01-05T00:00 01-21T12:00']);
    expect(spans(aMedicine('01-05', [weekly(until('01-20'))]))).toEqual([
      '01-05T00:00 01-19T12:00',
    ]);
  });

  test('a dose is due on the last day, and not after it', () => {
    expect(doseDue(aMedicine('01-05', [weekly(until('01-12'))], ['01-05']), '01-06')).toBe(
      '01-12 w',
    );
    expect(doseDue(aMedicine('01-05', [weekly(until('01-11'))], ['01-05']), '01-06')).toBeNull();
  });

  test('a course that runs off the calendar has no last dose, and nothing after it', () => {
    const steps = [atIntervals(every(999, 'years'), '1', lasting(999)), weekly()];
    expect(spans(aMedicine('01-05', steps))).toEqual(['01-05T00:00 …']);
  });

  test('a moved date holds only while the interval gives the day that it moved', () => {
    const moved = (to) => [weekly({ moved: { from: '2027-01-12', to, on: '2027-01-06' } })];
    expect(doseDue(aMedicine('01-05', moved('2027-01-20'), ['01-05']), '01-06')).toBe('01-20 w');
    expect(doseDue(aMedicine('01-05', moved('2027-01-20'), [['01-06', '01-05']]), '01-06')).toBe(
      '01-13 w',
    );
    expect(doseDue(aMedicine('01-05', moved('2027-01-05'), ['01-05']), '01-06')).toBe('01-12 w');
  });

  test('the step after starts from the last dose as given, or from the day of a skipped one', () => {
    const given = aMedicine(
      '01-05',
      [weekly(lasting(1)), twiceDaily()],
      [['01-07T07:00', '01-05']],
    );
    expect(doseDue(given, '01-07T07:30')).toBe('01-08T08:00 8');
    const moved = { from: '2027-01-12', to: '2027-01-19', on: '2027-01-12' };
    const skipped = aMedicine(
      '01-05',
      [weekly({ moved, ...until('01-15') }), monthly()],
      ['01-05'],
    );
    expect(doseDue(skipped, '01-12')).toBe('02-12 m');
  });

  test('where an early dose makes two steps overlap, each time is due once and can be logged', () => {
    const steps = [daily('08:00', lasting(3)), weekly(lasting(1)), twiceDaily(lasting(1))];
    const medicine = aMedicine('01-05', steps, [['01-05T09:00', '01-14']]);
    const { day } = at('01-06');
    const times = dueTimesBetween(phasesOf(medicine, day), midnightOf(day), midnightOf(day) + DAY);
    expect(times.map(({ time, amount }) => `${time} ${amount}`)).toEqual(['08:00 1', '20:00 6']);
    expect(times.map(({ answers }) => unloggedDose(medicine, answers, day))).toEqual(times);
  });

  test('what follows has no due times until the doses before it are logged', () => {
    expect(dosesAhead(aMedicine('01-05', [weekly(lasting(1)), twiceDaily()]), '01-20')).toEqual([
      '01-05 w',
    ]);
  });

  test('each dose counts for one step', () => {
    const steps = [weekly(lasting(2)), monthly(lasting(2))];
    expect(doseDue(aMedicine('01-05', steps, ['01-05', '01-12']), '01-13')).toBe('02-12 m');
    const early = aMedicine('01-05', steps, ['01-05', '01-12', ['02-10', '02-12']]);
    expect(doseDue(early, '02-13')).toBe('03-10 m');
  });

  test('a dose counts for its own step, also before the last day of the step before', () => {
    const steps = [monthly(until('01-31')), weekly(lasting(1))];
    const [, { next }] = phasesOf(aMedicine('01-05', steps, ['01-05']), '2027-01-06');
    expect(next.day).toBe('2027-01-12');
    expect(
      doseDue(aMedicine('01-05', steps, ['01-05', ['01-12', next.answers]]), '01-13'),
    ).toBeNull();
  });

  test('a step that would have no dose is passed over', () => {
    const steps = [daily('08:00', lasting(1)), monthly(until('01-20')), weekly()];
    expect(doseDue(aMedicine('01-05', steps), '01-06')).toBe('02-12 w');
  });

  test('a step with a start of its own takes no dose from before it', () => {
    const steps = [daily('08:00', lasting(1)), weekly({ start: '2027-03-01T00:00' })];
    expect(doseDue(aMedicine('01-05', steps, [['01-12', '01-12']]), '02-01')).toBe('03-01 w');
  });

  test('doses from before the step don’t count for it', () => {
    const doses = [
      ['01-05', '01-05'],
      ['01-06T08:00', '01-06T08:00'],
    ];
    expect(doseDue(aMedicine('01-06', [weekly()], doses), '01-06')).toBe('01-06 w');
    const steps = [daily('08:00', lasting(1)), weekly(lasting(1)), monthly()];
    expect(doseDue(aMedicine('01-05', steps, [doses[0], ['01-12', '01-12']]), '01-13')).toBe(
      '02-12 m',
    );
  });
});

test('as needed, nothing is due, and a length is in days', () => {
  const medicine = aMedicine('01-05T15:00', [asNeeded('1', lasting(3))]);
  expect(doseDue(medicine, '01-05')).toBeNull();
  expect(spans(medicine)).toEqual(['01-05T15:00 01-07T23:59']);
  expect(spans(aMedicine('01-05', [asNeeded('1', until('01-09'))]))).toEqual([
    '01-05T00:00 01-09T23:59',
  ]);
});
