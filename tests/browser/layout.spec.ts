import { expect } from '@playwright/test';
import { PHONE_WIDTH, TYPE } from '@/config/theme';
import {
  aBackup,
  aCare,
  aDog,
  aDose,
  aPrescription,
  atIntervals,
  atTimes,
  aWalk,
  aWeight,
  every,
} from '../support/records';
import { test, travelTo } from './preview';

const dog = aDog();

/** An iPhone SE, less its status bar, and what its keyboard leaves of that. */
const WHOLE = { width: 375, height: 647 };
const ABOVE_KEYBOARD = { width: 375, height: 387 };

/** As a phone's text size does, it enlarges the letters and not the boxes around them. */
async function enlargeText(page, scale) {
  await page.evaluate((times) => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]))
      for (const size of ['fontSize', 'lineHeight'])
        if (style?.[size].endsWith('px')) style[size] = `${parseFloat(style[size]) * times}px`;
  }, scale);
  await page.addStyleTag({
    content: `input, textarea, select { font-size: ${TYPE.body.fontSize * scale}px !important }`,
  });
}

const quickAdd = (kind) => ['Log', 'Add entry', kind];
const onSchedule = (row, ...taps) => ['Dogs', /^Biscuit/, 'Schedule', row, ...taps];
const pick = (label, choice) => (app) => app.pick(label, choice);
const choose = (name) => (app) => app.choose(name);
const medication = (...taps) => ['Add care', pick('Type', 'Medication'), ...taps];

/** The taps that open each form, and what is typed into it. */
const FORMS = {
  Dog: [['Dogs', 'Add Dog'], { Name: 'Otis', 'Microchip number': '985112' }],
  Care: [
    ['Add care', pick('Which vaccine', 'Rabies'), /^More/],
    { 'Lot number': 'B240', Notes: 'Left leg' },
  ],
  Prescription: [
    medication(
      /^New prescription/,
      choose('2'),
      'Amounts differ',
      'Not every day',
      choose('Number of days'),
      /^Instructions/,
    ),
    {
      Name: 'Insulin',
      'Amount 1': '8 units',
      'Amount 2': '6 units',
      'Every how many days': '3',
      Days: '10',
      Instructions: 'With food',
    },
  ],
  Change: [onSchedule(/^Librela/, 'Change'), { Amount: '30 mg', Every: '2' }],
  Dose: [[/^Apoquel/, /^Today, 08:00/, /^More/], { Amount: '8 mg', Notes: 'Spat half out' }],
  'Single dose': [medication(/^Single dose/), { Name: 'Cerenia', Amount: '1 ml' }],
  Pause: [onSchedule(/^Apoquel/, 'Pause'), {}],
  Weight: [quickAdd('Weight'), { 'Weight (kg)': '9' }],
  'Check-in': [quickAdd('Check-in'), { Note: 'Ate grass' }],
  Walk: [quickAdd('Walk'), { 'Duration (minutes)': '35' }],
  'Other vaccine': [onSchedule(/^Leish/, 'Edit the last dose'), { Name: 'Leishmania' }],
  'Change date': [onSchedule(/^Librela/, 'Change date'), {}],
  Archive: [['Dogs', /^Biscuit/, 'Edit', 'Archive'], {}],
};

const librela = aPrescription(dog, 'Librela', '2026-12-20', [
  atIntervals(every(1, 'months'), '20 mg'),
]);
const journal = aBackup({
  dogs: [dog],
  prescriptions: [
    aPrescription(dog, 'Apoquel', '2027-01-05', [atTimes({ '08:00': '16 mg' })]),
    librela,
  ],
  careRecords: [
    aDose(librela, '2026-12-20'),
    aCare(dog, 'other', '2026-06-01', { product: 'Leish' }),
  ],
});

