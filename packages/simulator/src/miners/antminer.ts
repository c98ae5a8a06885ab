import { isDeepStrictEqual } from 'node:util';
import type { PoolSlot } from '@rigdeck/contract';
import { flatStats, nestedStats } from './antminer-stats';
import { invalidCommand, parseCommand, poolsReply, reply } from './cgminer';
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

function workModeOf({ asleep, state }: Machine, { workModes }: Series): number {
  if (asleep) return workModes.sleep;
  return state.lowPower ? workModes.lowPower : 0;
}

/** The settings are replaced whole: pools that were left out are gone, and so is the profile. */
function saveSettings(
  machine: Machine,
  series: Series,
  slots: PoolSlot[],
  workMode: number,
  others: object,
): void {
  const { state } = machine;
  Object.assign(state.settings, others);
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
  machine.defaultSettings({
    'bitmain-fan-ctrl': true,
    'bitmain-fan-pwm': '90',
    'bitmain-freq': '675',
    'bitmain-freq-level': '95',
  });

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
            ...state.settings,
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

interface JsonSettings extends Record<string, unknown> {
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
    stats: (nested) => (nested ? nestedStats(machine, model) : flatStats(machine, model)),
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
          const request = parseRequest<JsonSettings>(body);
          if (machine.faults.wantsText && typeof request['miner-mode'] !== 'string') {
            return { body: { stats: 'error', code: 'M001', msg: 'Illegal request!' } };
          }
          // Its script splits the body at a space and loses a backslash. It then saves blanks.
          const parsed: typeof request = /[ \\]/.test(body) ? {} : request;
          // It goes by `miner-mode` alone, although it reads back as `bitmain-work-mode`.
          const { pools = [], 'miner-mode': workMode = 0 } = parsed;
          const slots = pools.map(({ url, user, pass }, slot) => ({
            url,
            worker: user === 'null' ? (state.pools[slot]?.worker ?? '') : user,
            password: pass === 'null' ? (state.pools[slot]?.password ?? '') : pass,
          }));
          saveSettings(machine, series, slots, Number(workMode), {
            'bitmain-fan-ctrl': parsed['bitmain-fan-ctrl'] ?? false,
            'bitmain-fan-pwm': parsed['bitmain-fan-pwm'] ?? '100',
            'bitmain-freq-level': parsed['freq-level'] ?? '100',
          });
          return { body: { stats: 'success', code: 'M000', msg: 'OK!' } };
        }
        case 'GET /cgi-bin/get_blink_status.cgi':
          return { body: { blink: state.light } };
        case 'POST /cgi-bin/blink.cgi': {
          const { blink } = parseRequest<{ blink: unknown }>(body);
          if (machine.faults.wantsText && typeof blink !== 'string') return { status: 400 };
          const on = blink === (machine.faults.wantsText ? 'true' : true);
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

/** The script replaces only these escapes, one after another. */
function decodeField(field: string): string {
  return [...'#$%&,+:;<=>?@[]^{|}/'].reduce(
    (text, character) => text.replaceAll(encodeURIComponent(character), () => character),
    field.replaceAll('+', ' '),
  );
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
      const values = body.split('&').map((field) => decodeField(field).replace(/^\w+=/, ''));
      const slots = SLOTS.map((slot) => {
        const [url = '', worker = '', password = ''] = values.slice(slot * 3);
        return { url, worker, password };
      });
      saveSettings(machine, series, slots, Number(form.get('_ant_work_mode')), {
        'bitmain-fan-ctrl': values[11] === 'true',
        'bitmain-fan-pwm': values[12],
        'bitmain-freq': values[13],
      });
      return { body: 'ok' };
    },
  };
  return antminerProtocols(machine, series);
}
