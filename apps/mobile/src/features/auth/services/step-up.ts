import { authApi } from '@rigdeck/contract';
import { callApi } from '@/lib/api';
import { settleStepUp } from '@/stores/step-up';

/** Once the server accepts the password, the requests that waited for it go on. */
export async function givePassword(body: { password: string }): Promise<void> {
  await callApi(authApi.stepUp, { body });
  settleStepUp(true);
}
