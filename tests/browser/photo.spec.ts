import { expect } from '@playwright/test';
import { extractImages, getDocumentProxy } from 'unpdf';
import { aBackup, aCare, aDog, aPhoto } from '../support/records';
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

test('a transparent photo gets a white background, and shows after a reload', async ({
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

/** Runs in the page: a dense A4 certificate in 8 pt print at 300 dpi, as a JPEG. */
function drawCertificate({ sideways = false, scale = 1, lot = 'K7Q-40816' } = {}) {
  const [width, height] = (sideways ? [3508, 2480] : [2480, 3508]).map((side) => side * scale);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  pen.scale(scale, scale);
  if (sideways) pen.transform(0, -1, 1, 0, 0, 2480);
  pen.fillStyle = '#f4f1e8';
  pen.fillRect(0, 0, 2480, 3508);
  pen.strokeRect(60, 60, 2360, 3388);
  pen.fillStyle = '#222';
  pen.font = `${(8 * 300) / 72}px serif`;
  const filler = 'The animal described was examined and vaccinated as the label directs. ';
  for (let line = 0; line < 80; line++) {
    const text = line === 40 ? `${filler}Lot ${lot}. ${filler}` : `${line}. ${filler.repeat(3)}`;
    pen.fillText(text.slice(0, 160), 100, 130 + line * 41);
  }
  return canvas.toDataURL('image/jpeg', 0.92).split(',')[1];
}

/** Gives a JPEG the Exif block of a camera held sideways, at a latitude of 51° 30′ north. */
function withLocation(jpeg) {
  const exif = Buffer.from(
    [
      'ffe1 006c 457869660000 4d4d002a00000008', // The segment, and a TIFF header
      '0002 0112000300000001 00060000 8825000400000001 00000026 00000000', // Orientation, and where GPS is
      '0002 0001000200000002 4e000000 0002000500000003 00000044 00000000', // North, and where the latitude is
      '0000003300000001 0000001e00000001 0000000000000001 0000000000000000',
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
}

const dog = aDog();
const rabies = aCare(dog, 'rabies_3yr', '2025-03-10');

const certificate = async (page, options) =>
  Buffer.from(await page.evaluate(drawCertificate, options), 'base64');

const addPhoto = (app, buffer) =>
  app.giveFile('Add photo', { name: 'paper.jpg', mimeType: 'image/jpeg', buffer });

async function openRabies(app) {
  await app.start(aBackup({ dogs: [dog], careRecords: [rabies] }));
  await app.tab('Log');
  await app.press(/^Rabies/);
}

// PDF.js needs this to read a page's pictures, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

/** The sizes of the pictures on each page of a PDF. */
async function picturesIn(pdf) {
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const pages = [];
  for (let page = 1; page <= document.numPages; page++) {
    const images = await extractImages(document, page);
    pages.push(images.map(({ width, height }) => `${width}x${height}`));
  }
  return pages;
}

test('a photo is stored the right way up, and without its location', async ({ app, page }) => {
  await openRabies(app);
  await addPhoto(app, withLocation(await certificate(page, { sideways: true, scale: 0.25 })));
  await app.save();
  const [{ base64 }] = (await app.backUp()).contents.photos;
  const stored = Buffer.from(base64, 'base64');
  expect(stored.includes('Exif')).toBe(false);
  expect(stored.includes(Buffer.from('0000003300000001', 'hex'))).toBe(false);
  const size = await page.evaluate(
    async (bytes) => {
      const { width, height } = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      return [width, height];
    },
    [...stored],
  );
  expect(size).toEqual([620, 877]);
});

test('a file that is no picture gets a plain message', async ({ app }) => {
  await openRabies(app);
  await app.press(/^More/);
  await app.fill({ 'Lot number': 'A100' });
  await addPhoto(app, Buffer.from('Not a picture'));
  await expect(
    app.text('No photo was added. That picture couldn’t be read. Choose another.'),
  ).toBeVisible();
  await expect(app.field('Lot number')).toHaveValue('A100');
});

test('a dense certificate, upright or sideways, can be zoomed, and prints whole', async ({
  app,
  page,
}) => {
  await openRabies(app);
  for (const sideways of [false, true]) {
    await addPhoto(app, await certificate(page, { sideways }));
    await expect(app.button(sideways ? 'Photo 2 of 2' : 'Photo 1 of 1')).toBeVisible();
  }
  await app.press('Photo 1 of 2');
  const box = () => page.getByRole('dialog').locator('img').boundingBox();
  const whole = await box();
  expect(whole.width).toBeCloseTo(page.viewportSize().width, 0);
  await app.press('Zoom in');
  await app.press('Zoom in');
  const zoomed = await box();
  expect(zoomed.width).toBeCloseTo(whole.width * 4, 0);
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(120, 450, { steps: 3 });
  await page.mouse.up();
  await expect.poll(async () => Math.round((await box()).x - zoomed.x)).toBe(-80);

  const touches = await page.context().newCDPSession(page);
  const pinch = (type, ...xs) =>
    touches.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ x, y: 400, id })),
    });
  await pinch('touchStart', 50, 350);
  for (const gap of [280, 210, 140]) await pinch('touchMove', 200 - gap / 2, 200 + gap / 2);
  await pinch('touchEnd');
  await expect.poll(async () => (await box()).width / zoomed.width).toBeLessThan(0.7);

  await app.press('Close');
  await app.save();
  await app.openDog('Biscuit');
  await app.press('Export');
  for (const format of ['A4', 'Letter']) {
    const { pdf } = await app.print('Print Vaccination card', format);
    expect(await picturesIn(pdf)).toEqual([[], ['1414x2000'], ['2000x1414']]);
  }
});

