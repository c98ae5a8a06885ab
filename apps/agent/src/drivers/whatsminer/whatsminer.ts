import type { Miner } from '../driver';
import type { Firmware, Probe } from '../firmware';
import { dig } from '../parsing/values';
import { orNothing, unlessForeign } from '../transport/connection';
import { offFlagIn, summaryIn, whatsminerV2 } from './v2';
import { whatsminerV3 } from './v3';
import { askV3 } from './v3-client';

async function recogniseV3({ address }: Probe): Promise<Miner | undefined> {
  const reply = await askV3(address, { cmd: 'get.device.info' }).catch(unlessForeign);
  return dig(reply, 'msg', 'miner') ? whatsminerV3(address) : undefined;
}

export const whatsminerFirmware: Firmware = {
  whatsminer: recogniseV3,
  async cgminer(probe) {
    const { address, ask } = probe;
    const isWhatsminer =
      offFlagIn(await ask({ cmd: 'status' })) !== undefined ||
      dig(await ask({ cmd: 'get_version' }), 'Msg', 'fw_ver') !== undefined ||
      'Factory GHS' in summaryIn(await ask({ command: 'summary' }));
    if (!isWhatsminer) return undefined;
    return (await orNothing(recogniseV3(probe))) ?? whatsminerV2(address);
  },
};
