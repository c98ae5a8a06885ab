import { randomUUID } from 'node:crypto';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { commandApi, poolApi } from '@rigdeck/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { SelectionBar } from '@/features/fleet/components/SelectionBar';
import { settle } from '@/features/fleet/testing/settle';
import { reportCommandFailure } from '@/lib/crash-reports';
import { liveChanges } from '@/lib/live-changes';
import { queryCache } from '@/lib/query-cache';
import { useConnectivity } from '@/stores/connectivity';
import { upsertMachines, useFleet } from '@/stores/fleet';
import { selectForProfile, selectOnly, useSelection } from '@/stores/selection';
import { answer, NO_REPLY, signInAsOwner } from '@/testing/fake-server';
import { pressAndroidBack } from '@/testing/phone';
import { renderScreen } from '@/testing/render';
import { useFollowCommands } from '../hooks/use-follow-commands';
import { BatchProgressScreen } from '../screens/BatchProgressScreen';
import { aCommand, aRig } from '../testing/samples';
import { CommandStatus } from './CommandStatus';
import { HoldCard } from './HoldCard';
import { MachineActions } from './MachineActions';
import { PowerButton } from './PowerButton';

jest.mock('@/lib/crash-reports');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

function Controls({ route: { params } }) {
  useFollowCommands();
  return [PowerButton, CommandStatus, MachineActions].map((Part, index) => (
    <Part key={index} machine={params.machine} />
  ));
}

const button = (name) => screen.getByRole('button', { name });
const tap = (name) => {
  fireEvent.press(button(name));
  return settle();
};
const confirm = (name) =>
  act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
const hear = (...commands) => {
  liveChanges.emit({ commands });
  return settle();
};
const reconnect = () => act(async () => useConnectivity.setState({ serverAnswers: true }));
const stored = ({ params, body }) => aCommand({ ...body, machineId: params.id, state: 'sent' });

beforeEach(async () => {
  await signInAsOwner();
  useFleet.setState({ confirmed: true });
  answer(commandApi.list, { items: [], next: null });
  answer(commandApi.readWaves, { size: 20, intervalS: 10 });
});

test('a lost reply is retried with the same id, and an expired command with a new one', async () => {
  renderScreen(Controls, { machine: aRig() });
  const lost = answer(commandApi.send, NO_REPLY);
  await tap('Hibernate');
  await screen.findByText('No reply');
  expect(impactAsync).toHaveBeenCalledTimes(1);

  await reconnect();
  const sent = answer(commandApi.send, stored);
  await tap('Retry');
  await screen.findByText('Waiting for the relay');
  const { id } = sent[0].body;
  expect(lost.map(({ body }) => body.id)).toEqual([id, id]);

  const expired = { ...stored(sent[0]), state: 'expired', error: 'no_ack' };
  await hear(expired, expired);
  expect(reportCommandFailure.mock.calls).toEqual([[expired]]);
  expect(notificationAsync.mock.calls).toEqual([['error']]);
  await tap('Retry');
  await screen.findByText('Waiting for the relay');
  expect(sent[1].body).toEqual({ ...sent[0].body, id: expect.not.stringContaining(id) });
});

test('a reply that comes after the live result does not set it back', async () => {
  renderScreen(Controls, { machine: aRig() });
  answer(commandApi.send, (request) => {
    liveChanges.emit({ commands: [{ ...stored(request), state: 'done' }] });
    answer(commandApi.list, { items: [stored(request)], next: null });
    return stored(request);
  });
  await tap('Hibernate');
  await screen.findByText('Done, confirmed by the machine');
  // The machine has not reported the new mode, so the button does not claim it.
  await waitFor(() => expect(button('Hibernate')).toBeEnabled());
  expect(screen.queryByText('Waiting for the relay')).toBeNull();
});

test('with no live socket, polling brings the result', async () => {
  const machine = aRig();
  const command = aCommand({ machineId: machine.id, state: 'acked' });
  answer(commandApi.list, { items: [command], next: null });
  renderScreen(Controls, { machine });
  await screen.findByText(/Under way/);
  expect(button('Hibernate')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  answer(commandApi.list, {
    items: [{ ...command, state: 'failed', error: 'unconfirmed' }],
    next: null,
  });
  await screen.findByText(/never confirmed it/);
});

test('what cannot be done is disabled: with the reason, and everything while offline', async () => {
  renderScreen(Controls, { machine: aRig({ mode: 'hibernating' }) });
  await screen.findByText('Restart: It would wake the machine. Run the machine first.');
  expect(button('Restart')).toBeDisabled();
  expect(button('Run')).toBeEnabled();
  await act(async () => useConnectivity.setState({ networkUp: false }));
  expect(button('Run')).toBeDisabled();
  expect(button('Locate')).toBeDisabled();
  await settle();
});

test('a batch whose reply was lost is confirmed again under the same id', async () => {
  const machine = aRig({ mode: 'hibernating', powerW: 20 });
  upsertMachines([machine]);
  selectOnly([machine.id]);
  const { navigations } = renderScreen(SelectionBar);
  await tap('Run');
  await screen.findByText(/The draw of 1 machine is not known/);

  const lost = answer(commandApi.sendBatch, NO_REPLY);
  await confirm('Run');
  await screen.findByText(/Cannot reach the server/);
  await reconnect();
  answer(commandApi.sendBatch, ({ body }) => ({ ...body, results: [] }));
  await confirm('Run');
  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'BatchProgress', params: { batchId: lost[0].body.id } },
    ]),
  );
});

