import * as z from 'zod/mini';
import { backedUp, inDatabase, seed } from '../../../tests/support/journal';
import { aDog, aWeight } from '../../../tests/support/records';
import { weightSchema } from '@/utils/model/records';
import { readAsFound } from './connection';
import { salvage } from './salvage';

jest.mock('zod/mini', () => ({ ...jest.requireActual('zod/mini'), compile: jest.fn() }));

function fail() {
  throw new SyntaxError('This engine can’t run that.');
}

test.each([
  ['can’t be made', fail],
  ['throws', () => ({ parse: fail })],
])('where the compiled check %s, only the plain one leaves a record out', async (_, compile) => {
  z.compile.mockImplementation(compile);
  const dog = aDog();
  const weights = [aWeight(dog, '2027-01-01', 10), aWeight(dog, '2027-01-02', 11)];
  await seed({ dogs: [dog], weights });
  const whole = await backedUp();
  expect([whole.weights, whole.partial]).toEqual([weights, undefined]);
  expect(z.compile).toHaveBeenCalled();

  inDatabase((db) => db.exec('UPDATE weights SET kg = 999 WHERE kg = 11'));
  expect(await backedUp()).toMatchObject({ weights: [weights[0]], partial: true });
});

test('a table that is lost is not searched for rows', async () => {
  await seed({ dogs: [aDog()] });
  inDatabase((db) => db.exec('DROP TABLE weights'));
  const take = jest.fn();
  await readAsFound(async (db) => {
    const queries = jest.spyOn(db, 'getAllAsync');
    expect(await salvage({ db, isSound: false }, 'weights', weightSchema, take)).toBe(false);
    expect(queries.mock.calls.length).toBeLessThan(20);
  });
  expect(take).not.toHaveBeenCalled();
});
