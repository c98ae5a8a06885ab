import { antminer, antminerWeb, SYSTEM_INFO_PATH, systemInfo } from './antminer/antminer';
import { modelIn, thirdPartyIn } from './antminer/stats';
import { avalon } from './avalon/avalon';
import { reportIn } from './avalon/report';
import { axeos, AXEOS_INFO_PATH } from './axeos/axeos';
import { braiinsCgminer, braiinsRest, hasBraiinsRest } from './braiins/braiins';
import { MinerError, type Miner, type MinerAddress } from './driver';
import { luxos } from './luxos/luxos';
import { dig, fieldsOf, firstRow, textOf, type Fields } from './parsing/values';
import { queuedCgminerClient } from './transport/cgminer';
import { GarbledReply, NoReply, orNothing, ReplyTimeout } from './transport/connection';
import { getJson, httpClient } from './transport/http';
import { vnishCgminer, vnishInfo, vnishRest } from './vnish/vnish';
import { offFlagIn, summaryIn, whatsminerV2 } from './whatsminer/v2';
import { whatsminerV3 } from './whatsminer/v3';
import { askV3 } from './whatsminer/v3-client';

/** Undefined when the port answered and no firmware fits. */
type Finding = Promise<Miner | undefined>;

/** Turns a reply that makes no sense into no finding. Silence stays an error. */
function unlessGarbled(error: unknown): undefined {
  if (error instanceof GarbledReply) return undefined;
  throw error;
}

/** A page that wants some other firmware's login says nothing either way. */
function unlessLocked(error: unknown): undefined {
  if (error instanceof MinerError && error.code === 'wrong_password') return undefined;
  return unlessGarbled(error);
}

/** A web server that is merely slow must not leave a machine with the poorer driver. */
function unlessAbsent(error: unknown): undefined {
  const refused = error instanceof MinerError && !(error instanceof NoReply);
  return refused && error.code === 'unreachable' ? undefined : unlessLocked(error);
}

async function byPort4433(address: MinerAddress): Finding {
  const reply = await askV3(address, { cmd: 'get.device.info' }).catch(unlessGarbled);
  return dig(reply, 'msg', 'miner') ? whatsminerV3(address) : undefined;
}

/** From the replies to `version` and `stats`. Firmware that poses as an Antminer comes first. */
async function byName(address: MinerAddress, version: Fields, stats: Fields): Finding {
  switch (thirdPartyIn(version) ?? thirdPartyIn(stats)) {
    case 'luxos':
      return luxos(address);
    case 'braiins': {
      const hasRest = await hasBraiinsRest(address).catch(unlessAbsent);
      return hasRest ? braiinsRest(address) : braiinsCgminer(address);
    }
    case 'vnish': {
      const info = await vnishInfo(address).catch(unlessAbsent);
      return info?.fw_name ? vnishRest(address, info) : vnishCgminer(address);
    }
  }
  if (/avalon/i.test(textOf(firstRow(version.VERSION).PROD)) || reportIn(stats)) {
    return avalon(address, 'json');
  }
  return stockAntminer(address, modelIn(version) || modelIn(stats));
}

function stockAntminer(address: MinerAddress, model: string): Miner | undefined {
  return /^antminer(?!.*vnish)/i.test(model) ? antminer(address, model) : undefined;
}

async function byPort4028(address: MinerAddress): Finding {
  const cgminer = queuedCgminerClient(address);
  let answered = false;
  // Some firmware hangs up on a command that it lacks, so only a timeout ends the questions.
  async function ask(request: Fields | string): Promise<Fields> {
    try {
      const reply = await cgminer(request);
      answered = true;
      return reply;
    } catch (error) {
      if (!(error instanceof NoReply) || error instanceof ReplyTimeout) throw error;
      answered ||= error instanceof GarbledReply;
      return {};
    }
  }

  const version = await ask({ command: 'version' });
  const named = await byName(address, version, await ask({ command: 'stats', new_api: true }));
  if (named) return named;
  const isWhatsminer =
    offFlagIn(await ask({ cmd: 'status' })) !== undefined ||
    dig(await ask({ cmd: 'get_version' }), 'Msg', 'fw_ver') !== undefined ||
    'Factory GHS' in summaryIn(await ask({ command: 'summary' }));
  if (isWhatsminer) return (await orNothing(byPort4433(address))) ?? whatsminerV2(address);
  if (reportIn(await ask('estats'))) return avalon(address, 'text');
  if (!answered) throw new NoReply();
  return undefined;
}

async function byWebPages(address: MinerAddress): Finding {
  const web = httpClient(address);
  const axeosInfo = fieldsOf(await getJson(web, AXEOS_INFO_PATH).catch(unlessLocked));
  if (axeosInfo.ASICModel) return axeos(address, axeosInfo);
  const vnish = await vnishInfo(address).catch(unlessLocked);
  if (vnish?.fw_name) return vnishRest(address, vnish);
  if (await hasBraiinsRest(address).catch(unlessLocked)) return braiinsRest(address);
  // Whatever else is at a listed address, a router perhaps, is not sent the login.
  const { status, challenge } = await web({ path: SYSTEM_INFO_PATH });
  if (status === 401 && !/antminer/i.test(challenge)) return undefined;
  return stockAntminer(address, textOf((await systemInfo(antminerWeb(address))).minertype));
}

/**
 * Finds out which firmware answers at an address. It only reads.
 * Throws `unreachable`, `wrong_password` or `unknown_firmware`.
 */
export async function recognise(address: MinerAddress): Promise<Miner> {
  const failures: MinerError[] = [];
  async function tryPort(finding: Finding): Finding {
    try {
      return await finding;
    } catch (error) {
      if (!(error instanceof MinerError)) throw error;
      if (!(error instanceof GarbledReply)) failures.push(error);
      return undefined;
    }
  }

  const named = await tryPort(byPort4028(address));
  if (named) return named;
  // Side by side, so that a dead address costs two timeouts and not three.
  const others = await Promise.all([tryPort(byPort4433(address)), tryPort(byWebPages(address))]);
  const miner = others.find(Boolean);
  if (miner) return miner;

  const failed = (code: MinerError['code']): MinerError[] =>
    failures.filter((failure) => failure.code === code);
  if (failed('wrong_password').length) throw new MinerError('wrong_password');
  // A port that fell silent or is still starting may yet turn out to be a miner's.
  const undecided =
    failures.some((failure) => failure instanceof NoReply) || failed('not_ready').length;
  const noPortAnswered = failed('unreachable').length === 3;
  throw new MinerError(undecided || noPortAnswered ? 'unreachable' : 'unknown_firmware');
}
