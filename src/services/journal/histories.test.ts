// Plays random histories on real SQLite, and checks after every step what must hold however the
// reminders are worked out. Node's assert is used because it is many times quicker than expect.
import assert from 'node:assert';
import * as fc from 'fast-check';
import { read } from '@/services/database/connection';
import { actionsOf } from '@/utils/agenda/actions';
import { agendaOf, doneOf, medicineItem } from '@/utils/agenda/items';
import { groupAgenda } from '@/utils/agenda/lists';
import { describeOnHome, describeOnSchedule } from '@/utils/agenda/rowText';
import { toWallTime } from '@/utils/basics/dates';
import { formatDay } from '@/utils/basics/text';
import { seriesId } from '@/utils/model/careKind';
import { lengthOf } from '@/utils/model/prescription';
import { doseLines } from '@/utils/prescriptions/doseLines';
import { dueTimesBetween, dueTimesFrom, nextDose } from '@/utils/prescriptions/dueDoses';
import { minuteGiven } from '@/utils/prescriptions/medicine';
import { openingOf } from '@/utils/prescriptions/opening';
import { phasesOf } from '@/utils/prescriptions/phases';
import {
  DAY,
  HOUR,
  midnightOf,
  minuteOf,
  momentAt,
  momentOf,
  toMinute,
} from '@/utils/prescriptions/wallClock';
import { phone } from '../../../tests/fakes/phone';
import { anyHistory } from '../../../tests/support/anyHistory';
import { daysLater } from '../../../tests/support/arbitraries';
import { now, readStored, stepsFor, withAllDoses } from '../../../tests/support/historySteps';
import { seed, textOf } from '../../../tests/support/journal';
import { aDog, aPrescription, atTimes, SETTINGS } from '../../../tests/support/records';
import { setClock, setTimeZone } from '../../../tests/support/time';
import { makeVisitSummary } from './documents';
import { logDose, readDoses } from './doses';
import { saveDog, saveSettings } from './household';
import { readLog } from './log';
import { syncReminders } from './reminders';
import { readHome, readSchedule } from './schedule';

/** All that the app shows and has scheduled. */
async function look(dog) {
  const { day } = now();
  phone.pending.clear();
  await syncReminders();
  const home = agendaOf(await readHome([dog], day), [dog], now());
  const { overdue, today, comingUp, later } = groupAgenda(home, now());
  return {
    home: [overdue, today, comingUp, later].flat(),
    schedule: agendaOf(await readSchedule(dog.id, day), [dog], now()),
    log: await readLog({ dogId: dog.id, kinds: ['careRecords'] }, undefined, 1000),
    summary: textOf((await makeVisitSummary(dog, { from: day, to: day }, SETTINGS)).html),
    notices: [...phone.pending.values()]
      .filter(({ content }) => content.data.dogId)
      .map(({ at, content: { title, body, data } }) => ({
        at,
        title,
        body,
        wallTime: data.wallTime,
      })),
  };
}

/** What the notifications say of one item. */
const noticesOf = ({ name }, notices) =>
  notices.flatMap(({ title, body, ...when }) => {
    const line = body.split('\n').find((one) => one.startsWith(`${name}: `));
    return title.endsWith(`: ${name}`) || line ? { ...when, text: line ?? body } : [];
  });

function checkNothingElseChanged(before, after, { record, reminder, resuggests, changesNothing }) {
  if (changesNothing) return assert.deepEqual(after, before);
  const isSuggested = ({ repeat, nextDueOverridden }) =>
    resuggests && !repeat && !nextDueOverridden;
  const remaining = new Set(after.records.map(seriesId));
  const [was, is] = [before, after].map(({ records, marks, prescriptions }) => ({
    records: records
      .filter(({ id }) => id !== record)
      .map((one) => (isSuggested(one) ? { ...one, nextDue: null } : one)),
    marks: marks.filter((one) => seriesId(one) !== reminder && remaining.has(seriesId(one))),
    prescriptions: prescriptions.filter(({ id }) => id !== reminder),
  }));
  assert.deepEqual(is, was);
}

