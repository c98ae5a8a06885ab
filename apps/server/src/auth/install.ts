import { MINUTE } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { serveApiTokens } from './api-tokens/routes';
import { serveAuthenticator } from './authenticator/routes';
import { serveChangePassword } from './recovery/change-password';
import { dropExpiredCredentials } from './cleanup';
import { serveLogin } from './sign-in/login';
import { serveNotMe } from './recovery/not-me';
import { serveNotMePage } from './recovery/not-me-page';
import { serveRefresh } from './sessions/refresh';
import { serveRegister } from './sign-in/register';
import { serveResendCode } from './sign-in/resend-code';
import { serveResetPassword } from './recovery/reset-password';
import { serveSessions } from './sessions/routes';
import { serveStepUp } from './passwords/step-up';
import { serveVerifyCode } from './sign-in/verify-code';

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
  serveAuthenticator(api, ctx);
  serveApiTokens(api, ctx);
  ctx.jobs.retention(10 * MINUTE, 'expired credentials', () => dropExpiredCredentials(ctx));
}
