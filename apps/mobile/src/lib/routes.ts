import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AlertView } from '@rigdeck/contract';

export type TabRoutes = {
  Fleet: undefined;
  Alerts: { show?: AlertView } | undefined;
  Pools: undefined;
  Account: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Register: undefined;
  /** Its challenge is the session store's `pending`. */
  Verify: undefined;
  ForgotPassword: undefined;
  ResetPassword: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MachineDetail: { machineId: string };
  CommandHistory: { machineId: string };
  Schedules: { machineId: string };
  AllSchedules: undefined;
  Batches: undefined;
  BatchProgress: { batchId: string };
  ApplyPools: { machineIds: string[] };
  AddMachine: undefined;
  ReplaceAgent: undefined;
  AlertSettings: undefined;
  Warranty: { serial?: string } | undefined;
  Sessions: undefined;
  Activity: undefined;
  Authenticator: undefined;
  ApiTokens: undefined;
  Review: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

// Types every `useNavigation()`, the way React Navigation asks for.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
