// Whole journals of the dogs that a vet's papers must serve. Today is 5 Jan 2027.
import { readFileSync } from 'node:fs';
import { daysLater } from './arbitraries';
import {
  aCare,
  aCheckIn,
  aDog,
  aDose,
  aPrescription,
  asNeeded,
  atIntervals,
  atTimes,
  aWalk,
  aWeight,
  every,
} from './records';

const TODAY = '2027-01-05';
const clinic = 'Riverside Animal Hospital';

/** Every `step` days up to `to`, oldest first. */
export function daysFrom(from, step = 1, to = TODAY) {
  const days = [];
  for (let day = from; day <= to; day = daysLater(day, step)) days.push(day);
  return days;
}

/** A prescription at set times with today's amounts, and its doses on each of `days`. `doseOn` takes a day and a time. */
export function dailyMedication(dog, name, doseOn, times, days, step = {}) {
  const amounts = Object.fromEntries(times.map((time) => [time, doseOn(TODAY, time)]));
  const prescription = aPrescription(dog, name, days[0], [atTimes(amounts, step)]);
  const doses = days.flatMap((day) =>
    times.map((time) => aDose(prescription, `${day}T${time}`, { dose: doseOn(day, time) })),
  );
  return { doses, prescription };
}

export function puppy() {
  const dog = aDog({
    name: 'Pip',
    breedId: 'chihuahua',
    sex: 'male',
    birthDate: '2026-10-27',
    contacts: 'Owner: 555 0134',
  });
  return {
    dogs: [dog],
    careRecords: [
      ...['2026-12-08', '2026-12-29'].map((day, index) =>
        aCare(dog, 'dhpp', day, { product: 'Nobivac DAPPv', lot: `2093${index}B`, clinic }),
      ),
      ...daysFrom('2026-11-10', 14).map((day) =>
        aCare(dog, 'deworming', day, { product: 'Nemex-2', dose: '0.5 ml' }),
      ),
    ],
    weights: [0.5, 0.54, 0.6, 0.64, 0.55].map((kg, index) =>
      aWeight(dog, daysLater('2026-12-08', index * 7), kg),
    ),
    checkIns: [aCheckIn(dog, TODAY, { note: 'Vomited three times' })],
  };
}

export function rescue() {
  const dog = aDog({ name: 'Scout', breedId: null, sex: 'male', neutered: true });
  return {
    dogs: [dog],
    careRecords: [aCare(dog, 'rabies_1yr', '2025-11-20', { clinic: 'County shelter' })],
    weights: [aWeight(dog, '2025-11-20', 17.2)],
  };
}

/** Ten years, ending with five medicines, three preventives and six vaccines. */
export function senior() {
  const dog = aDog({
    name: 'Otis',
    breedId: 'labrador-retriever',
    sex: 'male',
    neutered: true,
    birthDate: '2014-05-14',
    microchip: '985112003456789',
    photoBase64: readFileSync('tests/fixtures/dog.jpg', 'base64'),
    allergies:
      'Allergic to penicillin (facial swelling, 2019).\nHypothyroid. Arthritis in both hips. Grade 2 heart murmur.\nNo chicken.',
    contacts: `Owner: 555 0142\nVet: ${clinic}, 555 0177\nRabies tag 26-04471 · Licence 88213`,
  });
  const start = '2017-01-05';
  const twice = ['08:00', '20:00'];
  const medicines = [
    dailyMedication(
      dog,
      'Levothyroxine',
      (day) => (day < '2026-06-10' ? '0.6 mg' : '0.7 mg'),
      twice,
      daysFrom('2025-11-01', 1, '2027-01-04'),
    ),
    dailyMedication(
      dog,
      'Gabapentin',
      () => '300 mg',
      ['07:00', '15:00', '23:00'],
      daysFrom('2026-11-01', 1, '2027-01-04'),
    ),
    dailyMedication(
      dog,
      'Carprofen',
      () => '75 mg',
      ['08:00'],
      [...daysFrom('2026-03-02', 1, '2026-03-15'), ...daysFrom('2026-12-30')],
      { end: { until: '2027-01-12T23:59' } },
    ),
  ];
  const librela = aPrescription(dog, 'Librela', '2026-02-12', [
    atIntervals(every(1, 'months'), '20 mg'),
  ]);
  const trazodone = aPrescription(dog, 'Trazodone', '2026-12-31', [asNeeded('100 mg')], {
    instructions: 'An hour before fireworks',
  });
  const vaccines = [
    ['rabies_3yr', 'Imrab 3 TF', 1095, '2018-04-02'],
    ['dhpp_3yr', 'Nobivac DAPPv', 1095, '2018-04-02'],
    ['leptospirosis', 'Nobivac Lepto4', 365, '2017-04-03'],
    ['bordetella', 'Bronchi-Shield', 365, '2017-04-03'],
    ['lyme', 'Recombitek', 365, '2022-04-02'],
    ['influenza', 'Vanguard CIV', 365, '2024-04-01'],
  ];
  const offDays = {
    '2026-03-01': { energy: 1, note: 'Lame on the left hind leg after the beach.' },
    '2026-08-19': { appetite: 1, stool: 'diarrhea' },
    '2026-10-07': { note: 'Small soft lump on the right flank, pea-sized.' },
    '2027-01-03': { appetite: 2, note: 'Drinking more than usual.' },
    '2027-01-04': { appetite: 1, energy: 2, stool: 'soft', note: 'Left half of his dinner.' },
    [TODAY]: {
      appetite: 1,
      energy: 1,
      stool: 'diarrhea',
      note: 'Vomited twice before dawn, the second time with what looked like coffee grounds. Stool is black and tarry. Gums seem pale. He had his carprofen at eight, on an empty stomach.',
    },
  };
  return {
    dogs: [dog],
    prescriptions: [...medicines.map(({ prescription }) => prescription), librela, trazodone],
    careRecords: [
      ...medicines.flatMap(({ doses }) => doses),
      ...daysFrom('2026-02-12', 30).map((day) => aDose(librela, day, { clinic })),
      aDose(trazodone, '2026-12-31', { notes: 'For the fireworks.' }),
      ...vaccines.flatMap(([what, product, step, from]) =>
        daysFrom(from, step).map((day, index) =>
          aCare(dog, what, day, { product, lot: `A${4471 + index * 13}`, clinic }),
        ),
      ),
      ...daysFrom(start, 30).map((day) =>
        aCare(dog, 'heartworm_dose', day, { product: 'Heartgard', dose: '1 chew' }),
      ),
      ...daysFrom(start, 30, '2026-11-01').map((day) =>
        aCare(dog, 'flea_tick', day, { product: 'NexGard', dose: '1 chew' }),
      ),
      ...daysFrom(start, 91).map((day) =>
        aCare(dog, 'deworming', day, { product: 'Drontal Plus', dose: '2 tablets' }),
      ),
      ...daysFrom('2017-04-03', 365).map((day) =>
        aCare(dog, 'checkup', day, {
          clinic,
          notes:
            'Blood count and chemistry within range. Tartar on the upper molars. Keep his weight down for the sake of his hips, and come back sooner if he coughs at night or tires on short walks.',
        }),
      ),
    ],
    weights: daysFrom(start, 14).map((day, index) =>
      aWeight(dog, day, +(32 + index / 70 + 1.2 * Math.sin(index / 8)).toFixed(1)),
    ),
    checkIns: daysFrom(start)
      .filter((day, index) => index % 9 || offDays[day])
      .map((day) => aCheckIn(dog, day, offDays[day])),
    walks: daysFrom(start).map((day) => aWalk(dog, `${day}T07:30:00-08:00`, { distanceKm: 1.609 })),
  };
}

