import { MISSED_CARE_DAYS } from '@/config/choices';
import { NOTIFICATIONS, SLEEP_WARNING_DAYS } from '@/config/limits';
import { groupsOf } from '@/utils/basics/collections';
import {
  addDays,
  firstMomentFrom,
  toWallTime,
  type Day,
  type WallTime,
} from '@/utils/basics/dates';
import { dotted, formatDay, formatHour, formatTime, listed } from '@/utils/basics/text';
import { moveOf } from '@/utils/care/reminder';
import type { Due } from '@/utils/model/care';
import type { Dog, Settings } from '@/utils/model/records';
import { openDoses, pendingInterval, phasesAhead } from '@/utils/prescriptions/dueDoses';
import type { Medicine } from '@/utils/prescriptions/medicine';
import { afterPause, phasesOf } from '@/utils/prescriptions/phases';
import { midnightOf, momentOf } from '@/utils/prescriptions/wallClock';
import { briefInstructions } from '@/utils/prescriptions/wording';
import { agendaOf, type AgendaItem, type CareItem, type Schedule } from './items';
import { CHECK_THE_AMOUNTS } from './rowText';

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

/** When to tell of something that is due. */
type Occasion = WallTime & { due: Due; details?: string };

/** One item's part in a notification. */
type Alert = Occasion & { item: AgendaItem; at: Date; isNext: boolean };

const subjectOf = ({ id }: AgendaItem, { day, time }: Due) => JSON.stringify([id, day, time]);

const OPEN_THE_APP = 'Open the app to keep reminders coming.';

/** The days that tell of a date. The lead time's is left out if it isn't after `setOn`, when the date was set. */
function daysToTell(day: Day, setOn: Day, { leadDays, missedCare }: Settings): Day[] {
  const ahead = addDays(day, -leadDays);
  const after = missedCare === 'keep' ? MISSED_CARE_DAYS : [];
  return [ahead > setOn ? ahead : day, ...after.map((count) => addDays(day, count))];
}

const onDays = (days: Day[], due: Due, { reminderHour }: Settings, details?: string): Occasion[] =>
  [...new Set(days)].sort().map((day) => ({ day, time: formatHour(reminderHour), due, details }));

function textOf({ day, due, details }: Occasion, hour12: boolean): string {
  const when = due.time ? `at ${formatTime(due.time, hour12)}` : formatDay(due.day);
  return dotted(`${day > due.day ? 'Was due' : 'Due'} ${when}`, details);
}

function careOccasions({ series, due }: CareItem, settings: Settings): Occasion[] {
  if (!due) return [];
  const setOn = moveOf(series)?.on ?? series.latest.dateGiven;
  return onDays(daysToTell(due.day, setOn, settings), due, settings);
}

function* medicineOccasions(medicine: Medicine, settings: Settings, now: WallTime) {
  const { prescription, latest } = medicine;
  const notes = [prescription.amountsToCheck && CHECK_THE_AMOUNTS, briefInstructions(prescription)];
  for (const due of openDoses(medicine, now)) {
    const { day, time } = due;
    const details = dotted(due.amount, ...notes);
    if (time) yield { day, time, due, details };
    else {
      const moved = pendingInterval(phasesOf(medicine, now.day))?.step.moved;
      const setOn = moved?.to === day ? moved.on : (latest?.dateGiven ?? '');
      const days = [day, ...daysToTell(day, setOn, settings)].filter(
        (one) => afterPause(one, prescription.pause, now.day) === one,
      );
      yield* onDays(days, due, settings, details);
    }
  }
}

/** An item's future alerts, up to one more than could fit. */
function alertsOf(item: AgendaItem, settings: Settings, phone: Phone, now: WallTime): Alert[] {
  if (!item.due) return [];
  const occasions =
    item.kind === 'care'
      ? careOccasions(item, settings)
      : medicineOccasions(item.medicine, settings, now);
  const alerts: Alert[] = [];
  for (const occasion of occasions) {
    const at = firstMomentFrom(occasion.day, occasion.time);
    if (at > phone.now) alerts.push({ ...occasion, item, at, isNext: alerts.length === 0 });
    if (alerts.length > NOTIFICATIONS.planned) break;
  }
  return alerts;
}

function toNotice([id, alerts]: [string, [Alert, ...Alert[]]], hour12: boolean): Notice {
  const [first] = alerts;
  const { at, item } = first;
  const lines = alerts.map((alert) => `${alert.item.name}: ${textOf(alert, hour12)}`);
  return {
    id,
    at,
    wallTime: momentOf(first),
    subjects: alerts.map((alert) => subjectOf(alert.item, alert.due)),
    dogId: item.dog.id,
    title: `${item.dog.name}: ${listed([...new Set(alerts.map((alert) => alert.item.name))])}`,
    body: alerts.length > 1 ? lines.join('\n') : textOf(first, hour12),
  };
}

/** Android's warning that it will put the app to sleep, if anything is due after that. */
function sleepWarnings(items: AgendaItem[], { reminderHour }: Settings, now: WallTime): Notice[] {
  const [day, time] = [addDays(now.day, SLEEP_WARNING_DAYS), formatHour(reminderHour)];
  const outlasts = (item: AgendaItem) =>
    item.due !== null &&
    (item.due.day > day ||
      (item.kind === 'medicine' &&
        phasesAhead(item.medicine, now).some(
          ({ kind, last }) => kind === 'times' && last > midnightOf(day),
        )));
  if (!items.some(outlasts)) return [];
  return [
    {
      id: 'sleep',
      at: firstMomentFrom(day, time),
      wallTime: `${day}T${time}`,
      subjects: [],
      dogId: null,
      title: 'Care is due later on',
      body: `Android will soon put this app to sleep, which drops its reminders. ${OPEN_THE_APP}`,
    },
  ];
}

export function planNotifications(
  schedule: Schedule,
  dogs: Dog[],
  settings: Settings,
  phone: Phone,
) {
  const now = toWallTime(phone.now);
  const items = agendaOf(schedule, dogs, now);
  const alerts = items
    .flatMap((item) => alertsOf(item, settings, phone, now))
    .sort((a, b) => +a.at - +b.at);
  const warnings = phone.sleeps ? sleepWarnings(items, settings, now) : [];

  // One dog's alerts at one moment are one notification, and each item's next comes first.
  const moments = [...groupsOf(alerts, (alert) => `${alert.item.dog.id}:${momentOf(alert)}`)];
  const hasNext = ([, group]: (typeof moments)[number]) => group.some(({ isNext }) => isNext);
  const ranked = [...moments.filter(hasNext), ...moments.filter((moment) => !hasNext(moment))];
  const fitting = new Set(ranked.slice(0, NOTIFICATIONS.planned - warnings.length));
  const notices = moments.flatMap((one) => (fitting.has(one) ? toNotice(one, phone.hour12) : []));

  // The last one before the first gap asks for the app to be opened, while there is still time.
  const last = notices[moments.findIndex((moment) => !fitting.has(moment)) - 1];
  if (last) last.body += `\n${OPEN_THE_APP}`;
  return {
    notices: [...notices, ...warnings].sort((a, b) => +a.at - +b.at),
    stillDue: new Set(items.flatMap((item) => (item.due ? subjectOf(item, item.due) : []))),
    hasDoseTimes: items.some(({ due }) => due?.time),
  };
}
