import { CARE_TYPES, SUBTYPES, type CareType, type Subtype } from '../config/care';
import { tidy } from './text';

/** What tells one series of a dog from another. */
type Given = { type: CareType; subtype: Subtype | null; product: string | null };

export const needsName = ({ type, subtype }: Given) => type === 'medication' || subtype === 'other';

/** Stored with each care record, so a change to its form needs a migration. */
export function seriesKey(given: Given): string {
  const kind = given.subtype ? `vaccine:${SUBTYPES[given.subtype].vaccine}` : given.type;
  if (!needsName(given)) return kind;
  return `${kind}:${tidy(given.product ?? '')
    .normalize('NFC')
    .toLowerCase()}`;
}

export function careTitle(given: Given): string {
  if (needsName(given) && given.product) return given.product;
  return given.subtype ? SUBTYPES[given.subtype].label : CARE_TYPES[given.type].label;
}

/** The product, unless it already serves as the title. */
export const productOf = (given: Given) => (needsName(given) ? null : given.product);

/** The type of care, where the title is a name that does not tell it. */
export const kindOf = (given: Given) => (needsName(given) ? CARE_TYPES[given.type].label : null);
