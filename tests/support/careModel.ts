// The rules of series and plans, stated again as plainly as possible and with none of the app's code.
// It keeps every dose in a list and works every date out afresh, so no order of typing can show in it.
import { daysLater, utcDay } from './arbitraries';

const ADULT = {
  rabies_1yr: [1, 'years'],
  rabies_3yr: [3, 'years'],
  dhpp: [1, 'years'],
  leptospirosis: [1, 'years'],
  heartworm_dose: [1, 'months'],
  deworming: [3, 'months'],
  grooming: null,
  medication: null,
};
export const KINDS = Object.keys(ADULT);

export const isVaccine = (kind) => /rabies|dhpp|lepto/.test(kind);
export const keyOf = ({ kind, name }) =>
  kind === 'medication' ? name.toLowerCase().replaceAll(' ', '') : kind.replace(/_\dyr/, '');

export function plus(day, [count, unit], times = 1) {
  if (unit === 'days' || unit === 'weeks')
    return daysLater(day, count * times * (unit === 'days' ? 1 : 7));
  const [year, month, date] = day.split('-').map(Number);
  const target = month + count * times * (unit === 'years' ? 12 : 1);
  return [utcDay(year, target, date), utcDay(year, target + 1, 0)].sort()[0];
}

const isShort = (interval) => /days|weeks/.test(interval?.[1]);
const byMoment = (a, b) => (a.day + (a.time ?? '')).localeCompare(b.day + (b.time ?? ''));
const minutes = (moment) => Date.parse(`${moment}Z`) / 60_000;

export class Model {
  birthDate = null;
  archived = false;
  /** In the order of entry: { id, kind, name, day, time, ownDate, inCourse }. */
  doses = [];
  /** By key: { interval, movedTo, movedOn, stopped, rhythm, times, lastDay, finished }. */
  plans = {};

  dosesOf = (key) => this.doses.filter((dose) => keyOf(dose) === key);
  latest = (key) => this.dosesOf(key).sort(byMoment).at(-1);
  keys = () => [...new Set(this.doses.map(keyOf))];

  intervalAfter(dose) {
    const { kind, day, inCourse } = dose;
    const under = (...age) => this.birthDate !== null && day < plus(this.birthDate, age);
    const isFirst = this.dosesOf(keyOf(dose)).every((other) => other.day >= day);
    const course =
      (kind === 'dhpp' && inCourse !== false && under(16, 'weeks')) ||
      (kind === 'leptospirosis' && isFirst && (inCourse ?? under(12, 'months')));
    const hasNoKnownEnd = /rabies/.test(kind) || (kind === 'dhpp' && !this.birthDate);
    const own = this.plans[keyOf(dose)].interval;
    if (own && !(isVaccine(kind) && isShort(own))) return own;
    if (own && (inCourse ?? (course || hasNoKnownEnd))) return own;
    if (course) return [3, 'weeks'];
    if (/rabies/.test(kind) && under(12, 'months')) return [1, 'years'];
    if (kind === 'deworming' && under(12, 'weeks')) return [2, 'weeks'];
    if (kind === 'deworming' && under(6, 'months')) return [1, 'months'];
    return ADULT[kind];
  }

  nextDue(dose) {
    const interval = this.intervalAfter(dose);
    return dose.ownDate ?? (interval ? plus(dose.day, interval) : null);
  }

  /** The time that a dose at `moment` answers, as YYYY-MM-DDTHH:MM. */
  slotAt(moment, { times }) {
    const [day, time] = moment.split('T');
    return [
      ...(time < '04:00' ? [`${daysLater(day, -1)}T${times.at(-1)}`] : []),
      ...times.map((at) => `${day}T${at}`),
      ...times.filter((at) => at < '04:00').map((at) => `${daysLater(day, 1)}T${at}`),
    ].sort(
      (a, b) => Math.abs(minutes(a) - minutes(moment)) - Math.abs(minutes(b) - minutes(moment)),
    )[0];
  }

  isReminding(key, today) {
    const { stopped, finished, rhythm, lastDay } = this.plans[key];
    return !(stopped || finished || rhythm === 'once' || lastDay < today);
  }

