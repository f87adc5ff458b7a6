import { NOTIFICATIONS } from '../config/limits';
import { addDays, formatDay, formatHour, toMoment } from './dates';
import type { DueRecord } from './due';
import type { Dog, Settings } from './records';
import { careTitle, seriesKey } from './series';

export type Reminder = { id: string; at: Date; dogId: string; title: string; body: string };

function notifyAt({ dateGiven, nextDue }: DueRecord, { leadDays, reminderHour }: Settings): Date {
  const ahead = addDays(nextDue, -leadDays);
  return toMoment(ahead > dateGiven ? ahead : nextDue, formatHour(reminderHour));
}

/** The notifications that should be pending now, nearest first. */
export function planReminders(
  due: DueRecord[],
  dogs: Pick<Dog, 'id' | 'name'>[],
  settings: Settings,
  now: Date,
): Reminder[] {
  const names = new Map(dogs.map((dog) => [dog.id, dog.name]));
  return due
    .map((record) => ({ record, at: notifyAt(record, settings) }))
    .filter(({ at }) => at > now)
    .sort((a, b) => +a.at - +b.at)
    .slice(0, NOTIFICATIONS.planned)
    .map(({ record, at }) => ({
      id: `${record.dogId}:${seriesKey(record)}`,
      at,
      dogId: record.dogId,
      title: `${names.get(record.dogId)}: ${careTitle(record)}`,
      body: `Due ${formatDay(record.nextDue)}`,
    }));
}
