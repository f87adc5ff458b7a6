// The steps of a history, taken through the forms' checks and the services as the screens take them.
// Each gives false if it found nothing to act on, and else what it may have changed or has promised.
import assert from 'node:assert';
import { read } from '@/services/database/connection';
import { entryTables, marksTable, prescriptionsTable } from '@/services/database/tables';
import { newIdentity } from '@/services/device/crypto';
import { deleteRecord, readCareHistory, saveRecord } from '@/services/journal/care';
import { saveDog } from '@/services/journal/household';
import { readMedicineContext, savePrescription } from '@/services/journal/prescriptions';
import { logDone, readSchedule, saveReminder } from '@/services/journal/schedule';
import { actionsOf, daysOffered, putOff } from '@/utils/agenda/actions';
import { agendaOf, careItem, doneOf, medicineItem } from '@/utils/agenda/items';
import { toWallTime } from '@/utils/basics/dates';
import { checkCare } from '@/utils/forms/care/check';
import { newCareDraft, storedCareDraft } from '@/utils/forms/care/draft';
import {
  checkDose,
  EXTRA_DOSE,
  newDoseDraft,
  storedDoseDraft,
  withDateGiven,
} from '@/utils/forms/dose';
import { checkPrescription } from '@/utils/forms/prescription/check';
import { changeDraft, newPrescriptionDraft } from '@/utils/forms/prescription/draft';
import { NEW_STEP } from '@/utils/forms/prescription/stepDraft';
import { toMedicine } from '@/utils/prescriptions/medicine';
import { daysLater } from './arbitraries';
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

  async function checkDoseForm(draft, record?) {
    const focus = { day: draft.dateGiven, withoutId: record?.id };
    const loaded = (await readMedicineContext(dog.id, focus)).medicines;
    const context = { ...newIdentity(), now: now(), openedAt: now(), dog, stored: record };
    const others = stored().records.filter(({ id }) => id !== record?.id);
    const [few, all] = [loaded, loaded.map((one) => withAllDoses(one, others))].map((medicines) =>
      checkDose(draft, { ...context, medicines }),
    );
    assert.deepEqual(
      [few.value, few.choices],
      [all.value, all.choices],
      'the form needs more doses',
    );
    return few;
  }

  /** Where the form asks which dose, the history's `choice` answers. */
  async function saveDose(draft, record?, choice = null) {
    const { choices, isOpen } = await checkDoseForm(draft, record);
    const which =
      isOpen || choice !== null ? (choices[choice ?? 0]?.answers ?? EXTRA_DOSE) : draft.which;
    const { value, after } = await checkDoseForm({ ...draft, which }, record);
    if (!value) return false;
    assert.equal(
      value.answers,
      which === EXTRA_DOSE ? null : which,
      'it answers what was not chosen',
    );
    await saveRecord(value);
    return { record: value.id, promised: medicineItem(after, dog, now()) };
  }

  async function savePrescribed(draft, index, medicine?) {
    const context = {
      id: newIdentity().id,
      doseIdentity: newIdentity(),
      dog,
      now: now(),
      stored: medicine && { medicine, openedAt: now() },
    };
    const { firstDoses = [], value: unasked } = checkPrescription(
      { ...draft, firstDose: null },
      context,
    );
    assert.ok(firstDoses.length < 2 || !unasked, 'a first dose was guessed');
    const { value, after } = checkPrescription(
      { ...draft, firstDose: pick(firstDoses, index) ?? null },
      context,
    );
    if (!value) return false;
    await savePrescription(value);
    const promised = medicineItem(after, dog, now());
    return { record: value.firstDose?.id, reminder: promised.id, promised };
  }

  const toStepDraft = ({ endsBy, length, ...step }, isLast) => ({
    ...NEW_STEP,
    ...step,
    timesADay: step.times.length,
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

    async change({ index, step, what, covers }) {
      const medicine = pick(await medicines(), index);
      if (!medicine) return false;
      const draft = changeDraft(medicine, now());
      const [head, ...later] = draft.steps;
      if (!head) return false;
      const fresh = toStepDraft(step, later.length === 0);
      const { times, timesADay, amounts, end, length, lastDay } = fresh;
      const changed = {
        amount: { ...head, amount: fresh.amount, amounts: null },
        times: { ...head, times, timesADay, amounts },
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
        { ...draft, covers, steps: [changed, ...later] },
        index >> 1,
        medicine,
      );
      const isUnderWay = draft.start === 'underWay';
      return (
        result && {
          ...result,
          before: isUnderWay && medicine,
          isOfClock: what === 'clock' && head.kind === 'times',
        }
      );
    },

    async addDose({ index, daysAgo, time, choice, isUndone }) {
      const medicine = pick(await medicines(), index);
      if (!medicine) return false;
      const opened = newDoseDraft(now(), medicine);
      const item = medicineItem(medicine, dog, now());
      if (item.due && opened.which?.includes('T'))
        assert.deepEqual([doneOf(item, now()), item.due.answers], ['log', opened.which]);
      const draft = {
        ...opened,
        ...(daysAgo > 0 && { ...withDateGiven(opened, dayIn(-daysAgo)), timeGiven: time ?? '' }),
      };
      assert.ok([opened.which, null].includes(draft.which), 'a date chose another dose');
      return undoing(isUndone, await saveDose(draft, undefined, choice));
    },

    async correct({ index, daysAgo }) {
      const record = pick(stored().records, index);
      if (!record) return false;
      const dateGiven = dayIn(-daysAgo);
      if (record.type !== 'medication')
        return saveCare({ ...storedCareDraft(record), dateGiven }, record);
      const clean = storedDoseDraft(record);
      return saveDose({ ...clean, ...withDateGiven(clean, dateGiven) }, record);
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
      const [first, second] = await Promise.allSettled([logDone(item), logDone(item)]);
      assert.deepEqual([first.status, second.status], ['fulfilled', 'rejected']);

      const after = (await items()).find(({ id }) => id === item.id);
      assert.notDeepEqual(after.due, item.due, 'the dose is still due');
      const record = (await readStored()).records.at(-1);
      assert.equal(record.dateGiven, now().day);
      if (item.kind === 'medicine') {
        assert.deepEqual([record.dose, record.answers], [item.due.amount, item.due.answers]);
        const { choices } = await checkDoseForm(
          { ...newDoseDraft(now(), item.medicine), which: null },
          record,
        );
        assert.ok(
          choices.some(({ answers }) => answers === record.answers),
          'the form lacks the dose on offer',
        );
      }
      return undoing(isUndone, { record: first.value.id });
    },

    skip: ({ index }) => act(['Skip'], index),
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
      const dose = { index: step.index, daysAgo: 0, choice: null };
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
