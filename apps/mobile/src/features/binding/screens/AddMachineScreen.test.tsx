import { afterEach, expect, jest, test } from '@jest/globals';
import { BIND_TIMEOUT_MS, machineApi, SECOND } from '@rigdeck/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { answer, signInAsOwner } from '@/testing/fake-server';
import { renderScreen } from '@/testing/render';
import { agentCommand, servesOnlyItself } from '../rules/agent-command';
import { awaitBinding } from '../services/bind';
import { AddMachineScreen } from './AddMachineScreen';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
afterEach(() => void jest.useRealTimers());

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const scan = (data: string) =>
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });

test('a denied camera leads to the settings, and a sticker fills the serial', async () => {
  await signInAsOwner();
  useCameraPermissions.mockReturnValue([{ granted: false, canAskAgain: false }]);
  renderScreen(AddMachineScreen);
  press('Scan a code');
  expect(await screen.findByText(/camera is not allowed/)).toBeOnTheScreen();
  press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  useCameraPermissions.mockReturnValue([{ granted: true }]);
  press('Scan a code');
  scan('https://example.com/manual');
  expect(await screen.findByText(/holds no serial number/)).toBeOnTheScreen();
  scan('smttd4x2024a0017');
  expect(await screen.findByDisplayValue('SMTTD4X2024A0017')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType('CameraView')).toBeNull();
});

test('the wait outlasts lost replies, but not its 120 s', async () => {
  await signInAsOwner();
  jest.useFakeTimers();
  const pending = { id: 'claim', bindState: 'pending' };
  const { signal } = new AbortController();

  const recovering = awaitBinding(pending, signal);
  await jest.advanceTimersByTimeAsync(BIND_TIMEOUT_MS - 10 * SECOND);
  answer(machineApi.read, { ...pending, bindState: 'bound' });
  await jest.advanceTimersByTimeAsync(5 * SECOND);
  expect(await recovering).toMatchObject({ bindState: 'bound' });

  answer(machineApi.read, () => Promise.reject(new Error('Network Error')));
  const unanswered = awaitBinding(pending, signal);
  await jest.advanceTimersByTimeAsync(BIND_TIMEOUT_MS + 5 * SECOND);
  expect(await unanswered).toMatchObject({ bindState: 'failed', bindError: 'timeout' });
});

test('a server with a public certificate needs no CA file and no warning', () => {
  const server = { publicUrl: 'https://fleet.example.com/', privateCa: false };
  expect(agentCommand(server, 'HOST').join(' ')).toBe(
    'rigdeck-agent run --server https://fleet.example.com --page-host 0.0.0.0 --miner HOST',
  );
  expect(servesOnlyItself(server)).toBe(false);
  expect(servesOnlyItself({ publicUrl: 'https://localhost:8443' })).toBe(true);
});
