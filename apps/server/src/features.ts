import { installAccount } from './account/install';
import { installAlerts } from './alerts/install';
import { installAuth } from './auth/install';
import { installCommands } from './commands/install';
import { installDelivery } from './delivery/install';
import { serveMachines } from './fleet/routes';
import { installLive } from './live/install';
import { installMachines } from './machines/install';
import { serveMetrics } from './metrics/routes';
import type { Context } from './platform/context';
import type { Api } from './platform/http/api';
import { installPools } from './pools/routes';
import { installTelemetry } from './telemetry/install';
import { installWarranty } from './warranty/install';
import { installSchedules } from './schedules/install';

/** A feature's `install.ts` adds its routes, jobs and listeners. One with routes alone needs none. */
export const features: ((api: Api, ctx: Context) => void)[] = [
  installAuth,
  installAccount,
  installMachines,
  serveMachines,
  installCommands,
  installPools,
  installSchedules,
  installWarranty,
  installTelemetry,
  installAlerts,
  installDelivery,
  serveMetrics,
  installLive,
];
