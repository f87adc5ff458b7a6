// What the real code of earlier releases stored opens whole, and shows what they showed.
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { readHousehold } from '@/services/journal/household';
import { readHome } from '@/services/journal/schedule';
import { actionsOf } from '@/utils/agenda/actions';
import { agendaOf } from '@/utils/agenda/items';
import { addInterval } from '@/utils/basics/dates';
import { backgroundOf, withNextDue } from '@/utils/care/intervals';
import { seriesId } from '@/utils/model/careKind';
import { dueTimesFrom, isCurrent, missedDoses, openDoses } from '@/utils/prescriptions/dueDoses';
import { phasesOf } from '@/utils/prescriptions/phases';
import { toMinute } from '@/utils/prescriptions/wallClock';
import { phone } from '../../../tests/fakes/phone';
import { daysLater } from '../../../tests/support/arbitraries';
import {
  backedUp,
  backupText,
  databasePath,
  reinstall,
  restoreText,
} from '../../../tests/support/journal';
import { contentsOf } from '../../../tests/support/records';
import { setClock } from '../../../tests/support/time';

const now = { day: '2027-01-05', time: '12:30' };
beforeEach(() => setClock(`${now.day}T${now.time}`));

const fixture = (name) => readFileSync(`tests/fixtures/${name}`);
const history = (name) => gunzipSync(fixture(`histories/${name}.gz`));
const RELEASES = ['0.1.0', '0.1.0-then-0.2.0', '0.2.0'];

const JOURNALS = [
  ...[1, 2].map((version) => ({
    name: `the example of version ${version}`,
    database: fixture(`journal-v${version}.db`),
    backup: fixture(`backup-v${version}.json`),
  })),
  ...RELEASES.map((release) => ({
    name: `the histories of ${release}`,
    database: history(`${release}.db`),
    backup: history(`${release}.backup.json`),
  })),
];

/** A record's date as stored, unless it was a puppy's suggested three years. */
function keptDate(record, { dogs }) {
  const { birthDate } = dogs.find(({ id }) => id === record.dogId);
  const aYearAfter = (day) => addInterval(day, { every: 1, unit: 'years' });
  const isOwners = record.nextDueOverridden || record.repeatOverridden;
  const isLimited =
    /_3yr$/.test(record.subtype) &&
    birthDate !== null &&
    record.dateGiven < aYearAfter(birthDate) &&
    record.nextDue === addInterval(record.dateGiven, { every: 3, unit: 'years' });
  return isLimited && !isOwners ? aYearAfter(record.dateGiven) : record.nextDue;
}

describe.each(JOURNALS)('$name', ({ database, backup }) => {
  const old = JSON.parse(backup);
  beforeEach(() => writeFileSync(databasePath(), database));

  test('every record, date and photo is kept', async () => {
    const upgraded = await backedUp();
    const { dogs, weights, checkIns, walks } = old;
    expect(upgraded).toMatchObject({
      schemaVersion: 4,
      settings: { ...old.settings, missedCare: old.settings.missedCare === 'keep' ? 'keep' : null },
      dogs: dogs.map(({ photoBase64, photoSha256, ...dog }) => dog),
      photos: dogs.flatMap(({ id, photoBase64: base64 }) => (base64 ? { dogId: id, base64 } : [])),
      careRecords: old.careRecords.map((record) => {
        const { repeat, repeatOverridden, nextDue, nextDueOverridden, inCourse, ...given } = record;
        if (record.type === 'medication') return given;
        return {
          ...given,
          nextDue: keptDate(record, old),
          ...(nextDueOverridden && { nextDueOverridden }),
          ...(inCourse !== undefined && { inCourse }),
        };
      }),
    });
    expect(upgraded).toMatchObject({ weights, checkIns, walks });
  });

  test('no date would change if its record were saved again', async () => {
    const { dogs, careRecords } = await backedUp();
    for (const record of careRecords) {
      const series = careRecords.filter((other) => seriesId(other) === seriesId(record));
      const { birthDate } = dogs.find(({ id }) => id === record.dogId);
      expect(withNextDue(record, backgroundOf(series, birthDate))).toEqual(record);
    }
  });

  test('it backs up whole and restores, and its old backup gives the same journal', async () => {
    const upgraded = await backedUp();
    expect(phone.shared.at(-1).path).not.toMatch(/partial/);
    for (const file of [await backupText(), backup]) {
      await reinstall();
      await restoreText(file);
      expect(await backedUp()).toEqual(upgraded);
    }
  });
});

