import { port4028Reader, type StatsDialect } from '../antminer/port-4028-reader';
import { parseStats } from '../antminer/stats';
import { MinerError, type Miner, type MinerAddress } from '../driver';
import { askNames, type Firmware } from '../firmware';
import { selfDescriptionIn } from '../parsing/cgminer-reply';
import { toIdentity, toReading } from '../parsing/reading';
import { dig, fieldsOf, numbered, sumOf, type Fields } from '../parsing/values';
import { askPort, untilWebIsBack } from '../port-down';
import { cgminerClient } from '../transport/cgminer';
import { orNothing, unlessForeign } from '../transport/connection';
import { getJson, httpClient } from '../transport/http';
import { tokenLoginClient } from '../transport/token-login';
import { vnishControls } from './controls';
import { figuresOf, readSummary } from './summary';

/** Builds for the S9 and S17 have no REST API, and read like the Antminer beneath them. */
const dialect: StatsDialect = {
  firmware: 'vnish',
  listsFeePools: true,
  isOwnReply: (reply) => /vnish/i.test(selfDescriptionIn(reply)),
  ownFigures: ({ fields }) => ({
    asleep: fields.state === 'stopped',
    powerW: sumOf(numbered(fields, 'chain_consumption')),
  }),
};

/** Has `fw_name` when the REST API is there. It needs no login. */
async function readInfo(address: MinerAddress): Promise<Fields> {
  return fieldsOf(await getJson(httpClient(address), '/api/v1/info'));
}

function vnishRest(address: MinerAddress, info: Fields): Miner {
  const cgminer = cgminerClient(address);
  const json = { pw: address.password ?? 'admin' };
  const web = tokenLoginClient(address, { path: '/api/v1/unlock', json, tokenPrefix: 'Bearer ' });
  return {
    firmware: 'vnish',
    controls: vnishControls(web, info.fw_version),
    async identify() {
      const { fw_name, miner: model, serial, system } = await readInfo(address);
      if (!fw_name) throw new MinerError('unknown_firmware');
      return toIdentity({ model, serial, mac: dig(system, 'network_status', 'mac') });
    },
    async read() {
      const [summary, stats] = await Promise.all([
        readSummary(web),
        orNothing(cgminer({ command: 'stats' })),
      ]);
      const uptimeS = parseStats(stats)?.reading.uptimeS;
      return toReading({ ...figuresOf(summary, info.hr_measure), uptimeS });
    },
  };
}

export const vnishFirmware: Firmware = {
  async cgminer(probe) {
    if (!(await askNames(probe)).some(dialect.isOwnReply)) return undefined;
    const askInfo = (): Promise<Fields> => readInfo(probe.address);
    const { isDown, reply: info } = await askPort(askInfo);
    if (info?.fw_name) return vnishRest(probe.address, info);
    const reader = port4028Reader(probe.address, dialect);
    return isDown ? untilWebIsBack(reader, askInfo) : reader;
  },
  async http({ address }) {
    const info = await readInfo(address).catch(unlessForeign);
    return info?.fw_name ? vnishRest(address, info) : undefined;
  },
};
