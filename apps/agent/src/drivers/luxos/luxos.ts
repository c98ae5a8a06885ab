import { parseStats } from '../antminer/stats';
import { MinerError, type Miner, type MinerAddress } from '../driver';
import { askNames, type Firmware } from '../firmware';
import { selfDescriptionIn } from '../parsing/cgminer-reply';
import { cgminerSlots, poolReading } from '../parsing/pools';
import { toIdentity, toReading } from '../parsing/reading';
import { firstRow, flagOf, rowsOf, textOf, type Fields } from '../parsing/values';
import { cgminerClient } from '../transport/cgminer';
import { watchOnly } from '../watch-only';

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

  return watchOnly('luxos', {
    async identify() {
      const { Model, SerialNumber, MACAddr } = await readConfig();
      return toIdentity({ model: Model, serial: SerialNumber, mac: MACAddr });
    },
    async read() {
      const [config, stats, fans, power, pools, events] = await Promise.all([
        readConfig(),
        ask('stats'),
        ask('fans'),
        ask('power'),
        ask('pools'),
        ask('events'),
      ]);
      return toReading({
        ...parseStats(stats)?.reading,
        ...poolReading(cgminerSlots(pools)),
        asleep: config.CurtailMode === 'Sleep',
        starting: flagOf(config.IsTuning),
        // What its stats call chips is the boards again.
        chipTempsC: [],
        fanRpm: rowsOf(fans.FANS).map((fan) => fan.RPM),
        powerW: firstRow(power.POWER).Watts,
        errorCodes: rowsOf(events.EVENTS)
          .map((event) => textOf(event.Code))
          .filter((code) => !NO_FAULT.test(code)),
      });
    },
  });
}

export const luxosFirmware: Firmware = {
  cgminer: async (probe) =>
    (await askNames(probe)).some(isLuxos) ? luxos(probe.address) : undefined,
};
