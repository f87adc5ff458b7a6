import { getCalendars, getLocales } from 'expo-localization';

export const phoneRegion = () => getLocales()[0].regionCode ?? '';

export const usesHour12 = () => getCalendars()[0].uses24hourClock === false;
