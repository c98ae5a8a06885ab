import { expect, test } from '@jest/globals';
import {
  alertApi,
  commandApi,
  defaultAlertRules,
  historyApi,
  HOUR,
  machineApi,
  scheduleApi,
} from '@rigdeck/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { upsertMachines, useFleet } from '@/stores/fleet';
import { useSelection } from '@/stores/selection';
import { answer, signInAsOwner } from '@/testing/fake-server';
import { renderScreen } from '@/testing/render';
import { aMiner, aPicture, SEEN_AT } from '../testing/machines';
import { settle } from '../testing/settle';
import { DashboardScreen } from './DashboardScreen';
import { MachineDetailScreen } from './MachineDetailScreen';

const aPoint = (hoursAgo, tempC) => ({
  ts: new Date(Date.parse(SEEN_AT) - hoursAgo * HOUR).toISOString(),
  hashrateThs: tempC && 100,
  tempC,
  boardTempC: tempC,
  powerW: null,
});
const day = {
  points: [aPoint(24, 71), aPoint(12, null), aPoint(6, 73), aPoint(2, null)],
  to: SEEN_AT,
};

async function show(Screen, machines, confirmed = true, agents = []) {
  await signInAsOwner();
  answer(alertApi.readRules, defaultAlertRules);
  for (const list of [commandApi.list, commandApi.listBatches]) {
    answer(list, { items: [], next: null });
  }
  answer(scheduleApi.nextSwitch, { next: { mode: 'running', at: SEEN_AT, rule: null } });
  answer(machineApi.listAgents, { items: agents, next: null });
  for (const history of [historyApi.fleet, historyApi.machine]) answer(history, day);
  useFleet.setState({ ...aPicture(machines), confirmed });
  renderScreen(Screen, { machineId: machines[0].id });
  await settle();
}

test('moves no row under a finger, and shortens a huge total', async () => {
  const machines = [aMiner('RACK10', { hashrateThs: 1_234_567 }), aMiner('RACK2')];
  await show(DashboardScreen, machines);
  const topRow = () => screen.getAllByRole('button', { name: /RACK/ })[0];
  expect(screen.getByText('1.23')).toBeOnTheScreen();
  expect(screen.getByText('Total hashrate: 1,234,667 TH/s')).toBeOnTheScreen();
  expect(topRow()).toHaveTextContent(/RACK2/);

  fireEvent(topRow(), 'touchStart');
  act(() => upsertMachines([{ ...machines[0], status: 'faulty' }]));
  expect(topRow()).toHaveTextContent(/RACK2/);
  expect(useSelection.getState().selecting).toBe(false);
});

test.each([0, null, -0.003])(
  'shows no percentage of an expected %s',
  async (expectedHashrateThs) => {
    await show(MachineDetailScreen, [
      aMiner('HOME0001', { hashrateThs: 0.6, expectedHashrateThs }),
    ]);
    expect(await screen.findByText('It gives no expected hashrate')).toBeOnTheScreen();
    expect(screen.getByText('0.6')).toBeOnTheScreen();
  },
);

test('words the codes of the firmware that sent them', async () => {
  const rest = { status: 'faulty', model: 'WhatsMiner M30S' };
  await show(MachineDetailScreen, [aMiner('FAULTY01', { errorCodes: ['110', '9999'] }, rest)]);
  expect(await screen.findByText(/A fan has failed.*code 110.*reports: 9999/s)).toBeOnTheScreen();
});

test('switches nothing from a saved picture, until the server confirms it', async () => {
  await show(MachineDetailScreen, [aMiner('SAVED001')], false);
  const controls = () =>
    ['Hibernate', 'Locate', 'Restart'].map((name) => screen.getByRole('button', { name }));
  for (const control of controls()) expect(control).toBeDisabled();
  act(() => useFleet.setState({ confirmed: true }));
  for (const control of controls()) expect(control).toBeEnabled();
});

