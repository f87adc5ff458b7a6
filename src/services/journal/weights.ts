import { read, type Db } from '@/services/database/connection';
import { WITHIN, within } from '@/services/database/tables';
import type { DayRange } from '@/utils/basics/dates';
import type { WeightPoint } from '@/utils/weight/chart';

const ALL_DAYS: DayRange = { from: '0000-01-01', to: '9999-12-31' };

/** Oldest first. */
export const selectWeights = (db: Db, dogId: string, range: DayRange) =>
  db.getAllAsync<WeightPoint>(
    `SELECT date, kg FROM weights ${WITHIN} ORDER BY position`,
    within(dogId, range),
  );

export const readWeights = (dogId: string) => read((db) => selectWeights(db, dogId, ALL_DAYS));

/** Each dog's latest weight in kg, by its id. */
export async function readLatestWeights(): Promise<Map<string, number | null>> {
  const rows = await read((db) =>
    db.getAllAsync<{ id: string; kg: number | null }>(
      `SELECT id, (SELECT kg FROM weights WHERE dogId = dogs.id ORDER BY position DESC LIMIT 1) AS kg
       FROM dogs`,
    ),
  );
  return new Map(rows.map(({ id, kg }) => [id, kg]));
}
