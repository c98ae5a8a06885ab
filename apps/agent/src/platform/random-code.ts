import { randomInt } from 'node:crypto';
import { CROCKFORD_ALPHABET } from '@rigdeck/contract';

export function randomCode(length: number): string {
  return Array.from({ length }, () => CROCKFORD_ALPHABET[randomInt(32)]).join('');
}
