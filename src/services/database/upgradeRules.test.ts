// What an upgrade makes of journals that the older model could not describe well.
import { makeVisitSummary } from '@/services/journal/documents';
import { syncReminders } from '@/services/journal/reminders';
import { logDone, readHome } from '@/services/journal/schedule';
import { actionsOf } from '@/utils/agenda/actions';
import { agendaOf, doneOf } from '@/utils/agenda/items';
import { describeOnSchedule } from '@/utils/agenda/rowText';
import { phone } from '../../../tests/fakes/phone';
import { daysLater } from '../../../tests/support/arbitraries';
import { backedUp, pending, restoreText, textOf } from '../../../tests/support/journal';
import {
  aBackup,
  aCare,
  aDog,
  aPrescription,
  asNeeded,
  atIntervals,
  atTimes,
  every,
  SETTINGS,
} from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';
import { aCareV1, backupV1 } from '../../../tests/support/version1';
import { aPlanV2, backupV2 } from '../../../tests/support/version2';

const dog = aDog();
const now = { day: '2027-01-05', time: '08:00' };
beforeEach(() => setClock(`${now.day}T${now.time}`));

/** Restores a journal of one series, and gives its item. */
async function upgrade(backup) {
  await restoreText(JSON.stringify(backup));
  const items = agendaOf(await readHome([dog], now.day), [dog], now);
  expect(items).toHaveLength(1);
  return items[0];
}

describe.each(['medication', 'other'])('where two spellings of 0.1.0 join (%s)', (what) => {
  const first = (fields) =>
    aCareV1(dog, what, '2026-12-01', { product: 'Cytopoint 20 mg', ...fields });
  const second = (day, fields) => aCareV1(dog, what, day, { product: 'Cytopoint 20mg', ...fields });
  const byHand = first({ nextDue: '2027-01-20' });
  const monthly = every(1, 'months');

  test.each([
    ['has no date', second('2026-12-10')],
    ['is stopped', second('2026-12-10', { repeat: monthly, nextDue: null })],
    ['is dated by a wrong clock', second('2028-02-08')],
    ['runs from a wrong clock', second('2028-02-08', { nextDue: '2028-03-08' })],
  ])('a running reminder wins over a later one that %s', async (_, later) => {
    expect((await upgrade(backupV1(dog, [byHand, later]))).due.day).toBe('2027-01-20');
  });

  test('the later of two running reminders wins', async () => {
    const later = second('2026-12-10', { nextDue: '2027-02-10' });
    expect((await upgrade(backupV1(dog, [byHand, later]))).due.day).toBe('2027-02-10');
  });

  test('a reminder that a later dose has met is counted from that dose', async () => {
    const records = [first({ repeat: monthly, nextDue: '2027-01-01' }), second('2027-01-03')];
    expect((await upgrade(backupV1(dog, records))).due.day).toBe('2027-02-03');
  });
});

