import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { announce } from '@/services/changes';
import { addDays, toDay, toMoment, toWallTime } from '@/utils/basics/dates';

export const currentDay = () => toDay(new Date());

export const currentTime = () => toWallTime(new Date());

/** Announces `clock` at each midnight and each return to the foreground. Returns the way to stop. */
export function watchClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const awaitMidnight = () => {
    timer = setTimeout(tick, +toMoment(addDays(currentDay(), 1), '00:00') - Date.now());
  };
  const tick = () => {
    clearTimeout(timer);
    awaitMidnight();
    announce(['clock']);
  };
  awaitMidnight();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tick());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

export function usesHour12(): boolean {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock !== null) return !uses24hourClock;
  // A browser has no such setting, so its language decides.
  return !!new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
}
