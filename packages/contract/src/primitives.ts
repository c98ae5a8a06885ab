import { z } from 'zod';
import { limits } from './limits';
import { problem } from './problems';

export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso.datetime({ offset: true });
export const noContent = z.undefined();
export const idParams = z.object({ id: idSchema });

/** One line of a user's text. Control characters and half surrogates would not survive storage. */
export const lineSchema = z
  .string()
  .trim()
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, problem('control_characters'));

export const serialPattern = new RegExp(`^[A-Z0-9]{${limits.serial.min},${limits.serial.max}}$`);
export const serialSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(serialPattern, problem('serial_invalid'));

export const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A typed Crockford base32 code: case, dashes, spaces and look-alike letters do not matter. */
export function crockfordCode(
  lengths: number | number[],
  onMismatch: { error: string },
): z.ZodString {
  const forms = [lengths].flat().map((length) => `[${CROCKFORD_ALPHABET}]{${length}}`);
  return z
    .string()
    .overwrite((typed) =>
      typed.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'),
    )
    .regex(new RegExp(`^(${forms.join('|')})$`), onMismatch);
}

/** `7K2M9QXD4TBH` becomes `7K2M-9QXD-4TBH`. */
export function groupInFours(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export interface ListPage<T> {
  items: T[];
  /** Pass it as `?after=` for the next page. Null on the last one. */
  next: string | null;
}

export function listOf<S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const pageQuery = z.object({ after: idSchema.optional() });
