import { expect } from '@playwright/test';
import { aBackup, aDog } from '../support/records';
import { test } from './preview';

/** Runs in the page: a dark square in the middle of a transparent PNG that is too large to keep. */
function drawPng() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1500, height: 1500 });
  canvas.getContext('2d').fillRect(500, 500, 500, 500);
  return canvas.toDataURL('image/png').split(',')[1];
}

function redAtCornerAndMiddle(image) {
  const context = new OffscreenCanvas(9, 9).getContext('2d');
  context.drawImage(image, 0, 0, 9, 9);
  return [0, 4].map((at) => context.getImageData(at, at, 1, 1).data[0]);
}

test('case 27: a transparent photo gets a white background, and shows after a reload', async ({
  app,
  page,
}) => {
  await app.start(aBackup({ dogs: [aDog()] }));
  await app.openDog('Biscuit');
  await app.press('Edit');
  const buffer = Buffer.from(await page.evaluate(drawPng), 'base64');
  await app.giveFile('Add photo', { name: 'dog.png', mimeType: 'image/png', buffer });
  await app.save();
  await page.reload();

  const photo = page.locator('img').first();
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
  const [corner, middle] = await photo.evaluate(redAtCornerAndMiddle);
  expect(corner).toBeGreaterThan(245);
  expect(middle).toBeLessThan(10);
});