/** All that version 4 adds is empty. */
function asVersion4(text) {
  const old = contentsOf(JSON.parse(text));
  const withDays = (step) => (step.kind === 'times' ? { ...step, weekdays: null } : step);
  const prescriptions = old.prescriptions.map((one) => ({
    ...one,
    finishedOn: null,
    steps: one.steps.map(withDays),
  }));
  return { ...old, schemaVersion: 4, prescriptions };
}

/** Whether the first due time that has moved gave the last day of a step more doses than its others. */
function isStepUp(was, is, medicine) {
  const moved = was.find((time, index) => time !== is[index]);
  if (!moved) return false;
  const [day, time] = moved.split(' ');
  const phases = phasesOf(medicine, now.day);
  const at = phases.findIndex(({ start }) => start > toMinute(`${day}T${time}`));
  const { times } = phases[at - 1].step;
  const thatDay = was.filter((one) => one.startsWith(day)).length;
  return phases[at].step.start === null && thatDay > (times?.length ?? 0);
}

describe.each([
  ['0.3.0', 'database', () => writeFileSync(databasePath(), history('0.3.0.db')), asVersion4],
  ['0.3.0', 'backup', () => restoreText(history('0.3.0.backup.json')), asVersion4],
  ['0.4.0', 'database', () => writeFileSync(databasePath(), history('0.4.0.db')), JSON.parse],
  ['0.4.0', 'backup', () => restoreText(history('0.4.0.backup.json')), JSON.parse],
])('the histories of %s, as a %s', (release, _, open, upgraded) => {
  beforeEach(() => open());

  test('hold all that they held', async () => {
    expect(await backedUp()).toEqual(contentsOf(upgraded(history(`${release}.backup.json`))));
  });

  test('have the same due times and amounts, past and to come, a step up aside', async () => {
    const line = ({ day, time, amount }) => [day, time, amount].join(' ');
    function first(count, doses) {
      const lines = [];
      for (const dose of doses) if (lines.push(line(dose)) === count) break;
      return lines;
    }
    const { dogs } = await readHousehold();
    const items = agendaOf(await readHome(dogs, now.day), dogs, now);
    const entries = items.map(({ id, due, medicine }) => [
      id,
      {
        due: due && line(due),
        ...(medicine && {
          isCurrent: isCurrent(medicine, now),
          next: first(12, openDoses(medicine, now)),
          missed: missedDoses(medicine, now)
            .filter(({ answers }) => answers > '2027-01-04T12:30')
            .map(line),
          times: first(60, dueTimesFrom(phasesOf(medicine, now.day), 0)),
        }),
      },
    ]);
    const [was, is] = [JSON.parse(history(`${release}.shown.json`)), Object.fromEntries(entries)];
    const stepUps = items.filter(
      ({ id, medicine }) => medicine && isStepUp(was[id].times, is[id].times, medicine),
    );
    expect(stepUps.length).toBeLessThan(items.length / 10);
    for (const { id } of stepUps) was[id] = is[id];
    expect(is).toEqual(was);
  });
});

describe.each([
  ['database', () => writeFileSync(databasePath(), fixture('journal-v3.db'))],
  ['backup', () => restoreText(fixture('backup-v3.json'))],
])('the %s of version 3', (_, open) => {
  beforeEach(() => open());

  test('holds every record, prescription, mark and photo', async () => {
    expect(await backedUp()).toEqual(asVersion4(fixture('backup-v3.json')));
  });

  test('has the same things due', async () => {
    const { dogs } = await readHousehold();
    const items = agendaOf(await readHome(dogs.slice(-1), now.day), dogs, now);
    expect(Object.fromEntries(items.map((item) => [item.name, dueOf(item)]))).toEqual({
      'Heartworm dose': '2027-01-09',
      Prednisolone: '2027-01-05T08:00',
      Apoquel: null,
      Carprofen: null,
      Cytopoint: null,
      Rattlesnake: null,
    });
  });
});

describe.each([
  ['database', () => writeFileSync(databasePath(), fixture('journal-v4.db'))],
  ['backup', () => restoreText(fixture('backup-v4.json'))],
])('the %s of version 4', (_, open) => {
  beforeEach(() => open());

  test('holds every record, prescription, mark and photo', async () => {
    expect(await backedUp()).toEqual(contentsOf(JSON.parse(fixture('backup-v4.json'))));
  });

  test('has the same things due, on weekdays and six times a day too', async () => {
    const { dogs } = await readHousehold();
    const items = agendaOf(await readHome(dogs.slice(-1), now.day), dogs, now);
    expect(Object.fromEntries(items.filter(dueOf).map((item) => [item.name, dueOf(item)]))).toEqual(
      {
        'Heartworm dose': '2027-01-09',
        Prednisolone: '2027-01-05T08:00',
        Ofloxacin: '2027-01-05T14:00',
        Ketoconazole: '2027-01-06T08:00',
      },
    );
  });
});

