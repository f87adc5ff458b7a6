import { dayOf, timeOf } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { pausedUntil } from '@/utils/prescriptions/actions';
import { isCurrent, nextDose, phasesAhead, skippedTimes } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { describePhase } from '@/utils/prescriptions/wording';
import {
  aside,
  bold,
  counted,
  flag,
  lead,
  markup,
  ownerText,
  paragraph,
  section,
  table,
} from './html';
import { dateCell, formatWhen, type Subject } from './page';

function lastLogged({ latest, misdated }: Medicine, { today, asOf }: Subject) {
  return [
    latest
      ? [
          formatWhen(latest.dateGiven, latest.timeGiven, asOf),
          aside(latest.dose && ['· ', ownerText(latest.dose)]),
        ]
      : 'No dose logged',
    misdated && aside(['Also ', dateCell(misdated.dateGiven, today)]),
  ];
}

/** The steps still to come, as the vet wrote them, and whatever a sitter must know besides. */
function directions(medicine: Medicine, { asOf }: Subject) {
  const { prescription } = medicine;
  const phases = phasesAhead(medicine, asOf);
  const next = nextDose(medicine, asOf);
  const paused = pausedUntil(prescription, asOf);
  const [current] = phases;
  const isDaily =
    next?.time &&
    current?.kind === 'times' &&
    current.step.everyDays === 1 &&
    !current.step.weekdays;
  const skipped = skippedTimes(medicine).filter((moment) => dayOf(moment) >= asOf.day);
  const lines = [
    paused && flag(`Paused until ${formatDay(paused)}`),
    ...phases.map((phase, index) => [
      index > 0 && 'Then ',
      ownerText(describePhase(phase, asOf, true)),
    ]),
    phases.length === 0 && 'How it is given is not recorded.',
    next &&
      !isDaily && [
        `Next due ${formatWhen(next.day, next.time, asOf)}`,
        next.day < asOf.day && flag('Not logged'),
      ],
    ...skipped.map((moment) => flag(`Skipped: ${formatWhen(dayOf(moment), timeOf(moment), asOf)}`)),
    prescription.amountsToCheck && flag('Amounts not confirmed by the owner'),
    prescription.instructions && markup`<i>${ownerText(prescription.instructions)}</i>`,
  ];
  return lines.map((line) => line && markup`<div class="direction">${line}</div>`);
}

const isUnknown = ({ prescription }: Medicine) => prescription.state === 'unknown';

export function currentPrescriptions(medicines: Medicine[], subject: Subject) {
  const rows = medicines
    .filter((medicine) => isCurrent(medicine, subject.asOf))
    .map((medicine) => ({
      cells: [
        bold(ownerText(medicine.prescription.name)),
        directions(medicine, subject),
        lastLogged(medicine, subject),
      ],
    }));
  return section(
    counted('Current prescriptions', rows),
    rows.length > 0
      ? table({ Name: 17, 'As prescribed': 58, 'Last logged': 25 }, rows)
      : paragraph(
          'No prescription is current in this journal.',
          medicines.some(isUnknown) && ' See below for medications that may be.',
        ),
  );
}

export function unknownMedications(medicines: Medicine[], subject: Subject) {
  const rows = medicines.filter(isUnknown).map((medicine) => ({
    cells: [bold(ownerText(medicine.prescription.name)), lastLogged(medicine, subject)],
    note: medicine.latest?.notes,
  }));
  return (
    rows.length > 0 &&
    section(
      counted('Medications of unknown state', rows),
      lead('The journal does not say whether these are still given. Ask the owner.'),
      table({ Name: 40, 'Last logged': 60 }, rows),
    )
  );
}
