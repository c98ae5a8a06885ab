import { statusLineOf } from '../parsing/cgminer-reply';
import { dig, firstRow, textOf, type Fields } from '../parsing/values';

/** A model code and the words that Bitmain adds to it. Any other word names other firmware. */
const STOCK_MODEL =
  /^Antminer ?[A-Z]{1,3}\d(?:[\d +.()-]|pro|xp|hydro|hyd|imm|se|mini|dual|nopic|[aeijkl])*$/i;
const STOCK_MINING_PROGRAM = /^$|^(cg|bm)miner[\d. ]*$/i;

/** The model that a reply to `version` or `stats` names. */
export function modelIn(reply: unknown): string {
  const header = firstRow(dig(reply, 'VERSION') ?? dig(reply, 'STATS'));
  return textOf(header.Type ?? dig(reply, 'INFO', 'type'));
}

export const isOtherFirmwaresModel = (model: string): boolean =>
  model !== '' && !STOCK_MODEL.test(model.trim());

export const isOtherFirmwaresReply = (reply: Fields): boolean =>
  isOtherFirmwaresModel(modelIn(reply)) ||
  !STOCK_MINING_PROGRAM.test(textOf(statusLineOf(reply).Description));

/** 19 for an S19j Pro. 0 outside the S and T lines, which are the ones that mine SHA-256. */
export function seriesOf(model: string): number {
  // Some S21s give the code of their hashboards for a name.
  if (/^Antminer\s*BHB686/i.test(model)) return 21;
  return Number(/^Antminer\s*[ST](\d+)/i.exec(model)?.[1] ?? 0);
}

/** For replies that name no unit. Their keys say GH/s, whatever the line really counts in. */
export function hashrateUnitOf(model: string): string | null {
  if (seriesOf(model)) return 'GH';
  return /^Antminer\s*[LD]3\b/i.test(model) ? 'MH' : null;
}

/** Earlier water-cooled models report their sensors as the air-cooled ones do. */
export const isHydro = (model: string): boolean => /hyd/i.test(model) && seriesOf(model) !== 9;

/** The least that a whole machine has, for firmware that counts only those that it finds. */
export function leastBoardsOf(model: string): number {
  if (/^Antminer\s*L3\b/i.test(model)) return 4;
  return seriesOf(model) ? 3 : 0;
}

export const leastFansOf = (model: string): number => (seriesOf(model) >= 17 ? 4 : 0);
