import { authApi, type EndpointRequest } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { carryEmail, useSession } from '@/stores/session';

export type NewPasswordWithCode = EndpointRequest<typeof authApi.resetPassword>['body'];

export async function mailResetCode(email: string): Promise<void> {
  await callApi(authApi.forgotPassword, { body: { email } });
  carryEmail(email);
}

export async function redeemResetCode(body: NewPasswordWithCode): Promise<void> {
  await callApi(authApi.resetPassword, { body });
  useSession.setState({ notice: 'passwordReset', typedEmail: body.email });
}
