import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { deliver, handler } from '../fakes/expo-notifications';
import { phone } from '../fakes/phone';
import {
  addCare,
  addMedication,
  alarms,
  isNotOffered,
  returnAt,
  seesRow,
} from '../support/errands';
import { pending, rows, seed } from '../support/journal';
import {
  choose,
  doesNotSee,
  launch,
  launchWith,
  openDog,
  pick,
  press,
  quit,
  relaunch,
  returnToApp,
  sees,
  tab,
  type,
  wait,
} from '../support/owner';
import { aCare, aDog, aDose, aPrescription, atTimes } from '../support/records';
import { setClock, setTimeZone } from '../support/time';

const [biscuit, otis] = [aDog(), aDog({ name: 'Otis' })];
const journal = {
  dogs: [biscuit, otis],
  careRecords: [
    aCare(biscuit, 'heartworm_dose', '2026-12-20'),
    aCare(otis, 'deworming', '2026-10-25'),
  ],
};
const times = () => pending().map(([, , at]) => at);

function tapNotification(content) {
  phone.lastResponse = { notification: { request: { content } } };
  phone.tapListeners.forEach((listener) => listener(phone.lastResponse));
}

beforeEach(() => setClock('2027-01-05T10:00'));

test('a new hour and two launches leave one notification per series', async () => {
  await launchWith(journal);
  await tab('Settings');
  await pick('Reminder hour', '18:00');
  await relaunch();
  await relaunch();
  expect(times()).toEqual(['2027-01-17T18:00:00.000Z', '2027-01-22T18:00:00.000Z']);
});

test('the hour is local on both sides of a change to summer time', async () => {
  setTimeZone('Europe/Berlin');
  await launchWith({ dogs: [biscuit], careRecords: [aCare(biscuit, 'dental', '2026-03-31')] });
  await tab('Settings');
  await choose('7 days');
  expect(times()).toEqual(['2027-03-24T08:00:00.000Z']);
  await choose('1 day');
  expect(times()).toEqual(['2027-03-30T07:00:00.000Z']);

  setTimeZone('America/New_York');
  await returnToApp();
  expect(times()).toEqual(['2027-03-30T13:00:00.000Z']);
});

test.each([
  ['open', () => wait(120_000)],
  ['in the background', () => (jest.setSystemTime(new Date('2027-01-21T07:00')), returnToApp())],
])('left %s over midnight, what was due yesterday is overdue', async (_, passMidnight) => {
  setClock('2027-01-20T23:59');
  await launchWith(journal);
  seesRow(/^Biscuit, Heartworm dose, Due today/);
  await passMidnight();
  seesRow(/^Biscuit, Heartworm dose, 1 day overdue/);
});

test('of 70 series ahead and 5 overdue, the nearest 60 ahead are pending', async () => {
  const dayAfter = (days) => new Date(Date.UTC(2027, 0, 5 + days)).toISOString().slice(0, 10);
  const dueIn = (days) =>
    aCare(biscuit, 'other', '2026-01-01', { product: `Vaccine ${days}`, nextDue: dayAfter(days) });
  const ahead = Array.from({ length: 70 }, (_, n) => n + 4);
  await launchWith({ dogs: [biscuit], careRecords: [-5, -4, -3, -2, -1, ...ahead].map(dueIn) });
  expect(pending().map(([title]) => title)).toEqual(
    ahead.slice(0, 60).map((days) => `Biscuit: Vaccine ${days}`),
  );
});

test('six doses a day leave room for a rabies shot two months off', async () => {
  const prescriptions = [
    ['07:00', '19:00'],
    ['09:00', '21:00'],
    ['11:00', '23:00'],
  ].map(([first, second]) =>
    aPrescription(biscuit, `Drug of ${first}`, '2027-01-05', [
      atTimes({ [first]: null, [second]: null }),
    ]),
  );
  await launchWith({
    dogs: [biscuit],
    prescriptions,
    careRecords: [aCare(biscuit, 'rabies_1yr', '2026-03-06')],
  });
  expect(phone.pending.size).toBe(60);
  expect(pending().at(-1)).toEqual([
    'Biscuit: Rabies (1-year)',
    'Due 6 Mar 2027',
    '2027-03-03T09:00:00.000Z',
  ]);
  expect(pending().at(-2)[1]).toMatch(/Open the app/);
});

