import { expect } from '@playwright/test';
import {
  aBackup,
  aCare,
  aDose,
  aPrescription,
  atIntervals,
  atTimes,
  aWalk,
  every,
} from '../support/records';
import { breakSettings, failReminders, zeroPages } from './faults';
import { TODAY, travelTo } from './preview';

/** A list draws only the rows near the screen. */
async function scrollTo({ page }, row) {
  await page.mouse.move(160, 350);
  await expect(async () => {
    if (!(await row.isVisible())) await page.mouse.wheel(0, 300);
    await expect(row).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 15_000 });
}

async function everyday(app, journal, at) {
  const { page } = app;
  await at('onboarding', app.button('Continue'));
  await app.press('Continue');
  await app.press('Save');
  await at('add-dog', app.text('A name is needed.'));
  await app.press('Cancel');
  await at('home-empty', app.text('Add your first dog.'));
  await app.offerBackup({});
  await at('restore-refused', app.button('OK'));
  await app.press('OK');

  // A wrong clock, then a season with no backup.
  const [dog] = journal.dogs;
  await app.offerBackup(
    aBackup({ dogs: [dog], careRecords: [aCare(dog, 'dental', '2031-03-01')] }),
  );
  await app.press('Replace');
  await app.press('All fine');
  await at('misdated', app.button(/^Checked in/));
  await travelTo(app, '2027-05-01');
  await at('no-backup', app.button('Later'));
  await travelTo(app, TODAY);
  await app.tab('Settings');

  await app.offerBackup(journal);
  await at('restore', app.button('Back up first'));
  await app.press('Replace');
  await app.tab('Home');
  await at('home', app.text('Overdue'));

  await scrollTo(app, app.button('Keep reminding'));
  await at('more-reminders', app.button('Keep reminding'));
  await app.press('Remind once');
  await app.press(/Heartworm dose.*3 days overdue/);
  await at('care', app.button('Save'));
  await app.press('Change date');
  await at('change-date', app.field('New date'));
  await app.press('Cancel');
  await app.press(/^Done: Heartworm/);
  await at('undo', app.button('Undo'), { withToast: true });
  await app.press('Undo');
  await app.press('Add care');
  await app.press(new RegExp(`^${dog.name}`));
  await at('add-care', app.field('Which vaccine'));
  await app.pick('Which vaccine', 'Influenza');
  await at('first-dose', app.field('First dose ever?'));
  await app.press(/^Interval/);
  await app.press(/^More/);
  await at('interval', app.field('Every'));
  await app.giveFile('Add photo', 'tests/fixtures/dog.jpg');
  await at('photo-field', app.button('Photo 1 of 1'));
  await app.press('Photo 1 of 1');
  await at('photo-viewer', app.button('Zoom in'));
  await app.press('Close');
  await app.press('Cancel');
  await at('discard', app.button('Discard'));
  await app.press('Keep editing');
  await app.choose('Yes');
  await app.press('Save and add another');
  await at('add-another', app.text(/^Nothing more is recorded/));
  await app.save();
  await app
    .button(/^Check in/)
    .first()
    .click();
  await at('check-in', app.button('Save'));
  await app.save();

  await app.tab('Log');
  await at('log', app.button(/^Check-in/));
  await app.fill({ Search: 'breakfast' });
  await at('search', page.getByRole('status'));
  await app.fill({ Search: 'no such word' });
  await at('search-empty', app.text('Nothing found'));
  await app.press('Clear search');
  await app.press('Add entry');
  await at('quick-add', app.button('Walk'));
  await app.press('Walk');
  await at('which-dog', page.getByRole('dialog', { name: 'Which dog?' }).locator('img'));
  await app.press('Juniper');
  await at('walk', app.button('Save'));
  await app.press('Cancel');
  await app.tab('Settings');
  await at('settings', app.button('Backup'));
  await app.tab('Dogs');
  await at('dogs', app.button(/kg$/));

  await app.press(/Beagle/);
  await at('dog', app.button(/Next due/));
  await app.tab('Schedule');
  await at('schedule', app.button(/^Apoquel/));
  await scrollTo(app, app.button(/^Leishmania/));
  await app.press(/^Leishmania/);
  await at('schedule-actions', app.button('Edit the last dose'));
  await app.press('Edit the last dose');
  await at('other-vaccine', app.field('Name'));
  await app.press('Cancel');
  await app.tab('Weight');
  await at('weight', page.getByRole('img', { name: /^Weight chart/ }));
  await app.press('Add weight');
  await at('add-weight', app.button('Save'));
  await app.press('Cancel');
  await app.press('Edit');
  await at('edit-dog', app.button('Save'));
  await app.press('Delete dog');
  await at('delete-dog', app.button('Back up first'));
  await app.press(/^Archive/);
  await at('archive', app.field('Last day with you'));
  await app.press('Archive');
  await at('archived-dog', app.button('Bring back'));
  await app.press('Back');
  await at('archived-dogs', app.text('Archived'));
  await app.press(/Beagle/);
  await app.press('Bring back');
  await app.press('Export');
  await at('export', page.getByRole('switch', { name: 'Include photos' }));
}

