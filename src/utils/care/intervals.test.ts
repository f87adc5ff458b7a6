import { aCare, aDog } from '../../../tests/support/records';
import { suggestedInterval } from './intervals';

const interval = (what, dateGiven, birthDate = null, firstDose = null) => {
  const { repeat } = suggestedInterval(aCare(aDog(), what, dateGiven), {
    birthDate,
    firstDay: firstDose,
  });
  return repeat && `${repeat.every} ${repeat.unit}`;
};

test.each([
  ['rabies_1yr', '1 years'],
  ['rabies_3yr', '3 years'],
  ['dhpp', '1 years'],
  ['dhpp_3yr', '3 years'],
  ['bordetella', '6 months'],
  ['leptospirosis', '1 years'],
  ['lyme', '1 years'],
  ['influenza', '1 years'],
  ['flea_tick', '1 months'],
  ['vet_visit', null],
  ['other', null],
  ['heartworm_dose', '1 months'],
  ['heartworm_test', '1 years'],
  ['heartworm_treatment', null],
  ['deworming', '3 months'],
  ['grooming', null],
  ['dental', '1 years'],
  ['medication', null],
  ['checkup', '1 years'],
])('an adult’s %s repeats after %s', (what, expected) => {
  expect(interval(what, '2026-06-01')).toBe(expected);
  expect(interval(what, '2026-06-01', '2020-01-01')).toBe(expected);
});

test.each([
  ['dhpp', '2026-04-22', null, '3 weeks'],
  ['dhpp', '2026-04-23', null, '1 years'],
  ['deworming', '2026-03-25', null, '2 weeks'],
  ['deworming', '2026-03-26', null, '1 months'],
  ['deworming', '2026-06-30', null, '1 months'],
  ['deworming', '2026-07-01', null, '3 months'],
  ['lyme', '2026-12-31', null, '3 weeks'],
  ['lyme', '2027-01-01', null, '1 years'],
  ['leptospirosis', '2026-04-01', '2026-04-01', '3 weeks'],
  ['leptospirosis', '2026-04-01', '2026-03-31', '1 years'],
  ['influenza', '2026-04-01', null, '3 weeks'],
  ['rabies_3yr', '2026-12-31', null, '1 years'],
  ['rabies_3yr', '2027-01-01', null, '3 years'],
])(
  'born 2026-01-01: %s on %s, first dosed %s, repeats after %s',
  (what, given, firstDose, expected) => {
    expect(interval(what, given, '2026-01-01', firstDose)).toBe(expected);
  },
);
