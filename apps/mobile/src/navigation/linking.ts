import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackRoutes } from '@/lib/routes';

// These show the home address: a selection holds too many ids for one, and a challenge is a
// secret. Home keeps the closing slash under which the server serves it.
const AT_HOME = /^\/app(\/(ApplyPools|Verify)\b.*)?$/;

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
      AllSchedules: 'schedules',
      Batches: 'batches',
      BatchProgress: 'batches/:batchId',
      AddMachine: 'add-machine',
      ReplaceAgent: 'replace-relay',
      AlertSettings: 'alerts/settings',
      Warranty: 'warranty',
      Sessions: 'account/sessions',
      Activity: 'account/activity',
      Authenticator: 'account/authenticator',
      ApiTokens: 'account/tokens',
      Review: 'account/review',
    },
  },
  getPathFromState: (state, config) => getPathFromState(state, config).replace(AT_HOME, '/app/'),
};
