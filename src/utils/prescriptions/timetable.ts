import type { TimedStep } from '@/utils/model/prescription';
import { DAY, minutesIntoDay } from './wallClock';

/**
 * The due times of a step at set times, without its start or end. They are numbered in order, with
 * 0 for the first on the day of `anchor`.
 */
export function timetableOf({ times, everyDays }: TimedStep, anchor: number) {
  const midnight = Math.floor(anchor / DAY) * DAY;
  const cycle = everyDays * DAY;
  const entryOf = (slot: number) => times.at(slot % times.length) ?? times[0];

  const minuteOf = (slot: number) =>
    midnight + Math.floor(slot / times.length) * cycle + minutesIntoDay(entryOf(slot).time);

  /** The first that is at `minute` or later. */
  function slotFrom(minute: number) {
    let slot = Math.floor((minute - midnight) / cycle) * times.length;
    while (minuteOf(slot) < minute) slot++;
    return slot;
  }

  const spacingBefore = (slot: number) => minuteOf(slot) - minuteOf(slot - 1);

  /** The first that is at least half its spacing after a dose at `minute`. */
  function slotAfterDose(minute: number) {
    const slot = slotFrom(minute);
    return minuteOf(slot) - minute < spacingBefore(slot) / 2 ? slot + 1 : slot;
  }

  return {
    minuteOf,
    slotFrom,
    slotAfterDose,
    spacingBefore,
    amountOf: (slot: number) => entryOf(slot).amount,
    /** How many due times a length in days holds. */
    countIn: (days: number) => Math.ceil(days / everyDays) * times.length,
  };
}

export type Timetable = ReturnType<typeof timetableOf>;
