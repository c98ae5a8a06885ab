import { z } from 'zod';
import type { Endpoint } from './endpoint';

/** The server hands out the agent's npm package under this name, at its root. */
export const AGENT_PACKAGE_FILE = 'rigdeck-agent.tgz';

export const serverInfoSchema = z.object({
  publicUrl: z.string(),
  /** `spool`: no mail leaves the server, and its host reads the codes. */
  mail: z.enum(['smtp', 'spool']),
  /** `local`: nothing can reach a closed app. */
  push: z.enum(['local', 'webhook']),
  registration: z.enum(['open', 'closed']),
  /** True while the certificate comes from the server's own CA, which an agent must be given. */
  privateCa: z.boolean(),
  /** That CA's certificate, as PEM. */
  caCertificate: z.string().optional(),
  /** Where the web app sends crash reports. A DSN is public by design. */
  crashReportDsn: z.string().optional(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const serverApi = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when the server can serve.',
    access: 'public',
    replies: { 200: z.object({ status: z.literal('ok') }) },
  },
  info: {
    method: 'GET',
    path: '/server-info',
    summary: 'Say how this server delivers mail and pushes.',
    access: 'public',
    replies: { 200: serverInfoSchema },
  },
} as const satisfies Record<string, Endpoint>;
