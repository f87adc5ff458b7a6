import { CARE_TYPES, SUBTYPES, type Repeat, type Subtype } from '@/config/care';
import { choicesOf, groupsOf, keysOf, type Choice } from '@/utils/basics/collections';
import type { Day, WallTime } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { withNextDue } from '@/utils/care/intervals';
import { NO_PRESCRIPTION, type Care, type Dose, type ScheduledType } from '@/utils/model/care';
import { foldName } from '@/utils/model/careKind';
import type { Prescription } from '@/utils/model/prescription';
import { isFinished } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';

/** A vaccine's subtype or a preventive's type: what something entered by name may really be. */
export type Listed = Subtype | ScheduledType;

const LISTED_CARE: Choice<Listed>[] = [
  ...keysOf(CARE_TYPES).flatMap((value) =>
    value !== 'medication' && CARE_TYPES[value].preventive
      ? { value, label: CARE_TYPES[value].label }
      : [],
  ),
  ...choicesOf(SUBTYPES).filter(({ value }) => value !== 'other'),
];

/** Where a dose can be moved to: a prescription, by its id, or listed care. Two of one name are told apart by their starts. */
export function homesFor(medicines: Medicine[], now: WallTime): Choice<string>[] {
  const byName = groupsOf(medicines, ({ prescription }) => foldName(prescription.name));
  const prescriptions = [...byName.values()].flatMap((namesakes) =>
    namesakes.map((medicine) => {
      const { id, name, steps } = medicine.prescription;
      const start = namesakes.length > 1 && steps[0]?.start;
      const label = start ? `${name}, from ${formatDay(start)}` : name;
      return { value: id, label: isFinished(medicine, now) ? `${label} (finished)` : label };
    }),
  );
  return [...prescriptions, ...LISTED_CARE];
}

export const isListed = (value: string | null): value is Listed =>
  LISTED_CARE.some((choice) => choice.value === value);

const isSubtype = (listed: Listed): listed is Subtype => listed in SUBTYPES;

const kindListedAs = (listed: Listed): Pick<Care, 'type' | 'subtype'> =>
  isSubtype(listed) ? { type: 'vaccine', subtype: listed } : { type: listed, subtype: null };

/** The interval that a prescription's doses keep as listed care. A daily course has none. */
export function repeatAsCare({ steps }: Prescription): Repeat | null {
  const step = steps.at(-1);
  if (step?.kind !== 'times') return step?.kind === 'interval' ? step.repeat : null;
  if (step.weekdays?.length === 1) return { every: 1, unit: 'weeks' };
  return step.everyDays > 1 ? { every: step.everyDays, unit: 'days' } : null;
}

/** A dose as listed care. Its name becomes the product. */
export const asListedCare = (
  dose: Dose,
  listed: Listed,
  birthDate: Day | null,
  repeat: Repeat | null = null,
): Care =>
  withNextDue(
    { ...dose, ...kindListedAs(listed), ...NO_PRESCRIPTION, repeat },
    { birthDate, firstDay: null },
  );