for (const [form, [taps, values]] of Object.entries(FORMS)) {
  test(`the ${form} form is filled in and saved above a keyboard, with text at 3.57×`, async ({
    app,
    page,
  }, { outputDir }) => {
    await page.setViewportSize(WHOLE);
    await app.start(journal);
    for (const tap of taps) {
      if (typeof tap === 'function') await tap(app);
      else
        await app
          .button(tap)
          .or(page.getByRole('tab', { name: tap, exact: true }))
          .click();
    }
    await enlargeText(page, 3.57);
    const save = app.button(/^(Save(?! and)|Archive$)/);
    await save.hover();
    await page.screenshot({ path: `${outputDir}/whole.png` });

    for (const [label, value] of Object.entries(values)) {
      await page.setViewportSize(WHOLE);
      await app.field(label).click();
      await page.setViewportSize(ABOVE_KEYBOARD);
      await expect(app.field(label)).toBeInViewport({ ratio: 0.99 });
      await page.keyboard.press('ControlOrMeta+a');
      await page.keyboard.type(value);
      await expect(app.field(label)).toHaveValue(value);
      await expect(save).toBeInViewport({ ratio: 1 });
    }
    await page.screenshot({ path: `${outputDir}/keyboard.png` });
    await save.click();
    await expect(app.button('Cancel')).toBeHidden();
  });
}

test('an ordinary vaccine’s form fits the screen, with nothing to scroll', async ({ app }) => {
  await app.start(aBackup({ dogs: [aDog({ birthDate: '2021-05-14' })] }));
  await app.press('Add care');
  for (const vaccine of ['Rabies', 'DHPP (DHP, DAPP, DA2PP, C3)']) {
    await app.pick('Which vaccine', vaccine);
    await expect(app.text(/Next due 5 Jan 2028$/)).toBeVisible();
    for (const name of ['Cancel', 'Add photo', 'Save and add another', 'Save'])
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    const hidden = await app.field('Date given').evaluate((field) => {
      let box = field;
      while (getComputedStyle(box).overflowY !== 'auto') box = box.parentElement;
      return box.scrollHeight - box.clientHeight;
    });
    expect(hidden).toBe(0);
  }
});

test('a field keeps its focus when the keyboard makes the header scroll', async ({ app, page }) => {
  await app.start(aBackup({ dogs: [dog] }));
  await app.press(/^Check in/);
  await enlargeText(page, 2);
  await app.field('Note').click();
  await expect(app.button('Cancel')).toBeInViewport();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(app.button('Cancel')).not.toBeInViewport();
  await expect(app.field('Note')).toBeFocused();
});

test('in a wide window the app, its dialogs and its toasts stay phone-width and centred', async ({
  app,
  page,
}, { outputDir }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  async function expectCentred(part) {
    const { x, width } = await part.boundingBox();
    expect(width).toBeLessThanOrEqual(PHONE_WIDTH);
    expect(x + width / 2).toBeCloseTo(640, 0);
  }
  await expectCentred(app.button('Continue'));
  await app.start(aBackup({ dogs: [dog] }));
  await expectCentred(page.getByRole('alert'));
  await expectCentred(page.getByRole('tablist'));
  await page.screenshot({ path: `${outputDir}/home.png` });
  await app.tab('Log');
  await app.press('Add entry');
  await expectCentred(page.getByRole('dialog'));
  await app.press('Weight');
  await expectCentred(app.button('Save'));
});

test('tapping the Log’s tab again returns to the top', async ({ app, page }) => {
  const weights = Array.from({ length: 20 }, (_, day) =>
    aWeight(dog, `2026-12-${10 + day}`, 10 + day),
  );
  await app.start(aBackup({ dogs: [dog], weights }));
  await app.tab('Log');
  const newest = app.button(/^29\.0 kg/);
  await newest.hover();
  await page.mouse.wheel(0, 1000);
  await expect(newest).not.toBeInViewport();
  await app.tab('Log');
  await expect(newest).toBeInViewport();
});

