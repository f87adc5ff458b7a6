import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test as base } from '@playwright/test';
import { extractText } from 'unpdf';

export const TODAY = '2027-01-05';

/** The message of an error that a test throws on purpose. */
export const PLANTED = 'A fault planted by the test';

/** Drives the browser preview by roles and labels, and notes every console error and outside request. */
export async function openPreview(page, problems = []) {
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));
  page.context().on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== new URL(base.info().project.use.baseURL).origin) {
      problems.push(`Request to ${request.url()}`);
    }
  });
  // The print dialog is the one thing that is stood in for.
  await page.addInitScript(() => {
    window.print = () =>
      (window.top.printed = `<!DOCTYPE html>${document.documentElement.outerHTML}`);
  });
  await page.goto('/');

  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const inView = (locator) => locator.and(page.locator(':not([inert] *)'));
  const field = (label) => inView(page.getByLabel(label, { exact: true }));
  const app = {
    page,
    field,
    button: (name) => control('button', name),
    text: (text) => inView(page.getByText(text, { exact: true })),
    press: (name) => control('button', name).click(),
    tab: (name) => control('tab', name).click(),
    choose: (name, group) =>
      (group ? control('radiogroup', group) : page)
        .getByRole('radio', { name, exact: true })
        .click(),
    pick: (label, choice) => control('combobox', label).selectOption({ label: choice }),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    /** The controls of one step of a prescription. */
    step(number) {
      const group = control('group', `Step ${number}`);
      return {
        press: (name) => group.getByRole('button', { name, exact: true }).click(),
        choose: (name) => group.getByRole('radio', { name, exact: true }).click(),
        async fill(values) {
          for (const [label, value] of Object.entries(values))
            await group.getByLabel(label, { exact: true }).fill(value);
        },
      };
    },
    async save() {
      await app.press('Save');
      await expect(app.button('Save')).toBeHidden();
    },
    async giveFile(button, file) {
      const chooser = page.waitForEvent('filechooser');
      await app.press(button);
      await (await chooser).setFiles(file);
    },
    offerBackup: (backup) =>
      app.giveFile('Restore', {
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(JSON.stringify(backup)),
      }),
    /** From first launch to Home, with a backup restored. */
    async start(backup) {
      await app.press('I have a backup');
      await app.offerBackup(backup);
      await app.press('Replace');
      await expect(page.getByText(/^Restored /)).toBeVisible({ timeout: 120_000 });
    },
    async backUp() {
      await app.tab('Settings');
      const started = page.waitForEvent('download');
      await app.press('Backup');
      const download = await started;
      await app.press('Yes, it is saved');
      const path = await download.path();
      return {
        name: download.suggestedFilename(),
        path,
        contents: JSON.parse(readFileSync(path, 'utf8')),
      };
    },
    async openDog(name) {
      await app.tab('Dogs');
      await app.press(new RegExp(`^${name}`));
    },
    /** Presses a button that prints, and turns the document into a PDF, which is kept to look at. */
    async print(button, format = 'A4') {
      await page.evaluate(() => delete window.printed);
      await app.press(button);
      const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
      const sheet = await page.context().newPage();
      await sheet.setContent(html);
      const [title, pdf] = [await sheet.title(), await sheet.pdf({ format })];
      await sheet.close();
      writeFileSync(base.info().outputPath(`${format}.pdf`), pdf);
      const { text } = await extractText(new Uint8Array(pdf));
      const pages = text.map((words) => words.replace(/\s+/g, ' '));
      return { title, pdf, pages, text: pages.join(' ') };
    },
  };
  return app;
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  problems: async ({}, provide) => {
    const problems = [];
    await provide(problems);
    expect(problems.filter((problem) => !problem.includes(PLANTED))).toEqual([]);
  },
  app: async ({ page, problems }, provide) => {
    await page.clock.install({ time: `${TODAY}T10:30:00-08:00` });
    await provide(await openPreview(page, problems));
  },
});

/** Sets the clock, and returns to the app as if from the background. */
export async function travelTo({ page }, day, time = '10:30') {
  await page.clock.setSystemTime(`${day}T${time}:00-08:00`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