async function medication(app, { dogs: [dog] }, at) {
  const twice = atTimes({ '08:00': '8 units', '20:00': '6 units' });
  const insulin = aPrescription(dog, 'Insulin', '2027-01-04', [twice], { amountsToCheck: true });
  const librela = aPrescription(dog, 'Librela', '2026-12-02', [
    atIntervals(every(1, 'months'), '20 mg'),
  ]);
  const careRecords = [aDose(insulin, '2027-01-04T08:00'), aDose(librela, '2026-12-02')];
  await app.start(aBackup({ dogs: [dog], prescriptions: [insulin, librela], careRecords }));
  async function openSheet() {
    await app.press('Add care');
    await app.pick('Type', 'Medication');
  }

  await at('check-amounts', app.button(/Check the amounts/));
  await app.press(/^Insulin/);
  await at('doses-to-check', app.button('Skip: 08:00'));
  await app.press(/^Today, 20:00/);
  await at('dose', app.field('Time given'));
  await app.press('Save');
  await at('dose-question', app.button('Log it'));
  await app.press('Cancel');
  await app.press('Cancel');
  await app.press('Stop reminding');
  await at('stop', app.button('Finished'));
  await app.press('Cancel');
  await app.press('Pause');
  await at('pause', app.field('Start again on'));
  await app.press('Cancel');
  await app.press('Change');
  await at('differing-amounts', app.field('Amount 2'));
  await app.fill({ 'Time 2': '21:00' });
  await at('first-new-dose', app.field('First new dose'));
  await app.choose('08:00 tomorrow', 'First new dose');
  await app.choose('None of these');
  await at('last-old-dose', app.field('Last old dose'));
  await app.press('Save');
  await at('unusual-gap', app.button('Save it'));
  await app.press('Keep editing');
  await app.press('Move its doses');
  await app.press('Discard');
  await at('move-doses', app.field('Move to'));
  await app.pick('Move to', 'Librela');
  await app.press('Save');
  await at('confirm-move', app.button('Move'));
  await app.press('Cancel');
  await app.press('Cancel');
  await app.press('Discard');
  await app.press('Change');
  await app.save();
  await at('doses', app.button('On time: 20:00 yesterday'));
  await app.press('Change');
  await app.fill({ 'Amount 2': '7 units' });
  await app.choose('20:00', 'First new dose');
  await app.save();
  await app.press('Change');
  await at('undo-change', app.button('Undo it'));
  await app.press('Undo it');
  await app.save();
  await app.press('Back');
  await app.press(`Done: Insulin, ${dog.name}`);
  await expect(app.button(/Check the amounts/)).toHaveCount(0);

  await openSheet();
  await at('medication', app.button(/^New prescription/));
  await app.press(/^Single dose/);
  await app.fill({ Name: 'Librela', Amount: '20 mg' });
  await app.press(/^More/);
  await at('single-dose', app.field('Name'));
  await app.press('Save');
  await at('has-prescription', app.button('No, a separate dose'));
  await app.press('Yes, open its doses');
  await at('doses-at-intervals', app.button('Earlier dose'));
  await app.press(/^Just now/);
  await app.press('Back');

  await openSheet();
  await app.press(/^New prescription/);
  await at('prescription', app.field('Name'));
  await app.fill({ Name: 'Insulin', Amount: '20 mg' });
  await app.press('Save');
  await at('second-prescription', app.button('Open that one'));
  await app.press('Cancel');
  await app.fill({ Name: 'Prednisone' });
  await app.choose('2', 'Times a day');
  await app.press(/^Starts/);
  await at('start-next', app.field('Starts'));
  await app.choose('Already given');
  await at('start-given', app.field('Time given'));
  await app.choose('Pick a start');
  await app.choose('20:00', 'First dose');
  await at('start-chosen', app.field('First dose'));
  await app.choose('Number of days');
  await app.fill({ Days: '5' });
  await app.press('Then…');
  const then = app.step(2);
  await then.press('Not every day');
  await then.choose('Chosen weekdays');
  await at('weekdays', app.page.getByRole('checkbox', { name: 'Sun' }));
  await then.choose('Every few days');
  await then.choose('Until a date');
  await then.fill({ Amount: '10 mg', 'Last day': '2027-01-25' });
  await at('taper', app.field('Every how many days'));
  await app.press('Then…');
  await app.step(3).choose('At intervals');
  await at('at-intervals', app.field('Every'));
  await app.step(3).choose('As needed');
  await app.press(/^Instructions/);
  await app.fill({ Instructions: 'With food, and never with carprofen' });
  await at('as-needed', app.field('Instructions'));
  await app.save();
  await app.openDog(dog.name);
  await app.tab('Schedule');
  await scrollTo(app, app.button(/^Prednisone/));
  await at('schedule-taper', app.button(/^Prednisone/));
  await app.press(/^Prednisone/);
  await at('doses-of-taper', app.button('Extra dose'));
}

