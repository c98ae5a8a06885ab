import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { AlertsScreen } from '@/features/alerts/screens/AlertsScreen';
import { DashboardScreen } from '@/features/fleet/screens/DashboardScreen';
import { PoolsScreen } from '@/features/pools/screens/PoolsScreen';
import type { TabRoutes } from '@/lib/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Fleet" component={DashboardScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Pools" component={PoolsScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
