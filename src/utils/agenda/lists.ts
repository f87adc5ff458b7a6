import { COMING_UP_DAYS } from '../../config/limits';
import { addDays, formatDay, formatTime, type WallTime } from '../basics/dates';
import { missedTimes } from '../care/doseTimes';
import { describeDue, describeNext, dueOf, isLate, type Due } from '../care/reminder';
import { isReminding, type Series } from '../care/series';
import type { Dog } from '../model/records';
import { careTitle } from '../model/careKind';
import { dotted, listed } from '../basics/text';

export type AgendaItem = { series: Series; dog: Dog; due: Due | null };

const orderOf = ({ due }: AgendaItem) => (due ? `${due.day} ${due.time ?? '~'}` : '~');

/** Each series of these dogs with its reminder, soonest first, and those with none last. */
export function agendaOf(all: Series[], dogs: Dog[], now: WallTime): AgendaItem[] {
  const dogById = new Map(dogs.map((dog) => [dog.id, dog]));
  return all
    .flatMap((series) => {
      const dog = dogById.get(series.plan.dogId);
      if (!dog) return [];
      const item = { series, dog, due: dueOf(series, dog, now) };
      return { item, order: orderOf(item) };
    })
    .sort((a, b) => (a.order < b.order ? -1 : +(a.order > b.order)))
    .map(({ item }) => item);
}

const givenOn = ({ recent }: Series, day: string) =>
  recent.filter(({ dateGiven }) => dateGiven === day);

/** Home's lists. A medication with times stays under Today, to show what was given. */
export function groupAgenda(items: AgendaItem[], { day: today }: WallTime) {
  const horizon = addDays(today, COMING_UP_DAYS);
  const lists: Record<'overdue' | 'today' | 'comingUp' | 'later', AgendaItem[]> = {
    overdue: [],
    today: [],
    comingUp: [],
    later: [],
  };
  for (const item of items) {
    const { series, due } = item;
    const isTimed = series.plan.rhythm === 'daily' && isReminding(series.plan, today);
    if (isTimed && ((series.plan.movedTo ?? today) <= today || givenOn(series, today).length > 0)) {
      lists.today.push(item);
    } else if (due) {
      if (due.day <= today) lists[due.day < today ? 'overdue' : 'today'].push(item);
      else lists[due.day <= horizon ? 'comingUp' : 'later'].push(item);
    }
  }
  return { ...lists, misdated: items.filter(({ series }) => series.misdated) };
}

/** The lines of a series in a list. */
export function describeItem({ series, dog, due }: AgendaItem, now: WallTime, hour12: boolean) {
  const { plan, latest } = series;
  const atTimes = (times: string[]) => listed(times.map((time) => formatTime(time, hour12)));
  const given = givenOn(series, now.day);
  const times = given.flatMap(({ timeGiven }) => timeGiven ?? []).sort();
  const isTimed = plan.rhythm === 'daily' && isReminding(plan, now.day);
  const missed = isTimed ? missedTimes(series, now) : [];
  const status = due
    ? describeDue(due, now, hour12)
    : isTimed
      ? 'no more doses'
      : describeNext(series, dog, now, hour12).toLowerCase();
  return {
    title: dotted(careTitle(latest), status),
    date: due && !due.time ? formatDay(due.day) : null,
    given:
      given.length > 0 ? `Given today${times.length > 0 ? ` at ${atTimes(times)}` : ''}` : null,
    missed: missed.length > 0 ? `${atTimes(missed)} not logged` : null,
    late: due !== null && isLate(due, now),
  };
}