async function trouble(app, { dogs: [dog] }, at) {
  const { page } = app;
  const walk = aWalk(dog, `${TODAY}T08:00:00-08:00`, { notes: 'On the page that is lost' });
  const backup = aBackup({ dogs: [dog], walks: [walk] });
  await app.start(backup);

  const mend = await breakSettings(page);
  await failReminders(page);
  await at('reminders-failed', app.button('Retry'));
  await app.tab('Settings');
  await at('screen-failed', app.text('Something went wrong'));
  await mend();
  await app.press('Back to Home');
  await expect(app.button('Add care')).toBeVisible();

  await zeroPages(page, walk.notes);
  await app.tab('Log');
  await at('log-failed', app.button('Retry'));
  await app.tab('Settings');
  await app.press('Backup');
  await at('partial-backup', app.text('Part of the journal is missing'));
  await zeroPages(page, 'CREATE TABLE');
  await at('damaged', app.text('Your journal couldn’t be opened'));
  await app.press('Backup');
  await at('backup-failed', app.text('The backup couldn’t be made'));
  await app.press('OK');
  await app.offerBackup(backup);
  await at('restore-over-damage', app.text('A journal that can’t be read'));
  await app.press('Replace');
  await expect(app.button('Add care')).toBeVisible();
}

/** Between them, they visit every screen and dialog. Each starts at first launch. */
export const TOURS = { everyday, medication, trouble };

/** Takes one of the tours, and calls `look` with the name of each stop. */
export const tour = (route, app, journal, look) =>
  TOURS[route](app, journal, async (name, landmark, { withToast = false } = {}) => {
    // A form that finds itself cramped draws some parts anew.
    await expect(() => landmark.first().scrollIntoViewIfNeeded()).toPass({ timeout: 15_000 });
    await expect(landmark.first()).toBeVisible();
    if (!withToast) await app.page.clock.fastForward(10_000);
    await expect(app.page.getByLabel('Loading')).toHaveCount(0);
    await look(name);
  });
