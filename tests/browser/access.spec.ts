import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { showcase } from '../support/showcase';
import { test, TODAY } from './preview';
import { tour, TOURS } from './tour';

const onEveryTour = (variants) =>
  Object.keys(TOURS).flatMap((route) => variants.map((variant) => [route, variant]));

for (const [route, colorScheme] of onEveryTour(['light', 'dark'])) {
  test(`no ${route} screen has a serious or critical axe violation in ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(route, app, showcase(TODAY), async (screen) => {
      // Legacy mode saves opening a page for each check, and leaves out only other origins' frames.
      const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
      const { violations } = await axe.analyze();
      const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          grave.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen,
        )
        .toEqual([]);
    });
  });
}

/** Runs in the page: text that leaves the screen or any box around it, and controls under 44 pt. */
function findFaults() {
  const faults = [];
  const textNodes = (node) =>
    node instanceof Text ? [node] : [...node.childNodes].flatMap(textNodes);
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  for (const text of [...document.querySelectorAll('[dir=auto]:not(input, textarea)')].filter(
    shown,
  )) {
    // A space at the end of a line hangs outside it, so only the words are measured.
    const words = textNodes(text).flatMap((node) =>
      [...node.textContent.matchAll(/\S+/g)].map((word) => {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return range.getBoundingClientRect();
      }),
    );
    for (let box = text; box; box = box.parentElement) {
      const { overflowX, overflowY, webkitLineClamp, textOverflow } = getComputedStyle(box);
      // What ends in an ellipsis is a tap away.
      if (textOverflow === 'ellipsis' && webkitLineClamp === 'none') break;
      const frame = box.getBoundingClientRect();
      const scrollsDown = /auto|scroll/.test(overflowY);
      const tooWide =
        overflowX !== 'auto' &&
        words.some(({ left, right }) => left < frame.left - 2 || right > frame.right + 2);
      const tooTall =
        !scrollsDown &&
        webkitLineClamp === 'none' &&
        words.some(({ bottom }) => bottom > frame.bottom + 2);
      if (tooWide || tooTall) faults.push(`Clipped: ${text.textContent}`);
      if (tooWide || tooTall || scrollsDown || overflowX === 'auto' || webkitLineClamp !== 'none')
        break;
    }
  }
  for (const control of [
    ...document.querySelectorAll('[role=button], [role=radio], [role=tab], input, select'),
  ].filter(shown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 44) faults.push(`Small: ${control.ariaLabel}`);
  }
  return faults;
}

for (const [route, scale] of onEveryTour([1, 1.5])) {
  test(`no ${route} screen clips at 320 pt with a 40-character name and text at ${scale}×`, async ({
    app,
    page,
  }, { outputDir }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const enlarge = (content) =>
      addEventListener('DOMContentLoaded', () =>
        document.head.append(
          Object.assign(document.createElement('style'), { textContent: content }),
        ),
      );
    // A tour may reload the page.
    await page.addInitScript(
      enlarge,
      `[dir=auto]:not([aria-hidden] *), input, select { zoom: ${scale} }`,
    );
    await page.reload();
    await tour(route, app, showcase(TODAY, 'W'.repeat(40)), async (screen) => {
      await page.screenshot({ path: `${outputDir}/${screen}.png` });
      expect.soft(await page.evaluate(findFaults), screen).toEqual([]);
    });
  });
}
