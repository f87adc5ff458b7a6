import type { Day } from '../../utils/dates';
import { selectDue } from './care';
import { selectCheckIns } from './checkIns';
import { read } from '../database/connection';

/** What is due and today's check-ins, for one dog or for all. */
export const readHome = (dogId: string | null, today: Day) =>
  read(async (db) => ({
    due: await selectDue(db, dogId),
    checkIns: await selectCheckIns(db, dogId, today),
  }));
