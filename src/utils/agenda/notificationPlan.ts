import { MISSED_CARE_DAYS } from '../../config/choices';
import { NOTIFICATIONS, SLEEP_WARNING_DAYS } from '../../config/limits';
import { agendaOf, type AgendaItem } from './lists';
import {
  addDays,
  formatDay,
  formatHour,
  formatTime,
  toDay,
  toMoment,
  toTime,
  toWallTime,
} from '../basics/dates';
import { openSlots } from '../care/doseTimes';
import { groupsOf } from '../basics/groups';
import type { Due } from '../care/reminder';
import type { Series } from '../care/series';
import type { Dog, Settings } from '../model/records';
import { careTitle } from '../model/careKind';
import { dotted, listed } from '../basics/text';

export type Notice = {
  id: string;
  at: Date;
  /** YYYY-MM-DDTHH:MM, which stays the same in another time zone. */
  wallTime: string;
  /** A key for each thing that it names. */
  subjects: string[];
  /** With none, a tap opens Home for all dogs. */
  dogId: string | null;
  title: string;
  body: string;
};

export type NotificationPlan = {
  /** What should be pending now, nearest first. */
  notices: Notice[];
  /** The subjects that are still due on Home. */
  stillDue: Set<string>;
  /** Whether any medication is reminded of at set times. */
  hasDoseTimes: boolean;
};

/** `sleeps` is whether the system drops the alarms of an app that goes unused. */
type Phone = { now: Date; hour12: boolean; sleeps: boolean };

/** One series' part in a notification. Its words are made only if it is among those that fit. */
type Alert = { item: AgendaItem; at: Date; due: Due; isNext: boolean; text: () => string };

const wallTimeOf = (at: Date) => `${toDay(at)}T${toTime(at)}`;

const subjectOf = ({ series, dog }: AgendaItem, { day, time }: Due) =>
  JSON.stringify([dog.id, series.key, day, time]);

const OPEN_THE_APP = 'Open the app to keep reminders coming.';

function* momentsOf({ series, due }: AgendaItem, settings: Settings, { now, hour12 }: Phone) {
  const { plan, latest } = series;
  if (due?.time) {
    for (const { day, time } of openSlots(series, toWallTime(now))) {
      const text = () => dotted(`Due at ${formatTime(time, hour12)}`, latest.dose);
      yield { at: toMoment(day, time), due: { day, time }, text };
    }
  } else if (due) {
    const ahead = addDays(due.day, -settings.leadDays);
    const setOn = (due.day === plan.movedTo && plan.movedOn) || latest.dateGiven;
    const after = settings.missedCare === 'keep' ? MISSED_CARE_DAYS : [];
    const days = [
      ahead > setOn ? ahead : due.day,
      ...after.map((count) => addDays(due.day, count)),
    ];
    for (const day of new Set(days)) {
      if (day > (plan.lastDay ?? day)) return;
      const text = () => `${day > due.day ? 'Was due' : 'Due'} ${formatDay(due.day)}`;
      yield { at: toMoment(day, formatHour(settings.reminderHour)), due, text };
    }
  }
}

/** A series' future alerts, up to one more than could fit. */
function alertsOf(item: AgendaItem, settings: Settings, phone: Phone): Alert[] {
  const alerts: Alert[] = [];
  for (const moment of momentsOf(item, settings, phone)) {
    if (moment.at > phone.now) alerts.push({ ...moment, item, isNext: alerts.length === 0 });
    if (alerts.length > NOTIFICATIONS.planned) break;
  }
  return alerts;
}

function toNotice([id, alerts]: [string, [Alert, ...Alert[]]]): Notice {
  const [{ at, item, text }] = alerts;
  const nameOf = ({ item: { series } }: Alert) => careTitle(series.latest);
  const lines = alerts.map((alert) => `${nameOf(alert)}: ${alert.text()}`);
  return {
    id,
    at,
    wallTime: wallTimeOf(at),
    subjects: alerts.map((alert) => subjectOf(alert.item, alert.due)),
    dogId: item.dog.id,
    title: `${item.dog.name}: ${listed(alerts.map(nameOf))}`,
    body: alerts.length > 1 ? lines.join('\n') : text(),
  };
}

export function planNotifications(
  series: Series[],
  dogs: Dog[],
  settings: Settings,
  phone: Phone,
): NotificationPlan {
  const now = toWallTime(phone.now);
  const items = agendaOf(series, dogs, now);
  const alerts = items
    .flatMap((item) => alertsOf(item, settings, phone))
    .sort((a, b) => +a.at - +b.at);

  const sleepDay = addDays(now.day, SLEEP_WARNING_DAYS);
  const outlastsSleep = ({ series: { plan }, due }: AgendaItem) =>
    due && (due.time ? (plan.lastDay ?? '~') : due.day) > sleepDay;
  const warnings: Notice[] =
    phone.sleeps && items.some(outlastsSleep)
      ? [
          {
            id: 'sleep',
            at: toMoment(sleepDay, formatHour(settings.reminderHour)),
            wallTime: `${sleepDay}T${formatHour(settings.reminderHour)}`,
            subjects: [],
            dogId: null,
            title: 'Care is due later on',
            body: `Android will soon put this app to sleep, which drops its reminders. ${OPEN_THE_APP}`,
          },
        ]
      : [];

  // One dog's alerts at one moment are one notification, and each series' next comes first.
  const moments = [...groupsOf(alerts, ({ item, at }) => `${item.dog.id}:${wallTimeOf(at)}`)];
  const hasNext = ([, group]: (typeof moments)[number]) => group.some(({ isNext }) => isNext);
  const ranked = [...moments.filter(hasNext), ...moments.filter((moment) => !hasNext(moment))];
  const fitting = new Set(ranked.slice(0, NOTIFICATIONS.planned - warnings.length));
  const notices = moments.filter((moment) => fitting.has(moment)).map(toNotice);

  // The last one before the first gap asks for the app to be opened, while there is still time.
  const last = notices[moments.findIndex((moment) => !fitting.has(moment)) - 1];
  if (last) last.body += `\n${OPEN_THE_APP}`;
  return {
    notices: [...notices, ...warnings].sort((a, b) => +a.at - +b.at),
    stillDue: new Set(items.flatMap((item) => (item.due ? subjectOf(item, item.due) : []))),
    hasDoseTimes: items.some(({ due }) => due?.time),
  };
}
