/** Text as a search compares it: without case, accents or outer spaces. */
export function searchable(text: string): string {
  return text
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
