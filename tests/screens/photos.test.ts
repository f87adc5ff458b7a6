import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { Image } from 'react-native';
import { sqlite } from '../fakes/expo-sqlite';
import { phone } from '../fakes/phone';
import { rows, seed } from '../support/journal';
import { launch, launchWith, openDog, press, quit, sees, wait } from '../support/owner';
import { aDog } from '../support/records';
import { setClock } from '../support/time';

const jpeg = (text) => Buffer.from(`\xff\xd8\xff${text}`, 'latin1').toString('base64');
const folder = () => `${phone.folder}/cache/portraits`;
const shownUris = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
const shownPhotos = () => [
  ...new Set(shownUris().map((uri) => readFileSync(fileURLToPath(uri), 'base64'))),
];

async function photosReadAtLaunch() {
  let count = 0;
  sqlite.onCall = (sql) => (count += Number(/^SELECT .*base64/.test(sql)));
  await launch();
  return count;
}

/** Opens Edit Dog and picks a photo that arrives only when the result is called. */
async function pickSlowly() {
  await launchWith({ dogs: [aDog()] });
  await openDog('Biscuit');
  await press('Edit');
  let resolve;
  const picked = new Promise((done) => (resolve = done));
  jest.spyOn(picker, 'launchImageLibraryAsync').mockReturnValueOnce(picked);
  await press('Add photo');
  return () => {
    resolve({ canceled: false, assets: [{ uri: 'file:///picked.heic' }] });
    return wait();
  };
}

beforeEach(() => setClock('2027-01-05T10:00'));

test('launch reads only the photos that it shows, and the next launch reads none', async () => {
  const dogs = Array.from({ length: 200 }, (_, n) =>
    aDog({ name: `Dog ${n}`, photoBase64: jpeg(n) }),
  );
  await seed({ dogs });
  const read = await photosReadAtLaunch();
  const shown = shownPhotos();
  expect(shown[0]).toBe(jpeg(0));
  expect(read).toBe(shown.length);
  expect(read).toBeLessThanOrEqual(20);

  await quit();
  expect(await photosReadAtLaunch()).toBe(0);
  expect(shownPhotos()).toEqual(shown);

  await quit();
  rmSync(folder(), { recursive: true });
  await launch();
  expect(shownPhotos()).toEqual(shown);
});

test('a changed photo shows at once, and a deleted dog’s leaves the cache', async () => {
  await launchWith({ dogs: [aDog({ photoBase64: jpeg('old') })] });
  await openDog('Biscuit');
  await press('Edit');
  phone.pickedPhoto = { width: 800, height: 600 };
  await press('Change photo');
  await press('Save');
  expect(shownPhotos()).toEqual([rows('photos')[0].base64]);
  expect(readdirSync(folder())).toHaveLength(1);
  await press('Edit');
  await press('Delete dog');
  await press('Delete');
  expect(readdirSync(folder())).toEqual([]);
});

test('a photo still shows when the disk is full', async () => {
  await seed({ dogs: [aDog({ photoBase64: jpeg('a') })] });
  phone.diskFull = true;
  await launch();
  expect(shownUris()).toContain(`data:image/jpeg;base64,${jpeg('a')}`);
});

test('case 23: Save waits for a photo that is still loading', async () => {
  const arrive = await pickSlowly();
  phone.pickedPhoto = { width: 4000, height: 3000 };
  await press('Save');
  sees('Edit Dog');
  await arrive();
  expect(rows('photos')).toHaveLength(1);
  sees('Saved');
});

test('if the photo that Save waits for can’t be read, the form stays and says so', async () => {
  const arrive = await pickSlowly();
  await press('Save');
  await arrive();
  sees(/^That photo couldn’t be read/);
  sees('Edit Dog');
});
