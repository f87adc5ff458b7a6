import { tidy } from '@/utils/basics/text';
import { careSchema, type Care } from '@/utils/model/care';
import { subtypesOf, vaccineCalled } from '@/utils/model/careKind';
import { checkRecord } from './check';
import { kindListedAs, type Listed } from './listedCare';

/** A null `listedAs` keeps a name of its own. */
export type RenameDraft = { product: string; listedAs: Listed | null };

/** Gives the series' latest record under its new name. As listed care, its present name is the product. */
export function checkRename({ product, listedAs }: RenameDraft, latest: Care) {
  const vaccine = vaccineCalled(product);
  const listed = listedAs ?? (vaccine && subtypesOf(vaccine)[0]);
  const renamed = listed
    ? { ...latest, ...kindListedAs(listed) }
    : { ...latest, product: tidy(product) };
  const { value, errors } = checkRecord(careSchema, renamed, {});
  return { value: value, errors };
}
