// Every Change of a small scope, with every answer, on the real form check. It is held to what an owner
// would notice. Node's assert is used because it is many times quicker than expect.
import assert from 'node:assert';
import { medicineItem } from '@/utils/agenda/items';
import { planNotifications } from '@/utils/agenda/notificationPlan';
import { toMoment } from '@/utils/basics/dates';
import { describeHandOver } from '@/utils/forms/prescription/outcome';
import { changeTo, everyAnswer, undone } from '../../../tests/support/changes';
import { aMedicine, at, dog, lasting } from '../../../tests/support/medicines';
import { atTimes, SETTINGS } from '../../../tests/support/records';
import { partOf, PATIENCE } from '../../../tests/support/sample';
import { dueTimesBetween, openDoses } from './dueDoses';
import { phasesOf } from './phases';
import { HOUR, minuteOf, toMinute } from './wallClock';

/** `gaps` are its shortest and its longest, in hours. */
const TIMETABLES = [
  { times: '08:00', gaps: [24, 24] },
  { times: '20:00', gaps: [24, 24] },
  { times: '08:00 20:00', gaps: [12, 12] },
  { times: '07:00 19:00', gaps: [12, 12] },
  { times: '09:00 18:00', gaps: [9, 15] },
  { times: '07:00 15:00 23:00', gaps: [8, 8] },
  { times: '06:00 14:00 22:00', gaps: [8, 8] },
  { times: '02:00 06:00 10:00 14:00 18:00 22:00', gaps: [4, 4] },
  { times: '08:00', weekdays: [1, 3, 5], gaps: [48, 72] },
  { times: '20:00', weekdays: [2, 4, 6], gaps: [48, 72] },
  { times: '08:00', everyDays: 2, gaps: [48, 48] },
  { times: '20:00', everyDays: 2, gaps: [48, 48] },
].map(({ times, ...rest }) => ({ ...rest, times: times.split(' ') }));

const stepOf = ({ times, gaps, ...days }, amount, fields = {}) =>
  atTimes(Object.fromEntries(times.map((time) => [time, amount])), { ...days, ...fields });
const perWeek = ({ times, weekdays, everyDays = 1 }) =>
  times.length * (weekdays?.length ?? 7 / everyDays);

const CLOCK = Array.from({ length: 16 }, (_, n) =>
  new Date(n * 90 * 60_000 + 20 * 60_000).toISOString().slice(11, 16),
);
// A course that starts after noon ends in a morning.
const ENDS = { ongoing: {}, 'a course': lasting(12), 'a course that is nearly over': lasting(5) };

const SCOPE = TIMETABLES.flatMap((from) =>
  TIMETABLES.flatMap((to) =>
    CLOCK.flatMap((time) =>
      ['logged', 'unlogged', 'skipped'].flatMap((waiting) =>
        Object.keys(ENDS).map((end) => ({ from, to, time, waiting, end })),
      ),
    ),
  ),
);

const HORIZON = toMinute('2027-02-01T00:00');
const timesOf = (medicine) => dueTimesBetween(phasesOf(medicine, '2027-01-05'), 0, HORIZON);
const labels = (times) => times.map(({ answers, amount }) => `${answers} ${amount}`);

/** Given from 1 January and logged, but for the dose that is waiting: the last by two hours from now. */
function running({ from, waiting, end }, now) {
  const steps = [stepOf(from, 'old', ENDS[end])];
  const start = from.everyDays || from.weekdays ? '01-01' : '01-01T12:00';
  const come = timesOf(aMedicine(start, steps)).filter(
    ({ minute }) => minute <= minuteOf(now) + 2 * HOUR,
  );
  const all = come.map(({ answers }) => answers);
  const skipped = waiting === 'skipped' ? all.slice(-1) : [];
  const logged = waiting === 'logged' ? all : all.slice(0, -1);
  return {
    medicine: aMedicine(start, steps, logged, { skipped }),
    answered: [...logged, ...skipped],
  };
}