function checkAgreement({ home, schedule, log, summary, notices }, { promised }) {
  const dues = (items) =>
    Object.fromEntries(items.flatMap(({ id, due }) => (due ? [[id, due]] : [])));
  assert.deepEqual(dues(home), dues(schedule));
  if (promised) assert.deepEqual(dues(home)[promised.id] ?? null, promised.due);

  for (const item of schedule) {
    const { due, latest } = item;
    const own = noticesOf(item, notices);
    if (latest)
      assert.deepEqual(log.find(({ record }) => record.id === latest.id).nextDue ?? null, due);
    if (!due) assert.deepEqual(own, []);
    if (!due) continue;

    if (due.amount) assert.ok(summary.includes(due.amount), `the summary lacks ${due.amount}`);
    if (due.time) continue;
    const date = formatDay(due.day);
    if (latest?.type !== 'vet_visit' && (latest?.type !== 'vaccine' || latest.nextDue === due.day))
      assert.ok(summary.includes(date), `the summary lacks ${date}`);
    for (const { text } of own)
      assert.ok(text.includes([date, due.amount].filter(Boolean).join(' · ')), text);
    if (due.day > daysLater(now().day, item.kind === 'care' ? 7 : 0))
      assert.ok(own.length > 0, `nothing will tell of ${item.name}`);
  }
}

function checkFewDosesSuffice({ schedule }, { records }) {
  const describe = (item) => [
    item.due,
    doneOf(item, now()),
    describeOnHome(item, now()),
    describeOnSchedule(item, now()),
    actionsOf(item, now()).map(({ name, to }) => [name, to?.medicine.prescription, to?.due]),
  ];
  for (const item of schedule.filter(({ kind }) => kind === 'medicine')) {
    const whole = medicineItem(withAllDoses(item.medicine, records), item.dog, now());
    assert.deepEqual(describe(item), describe(whole));
  }
}

/** The first due times that a prescription calls for, whatever is logged, skipped or paused. */
function dueTimesOf(medicine) {
  const times = [];
  for (const { answers, amount } of dueTimesFrom(phasesOf(medicine, now().day), 0)) {
    if (times.push({ answers, amount }) === 120) break;
  }
  return times;
}

/** Keeps the owner's own account of a prescription: its due times as saved, and those left out. */
function updateAccount(accounts, step, result, { id, medicine }) {
  const account = accounts.get(id) ?? { times: [], skipped: [], pausedUntil: '' };
  accounts.set(id, account);
  const isOwn = result.reminder === id;
  const isPrescribed = isOwn && ['prescribe', 'change'].includes(step.name);
  // Times that follow a step at intervals move with its doses.
  const canMove = medicine.prescription.steps.slice(0, -1).some(({ kind }) => kind === 'interval');
  if (isPrescribed || canMove) {
    const lapsed = `${daysLater(now().day, -1)}T${now().time}`;
    const past = (times) => times.filter(({ answers }) => answers < lapsed);
    const times = dueTimesOf(medicine);
    if (isOwn && result.before && !account.couldMove)
      assert.deepEqual(past(times).slice(0, past(account.times).length), past(account.times));
    Object.assign(account, { times, couldMove: canMove });
  }
  if (!isOwn) return account;
  if (step.name === 'skip' && result.shown.time) account.skipped.push(result.shown.answers);
  if (step.name === 'putOff' && result.shown.time)
    Object.assign(account, { pausedFrom: momentOf(now()), pausedUntil: result.day });
  if (step.name === 'resume' && account.wasReminding)
    Object.assign(account, { skipped: [], pausedUntil: '' });
  return account;
}

