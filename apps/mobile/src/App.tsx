import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppProviders } from '@/AppProviders';
import { endAbandonedSessions } from '@/lib/abandoned-sessions';
import { fontAssets } from '@/lib/fonts';
import { useLocale } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation-ref';
import { restoreSavedState } from '@/lib/restore';
import { colors } from '@/lib/theme';
import { watchConnectivity } from '@/lib/watch-connectivity';
import { linking } from '@/navigation/linking';
import { RootStack } from '@/navigation/RootStack';
import { SignedInEffects } from '@/navigation/SignedInEffects';
import { useOnline } from '@/stores/connectivity';
import { useSession } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [restored, setRestored] = useState(false);
  const signedIn = useSession((session) => session.phase === 'signedIn');
  const locale = useLocale();
  const online = useOnline();

  useEffect(() => {
    void restoreSavedState().then(() => setRestored(true));
    return watchConnectivity();
  }, []);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  useEffect(() => {
    if (restored && online) void endAbandonedSessions();
  }, [restored, online]);

  if (!restored || !(fontsLoaded || fontError)) return null;
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
        onReady={SplashScreen.hide}
      >
        <RootStack />
        {signedIn && <SignedInEffects />}
      </NavigationContainer>
    </AppProviders>
  );
}
