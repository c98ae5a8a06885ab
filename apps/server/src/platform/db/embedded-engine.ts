import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { SqlResult } from './database';
import type { Storage, WorkerMessage, WorkerRequest } from './embedded-worker';

// The worker is a .ts file beside this one in the source, and a .js file in the build.
const workerUrl = new URL(`./embedded-worker${extname(import.meta.url)}`, import.meta.url);

interface Awaited {
  resolve(result: SqlResult): void;
  reject(error: Error): void;
}

/** One life of the worker thread. It takes one query at a time. */
export class EmbeddedEngine {
  private readonly worker: Worker;
  private awaited?: Awaited;
  private death?: Error;

  constructor(storage: Storage, onNotification: (payload: string) => void) {
    this.worker = new Worker(workerUrl, { workerData: storage });
    this.worker.on('message', (message: WorkerMessage) => {
      if ('notification' in message) onNotification(message.notification);
      else if ('result' in message) this.awaited?.resolve(message.result);
      else this.awaited?.reject(Object.assign(new Error(), message.failure));
    });
    this.worker.on('error', (error: Error) => (this.death = error));
    this.worker.on('exit', () => {
      this.death ??= new Error('the embedded database stopped');
      this.awaited?.reject(this.death);
    });
  }

  get hasStopped(): boolean {
    return this.worker.threadId === -1;
  }

  query(text: string, values: unknown[]): Promise<SqlResult> {
    if (this.death) return Promise.reject(this.death);
    return new Promise((resolve, reject) => {
      this.awaited = { resolve, reject };
      this.worker.postMessage({ text, values } satisfies WorkerRequest);
    });
  }

  async close(): Promise<void> {
    if (this.hasStopped) return;
    this.worker.postMessage('close' satisfies WorkerRequest);
    await once(this.worker, 'exit');
  }
}
