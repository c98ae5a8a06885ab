import { expect, test } from '@jest/globals';
import { warrantyApi } from '@rigdeck/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { forgetSession } from '@/lib/session';
import { answer, NO_REPLY, refuse, signInAsOwner } from '@/testing/fake-server';
import { renderScreen } from '@/testing/render';
import { lookUpWarranty } from '../services/look-up';
import { WarrantyScreen } from './WarrantyScreen';

const serial = 'SMTTD4X2021A0017';
const record = {
  serial,
  model: 'Antminer S19',
  shipDate: '2021-03-01',
  warrantyEnd: '2022-03-01',
  status: 'active',
  fetchedAt: '2022-02-10T12:00:00.000Z',
  stale: false,
};

test('a source that is down gives "try later", or the cached result with its date', async () => {
  await signInAsOwner();
  answer(warrantyApi.lookUp, refuse('unavailable'));
  renderScreen(WarrantyScreen, { serial });
  expect(await screen.findByText('Unavailable, try later')).toBeOnTheScreen();

  answer(warrantyApi.lookUp, { ...record, stale: true });
  fireEvent.press(screen.getByRole('button', { name: 'Look up' }));
  expect(await screen.findByText(/result from Feb 1\d, 2022/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Serial number'), 'ANOTHER0001');
  expect(screen.queryByText('Antminer S19')).toBeNull();
});

test("the phone's copy knows that its warranty has ended since, and goes at sign-out", async () => {
  await signInAsOwner();
  answer(warrantyApi.lookUp, record);
  await lookUpWarranty(serial);
  answer(warrantyApi.lookUp, NO_REPLY);
  expect(await lookUpWarranty(serial)).toEqual({ ...record, status: 'expired', stale: true });

  await forgetSession();
  await signInAsOwner();
  await expect(lookUpWarranty(serial)).rejects.toMatchObject({ code: 'network' });
});
