import type { DayRange } from '../../utils/dates';
import type { WalkTotals } from '../../utils/documents/visitSummary';
import type { Db } from '../database/connection';
import { within, WITHIN } from '../database/tables';

export async function selectWalkTotals(db: Db, dogId: string, range: DayRange) {
  const totals = await db.getFirstAsync<WalkTotals>(
    `SELECT count(*) AS count, total(durationMin) AS minutes,
       count(distanceKm) AS measured, total(distanceKm) AS km
     FROM walks ${WITHIN}`,
    within(dogId, range),
  );
  return totals as WalkTotals; // An aggregate always gives one row.
}
