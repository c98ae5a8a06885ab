import { MinerError, type Miner, type ModeControl } from '../driver';
import type { Firmware, Probe } from '../firmware';
import { dig, flagOf } from '../parsing/values';
import { askPort, untilPortIsBack } from '../port-down';
import { orNothing, unlessForeign } from '../transport/connection';
import { firmwareVersionIn, offFlagIn, summaryIn, whatsminerV2 } from './v2';
import { whatsminerV3 } from './v3';
import { askV3 } from './v3-client';

/** Firmware of this year and later may start mining again by itself after API v2's `power_off`. */
const SLEEP_NEEDS_V3_FROM = 2025;

/** One that already sleeps must still be woken. */
const wakeOnly = (control: ModeControl): ModeControl => ({
  ...control,
  async write(mode, context) {
    if (mode === 'hibernating') throw new MinerError('refused');
    return control.write(mode, context);
  },
});

async function recogniseV3({ address }: Probe): Promise<Miner | undefined> {
  const reply = await askV3(address, { cmd: 'get.device.info' }).catch(unlessForeign);
  return dig(reply, 'msg', 'miner') ? whatsminerV3(address) : undefined;
}

export const whatsminerFirmware: Firmware = {
  whatsminer: recogniseV3,
  async cgminer(probe) {
    const { address, ask } = probe;
    const status = await ask({ cmd: 'status' });
    const isWhatsminer =
      offFlagIn(status) !== undefined ||
      dig(await ask({ cmd: 'get_version' }), 'Msg', 'fw_ver') !== undefined ||
      'Factory GHS' in summaryIn(await ask({ command: 'summary' }));
    if (!isWhatsminer) return undefined;
    const { reply: v3 } = await askPort(() => recogniseV3(probe));
    if (v3) return v3;

    const v2 = await whatsminerV2(address);
    const year = Number(/\d{4}/.exec(firmwareVersionIn(status))?.[0] ?? 0);
    if (year < SLEEP_NEEDS_V3_FROM) return v2;
    const { mode } = v2.controls;
    if (mode && flagOf(offFlagIn(status))) v2.controls.mode = wakeOnly(mode);
    else delete v2.controls.mode;
    return untilPortIsBack(
      v2,
      'api_port_down',
      async () => !!(await orNothing(recogniseV3(probe))),
    );
  },
};
