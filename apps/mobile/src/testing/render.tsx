import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { AppProviders } from '@/AppProviders';

const Stack = createNativeStackNavigator();

/** Draws one screen inside the app's providers. Where it tries to go lands in `navigations`. */
export function renderScreen(Screen, params?: object) {
  const navigations = [];
  const view = render(
    <AppProviders>
      <NavigationContainer onUnhandledAction={({ payload }) => navigations.push(payload)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="UnderTest" component={Screen} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...view, navigations };
}
