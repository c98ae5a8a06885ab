import { installAccount } from './account/routes';
import { installAlerts } from './alerts/routes';
import { installAuth } from './auth/routes';
import { installCommands } from './commands/routes';
import { installLive } from './live/routes';
import { installMachines } from './machines/routes';
import type { Context } from './platform/context';
import type { Api } from './platform/http/api';
import { installPools } from './pools/routes';
import { installTelemetry } from './telemetry/routes';
import { installSchedules } from './schedules/routes';
import { installWarranty } from './warranty/routes';

/** Each one adds its routes, jobs and event handlers. */
export const features: ((api: Api, ctx: Context) => void)[] = [
  installAuth,
  installAccount,
  installMachines,
  installCommands,
  installPools,
  installSchedules,
  installWarranty,
  installTelemetry,
  installAlerts,
  installLive,
];
