// Plays random histories through the care form's logic and the services, on real SQLite, beside the model.
import assert from 'node:assert';
import * as fc from 'fast-check';
import { read } from '../database/connection';
import { newIdentity } from '../device/identity';
import { deleteCare, logDose, readCareContext, saveCare } from './care';
import { makeVaccinationCard } from './documents';
import { saveDog } from './dogs';
import { entryTables } from '../database/tables';
import { readHome } from './home';
import { changePlan, renameSeries } from './plans';
import { syncReminders } from './reminders';
import { readSeries } from './series';
import { saveSettings } from './settings';
import { agendaOf, groupAgenda } from '../../utils/agenda/lists';
import { formatDay, toWallTime } from '../../utils/basics/dates';
import { dueOf, isRoutineDose, skippedDay } from '../../utils/care/reminder';
import { checkCare } from '../../utils/forms/care/check';
import { newCareDraft, storedCareDraft } from '../../utils/forms/care/draft';
import { describeOutcome } from '../../utils/forms/care/outcome';
import { careTitle } from '../../utils/model/careKind';
import { phone } from '../../../tests/fakes/phone';
import { daysLater } from '../../../tests/support/arbitraries';
import { backupText, restoreText } from '../../../tests/support/journal';
import { aDog } from '../../../tests/support/records';
import { setClock, setTimeZone, ZONES } from '../../../tests/support/time';
import { isVaccine, keyOf, KINDS, Model, plus } from '../../../tests/support/careModel';

const oneOf = (...values) => fc.constantFrom(...values);
const sometimes = (value) => fc.option(value, { nil: undefined, freq: 2 });
const rarely = (value) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, value);
const index = fc.noBias(fc.nat(99));
const name = oneOf('Apoquel 16 mg', 'apoquel 16mg', 'Carprofen', 'Gabapentin');
const daysAgo = fc.oneof(fc.constant(0), fc.nat(3), fc.noBias(fc.nat(400)));
const interval = oneOf([1, 'days'], [4, 'weeks'], [1, 'months'], [2, 'years']);
const times = oneOf(['21:00'], ['08:00', '20:00'], ['00:00', '08:00', '16:00'], ['02:30', '14:30']);
const how = fc.oneof(
  {
    arbitrary: fc.record({
      rhythm: fc.constant('daily'),
      times,
      days: sometimes(fc.integer({ min: 1, max: 20 })),
    }),
    weight: 4,
  },
  fc.record({ rhythm: fc.constant('interval'), interval, days: rarely(fc.constant(90)) }),
  fc.record({ rhythm: oneOf('once', 'asNeeded') }),
);
const step = (op, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ op: fc.constant(op), index, ...fields }),
});
const add = (kind, weight) =>
  step('add', weight, {
    kind,
    name,
    daysAgo,
    how,
    interval: rarely(interval),
    dueIn: rarely(fc.integer({ min: 1, max: 500 })),
    answer: fc.boolean(),
  });

const anyHistory = fc.record({
  // The days before summer time starts or ends in most of the zones.
  start: oneOf('2027-03-12', '2027-03-26', '2027-04-02', '2027-10-29', '2027-11-05', '2027-01-30'),
  zone: oneOf(...ZONES),
  leadDays: oneOf(0, 1, 3, 7),
  missedCare: oneOf('once', 'keep'),
  age: sometimes(fc.noBias(fc.integer({ min: 40, max: 500 }))),
  steps: fc.array(
    fc.oneof(
      add(oneOf(...KINDS), 6),
      add(fc.constant('medication'), 4),
      step('correct', 2, { daysAgo }),
      step('delete', 1),
      step('rename', 2, { name, inForm: fc.boolean() }),
      step('move', 1, { days: fc.nat(10) }),
      ...['skip', 'stop', 'finish', 'resume', 'archive', 'restore'].map((op) => step(op, 1)),
      step('done', 5, { undo: oneOf(false, false, true) }),
      step('birth', 1, { age: sometimes(fc.nat(500)) }),
      step('wait', 6, {
        minutes: fc.oneof(fc.noBias(fc.nat(24 * 60)), fc.noBias(fc.nat(40 * 24 * 60))),
      }),
      step('travel', 1, { zone: oneOf(...ZONES) }),
    ),
    { minLength: 6, maxLength: 18, size: 'max' },
  ),
});

const now = () => toWallTime(new Date());
const moment = () => `${now().day}T${now().time}`;
const asText = (due) => due && (due.time ? `${due.day}T${due.time}` : due.day);
const asDraft = (own) => own && { every: String(own[0]), unit: own[1] };
const recordsOf = (dog) =>
  read((db) => entryTables.careRecords.select(db, 'WHERE dogId = ? ORDER BY seq', dog.id));

async function openForm(dog, stored) {
  const { series, storedPlan } = await readCareContext(dog.id, now().day, stored);
  return {
    ...newIdentity(),
    now: now(),
    dog,
    stored,
    storedPlan,
    series: new Map(series.map((one) => [one.key, one])),
  };
}

