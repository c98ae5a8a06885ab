import { expect, jest, test } from '@jest/globals';
import { authApi } from '@rigdeck/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { callApi } from '@/lib/api';
import { ConfirmSheet } from '@/shared/components';
import { answer, refuse, signInAsOwner } from '@/testing/fake-server';
import { renderScreen } from '@/testing/render';

test('the password is asked above an open sheet, and then the request goes on', async () => {
  await signInAsOwner();
  let given = false;
  const attempts = answer(authApi.logoutAll, () =>
    given ? undefined : refuse('step_up_required'),
  );
  answer(authApi.stepUp, ({ body }) => {
    given = body.password === 'right';
    return given ? undefined : refuse('wrong_password');
  });
  const onClose = jest.fn();
  renderScreen(() => (
    <ConfirmSheet
      title="End all?"
      confirmLabel="End"
      onConfirm={() => callApi(authApi.logoutAll)}
      onClose={onClose}
    />
  ));

  fireEvent.press(screen.getByRole('button', { name: 'End' }));
  fireEvent.changeText(await screen.findByLabelText('Password'), 'wrong');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Password'), 'right');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(attempts).toHaveLength(2);
  expect(screen.queryByLabelText('Password')).toBeNull();
});
