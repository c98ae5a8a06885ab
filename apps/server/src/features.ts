import { installAccount } from './account/routes';
import { installAuth } from './auth/routes';
import { installMachines } from './machines/routes';
import type { Context } from './platform/context';
import type { Api } from './platform/http/api';
import { installWarranty } from './warranty/routes';

/** Each one adds its routes, jobs and event handlers. */
export const features: ((api: Api, ctx: Context) => void)[] = [
  installAuth,
  installAccount,
  installMachines,
  installWarranty,
  // One line for each feature.
];
