export const DIGITS = 6;

/** What the code field holds once its input reads `text`. A whole pasted code replaces the old one. */
export function codeAfterEdit(before: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  if (digits.length <= DIGITS) return digits;
  if (digits.length - before.length < DIGITS)
    return before.length === DIGITS ? before : digits.slice(0, DIGITS);
  // The input is invisible, so its cursor may be anywhere.
  for (let cursor = before.length; cursor > 0; cursor--) {
    if (digits.startsWith(before.slice(0, cursor)) && digits.endsWith(before.slice(cursor))) {
      return digits.slice(cursor, cursor + DIGITS);
    }
  }
  return digits.slice(0, DIGITS);
}
