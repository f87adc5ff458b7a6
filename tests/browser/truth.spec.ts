// The documents print nothing that the dates deny, and leave out nothing that was prescribed.
import { expect } from '@playwright/test';
import { daysFrom } from '../support/patients';
import {
  aBackup,
  aCare,
  aCheckIn,
  aDog,
  aDose,
  aPrescription,
  asNeeded,
  atTimes,
  aWalk,
  aWeight,
  every,
} from '../support/records';
import { test, TODAY, travelTo } from './preview';

const dog = aDog();
const twice = (amount, step) => atTimes({ '08:00': amount, '20:00': amount }, step);
const lasting = (length) => ({ end: { length } });

for (const format of ['A4', 'Letter'])
  test.describe(format, () => {
    async function printed(app, paper, contents, day = TODAY) {
      await app.start(aBackup({ dogs: [dog], ...contents }));
      await travelTo(app, day);
      await app.openDog(dog.name);
      await app.press('Export');
      return app.print(`Print ${paper}`, format);
    }

    test('case 112: a duration is printed only beside the date that it gives', async ({ app }) => {
      const careRecords = [
        aCare(dog, 'rabies_1yr', '2025-03-10', { nextDue: '2028-03-10' }),
        aCare(dog, 'dhpp_3yr', '2025-03-10', { repeat: every(1, 'years') }),
        aCare(dog, 'bordetella_1yr', '2025-03-10', { nextDue: null }),
        aCare(dog, 'rabies_3yr', '2022-03-10'),
      ];
      const { text } = await printed(app, 'Vaccination card', { careRecords });
      expect(text).toContain('Rabies 10 Mar 2025 10 Mar 2028');
      expect(text.match(/\w+ \(\d-year\)/g)).toEqual(['Rabies (3-year)']);
    });

    test('case 115: what ended lately is on page one, also with no dose logged', async ({
      app,
    }) => {
      const prescriptions = [
        aPrescription(dog, 'Prednisolone', TODAY, [twice('20 mg', lasting(10))]),
        aPrescription(dog, 'Gabapentin', TODAY, [asNeeded('100 mg')], {
          state: 'finished',
          finishedOn: '2027-01-09',
        }),
        aPrescription(dog, 'Amoxicillin', '2026-12-01', [twice('250 mg', lasting(10))]),
      ];
      const { pages, text } = await printed(app, 'Visit summary', { prescriptions }, '2027-01-18');
      const [pageOne] = pages[0].split('History, ');
      expect(pageOne).toMatch(
        /5 Jan 2027 to 14 Jan 2027 Prednisolone .*20 mg · every day · 08:00, 20:00 no dose logged/,
      );
      expect(pageOne).toContain('5 Jan 2027 to 9 Jan 2027 Gabapentin');
      expect(pageOne).not.toContain('Amoxicillin');
      expect(text).toContain('1 Dec 2026 to 10 Dec 2026 Amoxicillin');
    });

    test('case 116: a taper is a row for each step, with how often', async ({ app }) => {
      const daily = (step) => atTimes({ '08:00': '20 mg' }, step);
      const steps = [
        twice('20 mg', lasting(7)),
        daily(lasting(7)),
        daily({ everyDays: 2, ...lasting(14) }),
      ];
      const taper = aPrescription(dog, 'Prednisolone', '2026-10-01', steps);
      const careRecords = [
        ...daysFrom('2026-10-01', 1, '2026-10-07').map((day) => `${day}T20:00`),
        ...[
          ...daysFrom('2026-10-01', 1, '2026-10-14'),
          ...daysFrom('2026-10-16', 2, '2026-10-28'),
        ].map((day) => `${day}T08:00`),
      ].map((moment) => aDose(taper, moment));
      const { text } = await printed(app, 'Visit summary', { prescriptions: [taper], careRecords });
      expect(
        text.replace(/ Prednisolone Prescription, ended| Last logged \d+ Oct| 2026/g, ''),
      ).toContain(
        [
          '16 Oct to 28 Oct 7 20 mg · every 2 days · 08:00',
          '8 Oct to 14 Oct 7 20 mg · every day · 08:00',
          '1 Oct to 7 Oct 14 20 mg · every day · 08:00, 20:00',
        ].join(' '),
      );
    });

    test('case 117: page one has the weight in kg, a count of the medicines, and a dose’s note and time', async ({
      app,
    }) => {
      const prescriptions = Array.from({ length: 8 }, (_, index) =>
        aPrescription(dog, `Medicine ${index + 1}`, '2026-12-01', [twice('5 mg')]),
      );
      const careRecords = [
        aDose(prescriptions[0], '2027-01-04T20:00', { notes: 'Collapsed' }),
        aCare(dog, 'medication', '2027-01-04', { product: 'Diazepam', timeGiven: '21:15' }),
      ];
      const { pages } = await printed(app, 'Visit summary', {
        prescriptions,
        careRecords,
        weights: [aWeight(dog, '2027-01-01', 11.4)],
        settings: { weightUnit: 'lb' },
      });
      expect(pages[0]).toMatch(/Latest weight 25\.1 lb \(11\.4 kg\).*Current prescriptions \(8\)/);
      expect(pages[0]).toMatch(
        /4 Jan 2027, 20:00 Medicine 1.*Collapsed.*4 Jan 2027, 21:15 Diazepam/,
      );
    });

    test('case 117: an archived dog’s summary has no dose after its last day', async ({ app }) => {
      const [pill, later] = [
        ['Vetmedin', '2026-06-01'],
        ['Afterwards', '2026-06-11'],
      ].map(([name, day]) => aPrescription(dog, name, day, [twice('5 mg')]));
      const { text } = await printed(app, 'Visit summary', {
        dogs: [{ ...dog, archivedOn: '2026-06-10' }],
        prescriptions: [pill, later],
        careRecords: ['06-10', '06-11', '08-01'].map((day) => aDose(pill, `2026-${day}T08:00`)),
      });
      expect(text).toContain('10 Jun 2026, 08:00');
      expect(text).not.toMatch(/11 Jun 2026|1 Aug 2026|Afterwards/);
    });

    test('case 147: notes on walks are on page one, a list that is cut short says so, and soft stool is counted', async ({
      app,
    }) => {
      const seizures = daysFrom('2026-12-17', 3, '2027-01-04').map((day, index) =>
        aCheckIn(dog, day, { note: `Seizure ${index + 1}` }),
      );
      const soft = daysFrom('2026-11-01', 1, '2026-11-10').map((day) =>
        aCheckIn(dog, day, { stool: 'soft' }),
      );
      const walks = daysFrom('2026-12-10', 1, '2027-01-04').map((day) =>
        aWalk(dog, `${day}T18:00:00-08:00`, { notes: day === '2027-01-04' ? 'Collapsed' : 'Slow' }),
      );
      const checkIns = [...seizures, ...soft, aCheckIn(dog, '2026-11-11', { stool: 'none' })];
      const { pages, text } = await printed(app, 'Visit summary', { checkIns, walks });
      expect(pages[0]).toMatch(
        /check-ins of note \(last 3 of 7\).*Seizure 7.*notes on walks \(last 3 of 14\) Date Note 4 Jan 2027, 18:00 Collapsed/,
      );
      expect(text).toContain('Soft stool on 10 days. No stool on 1 day.');
      expect(text).toContain('Notes on walks (last 20 of 26)');
    });

    test('case 148: each day of a medicine that is given as needed, and the last two weeks’ on page one', async ({
      app,
    }) => {
      const diazepam = aPrescription(dog, 'Diazepam', '2026-02-01', [asNeeded('10 mg')]);
      const days = ['2026-03-03', '2026-08-14', '2027-01-02', '2027-01-03', '2027-01-04'];
      const careRecords = days.map((day) => aDose(diazepam, `${day}T23:00`));
      const { text } = await printed(app, 'Visit summary', {
        prescriptions: [diazepam],
        careRecords,
      });
      const [pageOne, history] = text.split('History, ');
      expect(pageOne).toContain('Doses given: 2 Jan 2027 (1), 3 Jan 2027 (1), 4 Jan 2027 (1)');
      expect(history).toContain('3 Mar 2026 (1), 14 Aug 2026 (1), 2 Jan 2027 (1), 3 Jan 2027 (1)');
    });

    test('case 149: a step counts all its doses, and tells of its pause and its last dose', async ({
      app,
    }) => {
      const daily = (name, first, step, fields) =>
        aPrescription(dog, name, first, [atTimes({ '08:00': '1 tab' }, step)], fields);
      const course = daily('Cerenia', '2026-10-01', lasting(5));
      const rested = daily(
        'Apoquel',
        '2026-11-01',
        {},
        { pause: { from: '2026-11-10T07:00', to: '2026-11-22T00:00' } },
      );
      const ended = daily('Carprofen', '2026-12-30', {}, { state: 'finished', finishedOn: TODAY });
      const given = (one, from, to) =>
        daysFrom(from, 1, to).map((day) => aDose(one, `${day}T08:00`));
      const careRecords = [
        ...given(course, '2026-10-01', '2026-10-05'),
        ...given(rested, '2026-11-01', '2026-11-09'),
        ...given(ended, '2026-12-30', '2026-12-31'),
      ];
      careRecords[0].clinic = 'Town Vets';
      const { text } = await printed(app, 'Visit summary', {
        prescriptions: [course, rested, ended],
        careRecords,
      });
      expect(text).toMatch(
        /Cerenia Prescription, ended 5 1 tab .*Cerenia As prescribed 1 tab Town Vets/,
      );
      expect(text).toContain('Paused 10 Nov 2026 to 21 Nov 2026');
      expect(text.split('History, ')[0]).toMatch(/Carprofen .* Last logged 31 Dec 2026/);
    });

    test('case 150: page one has each amount of the last two weeks', async ({ app }) => {
      const step = (amount, start, until) => twice(amount, { start, end: until && { until } });
      const steps = [
        step('16 units', null, '2026-12-10T20:00'),
        step('18 units', '2026-12-11T08:00', '2026-12-29T20:00'),
        step('20 units', '2026-12-30T08:00', '2027-01-01T20:00'),
        step('22 units', '2027-01-02T08:00', null),
      ];
      const { text } = await printed(app, 'Visit summary', {
        prescriptions: [aPrescription(dog, 'Insulin', '2026-11-01', steps)],
      });
      const [pageOne] = text.split('History, ');
      expect(pageOne).toMatch(
        /22 units .* since 2 Jan 2027 at 08:00 Before: 20 units .* to 1 Jan 2027 at 20:00 Before: 18 units/,
      );
      expect(pageOne).not.toContain('16 units');
    });
  });
