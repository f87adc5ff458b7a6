// The steps of a history, taken through the forms' checks and the services as the screens take them.
// Each gives false if it found nothing to act on, and else what it may have changed or has promised.
import assert from 'node:assert';
import { read } from '@/services/database/connection';
import { entryTables, marksTable, prescriptionsTable } from '@/services/database/tables';
import { newIdentity } from '@/services/device/crypto';
import { deleteRecord, readCareHistory, saveRecord } from '@/services/journal/care';
import { logDose, readDoses, skipDose } from '@/services/journal/doses';
import { saveDog } from '@/services/journal/household';
import { readMedicineContext, savePrescription } from '@/services/journal/prescriptions';
import { logDone, readSchedule, saveReminder } from '@/services/journal/schedule';
import { actionsOf, daysOffered, putOff } from '@/utils/agenda/actions';
import { agendaOf, careItem, doneOf, medicineItem } from '@/utils/agenda/items';
import { toWallTime } from '@/utils/basics/dates';
import { checkCare } from '@/utils/forms/care/check';
import { newCareDraft, storedCareDraft } from '@/utils/forms/care/draft';
import { checkDose, doseDraft, otherDoseOf } from '@/utils/forms/dose';
import { checkPrescription } from '@/utils/forms/prescription/check';
import { changeDraft, newPrescriptionDraft } from '@/utils/forms/prescription/draft';
import { NEW_STEP } from '@/utils/forms/prescription/stepDraft';
import { doseLines } from '@/utils/prescriptions/doseLines';
import { toMedicine } from '@/utils/prescriptions/medicine';
import { daysLater } from './arbitraries';
import { undone } from './changes';
import { backupText, restoreText } from './journal';
import { setTimeZone } from './time';

export const now = () => toWallTime(new Date());

export const readStored = () =>
  read(async (db) => ({
    records: await entryTables.careRecords.select(db, 'ORDER BY seq'),
    marks: await marksTable.select(db, 'ORDER BY id'),
    prescriptions: await prescriptionsTable.select(db, 'ORDER BY seq'),
  }));

/** A prescription with every dose that it has, where the services load only a few. */
export const withAllDoses = ({ prescription }, records) =>
  toMedicine(
    prescription,
    records.filter(({ prescriptionId }) => prescriptionId === prescription.id),
    now().day,
  );

const pick = (list, index) => list[index % list.length];