const dueOf = (item) => (item?.due?.time ? item.due.answers : (item?.due?.day ?? null));

/** Each series that a release showed, with its record then and now, and its item on today's agenda. */
async function compare(release) {
  writeFileSync(databasePath(), history(`${release}.db`));
  const { dogs } = await readHousehold();
  const items = agendaOf(await readHome(dogs, now.day), dogs, now);
  const { careRecords } = await backedUp();
  const old = JSON.parse(history(`${release}.backup.json`));
  const series = JSON.parse(history(`${release}.shown.json`)).map((shown) => {
    const isLatest = ({ id }) => id === shown.latest;
    const [before, record] = [old.careRecords.find(isLatest), careRecords.find(isLatest)];
    const item = items.find(({ id }) => id === (record.prescriptionId ?? seriesId(record)));
    const asToday = (day) => (day && day === before.nextDue ? keptDate(before, old) : day);
    return { shown, record, item, asToday };
  });
  return { series, items, careRecords };
}

test('every reminder of 0.1.0 goes on, and no other begins', async () => {
  const { series, items } = await compare('0.1.0');
  // Since 0.2.0, a dose that a wrong clock dated ahead is passed over.
  const likely = series.filter(({ record }) => record.dateGiven <= daysLater(now.day, 2));
  expect(likely.length).toBeGreaterThan(50);

  for (const { item } of likely) {
    const spellings = likely.filter((other) => other.item === item);
    const lastDay = spellings
      .map(({ record }) => record.dateGiven)
      .sort()
      .at(-1);
    const dates = spellings
      .filter(({ record }) => record.dateGiven === lastDay)
      .map(({ shown, asToday }) => asToday(shown.due));
    const { dateGiven } = item.latest;
    // A dose under another spelling may have been given since it fell due.
    if (dates.some((day) => day <= dateGiven)) expect(dueOf(item) > dateGiven).toBe(true);
    else expect(dates).toContain(dueOf(item));
  }
  const unshown = items.filter(
    (item) => !item.misdated && !series.some((one) => one.item === item),
  );
  expect(unshown.filter(({ due }) => due)).toEqual([]);
});

describe.each(RELEASES.slice(1))('as %s showed them', (release) => {
  test('reminders are due when they were, also once resumed', async () => {
    const { series } = await compare(release);
    expect(series.map(({ item }) => dueOf(item))).toEqual(
      series.map(({ shown, asToday }) => asToday(shown.due)),
    );

    const stopped = series.filter(({ shown }) => shown.resumed && !shown.due);
    expect(stopped.length).toBeGreaterThan(5);
    for (const { shown, item, asToday } of stopped) {
      const resume = actionsOf(item, now).find(({ name }) => name === 'Resume');
      expect(resume.to.due.day).toBe(asToday(shown.resumed));
    }
  });

  test('a medication is current, ended or unknown as it was, until its last dose is logged', async () => {
    const { series } = await compare(release);
    const medications = series.filter(({ shown }) => shown.state);
    expect(medications.length).toBeGreaterThan(10);
    for (const { shown, item } of medications) {
      const { state, steps } = item?.medicine.prescription ?? {};
      const current = !!item && isCurrent(item.medicine, now);
      expect(state === 'unknown').toBe(shown.state === 'unknown');
      if (shown.state !== 'current') expect(current).toBe(false);
      else if (shown.resumed || !steps[0]?.end) expect(current).toBe(true);
    }
  });

  test('daily doses answer the same times, and the same ones are missed and still to come', async () => {
    const { series, careRecords } = await compare(release);
    const daily = series.filter(({ shown }) => shown.answered.length > 0);
    expect(daily).not.toEqual([]);
    for (const { shown, item } of daily) {
      const doses = careRecords.filter(({ prescriptionId }) => prescriptionId === item.id);
      expect(doses.flatMap(({ answers }) => answers ?? []).sort()).toEqual(shown.answered);
      if (!shown.due) continue;

      const open = openDoses(item.medicine, now);
      const next = Array.from({ length: 6 }, () => open.next().value?.answers ?? []).flat();
      expect(next).toEqual(shown.next);
      const missed = missedDoses(item.medicine, now).filter(({ day }) => day === now.day);
      expect(missed.map(({ time }) => time)).toEqual(shown.missed);
    }
  });
});
