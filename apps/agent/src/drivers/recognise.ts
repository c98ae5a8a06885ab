import { antminer, antminerWeb, systemInfo } from './antminer/antminer';
import { modelIn, thirdPartyIn } from './antminer/stats';
import { axeos, AXEOS_INFO_PATH } from './axeos/axeos';
import { MinerError, type Miner, type MinerAddress } from './driver';
import { fieldsOf, textOf } from './parsing/values';
import { cgminerClient } from './transport/cgminer';
import { orNothing } from './transport/connection';
import { getJson, httpClient } from './transport/http';

/** Finds out which firmware answers at an address. It only reads. */
export async function recognise(address: MinerAddress): Promise<Miner> {
  const stats = await orNothing(cgminerClient(address)({ command: 'stats', new_api: true }));
  if (stats && thirdPartyIn(stats)) throw new MinerError('unknown_firmware');
  if (/^antminer/i.test(modelIn(stats))) return antminer(address, modelIn(stats));
  const info = fieldsOf(await getJson(httpClient(address), AXEOS_INFO_PATH));
  if (info.ASICModel) return axeos(address, info);
  const model = textOf((await systemInfo(antminerWeb(address))).minertype);
  if (model) return antminer(address, model);
  throw new MinerError('unknown_firmware');
}
