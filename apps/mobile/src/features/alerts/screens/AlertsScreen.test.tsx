import { beforeEach, expect, test } from '@jest/globals';
import { alertApi, defaultAlertRules, machineApi } from '@rigdeck/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { settle } from '@/features/fleet/testing/settle';
import { chooseLocale } from '@/lib/i18n';
import { liveChanges } from '@/lib/live-changes';
import { useFleet } from '@/stores/fleet';
import { answer, refuse, signInAsOwner } from '@/testing/fake-server';
import { renderScreen } from '@/testing/render';
import { useFollowAlerts } from '../hooks/use-alert-feed';
import { alertsOf, withChanges } from '../rules/feed';
import { AlertsScreen } from './AlertsScreen';

function LiveAlerts(props) {
  useFollowAlerts();
  return <AlertsScreen {...props} />;
}

beforeEach(() => {
  answer(alertApi.readRules, defaultAlertRules);
  answer(machineApi.listAgents, { items: [], next: null });
});

const idOf = (minute: number) => `00000000-0000-4000-8000-${String(minute).padStart(12, '0')}`;
const anAlert = (minute: number, rest = {}) => ({
  id: idOf(minute),
  machineId: `machine-${minute}`,
  machineName: `Rig ${minute}`,
  type: 'overTemp',
  params: { sensor: 'board', tempC: 90.5, limitC: 85 },
  severity: 'critical',
  createdAt: new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString(),
  acknowledged: false,
  clearedAt: null,
  ...rest,
});

test('live changes keep the list in order, whole and free of repeats', () => {
  const first = { items: [anAlert(30), anAlert(20), anAlert(10)], next: idOf(10) };
  const tied = anAlert(10, { id: 'tied' });
  const pages = withChanges([first], {
    alerts: [anAlert(40), anAlert(50), anAlert(20, { acknowledged: true }), anAlert(5), tied],
    removedMachineIds: ['machine-30'],
  });
  const top = [anAlert(50), anAlert(40), anAlert(20, { acknowledged: true }), tied, anAlert(10)];
  expect(alertsOf(pages)).toEqual(top);
  expect(alertsOf([...pages, { items: [tied, anAlert(5)], next: null }])).toEqual([
    ...top,
    anAlert(5),
  ]);
});

test('an alert raised while the list loads is not lost, and follows the language', async () => {
  await signInAsOwner();
  answer(alertApi.list, () => {
    liveChanges.emit({ alerts: [anAlert(1)] });
    return { items: [], next: null };
  });
  renderScreen(LiveAlerts);
  expect(await screen.findByText('A board reached 90.5 °C. The limit is 85 °C.')).toBeTruthy();
  await act(() => chooseLocale('pt-BR'));
  expect(screen.getByText('Uma placa chegou a 90,5 °C. O limite é 85 °C.')).toBeTruthy();
});

test('an acknowledgement that fails says so, and the alert stays active', async () => {
  await signInAsOwner();
  answer(alertApi.list, { items: [anAlert(1)], next: null });
  answer(alertApi.acknowledgeAll, refuse('internal'));
  renderScreen(LiveAlerts);
  fireEvent.press(await screen.findByRole('button', { name: 'Acknowledge: Too hot, Rig 1' }));
  expect(await screen.findByText('Something went wrong on the server.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Acknowledge: Too hot, Rig 1' })).toBeEnabled();
});

test('a swipe acknowledges the alert that it began on, and no other', async () => {
  await signInAsOwner();
  answer(alertApi.list, { items: [anAlert(1)], next: null });
  const sent = answer(alertApi.acknowledgeAll);
  renderScreen(LiveAlerts);
  await screen.findByText('Rig 1');
  const row = () => screen.UNSAFE_getByType(Swipeable).props;

  act(() => row().onSwipeableOpenStartDrag());
  act(() => liveChanges.emit({ alerts: [anAlert(2)], removedMachineIds: ['machine-1'] }));
  await screen.findByText('Rig 2');
  act(() => row().onSwipeableWillOpen());
  await settle();
  expect(sent).toEqual([]);

  act(() => row().onSwipeableOpenStartDrag());
  act(() => row().onSwipeableWillOpen());
  await screen.findByText('Acknowledged');
  expect(sent).toMatchObject([{ body: { ids: [idOf(2)] } }]);
  expect(row().enabled).toBe(false);
});

test('the critical view has every page of active alerts, and takes in no warning', async () => {
  await signInAsOwner();
  useFleet.setState({ totals: { activeAlertCount: 3 } });
  const pages = answer(alertApi.list, ({ query: { after } }) =>
    after ? { items: [anAlert(5)], next: null } : { items: [anAlert(6)], next: idOf(6) },
  );
  renderScreen(LiveAlerts, { show: 'critical' });
  await screen.findByText('Rig 6, Rig 5');
  const changes = [anAlert(7, { severity: 'warning' }), anAlert(6, { acknowledged: true })];
  act(() => liveChanges.emit({ alerts: changes }));
  await screen.findByText('Rig 5');
  await settle();
  expect(screen.getAllByText(/^Rig/)).toHaveLength(1);
  expect(pages.map(({ query }) => query.show)).toEqual(['active', 'active']);
  expect(screen.queryByRole('button', { name: 'Acknowledge all' })).toBeNull();
});

test('with notifications off a banner asks, and then opens the settings', async () => {
  await signInAsOwner();
  answer(alertApi.list, { items: [anAlert(1)], next: null });
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  renderScreen(LiveAlerts);
  const turnOn = await screen.findByRole('button', { name: 'Turn on' });
  expect(await screen.findByText('Rig 1')).toBeOnTheScreen();

  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  fireEvent.press(turnOn);
  await waitFor(() => expect(requestPermissionsAsync).toHaveBeenCalled());
  await waitFor(() => {
    fireEvent.press(turnOn);
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