test.describe('in American English', () => {
  test.use({ locale: 'en-US' });

  test('the browser’s times have AM and PM', async ({ app }) => {
    await app.start(aBackup({ dogs: [dog], walks: [aWalk(dog, '2027-01-04T20:25:00-08:00')] }));
    await app.tab('Log');
    await expect(app.button(/8:25\sPM/)).toBeVisible();
  });
});

const NAMES = ['Levothyroxine', 'Prednisolone', 'Vetmedin', 'Apoquel', 'Insulin'];

async function startAtMedicineTime(app) {
  const dogs = ['Maggie', 'Milo'].map((name) => aDog({ name }));
  const prescriptions = NAMES.map((name, index) =>
    aPrescription(
      dogs[index % 2],
      name,
      '2027-01-05',
      [atTimes({ '08:00': '5 mg', '20:00': '5 mg' })],
      {
        instructions: 'After at least half of breakfast or dinner, and never on an empty stomach',
      },
    ),
  );
  await travelTo(app, '2027-01-05', '08:05');
  await app.start(aBackup({ dogs, prescriptions }));
}

test('case 123: five due medicines show without scrolling', async ({ app }) => {
  await startAtMedicineTime(app);
  for (const name of NAMES)
    await expect(app.button(new RegExp(`, ${name}, 5 mg`))).toBeInViewport({ ratio: 1 });
});

for (const scale of [1, 1.35, 2])
  test(`at 320 pt with text at ${scale}×, no word breaks beside Done`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await startAtMedicineTime(app);
    await enlargeText(page, scale);
    for (const name of NAMES) {
      const { height } = await app.text(name).boundingBox();
      expect(height).toBeLessThan(TYPE.strong.lineHeight * scale * 1.5);
    }
  });

test('a dog’s sections show without scrolling, however long its allergies are', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const long = 'Penicillin\n'.repeat(90);
  await app.start(
    aBackup({ dogs: [aDog({ allergies: long, contacts: long, microchip: '985112003456700' })] }),
  );
  await app.openDog('Biscuit');
  await expect(page.getByRole('tab', { name: 'Walks' })).toBeInViewport({ ratio: 1 });
});

for (const [width, height, scale] of [
  [390, 844, 1],
  [320, 568, 1],
  [320, 568, 1.5],
])
  test(`at ${width} pt with text at ${scale}×, today’s doses are in view, and nothing moves when one is answered`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const step = atTimes({ '08:00': '8 units', '20:00': '6 units' });
    const insulin = aPrescription(dog, 'Insulin', '2027-01-04', [step], {
      instructions: 'With food',
    });
    const careRecords = [
      aCare(dog, 'flea_tick', '2026-12-01', { product: 'NexGard Spectra', dose: '1 chew' }),
    ];
    await app.start(
      aBackup({ dogs: [dog, aDog({ name: 'Milo' })], prescriptions: [insulin], careRecords }),
    );
    await enlargeText(page, scale);

    /** Taps a button, and compares the rows' places before and after. Their first words stay. */
    async function expectStill(button, rows) {
      const places = () =>
        app
          .button(rows)
          .evaluateAll((all) =>
            all.slice(0, 4).map((row) => Math.round(row.getBoundingClientRect().top)),
          );
      await app.button(button).hover();
      const before = await places();
      await app.press(button);
      await expect(app.button(button)).toBeHidden();
      await expect(app.button('Undo')).toBeVisible();
      for (const [index, top] of (await places()).entries())
        expect(Math.abs(top - before[index])).toBeLessThan(8);
    }

    await expectStill(/^Done: Flea/, /^(Biscuit, Insulin|Check in)/);
    await app.press(/^Biscuit, Insulin/);
    for (const name of [/^Today, 20:00/, /^Today, 08:00/, 'Just now: 08:00', 'Skip: 08:00'])
      await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    for (const name of ['Skip: 20:00', 'On time: 08:00', 'Skip: 20:00 yesterday'])
      await expectStill(name, /^(Today|Yesterday), /);
  });