test('the card ends with a visit’s certificate, once, and with no other care’s photo', async ({
  app,
  page,
}) => {
  const [dhpp, checkUp] = ['dhpp', 'checkup'].map((what) => aCare(dog, what, '2025-03-10'));
  const [earlier, later] = ['2024-03-10', '2026-03-10'].map((day) => aCare(dog, 'dhpp', day));
  const [paper, blood, lapsed] = await Promise.all(
    [0.25, 0.125, 0.0625].map((scale) => page.evaluate(drawCertificate, { scale })),
  );
  const lyme = aCare(dog, 'lyme', '2025-03-10');
  await app.start(
    aBackup({
      dogs: [dog],
      careRecords: [earlier, rabies, dhpp, lyme, checkUp, later],
      photos: [
        aPhoto(dog, paper, dhpp),
        aPhoto(dog, paper, lyme),
        aPhoto(dog, blood, checkUp),
        aPhoto(dog, lapsed, earlier),
      ],
    }),
  );
  await app.openDog('Biscuit');
  await app.press('Export');
  for (const format of ['A4', 'Letter']) {
    const { pdf, pages } = await app.print('Print Vaccination card', format);
    expect(await picturesIn(pdf)).toEqual([[], ['620x877']]);
    expect(pages[1]).toContain('DHPP, 10 Mar 2025');
    expect(pages[1]).toContain('Lyme, 10 Mar 2025');
  }
});

test('the summary ends with the 12 latest photos of its range, and counts the rest', async ({
  app,
  page,
}) => {
  const days = ['2025-01-01', ...Array.from({ length: 14 }, (_, n) => `2026-06-${10 + n}`)];
  const careRecords = days.map((day) => aCare(dog, 'checkup', day));
  const photos = [];
  for (const [n, record] of careRecords.entries()) {
    photos.push(
      aPhoto(dog, await page.evaluate(drawCertificate, { scale: (20 + n) / 400 }), record),
    );
  }
  await app.start(aBackup({ dogs: [dog], careRecords, photos }));
  await app.openDog('Biscuit');
  await app.press('Export');
  for (const format of ['A4', 'Letter']) {
    const { pdf, pages, text } = await app.print('Print Visit summary', format);
    expect(text).toContain('2 more photos are left out, for lack of room.');
    const pictures = await picturesIn(pdf);
    expect(pictures.flat()).toHaveLength(12);
    expect(pictures.slice(-12).map(({ length }) => length)).toEqual(Array(12).fill(1));
    expect(pages.at(-12)).toContain('Check-up, 23 Jun 2026');
    expect(pages.at(-1)).toContain('Check-up, 12 Jun 2026');
  }
  await page.getByRole('switch', { name: 'Include photos' }).click();
  const { pdf, text } = await app.print('Print Visit summary');
  expect((await picturesIn(pdf)).flat()).toEqual([]);
  expect(text).not.toContain('photo');
});
