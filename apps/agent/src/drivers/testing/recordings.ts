import { existsSync, readdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

export const recordingsFolder = fileURLToPath(
  new URL('../../../../../../shared/miners/captures', import.meta.url),
);

/** The recorded miners beside the checkout, if there are any. */
export const recordings = (
  existsSync(recordingsFolder)
    ? readdirSync(recordingsFolder, { recursive: true, encoding: 'utf8' })
    : []
)
  .filter((path) => path.endsWith('expected.json') && !path.includes('graphql'))
  .map(dirname);