  /** The times still to be given in the next ten weeks. */
  openSlots(key, now) {
    const plan = this.plans[key];
    const doses = this.dosesOf(key);
    const given = new Set(
      doses.filter(({ time }) => time).map(({ day, time }) => this.slotAt(`${day}T${time}`, plan)),
    );
    for (const { day } of doses.filter(({ time }) => !time)) {
      given.add(plan.times.map((at) => `${day}T${at}`).find((slot) => !given.has(slot)));
    }
    const nearest = this.slotAt(now, plan);
    const from = [nearest.slice(0, 10), plan.movedTo ?? ''].sort()[1];
    return Array.from({ length: 70 }, (_, count) => daysLater(from, count))
      .filter((day) => !(day > plan.lastDay))
      .flatMap((day) => plan.times.map((at) => `${day}T${at}`))
      .filter((slot) => slot >= nearest && !given.has(slot));
  }

  /** A day, a day with a time, or null. */
  due(key, now) {
    const plan = this.plans[key];
    if (this.archived || !this.isReminding(key, now.slice(0, 10)) || plan.rhythm === 'asNeeded')
      return null;
    if (plan.rhythm === 'daily') return this.openSlots(key, now)[0] ?? null;
    const latest = this.latest(key);
    const day = plan.movedTo > latest.day ? plan.movedTo : this.nextDue(latest);
    return day > plan.lastDay ? null : day;
  }

  /** The wall times at which a series notifies, past ones included. */
  alerts(key, now, { leadDays, missedCare }) {
    const [plan, due] = [this.plans[key], this.due(key, now)];
    if (!due) return [];
    if (plan.rhythm === 'daily') return this.openSlots(key, now);
    const setOn = due === plan.movedTo ? plan.movedOn : this.latest(key).day;
    const ahead = daysLater(due, -leadDays);
    const after = missedCare === 'keep' ? [0, 1, 7, 30].map((count) => daysLater(due, count)) : [];
    return [ahead > setOn ? ahead : due, ...after]
      .filter((day) => !(day > plan.lastDay))
      .map((day) => `${day}T09:00`);
  }

  /** `said` is what the owner set in the form. `how` is their answer if it asks how a medication is given. */
  add(dose, said = {}, how = {}) {
    const key = keyOf(dose);
    const [plan, before, { time }] = [(this.plans[key] ??= {}), this.latest(key), dose];
    if (plan.rhythm !== 'daily') dose.time = null;
    this.doses.push(dose);
    if (isVaccine(dose.kind) && isShort(said.interval)) dose.inCourse = true;
    if (this.latest(key) !== dose) {
      if (said.interval) dose.ownDate ??= plus(dose.day, said.interval);
      return false;
    }
    delete plan.movedTo;
    if (dose.kind === 'medication') {
      const day = dose.time ? this.slotAt(`${dose.day}T${time}`, plan).slice(0, 10) : dose.day;
      const asks = plan.finished ? dose.day > before.day : !plan.rhythm || plan.lastDay < day;
      if (asks) this.plans[key] = { ...how };
      if (asks && how.rhythm === 'daily') dose.time = time;
      return asks;
    }
    plan.stopped = false;
    if (said.interval) plan.interval = said.interval;
    if (dose.inCourse === false && isShort(plan.interval)) delete plan.interval;
    return false;
  }

  remove(dose) {
    this.doses = this.doses.filter((other) => other !== dose);
    if (!this.latest(keyOf(dose))) delete this.plans[keyOf(dose)];
  }

  rename(key, name, today) {
    const to = keyOf({ kind: 'medication', name });
    const rank = (one) => {
      const { rhythm, finished, lastDay, stopped } = this.plans[one];
      if (finished || rhythm === 'once' || lastDay < today) return 0;
      return stopped || rhythm === 'asNeeded' ? 1 : 2;
    };
    let plan = this.plans[key];
    if (to !== key && this.plans[to]) {
      const [earlier, later] = this.doses
        .filter((dose) => dose === this.latest(key) || dose === this.latest(to))
        .sort(byMoment)
        .map(keyOf);
      plan =
        rank(earlier) > rank(later)
          ? { ...this.plans[earlier], movedTo: undefined }
          : this.plans[later];
    }
    for (const dose of this.dosesOf(key)) dose.name = name;
    delete this.plans[key];
    this.plans[to] = plan;
  }
}
