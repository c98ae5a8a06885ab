import { MINUTE } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { serveChangePassword } from './change-password';
import { dropLapsedCredentials } from './cleanup';
import { serveLogin } from './login';
import { serveNotMe } from './not-me';
import { serveNotMePage } from './not-me-page';
import { serveRefresh } from './refresh';
import { serveRegister } from './register';
import { serveResendCode } from './resend-code';
import { serveResetPassword } from './reset-password';
import { serveSessions } from './session-routes';
import { serveStepUp } from './step-up';
import { serveVerifyCode } from './verify-code';

export function installAuth(api: Api, ctx: Context): void {
  serveRegister(api, ctx);
  serveLogin(api, ctx);
  serveVerifyCode(api, ctx);
  serveResendCode(api, ctx);
  serveNotMe(api, ctx);
  serveNotMePage(api.app);
  serveRefresh(api, ctx);
  serveResetPassword(api, ctx);
  serveChangePassword(api, ctx);
  serveStepUp(api, ctx);
  serveSessions(api, ctx);
  ctx.jobs.every(10 * MINUTE, 'lapsed credentials', () => dropLapsedCredentials(ctx));
}
