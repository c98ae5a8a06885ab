/** Text as a search or a lookup compares it: without case, accents or outer spaces. */
export function foldText(text: string): string {
  return text
    .trim()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
