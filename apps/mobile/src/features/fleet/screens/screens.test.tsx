import { expect, test } from '@jest/globals';
import { alertApi, defaultAlertRules } from '@rigdeck/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { upsertMachines, useFleet } from '@/stores/fleet';
import { useSelection } from '@/stores/selection';
import { answer, signInAsOwner } from '@/testing/fake-server';
import { renderScreen } from '@/testing/render';
import { aMiner, aPicture } from '../testing/machines';
import { DashboardScreen } from './DashboardScreen';
import { MachineDetailScreen } from './MachineDetailScreen';

async function show(Screen, machines) {
  await signInAsOwner();
  answer(alertApi.readRules, defaultAlertRules);
  useFleet.setState({ ...aPicture(machines), confirmed: true });
  renderScreen(Screen, { machineId: machines[0].id });
}

test('moves no row under a finger, and shortens a huge total', async () => {
  const machines = [aMiner('RACK10', { hashrateThs: 1_234_567 }), aMiner('RACK2')];
  await show(DashboardScreen, machines);
  const topRow = () => screen.getAllByRole('button', { name: /RACK/ })[0];
  expect(await screen.findByText('1.23')).toBeOnTheScreen();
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
