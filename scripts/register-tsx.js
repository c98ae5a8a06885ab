// Lets Node run the TypeScript source. Unlike `--import tsx`, it also works in worker threads.
import { register } from 'tsx/esm/api';

register();
