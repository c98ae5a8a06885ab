import { antminerFirmware } from './antminer/antminer';
import { avalonFirmware, avalonTextFirmware } from './avalon/avalon';
import { axeosFirmware } from './axeos/axeos';
import { braiinsFirmware } from './braiins/braiins';
import type { Firmware } from './firmware';
import { luxosFirmware } from './luxos/luxos';
import { vnishFirmware } from './vnish/vnish';
import { whatsminerFirmware } from './whatsminer/whatsminer';

/** Asked in this order. Aftermarket firmware also calls itself Antminer, so it comes before that. */
export const firmwares: Firmware[] = [
  axeosFirmware,
  luxosFirmware,
  vnishFirmware,
  braiinsFirmware,
  avalonFirmware,
  antminerFirmware,
  whatsminerFirmware,
  avalonTextFirmware,
];
