// A failed read of the pointer is no evidence: no entry goes into a journal that a launch then removes.
import { closeDatabase } from '@/services/database/connection';
import { saveDog, readHousehold } from '@/services/journal/household';
import { sqlite } from '../../../tests/fakes/expo-sqlite';
import { backedUp, journalFiles, seed } from '../../../tests/support/journal';
import { asPickedFile } from '../../../tests/support/pickedFile';
import { aBackup, aDog } from '../../../tests/support/records';
import { partOf, PATIENCE } from '../../../tests/support/sample';
import { relaunchWith, snapshot } from '../../../tests/support/snapshots';
import { inspectBackup, restore } from './restore';

const text = JSON.stringify(aBackup({ dogs: [aDog({ name: 'Otis' })] }));
const inspect = () => inspectBackup(asPickedFile(text), () => {});
const names = async () => (await readHousehold()).dogs.map(({ name }) => name);

// SQLite can report one failed read as damage.
const FAILURES = ['disk I/O error', 'database disk image is malformed'];

function hidePointer() {
  sqlite.onCall = (sql, [name]) => {
    if (sql === '(open)' && name === 'pointer.db') throw new Error('unable to open database file');
  };
}

beforeEach(() => seed({ dogs: [aDog({ name: 'Biscuit' })] }));

test('case 152: while the pointer can’t be opened, neither journal opens or is removed', async () => {
  await inspect();
  hidePointer();
  await expect(restore()).rejects.toThrow('unable to open');
  for (let launch = 0; launch < 2; launch++) {
    await expect(saveDog(aDog())).rejects.toThrow('unable to open');
    await expect(backedUp()).rejects.toThrow('unable to open');
    await closeDatabase();
  }
  expect(journalFiles()).toHaveLength(2);
  sqlite.onCall = () => {};
  expect(await names()).toEqual(['Biscuit']);
});

test('the only journal can be backed up without its pointer', async () => {
  await closeDatabase();
  hidePointer();
  await expect(names()).rejects.toThrow('unable to open');
  expect((await backedUp()).dogs).toMatchObject([{ name: 'Biscuit' }]);
});

/** Two launches, each with an entry. Resolves to the entries that the app accepted. */
async function addEntries() {
  const accepted = [];
  for (const name of ['First', 'Second']) {
    await saveDog(aDog({ name })).then(
      () => accepted.push(name),
      () => {},
    );
    await closeDatabase();
  }
  return accepted;
}

/** Runs `work` while the calls with these numbers fail. Resolves to the number of calls made. */
async function failing(failures, work) {
  let calls = 0;
  sqlite.onCall = () => {
    const message = failures[calls++];
    if (message) throw new Error(message);
  };
  await work();
  sqlite.onCall = () => {};
  return calls;
}

/** Every way for two calls to fail. The first can lengthen the run, so the second reaches further. */
const pairsAmong = (calls) =>
  Array.from({ length: calls }, (_, first) =>
    Array.from({ length: calls + 8 - first }, (_, after) =>
      FAILURES.flatMap((one) =>
        FAILURES.map((other) => ({ [first]: one, [first + 1 + after]: other })),
      ),
    ),
  ).flat(2);

async function expectNoneMissing(accepted, context) {
  for (let launch = 0; launch < 2; launch++) {
    const found = await names();
    const missing = accepted.filter((name) => !found.includes(name));
    expect({ context, missing }).toEqual({ context, missing: [] });
    await closeDatabase();
  }
}

test(
  'with any two calls failing from Replace on, no accepted entry goes missing',
  async () => {
    await closeDatabase();
    const before = snapshot();
    async function play(failures) {
      await relaunchWith(before);
      await inspect();
      let accepted;
      const calls = await failing(failures, async () => {
        await restore().catch(() => {});
        accepted = await addEntries();
      });
      await expectNoneMissing(accepted, failures);
      return calls;
    }
    for (const failures of partOf(pairsAmong(await play({})), 60)) await play(failures);
  },
  PATIENCE,
);

describe('after a kill before any call of Replace', () => {
  let states;
  beforeEach(async () => {
    await inspect();
    states = [];
    const contents = (files) =>
      Buffer.concat(files.flatMap(([name, bytes]) => (name.endsWith('-shm') ? [] : bytes)));
    sqlite.onCall = () => {
      const files = snapshot();
      if (!states[0] || !contents(files).equals(contents(states.at(-1)))) states.push(files);
    };
    await restore();
  });

  async function play([state, failures]) {
    await relaunchWith(states[state]);
    let accepted;
    const calls = await failing(failures, async () => (accepted = await addEntries()));
    await expectNoneMissing(accepted, { state, failures });
    return calls;
  }

  test('case 152: no entry is lost to a read of the pointer that fails once, or twice over', async () => {
    expect(states.length).toBeGreaterThan(3);
    // Its first two calls open it and read it.
    const reads = FAILURES.flatMap((one) => [{ 0: one }, { 1: one }, { 1: one, 3: one }]);
    for (const state of states.keys()) for (const failures of reads) await play([state, failures]);
  });

  test('one such failure doesn’t hide the entries beside a restore that couldn’t be removed', async () => {
    for (const state of states) {
      await relaunchWith(state);
      sqlite.onCall = (sql) => {
        if (sql === '(delete)') throw new Error('Permission denied');
      };
      const accepted = await addEntries();
      await failing({ 1: FAILURES[1] }, addEntries);
      await expectNoneMissing(accepted);
    }
  });

  test(
    'with any two calls failing in the next launches, no accepted entry goes missing',
    async () => {
      const cases = [];
      for (const state of states.keys())
        for (const failures of pairsAmong(await play([state, {}]))) cases.push([state, failures]);
      for (const one of partOf(cases, 150)) await play(one);
    },
    PATIENCE,
  );
});
