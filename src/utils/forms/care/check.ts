import { ADULT_AGE, CARE_TYPES, SUBTYPES } from '@/config/care';
import type { Day } from '@/utils/basics/dates';
import { tidy } from '@/utils/basics/text';
import {
  backgroundOf,
  carriedInterval,
  changesProduct,
  hasUnknownInterval,
  intervalOf,
  isUnder,
  rulesOf,
  suggestedInterval,
  withNextDue,
  withSuggestedDates,
} from '@/utils/care/intervals';
import { reminderOf, toSeries } from '@/utils/care/reminder';
import { checkRecord, CHOOSE, readRepeat, textOrNull, type Identity } from '@/utils/forms/check';
import { dayError, entryDateError } from '@/utils/forms/days';
import {
  byTimeGiven,
  careSchema,
  isRenamed,
  NO_MARKS,
  NO_PRESCRIPTION,
  type Care,
  type Marks,
} from '@/utils/model/care';
import {
  isGiven,
  seriesKey,
  subtypesOf,
  vaccineCalled,
  type CareKind,
} from '@/utils/model/careKind';
import type { Dog } from '@/utils/model/records';
import type { CareDraft } from './draft';

/** A dog's records and marks, by series key. The record being edited is not among them. */
export type CareHistory = { records: Map<string, [Care, ...Care[]]>; marks: Map<string, Marks> };

/** `last` is the record whose reminder the form was opened from. */
type CareContext = CareHistory & Identity & { today: Day; dog: Dog; stored?: Care; last?: Care };

export function seriesIn({ records, marks }: CareHistory, care: CareKind, today: Day) {
  const key = seriesKey(care);
  const doses = records.get(key);
  return doses && toSeries(doses, marks.get(key) ?? NO_MARKS, today);
}

/** An "other" vaccine with a listed vaccine's name is that one, unless the dog already has it as its own. */
function readKind(draft: CareDraft, { records, stored }: CareContext): CareKind {
  const { type, vaccine, name, product } = draft;
  const subtype = (vaccine && subtypesOf(vaccine)[0]) ?? null;
  const kind = { type, subtype, product: tidy(vaccine === 'other' ? name : product) || null };
  const listed = vaccine === 'other' && vaccineCalled(name);
  const isOwn = records.has(seriesKey(kind)) || (stored && seriesKey(stored) === seriesKey(kind));
  return listed && !isOwn ? { type, subtype: subtypesOf(listed)[0] ?? null, product: null } : kind;
}

/** An appointment that is still ahead outlasts a visit that comes before it, unless the visit is that appointment. */
function appointmentAhead(kind: CareKind, dateGiven: Day, context: CareContext) {
  const isUnbooked = kind.type === 'vet_visit' && !context.stored && !context.last;
  const series = isUnbooked && seriesIn(context, kind, context.today);
  const day = series && dateGiven >= series.latest.dateGiven && reminderOf(series);
  return day && day > dateGiven && day >= context.today ? day : null;
}

function readRecord(draft: CareDraft, context: CareContext) {
  const { dog, stored } = context;
  const { dateGiven, interval, nextDue, inCourse } = draft;
  const kind = readKind(draft, context);
  const others = [...(context.records.get(seriesKey(kind)) ?? [])].sort(byTimeGiven);
  const place = {
    dateGiven,
    timeGiven: stored?.dateGiven === dateGiven ? stored.timeGiven : null,
    createdAt: stored?.createdAt ?? context.createdAt,
  };
  const before = others.filter((other) => byTimeGiven(other, place) <= 0).at(-1);
  const isOfKind =
    kind.subtype &&
    draft.duration &&
    SUBTYPES[draft.duration].vaccine === SUBTYPES[kind.subtype].vaccine;
  const subtype = isOfKind ? draft.duration : (before?.subtype ?? kind.subtype);
  const given = { type: draft.type, subtype, dateGiven, inCourse };
  const background = backgroundOf([...others, given], dog.birthDate);

  // An interval that Doesn't repeat has put out of sight is not saved, unless it was stored so.
  const isShown = nextDue.by !== 'none' || (!!stored?.repeat && stored.nextDue === null);
  const typed = isShown && interval.by === 'owner' ? readRepeat(interval) : undefined;
  const carried =
    isShown && interval.by === 'doseBefore' ? carriedInterval(given, before, background) : null;
  const appointment =
    nextDue.by === 'interval' && !typed ? appointmentAhead(kind, dateGiven, context) : null;
  const record: Care = {
    id: stored?.id ?? context.id,
    dogId: dog.id,
    ...given,
    ...place,
    product: kind.product,
    dose: textOrNull(draft.dose),
    lot: textOrNull(draft.lot),
    clinic: textOrNull(draft.clinic),
    notes: draft.notes.trim(),
    repeat: typed ? typed.repeat : carried,
    nextDue: nextDue.by === 'owner' ? nextDue.day : appointment,
    nextDueOverridden: nextDue.by !== 'interval' || appointment !== null,
    ...NO_PRESCRIPTION,
  };
  return { record: withNextDue(record, background), others, before, background, typed };
}

