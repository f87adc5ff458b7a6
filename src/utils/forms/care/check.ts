import { ADULT_AGE } from '../../../config/care';
import type { WallTime } from '../../basics/dates';
import {
  blankPlan,
  laterDose,
  planAfterRename,
  recentDays,
  toSeries,
  type Series,
} from '../../care/series';
import { careSchema, type CareRecord, type Plan } from '../../model/care';
import { daySchema } from '../../model/fields';
import type { Dog } from '../../model/records';
import {
  intervalAfter,
  isCourseInterval,
  isUnder,
  rulesOf,
  schedule,
  suggestedInterval,
} from '../../care/intervals';
import { kindKey, needsName, seriesKey } from '../../model/careKind';
import { tidy } from '../../basics/text';
import { checkRecord, entryDateError, IN_THE_FUTURE, textOrNull } from '../check';
import type { CareDraft } from './draft';
import { asEarlier, hasDueDate, readPlan, readRepeat } from './plan';

export type CareContext = {
  id: string;
  createdAt: string;
  now: WallTime;
  dog: Dog;
  /** The dog's series by their keys, as they would be without `stored`. */
  series: Map<string, Series>;
  /** The record being edited, and its series' plan. */
  stored?: CareRecord;
  storedPlan?: Plan;
  /** The dose that this one follows, if the form was opened as a series' next. */
  last?: CareRecord;
};

/** `renames` is the key of a series whose other records take this one's name. */
export type CareSave = { record: CareRecord; plan: Plan; renames?: string };

export const clinicOf = (draft: CareDraft, last?: CareRecord) =>
  draft.clinic ?? ((last && kindKey(last) === kindKey(draft) && last.clinic) || '');

export const doseOf = (draft: CareDraft, { series }: CareContext) =>
  draft.dose ?? ((needsName(draft) && series.get(seriesKey(draft))?.latest.dose) || '');

function readRecord(draft: CareDraft, context: CareContext): CareRecord {
  const { id, createdAt, dog, stored, last } = context;
  const isOwnCourse = draft.repeat && isCourseInterval(draft, readRepeat(draft.repeat));
  return {
    id: stored?.id ?? id,
    dogId: dog.id,
    type: draft.type,
    subtype: draft.subtype,
    product: tidy(draft.product) || null,
    dateGiven: draft.dateGiven,
    timeGiven: stored?.timeGiven ?? null,
    dose: textOrNull(doseOf(draft, context)),
    lot: textOrNull(draft.lot),
    clinic: textOrNull(clinicOf(draft, last)),
    notes: draft.notes.trim(),
    inCourse: isOwnCourse || draft.inCourse,
    nextDue: draft.nextDue ?? null,
    nextDueOverridden: draft.nextDue !== undefined,
    createdAt: stored?.createdAt ?? createdAt,
  };
}

/**
 * The series that a record will be in: its plan so far, and the series that its other doses are in
 * now. A changed name is taken for a correction of the whole series until the owner says otherwise.
 */
function findSeries(record: CareRecord, draft: CareDraft, context: CareContext) {
  const { series, stored, storedPlan, last, now } = context;
  const key = seriesKey(record);
  const target = series.get(key);
  const origin = stored ?? last;
  const from = origin && seriesKey(origin);
  const source = from ? series.get(from) : undefined;
  const sourcePlan = storedPlan ?? source?.plan;
  const isCorrected =
    origin &&
    from !== key &&
    kindKey(origin) === kindKey(record) &&
    !(source && draft.separateAs === key);
  if (!isCorrected || !sourcePlan) {
    const plan = (from === key ? sourcePlan : target?.plan) ?? blankPlan(record);
    return { key, plan, members: target ? [target] : [], isNew: !stored || from !== key };
  }
  const latest = source ? laterDose(source.latest, origin) : origin;
  return {
    key,
    plan: planAfterRename({ plan: sourcePlan, latest }, record, target, now.day),
    members: [source ?? [], target ?? []].flat(),
    isNew: !stored,
    renames: source && from,
  };
}

