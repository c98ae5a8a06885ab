import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request, type RequestOptions } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

/** Asks for the local page, trusting the certificate in its data folder. */
export async function readPage(url: string, dataDir: string, options: RequestOptions = {}) {
  const ca = readFileSync(join(dataDir, 'page.pem'));
  const asking = request(url, { ca, servername: 'localhost', agent: false, ...options }).end();
  const [response] = await once(asking, 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}
