import * as fc from 'fast-check';
import { NO_MARKS } from '@/utils/model/care';
import { dayBetween, daysLater } from '../../../tests/support/arbitraries';
import {
  aMedicine,
  aSeries,
  daily,
  dog,
  lasting,
  short,
  twiceDaily,
  weekly,
} from '../../../tests/support/medicines';
import { aCare, aDog, atTimes, every, SETTINGS } from '../../../tests/support/records';
import { setTimeZone, ZONES } from '../../../tests/support/time';
import { planNotifications } from './notificationPlan';

const plan = (records, settings, now, dogs = [dog]) =>
  planNotifications(
    {
      series: records.map((latest) => ({ latest, misdated: null, marks: NO_MARKS })),
      medicines: [],
    },
    dogs,
    { ...SETTINGS, ...settings },
    { now: new Date(now), hour12: false, sleeps: false },
  ).notices;

test.each(ZONES)('in %s, the plan is the nearest 60 future moments at the local hour', (zone) => {
  setTimeZone(zone);
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone: zone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const series = fc.tuple(
    dayBetween('2027-01-01', '2027-12-31'),
    fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 400 })),
  );
  fc.assert(
    fc.property(
      fc.array(series, { maxLength: 120, size: 'max' }),
      fc.constantFrom(0, 1, 3, 7),
      // Earlier hours can be skipped by summer time, which the next test covers.
      fc.integer({ min: 3, max: 22 }),
      fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2027, 8, 1) }),
      (doses, leadDays, reminderHour, now) => {
        const due = doses.map(([given, days], index) =>
          aCare(dog, 'other', given, {
            product: `Vaccine ${index}`,
            repeat: every(days, 'days'),
          }),
        );
        const expected = doses
          .map(([given, days]) => daysLater(given, days > leadDays ? days - leadDays : days))
          .map((day) => `${day} ${String(reminderHour).padStart(2, '0')}:00`)
          .filter((moment) => moment > clock.format(now))
          .sort();
        const notices = plan(due, { leadDays, reminderHour }, now);
        expect(notices.map(({ at }) => clock.format(at))).toEqual(
          [...new Set(expected)].slice(0, 60),
        );
        expect(new Set(notices.map(({ id }) => id)).size).toBe(notices.length);
      },
    ),
  );
});

test('an hour that summer time skips becomes the next one', () => {
  setTimeZone('Europe/Berlin');
  const [{ at }] = plan([aCare(dog, 'dental', '2026-03-31')], { reminderHour: 2 }, 0);
  expect(at.toISOString()).toBe('2027-03-28T01:00:00.000Z');
});

test('one dog’s at the same moment are one notification, under the same identifier each time', () => {
  const otis = aDog({ name: 'Otis' });
  const care = [
    aCare(dog, 'dental', '2026-03-31'),
    aCare(dog, 'checkup', '2026-03-31'),
    aCare(otis, 'dental', '2026-03-31'),
  ];
  const [first, again] = [0, 1e12].map((now) => plan(care, {}, now, [dog, otis]));
  expect(first).toMatchObject([
    {
      title: 'Biscuit: Dental and Check-up',
      body: 'Dental: Due 31 Mar 2027\nCheck-up: Due 31 Mar 2027',
    },
    { title: 'Otis: Dental' },
  ]);
  expect(again).toEqual(first);
});

function planFor(schedule, settings = {}, phone = {}) {
  const now = new Date('2027-01-05T07:00');
  return planNotifications(
    { series: [], medicines: [], ...schedule },
    [dog],
    { ...SETTINGS, ...settings },
    { now, hour12: false, sleeps: false, ...phone },
  );
}
const timesOf = (...given) => planFor(...given).notices.map(({ wallTime }) => short(wallTime));
const dental = (nextDue, marks?) => aSeries(aCare(dog, 'dental', '2026-01-01', { nextDue }), marks);

test.each([
  ['2027-01-08', '01-08T09:00'],
  ['2027-01-09', '01-06T09:00'],
])('a reminder moved today to %s comes on %s', (to, moment) => {
  const moved = { from: '2027-01-01', to, on: '2027-01-05' };
  expect(timesOf({ series: [dental('2027-01-01', { moved })] })).toEqual([moment]);
});

