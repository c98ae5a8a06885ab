import { expect, test } from '@jest/globals';
import { authApi } from '@rigdeck/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/stores/session';
import { aChallenge, answer, refuse } from '@/testing/fake-server';
import { renderScreen } from '@/testing/render';
import { SignInScreen } from './SignInScreen';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('errors show inline, the form stays filled, and a challenge leads to the code', async () => {
  const { navigations } = renderScreen(SignInScreen);
  press('Sign in');
  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();

  answer(authApi.login, refuse('account_locked', { retryAfterS: 900 }));
  fireEvent.changeText(screen.getByLabelText('Email'), ' Owner@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long passphrase');
  press('Sign in');
  expect(await screen.findByText(/locked for now. Try again in 15 min/)).toBeOnTheScreen();

  const challenge = aChallenge();
  const logins = answer(authApi.login, challenge);
  press('Português');
  press('Entrar');
  await waitFor(() => expect(navigations).toMatchObject([{ name: 'Verify' }]));
  expect(logins[0]).toMatchObject({
    body: { email: 'owner@example.com', password: 'a long passphrase' },
    headers: { 'Accept-Language': 'pt-BR' },
  });
  expect(useSession.getState().pending).toMatchObject({ challenge, reason: 'signIn' });
});
