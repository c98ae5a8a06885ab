import { isDeepStrictEqual } from 'node:util';
import type { PoolSlot } from '@rigdeck/contract';
import { invalidCommand, numbered, parseCommand, poolsReply, reply, unixTime } from './cgminer';
import { digestGuard } from './digest-guard';
import type { Machine } from './machine';
import { notFound, parseRequest, type Protocols, type WebReply } from './servers';

const SLOTS = [0, 1, 2];

interface Series {
  model: string;
  workModes: { sleep: number; lowPower: number };
  stats(nested: boolean): object | string;
  /** Pages beyond those that every series has. */
  page(route: string, body: string): WebReply | undefined;
}

function flatStats(machine: Machine, model: string, Mode: number): object {
  const sensors = (tempC: number): string => [tempC - 18, tempC - 16, tempC - 1, tempC].join('-');
  const figures = {
    Elapsed: machine.uptimeS,
    'GHS 5s': machine.hashrateGhs.toFixed(2),
    Mode,
    fan_num: 4,
    ...numbered('fan', [...machine.fans(4, 5400), 0, 0]),
    ...numbered('temp_pcb', [...machine.temperatures('boardTempC').map(sensors), '0-0-0-0']),
    ...numbered('temp_chip', [...machine.temperatures('chipTempC').map(sensors), '0-0-0-0']),
    ...numbered('chain_acn', [65, 65, 65, 0]),
    total_rateideal: machine.expectedGhs,
    rate_unit: 'GH',
    chain_power: `${machine.powerW} W`,
  };
  return reply('S', 70, 'CGMiner stats', { STATS: [{ BMMiner: '1.0.0', Type: model }, figures] });
}

function nestedStats(machine: Machine, model: string): object {
  const chips = machine.temperatures('chipTempC');
  const sensors = (tempC = 0): number[] => [tempC - 18, tempC - 16, tempC - 1, tempC];
  const figures = {
    elapsed: machine.uptimeS,
    rate_5s: machine.hashrateGhs,
    rate_ideal: machine.expectedGhs,
    rate_unit: 'GH/s',
    fan: machine.fans(4, 4200),
    watt: machine.powerW,
    chain: machine.temperatures('boardTempC').map((tempC, index) => ({
      index,
      temp_pcb: sensors(tempC),
      temp_chip: sensors(chips[index]),
    })),
  };
  return { STATUS: { STATUS: 'S', when: unixTime() }, INFO: { type: model }, STATS: [figures] };
}

function workModeOf({ asleep, state }: Machine, { workModes }: Series): number {
  if (asleep) return workModes.sleep;
  return state.lowPower ? workModes.lowPower : 0;
}

/** The settings are replaced whole: pools that were left out are gone, and so is the profile. */
function saveSettings(machine: Machine, series: Series, slots: PoolSlot[], workMode: number): void {
  const { state } = machine;
  const pools = slots.filter(({ url }) => url);
  const samePools = isDeepStrictEqual(pools, state.pools);
  if (!samePools) machine.setPools(pools);
  if (!samePools && workMode === workModeOf(machine, series)) return;
  const sleeps = workMode === series.workModes.sleep;
  machine.write(sleeps ? 'sleep' : 'wake', () => {
    state.mode = sleeps ? 'hibernating' : 'running';
    if (!sleeps) state.lowPower = workMode === series.workModes.lowPower;
  });
}

