/** Part of a reply. Any field may be missing or of any type, so each is read through this file. */
export type Fields = Record<string, unknown>;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const fieldsOf = (value: unknown): Fields => (isFields(value) ? value : {});
export const itemsOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
export const rowsOf = (value: unknown): Fields[] => itemsOf(value).filter(isFields);
export const firstRow = (value: unknown): Fields => rowsOf(value)[0] ?? {};

export function dig(value: unknown, ...path: string[]): unknown {
  return path.reduce((inner, key) => fieldsOf(inner)[key], value);
}

export function textOf(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

/** Also from text, with or without a unit after it: `"13630.55"`, `"3250 W"`. */
export function numberOf(value: unknown): number | null {
  const number = typeof value === 'string' ? parseFloat(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}

export function flagOf(value: unknown): boolean {
  return value === true || /^(true|1)$/i.test(textOf(value));
}

export function divided(value: unknown, divisor: number): number | null {
  const number = numberOf(value);
  return number === null ? null : number / divisor;
}

export function sumOf(values: unknown[]): number | null {
  const numbers = values.map(numberOf).filter((number) => number !== null);
  return numbers.length ? numbers.reduce((sum, number) => sum + number) : null;
}

/** The values of `fan1`, `fan2` and so on, as far as they are there. */
export function numbered(fields: Fields, prefix: string): unknown[] {
  return Array.from({ length: 16 }, (_, index) => fields[`${prefix}${index + 1}`]).filter(
    (value) => value !== undefined,
  );
}

const unitsPerTh: Record<string, number> = { H: 1e12, KH: 1e9, MH: 1e6, GH: 1e3, TH: 1, PH: 1e-3 };

/** `unit` is the firmware's own, such as `GH` or `TH/s`. In any other, only zero can be told. */
export function terahashes(rate: unknown, unit: unknown = 'GH'): number | null {
  const divisor = unitsPerTh[/^[KMGTP]?H/.exec(textOf(unit).toUpperCase())?.[0] ?? ''];
  if (divisor) return divided(rate, divisor);
  return numberOf(rate) === 0 ? 0 : null;
}

/** Goes by the numbers of a version such as `v2.14.0-rc1`. */
export function isVersionAtLeast(version: unknown, least: string): boolean {
  const numbers = /^v?([\d.]+)/.exec(textOf(version))?.[1] ?? '';
  return numbers.localeCompare(least, 'en', { numeric: true }) >= 0;
}
