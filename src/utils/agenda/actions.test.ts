import {
  aMedicine,
  aSeries,
  at,
  dog,
  lasting,
  twiceDaily,
  weekly,
} from '../../../tests/support/medicines';
import { aCare, asNeeded } from '../../../tests/support/records';
import { actionsOf } from './actions';
import { careItem, medicineItem } from './items';

const now = at('01-05T10:00');
const care = (what, day, marks?) => careItem(aSeries(aCare(dog, what, day), marks), dog);
const medicine = (steps, state = 'reminding') =>
  medicineItem(aMedicine('01-01', steps, [], { state }), dog, now);

test.each([
  ['a preventive', care('flea_tick', '2027-01-01'), 'Change date, Skip, Stop reminding'],
  ['a vaccine', care('dhpp', '2027-01-01'), 'Change date, Stop reminding'],
  ['a named vaccine with no date', care('other', '2027-01-01'), 'Change date'],
  ['stopped care', care('dental', '2027-01-01', { stoppedAfter: '2027-01-01' }), 'Resume'],
  ['care with only a misdated record', care('dental', '2031-01-01'), ''],
  ['doses at set times', medicine([twiceDaily()]), 'Change, Pause, Stop reminding'],
  ['doses at intervals', medicine([weekly()]), 'Change, Change date, Stop reminding'],
  ['doses as needed', medicine([asNeeded('1')]), 'Change, Finished'],
  ['doses with no reminders', medicine([weekly()], 'silent'), 'Change, Resume, Finished'],
  ['a course finished early', medicine([weekly()], 'finished'), 'Prescribe again, Change, Resume'],
  [
    'a course that has run out',
    medicine([twiceDaily(lasting(1))], 'finished'),
    'Prescribe again, Change',
  ],
  ['a medication of unknown state', medicine([], 'unknown'), 'Change, Still taking it, Finished'],
])('what can be done to %s', (_, item, names) => {
  expect(
    actionsOf(item, now)
      .map(({ name }) => name)
      .join(', '),
  ).toBe(names);
});
