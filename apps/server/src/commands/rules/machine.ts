import {
  OFFLINE_AFTER_MS,
  refusalOf,
  statusOf,
  workerRefusalOf,
  type CommandType,
  type Mode,
  type PoolSlot,
  type Refusal,
  type Report,
} from '@rigdeck/contract';
import { unpackReport } from '../../machines/packed-report';
import type { Abilities } from '../../machines/tables';
import type { Tables } from '../../platform/db/database';
import type { Intent } from './intent';

/** The columns of a machine that its commands keep. The alert rules and the app read them. */
export const effectColumns = [
  'commanded_mode',
  'commanded_mode_at',
  'disturbed_at',
  'applied_pools',
  'applied_at',
  'applying_pools',
  'unconfirmed_pools',
  'active_pool_profile_id',
  'locate_until',
] as const;
export type CommandEffects = Pick<Tables['machines'], (typeof effectColumns)[number]>;

/** What switching needs to know of a machine. */
export interface SwitchedMachine extends CommandEffects {
  id: string;
  user_id: string;
  agent_id: string;
  serial: string;
  abilities: Abilities;
  intent: Intent;
  /** Whether it has an overTemp alert that is not cleared. */
  is_overheated: boolean;
  /** As last reported. One that never reported counts as running. */
  mode: Mode;
  seen_at: Date | null;
  report: string | null;
}

const silentForMs = ({ seen_at }: SwitchedMachine, now: Date): number => +now - +(seen_at ?? 0);

export const isOnline = (machine: SwitchedMachine, now: Date): boolean =>
  silentForMs(machine, now) < OFFLINE_AFTER_MS;

function latestReport({ report, serial, mode, seen_at }: SwitchedMachine): Report | null {
  return report && seen_at
    ? unpackReport(report, { serial, mode, ts: seen_at.toISOString() })
    : null;
}

export const isFaulty = (machine: SwitchedMachine, now: Date, maxTempC: number): boolean =>
  statusOf(latestReport(machine), silentForMs(machine, now), maxTempC) === 'faulty';

/** The watts that hibernating it would shed. Null when it gives none. */
export const sheddableWatts = (machine: SwitchedMachine): number | null =>
  machine.mode === 'running' ? (latestReport(machine)?.powerW ?? null) : 0;

export const refusalBy = (
  { abilities, mode }: SwitchedMachine,
  type: CommandType,
  poolCount = 0,
): Refusal | null => refusalOf({ ...abilities, mode }, type, poolCount);

export const poolRefusalBy = (machine: SwitchedMachine, pools: PoolSlot[]): Refusal | null =>
  refusalBy(machine, 'setPools', pools.length) ?? workerRefusalOf(pools, machine.serial);
