import { describeWhen } from '@/utils/agenda/dueText';
import type { Clock, Day } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { dueOf, type CareRecord } from '@/utils/model/care';
import { careTitle, isGiven } from '@/utils/model/careKind';

/** "the dose of 08:00 (8 units)", or by its name if it answers no time. */
export function describeDose(record: CareRecord, now: Clock): string {
  const { answers, dose } = record;
  const due = answers ? dueOf(answers) : null;
  const which = due?.time ? `the dose of ${describeWhen(due, now)}` : careTitle(record);
  return dose ? `${which} (${dose})` : which;
}

/** Says what Save records. `what` is its name, unless more is known. */
export function describeRecording(record: CareRecord, today: Day, what = careTitle(record)) {
  const { type, dateGiven } = record;
  const day = dateGiven === today ? 'today' : formatDay(dateGiven);
  if (!isGiven(type)) return `Saving logs ${what} for ${day}.`;
  return `Saving logs ${what} as given ${dateGiven === today ? day : `on ${day}`}.`;
}

export const REMINDER_MOVED = 'A suggested due date has moved: see Schedule.';
