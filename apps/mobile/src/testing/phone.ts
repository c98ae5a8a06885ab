import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

/** Tells everything that began to listen in this test. */
export function moveApp(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

export const pressAndroidBack = () =>
  act(async () => void DeviceEventEmitter.emit('hardwareBackPress'));
