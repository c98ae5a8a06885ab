// What is found gets switched together, so a search never cuts a number or parts it from the word
// that it labels: "aisle 1" brings neither Aisle 11 nor "Aisle 4 #1".
import { foldText } from '@rigdeck/contract';

export interface Searchable {
  agentId: string | null;
  /** In lower case. */
  serial: string;
  worker: string;
  /** See `wordsOf`. `words` holds the name's too. */
  nameWords: string;
  words: string;
}

/** Between spaces, with each number a word of its own: "A07-1" is " a 7 1 ". */
export const wordsOf = (text: string): string =>
  ` ${foldText(text).replace(/0*(\d+)/g, ' $1 ')} `.replace(/[\s_.,:/#·()|-]+/g, ' ');

/** As in "aisle 1", "rack 2-14" or "hall b". An address, with its dots, is none. */
const isLabel = (typed: string): boolean => /^(#?\d[\d/-]*|[a-z])$/.test(typed);
const STARTS_WITH_LABEL = /^(\d|[a-z] )/;
/** As much of a serial as an unnamed machine goes by. */
const SERIAL_PART = /^(?=.*\d)[a-z\d]{4,}$/;

type Test = (machine: Searchable) => boolean;

/** The machines that have every typed term, in any order. `siteNames` are by agent id. */
export function search<Found extends Searchable>(
  machines: readonly Found[],
  siteNames: ReadonlyMap<string | null, string>,
  text: string,
): readonly Found[] {
  const siteWords = new Map([...siteNames].map(([id, name]) => [id, wordsOf(name)]));
  const anywhere =
    (holds: (words: string) => boolean): Test =>
    ({ words, agentId }) =>
      holds(words) || holds(siteWords.get(agentId) ?? '');

  function takesLabel(term: string): boolean {
    const whole = wordsOf(term);
    const isLabelled = (words: string): boolean =>
      words.includes(whole) &&
      words
        .split(whole)
        .slice(1)
        .some((rest) => STARTS_WITH_LABEL.test(rest));
    return machines.some(anywhere(isLabelled));
  }

  /** The strictest reading of a term that finds anything. */
  function testOf(term: string): Test {
    const whole = wordsOf(term);
    if (!whole.trim()) return () => false;
    const part = whole.replace(/^ (?=\D)/, '').replace(/(\D) $/, '$1');
    const hasWhole = anywhere((words) => words.includes(whole));
    const hasPart = anywhere((words) => words.includes(part));
    const maybeSerial = SERIAL_PART.test(term);
    const readings: Test[] = [
      ...(isLabel(term) ? [({ nameWords }: Searchable) => nameWords.includes(whole)] : []),
      (machine) => hasWhole(machine) || (maybeSerial && machine.serial.endsWith(term)),
      hasPart,
    ];
    return (
      readings.find((test) => machines.some(test)) ??
      (({ serial, worker }) => serial.includes(term) || worker === term)
    );
  }

  const terms: string[] = [];
  for (const typed of foldText(text).split(/\s+/).filter(Boolean)) {
    const last = terms.at(-1);
    const isSeparator = !wordsOf(typed).trim();
    if (last && (isSeparator || (isLabel(typed) && takesLabel(last)))) {
      terms[terms.length - 1] = `${last} ${typed}`;
    } else terms.push(typed);
  }
  return terms.reduce((found, term) => found.filter(testOf(term)), machines);
}
