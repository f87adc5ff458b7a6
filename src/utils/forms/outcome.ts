import { describeWhen } from '@/utils/agenda/dueText';
import { formatDay, type Day } from '@/utils/basics/dates';
import { dueOf, type CareRecord } from '@/utils/model/care';
import { careTitle, isGiven } from '@/utils/model/careKind';

/** "the dose of 08:00 (8 units)", or by its name if it answers no time. */
export function describeDose(record: CareRecord, today: Day, hour12: boolean): string {
  const { answers, dose } = record;
  const due = answers ? dueOf(answers) : null;
  const which = due?.time ? `the dose of ${describeWhen(due, today, hour12)}` : careTitle(record);
  return dose ? `${which} (${dose})` : which;
}

/** Says what Save records. `what` is its name, unless more is known. */
export function describeRecording(
  record: CareRecord,
  today: Day,
  what = careTitle(record),
): string {
  const { type, dateGiven } = record;
  const day = dateGiven === today ? 'today' : formatDay(dateGiven);
  if (!isGiven(type)) return `Saving logs ${what} for ${day}.`;
  return `Saving logs ${what} as given ${dateGiven === today ? day : `on ${day}`}.`;
}

/** The lines beside Save. */
export const linesOf = (...lines: (string | null | undefined | false)[]) =>
  lines.filter(Boolean).join('\n');

export const REMINDER_MOVED = 'A suggested due date has moved: see Schedule.';