function timeError({ dateGiven, timeGiven }: CareDraft, { now, stored }: CareContext) {
  if (dateGiven === stored?.dateGiven && timeGiven === (stored.timeGiven ?? '')) return;
  if (!timeGiven) return stored && !stored.timeGiven ? undefined : 'A time is needed.';
  return dateGiven === now.day && timeGiven > now.time ? IN_THE_FUTURE : undefined;
}

/** Checks the form, and works out what it should show, down to the series as Save will leave it. */
export function checkCare(draft: CareDraft, context: CareContext) {
  const { dog, stored, now } = context;
  const { birthDate } = dog;
  const isDated = daySchema.safeParse(draft.dateGiven).success;
  // Until the date is a real one, the rest of the form goes by today's.
  const dated = isDated ? draft : { ...draft, dateGiven: now.day };
  const untimed = readRecord(dated, context);
  const { key, members, isNew, renames, ...found } = findSeries(untimed, draft, context);
  const asksTime =
    untimed.timeGiven !== null || [found.plan.rhythm, draft.rhythm].includes('daily');
  const typed = asksTime ? { ...untimed, timeGiven: draft.timeGiven || null } : untimed;

  const days = recentDays(now.day);
  const others = [
    ...new Set(members.flatMap((one) => [...one.recent, one.latest, one.misdated ?? one.latest])),
  ];
  const firstDay = members.reduce(
    (day, one) => (one.firstDay < day ? one.firstDay : day),
    typed.dateGiven,
  );
  const background = { birthDate, firstDay };
  const isLatest = toSeries({ key, firstDay, ...found }, [...others, typed], days).latest === typed;
  const dateBefore = !isNew && stored?.nextDueOverridden ? stored.nextDue : undefined;
  const lastGiven = members.reduce(
    (day, { latest }) => (latest.dateGiven > day ? latest.dateGiven : day),
    '',
  );
  const standing = { isNew, lastGiven, dateChanged: draft.nextDue !== dateBefore };
  const read = isLatest ? readPlan(found.plan, dated, typed, standing) : undefined;
  const plan = read?.plan ?? found.plan;

  // A date that the form can't show is kept only while its record stays where it is.
  const dropsDate =
    !hasDueDate(plan) && (isNew || draft.rhythm || typed.dateGiven !== stored?.dateGiven);
  const placed = isLatest ? typed : asEarlier(typed, draft);
  const unscheduled = dropsDate ? { ...placed, nextDue: null, nextDueOverridden: false } : placed;
  const record = read?.errors.repeat ? unscheduled : schedule(unscheduled, plan, background);

  const asksFirstDose =
    rulesOf(record).some(({ firstDoseOnly }) => firstDoseOnly) &&
    !isUnder(ADULT_AGE, record.dateGiven, birthDate) &&
    members.length === 0 &&
    !record.nextDueOverridden &&
    !plan.repeat;
  const { value, errors } = checkRecord(
    careSchema,
    isDated ? record : { ...record, dateGiven: draft.dateGiven },
    {
      ...read?.errors,
      dateGiven: isDated
        ? entryDateError(draft.dateGiven, { today: now.day, dog, stored: stored?.dateGiven })
        : undefined,
      timeGiven: asksTime ? timeError(draft, context) : undefined,
      inCourse: asksFirstDose && isNew && record.inCourse === null ? 'Choose one.' : undefined,
    },
  );

  const isSettled =
    isDated &&
    !errors.inCourse &&
    !errors.nextDue &&
    !Object.values(read?.errors ?? {}).some(Boolean);
  const settle = (dose: CareRecord) => schedule(dose, plan, background);
  const named = { ...plan, product: needsName(record) ? record.product : null };
  return {
    value: value && ({ record: value, plan: named, renames } satisfies CareSave),
    errors,
    record,
    plan,
    isLatest,
    asksTime,
    asksFirstDose,
    interval: intervalAfter(record, plan, background),
    suggested: suggestedInterval(record, background),
    /** Undefined while the form leaves that open. */
    series: isSettled
      ? toSeries({ key, plan, firstDay }, [...others.map(settle), record], days)
      : undefined,
  };
}

export type CheckedCare = ReturnType<typeof checkCare>;
