import {
  aCare,
  aDog,
  aDose,
  aPrescription,
  asNeeded,
  atIntervals,
  atTimes,
  aWalk,
  every,
  marksOn,
  stoppedAt,
} from './records';

/** A small journal with every kind of step, state and mark. */
export function variedJournal() {
  const dog = aDog();
  const moved = { from: '2027-01-01', to: '2027-01-09', on: '2026-12-30' };
  const taper = aPrescription(
    dog,
    'Prednisolone',
    '2027-01-02T20:00',
    [
      atTimes({ '08:00': '20 mg', '20:00': '10 mg' }, { end: { length: 5 } }),
      atTimes({ '08:00': '10 mg' }, { everyDays: 2, end: { until: '2027-01-25T23:59' } }),
    ],
    {
      instructions: 'With food',
      pause: { from: '2027-01-06T08:00', to: '2027-01-07T00:00' },
      skipped: ['2027-01-04T20:00'],
      amountsToCheck: true,
    },
  );
  const monthly = atIntervals(every(1, 'months'), '20 mg', { moved });
  const injection = aPrescription(dog, 'Cytopoint', '2026-12-01', [monthly], { state: 'silent' });
  const relief = aPrescription(dog, 'Carprofen', '2026-11-01', [asNeeded(null)], {
    state: 'finished',
  });
  const unknown = aPrescription(dog, 'Apoquel', '2026-01-01', [], { state: 'unknown' });
  const chew = aCare(dog, 'heartworm_dose', '2026-12-01');
  const vaccine = aCare(dog, 'other', '2026-06-01', {
    product: 'Rattlesnake',
    repeat: every(1, 'years'),
  });
  return {
    dogs: [dog],
    prescriptions: [taper, injection, relief, unknown],
    careRecords: [
      chew,
      vaccine,
      aDose(taper, '2027-01-03T00:30', { answers: '2027-01-02T20:00' }),
      aDose(injection, '2026-12-01'),
      aDose(relief, '2026-11-02T15:00'),
      aDose(unknown, '2026-01-01'),
      aCare(dog, 'medication', '2026-10-01', { product: 'Cerenia' }),
    ],
    marks: [marksOn(chew, { moved }), stoppedAt(vaccine)],
    walks: [aWalk(dog, '2027-01-04T08:00:00Z')],
  };
}
