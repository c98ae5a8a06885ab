import type { Generated } from 'kysely';

declare module './db/database' {
  interface Tables {
    server_values: { name: string; value: string };
    throttles: { key: string; hits: number; resets_at: Date };
    outbox: {
      id: Generated<string>;
      kind: string;
      queue: Generated<string>;
      user_id: string | null;
      sealed: string;
      attempts: Generated<number>;
      due_at: Date;
      expires_at: Date;
    };
  }
}