/** A Change alters no dose that is logged or of an earlier day, and one of the times alone keeps their number. */
function checkChange({ before, promised: { medicine, due }, lastDay, isOfClock }) {
  const between = (one, from, to) =>
    dueTimesBetween(phasesOf(one, now().day), from, to).map(
      ({ answers, amount }) => `${answers} ${amount}`,
    );
  const minute = minuteOf(now());
  const isLogged = (time) => before.doses.some(({ answers }) => time.startsWith(`${answers} `));
  const [was, is] = [before, medicine].map((one) =>
    between(one, minute - 30 * DAY, minute + 30 * DAY),
  );
  // A dose that was given early doesn't stop the owner from ending the course on the day that it was given.
  const isEnded = (time) => lastDay && time.slice(0, 10) > lastDay;
  for (const time of was)
    if ((isLogged(time) && !isEnded(time)) || time < momentAt(minute - DAY))
      assert.ok(is.includes(time), `${time} is gone`);
  if (due && !due.time && due.day < now().day) assert.equal(due.day, nextDose(before, now()).day);

  const { steps } = before.prescription;
  const { index, replaced } = openingOf(before, now());
  // One that replaces an earlier Change counts from what was there before that. A later step's last day holds.
  const keepsCount = !replaced && steps.at(-1).end && steps.slice(index + 1).every(lengthOf);
  if (isOfClock && keepsCount && steps.every(({ kind }) => kind === 'times'))
    assert.equal(between(medicine, 0, Infinity).length, between(before, 0, Infinity).length);
}

/** No dose answers a due time that is far from when it was given without the question. */
function checkQuestion({ dose, wasAsked }, { schedule }) {
  if (!dose.answers?.includes('T') || wasAsked) return;
  const { medicine } = schedule.find(({ id }) => id === dose.prescriptionId);
  const [given, due] = [minuteGiven(dose), toMinute(dose.answers)];
  const [own, next] = dueTimesBetween(phasesOf(medicine, now().day), due, due + 2 * DAY);
  if (own?.minute !== due) return;
  assert.ok(
    given >= due - 2 * HOUR && given <= due + 12 * HOUR,
    `${dose.answers} was not asked about`,
  );
  assert.ok(!next || given - due <= next.minute - given, `it was nearer to ${next?.answers}`);
}

function checkDueTimes(item, account, { notices }, { records }) {
  const { state } = item.medicine.prescription;
  account.wasReminding = state === 'reminding';
  const moments = dueTimesOf(item.medicine).map(({ answers }) => answers);
  assert.equal(new Set(moments).size, moments.length, 'two doses are due at one time');
  if (!account.couldMove) assert.deepEqual(moments, [...moments].sort(), 'two steps run at once');
  const answered = records
    .filter(({ prescriptionId, answers }) => prescriptionId === item.id && answers?.includes('T'))
    .map(({ answers }) => answers);
  assert.equal(new Set(answered).size, answered.length, 'a due time was logged twice');
  const isPaused = (moment) => moment >= account.pausedFrom && moment < account.pausedUntil;
  const isLeftOut = (moment) =>
    answered.includes(moment) || account.skipped.includes(moment) || isPaused(moment);
  if (item.due?.time)
    assert.ok(!isLeftOut(item.due.answers), `${item.due.answers} is offered again`);
  if (state !== 'reminding') return;

  if (
    item.due?.time === null &&
    isPaused(momentOf(now())) &&
    momentOf(now()) === account.latestSeen
  )
    assert.ok(item.due.day >= account.pausedUntil, `${item.due.day} is due during the pause`);
  for (const { wallTime } of noticesOf(item, notices))
    assert.ok(!isPaused(wallTime), `${wallTime} is notified during the pause`);

  const own = noticesOf(item, notices).filter(({ text }) => text.includes('Due at'));
  const gap = notices.find(({ body }) => body.includes('Open the app'))?.wallTime ?? '9999';
  for (const { at, wallTime } of own) {
    assert.ok(!isLeftOut(wallTime), `${wallTime} is notified again`);
    const isSkippedByClocks = momentOf(toWallTime(new Date(wallTime))) !== wallTime;
    const shown = momentOf(toWallTime(at));
    assert.ok(
      isSkippedByClocks ? shown > wallTime : shown === wallTime,
      `${wallTime} comes at ${shown}`,
    );
  }
  // After a flight west, times that were left out or gone by lie ahead again.
  const isAhead = (moment) => moment > account.latestSeen && new Date(moment) > new Date();
  for (const { answers, amount } of account.times) {
    if (!isAhead(answers) || answers > gap || isLeftOut(answers)) continue;
    const texts = own.filter(({ wallTime }) => wallTime === answers).map(({ text }) => text);
    assert.ok(texts.length === 1 && texts[0].includes(amount), `${answers} ${amount}: ${texts}`);
  }
  const listed = account.times.find(({ answers }) => answers === item.due?.answers);
  if (listed) assert.equal(item.due.amount, listed.amount);
}