/** `stored` gives the journal as it was before the step. */
export function stepsFor(dog, stored) {
  let serial = 0;
  const newAmount = () => `${++serial + 100} mg`;
  const items = async () => agendaOf(await readSchedule(dog.id, now().day), [dog], now());
  const medicines = async () => (await readSchedule(dog.id, now().day)).medicines;
  const dayIn = (days) => daysLater(now().day, days);

  async function saveCare(draft, record?, isFirstEver = false) {
    const history = await readCareHistory(dog.id, record?.id);
    const context = { ...newIdentity(), ...history, today: now().day, dog, stored: record };
    const isAsked = checkCare(draft, context).errors.inCourse;
    const { value, series } = checkCare(
      isAsked ? { ...draft, inCourse: isFirstEver } : draft,
      context,
    );
    if (!value) return false;
    await saveRecord(value);
    return { record: value.id, resuggests: true, promised: careItem(series, dog) };
  }

  /** Saves a dose's form with `typed` in it, and says yes to any question. `start` is what it opened on. */
  async function saveDose(start, typed) {
    const opened = { ...start, ...newIdentity(), now: now(), openedAt: now(), dog };
    const contextOn = async (day) => {
      const { medicines } = await readMedicineContext(dog.id, { day, withoutId: start.stored?.id });
      return { ...opened, medicines };
    };
    const draft = { ...doseDraft(await contextOn(now().day)), ...typed };
    const context = await contextOn(draft.dateGiven ?? now().day);
    const others = stored().records.filter(({ id }) => id !== start.stored?.id);
    const { value, doubts, after } = checkDose(draft, context);
    const medicines = context.medicines.map((one) => withAllDoses(one, others));
    const all = checkDose(draft, { ...context, medicines });
    assert.deepEqual([value, doubts], [all.value, all.doubts], 'the form needs more doses');
    if (!value) return false;
    const touched = start.due ?? start.stored;
    if (touched)
      assert.equal(value.answers, touched.answers, 'the form was turned to another dose');
    await saveRecord(value);
    const logged =
      value.dateGiven === start.stored?.dateGiven
        ? null
        : { dose: value, wasAsked: doubts.length > 0 };
    return { record: value.id, logged, promised: medicineItem(after, dog, now()) };
  }

  /** One of the lines that fit, on the Doses of one of the prescriptions. */
  async function pickLine(index, fits) {
    const id = pick(await medicines(), index)?.prescription.id;
    if (!id) return {};
    const { medicine, from } = await readDoses(id, index % 7 ? 1 : 2, now().day);
    const lines = doseLines(medicine, from, now());
    const all = doseLines(withAllDoses(medicine, stored().records), from, now());
    assert.deepEqual(lines, all, 'Doses needs more doses');
    return { id, medicine, line: pick(lines.filter(fits), index >> 1) };
  }

  /** Runs a one-tap way of logging, and says yes to any question. */
  async function tapping(log) {
    let wasAsked = false;
    const dose = await log(async () => (wasAsked = true));
    return { record: dose.id, logged: { dose, wasAsked } };
  }

  async function savePrescribed(draft, index, medicine?) {
    const context = {
      id: newIdentity().id,
      doseIdentity: newIdentity(),
      dog,
      now: now(),
      stored: medicine && { medicine, openedAt: now() },
    };
    const { firstDoses = [] } = checkPrescription({ ...draft, firstDose: null }, context);
    const picked = { ...draft, firstDose: pick(firstDoses, index) ?? null, lastOldDose: null };
    const { lastOldDoses = [], value: unasked } = checkPrescription(picked, context);
    assert.ok(lastOldDoses.length === 0 || !unasked, 'a last old dose was guessed');
    const lastOldDose = pick([...lastOldDoses, 'none'], index >> 2);
    const { value, after } = checkPrescription({ ...picked, lastOldDose }, context);
    if (!value) return false;
    await savePrescription(value);
    const promised = medicineItem(after, dog, now());
    return { record: value.firstDose?.id, reminder: promised.id, promised };
  }

  const toStepDraft = ({ endsBy, length, ...step }, isLast) => ({
    ...NEW_STEP,
    ...step,
    amount: newAmount(),
    amounts: step.times.map(newAmount),
    end: endsBy === 'ongoing' && !isLast ? 'length' : endsBy,
    length: `${length}`,
    lastDay: dayIn(length * 3 - 3),
  });

  async function act(names, index, resultOf = (_, action) => action.to) {
    const offered = (await items()).flatMap((item) =>
      actionsOf(item, now()).flatMap((action) =>
        names.includes(action.name) ? { item, action } : [],
      ),
    );
    if (offered.length === 0) return false;
    const { item, action } = pick(offered, index);
    const promised = resultOf(item, action);
    await saveReminder(promised);
    return { reminder: item.id, shown: item.due, promised };
  }

  /** Deletes the record that a step added, if the history says so. */
  async function undoing(isUndone, result) {
    if (!result || !isUndone) return result;
    await deleteRecord(result.record);
    return { changesNothing: true };
  }

  const steps = {
    async addCare({ what, daysAgo, repeat, dueIn, isFirstEver, isUndone }) {
      const draft = {
        ...newCareDraft(dayIn(-daysAgo), what.type),
        ...what,
        name: what.vaccine === 'other' ? 'Leishmania' : '',
        ...(repeat && { interval: { by: 'owner', ...repeat } }),
        ...(dueIn && { nextDue: { by: 'owner', day: dayIn(dueIn - daysAgo) } }),
      };
      return undoing(isUndone, await saveCare(draft, undefined, isFirstEver));
    },

    prescribe: ({ steps: all, start, startsIn, index: choice }) =>
      savePrescribed(
        {
          ...newPrescriptionDraft(dayIn(startsIn)),
          name: `Drug ${++serial + 100}`,
          steps: all.map((step, index) => toStepDraft(step, index === all.length - 1)),
          start,
          timeGiven: '00:20',
        },
        choice,
      ),

    async change({ index, step, what, isUndone }) {
      const medicine = pick(await medicines(), index);
      if (!medicine) return false;
      const back = isUndone && undone(medicine, now());
      if (back) {
        await savePrescription({ prescription: back.prescription, firstDose: null });
        const promised = medicineItem(back, dog, now());
        return { reminder: promised.id, promised, before: medicine };
      }
      const draft = changeDraft(medicine, now());
      const [head, ...later] = draft.steps;
      if (!head) return false;
      const fresh = toStepDraft(step, later.length === 0);
      const { times, amounts, end, length, lastDay } = fresh;
      const changed = {
        amount: { ...head, amount: fresh.amount, amounts: null },
        times: { ...head, times, amounts },
        clock: {
          ...head,
          times: head.times.map(
            (time) => `${(+time.slice(0, 2) + 5) % 24}`.padStart(2, '0') + time.slice(2),
          ),
        },
        end: { ...head, end, length, lastDay },
        all: fresh,
      }[what];
      const result = await savePrescribed(
        { ...draft, steps: [changed, ...later] },
        index >> 1,
        medicine,
      );
      const isUnderWay = draft.start === 'underWay';
      return (
        result && {
          ...result,
          before: isUnderWay && medicine,
          lastDay: changed.end === 'ongoing' ? null : changed.lastDay,
          isOfClock: what === 'clock' && head.kind === 'times',
        }
      );
    },

    async addDose({ index, daysAgo, time, isOfLine, isUndone }) {
      const { id, medicine, line } = await pickLine(index, ({ status }) => status !== 'given');
      if (!id || (isOfLine ? !line : !otherDoseOf(medicine, now()))) return false;
      const start = { prescriptionId: id, due: isOfLine ? line.due : undefined };
      const typed = daysAgo > 0 ? { dateGiven: dayIn(-daysAgo), timeGiven: time ?? '' } : {};
      return undoing(isUndone, await saveDose(start, typed));
    },

    async answerLine({ index, button, isUndone }) {
      const { id, line } = await pickLine(index, ({ buttons }) => buttons.includes(button));
      if (!line) return false;
      const result = await tapping((confirm) => logDose(id, line.due, button, confirm));
      const { dose, answers } = result.logged.dose;
      assert.deepEqual([dose, answers], [line.due.amount, line.due.answers]);
      return undoing(isUndone, result);
    },

    async correct({ index, daysAgo }) {
      const record = pick(stored().records, index);
      if (!record) return false;
      const dateGiven = dayIn(-daysAgo);
      if (record.type !== 'medication')
        return saveCare({ ...storedCareDraft(record), dateGiven }, record);
      return saveDose({ stored: record }, { dateGiven });
    },

    async delete({ index }) {
      const record = pick(stored().records, index);
      if (!record) return false;
      await deleteRecord(record.id);
      return { record: record.id, resuggests: true };
    },

    /** Waits for a dose's time if none is on offer, and taps twice. */
    async done({ index, isUndone }) {
      const offered = async () => (await items()).filter((item) => doneOf(item, now()) === 'log');
      const next = (await items()).find(({ due }) => due && due.day >= now().day)?.due;
      if (next && (await offered()).length === 0)
        jest.setSystemTime(Math.max(Date.now(), +new Date(`${next.day}T${next.time ?? '09:00'}`)));
      const item = pick(await offered(), index);
      if (!item) return {};
      const result = await tapping((confirm) => logDone(item, confirm));
      const second = await logDone(item, async () => false).catch(() => null);
      assert.equal(second, null, 'a second tap logged another');

      const record = (await readStored()).records.at(-1);
      assert.deepEqual([record.id, record.dateGiven], [result.record, now().day]);
      if (item.kind === 'medicine')
        assert.deepEqual([record.dose, record.answers], [item.due.amount, item.due.answers]);
      const after = (await items()).find(({ id }) => id === item.id);
      assert.notDeepEqual(after.due, item.due, 'the dose is still due');
      return undoing(isUndone, result);
    },

    async skip({ index }) {
      const { id, line } = await pickLine(index, ({ buttons }) => buttons.includes('Skip'));
      if (!line || index % 3 === 0) return act(['Skip'], index);
      await skipDose(id, line.due);
      return { reminder: id, shown: line.due };
    },

    resume: ({ index }) => act(['Resume'], index),
    stop: ({ index, isFinished }) =>
      act(['Stop reminding'], index, (_, { to, finished }) => (isFinished && finished) || to),

    async putOff({ index, days }) {
      let day;
      const result = await act(['Change date', 'Pause'], index, (item) => {
        const { min, max = '9999' } = daysOffered(item, now());
        [day] = [daysLater(min, days), max].sort();
        return putOff(item, day, now());
      });
      return result && { ...result, day };
    },

    async setBirth({ age }) {
      await saveDog(Object.assign(dog, { birthDate: age && dayIn(-age) }));
      return { resuggests: true };
    },

    wait({ minutes }) {
      jest.setSystemTime(Date.now() + minutes * 60_000);
      return { changesNothing: true };
    },

    travel({ zone }) {
      setTimeZone(zone);
      return { changesNothing: true };
    },

    /** Logs something while the clock is four years ahead. */
    async useWrongClock(step) {
      const trueTime = Date.now();
      jest.setSystemTime(trueTime + 1461 * 86_400_000);
      const dose = { index: step.index, daysAgo: 0, isOfLine: false };
      const result = await (step.isFirstEver ? steps.addCare(step) : steps.addDose(dose));
      jest.setSystemTime(trueTime);
      return result && { ...result, promised: undefined };
    },

    async restore() {
      await restoreText(await backupText());
      await read((db) => db.runAsync('PRAGMA synchronous = OFF'));
      return { changesNothing: true };
    },
  };
  return steps;
}
