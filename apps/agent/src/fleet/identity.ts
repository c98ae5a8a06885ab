import { type Marks, serialSchema } from '@rigdeck/contract';
import type { Identity } from '../drivers/driver';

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
