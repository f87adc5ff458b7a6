import { addInterval, dayOf, timeOf, type Clock, type Day } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import type { CareRecord } from '@/utils/model/care';
import { pausedUntil } from '@/utils/prescriptions/actions';
import { isCurrent, nextDose, phasesAhead, skippedTimes } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { phasesOf, type Phase } from '@/utils/prescriptions/phases';
import { isDaily } from '@/utils/prescriptions/timetable';
import { dayAt } from '@/utils/prescriptions/wallClock';
import { describePastPhase, describePhase, describeSince } from '@/utils/prescriptions/wording';
import { describeDaysGiven } from './careTable';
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
import { dateCell, firstRecentDay, formatWhen, type Subject } from './page';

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

/** A new amount at intervals has no date of its own. It was first given about an interval after its start. */
function dayBegun(phase: Phase, today: Day): Day {
  if (phase.kind !== 'interval' || !phase.continues) return dayAt(phase.start);
  return phase.logged[0] ? addInterval(dayAt(phase.start), phase.step.repeat) : today;
}

/** The steps before `current` that gave way to another in the last two weeks, the latest first. */
function replacedLately(medicine: Medicine, current: Phase | undefined, asOf: Clock): Phase[] {
  const phases = phasesOf(medicine, asOf.day);
  const index = phases.findIndex(({ step }) => step === current?.step);
  const since = phases.findIndex(
    (phase, at) => at > 0 && dayBegun(phase, asOf.day) >= firstRecentDay(asOf),
  );
  return since > 0 && since <= index ? phases.slice(since - 1, index).reverse() : [];
}

/** The steps still to come, as the vet wrote them, what came before, and whatever a sitter must know besides. */
function directions(medicine: Medicine, recentCare: CareRecord[], { asOf }: Subject) {
  const { prescription } = medicine;
  const phases = phasesAhead(medicine, asOf);
  const next = nextDose(medicine, asOf);
  const paused = pausedUntil(prescription, asOf);
  const [current] = phases;
  const isRoutine = next?.time && current && isDaily(current.step);
  const before = replacedLately(medicine, current, asOf);
  const asNeeded = recentCare.filter(
    ({ prescriptionId, answers }) =>
      current?.kind === 'asNeeded' && prescriptionId === prescription.id && !answers,
  );
  const skipped = skippedTimes(medicine).filter((moment) => dayOf(moment) >= asOf.day);
  const lines = [
    paused && flag(`Paused until ${formatDay(paused)}`),
    ...phases.map((phase, index) => [
      index > 0 && 'Then ',
      ownerText(describePhase(phase, asOf, true)),
      index === 0 && before[0] && bold(describeSince(phase, asOf)),
    ]),
    ...before.map((phase) => ['Before: ', ownerText(describePastPhase(phase, asOf))]),
    describeDaysGiven(asNeeded, Infinity),
    phases.length === 0 && 'How it is given is not recorded.',
    next &&
      !isRoutine && [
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

export function currentPrescriptions(
  medicines: Medicine[],
  recentCare: CareRecord[],
  subject: Subject,
) {
  const rows = medicines
    .filter((medicine) => isCurrent(medicine, subject.asOf))
    .map((medicine) => ({
      cells: [
        bold(ownerText(medicine.prescription.name)),
        directions(medicine, recentCare, subject),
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
