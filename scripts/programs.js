// Finds the programs that the tests need and npm does not bring.
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

/** Where `npm test` puts the programs that it does not install for the whole computer. */
export const programsFolder = join(homedir(), '.cache', 'rigdeck-test-programs');

/** @param {string} name */
export function findOnPath(name) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return folders.map((folder) => join(folder, name)).find(existsSync);
}

/** @param {'ntfy' | 'oathtool' | 'prometheus' | 'promtool'} name */
export function findProgram(name) {
  const unpacked = ['usr', name].map((prefix) => join(programsFolder, prefix, 'bin', name));
  return findOnPath(name) ?? unpacked.find(existsSync);
}

export function findPostgresBin() {
  const onPath = findOnPath('initdb');
  if (onPath) return dirname(realpathSync(onPath));
  // Debian and Ubuntu keep the server's programs off the PATH.
  const debian = '/usr/lib/postgresql';
  return (existsSync(debian) ? readdirSync(debian) : [])
    .map((version) => join(debian, version, 'bin'))
    .findLast((bin) => existsSync(join(bin, 'initdb')));
}

export function findChromium() {
  const onMac = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath);
  return [process.env.CHROMIUM_PATH, ...onPath, onMac].find((path) => path && existsSync(path));
}