function antminerProtocols(machine: Machine, series: Series): Protocols {
  const { state } = machine;
  const challenge = digestGuard(machine);

  function page(route: string, body: string): WebReply | undefined {
    switch (route) {
      case 'GET /cgi-bin/get_system_info.cgi':
        return {
          body: { minertype: series.model, macaddr: state.mac, serinum: state.serial ?? undefined },
        };
      case 'GET /cgi-bin/get_miner_conf.cgi':
        return {
          body: {
            pools: (machine.faults.booting ? [] : SLOTS).map((slot) => {
              const { url = '', worker = '', password = '' } = state.pools[slot] ?? {};
              return { url, user: worker, pass: password };
            }),
            'bitmain-fan-ctrl': false,
            'bitmain-fan-pwm': '100',
            'bitmain-freq': '675',
            'bitmain-freq-level': '100',
            'bitmain-work-mode': `${workModeOf(machine, series)}`,
          },
        };
      case 'GET /cgi-bin/reboot.cgi':
        machine.reboot({ mode: state.mode });
        return {};
      default:
        return series.page(route, body);
    }
  }

  return {
    http: (request) => challenge(request) ?? page(request.route, request.body),
    cgminer(text) {
      const { command, new_api = false } = parseCommand(text);
      if (command === 'stats') return series.stats(new_api);
      if (command === 'pools') return poolsReply(machine);
      if (command !== 'version') return invalidCommand();
      return reply('S', 22, 'CGMiner versions', { VERSION: [{ API: '3.1', Type: series.model }] });
    },
  };
}

interface JsonSettings {
  'miner-mode': number | string;
  pools: { url: string; user: string; pass: string }[];
}

/** An S21: JSON writes, and a sleep that port 4028 does not show. */
export function antminer(machine: Machine): Protocols {
  const { state } = machine;
  const model = 'Antminer S21';
  const series: Series = {
    model,
    workModes: { sleep: 1, lowPower: 3 },
    stats: (nested) => (nested ? nestedStats(machine, model) : flatStats(machine, model, 2)),
    page(route, body) {
      switch (route) {
        case 'GET /cgi-bin/stats.cgi':
          return { body: nestedStats(machine, model) };
        case 'GET /cgi-bin/summary.cgi': {
          const rate = { type: 'rate', status: machine.asleep ? 'e' : 's' };
          const status = [rate, ...state.errorCodes.map((type) => ({ type, status: 'e' }))];
          return { body: { SUMMARY: [{ elapsed: machine.uptimeS, status }] } };
        }
        case 'POST /cgi-bin/set_miner_conf.cgi': {
          // It goes by `miner-mode` alone, although it reads back as `bitmain-work-mode`.
          const { pools = [], 'miner-mode': workMode = 0 } = parseRequest<JsonSettings>(body);
          const slots = pools.map(({ url, user, pass }) => ({ url, worker: user, password: pass }));
          saveSettings(machine, series, slots, Number(workMode));
          return { body: { stats: 'success', code: 'M000', msg: 'OK!' } };
        }
        case 'GET /cgi-bin/get_blink_status.cgi':
          return { body: { blink: state.light } };
        case 'POST /cgi-bin/blink.cgi': {
          const on = parseRequest<{ blink: unknown }>(body).blink === true;
          machine.setLight(on);
          return { body: { code: on ? 'B000' : 'B100' } };
        }
        default:
          return notFound;
      }
    },
  };
  return antminerProtocols(machine, series);
}

/** An S17: form writes, no fault list, and stats that lack a comma. */
export function antminer17(machine: Machine): Protocols {
  const model = 'Antminer S17 Pro';
  const series: Series = {
    model,
    workModes: { sleep: 254, lowPower: 1 },
    stats: () =>
      JSON.stringify(flatStats(machine, model, workModeOf(machine, series))).replace('},{', '}{'),
    page(route, body) {
      const form = new URLSearchParams(body);
      if (route === 'POST /cgi-bin/blink.cgi') {
        const action = form.get('action');
        if (action !== 'onPageLoaded') machine.setLight(action === 'startBlink');
        return { body: { isBlinking: machine.state.light } };
      }
      if (route !== 'POST /cgi-bin/set_miner_conf.cgi') return notFound;
      // By position, as the firmware reads it.
      const values = [...form.values()];
      const slots = SLOTS.map((slot) => {
        const [url = '', worker = '', password = ''] = values.slice(slot * 3);
        return { url, worker, password };
      });
      saveSettings(machine, series, slots, Number(form.get('_ant_work_mode')));
      return { body: 'ok' };
    },
  };
  return antminerProtocols(machine, series);
}
