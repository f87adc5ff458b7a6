import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { aBackup, aCare, aDose, aPrescription, atTimes, every } from '../support/records';
import { seededJournal } from '../support/seededJournal';
import { TODAY, travelTo } from './preview';

/** Two dogs and a year of records, with one dose overdue and a course of pills. */
export function showcase(name = 'Biscuit') {
  const journal = seededJournal({ dogs: 2, years: 1 }, TODAY, { seed: 11 });
  const [dog] = journal.dogs;
  Object.assign(dog, {
    name,
    photoBase64: readFileSync('tests/fixtures/dog.jpg', 'base64'),
    allergies: 'Penicillin allergy. Itchy skin in spring.',
    contacts: 'Example Animal Clinic, 555 0100',
  });
  journal.careRecords = journal.careRecords.filter(
    (record) =>
      !(record.dogId === dog.id
        ? record.type === 'heartworm_dose' && record.dateGiven > '2026-11-20'
        : /medication|grooming/.test(record.type)),
  );
  const twice = atTimes({ '08:00': '5.4 mg', '20:00': '5.4 mg' }, { end: { length: 10 } });
  const apoquel = aPrescription(dog, 'Apoquel', TODAY, [twice], { instructions: 'With food' });
  journal.careRecords.push(
    aCare(dog, 'heartworm_dose', '2026-12-02', { dose: '1 chew' }),
    aCare(dog, 'bordetella', '2025-07-20', { lot: 'B118', repeat: every(1, 'years') }),
    aCare(dog, 'bordetella', '2026-07-20', { lot: 'B240', clinic: 'Example Animal Clinic' }),
    aDose(apoquel, `${TODAY}T08:05`, { answers: `${TODAY}T08:00` }),
  );
  return aBackup({ ...journal, prescriptions: [journal.prescriptions[0], apoquel] });
}

/** Visits every screen and dialog from first launch, and calls `look` with the name of each. */
export async function tour(app, journal, look) {
  const { page } = app;
  const at = async (name, landmark) => {
    await expect(landmark.first()).toBeVisible();
    await page.clock.fastForward(10_000); // Past any toast.
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    await look(name);
  };
  const offer = (contents) =>
    app.giveFile('Restore', {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(JSON.stringify(contents)),
    });

  await at('onboarding', app.button('Continue'));
  await app.press('Continue');
  await app.press('Save');
  await at('add-dog', app.text('A name is needed.'));
  await app.press('Cancel');
  await at('home-empty', app.text('Add your first dog.'));
  await offer({});
  await at('restore-refused', app.button('OK'));
  await app.press('OK');

  // A wrong clock, then a season with no backup.
  const [dog] = journal.dogs;
  await offer(aBackup({ dogs: [dog], careRecords: [aCare(dog, 'dental', '2031-03-01')] }));
  await app.press('Replace');
  await app.press('All fine');
  await at('misdated', app.button(/^Checked in/));
  await travelTo(app, '2027-05-01');
  await app.button('Later').scrollIntoViewIfNeeded();
  await at('no-backup', app.button('Later'));
  await travelTo(app, TODAY);
  await app.tab('Settings');

  await offer(journal);
  await at('restore', app.button('Replace'));
  await app.press('Replace');
  await app.tab('Home');
  await at('home', app.text('Overdue'));

  await app.press(/^Heartworm dose · 3 days overdue/);
  await at('care', app.button('Save'));
  await app.press(/^Interval/);
  await at('interval', app.field('Every'));
  await app.pick('Type', 'Vaccine');
  await app.pick('Which vaccine', 'Influenza');
  await at('first-dose', app.field('First dose ever?'));
  await app.pick('Type', 'Medication');
  await app.choose('Every day');
  await app.choose('2');
  await app.choose('Number of days');
  await at('medication', app.field('Days'));
  await app.press('Cancel');
  await at('discard', app.button('Discard'));
  await app.press('Discard');
  await app.press(/^Done/);
  await expect(app.button('Undo')).toBeVisible();
  await look('undo');
  await app.press('Undo');
  await app.press(/^Apoquel/);
  await at('next-dose', app.button('Skip'));
  await app.press('Stop reminding');
  await at('stop', app.button('Finished'));
  await app.press('Cancel');
  await app.press('Change date');
  await at('change-date', app.field('New date'));
  await app.press('Cancel');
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
  await app.press(/^Apoquel/);
  await at('schedule-actions', app.button('Rename'));
  await app.press('Rename');
  await at('rename', app.field('List it as'));
  await app.press('Cancel');
  await app.tab('Weight');
  await at('weight', page.getByRole('img', { name: /^Weight chart/ }));
  await app.press('Add weight');
  await at('add-weight', app.button('Save'));
  await app.press('Cancel');
  await app.press('Edit');
  await at('edit-dog', app.button('Save'));
  await app.press('Delete dog');
  await at('delete-dog', app.button('Delete'));
  await app.press(/^Archive/);
  await at('archive', app.field('Last day with you'));
  await app.press('Archive');
  await at('archived-dog', app.button('Bring back'));
  await app.press('Back');
  await at('archived-dogs', app.text('Archived'));
  await app.press(/Beagle/);
  await app.press('Bring back');
  await app.press('Export');
  await at('export', app.text('Visit summary'));
}
