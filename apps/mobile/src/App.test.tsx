import { beforeEach, expect, jest, test } from '@jest/globals';
import { StackActions } from '@react-navigation/native';
import { authApi, machineApi } from '@rigdeck/contract';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { addNetworkStateListener } from 'expo-network';
import { hide as hideSplash } from 'expo-splash-screen';
import { Modal, Platform, RefreshControl } from 'react-native';
import { aMiner, aPage } from '@/features/fleet/testing/machines';
import { navigationRef } from '@/lib/navigation-ref';
import { queryCache } from '@/lib/query-cache';
import { restoreSavedState } from '@/lib/restore';
import { useServerAddress } from '@/lib/server-address';
import { useConnectivity } from '@/stores/connectivity';
import { useSelection } from '@/stores/selection';
import { aChallenge, answer, signInAsOwner } from '@/testing/fake-server';
import { moveApp, pressAndroidBack } from '@/testing/phone';

import { App } from './App';

jest.mock('expo-font', () => ({ useFonts: jest.fn(() => [true]) }));
jest.mock('temporal-polyfill', () => {
  throw new Error('The Temporal polyfill is for the server, and must stay out of the app');
});

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const press = async (name: string) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
// The pop is what the stack sends for a swipe that it held back.
const goBack = () =>
  Platform.OS === 'android'
    ? pressAndroidBack()
    : act(async () => navigationRef.dispatch(StackActions.pop()));
const routeName = () => navigationRef.getCurrentRoute().name;

beforeEach(() => {
  moveApp('active');
  useFonts.mockReturnValue([true]);
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
});

async function openFleet() {
  await signInAsOwner();
  // Other routes keep the app waiting, since a lost reply would take it offline.
  for (const method of ['GET', 'PUT', 'PATCH'])
    answer({ method, path: '.*' }, () => new Promise(() => {}));
  const reads = answer(machineApi.list, aPage([aMiner('RACK0001')]));
  render(<App />);
  await screen.findByRole('button', { name: /RACK0001/ });
  return reads;
}

async function goTo(name) {
  await act(async () => navigationRef.navigate(name));
}

test('a build with no preset asks for its server, and signs in there with autofill', async () => {
  useServerAddress.setState({ origin: null });
  const logins = answer(authApi.login, aChallenge());
  render(<App />);
  await type('Server address', 'http://rigs.example.com');
  expect(hideSplash).toHaveBeenCalled();
  await press('Use this server');
  expect(await screen.findByText(/Use an https address/)).toBeOnTheScreen();
  await type('Server address', ' Rigs.Example.com:443/app/ ');
  await press('Use this server');
  await screen.findByRole('button', { name: 'rigs.example.com' });

  expect(screen.getByLabelText('Email').props.textContentType).toBe('username');
  expect(screen.getByLabelText('Password').props).toMatchObject({
    autoComplete: 'current-password',
    secureTextEntry: true,
  });
  await type('Email', 'owner@example.com');
  await type('Password', 'a long passphrase');
  await press('Sign in');
  const code = await screen.findByLabelText('Verification code');
  expect(code.props.autoComplete).toBe('one-time-code');
  expect(code.props.caretHidden).toBeUndefined();
  expect(logins[0].origin).toBe('https://rigs.example.com');
});

test('the splash waits for the fonts, but not for one that fails', async () => {
  useFonts.mockReturnValue([false, null]);
  render(<App />);
  await act(restoreSavedState);
  expect(hideSplash).not.toHaveBeenCalled();
  useFonts.mockReturnValue([false, new Error('A font is missing')]);
  screen.rerender(<App />);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(hideSplash).toHaveBeenCalled();
});

test('the fleet is read anew when the app or the network comes back', async () => {
  const reads = await openFleet();
  // Both phones send this address as the socket's Origin, which the server takes as its own.
  expect(WebSocket).toHaveBeenCalledWith('wss://localhost:8443/live');
  for (const leaveAndReturn of [
    () => ['background', 'active'].forEach(moveApp),
    () => {
      const [noteNetwork] = addNetworkStateListener.mock.lastCall;
      noteNetwork({ isConnected: false });
      expect(useConnectivity.getState().networkUp).toBe(false);
      noteNetwork({ isConnected: true });
    },
  ]) {
    const [readsBefore, socketsBefore] = [reads.length, WebSocket.mock.calls.length];
    await act(async () => leaveAndReturn());
    expect(reads.length).toBeGreaterThan(readsBefore);
    expect(WebSocket.mock.calls.length).toBeGreaterThan(socketsBefore);
  }
});

test('a page spins for a pull, and not for a read of its own', async () => {
  await openFleet();
  answer(authApi.listSessions, { items: [] });
  await goTo('Sessions');
  await screen.findByText(/DB-IP/);
  const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  const replies = [];
  answer(authApi.listSessions, () => new Promise((reply) => replies.push(reply)));

  await act(async () => void queryCache.invalidateQueries());
  await waitFor(() => expect(replies).not.toEqual([]));
  expect(control().props.refreshing).toBe(false);
  await act(async () => control().props.onRefresh());
  expect(control().props.refreshing).toBe(true);
  await act(async () => replies.forEach((reply) => reply({ items: [] })));
  await waitFor(() => expect(control().props.refreshing).toBe(false));
});

onAndroid('Back leaves the screen in front first, and then ends a selection', async () => {
  await openFleet();
  await act(async () => useSelection.setState({ selecting: true }));
  await goTo('Warranty');
  await pressAndroidBack();
  expect([routeName(), useSelection.getState().selecting]).toEqual(['Fleet', true]);
  await pressAndroidBack();
  expect([routeName(), useSelection.getState().selecting]).toEqual(['Fleet', false]);
});

test('going back in Add machine takes one step, and then asks before the serial is lost', async () => {
  await openFleet();
  answer(machineApi.bind, { bindState: 'pending' });
  await goTo('AddMachine');
  await type('Serial number', 'RACK0002');
  await press('Continue');
  await screen.findByLabelText(/^Claim code/);
  await goBack();
  await screen.findByRole('button', { name: 'Continue' });
  expect(await screen.findByDisplayValue('RACK0002')).toBeOnTheScreen();
  await goBack();
  expect(routeName()).toBe('AddMachine');
  await press('Discard');
  expect(routeName()).toBe('Fleet');
});

test("the system's request to close a sheet asks before typed text is lost", async () => {
  render(<App />);
  await press('localhost:8443');
  await type('Server address', 'rigs.example.com');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await press('Keep editing');
  expect(screen.getByDisplayValue('rigs.example.com')).toBeOnTheScreen();
});
