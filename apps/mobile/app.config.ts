import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.RIGDECK_APP_ID || 'app.rigdeck.mobile';

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Rigdeck uses the camera to scan serial numbers and claim codes.',
    NSLocalNetworkUsageDescription: 'Rigdeck connects to your server when it is on this network.',
  },
  'pt-BR': {
    NSCameraUsageDescription:
      'O Rigdeck usa a câmera para ler números de série e códigos de vínculo.',
    NSLocalNetworkUsageDescription:
      'O Rigdeck se conecta ao seu servidor quando ele está nesta rede.',
  },
};

// Expo's template and its libraries ask for these, and the app uses none.
const unusedPermissions = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name: 'Rigdeck',
  slug: 'rigdeck',
  scheme: 'rigdeck',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, 'pt-BR': { ios: permissionTexts['pt-BR'] } },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      ...permissionTexts.en,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Without it, an Android build gets no push token.
    googleServicesFile: process.env.RIGDECK_APP_PUSH_CONFIG || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFD500',
    },
    blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-font',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#9C7800' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 96, backgroundColor: '#FDFBF5' },
    ],
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    // Built with the iOS 27 SDK, an app with no scene manifest stops at launch.
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
    ],
    ['./plugins/with-private-ca', { caFile: process.env.RIGDECK_APP_CA }],
  ],
  // Only the web export sets it: Expo would put it in a phone's asset paths too.
  experiments: { reactCompiler: true, baseUrl: process.env.WEB_BASE_PATH },
};

export default config;
