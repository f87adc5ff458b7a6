import { expect } from '@playwright/test';
import { daysLater } from '../support/arbitraries';
import { aBackup, aCare, aDog, every } from '../support/records';
import { test, TODAY, travelTo } from './preview';

test('through two weeks on three medicines, Home says what was given and what is next', async ({
  app,
  page,
}, { outputDir }) => {
  test.slow();
  const dog = aDog();
  const medicine = (product, dose, fields) =>
    aCare(dog, 'medication', TODAY, { product, dose, ...fields });
  await app.start(
    aBackup({
      dogs: [dog],
      careRecords: [
        medicine('Amoxicillin', '250 mg', {
          timeGiven: '08:00',
          plan: { times: ['08:00', '20:00'], lastDay: daysLater(TODAY, 9) },
        }),
        medicine('Gabapentin', '100 mg', {
          dateGiven: daysLater(TODAY, -1),
          timeGiven: '21:00',
          plan: { times: ['21:00'] },
        }),
        medicine('Prednisone', '5 mg', { repeat: every(2, 'days') }),
      ],
    }),
  );
  const shows = (row) => expect(app.button(row)).toBeVisible();
  const give = (name) => app.press(`Done: ${name}, Biscuit`);
  async function at(day, time) {
    await page.emulateMedia({ colorScheme: time > '18:00' || time < '06:00' ? 'dark' : 'light' });
    await travelTo(app, daysLater(TODAY, day), time);
    await page.clock.fastForward(9000); // Past the last toast.
  }
  const look = (name) => page.screenshot({ path: `${outputDir}/${name}.png` });

  for (let day = 0; day < 14; day++) {
    const isOnCourse = day < 10;
    const skipsMorning = day === 3;
    if (day > 0) {
      await at(day, '08:20');
      if (!isOnCourse) await expect(app.button(/^Amoxicillin/)).toBeHidden();
      else await shows(/^Amoxicillin · overdue since 08:00/);
      if (day % 2 === 0) await shows(/^Prednisone · due today/);
      await look(`${day}-morning`);
      if (isOnCourse && !skipsMorning) await give('Amoxicillin');
      if (day % 2 === 0) await give('Prednisone');
    }
    await at(day, '19:30');
    await shows(/^Gabapentin · due at 21:00/);
    if (isOnCourse) {
      await shows(
        skipsMorning ? /due at 20:00.*08:00 not logged$/ : /due at 20:00.*Given today at 08:\d0$/,
      );
      await look(`${day}-evening`);
      await give('Amoxicillin');
      await shows(
        day < 9 ? /^Amoxicillin · due tomorrow at 08:00.*19:30/ : /^Amoxicillin · no more doses/,
      );
    }
    await (day === 5 ? at(6, '00:20') : at(day, '21:05'));
    await shows(
      day === 5 ? /^Gabapentin · due yesterday at 21:00/ : /^Gabapentin · overdue since 21:00/,
    );
    await look(`${day}-night`);
    await give('Gabapentin');
    await shows(/^Gabapentin · due (tomorrow )?at 21:00.*Given today/);
  }

  const { careRecords } = (await app.backUp()).contents;
  const count = (name) => careRecords.filter(({ product }) => product === name).length;
  expect(['Amoxicillin', 'Gabapentin', 'Prednisone'].map(count)).toEqual([19, 15, 7]);
});
