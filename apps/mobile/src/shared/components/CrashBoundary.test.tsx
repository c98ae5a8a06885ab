import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import { AppText } from './AppText';
import { CrashBoundary } from './CrashBoundary';

// The package starts a timer when it is loaded, which would keep Jest running.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  return jest.requireActual('@sentry/react-native');
});

test('a crash in the first screen is not left under the splash, and has a way back', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const draw = jest.fn(() => {
    throw new TypeError('A damaged snapshot');
  });
  const FirstScreen = () => draw();
  render(
    <CrashBoundary>
      <FirstScreen />
    </CrashBoundary>,
  );
  expect(hideSplash).toHaveBeenCalled();
  draw.mockReturnValue(<AppText>Fleet</AppText>);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Fleet')).toBeOnTheScreen();
});