test('says what will next wake a machine', async () => {
  await show(MachineDetailScreen, [aMiner('ASLEEP01', {}, { mode: 'hibernating' })]);
  expect(await screen.findByText(/^Wakes .*Mar 1/)).toBeOnTheScreen();
});

test('points at the relay only while all of its machines are offline', async () => {
  const silent = ['SILENT01', 'SILENT02'].map((serial) =>
    aMiner(serial, {}, { status: 'offline', agentId: 'shed' }),
  );
  await show(
    MachineDetailScreen,
    [...silent, aMiner('AWAY0001', {}, { agentId: 'garage' })],
    true,
    [
      {
        id: 'shed',
        name: 'Shed',
        connected: false,
        lastContactAt: null,
        boundCount: 2,
        offered: [],
      },
    ],
  );
  expect(screen.getByText(/Shed: its relay is silent/)).toBeOnTheScreen();
  expect(screen.getByText(/^Last figures, from Mar 1/)).toBeOnTheScreen();
  expect(screen.getByText('3,250')).toBeOnTheScreen();
  act(() => upsertMachines([{ ...silent[1], status: 'online' }]));
  expect(screen.getByText(/Check its power, its network and its relay/)).toBeOnTheScreen();
});

test('a finger on the chart reads the point under it, and nothing in a gap or after the last reading', async () => {
  await show(MachineDetailScreen, [aMiner('CHART001')]);
  const panel = screen.getByLabelText('Board temperature: 71 °C to 73 °C. Limit 85 °C');
  fireEvent(panel, 'layout', { nativeEvent: { layout: { width: 240 } } });
  const finger = () => screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers;
  act(() => finger().onUpdate({ x: 200 }));
  expect(panel).toHaveTextContent(/^Board temperature73 °C/);
  act(() => finger().onUpdate({ x: 150 }));
  expect(panel).toHaveTextContent(/^Board temperature–/);
  act(() => finger().onUpdate({ x: 235 }));
  expect(panel).toHaveTextContent(/^Board temperature–/);
  act(() => finger().onFinalize());
  expect(panel).toHaveTextContent(/71 °C to 73 °C/);
});

test('a dead board and a standing fan keep their numbers, and a small hashrate has its own prefix', async () => {
  const boards = [
    { number: 6, hashrateThs: 0, tempC: null, chipTempC: null },
    { number: 7, hashrateThs: 0.000126, tempC: 61, chipTempC: null },
  ];
  await show(MachineDetailScreen, [aMiner('BOARDS01', { boards, fanRpm: [0, 4800] })]);
  expect(screen.root).toHaveTextContent(/Board 60 TH\/s–Not hashingBoard 7126 MH\/s61 °C/);
  expect(screen.root).toHaveTextContent(/Fan 10 RPMStoppedFan 24,800 RPM/);
});

test('a row tells an open warning and the temperature that matters, and both groups can be filtered', async () => {
  await show(DashboardScreen, [
    aMiner('RACK1', { hashrateThs: 68.6 }, { openAlerts: ['lowHashrate'] }),
    aMiner('RACK2', { tempsC: [60], chipTempsC: [74], chipLimitC: 72 }, { status: 'faulty' }),
    aMiner('RACK3', {}, { hold: { reason: 'repair', until: null } }),
  ]);
  const row = (name = /RACK/) => screen.getByRole('button', { name });
  expect(row(/RACK2/)).toHaveTextContent(/TH\/s · 74 °C/);
  expect(screen.queryByLabelText('Sort by')).toBeNull();
  fireEvent.press(screen.getByLabelText('Warning 1'));
  await settle();
  expect(row()).toHaveTextContent(/RACK1.*Low hashrate: 66% of expected/);
  fireEvent.press(screen.getByLabelText('Held 1'));
  await settle();
  expect(row()).toHaveTextContent(/RACK3/);
});
