import { z } from 'zod';
import type { Limitation } from './machines';
import { serialSchema } from './primitives';

/** What tells one machine from another. Null where the firmware gives nothing usable. */
export const marksSchema = z.object({
  serial: serialSchema.nullable(),
  mac: z
    .string()
    .regex(/^[0-9A-F]{12}$/)
    .nullable(),
});
export type Marks = z.infer<typeof marksSchema>;

/** Begins the id that an agent makes up for a machine with no marks. */
export const MADE_UP_ID_PREFIX = 'RD';

export const hasMarks = ({ serial, mac }: Marks): boolean => serial !== null || mac !== null;

/** One mark agrees and neither disagrees. Firmware may gain or lose a mark in an update. */
export function marksMatch(a: Marks, b: Marks): boolean {
  const shared = (['serial', 'mac'] as const).filter((mark) => a[mark] && b[mark]);
  return shared.length > 0 && shared.every((mark) => a[mark] === b[mark]);
}

interface Described {
  /** Its id, which need not be one of its marks. */
  serial: string;
  marks?: Marks | null;
  address?: string | null;
  limitation?: Limitation | null;
}

const hasNoMarks = ({ marks }: Described): boolean => !marks || !hasMarks(marks);

/** Ways to tell that a found machine is a bound one, the surest first. */
const proofs: ((bound: Described, found: Described) => boolean)[] = [
  (bound, found) => !!bound.marks && !!found.marks && marksMatch(bound.marks, found.marks),
  (bound, found) => bound.serial === found.serial && (hasNoMarks(bound) || hasNoMarks(found)),
  (bound, { marks }) => hasNoMarks(bound) && [marks?.serial, marks?.mac].includes(bound.serial),
  // It never showed a mark. One that only hid them, behind a password, may show them now.
  (bound, found) =>
    bound.serial.startsWith(MADE_UP_ID_PREFIX) &&
    hasNoMarks(bound) &&
    !!bound.limitation &&
    !!found.marks &&
    !!found.address &&
    found.address === bound.address &&
    (hasNoMarks(found) || bound.limitation !== 'no_identity'),
];

/** Which of the machines that an agent has found is which bound machine, whatever id it gave them. */
export function pairMachines<Bound extends Described, Found extends Described>(
  bound: Bound[],
  found: Found[],
): Map<Bound, Found> {
  const keysOf = ({ serial, marks, address }: Described): string[] =>
    [serial, marks?.serial, marks?.mac, address].flatMap((key) => key || []);
  // The last with each key is enough: machines that share a serial differ in their MAC.
  const byKey = new Map(found.flatMap((each) => keysOf(each).map((key) => [key, each])));
  for (const each of found) byKey.set(each.serial, each);

  const pairs = new Map<Bound, Found>();
  const taken = new Set<Found>();
  for (const proves of proofs) {
    for (const machine of bound.filter((each) => !pairs.has(each))) {
      const match = keysOf(machine)
        .flatMap((key) => byKey.get(key) ?? [])
        .find((each) => !taken.has(each) && proves(machine, each));
      if (!match) continue;
      pairs.set(machine, match);
      taken.add(match);
    }
  }
  return pairs;
}
