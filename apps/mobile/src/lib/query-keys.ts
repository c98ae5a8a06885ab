import type { AlertView } from '@rigdeck/contract';

/** A shorter key is the prefix of the longer ones in its group, so it invalidates them too. */
export const queryKeys = {
  serverInfo: ['serverInfo'],
  account: ['account'],
  activity: ['activity'],
  sessions: ['sessions'],
  fleet: ['fleet'],
  machine: (machineId: string) => ['machine', machineId],
  history: (machineId: string) => ['history', 'machine', machineId],
  fleetHistory: ['history', 'fleet'],
  agents: ['agents'],
  allAlerts: ['alerts'],
  alerts: (view: AlertView) => ['alerts', view],
  notifyPermission: ['notifyPermission'],
  pushToken: ['pushToken'],
  backgroundCheck: ['backgroundCheck'],
  alertRules: ['alertRules'],
  commands: (machineId: string) => ['commands', machineId],
  command: (machineId: string, commandId: string) => ['commands', machineId, commandId],
  batches: ['batches'],
  batch: (batchId: string) => ['batches', batchId],
  waveSettings: ['waveSettings'],
  pools: ['pools'],
  allSchedules: ['schedules'],
  schedules: (machineId: string) => ['schedules', machineId],
  warranty: (serial: string) => ['warranty', serial],
} as const;
