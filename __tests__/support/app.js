// The whole app on a stand-in phone, talking to the real server over loopback.
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Linking, StyleSheet } from 'react-native';
import { App } from '../../src/App';
import { device } from '../../src/services/device';
import { PASSWORD } from './client';
import { closeDevices, signedInDevice } from './device';
import { phone } from './phone';
import { startServer } from './server';

configure({ asyncUtilTimeout: 10_000 });

export const world = { server: null, account: null };

/** Call once at the top of a file. */
export function setUpApp(serverOptions) {
  beforeAll(async () => {
    world.server = await startServer(await serverOptions?.());
  });
  afterAll(() => world.server.stop());
  beforeEach(() => {
    phone.reset();
    Object.assign(device.server, {
      baseURL: world.server.url,
      adapter: (request) => phone.network.adapter(request),
    });
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation(phone.listen);
    Linking.addEventListener.mockImplementation(phone.listen);
    Linking.getInitialURL.mockImplementation(async () => phone.launchUrl);
    AccessibilityInfo.announceForAccessibility.mockImplementation((text) => phone.spoken.push(text));
    BackHandler.addEventListener = phone.listen;
    // Replies and disk writes arrive in their own time, as on a phone.
    global.IS_REACT_ACT_ENVIRONMENT = false;
  });
  afterEach(() => {
    closeDevices();
    jest.useRealTimers();
    expect(phone.isFrozen).toBe(false);
  });
}

export const launch = () => render(<App />);
export const see = async (text) => (await screen.findAllByText(text))[0];
export const isShown = (text) => screen.queryAllByText(text).length > 0;
export const gone = (text) => waitFor(() => expect(isShown(text)).toBe(false));
export const control = (role, name) => screen.findByRole(role, { name });

/** Whether it has just moved, and so takes no tap. */
export const isInert = (node) =>
  Boolean(node) && (StyleSheet.flatten(node.props.style)?.pointerEvents === 'none' || isInert(node.parent));

/** Waits, as a person does, until what `find` returns has come to rest. */
export async function atRest(find) {
  await waitFor(async () => expect(isInert(await find())).toBe(false));
  return find();
}

export const press = async (name, role = 'button') =>
  void fireEvent.press(await atRest(() => control(role, name)));
export const tap = async (text) => void fireEvent.press(await atRest(() => see(text)));
export const tick = (title) => press(title, 'checkbox');
export const field = (label) => screen.findByLabelText(label);
export const type = async (label, text) => fireEvent.changeText(await field(label), text);
export const openTab = async (name) =>
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, tab`)));
/** The matching texts on screen, top to bottom. */
export const listed = (pattern) =>
  screen.queryAllByText(pattern).map((node) => [node.props.children].flat().join(''));

export async function choose(label, option) {
  await press(new RegExp(`^${label}: `));
  fireEvent.press((await screen.findAllByRole('radio', { name: option })).at(-1));
}

export async function pickDate(label, ...localDate) {
  // On iOS the calendar stays open after a choice.
  const picker = () => screen.UNSAFE_queryByType('DateTimePicker');
  if (!picker()) await press(new RegExp(`^${label}: `));
  act(() => picker().props.onValueChange({}, new Date(...localDate)));
}

export async function signIn(email, password = PASSWORD) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

/** Starts the app signed in to a new account that holds these records. */
export async function openWith(records = []) {
  world.account = await world.server.newAccount();
  await world.account.seed(records);
  launch();
  await signIn(world.account.user.email);
  await waitFor(() => expect(phone.disk.values.header).toContain('"hasSynced":true'));
  await control('button', 'Settings');
  return world.account;
}

export async function openGoal(title) {
  await openTab('Goals');
  await tap(title);
  await control('button', 'Edit');
}

export function restart() {
  screen.unmount();
  launch();
}

export function setOnline(isOnline) {
  phone.network.isOnline = isOnline;
  act(() => void phone.events.emit('network', { isConnected: isOnline }));
}

export const setAppState = (state) => act(() => void phone.events.emit('change', state));

/** Android's Back: the newest listener first. Returns whether the app took it, and so stays in front. */
export function pressBack() {
  let isTaken;
  act(
    () =>
      void (isTaken = phone.events
        .listeners('hardwareBackPress')
        .reverse()
        .some((listener) => listener())),
  );
  return isTaken;
}

/** Waits until the server holds a record with these fields, and returns it. */
export async function onServer(fields) {
  const matcher = expect.objectContaining(fields);
  return waitFor(async () => {
    const copies = await world.account.copies();
    expect(copies).toContainEqual(matcher);
    return copies.find((copy) => matcher.asymmetricMatch(copy));
  });
}

/** Waits until this text is in the phone's own copy. */
export const arrived = (text) => waitFor(() => expect(phone.disk.text()).toContain(text));

/** Another device of the same account: the real store and sync, with no screens. */
export const otherDevice = () => signedInDevice(world.server, world.account);

/** Sets the date. It keeps running from there, and timers stay real. */
export function setClock(...localTime) {
  const timers = [
    'setTimeout',
    'setInterval',
    'setImmediate',
    'clearTimeout',
    'clearInterval',
    'clearImmediate',
  ];
  const others = [
    'nextTick',
    'queueMicrotask',
    'hrtime',
    'performance',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ];
  jest.useFakeTimers({ now: new Date(...localTime), advanceTimers: true, doNotFake: [...timers, ...others] });
}