/** Checks the form, and works out what it should show, down to the series as Save will leave it. */
export function checkCare(draft: CareDraft, context: CareContext) {
  const { dog, stored, today } = context;
  const isDated = !dayError(draft.dateGiven);
  // Until the date is a real one, the rest of the form goes by today's.
  const dated = isDated ? draft : { ...draft, dateGiven: today };
  const { record, others, before, background, typed } = readRecord(dated, context);

  const asksFirstDose =
    rulesOf(record).some(({ firstDoseOnly }) => firstDoseOnly) &&
    !isUnder(ADULT_AGE, record.dateGiven, dog.birthDate) &&
    others.length === 0 &&
    !record.nextDueOverridden &&
    !record.repeat;
  // The usual interval is no guide to an "other" vaccine, or to a preventive that last had a date of its own.
  const isUnguided =
    record.subtype === 'other'
      ? others.length === 0 || before?.nextDue
      : CARE_TYPES[record.type].preventive && before?.nextDue && hasUnknownInterval(before);
  const isNewHere = !stored || seriesKey(stored) !== seriesKey(record);
  const isCarried = draft.interval.by === 'doseBefore';
  const isNewProduct = changesProduct(record, isNewHere ? before : stored, others);
  const asksInterval =
    draft.nextDue.by === 'interval' &&
    ((!!isUnguided && isCarried && !record.repeat) ||
      (isNewProduct && (isCarried || !!draft.interval.isAsStored)));
  const isUnchosen = draft.type === 'vaccine' && !draft.vaccine;
  const { value, errors } = checkRecord(
    careSchema,
    { ...record, dateGiven: draft.dateGiven },
    {
      vaccine: isUnchosen ? CHOOSE : undefined,
      dateGiven: entryDateError(draft.dateGiven, { today, dog, stored: stored?.dateGiven }),
      nextDue:
        !isGiven(record.type) && record.nextDue && record.nextDue <= record.dateGiven
          ? 'Must be after its own date.'
          : undefined,
      inCourse: asksFirstDose && isNewHere && record.inCourse === null ? CHOOSE : undefined,
      interval: asksInterval
        ? 'Give an interval or a date, or choose Doesn’t repeat.'
        : typed?.error,
    },
  );

  // A corrected name takes its marks along, and a join drops them. What its other records do is asked at Save.
  const from = stored && isNewHere && isRenamed(stored, record) ? seriesKey(stored) : null;
  const marks = (!(from && others[0]) && context.marks.get(from ?? seriesKey(record))) || NO_MARKS;
  const isSettled =
    isDated &&
    !(from && context.records.has(from)) &&
    !(errors.vaccine || errors.product || errors.inCourse || errors.interval || errors.nextDue);
  const doses = withSuggestedDates([...others, record], dog.birthDate) as [Care, ...Care[]];
  return {
    value,
    errors,
    record,
    asksFirstDose,
    asksInterval,
    interval: intervalOf(record, background),
    suggested: suggestedInterval(record, background),
    /** Null while the form leaves that open. */
    series: isSettled ? toSeries(doses, marks, today) : null,
  };
}

export type CheckedCare = ReturnType<typeof checkCare>;