/** A year of insulin, 8 units in the morning and 6 at night, as release 0.2.0 backed it up. */
export function diabeticInVersion2() {
  const backup = JSON.parse(readFileSync('tests/fixtures/backup-v2.json', 'utf8'));
  const [dog] = backup.dogs;
  const dose = backup.careRecords.find(({ timeGiven }) => timeGiven);
  const insulin = { dogId: dog.id, type: 'medication', subtype: null, product: 'Insulin' };
  const times = ['08:00', '20:00'];
  const careRecords = daysFrom('2026-01-05', 1, '2027-01-04').flatMap((dateGiven, index) =>
    times.map((time) => ({
      ...dose,
      ...insulin,
      id: `${dateGiven}-${time.slice(0, 2)}`,
      dateGiven,
      timeGiven: `${time.slice(0, 3)}${10 + (index % 40)}`,
      dose: time === '08:00' ? '8 units' : '6 units',
      createdAt: `${dateGiven}T${time}:00.000Z`,
    })),
  );
  const plans = [{ ...backup.plans[0], ...insulin, rhythm: 'daily', times, finished: false }];
  return { ...backup, dogs: [dog], careRecords, plans, weights: [], checkIns: [], walks: [] };
}

/** The senior on ten medicines, among them a taper, insulin at two amounts and a paused one. */
export function seniorOnTenMedicines() {
  const journal = senior();
  const [dog] = journal.dogs;
  const twice = (morning, evening, step) => atTimes({ '08:00': morning, '20:00': evening }, step);
  const taper = [
    twice('20 mg', '20 mg', { end: { length: 5 } }),
    atTimes({ '08:00': '20 mg' }, { end: { length: 5 } }),
    atTimes({ '08:00': '10 mg' }, { everyDays: 2, end: { length: 10 } }),
  ];
  const prescribe = (name, steps, fields) => aPrescription(dog, name, '2027-01-04', steps, fields);
  const more = [
    prescribe('Prednisone', taper, { instructions: 'With food' }),
    prescribe('Insulin', [twice('8 units', '6 units')], { instructions: 'Only if he has eaten' }),
    prescribe('Vetmedin', [twice('5 mg', '5 mg')]),
    prescribe('Omeprazole', [twice('20 mg', '20 mg')]),
    prescribe('Furosemide', [twice('40 mg', '40 mg')], {
      pause: { from: '2027-01-04T12:00', to: '2027-01-12T00:00' },
    }),
  ];
  return {
    ...journal,
    prescriptions: [...journal.prescriptions, ...more],
    careRecords: [...journal.careRecords, ...more.map((one) => aDose(one, '2027-01-04T08:00'))],
    checkIns: [aCheckIn(dog, '2027-01-04', { note: 'Vomited blood' })],
  };
}
