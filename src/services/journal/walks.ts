import type { Db } from '@/services/database/connection';
import { WITHIN, within } from '@/services/database/tables';
import type { DayRange } from '@/utils/basics/dates';
import type { WalkGroup } from '@/utils/documents/visitSummary';

export const selectWalksByDistance = (db: Db, dogId: string, range: DayRange) =>
  db.getAllAsync<WalkGroup>(
    `SELECT distanceKm AS km, count(*) AS count, total(durationMin) AS minutes
     FROM walks ${WITHIN} GROUP BY distanceKm`,
    within(dogId, range),
  );
