export type * from './miners/simulated-miner';
export { replayRecording, serveReplies, type Replies } from './miners/replay';
export { startSimulatedMiner } from './miners/start';
export * from './fake-agent';
