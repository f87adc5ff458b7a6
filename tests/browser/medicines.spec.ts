import { expect } from '@playwright/test';
import { daysLater } from '../support/arbitraries';
import { aBackup, aDog, aPrescription, atIntervals, atTimes, every } from '../support/records';
import { test, TODAY, travelTo } from './preview';

async function prescribe(app, values) {
  await app.press('Add care');
  await app.pick('Type', 'Medication');
  await app.press(/^New prescription/);
  await app.fill(values);
}

/** 20 mg twice a day for 2 days, then each morning for 3, then 10 mg every other day for 4. */
async function prescribeTaper(app) {
  await prescribe(app, { Name: 'Prednisone', Amount: '20 mg' });
  await app.choose('2', 'Times a day');
  await app.choose('Number of days');
  await app.fill({ Days: '2' });
  for (const [number, Amount, Days] of [
    [2, '20 mg', '3'],
    [3, '10 mg', '4'],
  ]) {
    await app.press('Then…');
    const step = app.step(number);
    await step.choose('1');
    await step.choose('Number of days');
    await step.fill({ Amount, Days });
  }
  await app.step(3).press('Not every day');
}

async function prescribeInsulin(app) {
  await prescribe(app, { Name: 'Insulin' });
  await app.choose('2', 'Times a day');
  await app.press('Amounts differ');
  await app.fill({ 'Amount 1': '8 units', 'Amount 2': '6 units' });
  await app.press(/^Instructions/);
  await app.fill({ Instructions: 'After a meal' });
}

async function prescribeInjection(app) {
  await prescribe(app, { Name: 'Librela', Amount: '20 mg' });
  await app.choose('At intervals');
  await app.fill({ Every: '1' });
  await app.choose('months');
  await app.press(/^Starts/);
  await app.choose('Already given');
  await app.fill({ 'Date given': '2026-12-09' });
}

/** An owner's days with the app. Each `look` keeps a picture. */
function owner(app, outputDir) {
  let pictures = 0;
  async function look(name) {
    const number = String(++pictures).padStart(2, '0');
    await app.page.screenshot({ path: `${outputDir}/${number}-${name}.png` });
  }
  async function at(day, time) {
    await app.page.emulateMedia({ colorScheme: time > '18:00' ? 'dark' : 'light' });
    await app.page.clock.fastForward(9000); // Past the last toast.
    await travelTo(app, daysLater(TODAY, day), time);
  }
  const shows = (row) => expect(app.button(row)).toBeVisible();
  async function give(name, amount) {
    await shows(new RegExp(`^${name}, ${amount}, `));
    await app.press(`Done: ${name}, Biscuit`);
    await expect(app.text(`Logged ${name} · ${amount}`)).toBeVisible();
    await expect(app.button(`Done: ${name}, Biscuit`)).toBeHidden();
  }

  return { look, at, shows, give };
}

