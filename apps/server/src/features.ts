import { installMachines } from './machines/routes';
import type { Context } from './platform/context';
import type { Api } from './platform/http/api';

/** Each one adds its routes, jobs and event handlers. */
export const features: ((api: Api, ctx: Context) => void)[] = [
  installMachines,
  // One line for each feature.
];
