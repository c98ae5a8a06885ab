import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ActivityScreen } from '@/features/account/screens/ActivityScreen';
import { ApiTokensScreen } from '@/features/account/screens/ApiTokensScreen';
import { AuthenticatorScreen } from '@/features/account/screens/AuthenticatorScreen';
import { ReviewScreen } from '@/features/account/screens/ReviewScreen';
import { SessionListScreen } from '@/features/account/screens/SessionListScreen';
import { AlertSettingsScreen } from '@/features/alerts/screens/AlertSettingsScreen';
import { RegisterScreen } from '@/features/auth/screens/RegisterScreen';
import { RequestResetScreen } from '@/features/auth/screens/RequestResetScreen';
import { ResetPasswordScreen } from '@/features/auth/screens/ResetPasswordScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { VerifyScreen } from '@/features/auth/screens/VerifyScreen';
import { AddMachineScreen } from '@/features/binding/screens/AddMachineScreen';
import { ReplaceAgentScreen } from '@/features/binding/screens/ReplaceAgentScreen';
import { BatchListScreen } from '@/features/commands/screens/BatchListScreen';
import { BatchProgressScreen } from '@/features/commands/screens/BatchProgressScreen';
import { CommandHistoryScreen } from '@/features/commands/screens/CommandHistoryScreen';
import { MachineDetailScreen } from '@/features/fleet/screens/MachineDetailScreen';
import { ApplyPoolsScreen } from '@/features/pools/screens/ApplyPoolsScreen';
import { SchedulesScreen } from '@/features/schedules/screens/SchedulesScreen';
import { WarrantyScreen } from '@/features/warranty/screens/WarrantyScreen';
import type { StackRoutes } from '@/lib/routes';
import { useSession } from '@/stores/session';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Which screens exist follows from the session, so no screen navigates after signing in or out. */
export function RootStack(): ReactElement {
  const phase = useSession((session) => session.phase);
  const awaitsCode = useSession((session) => session.pending !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* First, so that the app starts on it. */}
      {awaitsCode && <Stack.Screen name="Verify" component={VerifyScreen} />}
      {phase === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
          <Stack.Screen name="CommandHistory" component={CommandHistoryScreen} />
          <Stack.Screen name="Schedules" component={SchedulesScreen} />
          <Stack.Screen name="AllSchedules" component={SchedulesScreen} />
          <Stack.Screen name="Batches" component={BatchListScreen} />
          <Stack.Screen name="BatchProgress" component={BatchProgressScreen} />
          <Stack.Screen name="ApplyPools" component={ApplyPoolsScreen} />
          <Stack.Screen name="AddMachine" component={AddMachineScreen} />
          <Stack.Screen name="ReplaceAgent" component={ReplaceAgentScreen} />
          <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
          <Stack.Screen name="Warranty" component={WarrantyScreen} />
          <Stack.Screen name="Sessions" component={SessionListScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen name="ApiTokens" component={ApiTokensScreen} />
          <Stack.Screen name="Authenticator" component={AuthenticatorScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
        </>
      )}
      {phase === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
          <Stack.Screen name="ForgotPassword" component={RequestResetScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
