import { MINUTE } from '@rigdeck/contract';
import type { Context } from '../platform/context';
import type { Api } from '../platform/http/api';
import { serveAgentSocket } from './agent-socket';
import { tidyClaims } from './claims';
import { forgetStoppedCopies } from './copied-agents';
import { storeDriverNotes } from './remembered';
import { serveAgents } from './routes';

export function installMachines(api: Api, ctx: Context): void {
  serveAgents(api, ctx);
  serveAgentSocket(api.app, ctx);
  storeDriverNotes(ctx);
  ctx.jobs.every(MINUTE / 2, 'copied agents', () => forgetStoppedCopies(ctx));
  ctx.jobs.retention(5 * MINUTE, 'tidy claims', () => tidyClaims(ctx));
}
