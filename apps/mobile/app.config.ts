import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.rigdeck.mobile';

const config: ExpoConfig = {
  name: 'Rigdeck',
  slug: 'rigdeck',
  scheme: 'rigdeck',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-font',
    'expo-secure-store',
    'expo-splash-screen',
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
  ],
  experiments: { reactCompiler: true, baseUrl: '/app' },
};

export default config;
