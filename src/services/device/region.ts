import { getCalendars, getLocales } from 'expo-localization';

export const phoneRegion = () => getLocales()[0].regionCode ?? '';

export function usesHour12(): boolean {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock !== null) return !uses24hourClock;
  // A browser has no such setting, so its language decides.
  return !!new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
}