const SUMMARY_ROW =
  /^(?<days>.*?) ?(?<name>Drug \d+) (?:Prescription|Medication)(?:, ended)? (?<count>\d+) ?(?<what>.*)$/;

/** Every prescription that ran is in the summary, and its rows add up to the Log and say only what is true. */
async function checkSummary(dog, { log, schedule }) {
  const range = { from: daysLater(now().day, -12), to: now().day };
  const { html } = await makeVisitSummary(dog, range, SETTINGS);
  const rows = html
    .slice(html.indexOf('<h2>'))
    .split('<tbody>')
    .flatMap((row) => textOf(row.split('</tr>')[0]).trim().match(SUMMARY_ROW)?.groups ?? []);
  const inRange = (day) => day >= range.from && day <= range.to;

  for (const { id, name, medicine } of schedule.filter(({ kind }) => kind === 'medicine')) {
    const own = rows.filter((row) => row.name === name);
    const doses = log
      .map(({ record }) => record)
      .filter((one) => one.prescriptionId === id && inRange(one.dateGiven));
    const { finishedOn } = medicine.prescription;
    const due = dueTimesBetween(
      phasesOf(medicine, now().day),
      midnightOf(range.from),
      minuteOf(now()),
    );
    if (due.some(({ day }) => day <= (finishedOn ?? day)))
      assert.ok(own.length > 0, `${name} is left out`);
    const total = (some) => some.reduce((sum, { count }) => sum + +count, 0);
    assert.equal(total(own), doses.length, `${name}'s rows don't add up`);

    for (const row of own) {
      const timesOf = (text) => text.match(/\d\d:\d\d/g) ?? [];
      const amounts = row.what.match(/\d+ mg/g) ?? [null];
      const fitting = doses.filter(({ dose, answers, timeGiven }) => {
        const time = answers?.slice(11);
        const isAsStated =
          amounts.length > 1 ? row.what.includes(`${dose} at ${time}`) : amounts[0] === dose;
        const hasTime = (stated, its) =>
          timesOf(stated).length === 0 || stated.includes(its || '?');
        return isAsStated && hasTime(row.what, time) && hasTime(row.days, timeGiven);
      });
      assert.ok(fitting.length >= +row.count, `no ${row.count} doses are ${row.what}`);
    }
  }
}

