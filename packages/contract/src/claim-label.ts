import { claimCodeSchema } from './machines';
import { serialSchema } from './primitives';

export interface ClaimLabel {
  serial: string;
  claimCode?: string;
}

const PREFIX = 'RIGDECK:';

/** The text in the QR codes of the agent's page. */
export function writeClaimLabel({ serial, claimCode }: ClaimLabel): string {
  return `${PREFIX}${serial}${claimCode ? `:${claimCode}` : ''}`;
}

/** Reads such a QR code, or the bare serial on a machine's own sticker. */
export function readClaimLabel(scanned: string): ClaimLabel | null {
  const parts = scanned.startsWith(PREFIX) ? scanned.slice(PREFIX.length).split(':') : [scanned];
  const serial = serialSchema.safeParse(parts[0]).data;
  return serial ? { serial, claimCode: claimCodeSchema.safeParse(parts[1]).data } : null;
}
