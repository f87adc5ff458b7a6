// What the prescription form says beside Save, and asks at it.
import { describeMoment } from '@/utils/agenda/doseText';
import { daysBetween, type Clock } from '@/utils/basics/dates';
import { formatMinutes, linesOf, plural } from '@/utils/basics/text';
import type { Step } from '@/utils/model/prescription';
import type { HandOver, Side } from '@/utils/prescriptions/handOver';
import { DAY, dayAt, wallTimeAt } from '@/utils/prescriptions/wallClock';

/** Only a dose at set times is due at a time of day. */
export function whenDue(minute: number, kind: Step['kind'] | undefined) {
  const { day, time } = wallTimeAt(minute);
  return { day, time: kind === 'times' ? time : null };
}

const describeSide = ({ minute, amount, step }: Side, now: Clock) =>
  `${amount ? `${amount} ` : ''}${describeMoment(whenDue(minute, step.kind), now)}`;

function describeGap(lastOld: Side, firstNew: Side): string {
  const gap = firstNew.minute - lastOld.minute;
  return firstNew.step.kind === 'times' && gap < 3 * DAY
    ? formatMinutes(gap)
    : plural(daysBetween(dayAt(lastOld.minute), dayAt(firstNew.minute)), 'day');
}

export const describeHandOver = ({ lastOld, firstNew }: HandOver, now: Clock) =>
  linesOf(
    lastOld && `Last old dose: ${describeSide(lastOld, now)}.`,
    `First new dose: ${describeSide(firstNew, now)}${lastOld ? `, ${describeGap(lastOld, firstNew)} later` : ''}.`,
  );

/** The question about a hand-over that is out of the ordinary, or null. */
export function questionAboutHandOver(handOver: HandOver, now: Clock) {
  const { lastOld, firstNew, oddity } = handOver;
  if (!lastOld || !oddity) return null;
  const gap = describeGap(lastOld, firstNew);
  const day = describeMoment({ day: dayAt(firstNew.minute), time: null }, now);
  const titles = { soon: `Only ${gap} between two doses?`, late: `${gap} without a dose?` };
  const title = typeof oddity === 'string' ? titles[oddity] : `${oddity.crowded} doses ${day}?`;
  return { title, message: describeHandOver(handOver, now) };
}
