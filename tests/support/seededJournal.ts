import { addDays, addInterval } from '@/utils/basics/dates';
import {
  aBackup,
  aCare,
  aCheckIn,
  aDog,
  aPrescription,
  atIntervals,
  aWalk,
  aWeight,
  every,
} from './records';

const DOGS = [
  { name: 'Biscuit', breedId: 'beagle', sex: 'female', kg: 11.5 },
  { name: 'Juniper', breedId: 'border-collie', sex: 'female', kg: 18 },
  { name: 'Otis', breedId: 'labrador-retriever', sex: 'male', kg: 33 },
];
const clinic = 'Example Animal Clinic';

/** Forty records a year: what is given, how many times, and its other fields. */
const YEAR_OF_CARE = [
  ['heartworm_dose', 12, { dose: '1 chew' }],
  ['medication', 12, { product: 'Cytopoint', dose: '20 mg' }],
  ['grooming', 6, { repeat: every(2, 'months') }],
  ['deworming', 4, {}],
  ['rabies_1yr', 1, { product: 'Imrab 1', lot: 'A4471', clinic }],
  ['dhpp', 1, { product: 'Nobivac DAPPv', lot: '20931B', clinic }],
  ['leptospirosis', 1, { lot: 'L7702', clinic }],
  ['heartworm_test', 1, { clinic, notes: 'Negative.' }],
  ['dental', 1, { clinic }],
  ['checkup', 1, { clinic, notes: 'Heart and lungs clear. Watch the left ear.' }],
];

export const SIZES = {
  small: { dogs: 1, years: 1 },
  lifetime: { dogs: 3, years: 10 },
};

/** A backup that ends the day before `today`. Per dog: a check-in and two walks a day, and a weekly weight. */
export function seededJournal({ dogs, years }, today, { seed = 1, photo = null } = {}) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const pick = (count) => Math.floor(random() * count);
  const id = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pick(16).toString(16));

  const days = [];
  for (
    let day = addInterval(today, every(-12 * years, 'months'));
    day < today;
    day = addDays(day, 1)
  )
    days.push(day);

  const journal = aBackup({ exportedAt: `${today}T09:00:00.000Z` });
  for (let index = 0; index < dogs; index++) {
    const { kg, name, ...kind } = DOGS[index % DOGS.length];
    const dog = aDog({
      ...kind,
      id: id(),
      name: index < DOGS.length ? name : `${name} ${index}`,
      birthDate: addDays(days[0], -400 - pick(700)),
      neutered: true,
      microchip: String(985112003456700 + index),
    });
    journal.dogs.push({ ...dog, photoBase64: photo });

    const monthly = atIntervals(every(1, 'months'), '20 mg');
    const injection = aPrescription(dog, 'Cytopoint', days[0], [monthly], { id: `${dog.id}-rx` });
    journal.prescriptions.push(injection);
    for (const [what, times, fields] of YEAR_OF_CARE) {
      const gap = days.length / (times * years);
      for (let at = random() * gap; at < days.length; at += gap) {
        const day = days[Math.floor(at)];
        const prescribed = what === 'medication' && { prescriptionId: injection.id, answers: day };
        journal.careRecords.push(aCare(dog, what, day, { id: id(), ...fields, ...prescribed }));
      }
    }
    days.forEach((day, count) => {
      if (count % 7 === 0) {
        const weight = kg * (1 + 0.06 * Math.sin(count / 90) + 0.015 * random());
        journal.weights.push(aWeight(dog, day, +weight.toFixed(2), { id: id() }));
      }
      const offDay = pick(40) === 0 && {
        appetite: 1,
        energy: 2,
        stool: 'soft',
        note: 'Left half of breakfast.',
      };
      journal.checkIns.push(aCheckIn(dog, day, { id: id(), ...offDay }));
      for (const hour of ['07', '18']) {
        const durationMin = 15 + pick(45);
        const distanceKm = pick(5) ? Math.round(durationMin * 0.7) / 10 : null;
        journal.walks.push(
          aWalk(dog, `${day}T${hour}:${10 + pick(50)}:00-08:00`, {
            id: id(),
            durationMin,
            distanceKm,
          }),
        );
      }
    });
  }
  return aBackup(journal);
}
