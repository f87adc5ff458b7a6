import * as z from 'zod/mini';
import { backedUp, inDatabase, seed } from '../../../tests/support/journal';
import { aDog, aWeight } from '../../../tests/support/records';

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
