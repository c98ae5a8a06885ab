import type { Mode, PoolSlot } from '@rigdeck/contract';

export type SimulatedFamily =
  | 'antminer'
  | 'antminer-17'
  | 'whatsminer-v2'
  | 'whatsminer-v3'
  | 'avalon-a'
  | 'avalon-q'
  | 'avalon-nano'
  | 'bitaxe'
  | 'nerdqaxe'
  | 'luxos'
  | 'braiins'
  | 'vnish';

/** The machine behind the protocol. Change any of it at any time. */
export interface MinerState {
  /** Null on families that have none. */
  serial: string | null;
  mac: string;
  mode: Mode;
  /** What it hashes and draws while running. */
  hashrateThs: number;
  expectedHashrateThs: number;
  powerW: number;
  boardTempC: number;
  chipTempC: number;
  /** In the family's own terms. */
  errorCodes: string[];
  lowPower: boolean;
  /** It is idle although nobody put it to sleep, as some are after power-on. */
  notStarted: boolean;
  /** The firmware's other settings, under its own names. */
  settings: Record<string, unknown>;
  light: boolean;
  pools: PoolSlot[];
  /** The index of the pool in use. Above 0, it has fallen back to a backup. */
  activeSlot: number;
  /** Epoch milliseconds, from which uptime counts. */
  bootedAt: number;
  password: string;
}

export interface MinerFaults {
  /** Takes connections and never answers. */
  dead?: boolean;
  replyDelayMs?: number;
  /** Answers OK to a write and does nothing. */
  ignoresWrites?: boolean;
  /** Carries a write out and drops the connection with no reply. */
  silentWrites?: boolean;
  /** Goes on hashing with sleep in its configuration. */
  hashesAsleep?: boolean;
  /** It lists no pools, and an Avalon says that it is starting. */
  booting?: boolean;
  /** Repeats one hashrate and gets no share accepted. */
  frozen?: boolean;
  /** The pool rejects every share. */
  rejectsShares?: boolean;
  writeApiOff?: boolean;
  /** An Antminer build that refuses numbers and booleans, and wants them as text. */
  wantsText?: boolean;
  /** Hangs up on every request to this port. */
  downPort?: keyof SimulatedMiner['ports'];
  /** These three are indexes, from 0. `failedSensor` is a board's. */
  deadBoard?: number;
  stoppedFan?: number;
  failedSensor?: number;
}

export interface SimulatedMinerOptions {
  family: SimulatedFamily;
  /** A loopback address. By default 127.0.0.1. */
  host?: string;
  /** By default free ones. */
  ports?: Partial<SimulatedMiner['ports']>;
  state?: Partial<MinerState>;
  faults?: MinerFaults;
  /** How long a reboot keeps it from answering. */
  rebootMs?: number;
}

export interface SimulatedMiner {
  host: string;
  /** A port that the family does not serve refuses connections. */
  ports: { http: number; cgminer: number; whatsminer: number };
  state: MinerState;
  faults: MinerFaults;
  /** Every write that reached it, in order, whether or not it acted. */
  writes: { kind: 'sleep' | 'wake' | 'light' | 'reboot' | 'pools'; at: number }[];
  /** A power cut: it reboots with no write behind it, and comes back running even if it slept. */
  powerCycle(): void;
  stop(): Promise<void>;
}