test('Keep reminding adds the due date, and 1, 7 and 30 days after', () => {
  const { notices } = planFor({ series: [dental('2027-02-01')] }, { missedCare: 'keep' });
  expect(notices.map(({ wallTime, body }) => `${wallTime.slice(5, 10)} ${body}`)).toEqual([
    '01-29 Due 1 Feb 2027',
    '02-01 Due 1 Feb 2027',
    '02-02 Was due 1 Feb 2027',
    '02-08 Was due 1 Feb 2027',
    '03-03 Was due 1 Feb 2027',
  ]);
});

test('each due time has a notification, with its own amount and the instructions', () => {
  const insulin = aMedicine('01-05T20:00', [twiceDaily(lasting(10))], [], {
    instructions: 'With food',
  });
  const { notices, hasDoseTimes } = planFor({ medicines: [insulin] });
  expect([notices.length, hasDoseTimes]).toEqual([20, true]);
  expect(notices.slice(-2)).toMatchObject([
    { wallTime: '2027-01-14T20:00', title: 'Biscuit: Pill', body: 'Due at 20:00 · 6 · With food' },
    { wallTime: '2027-01-15T08:00', body: 'Due at 08:00 · 8 · With food' },
  ]);
});

test('a dose at intervals has the lead time’s, and always one on its day', () => {
  expect(timesOf({ medicines: [aMedicine('01-04', [weekly()], ['01-04'])] })).toEqual([
    '01-08T09:00',
    '01-11T09:00',
  ]);
  expect(timesOf({ medicines: [aMedicine('2026-12-31', [weekly()], ['2026-12-31'])] })).toEqual([
    '01-07T09:00',
  ]);
});

test('a prescription with no reminders has none', () => {
  expect(
    timesOf({ medicines: [aMedicine('01-05', [twiceDaily()], [], { state: 'silent' })] }),
  ).toEqual([]);
});

test.each([
  ['skip is due just after', '03-28', '2027-03-28T01:00:00.000Z'],
  ['repeat is due once', '10-31', '2027-10-31T00:30:00.000Z'],
])('a due time that the clocks %s', (_, day, instant) => {
  setTimeZone('Europe/Berlin');
  const { notices } = planFor({ medicines: [aMedicine(day, [daily('02:30', lasting(1))])] });
  expect(notices.map(({ at }) => at.toISOString())).toEqual([instant]);
});

test('doses never crowd out another series’ next, and the last before the gap says to open the app', () => {
  const medicines = [aMedicine('01-05', [atTimes({ '08:00': '1', '14:00': '1', '20:00': '1' })])];
  const { notices } = planFor({ series: [dental('2027-06-01')], medicines });
  expect([notices.length, notices.at(-1).title]).toEqual([60, 'Biscuit: Dental']);
  expect(
    notices.flatMap(({ body }, index) => (body.includes('Open the app') ? index : [])),
  ).toEqual([58]);
});

test.each([
  ['care is due later', { series: [dental('2027-03-22')] }, ['03-21T09:00']],
  ['doses go on', { medicines: [aMedicine('01-05', [twiceDaily()])] }, ['03-21T09:00']],
  [
    'nothing is due later',
    { series: [dental('2027-03-21')], medicines: [aMedicine('01-05', [twiceDaily(lasting(5))])] },
    [],
  ],
])(
  'a phone that puts apps to sleep warns after 75 days only if need be: %s',
  (_, schedule, warnings) => {
    const { notices } = planFor(schedule, {}, { sleeps: true });
    expect(notices.filter(({ dogId }) => !dogId).map(({ wallTime }) => short(wallTime))).toEqual(
      warnings,
    );
    expect(notices.length).toBeLessThanOrEqual(60);
  },
);

test('a notification is still due only until its dose is logged', () => {
  const planAfter = (doses) =>
    planFor({ medicines: [aMedicine('01-05', [twiceDaily()], doses, { id: 'pill' })] });
  const [subject] = planAfter([]).notices[0].subjects;
  expect([[], ['01-05T08:00']].map((doses) => planAfter(doses).stillDue.has(subject))).toEqual([
    true,
    false,
  ]);
});

test('nothing tells of a dose at intervals during a pause, not even the lead time', () => {
  const pause = { from: '2027-01-05T08:00', to: '2027-01-20T00:00' };
  const { notices } = planNotifications(
    { series: [], medicines: [aMedicine('01-08', [weekly()], [], { pause })] },
    [dog],
    SETTINGS,
    { now: new Date('2027-01-05T10:00'), hour12: false, sleeps: false },
  );
  expect(notices.map(({ wallTime }) => wallTime)).toEqual(['2027-01-20T09:00']);
});