describe('a daily medication of 0.2.0', () => {
  const dose = (moment, amount) => {
    const [day, timeGiven = null] = moment.split('T');
    return aCare(dog, 'medication', day, { product: 'Insulin', timeGiven, dose: amount });
  };
  const days = (count, last = '2027-01-04') =>
    Array.from({ length: count }, (_, index) => daysLater(last, index + 1 - count)).flatMap(
      (day) => [dose(`${day}T08:05`, '8 units'), dose(`${day}T19:50`, '6 units')],
    );
  const twiceADay = (doses, fields) =>
    upgrade(
      backupV2(dog, doses, [
        aPlanV2(doses[0], { rhythm: 'daily', times: ['08:00', '20:00'], ...fields }),
      ]),
    );

  test('keeps each time’s amount on Home, in notifications, for Done and for the vet', async () => {
    const item = await twiceADay(days(365));
    expect(item.due).toMatchObject({ answers: '2027-01-05T08:00', amount: '8 units' });

    await logDone(item);
    expect((await backedUp()).careRecords.at(-1)).toMatchObject({ dose: '8 units' });

    phone.permission = 'granted';
    await syncReminders();
    expect(pending().slice(0, 2).map(String)).toEqual([
      expect.stringMatching(/6 units.*2027-01-05T20:00/),
      expect.stringMatching(/8 units.*2027-01-06T08:00/),
    ]);

    const { html } = await makeVisitSummary(dog, { from: '2026-01-05', to: now.day }, SETTINGS);
    expect(textOf(html)).toContain('8 units at 08:00 · 6 units at 20:00');
    expect(html.match(/<tr/g).length).toBeLessThan(10);
  });

  test.each([
    [
      'one varied in the last week',
      [...days(3, '2026-12-28'), dose('2026-12-29T08:00', '9 units'), ...days(6)],
    ],
    ['a time has had no dose', [dose('2027-01-04T08:00', '8 units')]],
    ['a time has no amount', [dose('2027-01-04T08:00', '8 units'), dose('2027-01-04T20:00', null)]],
    [
      'one is from an earlier course',
      [...days(9, '2026-03-01'), dose('2027-01-04T08:00', '2 units')],
    ],
  ])('asks for its amounts to be checked where %s', async (_, doses) => {
    expect(doneOf(await twiceADay(doses), now)).toBe('open');
  });

  test.each([
    ['after the evening’s dose', 18],
    ['before the evening’s dose', 17],
  ])(
    'case 108: where two times became one %s, the amount is that time’s, and to be checked',
    async (_, count) => {
      const { medicine } = await twiceADay(days(9).slice(0, count), { times: ['20:00'] });
      expect(medicine.prescription).toMatchObject({
        amountsToCheck: true,
        steps: [{ times: [{ time: '20:00', amount: '6 units' }] }],
      });
      const { html } = await makeVisitSummary(dog, { from: '2026-01-05', to: now.day }, SETTINGS);
      expect(textOf(html)).not.toMatch(/8 units (at|· every day ·) 20:00/);
    },
  );

  test('trusts amounts that have been the same for a week', async () => {
    const item = await twiceADay([dose('2026-12-28T08:00', '9 units'), ...days(7)]);
    expect(doneOf(item, now)).toBe('log');
  });

  test('if finished, asks for a check of doubtful amounts only once it is resumed', async () => {
    const item = await twiceADay([dose('2027-01-04T08:00', '8 units')], { finished: true });
    const resumed = actionsOf(item, now).find(({ name }) => name === 'Resume').to;
    const warnings = [item, resumed].map((one) => describeOnSchedule(one, now).warning);
    expect(warnings).toEqual([null, 'Check the amounts']);
  });

  test('has doses that answer across midnight, or with no time the first free one, or none if double', async () => {
    const given = ['2027-01-03T00:30', '2027-01-03', '2027-01-03T08:10', '2027-01-03T08:20'];
    await twiceADay(given.map((moment) => dose(moment, '8 units')));
    expect((await backedUp()).careRecords.map(({ answers }) => answers)).toEqual([
      '2027-01-02T20:00',
      '2027-01-03T20:00',
      '2027-01-03T08:00',
      null,
    ]);
  });

  test.each(['2027-01-02', '2028-02-09'])('stays paused by a pause set on %s', async (movedOn) => {
    const item = await twiceADay(days(7), { movedOn, movedTo: '2028-02-10' });
    expect(item.due.answers).toBe('2028-02-10T08:00');
  });
});

test('a medication with only a due date has one dose due on that day, and then ends', async () => {
  const given = aCareV1(dog, 'medication', '2026-12-01', { product: 'Drops', nextDue: now.day });
  await logDone(await upgrade(backupV1(dog, [given])));
  expect(agendaOf(await readHome([dog], now.day), [dog], now)[0].due).toBeNull();
});

test('a medication given once becomes a dose with no prescription', async () => {
  const given = aCare(dog, 'medication', '2026-12-01', { product: 'Cerenia' });
  await restoreText(JSON.stringify(backupV2(dog, [given], [aPlanV2(given, { rhythm: 'once' })])));
  expect(await backedUp()).toMatchObject({ prescriptions: [], careRecords: [given] });
});

test('a series’ interval goes to the records whose dates it gave, and to the latest', async () => {
  const repeat = every(2, 'months');
  const records = [
    aCare(dog, 'deworming', '2026-01-01'),
    aCare(dog, 'deworming', '2026-04-01', { repeat }),
    aCare(dog, 'deworming', '2026-12-01', { nextDue: '2027-01-20' }),
  ];
  await upgrade(backupV2(dog, records, [aPlanV2(records[0], { repeat })]));
  expect((await backedUp()).careRecords).toEqual([
    records[0],
    records[1],
    { ...records[2], repeat },
  ]);
});

