import { runInThisContext } from 'node:vm';

/** On both sides of UTC, with summer time that starts at midnight (Santiago) or moves 30 minutes (Lord Howe). */
export const ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Santiago',
  'UTC',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
];

/** Jest gives each test a copy of process.env, and only the real one moves the clock. */
export const setTimeZone = (zone) => void (runInThisContext('process').env.TZ = zone);

/** A moment with no offset is local. React's act() hangs if the three shortest waits are faked. */
export const setClock = (moment) =>
  jest.useFakeTimers({
    now: new Date(moment),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
