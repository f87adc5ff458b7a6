import type { DayRange } from '../../utils/basics/dates';
import type { WalkGroup } from '../../utils/documents/visitSummary';
import type { Db } from '../database/connection';
import { within, WITHIN } from '../database/tables';

export const selectWalksByDistance = (db: Db, dogId: string, range: DayRange) =>
  db.getAllAsync<WalkGroup>(
    `SELECT distanceKm AS km, count(*) AS count, total(durationMin) AS minutes
     FROM walks ${WITHIN} GROUP BY distanceKm`,
    within(dogId, range),
  );
