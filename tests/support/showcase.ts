import { readFileSync } from 'node:fs';
import { addDays } from '@/utils/basics/dates';
import { aBackup, aCare, aDose, aPhoto, aPrescription, atTimes, every } from './records';
import { seededJournal } from './seededJournal';

const clinic = 'Example Animal Clinic';

/**
 * The journal of the pictures and of the sample backup: two dogs and a year of records up to `today`,
 * with one dose overdue, a course of pills and a certificate.
 */
export function showcase(today, name = 'Biscuit') {
  const ago = (days) => addDays(today, -days);
  const journal = seededJournal({ dogs: 2, years: 1 }, today, { seed: 11 });
  const [dog] = journal.dogs;
  Object.assign(dog, {
    name,
    photoBase64: readFileSync('tests/fixtures/dog.jpg', 'base64'),
    allergies: 'Penicillin allergy. Itchy skin in spring.',
    contacts: `${clinic}, 555 0100`,
  });
  journal.careRecords = journal.careRecords.filter(
    (record) =>
      !(record.dogId === dog.id
        ? record.type === 'heartworm_dose' && record.dateGiven > ago(46)
        : /medication|grooming/.test(record.type)),
  );
  const twice = atTimes({ '08:00': '5.4 mg', '20:00': '5.4 mg' }, { end: { length: 10 } });
  const apoquel = aPrescription(dog, 'Apoquel', ago(1), [twice], { instructions: 'With food' });
  const certified = aCare(dog, 'bordetella', ago(169), { lot: 'B240', clinic });
  journal.careRecords.push(
    aCare(dog, 'heartworm_dose', ago(34), { dose: '1 chew' }),
    aCare(dog, 'bordetella', ago(534), { lot: 'B118', repeat: every(1, 'years') }),
    certified,
    aCare(dog, 'other', ago(169), { product: 'Leishmania', repeat: every(1, 'years') }),
    ...['08:00', '20:00'].map((time) => aDose(apoquel, `${ago(1)}T${time}`)),
  );
  return aBackup({
    ...journal,
    prescriptions: [journal.prescriptions[0], apoquel],
    photos: [aPhoto(dog, readFileSync('tests/fixtures/certificate.jpg', 'base64'), certified)],
    settings: { missedCare: null },
  });
}
