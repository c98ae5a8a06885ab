import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from './routes';

/** A selection can hold thousands of ids, too many for an address, so that screen has none. */
const UNLINKED = /\/(ApplyPools|Verify)\b.*/;

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['rigdeck://'],
  config: {
    path: Platform.select({ web: 'app' }),
    screens: {
      SignIn: 'sign-in',
      Register: 'register',
      ForgotPassword: 'forgot-password',
      ResetPassword: 'reset-password',
      Tabs: { screens: { Fleet: '', Alerts: 'alerts', Pools: 'pools', Account: 'account' } },
      MachineDetail: 'machines/:machineId',
      CommandHistory: 'machines/:machineId/commands',
      Schedules: 'machines/:machineId/schedules',
      BatchProgress: 'batches/:batchId',
      AddMachine: 'add-machine',
      ReplaceRelay: 'replace-relay',
      AlertSettings: 'alerts/settings',
      Warranty: 'warranty',
      Sessions: 'account/sessions',
      Activity: 'account/activity',
    },
  },
  getPathFromState: (state, config) => getPathFromState(state, config).replace(UNLINKED, '/'),
};
