import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { confirm, withProgress } from '@/components/ui/dialogs';
import { toast } from '@/components/ui/Toast';
import {
  button,
  doesNotSee,
  doubleTap,
  field,
  launchWith,
  press,
  quickAdd,
  sees,
  type,
  wait,
} from '../support/owner';
import { aDog } from '../support/records';
import { setClock } from '../support/time';

const dogs = [aDog()];

beforeEach(() => setClock('2027-01-05T10:00'));
afterEach(() => jest.restoreAllMocks());

if (Platform.OS === 'android') {
  test('Android’s Back closes a dialog, and leaves the screen beneath it', async () => {
    let handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.unshift(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
    async function goBack() {
      act(() => void handlers.some((handler) => handler()));
      await wait();
    }
    await launchWith({ dogs });
    await quickAdd('Weight');
    type({ 'Weight (kg)': '9' });
    await goBack();
    sees('Discard your changes?');
    await goBack();
    doesNotSee('Discard your changes?');
    expect(field('Weight (kg)')).toHaveDisplayValue('9');
  });
}

test('a question is answered no when progress replaces it, and outlives progress beneath it', async () => {
  await launchWith({ dogs });
  const answers = [];
  const askAbout = (title) =>
    void confirm({ title }, 'Yes').then((yes) => answers.push([title, yes]));
  let report, finish;
  act(() => {
    askAbout('First?');
    void withProgress(
      'Working',
      (progress) => new Promise((done) => ([report, finish] = [progress, done])),
    );
    askAbout('Second?');
    report(0.5);
    finish();
  });
  await wait();
  await press('Yes');
  expect(answers).toEqual([
    ['First?', false],
    ['Second?', true],
  ]);
  doesNotSee('Working');
});

test('a toast doesn’t cover the next form', async () => {
  await launchWith({ dogs });
  act(() => toast('Logged', { label: 'Undo', run() {} }));
  await wait();
  sees('Logged');
  await press(/^Check in/);
  expect(button('Save')).toBeOnTheScreen();
  doesNotSee('Logged');
});

test('a toast’s action is missed by the tap that raised it, and runs once', async () => {
  await launchWith({ dogs });
  const run = jest.fn();
  act(() => toast('Logged', { label: 'Undo', run }));
  await press('Undo');
  expect(run).not.toHaveBeenCalled();
  await doubleTap(button('Undo'), () => button(/^Check in/));
  expect(run).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: /^(Undo|Save)$/ })).toBeNull();
});