test('through a taper that the vet changes, beside insulin and an injection, only what was given is stored', async ({
  app,
}, { outputDir }) => {
  test.slow();
  const { look, at, shows, give } = owner(app, outputDir);
  await app.start(aBackup({ dogs: [aDog()] }));
  await at(0, '15:00');
  for (const fillIn of [prescribeTaper, prescribeInsulin, prescribeInjection]) {
    await fillIn(app);
    await look(fillIn.name);
    await app.save();
  }
  await shows(/^Librela, 20 mg, Due in 4 days/);
  await at(0, '19:45');
  await shows(/^Insulin, 6 units, Due at 20:00, After a meal$/);
  await look('first-evening');
  await give('Prednisone', '20 mg');
  await give('Insulin', '6 units');

  // The morning's prednisone is missed.
  await at(1, '08:10');
  await give('Insulin', '8 units');
  await at(1, '20:05');
  await shows(/^Prednisone, 20 mg, Due at 20:00, 1 not logged/);
  await look('missed');
  await give('Prednisone', '20 mg');

  // The evening's insulin is given after midnight, and still answers the evening.
  await at(2, '00:30');
  await shows(/^Insulin, 6 units, Was due at 20:00 yesterday/);
  await app.press(/^Insulin/);
  await look('late');
  await app.press('Just now: 20:00 yesterday');
  await shows('Yesterday, 20:00 · 6 units, Given at 00:30 today');
  await app.press('Back');
  await app.press(/^Prednisone/);
  await app.press('Skip: 08:00 yesterday');
  await app.press('Back');
  await at(2, '08:00');
  await give('Insulin', '8 units');
  await give('Prednisone', '20 mg');
  await shows(/^Prednisone, 20 mg given at 08:00$/);

  // He won't eat his supper, so there is no insulin.
  await at(2, '19:50');
  await app.press(/^Insulin/);
  await app.press('Skip: 20:00');
  await look('skip');
  await app.press('Back');
  await shows(/^Insulin, 8 units given at 08:00$/);
  await look('skipped');
  await at(3, '08:00');
  await expect(app.button(/not logged/)).toBeHidden();
  await give('Insulin', '8 units');
  await give('Prednisone', '20 mg');

  // At noon the vet lowers the rest of this step.
  await at(3, '12:00');
  await app.press(/^Prednisone/);
  await app.press('Change');
  await app.step(1).fill({ Amount: '15 mg' });
  await look('change');
  await app.save();
  await app.press('Back');
  await shows(/^Prednisone, 20 mg given at 08:00$/);
  await app.openDog('Biscuit');
  await app.tab('Schedule');
  await shows(/^Prednisone.*15 mg · 08:00 · .*to 10 Jan, 10 mg · every 2 days · 08:00 · to 14 Jan/);
  await look('schedule');
  await app.press('Back');
  await app.tab('Home');

  const taper = { 4: '15 mg', 5: '15 mg', 7: '10 mg', 9: '10 mg' };
  for (let day = 4; day <= 9; day++) {
    await at(day - 1, '20:00');
    await give('Insulin', '6 units');
    await at(day, '08:00');
    await shows(/^Insulin, 8 units, Due at 08:00,/);
    if (day === 5 || day === 6) await look(`day-${day}`);
    await give('Insulin', '8 units');
    if (day === 5) await give('Librela', '20 mg');
    if (taper[day]) await give('Prednisone', taper[day]);
    else await expect(app.button('Done: Prednisone, Biscuit')).toBeHidden();
  }
  await look('last-dose');
  await at(10, '08:00');
  await expect(app.button(/^Prednisone.*[Dd]ue/)).toBeHidden();
  await shows(/^Librela, 20 mg, Due in 26 days, 10 Feb$/);
  await app.tab('Log');
  await shows(/^Prednisone.*14 Jan 2027/);
  await look('log');

  const { careRecords } = (await app.backUp()).contents;
  const given = (name) =>
    careRecords
      .filter(({ product }) => product === name)
      .map(({ answers, dose }) => `${answers.slice(8)} ${dose}`);
  expect(given('Prednisone')).toEqual([
    ...['05T20:00', '06T20:00', '07T08:00', '08T08:00'].map((due) => `${due} 20 mg`),
    ...['09T08:00 15 mg', '10T08:00 15 mg', '12T08:00 10 mg', '14T08:00 10 mg'],
  ]);
  expect(given('Insulin')).toHaveLength(17);
  expect(given('Insulin').slice(2, 5)).toEqual([
    '06T20:00 6 units',
    '07T08:00 8 units',
    '08T08:00 8 units',
  ]);
  expect(given('Librela')).toHaveLength(2);

  await app.openDog('Biscuit');
  await app.press('Export');
  const [current, finished] = (await app.print('Print Visit summary')).text.split(
    'other medication',
  );
  expect(current).toContain('Insulin 8 units at 08:00 · 6 units at 20:00 · every day After a meal');
  expect(current).not.toContain('Prednisone');
  expect(finished).toMatch(/2 10 mg .* 2 15 mg .* 1 20 mg .* 3 20 mg/);
});

const answersIn = async (app) =>
  (await app.backUp()).contents.careRecords.map(
    ({ answers, dose }) => `${answers.slice(8)} ${dose}`,
  );

test('drops every four hours are offered one at a time, through the night', async ({ app }, {
  outputDir,
}) => {
  const { look, at, shows, give } = owner(app, outputDir);
  await app.start(aBackup({ dogs: [aDog()] }));
  await at(0, '13:00');
  await prescribe(app, { Name: 'Ofloxacin', Amount: '1 drop' });
  await app.choose('More', 'Times a day');
  await app.choose('6', 'Times a day');
  await app.choose('Number of days');
  await app.fill({ Days: '1' });
  await look('form');
  await app.save();
  for (const [day, time] of [
    [0, '14:05'],
    [0, '18:00'],
    [0, '22:20'],
    [1, '06:00'],
    [1, '10:00'],
  ]) {
    await at(day, time);
    if (time === '06:00') {
      await shows(/^Ofloxacin, 1 drop, Due at 06:00, 1 not logged$/);
      await look('slept');
    }
    await give('Ofloxacin', '1 drop');
  }
  await at(1, '14:00');
  await expect(app.button('Done: Ofloxacin, Biscuit')).toBeHidden();
  expect(await answersIn(app)).toEqual(
    ['05T14:00', '05T18:00', '05T22:00', '06T06:00', '06T10:00'].map((due) => `${due} 1 drop`),
  );
});

