// Saves a picture of every screen, and both PDFs, under .cache/screens, and the README's under docs/images.
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { test, TODAY } from '../tests/browser/preview';
import { tour, TOURS } from '../tests/browser/tour';
import { showcase } from '../tests/support/showcase';

const FOR_README = ['light-home', 'light-doses', 'dark-search', 'dark-weight'];

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, deviceScaleFactor: 1.5 });

    for (const route of Object.keys(TOURS))
      test(`takes the ${route} pictures`, async ({ app }) => {
        mkdirSync('docs/images', { recursive: true });
        await tour(route, app, showcase(TODAY), async (screen) => {
          const name = `${colorScheme}-${screen}`;
          const path = `.cache/screens/${name}.png`;
          await app.page.screenshot({ path });
          if (FOR_README.includes(name)) copyFileSync(path, `docs/images/${screen}.png`);
        });
        if (route !== 'everyday') return;
        for (const paper of ['Vaccination card', 'Visit summary']) {
          writeFileSync(
            `.cache/screens/${colorScheme}-${paper}.pdf`,
            (await app.print(`Print ${paper}`)).pdf,
          );
        }
      });
  });
}
