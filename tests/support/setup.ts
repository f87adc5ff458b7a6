// Gives each test a fresh install on a pretend phone, in UTC.
import * as fc from 'fast-check';
import { closeDatabase } from '@/services/database/connection';
import { newPhone, removePhone } from '../fakes/phone';
import { setTimeZone } from './time';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20240310) });

beforeEach(() => {
  setTimeZone('UTC');
  newPhone();
});

afterEach(async () => {
  await closeDatabase();
  removePhone();
  jest.useRealTimers();
});