test('a medication at intervals is due as it was, even if the clock was behind at the upgrade', async () => {
  const doses = ['2026-11-20', '2026-12-20'].map((day) =>
    aCare(dog, 'medication', day, { product: 'Librela' }),
  );
  const plan = aPlanV2(doses[0], { rhythm: 'interval', repeat: every(1, 'months') });
  setClock('2001-01-01T00:00');
  expect((await upgrade(backupV2(dog, doses, [plan]))).due.day).toBe('2027-01-20');
});

test('a date that no interval gives any longer becomes the owner’s', async () => {
  const record = { ...aCare(dog, 'dental', '2026-12-01'), nextDue: '2027-03-03' };
  const { latest } = await upgrade(backupV2(dog, [record], [aPlanV2(record)]));
  expect(latest).toEqual({ ...record, nextDueOverridden: true });
});

test('a medication whose last day has passed is not overdue for a dose that was never logged', async () => {
  const given = aCare(dog, 'medication', '2026-11-01', { product: 'Librela' });
  const plan = aPlanV2(given, {
    rhythm: 'interval',
    repeat: every(1, 'months'),
    lastDay: '2027-01-04',
  });
  expect((await upgrade(backupV2(dog, [given], [plan]))).due).toBeNull();
});

test('a medication of 0.1.0 with no reminder is of unknown state, and has no step', async () => {
  const given = aCareV1(dog, 'medication', '2026-12-01', {
    product: 'Apoquel',
    repeat: every(1, 'days'),
    nextDue: null,
  });
  const { medicine } = await upgrade(backupV1(dog, [given]));
  expect(medicine.prescription).toMatchObject({ state: 'unknown', steps: [] });
});

test('a dose of 0.1.0 that a wrong clock dated ahead does not hide its series', async () => {
  const records = [
    aCareV1(dog, 'dental', '2026-01-20', { nextDue: '2027-01-20' }),
    aCareV1(dog, 'dental', '2030-01-01', { nextDue: '2031-01-01' }),
  ];
  expect((await upgrade(backupV1(dog, records))).due.day).toBe('2027-01-20');
});

test('a dose brought forward from beyond a medication’s last day is still due, and is its last', async () => {
  const given = aCare(dog, 'medication', '2026-12-20', { product: 'Librela' });
  const plan = aPlanV2(given, {
    rhythm: 'interval',
    repeat: every(1, 'months'),
    lastDay: '2027-01-10',
    movedTo: now.day,
    movedOn: now.day,
  });
  const item = await upgrade(backupV2(dog, [given], [plan]));
  expect(item.due?.day).toBe(now.day);
  await logDone(item);
  expect(agendaOf(await readHome([dog], now.day), [dog], now)[0].due).toBeNull();
});

describe('what means nothing in version 3', () => {
  const backwards = (step) => ({
    ...step,
    start: '2027-01-04T08:00',
    end: { until: '2027-01-01T23:59' },
  });
  const { weekdays, ...daily } = atTimes({ '08:00': '1' });
  const pause = { from: '2027-01-09T00:00', to: '2027-01-09T00:00' };

  test.each([
    [
      'a pause that ends as it starts',
      { steps: [{ ...daily, start: '2027-01-01T00:00' }], pause },
      '2027-01-05',
    ],
    ['a step at set times that ends before it starts', { steps: [backwards(daily)] }, undefined],
    [
      'such a step at intervals',
      { steps: [backwards(atIntervals(every(1, 'days'), '1'))] },
      undefined,
    ],
    ['such a step before another', { steps: [backwards(asNeeded('1')), daily] }, '2027-01-05'],
    [
      'two such steps',
      { steps: [backwards(daily), { ...backwards(daily), start: null }] },
      undefined,
    ],
  ])('%s is tidied, and refused in version 4', async (_, fields, due) => {
    const prescription = { ...aPrescription(dog, 'Pill', '', []), ...fields };
    const file = aBackup({ dogs: [dog], prescriptions: [prescription] });
    const item = await upgrade({ ...file, schemaVersion: 3 });
    expect(item.due?.day).toBe(due);
    expect(item.medicine.prescription.steps).toHaveLength(1);
    expect(await backedUp()).not.toHaveProperty('partial');

    prescription.steps = prescription.steps.map((step) => ({ ...step, weekdays }));
    await expect(restoreText(JSON.stringify(file))).rejects.toThrow(/starts/);
  });
});
