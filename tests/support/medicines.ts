// Prescriptions and series for the tests of the rules. A date with no year, like 01-05T08:00, is in 2027.
import { toSeries } from '@/utils/care/reminder';
import { NO_MARKS } from '@/utils/model/care';
import { openDoses } from '@/utils/prescriptions/dueDoses';
import { toMedicine } from '@/utils/prescriptions/medicine';
import { aDog, aDose, aPrescription, atIntervals, atTimes, every } from './records';

export const dog = aDog();

export const dated = (text) => text && text.replace(/^(?=\d\d-)/, '2027-');
export const short = (text) => text && text.replace(/^2027-/, '');

export function at(moment) {
  const [day, time = '10:00'] = dated(moment).split('T');
  return { day, time };
}

export const until = (moment) => ({ end: { until: `${dated(moment)}T23:59`.slice(0, 16) } });
export const lasting = (length) => ({ end: { length } });

export const daily = (time, fields?) => atTimes({ [time]: '1' }, fields);
export const twiceDaily = (fields?) => atTimes({ '08:00': '8', '20:00': '6' }, fields);
export const weekly = (fields?) => atIntervals(every(1, 'weeks'), 'w', fields);
export const monthly = (fields?) => atIntervals(every(1, 'months'), 'm', fields);

/** A dose is when it was given, or that and what it answers. */
export function aMedicine(start, steps, doses = [], fields = {}) {
  const prescription = aPrescription(dog, 'Pill', dated(start), steps, fields);
  const given = doses.map((dose) => {
    const [moment, answers] = [dose].flat();
    return aDose(
      prescription,
      dated(moment),
      answers === undefined ? {} : { answers: dated(answers) },
    );
  });
  return toMedicine(prescription, given, '2028-01-01');
}

/** The first doses that are still to be given, each as its day or time and its amount. */
export function dosesAhead(medicine, moment, count = 100) {
  const doses = [];
  for (const { day, time, amount } of openDoses(medicine, at(moment))) {
    if (doses.push(`${short(day)}${time ? `T${time}` : ''} ${amount}`) === count) break;
  }
  return doses;
}

export const doseDue = (medicine, moment) => dosesAhead(medicine, moment, 1)[0] ?? null;

export const aSeries = (records, marks = {}) =>
  toSeries([records].flat(), { ...NO_MARKS, ...marks }, '2027-01-05');
