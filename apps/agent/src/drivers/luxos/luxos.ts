import { parseStats } from '../antminer/stats';
import { MinerError, type Miner, type MinerAddress } from '../driver';
import { askNames, type Firmware } from '../firmware';
import { selfDescriptionIn } from '../parsing/cgminer-reply';
import { cgminerSlots, poolReading } from '../parsing/pools';
import { toIdentity, toReading, type RawReading } from '../parsing/reading';
import { firstRow, flagOf, numberOf, rowsOf, textOf, type Fields } from '../parsing/values';
import { cgminerClient } from '../transport/cgminer';
import { orNothing } from '../transport/connection';
import { isAsleep, luxosControls } from './controls';

const NO_FAULT =
  /^(MINER_TUNED|MINER_TUNING|IDLE|SLEEP|REBOOT_USER|SHUTDOWN_USER|REBOOT_SYSINIT|HASH_ON_DISCONNECT)$/;

const isLuxos = (reply: Fields): boolean => /luxminer/i.test(selfDescriptionIn(reply));

function luxos(address: MinerAddress): Miner {
  const cgminer = cgminerClient(address);
  const ask = (command: string): Promise<Fields> => cgminer({ command });

  async function readConfig(): Promise<Fields> {
    const reply = await ask('config');
    if (!isLuxos(reply) || !reply.CONFIG) throw new MinerError('unknown_firmware');
    return firstRow(reply.CONFIG);
  }

  async function readMining(): Promise<Omit<RawReading, 'asleep'>> {
    const [stats, devs, fans, power, pools, events] = await Promise.all([
      ask('stats'),
      ask('devs'),
      ask('fans'),
      ask('power'),
      ask('pools'),
      ask('events'),
    ]);
    const figures = parseStats(stats)?.reading;
    // `devs` counts boards from 0, and `stats` from 1.
    const isSwitchedOff = (number: number): boolean =>
      rowsOf(devs.DEVS).some(
        (dev) => numberOf(dev.ID) === number - 1 && flagOf(dev.IsUserShutdown),
      );
    return {
      ...figures,
      ...poolReading(cgminerSlots(pools)),
      boards: figures?.boards
        ?.filter(({ number }) => !isSwitchedOff(number))
        // Its chip temperatures only repeat those of the boards.
        .map((board) => ({ ...board, chipTempC: null })),
      fanRpm: rowsOf(fans.FANS).map((fan) => fan.RPM),
      powerW: firstRow(power.POWER).Watts,
      errorCodes: rowsOf(events.EVENTS)
        .map((event) => textOf(event.Code))
        .filter((code) => !NO_FAULT.test(code)),
    };
  }

  return {
    firmware: 'luxos',
    controls: luxosControls(cgminer, readConfig),
    async identify() {
      const { Model, SerialNumber, MACAddr } = await readConfig();
      return toIdentity({ model: Model, serial: SerialNumber, mac: MACAddr });
    },
    async read() {
      const config = await readConfig();
      const asleep = isAsleep(config);
      const mining = await (asleep ? orNothing(readMining()) : readMining());
      return toReading({ ...mining, asleep, starting: flagOf(config.IsTuning) });
    },
  };
}

export const luxosFirmware: Firmware = {
  cgminer: async (probe) =>
    (await askNames(probe)).some(isLuxos) ? luxos(probe.address) : undefined,
};
