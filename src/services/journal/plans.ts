import { planAfterRename } from '../../utils/care/series';
import type { Plan } from '../../utils/model/care';
import { needsName, seriesKey, type CareKind } from '../../utils/model/careKind';
import { write, type Db } from '../database/connection';
import { plansTable } from '../database/tables';
import { currentDay } from '../device/clock';
import { IN_SERIES, reschedule } from './dueDates';
import { selectSeries } from './series';

export const selectPlan = async (db: Db, care: CareKind & { dogId: string }) =>
  (await plansTable.select(db, IN_SERIES, care.dogId, seriesKey(care)))[0];

/** What a plan action may change. None of it has a bearing on a record. */
export type PlanChange = Partial<Pick<Plan, 'movedTo' | 'movedOn' | 'stopped' | 'finished'>>;

export async function putPlanChange(db: Db, plan: Plan, change: PlanChange): Promise<void> {
  const stored = await selectPlan(db, plan);
  if (stored) await plansTable.save(db, { ...stored, ...change });
}

export const changePlan = (plan: Plan, change: PlanChange) =>
  write(['careRecords'], (db) => putPlanChange(db, plan, change));

/** Gives every record of a series another name. One that becomes a listed series keeps its old name as its product. */
export const moveRecords = (db: Db, dogId: string, key: string, to: CareKind) =>
  db.runAsync(
    `UPDATE careRecords SET type = ?, subtype = ?, product = coalesce(?, product), seriesKey = ? ${IN_SERIES}`,
    [to.type, to.subtype, needsName(to) ? to.product : null, seriesKey(to), dogId, key],
  );

export const renameSeries = (plan: Plan, to: CareKind) =>
  write(['careRecords'], async (db) => {
    const [{ dogId }, from, key, today] = [plan, seriesKey(plan), seriesKey(to), currentDay()];
    const all = await selectSeries(db, dogId, today);
    const [source, target] = [from, key].map((wanted) => all.find((one) => one.key === wanted));
    if (!source) return;
    await plansTable.save(db, planAfterRename(source, to, target, today));
    await moveRecords(db, dogId, from, to);
    await reschedule(db, dogId, from);
    await reschedule(db, dogId, key, true);
  });
