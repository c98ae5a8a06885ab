import { MinerError, type Miner, type MinerAddress } from '../driver';
import { cgminerSlots, poolReading } from '../parsing/pools';
import { toIdentity, toReading, type RawReading } from '../parsing/reading';
import type { Fields } from '../parsing/values';
import { cgminerClient } from '../transport/cgminer';
import { watchOnly } from '../watch-only';
import { modelIn } from './models';
import { ANTMINER_CHIP_LIMIT_C, parseStats, type Stats } from './stats';

/** What sets one firmware's `stats` and `pools` apart from the others built on Antminer's. */
export interface StatsDialect {
  firmware: string;
  listsFeePools: boolean;
  isOwnReply(reply: Fields): boolean;
  ownFigures(stats: Stats): Partial<RawReading>;
}

/** Watches a machine without its web server. Port 4028 gives no serial and no MAC. */
export function port4028Reader(address: MinerAddress, dialect: StatsDialect): Miner {
  const cgminer = cgminerClient(address);
  const askStats = (): Promise<Fields> => cgminer({ command: 'stats', new_api: true });
  return watchOnly(dialect.firmware, {
    identify: async () => toIdentity({ model: modelIn(await askStats()).split('(', 1)[0] }),
    async read() {
      const [reply, pools] = await Promise.all([askStats(), cgminer({ command: 'pools' })]);
      const stats = parseStats(reply);
      if (!stats || !dialect.isOwnReply(reply)) throw new MinerError('unknown_firmware');
      return toReading({
        ...stats.reading,
        ...poolReading(cgminerSlots(pools, dialect)),
        asleep: false,
        chipLimitC: ANTMINER_CHIP_LIMIT_C,
        ...dialect.ownFigures(stats),
      });
    },
  });
}
