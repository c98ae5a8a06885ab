import { randomUUID } from 'node:crypto';
import { commandTypeSchema } from '@rigdeck/contract';

export function aRig({ powerW = 3250, ...changes } = {}) {
  return {
    id: randomUUID(),
    name: 'Rack 1',
    status: 'online',
    mode: 'running',
    locateUntil: null,
    ratedPowerW: null,
    capabilities: commandTypeSchema.options,
    whileHibernating: [],
    poolSlots: 3,
    limitation: null,
    latest: { powerW, mode: changes.mode ?? 'running', hashrateThs: 100 },
    ...changes,
  };
}

export function aCommand(changes = {}) {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    machineId: randomUUID(),
    type: 'setMode',
    payload: { mode: 'hibernating' },
    state: 'queued',
    waitingFor: null,
    error: null,
    source: 'user',
    requestedBy: 'Test phone',
    batchId: null,
    createdAt: now,
    updatedAt: now,
    ...changes,
  };
}
