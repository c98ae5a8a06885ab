// The closing quote is optional so that a reply cut inside a string is scanned only once.
const STRING_OR_DEFECT = /"(?:[^"\\]|\\.)*"?|\} *(?=\{)|\[ *,|, *(?=[}\]])|-?\b(?:nan|inf)\b/gi;
const PAIRS_IN_A_LIST = /("error_code": *)\[("\d+":[^[\]{}]*)\]/;

function mend(piece: string): string {
  if (piece.startsWith('"')) return piece.replace(/\\./g, (pair) => (pair === "\\'" ? "'" : pair));
  if (piece.startsWith('}')) return '},';
  if (piece.startsWith('[')) return '[';
  return piece.startsWith(',') ? '' : 'null';
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON with the defects that real firmware is known for. Undefined when it is beyond repair. */
export function parseLeniently(text: string): unknown {
  return (
    parse(text) ??
    parse(
      text
        .replace(/\p{Cc}/gu, '')
        .replace(PAIRS_IN_A_LIST, '$1[{$2}]')
        .replace(STRING_OR_DEFECT, mend),
    )
  );
}
