// What an owner might do over some weeks. `index` picks the record or reminder that a step acts on.
import * as fc from 'fast-check';
import { ZONES } from './time';

const oneOf = (...values) => fc.constantFrom(...values);
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const rarely = (value) => fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, value);
const repeat = (...choices) =>
  oneOf(...choices.map((text) => ({ every: text.split(' ')[0], unit: text.split(' ')[1] })));

const daysAgo = fc.oneof(fc.constant(0), between(0, 6), between(0, 400));
const time = oneOf(null, '00:10', '07:30', '12:00', '20:15');

const care = {
  what: oneOf(
    ...['rabies', 'dhpp', 'leptospirosis', 'other'].map((vaccine) => ({
      type: 'vaccine',
      vaccine,
    })),
    ...['flea_tick', 'heartworm_dose', 'deworming', 'vet_visit'].map((type) => ({ type })),
  ),
  daysAgo,
  repeat: rarely(repeat('2 days', '4 weeks', '1 months', '3 years')),
  dueIn: rarely(between(1, 60)),
  isFirstEver: fc.boolean(),
};

const prescribedStep = fc.record({
  kind: oneOf('times', 'times', 'times', 'interval', 'interval', 'asNeeded'),
  // The clocks skip or repeat 02:30 in most of the zones, and midnight in one.
  times: oneOf(
    ['21:00'],
    ['08:00', '20:00'],
    ['08:30', '12:30'],
    ['00:00', '08:00', '16:00'],
    ['02:30'],
    ['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'],
  ),
  days: oneOf('daily', 'daily', 'daily', 'every', 'weekdays'),
  everyDays: oneOf('2', '7'),
  weekdays: oneOf([1, 3, 5], [2, 6], [7]),
  repeat: repeat('1 days', '3 days', '1 weeks', '1 months'),
  endsBy: oneOf('ongoing', 'ongoing', 'length', 'date'),
  length: between(1, 6),
});

const step = (name, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), index: between(0, 99), ...fields }),
});

const prescribe = step('prescribe', 2, {
  steps: fc.array(prescribedStep, { minLength: 1, maxLength: 3 }),
  start: oneOf('next', 'chosen', 'given'),
  startsIn: between(-9, 2),
});

const anyStep = fc.oneof(
  prescribe,
  step('addCare', 4, { ...care, isUndone: oneOf(false, false, true) }),
  step('addDose', 6, {
    daysAgo: fc.oneof(fc.constant(0), between(0, 9)),
    time,
    isOfLine: fc.boolean(),
    isUndone: oneOf(false, false, true),
  }),
  step('correct', 2, { daysAgo: between(0, 9) }),
  step('delete', 2),
  step('done', 10, { isUndone: oneOf(false, false, false, true) }),
  step('change', 6, {
    step: prescribedStep,
    what: oneOf('amount', 'times', 'clock', 'end', 'all'),
    isUndone: fc.boolean(),
  }),
  step('answerLine', 8, {
    button: oneOf('Just now', 'On time'),
    isUndone: oneOf(false, false, true),
  }),
  step('skip', 5),
  step('putOff', 3, { days: between(0, 5) }),
  step('stop', 1, { isFinished: fc.boolean() }),
  step('resume', 3),
  step('setBirth', 1, { age: rarely(between(401, 500)) }),
  step('wait', 8, { minutes: fc.oneof(between(1, 18 * 60), between(1, 6 * 24 * 60)) }),
  step('travel', 2, { zone: oneOf(...ZONES) }),
  step('useWrongClock', 1, care),
  step('restore', 1),
);

export const anyHistory = fc.record({
  // Days before summer time starts or ends in most of the zones, and before a short month.
  start: oneOf('2027-03-12', '2027-03-26', '2027-04-02', '2027-09-03', '2027-10-29', '2027-01-30'),
  zone: oneOf(...ZONES),
  leadDays: oneOf(0, 1, 3, 7),
  missedCare: oneOf('once', 'keep'),
  age: oneOf(null, 60, 150, 2000),
  first: prescribe.arbitrary,
  steps: fc.array(fc.noBias(anyStep), { minLength: 8, maxLength: 36, size: 'max' }),
});
