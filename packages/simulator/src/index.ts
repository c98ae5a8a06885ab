export type * from './miners/simulated-miner';
export { minersCsv } from './miners/miners-csv';
export { replayRecording, serveReplies, type Replies } from './miners/replay';
export { startSimulatedMiner } from './miners/start';
export * from './fake-agent';
