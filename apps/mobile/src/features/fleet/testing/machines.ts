import { randomUUID } from 'node:crypto';
import { totalsOf } from '@rigdeck/contract';
import { aRig } from '@/features/commands/testing/samples';

export const SEEN_AT = '2026-03-01T12:00:00.000Z';

export function aMiner(serial: string, reading = {}, rest = {}) {
  const latest = {
    serial,
    ts: SEEN_AT,
    hashrateThs: 100.25,
    expectedHashrateThs: 104,
    tempsC: [60, 62, 61],
    fanRpm: [4800, 4900],
    powerW: 3250,
    uptimeS: 3600,
    mode: 'running',
    errorCodes: [],
    pool: { url: 'stratum+tcp://localhost:3333', worker: `site.${serial}` },
    ...reading,
  };
  return {
    ...aRig(),
    id: randomUUID(),
    serial,
    name: serial,
    firmware: null,
    address: null,
    hold: null,
    lastSeenAt: SEEN_AT,
    latest,
    ...rest,
  };
}

export const aPage = (items, next = null) => ({
  items,
  next,
  totals: { ...totalsOf(items, 85), activeAlertCount: 0 },
  serverTime: SEEN_AT,
});

export const aPicture = (machines) => ({
  machines: new Map(machines.map((machine) => [machine.id, machine])),
  totals: { ...totalsOf(machines, 85), activeAlertCount: 0 },
  lastUpdatedAt: Date.parse(SEEN_AT),
  clockOffsetMs: 0,
});
