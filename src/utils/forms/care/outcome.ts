import { CARE_TYPES } from '../../../config/care';
import { formatDay, formatTime } from '../../basics/dates';
import { nearestSlot } from '../../care/doseTimes';
import { describeNext } from '../../care/reminder';
import type { CareContext, CheckedCare } from './check';

/** Says that Save records something as given, for a form that was opened from a reminder. */
function describeRecording({ record, plan }: CheckedCare, today: string, hour12: boolean) {
  const { type, dateGiven, timeGiven, dose } = record;
  const when = dateGiven === today ? 'today' : `on ${formatDay(dateGiven)}`;
  if (type !== 'vaccine' && type !== 'medication' && !CARE_TYPES[type].preventive) {
    return `Save records it as done ${when}.`;
  }
  const slot =
    plan.rhythm === 'daily' &&
    timeGiven &&
    nearestSlot({ day: dateGiven, time: timeGiven }, plan.times);
  const which = slot ? `the ${formatTime(slot.time, hour12)} dose` : 'a dose';
  return `Save records ${which}${dose ? ` (${dose})` : ''} as given ${when}.`;
}

/** The lines beside Save. `next` is what Home and the notifications will go by. */
export function describeOutcome(checked: CheckedCare, context: CareContext, hour12: boolean) {
  const { series, isLatest, record } = checked;
  const { dog, now, stored, last } = context;
  if (!series) return {};
  const isShown = !stored && (last || record.type === 'medication');
  return {
    recording: isShown ? describeRecording(checked, now.day, hour12) : undefined,
    next: `${isLatest ? '' : 'Earlier record. '}${describeNext(series, dog, now, hour12)}`,
  };
}
