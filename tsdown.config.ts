import { defineConfig } from 'tsdown';
import { licenceNotices } from './scripts/licence-notices.ts';

// Everything goes inside but the package's `dependencies`, which carry binaries and data files.
export default defineConfig({
  entry: {
    rigdeck: 'apps/server/src/cli/main.ts',
    'create-embedded': 'apps/server/src/platform/db/create-embedded.ts',
    'embedded-worker': 'apps/server/src/platform/db/embedded-worker.ts',
  },
  platform: 'node',
  target: 'node20.19',
  fixedExtension: false,
  dts: false,
  shims: true,
  plugins: [licenceNotices('rigdeck-licences.txt')],
  // The web build and the agent lie in the same folder.
  clean: ['dist/*.js'],
  deps: { onlyBundle: false, neverBundle: ['pg-native'] },
  env: { WS_NO_BUFFER_UTIL: '1', WS_NO_UTF_8_VALIDATE: '1' },
});
