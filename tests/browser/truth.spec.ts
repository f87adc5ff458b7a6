// The documents print nothing that the dates deny, and leave out nothing that was prescribed.
import { expect } from '@playwright/test';
import { daysFrom } from '../support/patients';
import {
  aBackup,
  aCare,
  aDog,
  aDose,
  aPrescription,
  asNeeded,
  atTimes,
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
        text.replaceAll(' Prednisolone Prescription, ended', '').replaceAll(' 2026', ''),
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
        /4 Jan 2027, 21:15 Diazepam.*4 Jan 2027, 20:00 Medicine 1.*Collapsed/,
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
  });
