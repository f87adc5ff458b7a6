import {
  CARE_TYPES,
  SUBTYPES,
  VACCINE_NAMES,
  type CareType,
  type Subtype,
  type Vaccine,
} from '@/config/care';
import type { IconName } from '@/config/icons';
import { keysOf } from '@/utils/basics/collections';
import { addInterval, type Day } from '@/utils/basics/dates';
import { plainPunctuation } from '@/utils/basics/text';

/** What tells one series of a dog from another. */
export type CareKind = { type: CareType; subtype: Subtype | null; product: string | null };

export const needsName = ({ type, subtype }: CareKind) =>
  type === 'medication' || subtype === 'other';

/** A name without what people type differently: letter case, spaces, and the shape of apostrophes and dashes. */
export const foldName = (name: string) =>
  plainPunctuation(name.replace(/\s/g, '').normalize('NFC').toLowerCase());

export const isSameName = (one: string, other: string) => foldName(one) === foldName(other);

/** The listed vaccine that goes by a name, if one does. */
export const vaccineCalled = (name: string) =>
  keysOf(VACCINE_NAMES).find((vaccine) =>
    VACCINE_NAMES[vaccine].some((listed) => isSameName(listed, name)),
  );

/** The usual one comes first. */
export const subtypesOf = (vaccine: Vaccine) =>
  keysOf(SUBTYPES).filter((subtype) => SUBTYPES[subtype].vaccine === vaccine);

/** The type of care or the vaccine, whatever its name or duration. */
const kindKey = ({ type, subtype }: Omit<CareKind, 'product'>) =>
  subtype ? `vaccine:${SUBTYPES[subtype].vaccine}` : type;

/** Stored with each care record and with a series' marks, so a change to its form needs a migration. */
export const seriesKey = (care: CareKind) =>
  needsName(care) ? `${kindKey(care)}:${foldName(care.product ?? '')}` : kindKey(care);

/** Tells a series from every other dog's too. It is the id of its marks in the database. */
export const seriesId = (care: CareKind & { dogId: string }) => `${care.dogId} ${seriesKey(care)}`;

/** A duration is part of a vaccine's name only where it gives the record's date. */
export function careTitle(care: CareKind & { dateGiven: Day; nextDue: Day | null }): string {
  if (needsName(care) && care.product) return care.product;
  if (!care.subtype) return CARE_TYPES[care.type].label;
  const { label, vaccine, repeat } = SUBTYPES[care.subtype];
  return !repeat || addInterval(care.dateGiven, repeat) === care.nextDue
    ? label
    : VACCINE_NAMES[vaccine][0];
}

/** The product, unless it already serves as the title. */
export const productOf = (care: CareKind) => (needsName(care) ? null : care.product);

/** The type of care, where the title is a name that does not tell it. */
export const kindOf = (care: CareKind) => (needsName(care) ? CARE_TYPES[care.type].label : null);

const isMedicine = (type: CareType) => type === 'medication' || type === 'heartworm_treatment';

/** A visit, a test or a grooming isn't "given". */
export const isGiven = (type: CareType) =>
  type === 'vaccine' || isMedicine(type) || !!CARE_TYPES[type].preventive;

export function iconOf(type: CareType): IconName {
  if (type === 'vaccine') return 'vaccine';
  if (isMedicine(type)) return 'medicine';
  return CARE_TYPES[type].preventive ? 'preventive' : 'careRecords';
}
