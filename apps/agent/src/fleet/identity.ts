import { serialSchema } from '@rigdeck/contract';
import type { Identity } from '../drivers/driver';

/** What tells one machine from another. Null where the firmware gives nothing usable. */
export interface Marks {
  serial: string | null;
  mac: string | null;
}

const PLACEHOLDER_SERIAL =
  /^(.)\1+$|^0?12345678|UNKNOWN|DEFAULT|NOSERIAL|SERIALNUM|UNDEFINED|NOTSET|NOTAVAIL/;

export function marksOf(identity: Identity): Marks {
  const serial = serialSchema.safeParse(identity.serial).data;
  const mac = (identity.mac ?? '').toUpperCase().replace(/[\s:.-]/g, '');
  return {
    serial: serial && !PLACEHOLDER_SERIAL.test(serial) ? serial : null,
    mac: /^(?!0+$|F+$)[0-9A-F]{12}$/.test(mac) ? mac : null,
  };
}

export const hasMarks = ({ serial, mac }: Marks): boolean => serial !== null || mac !== null;

/** One mark agrees and neither disagrees. Firmware may gain or lose a mark in an update. */
export function marksMatch(a: Marks, b: Marks): boolean {
  const shared = (['serial', 'mac'] as const).filter((mark) => a[mark] && b[mark]);
  return shared.length > 0 && shared.every((mark) => a[mark] === b[mark]);
}
