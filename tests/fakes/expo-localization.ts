import { phone } from './phone';

export const getLocales = () => [{ regionCode: phone.region }];
export const getCalendars = () => [
  { uses24hourClock: !phone.hour12, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
];