describe('the offer of more reminders', () => {
  const launchWithCare = (care) =>
    launchWith({ dogs: [biscuit], careRecords: [care], settings: { missedCare: null } });

  test('comes with overdue care, and accepting it notifies 7 and 30 days after', async () => {
    await launchWithCare(aCare(biscuit, 'dental', '2026-01-04'));
    expect(pending()).toEqual([]);
    await press('Keep reminding');
    expect(pending().map(([, body, at]) => `${body} ${at}`)).toEqual([
      'Was due 4 Jan 2027 2027-01-11T09:00:00.000Z',
      'Was due 4 Jan 2027 2027-02-03T09:00:00.000Z',
    ]);
    isNotOffered('Keep reminding');
  });

  test('comes with a monthly preventive, and never again once it is declined', async () => {
    await launchWithCare(aCare(biscuit, 'dental', '2026-06-01'));
    isNotOffered('Keep reminding');
    await addCare('Flea and tick');
    await press('Save');
    await press('Remind once');
    await relaunch();
    isNotOffered('Keep reminding');
    expect(alarms()).toEqual(['2027-02-02T09:00', '2027-05-29T09:00']);
  });
});

test('a tapped notification opens Home for its dog, also when it starts the app', async () => {
  await launchWith(journal);
  const [forBiscuit, forOtis] = [...phone.pending.values()].map(({ content }) => content);
  await openDog('Biscuit');
  act(() => tapNotification(forOtis));
  await wait();
  seesRow(/^Deworming, Due in 20 days/);
  doesNotSee(/^Heartworm dose/);

  await quit();
  tapNotification(forBiscuit);
  await launch();
  expect(screen.getByRole('radio', { name: 'Biscuit' })).toBeChecked();

  await quit();
  tapNotification({ data: { dogId: 'deleted' } });
  await launch();
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('a notification shows while the app is open', async () => {
  expect(await handler.current.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('permission given in the system settings takes effect on return', async () => {
  Linking.openSettings = jest.fn(async () => void (phone.permission = 'granted'));
  phone.permission = 'denied';
  await seed(journal);
  await launch();
  await tab('Settings');
  await press('Open system settings');
  await returnToApp();
  doesNotSee('Reminders off');
  expect(pending()).toHaveLength(2);
});

test('the banner brings up the system’s prompt while there is one left', async () => {
  await seed(journal);
  await launch();
  await press('Turn on');
  doesNotSee('Reminders off');
  expect(pending()).toHaveLength(2);
});

test('iOS’s provisional permission counts as on, and Android’s muted channel as off', async () => {
  const ios = Platform.OS === 'ios';
  phone.permission = ios ? 'provisional' : 'granted';
  phone.channels.set('reminders', { importance: 2 });
  await seed(journal);
  await launch();
  expect(screen.queryAllByText('Reminders off')).toHaveLength(ios ? 0 : 1);
});

test('while notifications cannot be scheduled, Home says so and why', async () => {
  phone.onNotificationCall = () => {
    throw new Error('Too many alarms');
  };
  await launchWith(journal);
  sees('Reminders couldn’t be set');
  sees(/Cause: Too many alarms\./);
  phone.onNotificationCall = () => {};
  await press('Retry');
  doesNotSee('Reminders couldn’t be set');
  expect(pending()).toHaveLength(2);
});

test('on Android, one notification comes before the app is put to sleep', async () => {
  await launchWith({ dogs: [biscuit], careRecords: [aCare(biscuit, 'rabies_1yr', '2026-12-01')] });
  jest.setSystemTime(new Date('2027-02-01T10:00'));
  await returnToApp();
  expect(phone.pending.get('sleep')?.at.toISOString()).toBe(
    Platform.OS === 'android' ? '2027-04-17T09:00:00.000Z' : undefined,
  );
});

const isAndroid = Platform.OS === 'android';
const showing = () => [...phone.showing.values()].map(({ content }) => content.title);

test('Android’s channel vibrates, also after an upgrade from one that did not', async () => {
  if (isAndroid) phone.channels.set('reminders', { importance: 5, enableVibrate: false });
  await launchWith(journal);
  expect([...phone.channels.values()]).toEqual(
    isAndroid ? [{ name: 'Care reminders', importance: 5, enableVibrate: true }] : [],
  );
  expect(pending()).toHaveLength(2);
});

test('a notification stays in the tray until all that it names is logged', async () => {
  const care = ['heartworm_dose', 'flea_tick'].map((type) => aCare(biscuit, type, '2026-12-20'));
  await launchWith({ dogs: [biscuit], careRecords: care });
  jest.setSystemTime(new Date('2027-01-20T10:00'));
  deliver();
  await returnToApp();
  await press(/^Done.*Heartworm/);
  expect(showing()).toEqual(['Biscuit: Flea and tick and Heartworm dose']);
  await press(/^Done.*Flea/);
  expect(showing()).toEqual([]);
});

test('the tray is cleared of what an earlier release left, but not of Android’s own heading', async () => {
  const content = { title: 'Earlier', data: { dogId: biscuit.id } };
  phone.showing.set('earlier', { identifier: 'earlier', content, trigger: { type: 'date' } });
  phone.showing.set('group', { identifier: 'group', content: { title: 'Group' }, trigger: null });
  await launchWith(journal);
  expect(showing()).toEqual(['Group']);
});

describe('a dose at 08:00', () => {
  const EIGHT = '2027-01-06T08:00:00.000Z';
  const insulin = aPrescription(biscuit, 'Insulin', '2027-01-05', [
    atTimes({ '08:00': '8 units' }),
  ]);
  const withDose = {
    dogs: [biscuit],
    prescriptions: [insulin],
    careRecords: [aDose(insulin, '2027-01-05T08:00')],
  };

  test('whose alarm is late still rings after the app was opened, and Done clears it', async () => {
    await launchWith(withDose);
    await returnAt('2027-01-06T08:05');
    deliver();
    await returnToApp();
    expect(showing()).toEqual(['Biscuit: Insulin']);
    await press(/^Done/);
    expect(showing()).toEqual([]);
  });

  test('that is logged before its late alarm never rings', async () => {
    await launchWith(withDose);
    await returnAt('2027-01-06T08:05');
    await press(/^Done/);
    expect(times()).not.toContain(EIGHT);
  });

  test('keeps its alarm when the app is opened in the last instant', async () => {
    await launchWith(withDose);
    phone.onNotificationCall = () => jest.setSystemTime(new Date('2027-01-06T08:00:01'));
    await returnAt('2027-01-06T07:59:59');
    expect(times()).toContain(EIGHT);
    doesNotSee('Reminders couldn’t be set');
  });

  test('that is skipped leaves the tray', async () => {
    await launchWith(withDose);
    await returnAt('2027-01-06T08:05');
    deliver();
    await press(/^Insulin/);
    expect(showing()).toEqual(['Biscuit: Insulin']);
    await press('Skip: 08:00');
    expect(showing()).toEqual([]);
  });

  test('asks for Android’s exact alarms on Save and on Home until they are allowed, and is then set again', async () => {
    Object.assign(phone, { exactAlarms: false, exactAlarmsAnswer: false });
    await launchWith({ dogs: [biscuit] });
    await addMedication('New prescription');
    type({ Name: 'Insulin' });
    await press('Save');
    expect(phone.exactAlarmsAsked).toBe(isAndroid ? 1 : 0);
    expect(screen.queryAllByText('Dose reminders may be late')).toHaveLength(isAndroid ? 1 : 0);

    phone.exactAlarmsAnswer = true;
    if (isAndroid) await press('Allow alarms');
    doesNotSee('Dose reminders may be late');
    expect([...phone.pending.values()].filter(({ exact }) => !exact)).toEqual([]);
  });
});

test('with no dose at a set time, neither Save nor Home asks for exact alarms', async () => {
  phone.exactAlarms = false;
  await launchWith({ dogs: [biscuit] });
  await addMedication('New prescription');
  type({ Name: 'Meloxicam' });
  await choose('As needed');
  await press('Save');
  expect(rows('prescriptions')).toHaveLength(1);
  expect(phone.exactAlarmsAsked).toBe(0);
  doesNotSee('Dose reminders may be late');
});

test('VoiceOver hears a tab as a button, and TalkBack as a tab', async () => {
  await launchWith(journal);
  expect(screen.getByRole(isAndroid ? 'tab' : 'button', { name: 'Home' })).toBeSelected();
});

test('case 155: nothing is delivered as an alarm clock, which would end Do Not Disturb', async () => {
  const once = atTimes({ '23:00': '1 tablet' }, { end: { length: 1 } });
  await launchWith({
    dogs: [biscuit],
    careRecords: [journal.careRecords[0]],
    prescriptions: [aPrescription(biscuit, 'Apoquel', '2027-01-05', [once])],
  });
  expect([...phone.pending.values()].map((one) => [one.content.title, one.delivery])).toEqual([
    ['Biscuit: Apoquel', 'bestEffort'],
    ['Biscuit: Heartworm dose', 'bestEffort'],
  ]);
});
