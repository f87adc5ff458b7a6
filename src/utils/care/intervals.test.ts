import { aCare, aDog, every } from '../../../tests/support/records';
import {
  carriedInterval,
  intervalOf,
  keepingDate,
  suggestedInterval,
  withSuggestedDates,
} from './intervals';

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
  ['bordetella_1yr', '1 years'],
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
  ['dhpp_3yr', '2026-04-22', null, '3 weeks'],
  ['dhpp_3yr', '2026-04-23', null, '1 years'],
  ['rabies_3yr', '2026-12-31', null, '1 years'],
  ['rabies_3yr', '2027-01-01', null, '3 years'],
])(
  'born 2026-01-01: %s on %s, first dosed %s, repeats after %s',
  (what, given, firstDose, expected) => {
    expect(interval(what, given, '2026-01-01', firstDose)).toBe(expected);
  },
);

const puppy = { birthDate: '2026-09-08', firstDay: null };
const adult = { birthDate: null, firstDay: null };
const given = (what, day, fields?) => aCare(aDog(), what, day, fields);

test.each([
  ['an adult’s first dose ever', given('lyme', '2027-01-05', { inCourse: true }), adult, 'course'],
  [
    'a puppy’s dose that wasn’t the first',
    given('lyme', '2027-01-05', { inCourse: false }),
    puppy,
    'usual',
  ],
  ['the last dose of a course', given('dhpp', '2026-11-17', { inCourse: false }), puppy, 'usual'],
  [
    'a puppy’s rabies, whatever is said',
    given('rabies_3yr', '2027-01-05', { inCourse: false }),
    puppy,
    'puppyLimit',
  ],
  [
    'a vaccine every 2 months',
    given('lyme', '2027-01-05', { repeat: every(2, 'months') }),
    adult,
    'course',
  ],
  [
    'a vaccine every 3 months',
    given('lyme', '2027-01-05', { repeat: every(3, 'months') }),
    adult,
    'owner',
  ],
  [
    'other care every 2 weeks',
    given('dental', '2027-01-05', { repeat: every(2, 'weeks') }),
    adult,
    'owner',
  ],
])('the form can say what the interval of %s rests on', (_, dose, background, basis) => {
  expect(intervalOf(dose, background).basis).toBe(basis);
});

const MONTHLY = every(1, 'months');

test.each([
  ['is carried through a puppy’s course', given('dhpp', '2026-12-03'), puppy, MONTHLY],
  ['ends at 16 weeks', given('dhpp', '2027-01-03'), puppy, null],
  ['ends at 16 weeks with a 3-year vaccine', given('dhpp_3yr', '2027-01-03'), puppy, null],
  [
    'ends with the second dose of two',
    given('lyme', '2027-01-03'),
    { ...adult, firstDay: '2026-12-03' },
    null,
  ],
  ['is carried at an unknown age', given('dhpp', '2027-01-03'), adult, MONTHLY],
  ['is carried where only a limit applies', given('rabies_1yr', '2027-01-03'), puppy, MONTHLY],
  [
    'ends where the owner says so',
    given('bordetella', '2027-01-03', { inCourse: false }),
    adult,
    null,
  ],
  ['never ends for other care', given('deworming', '2028-01-03'), puppy, MONTHLY],
])('the owner’s monthly interval %s', (_, dose, background, carried) => {
  expect(carriedInterval(dose, { ...dose, repeat: MONTHLY }, background)).toEqual(carried);
});

test('only suggested dates follow the birth date and the first dose', () => {
  const records = [
    given('lyme', '2026-12-01'),
    given('lyme', '2026-11-10'),
    given('lyme', '2026-12-20', { nextDue: '2027-02-02' }),
    { ...given('lyme', '2026-12-21', { repeat: MONTHLY }), nextDue: '2027-03-03' },
  ];
  const dates = (doses) => withSuggestedDates(doses, puppy.birthDate).map(({ nextDue }) => nextDue);
  expect(dates(records)).toEqual(['2027-12-01', '2026-12-01', '2027-02-02', '2027-03-03']);
  expect(dates([{ ...given('dental', '2026-12-01'), nextDue: '2027-04-04' }])).toEqual([
    '2027-04-04',
  ]);
});

test('a record that becomes other care keeps its date, as the owner’s only where it must', () => {
  const yearly = given('rabies_1yr', '2026-06-01');
  expect(keepingDate({ ...yearly, subtype: 'dhpp' }, adult).nextDueOverridden).toBe(false);
  expect(keepingDate({ ...yearly, subtype: 'bordetella' }, adult)).toMatchObject({
    nextDue: '2027-06-01',
    nextDueOverridden: true,
  });
});