test('after a lost reply a timed hibernate is sent as it was, and another time is another batch', async () => {
  const machine = aRig();
  upsertMachines([machine]);
  selectOnly([machine.id]);
  const everySecond = jest.spyOn(global, 'setInterval');
  renderScreen(SelectionBar);
  await tap('Hibernate');
  const lost = answer(commandApi.sendBatch, NO_REPLY);
  const tryFor = async (span) => {
    fireEvent.press(screen.getByRole('radio', { name: span }));
    await confirm('Hibernate');
    await screen.findByText(/Cannot reach the server/);
    await reconnect();
    return lost.at(-1).body;
  };

  const first = await tryFor('1 h');
  act(() => {
    useFleet.setState({ clockOffsetMs: 40_000 });
    for (const [tick, ms] of everySecond.mock.calls) if (ms === 1000) tick();
  });
  expect(await tryFor('1 h')).toEqual(first);
  expect((await tryFor('2 h')).id).not.toBe(first.id);
});

test('the question shows the wallet that another phone has just given the profile', async () => {
  const machine = aRig({ serial: 'RACK0001' });
  const paying = (worker) => [{ url: 'stratum+tcp://pool.example:3333', worker }];
  const profile = { id: randomUUID(), label: 'Main', pools: paying('old.rig') };
  upsertMachines([machine]);
  selectOnly([machine.id]);
  selectForProfile(profile);
  let reply;
  const asked = answer(poolApi.list, () => new Promise((resolve) => (reply = resolve)));
  renderScreen(SelectionBar);
  fireEvent.press(button(/Main/));
  await waitFor(() => expect(asked).toHaveLength(1));
  const apply = () => screen.getAllByRole('button', { name: /Main/ }).at(-1);
  expect(apply()).toBeDisabled();
  reply({ items: [{ ...profile, pools: paying('new.rig') }] });
  await screen.findByText('new.rig');
  expect(apply()).toBeEnabled();
});

test('a hold is offered only to be extended, since the server would ignore an earlier end', async () => {
  const showHeldUntil = (until) =>
    renderScreen(() => <HoldCard machine={aRig({ hold: { reason: 'manual', until } })} />);
  const endless = showHeldUntil(null);
  expect(screen.queryByText('Extend its sleep')).toBeNull();
  endless.unmount();

  showHeldUntil(new Date(Date.now() + 90 * 60_000).toISOString());
  await tap(/Extend its sleep/);
  fireEvent.press(screen.getByRole('radio', { name: '1 h' }));
  expect(screen.getByText(/already kept asleep for longer/)).toBeOnTheScreen();
  expect(button('Keep asleep')).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: '2 h' }));
  expect(button('Keep asleep')).toBeEnabled();
});

test('the question names every machine, and says how long an offline one is waited for', async () => {
  const machines = Array.from({ length: 12 }, (_, index) =>
    aRig({ name: `Rack ${index + 1}`, status: 'offline' }),
  );
  upsertMachines(machines);
  selectOnly(machines.map(({ id }) => id));
  renderScreen(SelectionBar);
  await tap('Run');
  expect(screen.getByText(/waits 10 min for a connection/)).toBeOnTheScreen();
  await tap('Show more (8)');
  expect(screen.getByText(machines.map(({ name }) => name).join(', '))).toBeOnTheScreen();
  await tap('Cancel');
  await tap('Hibernate');
  fireEvent.press(screen.getByRole('radio', { name: 'Until a wake rule' }));
  expect(screen.getByText(/waits 1 min for a connection/)).toBeOnTheScreen();
});

test("Android's Back ends a selection", async () => {
  selectOnly([randomUUID()]);
  renderScreen(SelectionBar);
  await pressAndroidBack();
  expect(useSelection.getState().selecting).toBe(Platform.OS !== 'android');
});

test('a batch of 5,000 draws only the rows in sight', async () => {
  const results = Array.from({ length: 5000 }, () => aCommand({ waitingFor: 'wave' }));
  const batch = { ...aCommand(), id: randomUUID(), total: 5000, pending: 5000, results };
  answer(commandApi.readBatch, batch);
  renderScreen(BatchProgressScreen, { batchId: batch.id });
  await screen.findByText('0 of 5,000 done');
  expect((await screen.findAllByText('Waiting for its wave')).length).toBeLessThan(40);
  await settle();
});

test('a failed restart is read out, is confirmed before a retry, and stays dismissed after a reload', async () => {
  const machine = aRig();
  const failed = aCommand({
    machineId: machine.id,
    type: 'restart',
    payload: {},
    state: 'failed',
    error: 'refused',
  });
  const locating = aCommand({ machineId: machine.id, type: 'locate', payload: { on: true } });
  answer(commandApi.list, { items: [failed, locating], next: null });
  const sent = answer(commandApi.send, stored);
  renderScreen(Controls, { machine });
  await screen.findByText('Failed');
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls;
  expect(
    spoken.some(([message]) => message.startsWith('Restart. Failed. The machine refused')),
  ).toBe(Platform.OS === 'ios');

  await tap('Retry');
  expect(screen.getByText('Restart Rack 1?')).toBeOnTheScreen();
  expect(sent).toEqual([]);
  await tap('Close');
  await tap('Dismiss');

  screen.unmount();
  queryCache.clear();
  renderScreen(Controls, { machine });
  await screen.findByText('Queued');
  await settle();
  expect(screen.queryByText('Failed')).toBeNull();
});
