import { defineConfig } from 'tsdown';
import { licenceNotices } from '../../scripts/licence-notices.ts';

// One file with every library inside, so that a relay needs Node and nothing else.
export default defineConfig({
  entry: { 'rigdeck-agent': 'src/cli/main.ts' },
  platform: 'node',
  target: 'node20.19',
  fixedExtension: false,
  dts: false,
  plugins: [licenceNotices('rigdeck-agent-licences.txt')],
  deps: { onlyBundle: false },
  // Keeps ws from looking for its optional native add-ons.
  env: { WS_NO_BUFFER_UTIL: '1', WS_NO_UTF_8_VALIDATE: '1' },
  outputOptions: { codeSplitting: false },
});
