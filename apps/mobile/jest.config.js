const untranspiled =
  'react-native|@react-native|@react-navigation|expo|@expo|@sentry|@shopify|standard-navigation|victory-native|d3-|internmap|p-limit|yocto-queue';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src'],
  // The same compiler as in the shipped bundle, so that tests notice stale memoised values.
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['<rootDir>/src/testing/native-mocks.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/each-test.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