async function play({ start, zone, age, first, steps, ...settings }, taken) {
  setTimeZone(zone);
  jest.setSystemTime(new Date(`${start}T10:00`));
  const dog = aDog({ birthDate: age && daysLater(start, -age) });
  await read((db) => db.runAsync('DELETE FROM dogs'));
  await saveSettings(settings);
  await saveDog(dog);

  let stored = await readStored();
  let latestSeen = '';
  const take = stepsFor(dog, () => stored);
  const accounts = new Map();
  for (const step of [first, ...steps]) {
    jest.setSystemTime(Date.now() + 1000);
    const beforeRestore = step.name === 'restore' && (await look(dog));
    const result = await take[step.name](step);
    if (!result) continue;
    taken[step.name] = (taken[step.name] ?? 0) + 1;

    const before = stored;
    stored = await readStored();
    const shown = await look(dog);
    checkNothingElseChanged(before, stored, result);
    checkAgreement(shown, result);
    if (result.before) checkChange(result);
    if (result.logged) checkQuestion(result.logged, shown);
    checkFewDosesSuffice(shown, stored);
    await checkSummary(dog, shown);
    if (momentOf(now()) > latestSeen) latestSeen = momentOf(now());
    for (const item of shown.schedule.filter(({ kind }) => kind === 'medicine')) {
      const account = updateAccount(accounts, step, result, item);
      checkDueTimes(item, Object.assign(account, { latestSeen }), shown, stored);
    }
    const withoutPositions = (view) => ({
      ...view,
      log: view.log.map((one) => ({ ...one, position: null })),
    });
    if (beforeRestore) assert.deepEqual(withoutPositions(shown), withoutPositions(beforeRestore));
  }
}

const numRuns = Number(process.env.HISTORIES ?? 80);

test('in any history, no step has a side effect, all places agree, and no due time is lost or repeated', async () => {
  setClock('2027-01-05T10:00');
  phone.permission = 'granted';
  await read((db) => db.runAsync('PRAGMA synchronous = OFF'));
  const taken = {};
  await fc.assert(
    fc.asyncProperty(anyHistory, (history) => play(history, taken)),
    { numRuns, endOnFailure: !process.env.SHRINK },
  );
  expect(Object.keys(taken).sort()).toEqual(Object.keys(stepsFor(aDog(), null)).sort());
  expect(Math.min(...Object.values(taken))).toBeGreaterThan(numRuns / 10);
}, 1_200_000);

const anyWeek = fc.record({
  times: fc.constantFrom(
    ['08:00'],
    ['23:30'],
    ['08:00', '20:00'],
    ['07:00', '17:00'],
    ['00:00', '08:00', '16:00'],
    ['08:00', '14:00', '20:00'],
  ),
  zone: fc.constantFrom('America/Los_Angeles', 'Europe/Berlin'),
  // Each is given this many minutes off its time, or else forgotten and logged On time later.
  offsets: fc.array(fc.option(fc.noBias(fc.integer({ min: -60, max: 60 })), { freq: 3 }), {
    minLength: 14,
    maxLength: 14,
  }),
});

test('doses within an hour of their times never raise the question, whenever they are typed in', async () => {
  const wasAsked = async (question) => assert.fail(JSON.stringify(question));
  const playWeek = async ({ times, zone, offsets }) => {
    setTimeZone(zone);
    // Summer time starts in Los Angeles on the 14th.
    setClock('2027-03-11T10:00');
    const dog = aDog();
    const step = atTimes(Object.fromEntries(times.map((time) => [time, '1'])));
    const prescription = aPrescription(dog, 'Pill', '2027-03-12', [step]);
    await seed({ dogs: [dog], prescriptions: [prescription] });
    const dues = dueTimesOf({ prescription, doses: [] });

    for (const [index, offset] of offsets.entries()) {
      if (offset === null && index % 4 < 3) continue;
      jest.setSystemTime(+new Date(dues[index].answers) + (offset ?? 0) * 60_000);
      const { medicine, from } = await readDoses(prescription.id, 1, now().day);
      for (const { due, buttons } of doseLines(medicine, from, now())) {
        const isThisOne = due.answers === dues[index].answers;
        const button = isThisOne ? 'Just now' : 'On time';
        if (isThisOne) assert.ok(buttons.includes(button));
        if (buttons.includes(button)) await logDose(prescription.id, due, button, wasAsked);
      }
    }
  };
  await fc.assert(fc.asyncProperty(anyWeek, playWeek), { numRuns: numRuns / 4 });
});