/** `seen` counts what really happened, since a step that finds nothing to act on does nothing. */
async function play({ start, zone, age, steps, ...settings }, seen) {
  setTimeZone(zone);
  jest.setSystemTime(new Date(`${start}T10:00`));
  const model = new Model();
  model.birthDate = age ? daysLater(start, -age) : null;
  let dog = aDog({ birthDate: model.birthDate });
  await saveSettings(settings);
  await saveDog(dog);

  const seriesOf = async (key) =>
    (await readSeries(dog.id, now().day)).find(({ latest }) => latest.id === model.latest(key).id);
  const dayAgo = (count) => [daysLater(now().day, -count), model.birthDate ?? ''].sort()[1];

  async function save(draft, context, key) {
    const checked = checkCare(draft, context);
    assert.deepEqual(checked.errors, {});
    await saveCare(checked.value);
    const due = model.due(key, moment());
    const promised =
      describeOutcome(checked, context, false).next.match(/Next due (.*)/)?.[1] ?? null;
    assert.strictEqual(
      promised,
      due && formatDay(due.slice(0, 10)) + due.slice(10).replace('T', ' at '),
    );
  }

  async function planAction(key, change, modelChange) {
    const papers = async () => [await recordsOf(dog), (await makeVaccinationCard(dog)).html];
    const before = await papers();
    await changePlan((await seriesOf(key)).plan, change);
    Object.assign(model.plans[key], modelChange ?? change);
    assert.deepEqual(await papers(), before);
  }

  async function edit(dose, change) {
    const stored = (await recordsOf(dog)).find(({ id }) => id === dose.id);
    await save({ ...storedCareDraft(stored), ...change }, await openForm(dog, stored), keyOf(dose));
  }

  const STEPS = {
    async add({ kind, name, daysAgo, how, interval, dueIn, answer }) {
      const context = await openForm(dog);
      const [day, isMedication] = [dayAgo(daysAgo), kind === 'medication'];
      if (day > now().day) return false;
      const said = isMedication ? {} : { interval, ownDate: dueIn && daysLater(day, dueIn) };
      const draft = {
        ...newCareDraft(now(), isVaccine(kind) ? 'vaccine' : kind),
        subtype: isVaccine(kind) ? kind : null,
        product: isMedication ? name : '',
        dateGiven: day,
        repeat: asDraft(said.interval),
        nextDue: said.ownDate,
      };
      const { errors, interval: shown } = checkCare(draft, context);
      if (errors.inCourse) draft.inCourse = answer;
      else if (kind === 'dhpp' && shown.basis === 'course' && !interval && answer)
        draft.inCourse = false;

      const dose = {
        id: context.id,
        kind,
        name,
        day,
        time: draft.timeGiven,
        ownDate: said.ownDate,
        inCourse: draft.inCourse,
      };
      const asks = model.add(dose, said, {
        ...how,
        lastDay: how.days && daysLater(day, how.days - 1),
      });
      assert.strictEqual(!!errors.rhythm, !!asks);
      const lastDay = how.days && { by: 'days', text: String(how.days) };
      if (asks)
        Object.assign(draft, {
          rhythm: how.rhythm,
          times: how.times,
          repeat: asDraft(how.interval),
          lastDay,
        });
      await save(draft, context, keyOf(dose));
    },
    async correct({ daysAgo }, { dose }) {
      const day = dayAgo(daysAgo);
      if (
        !dose ||
        day >= dose.ownDate ||
        day > now().day ||
        (day === now().day && dose.time > now().time)
      )
        return false;
      dose.day = day;
      const plan = model.plans[keyOf(dose)];
      const endsCourse = dose.inCourse === false && model.latest(keyOf(dose)) === dose;
      if (endsCourse && /days|weeks/.test(plan.interval?.[1])) delete plan.interval;
      await edit(dose, { dateGiven: day });
    },
    async delete(_, { dose }) {
      if (!dose) return false;
      await deleteCare((await recordsOf(dog)).find(({ id }) => id === dose.id));
      model.remove(dose);
    },
    async rename({ name, inForm }, { dose }) {
      if (dose?.kind !== 'medication') return false;
      const { plan } = await seriesOf(keyOf(dose));
      const isRespelled = keyOf({ ...dose, name }) === keyOf(dose);
      model.rename(keyOf(dose), name, now().day);
      await (inForm && !isRespelled
        ? edit(dose, { product: name })
        : renameSeries(plan, { ...plan, product: name }));
    },
    move: ({ days }, { key }) =>
      !!key && planAction(key, { movedTo: daysLater(now().day, days), movedOn: now().day }),
    async skip(_, { key }) {
      const due = key && model.due(key, moment());
      const every = due && (due.length > 10 ? [1, 'days'] : model.intervalAfter(model.latest(key)));
      if (!every || isVaccine(model.latest(key).kind)) return false;
      let count = 1;
      while (due.length === 10 && plus(due.slice(0, 10), every, count) <= now().day) count++;
      const series = await seriesOf(key);
      const [movedTo, movedOn] = [
        skippedDay(series, dueOf(series, dog, now()), dog, now().day),
        now().day,
      ];
      await planAction(
        key,
        { movedTo, movedOn },
        { movedTo: plus(due.slice(0, 10), every, count), movedOn },
      );
    },
    stop: (_, { key }) => !!key && planAction(key, { stopped: true }),
    finish: (_, { key, dose }) =>
      dose?.kind === 'medication' && planAction(key, { finished: true }),
    resume: (_, { key, dose }) =>
      !!key &&
      planAction(key, { stopped: false, ...(dose.kind === 'medication' && { finished: false }) }),
    async done({ index: at, undo }) {
      const items = agendaOf((await readHome(null, now().day)).series, [dog], now());
      const offered = items.filter(
        ({ series, due }) => due && isRoutineDose(series, due, dog, now()),
      );
      if (offered.length === 0) return false;
      const { series, due } = offered[at % offered.length];
      const before = await recordsOf(dog);
      const [first, second] = await Promise.allSettled([
        logDose(series, due, dog),
        logDose(series, due, dog),
      ]);
      assert.strictEqual(second.status, 'rejected');
      if (undo) {
        await first.value();
        return assert.deepEqual(await recordsOf(dog), before);
      }
      const last = model.doses.find(({ id }) => id === series.latest.id);
      const { id } = (await recordsOf(dog)).at(-1);
      if (due.time)
        assert.strictEqual(model.slotAt(moment(), model.plans[keyOf(last)]), asText(due));
      model.doses.push({
        id,
        kind: last.kind,
        name: last.name,
        day: now().day,
        time: due.time && now().time,
      });
      delete model.plans[keyOf(last)].movedTo;
    },
    async archive() {
      model.archived = !model.archived;
      await saveDog((dog = { ...dog, archivedOn: model.archived ? now().day : null }));
    },
    async birth({ age: days }) {
      model.birthDate = days ? daysLater(now().day, -days) : null;
      await saveDog((dog = { ...dog, birthDate: model.birthDate }));
    },
    restore: async () => restoreText(await backupText()),
    wait: ({ minutes }) => jest.setSystemTime(Date.now() + minutes * 60_000),
    travel: ({ zone: next }) => setTimeZone(next),
  };

  async function compare() {
    const records = await recordsOf(dog);
    assert.deepEqual(
      records.map(({ id, dateGiven, timeGiven, nextDue }) => [id, dateGiven, timeGiven, nextDue]),
      model.doses.map((dose) => [dose.id, dose.day, dose.time, model.nextDue(dose)]),
    );

    const items = agendaOf((await readHome(null, now().day)).series, [dog], now());
    const { overdue, today, comingUp, later } = groupAgenda(items, now());
    const shown = [overdue, today, comingUp, later].flat().filter(({ due }) => due);
    const expected = model.keys().map((key) => [model.latest(key).id, model.due(key, moment())]);
    assert.deepEqual(
      shown.map(({ series, due }) => [series.latest.id, asText(due)]).sort(),
      expected.filter(([, due]) => due).sort(),
    );

    await syncReminders();
    const pending = [...phone.pending.values()].filter(({ content }) => content.data.dogId);
    assert.ok(phone.pending.size <= 60);
    const gap = pending.find(({ content }) => /Open the app/.test(content.body))?.at ?? Infinity;
    let alerts = 0;
    for (const key of model.keys()) {
      const title = careTitle(records.find(({ id }) => id === model.latest(key).id));
      const actual = pending
        .filter(({ content }) => content.title.includes(title))
        .map(({ at }) => +at);
      const wanted = [...new Set(model.alerts(key, moment(), settings).map((at) => +new Date(at)))];
      const future = wanted.filter((at) => at > Date.now());
      // Nothing notifies that the model doesn't have. The next always does, and all up to the gap.
      assert.deepEqual(
        actual.filter((at) => !future.includes(at) && at < wanted.at(-1)),
        [],
      );
      assert.deepEqual(
        future.filter((at, place) => (place === 0 || at <= gap) && !actual.includes(at)),
        [],
      );
      if (future.length > 0) alerts += actual.length;
    }
    assert.ok(alerts >= pending.length);
  }

  for (const next of steps) {
    jest.setSystemTime(Date.now() + 1000);
    const dose = model.doses[next.index % model.doses.length];
    if ((await STEPS[next.op](next, { dose, key: dose && keyOf(dose) })) === false) continue;
    seen[next.op] = (seen[next.op] ?? 0) + 1;
    await compare();
  }
}

const numRuns = Number(process.env.HISTORIES ?? 2000);

test(`${numRuns} random histories agree with the model at every step`, async () => {
  setClock('2027-01-05T10:00');
  phone.permission = 'granted';
  // Nothing here is about a dead battery.
  await read((db) => db.runAsync('PRAGMA synchronous = OFF'));
  const seen = {};
  const clear = () => read((db) => db.runAsync('DELETE FROM dogs'));
  await fc.assert(
    fc.asyncProperty(anyHistory, (history) => play(history, seen)).beforeEach(clear),
    { numRuns },
  );
  expect(Object.keys(seen)).toHaveLength(15);
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(numRuns / 20);
}, 1_200_000);
