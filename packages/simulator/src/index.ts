export type * from './miners/simulated-miner';
