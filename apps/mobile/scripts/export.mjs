// Usage: export.mjs web|native [--output-dir DIR]
import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import process from 'node:process';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const platformFlags = {
  web: ['--platform', 'web'],
  native: ['--platform', 'ios', '--platform', 'android', '--no-bytecode'],
};
// Served beside the app, so that the browser fetches nothing from a CDN.
const wasmModules = [
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'zxing-wasm/reader/zxing_reader.wasm',
];

const { resolve } = createRequire(import.meta.url);
const appDir = path.dirname(path.dirname(fileURLToPath(import.meta.url)));
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'output-dir': { type: 'string' } },
});
const [target] = positionals;
// npm runs a workspace's script in that workspace; INIT_CWD is where the command was typed.
const outputDir = values['output-dir']
  ? path.resolve(process.env.INIT_CWD ?? '.', values['output-dir'])
  : path.join(appDir, 'dist', target);

const { status } = spawnSync(
  process.execPath,
  [resolve('expo/bin/cli'), 'export', ...platformFlags[target], '--output-dir', outputDir],
  {
    cwd: appDir,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(target === 'web' && { WEB_BASE_PATH: '/app' }),
    },
  },
);
if (status !== 0) process.exit(status ?? 1);

if (target === 'web') {
  for (const wasm of wasmModules) {
    copyFileSync(resolve(wasm), path.join(outputDir, path.basename(wasm)));
  }
}
