import { DAYS_COUNTED_SINGLY } from '@/config/limits';
import { groupsOf } from '@/utils/basics/collections';
import { dotted, formatCount, formatDay, formatMonth, formatSpan } from '@/utils/basics/text';
import type { CareRecord } from '@/utils/model/care';
import { kindOf, productOf } from '@/utils/model/careKind';
import { dueTimesBetween, isFinished } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { DAY, midnightOf, toMinute } from '@/utils/prescriptions/wallClock';
import { describeStep } from '@/utils/prescriptions/wording';
import { sharedBy, type CareRow } from './careRows';
import { aside, bold, flag, ownerText, table } from './html';
import { formatWhen, lotAside, titleCell, type Subject } from './page';

/** "Doses given: 2 Jan 2027 (1), 3 Jan 2027 (2)", or by the month if there are more than `mostDays`. */
export function describeDaysGiven(doses: CareRecord[], mostDays = DAYS_COUNTED_SINGLY) {
  const days = groupsOf(doses, ({ dateGiven }) => dateGiven);
  const format = days.size <= mostDays ? formatDay : formatMonth;
  const counts = Array.from(
    groupsOf(doses, ({ dateGiven }) => format(dateGiven)),
    ([when, { length }]) => `${when} (${length})`.replace(/ /g, '\u00a0'),
  );
  return counts.length > 0 ? `Doses given: ${counts.join(', ')}` : null;
}

type StepRow = CareRow & Required<Pick<CareRow, 'step'>>;

/** From the first to the last of a row's due times that a pause left out. */
function describePause({ from, to, records, step: { medicine, phase } }: StepRow) {
  const { pause } = medicine.prescription;
  if (!pause) return null;
  const start = Math.max(toMinute(pause.from), midnightOf(from));
  const paused = dueTimesBetween(
    [phase],
    start,
    Math.min(toMinute(pause.to), midnightOf(to) + DAY),
  );
  const logged = new Set(paused[0] && records.map(({ answers }) => answers));
  const days = paused.flatMap(({ answers, day }) => (logged.has(answers) ? [] : day));
  return days[0] && flag(`Paused ${formatSpan(days[0], days.at(-1) ?? days[0])}`);
}

function describeStepRow(row: StepRow, others: CareRow[], isEnded: boolean, { asOf }: Subject) {
  const { records, step } = row;
  const { id, name, amountsToCheck } = step.medicine.prescription;
  const last = records.at(-1);
  const hasOthers = () =>
    others.some(
      ({ records: [dose], from, to }) =>
        dose?.prescriptionId === id && from <= row.to && to >= row.from,
    );
  return {
    title: [bold(ownerText(name)), aside(isEnded ? 'Prescription, ended' : 'Prescription')],
    what: [
      ownerText(describeStep(step.phase.step, asOf.hour12, true)),
      lotAside({ lot: sharedBy(records, 'lot') }),
      amountsToCheck && flag('Not confirmed'),
      describePause(row),
      last
        ? aside(`Last logged ${formatDay(last.dateGiven)}`)
        : flag(hasOthers() ? 'no other dose logged' : 'no dose logged'),
    ],
    note: step.phase.kind === 'asNeeded' ? describeDaysGiven(records) : null,
  };
}

function describeLike({ records, isInStep }: CareRow, care: CareRecord) {
  const hasNoDueTimes = care.prescriptionId && !care.answers && records.length > 2;
  return {
    title: [titleCell(care), aside(isInStep ? 'As prescribed' : kindOf(care))],
    what: [ownerText(dotted(productOf(care), care.dose)), lotAside(care)],
    note: hasNoDueTimes ? describeDaysGiven(records) : care.notes,
  };
}

/** Doses that count in their step's row have no count of their own or, if there are several, one in brackets. */
export function careTable(rows: CareRow[], medicines: Medicine[], subject: Subject) {
  const ended = new Set(medicines.filter((one) => isFinished(one, subject.asOf)));
  const others = rows.filter(({ step }) => !step);
  return table(
    { Date: 25, Care: 22, Logged: 7, 'Product, dose and lot': 31, Clinic: 15 },
    rows.map((row) => {
      const { from, to, step, records, isInStep } = row;
      const [first, second] = records;
      const words = step
        ? describeStepRow({ ...row, step }, others, ended.has(step.medicine), subject)
        : first && describeLike(row, first);
      const time = !step && !second && first?.timeGiven;
      const count = formatCount(records.length);
      return {
        cells: [
          time ? formatWhen(from, time, subject.asOf) : formatSpan(from, to),
          words?.title,
          isInStep ? second && `(${count})` : count,
          words?.what,
          ownerText(sharedBy(records, 'clinic')),
        ],
        note: words?.note,
      };
    }),
    'No care was logged in this period.',
  );
}