/** What an owner would call a dose too many or too few, around the place where the two ways meet. */
function faultOf(times, { from, to }) {
  const at = times.findIndex(({ amount }) => amount === 'new');
  const [last, first] = [times[at - 1], times[at]];
  const hours = (first.minute - last.minute) / HOUR;
  const thatDay = times.filter(({ day }) => day === first.day).length;
  if (thatDay > Math.max(from.times.length, to.times.length)) return 'doubled';
  if (hours < Math.min(from.gaps[0], to.gaps[0]) / 2) return 'doubled';
  // Either way would have had a dose in between, and well clear of both ends.
  const isPassedOver = (way) =>
    timesOf(aMedicine(last.day, [stepOf(way, '')])).some(
      ({ minute }) =>
        Math.min(minute - last.minute, first.minute - minute) >= way.gaps[0] * HOUR * 0.75,
    );
  const longest = Math.max(from.gaps[1], to.gaps[1]);
  return hours >= longest * 1.5 && isPassedOver(from) && isPassedOver(to) ? 'lost' : null;
}

function checkPromise({ after, handOver }, now) {
  const line = describeHandOver(handOver, { ...now, hour12: false });
  const times = timesOf(after);
  const first = times.find(({ amount }) => amount === 'new');
  const last = times[times.indexOf(first) - 1];
  assert.deepEqual(
    [handOver.lastOld.minute, handOver.firstNew.minute],
    [last.minute, first.minute],
  );
  assert.match(line, new RegExp(`old at ${last.time} .*\\n.*new at ${first.time} `));

  const phone = { now: toMoment(now.day, now.time), hour12: false, sleeps: false };
  const { notices } = planNotifications({ series: [], medicines: [after] }, [dog], SETTINGS, phone);
  const isOpen = (due) =>
    !after.prescription.skipped.includes(due.answers) &&
    !after.doses.some(({ answers }) => answers === due.answers);
  const ahead = times.filter((due) => due.minute > minuteOf(now) && isOpen(due)).slice(0, 8);
  assert.deepEqual(
    notices.slice(0, 8).map(({ wallTime, body }) => `${wallTime} ${body.slice(-3)}`),
    labels(ahead),
  );
  const { due } = medicineItem(after, dog, now);
  assert.ok(due.minute <= first.minute && times.some(({ minute }) => minute === due.minute));
}

function checkChange(one, tally) {
  const { from, to, time, end } = one;
  const now = at(`01-05T${time}`);
  const { medicine, answered } = running(one, now);
  const before = timesOf(medicine);
  const isLeft = ({ answers }) => answers > (answered.at(-1) ?? '');
  // A course that is over can't be changed.
  if (!openDoses(medicine, now).next().value || !before.some(isLeft)) return;

  const faults = everyAnswer(changeTo(medicine, now, stepOf(to, 'new'))).map((checked) => {
    const { value, errors, after, handOver } = checked;
    assert.ok(value, JSON.stringify(errors));
    const times = timesOf(after);
    const fixed = before.filter((due) => !isLeft(due));
    assert.deepEqual(labels(times.filter((due) => !isLeft(due))), labels(fixed));
    assert.ok(!answered.includes(openDoses(after, now).next().value.answers));
    assert.ok(
      times.some(({ amount }) => amount === 'new'),
      'there is no new dose',
    );
    if (end !== 'ongoing' && perWeek(from) === perWeek(to))
      assert.equal(times.length, before.length);
    assert.deepEqual(labels(timesOf(undone(after, now))), labels(before));
    checkPromise(checked, now);

    const fault = faultOf(times, one);
    const isEveryday = Math.max(from.times.length, to.times.length) <= 3;
    if (fault === 'doubled' || (fault && isEveryday))
      assert.ok(handOver.oddity, `${fault} unasked`);
    if (from === to) assert.equal(handOver.oddity, null);
    tally[fault ?? 'sound']++;
    return fault;
  });
  assert.ok(faults.includes(null), 'every answer loses or doubles a dose');
}

test(
  'no Change alters what is answered, loses or doubles a dose unasked, or can’t be undone',
  () => {
    const tally = { sound: 0, lost: 0, doubled: 0 };
    for (const one of partOf(SCOPE, 250)) {
      try {
        checkChange(one, tally);
      } catch (error) {
        throw new Error(`${JSON.stringify(one)}\n${error.stack}`);
      }
    }
    if (process.env.WHOLE)
      process.stdout.write(`${SCOPE.length} Changes: ${JSON.stringify(tally)}\n`);
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(20);
  },
  PATIENCE,
);
