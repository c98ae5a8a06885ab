import { MinerError, type Controls, type Miner, type MinerAddress } from '../driver';
import { askNames, type Firmware } from '../firmware';
import { cgminerSlots, poolReading } from '../parsing/pools';
import { toIdentity, toReading } from '../parsing/reading';
import { firstRow, terahashes, textOf } from '../parsing/values';
import { queuedCgminerClient } from '../transport/cgminer';
import { aSeriesControls, nanoControls, qControls, type AvalonApi } from './controls';
import { figuresOf, modelOf, reportIn, reportReader, type Ask, type AvalonReport } from './report';
import { isAsleep, notingSleep } from './sleep';

interface ModelLine {
  models: RegExp;
  firmware: string;
  controls(api: AvalonApi, report: AvalonReport): Controls;
  chipLimitC?: number;
}

export const A_SERIES_MODELS = /^1\d/;
const NANO_CHIP_LIMIT_C = 105;
const noControls = (): Controls => ({});

const modelLines: ModelLine[] = [
  { models: A_SERIES_MODELS, firmware: 'avalon-a', controls: aSeriesControls },
  { models: /^Q$/i, firmware: 'avalon-q', controls: qControls },
  {
    models: /^nano ?3s/i,
    firmware: 'avalon-nano',
    controls: nanoControls,
    chipLimitC: NANO_CHIP_LIMIT_C,
  },
  { models: /^nano/i, firmware: 'avalon', controls: noControls, chipLimitC: NANO_CHIP_LIMIT_C },
];
/** Any other model is only watched, since its commands are not known. */
const otherLine: Omit<ModelLine, 'models'> = { firmware: 'avalon', controls: noControls };

/** `form` is the form of port 4028 in which the machine answered. */
async function avalon(address: MinerAddress, form: 'json' | 'text'): Promise<Miner> {
  const cgminer = queuedCgminerClient(address);
  const ask: Ask = (command, parameter, startBy) => {
    const text = parameter ? `${command}|${parameter}` : command;
    return cgminer(form === 'text' ? text : { command, parameter }, { startBy });
  };
  const readAnyReport = reportReader(ask);
  const first = await readAnyReport();
  const line = modelLines.find(({ models }) => models.test(modelOf(first))) ?? otherLine;
  let latest = first;

  async function readReport(): Promise<AvalonReport> {
    const report = await readAnyReport();
    // The controls were chosen by the model and version in it.
    if (report.Ver && report.Ver !== first.Ver) throw new MinerError('unknown_firmware');
    if (!report.SYSTEMSTATU && first.SYSTEMSTATU) throw new MinerError('not_ready');
    latest = report;
    return report;
  }

  const controls = line.controls({ address, ask, readReport }, first);
  controls.mode &&= notingSleep(controls.mode, { latest: () => latest, read: readReport });

  return {
    firmware: line.firmware,
    controls,
    limitation: line.controls === noControls ? 'watch_only_firmware' : undefined,
    async identify() {
      const { MODEL, MAC } = firstRow((await ask('version')).VERSION);
      return toIdentity({ model: MODEL ?? modelOf(first), mac: MAC });
    },
    async read(notes) {
      const report = await readReport();
      const figures = { ...figuresOf(report), asleep: await isAsleep(report, notes) };
      figures.hashrateThs ??= terahashes(firstRow((await ask('summary')).SUMMARY)['MHS 1m'], 'MH');
      const pools = poolReading(cgminerSlots(await ask('pools')));
      return toReading({ ...figures, ...pools, chipLimitC: line.chipLimitC });
    },
  };
}

export const avalonFirmware: Firmware = {
  async cgminer(probe) {
    const [version, stats] = await askNames(probe);
    const isAvalon = /avalon/i.test(textOf(firstRow(version.VERSION).PROD)) || reportIn(stats);
    return isAvalon ? avalon(probe.address, 'json') : undefined;
  },
};

/** Early builds that answer only the protocol's text form. */
export const avalonTextFirmware: Firmware = {
  cgminer: async ({ address, ask }) =>
    reportIn(await ask('estats')) ? avalon(address, 'text') : undefined,
};
