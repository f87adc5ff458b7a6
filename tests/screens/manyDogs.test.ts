import { fireEvent, screen } from '@testing-library/react-native';
import { rows } from '../support/journal';
import { choose, launchWith, press, quickAdd, tab, tick, wait } from '../support/owner';
import { aDog } from '../support/records';
import { setClock } from '../support/time';

const dogs = Array.from({ length: 200 }, (_, n) => aDog({ name: `Dog ${n}` }));

const drawn = (role) => screen.getAllByRole(role, { name: /^Dog \d/ });

/** Checks that a list of `role`s holds only a screenful, and more after a scroll to its end. */
async function growsOnScroll(role) {
  const before = drawn(role).length;
  expect(before).toBeLessThan(20);
  fireEvent.scroll(drawn(role)[0], {
    nativeEvent: {
      layoutMeasurement: { width: 400, height: 400 },
      contentSize: { width: 1000, height: 1000 },
      contentOffset: { x: 600, y: 600 },
    },
  });
  await wait();
  expect(drawn(role)).toHaveLength(2 * before);
}

beforeEach(async () => {
  setClock('2027-01-05T10:00');
  await launchWith({ dogs });
});

test('the switcher and Dogs draw a screenful at a time', async () => {
  await growsOnScroll('radio');
  await tab('Dogs');
  await growsOnScroll('button');
});

test('a tall window is filled without a scroll', async () => {
  await tab('Dogs');
  const before = drawn('button').length;
  fireEvent(drawn('button')[0], 'layout', { nativeEvent: { layout: { height: 1200 } } });
  fireEvent(drawn('button')[0], 'contentSizeChange', 400, 800);
  expect(drawn('button')).toHaveLength(2 * before);
});

test('“Which dog?” and the walk’s chips do too, and All dogs includes those not drawn', async () => {
  await quickAdd('Walk');
  await growsOnScroll('button');
  await press('Dog 9');
  await growsOnScroll('checkbox');
  await tick('All dogs');
  await choose('30 min');
  await press('Save');
  expect(rows('walks')).toHaveLength(200);
});
