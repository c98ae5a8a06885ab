import { numbered, reply, unixTime } from './cgminer';
import type { Machine } from './machine';

const sensors = (tempC: number): number[] =>
  [18, 16, 1, 0].map((cooler) => tempC && tempC - cooler);

/** The layout that every Antminer has, and that aftermarket firmware keeps. */
export function flatStats(machine: Machine, model: string, Mode = 2): object {
  const unusedConnector = { dead: true, hashrateGhs: 0, tempC: 0, chipTempC: 0 };
  const boards = [...machine.boards, unusedConnector].map((board, index) => ({
    [`chain_acn${index + 1}`]: board.dead ? 0 : 65,
    [`chain_rate${index + 1}`]: board.dead ? '' : board.hashrateGhs.toFixed(2),
    [`temp_pcb${index + 1}`]: sensors(board.tempC).join('-'),
    [`temp_chip${index + 1}`]: sensors(board.chipTempC).join('-'),
  }));
  const figures = {
    Elapsed: machine.uptimeS,
    'GHS 5s': machine.hashrateGhs.toFixed(2),
    Mode,
    miner_count: machine.liveBoards.length,
    fan_num: 4,
    ...numbered('fan', [...machine.fans(4, 5400), 0, 0]),
    ...Object.assign({}, ...boards),
    total_rateideal: machine.expectedGhs,
    rate_unit: 'GH',
    chain_power: `${machine.powerW} W`,
  };
  return reply('S', 70, 'CGMiner stats', { STATS: [{ BMMiner: '1.0.0', Type: model }, figures] });
}

/** The layout that came with the 19-series. */
export function nestedStats(machine: Machine, model: string): object {
  const figures = {
    elapsed: machine.uptimeS,
    rate_5s: machine.hashrateGhs,
    rate_ideal: machine.expectedGhs,
    rate_unit: 'GH/s',
    fan_num: 4,
    fan: machine.fans(4, 4200),
    watt: machine.powerW,
    chain_num: machine.liveBoards.length,
    chain: machine.liveBoards.map(({ index, hashrateGhs, tempC, chipTempC }) => ({
      index,
      rate_real: hashrateGhs,
      temp_pcb: sensors(tempC),
      temp_chip: sensors(chipTempC),
    })),
  };
  return { STATUS: { STATUS: 'S', when: unixTime() }, INFO: { type: model }, STATS: [figures] };
}
