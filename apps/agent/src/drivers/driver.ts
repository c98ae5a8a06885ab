import type {
  CommandError,
  Limitation,
  Mode,
  PoolSlot,
  Report,
  ReportedPool,
} from '@rigdeck/contract';

/** Where a miner is and how to log in. Without a login, the family's factory one is used. */
export interface MinerAddress {
  host: string;
  ports: { http: number; cgminer: number; whatsminer: number };
  username?: string;
  password?: string;
}

export const usualPorts: MinerAddress['ports'] = { http: 80, cgminer: 4028, whatsminer: 4433 };

export type MinerFailure = Extract<
  CommandError,
  | 'unreachable'
  | 'wrong_password'
  | 'write_api_off'
  | 'not_ready'
  | 'pool_field_rejected'
  | 'refused'
>;

/** Carries a code and never the miner's reply, since some replies echo a pool password. */
export class MinerError extends Error {
  constructor(readonly code: MinerFailure | 'unknown_firmware' | 'web_server_down') {
    super(code);
  }
}

export const isRefusal = (error: unknown): boolean =>
  error instanceof MinerError && error.code === 'refused';

/** As the firmware gives it. The serial may be a placeholder, and the MAC all zeros. */
export interface Identity {
  model: string | null;
  serial: string | null;
  mac: string | null;
}

export type Reading = Omit<Report, 'serial' | 'ts'>;

/** What a driver must remember about a machine across restarts, such as its power profile. */
export interface MachineNotes {
  get(key: string): string | undefined;
  /** Resolves once it is on disk. */
  set(key: string, value: string): Promise<void>;
}

export interface WriteContext {
  notes: MachineNotes;
  /** 0 at first. A repeat lets a driver try the other spelling that some builds want. */
  attempt: number;
  /** Aborts when it is too late to begin. Check it after any read, just before the write. */
  startBy: AbortSignal;
}

/**
 * `silent`: the write left and no reply came, so only reading back can tell what happened.
 * A write that certainly changed nothing throws a MinerError instead.
 */
export type WriteOutcome = 'accepted' | 'silent';

/** A control is present only when this model and firmware can do it, and undo it. */
export interface Controls {
  mode?: {
    write(mode: Mode, context: WriteContext): Promise<WriteOutcome>;
    /**
     * Whether one that reads as running must still be woken: it accepted sleep, or never started.
     * Undefined while it boots, when it may yet come up idle.
     */
    isSleepPending?(): Promise<boolean | undefined>;
    /** Waking is a reboot, and so is never repeated. */
    wakesByReboot: boolean;
  };
  light?: {
    write(on: boolean, context: WriteContext): Promise<WriteOutcome>;
    /** Absent when the firmware cannot tell. */
    read?(): Promise<boolean>;
    /** Set when the write is a toggle whose light goes out by itself after this long. */
    lapsesAfterS?: number;
  };
  restart?: {
    write(context: WriteContext): Promise<WriteOutcome>;
    keepsSleep: boolean;
  };
  pools?: {
    slots: number;
    /** Leaves no earlier pool in a spare slot: it is emptied, or holds a copy of the last. */
    write(pools: PoolSlot[], context: WriteContext): Promise<WriteOutcome>;
    /** The slots that are not empty, in priority order, with schemes. */
    read(): Promise<ReportedPool[]>;
    /** The caller reboots it through `restart`, once. */
    needsReboot: boolean;
    keepsSleep: boolean;
  };
}

export type ModeControl = NonNullable<Controls['mode']>;

/** A recognised miner at one address. Every call asks the machine, and ends in bounded time. */
export interface Miner {
  /** The family, such as `antminer` or `whatsminer-v3`. */
  firmware: string;
  controls: Controls;
  /** Why it has fewer controls than its model could. */
  limitation?: Limitation;
  identify(): Promise<Identity>;
  /** Without `notes`, it knows nothing of earlier writes to this machine. */
  read(notes?: MachineNotes): Promise<Reading>;
}
