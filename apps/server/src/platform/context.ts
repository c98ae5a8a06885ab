import type { Logger } from 'pino';
import type { AgentLinks } from './agent-links';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/database';
import type { Events } from './events';
import type { Geo } from './geo';
import type { Jobs } from './jobs';
import type { Keys } from './keys';

/** What a feature may use. It is passed in, and nothing is global. */
export interface Context {
  config: Config;
  db: Db;
  /** See `Database`. */
  urgentDb: Db;
  clock: Clock;
  log: Logger;
  keys: Keys;
  events: Events;
  jobs: Jobs;
  agents: AgentLinks;
  geo: Geo;
}
