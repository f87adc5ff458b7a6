// Uses the real app as an owner does, under either platform's preset.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Platform, ScrollView } from 'react-native';
import { App } from '@/components/app/App';
import { closeDatabase } from '@/services/database/connection';
import { beginLaunch } from '@/services/journal/launch';
import { phone } from '../fakes/phone';
import { seed, textOf } from './journal';

const appStateListeners = new Set();

beforeEach(() => {
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

/** Lets time pass. Each read starts only after a render, so it takes a few rounds. */
export async function wait(milliseconds = 1600) {
  for (let round = 0; round < 4; round++)
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 4));
}

let stopFollowing = () => {};
afterEach(() => stopFollowing());

/** Does what index.ts does. */
export async function launch() {
  stopFollowing();
  stopFollowing = beginLaunch();
  render(<App />);
  await wait();
}

/** Android can destroy the activity, and with it all components, and keep Hermes. */
export async function recreateActivity(meanwhile) {
  screen.unmount();
  meanwhile();
  render(<App />);
  await returnToApp();
}

export async function quit() {
  screen.unmount();
  await closeDatabase();
}

export async function relaunch() {
  await quit();
  await launch();
}

/** Launches past onboarding, with notifications allowed and these records stored. */
export async function launchWith(contents) {
  phone.permission = 'granted';
  await seed(contents);
  await launch();
}

export async function returnToApp() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await wait();
}

/** On iOS a tab is a button that says whether it is selected. */
const isTab = ({ props }) => props.accessibilityState?.selected !== undefined;

function theOnly(elements, name) {
  if (elements.length !== 1) throw new Error(`${elements.length} controls are named ${name}.`);
  return elements[0];
}

export const tabsNamed = (name) =>
  screen.queryAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }).filter(isTab);
export const tabNamed = (name) => theOnly(tabsNamed(name), name);
export const button = (name) =>
  theOnly(
    screen.getAllByRole('button', { name }).filter((element) => !isTab(element)),
    name,
  );
export const field = (label) => screen.getByLabelText(label);
export const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
export const doesNotSee = (text) => expect(screen.queryByText(text)).toBeNull();

/** Like a finger, it reaches nothing while the shield against double taps is up. */
async function tap(element, pause) {
  if (!screen.queryByTestId('tap-shield', { includeHiddenElements: true }))
    fireEvent.press(element);
  await wait(pause);
}

/** Taps twice in quick succession. `beneath` finds what is under the finger the second time. */
export async function doubleTap(element, beneath) {
  await tap(element, 150);
  await tap(beneath());
}

export const press = (name) => tap(button(name));
export const tab = (name) => tap(tabNamed(name));
export const tick = (name) => tap(screen.getByRole('checkbox', { name }));
export const choose = (name, group) =>
  tap((group ? within(field(group)) : screen).getByRole('radio', { name }));

export function type(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(field(label), text);
    fireEvent(field(label), 'blur');
  }
}

export async function pick(label, choice) {
  if (Platform.OS === 'ios') await press(label);
  const { props } = screen
    .UNSAFE_getAllByType(Picker)
    .findLast((picker) => picker.props.accessibilityLabel === label);
  const index = props.children.findIndex(
    ({ props: { label: text } }) => choice.test?.(text) ?? text === choice,
  );
  expect(index).not.toBe(-1);
  act(() => props.onValueChange(props.children[index].props.value, index));
  await (Platform.OS === 'ios' ? press('Done') : wait());
}

/** Sets a day or an HH:MM time. Like the system's picker, it keeps the other half of the moment. */
export async function setDate(label, value) {
  await tap(typeof label === 'string' ? button(label) : label);
  const { value: shown, mode, minimumDate, maximumDate, onValueChange } = phone.datePicker;
  const moment = new Date(shown);
  const [first, second, third] = value.split(/[-:]/).map(Number);
  if (mode === 'date') moment.setFullYear(first, second - 1, third);
  else moment.setHours(first, second);
  if (moment < minimumDate || moment > maximumDate)
    throw new Error(`The picker does not offer ${value}.`);
  act(() => onValueChange({}, moment));
  await (Platform.OS === 'ios' ? press('Done') : wait());
}

/** A list draws its rows as the end draws near. */
export async function scrollToEnd() {
  const [layoutMeasurement, contentSize] = [{ height: 800 }, { height: 1000 }];
  const nativeEvent = { layoutMeasurement, contentSize, contentOffset: { y: 200 } };
  for (let screenful = 0; screenful < 6; screenful++) {
    for (const list of screen.UNSAFE_getAllByType(ScrollView))
      fireEvent.scroll(list, { nativeEvent });
    await wait(40);
  }
}

export async function openDog(name) {
  await tab('Dogs');
  await press(new RegExp(`^${name}`));
}

export async function quickAdd(kind) {
  await tab('Log');
  await press('Add entry');
  await press(kind);
}

export async function pickToRestore(text, mimeType = 'application/json') {
  phone.pickedFile = { path: path.join(phone.folder, 'picked'), mimeType };
  writeFileSync(phone.pickedFile.path, text);
  await press('Restore');
}

export function lastSharedPdf() {
  const { path: file, mimeType } = phone.shared.at(-1);
  const { html, width } = JSON.parse(readFileSync(file, 'utf8'));
  return { name: path.basename(file), mimeType, width, text: textOf(html) };
}
