import type { FleetPage, ListPage, Machine } from '@rigdeck/contract';
import { countActiveAlerts } from '../alerts/view';
import type { Context } from '../platform/context';
import { inChunks } from '../platform/db/in-chunks';
import { FleetFigures } from './fleet-figures';
import { readInTurn } from './read-in-turn';
import { readMachines } from './view';

const PAGE_SIZE = 5000;
/** Ordinary reports never fill this. Those at the size limit end a page early. */
const PAGE_CHARACTERS = 6_000_000;
const READ_AT_ONCE = 400;
const CHARACTERS_PER = { number: 12, board: 100 };

/** About how long the parts of a report that vary in size are, as JSON. */
function lengthOf({ latest }: Machine): number {
  if (!latest) return 0;
  const { tempsC, fanRpm, chipTempsC = [], boards = [], errorCodes, pools = [] } = latest;
  let length = (tempsC.length + fanRpm.length + chipTempsC.length) * CHARACTERS_PER.number;
  for (const code of errorCodes) length += code.length;
  for (const { url, worker } of pools) length += url.length + worker.length;
  return length + boards.length * CHARACTERS_PER.board;
}

async function readPage(ctx: Context, userId: string, from?: string): Promise<ListPage<Machine>> {
  const read = (after: string, limit: number): Promise<Machine[]> =>
    readInTurn(() => readMachines(ctx, userId, { after, limit }));
  const items: Machine[] = [];
  let length = 0;
  for await (const machines of inChunks(READ_AT_ONCE, read, from)) {
    for (const machine of machines) {
      if (items.length === PAGE_SIZE || length > PAGE_CHARACTERS) {
        return { items, next: items.at(-1)?.id ?? null };
      }
      items.push(machine);
      length += lengthOf(machine);
    }
  }
  return { items, next: null };
}

export async function listMachines(
  ctx: Context,
  userId: string,
  after: string | undefined,
): Promise<FleetPage> {
  const serverTime = ctx.clock.now().toISOString();
  if (after) return { ...(await readPage(ctx, userId, after)), serverTime };
  const activeAlertCount = await countActiveAlerts(ctx.db, userId);
  const [figures, page] = await Promise.all([
    FleetFigures.read(ctx, userId),
    readPage(ctx, userId),
  ]);
  return { ...page, totals: figures.totals(activeAlertCount), serverTime };
}
