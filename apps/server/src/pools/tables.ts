import type { PoolProfile } from '@rigdeck/contract';
import type { Generated } from 'kysely';

declare module '../platform/db/database' {
  interface Tables {
    pool_profiles: {
      id: string;
      seq: Generated<string>;
      user_id: string;
      label: string;
      /** What the API shows. */
      pools: PoolProfile['pools'];
      /** What is applied: the same pools with their passwords. */
      sealed_pools: string;
    };
  }
}
