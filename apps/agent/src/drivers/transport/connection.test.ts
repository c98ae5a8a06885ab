import { expect, it } from 'vitest';
import { answering } from '../testing/miners';
import { cgminerClient } from './cgminer';

it('gets its reply after the process has stood still for longer than the timeout', async () => {
  const timeoutMs = 3000;
  const ask = cgminerClient(await answering({ 'tcp version': { VERSION: [] } }));
  const reply = ask({ command: 'version' }, { timeoutMs });
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, timeoutMs + 100);
  expect(await reply).toEqual({ VERSION: [] });
});