test('a tablet on Monday, Wednesday and Friday keeps its days when the vet halves it', async ({
  app,
}, { outputDir }) => {
  const { look, at, give } = owner(app, outputDir);
  await app.start(aBackup({ dogs: [aDog()] }));
  await prescribe(app, { Name: 'Palladia', Amount: '20 mg' });
  await app.press('Not every day');
  await app.choose('Chosen weekdays');
  for (const name of ['Mon', 'Wed', 'Fri']) await app.page.getByRole('checkbox', { name }).click();
  await look('form');
  await app.save();
  await at(1, '08:00');
  await give('Palladia', '20 mg');
  await at(2, '12:00');
  await app.press(/^Palladia/);
  await app.press('Change');
  await app.fill({ Amount: '10 mg' });
  await look('change');
  await app.save();
  await app.press('Back');
  for (const day of [3, 4, 5, 6]) {
    await at(day, '08:00');
    if (day === 3 || day === 6) await give('Palladia', '10 mg');
    else await expect(app.button('Done: Palladia, Biscuit')).toBeHidden();
  }
  expect(await answersIn(app)).toEqual(['06T08:00 20 mg', '08T08:00 10 mg', '11T08:00 10 mg']);
});

test('after a careless fortnight, the backup has just what the dog really had', async ({ app }, {
  outputDir,
}) => {
  test.slow();
  const { look, at, shows, give } = owner(app, outputDir);
  const dog = aDog();
  const prescriptions = [
    aPrescription(dog, 'Insulin', TODAY, [atTimes({ '08:00': '8 units', '20:00': '6 units' })]),
    aPrescription(dog, 'Apoquel', TODAY, [atTimes({ '08:00': '16 mg' })]),
    aPrescription(dog, 'Adequan', TODAY, [atIntervals(every(1, 'weeks'), '1 ml')]),
  ];
  await app.start(aBackup({ dogs: [dog], prescriptions }));
  const had = [];
  const has = (name, day, time, amount) =>
    had.push(`${name} ${daysLater(TODAY, day)} ${time} ${amount}`);
  async function onDoses(name, ...taps) {
    await app.press(new RegExp(`^${name}`));
    for (const tap of taps) await (typeof tap === 'function' ? tap() : app.press(tap));
    await look(name);
    await app.press('Back');
  }

  /** The days on which it went otherwise, by the morning that sorts it out. */
  const mishaps = {
    // Last night's insulin was given and not logged.
    2: () => onDoses('Insulin', 'On time: 20:00 yesterday'),
    // Nothing was logged all weekend, and Sunday's pill was really missed.
    async 6() {
      await shows(/^Insulin, 8 units, Due at 08:00, 4 not logged$/);
      const weekend = ['20:00 yesterday', '08:00 yesterday', '20:00 on 9 Jan', '08:00 on 9 Jan'];
      await onDoses('Insulin', ...weekend.map((dose) => `On time: ${dose}`));
      await onDoses(
        'Apoquel',
        'On time: 08:00 yesterday',
        'Undo',
        'Skip: 08:00 yesterday',
        'On time: 08:00 on 9 Jan',
      );
    },
    // The injection was two days late, and is logged the day after. Tonight's insulin is tapped by mistake.
    async 10() {
      const fillIn = () => app.fill({ 'Date given': '2027-01-14', 'Time given': '18:00' });
      await onDoses('Adequan', /^Tue 12 Jan/, fillIn, app.save);
      await onDoses('Insulin', 'Just now: 20:00', () => look('question'), 'Cancel');
    },
    // He spat out yesterday's pill, which was logged, and had only half his evening's insulin.
    async 12() {
      await onDoses('Apoquel', /^Yesterday/, 'Delete dose', 'Delete', 'Skip: 08:00 yesterday');
      await onDoses(
        'Insulin',
        /^Yesterday, 20:00/,
        () => app.fill({ Amount: '3 units' }),
        app.save,
      );
    },
  };

  has('Adequan', 0, '08:10', '1 ml');
  has('Adequan', 9, '18:00', '1 ml');
  for (let day = 0; day < 14; day++) {
    const isWeekend = day === 4 || day === 5;
    const isEveningLogged = !isWeekend && day !== 1;
    has('Insulin', day, isWeekend ? '08:00' : '08:10', '8 units');
    has('Insulin', day, isEveningLogged ? '20:20' : '20:00', day === 11 ? '3 units' : '6 units');
    if (day !== 5 && day !== 11) has('Apoquel', day, isWeekend ? '08:00' : '08:10', '16 mg');
    if (isWeekend) continue;

    await at(day, '08:10');
    await mishaps[day]?.();
    await expect(app.button(/not logged/)).toBeHidden();
    await give('Insulin', '8 units');
    await give('Apoquel', '16 mg');
    if (day === 0) await give('Adequan', '1 ml');
    await at(day, '20:20');
    if (isEveningLogged) await give('Insulin', '6 units');
  }
  await shows(/^Adequan, 1 ml, Due in 3 days/);
  const { careRecords } = (await app.backUp()).contents;
  const stored = careRecords.map(
    (one) => `${one.product} ${one.dateGiven} ${one.timeGiven} ${one.dose}`,
  );
  expect(stored.sort()).toEqual(had.sort());
});
