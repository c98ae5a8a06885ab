import type { Locale, Localized } from './locale';
import { FROZEN_FIRMWARE_CODE, partFaultCode, type PartFault } from './reports';

const faults = {
  fan: {
    en: 'A fan has failed or runs at the wrong speed',
    'pt-BR': 'Uma ventoinha parou ou gira na velocidade errada',
  },
  supply: { en: 'The power supply reports a fault', 'pt-BR': 'A fonte informa uma falha' },
  sensor: {
    en: 'A temperature sensor does not answer',
    'pt-BR': 'Um sensor de temperatura não responde',
  },
  overheated: { en: 'It reports overheating', 'pt-BR': 'Ela informa superaquecimento' },
  board: {
    en: 'A hashboard is missing or has failed',
    'pt-BR': 'Uma placa está ausente ou com defeito',
  },
  ambient: { en: 'The air around it is too hot', 'pt-BR': 'O ambiente está quente demais' },
  pool: { en: 'It cannot work with its pool', 'pt-BR': 'Ela não consegue trabalhar com a pool' },
  halted: { en: 'A fault has stopped its mining', 'pt-BR': 'Uma falha interrompeu a mineração' },
  slow: { en: 'It reports a low hashrate', 'pt-BR': 'Ela informa hashrate baixo' },
} satisfies Record<string, Localized>;

/** The agent's own codes mean nothing to a repair shop, so only their words are shown. */
const agentCodes = new Map<string, Localized>([
  [
    FROZEN_FIRMWARE_CODE,
    {
      en: 'The firmware has frozen and no share is accepted. Try a restart',
      'pt-BR': 'O firmware travou e nenhum share é aceito. Tente reiniciar',
    },
  ],
  [
    'fault_list_unreadable',
    {
      en: 'It has more faults than it can list',
      'pt-BR': 'Ela tem mais falhas do que consegue listar',
    },
  ],
  [partFaultCode('sensor_failed'), faults.sensor],
]);

const partFaults = new Map<string, (number: string) => Localized>(
  Object.entries({
    board_dead: (number) => ({
      en: `Board ${number} does not hash`,
      'pt-BR': `A placa ${number} não está minerando`,
    }),
    fan_stopped: (number) => ({
      en: `Fan ${number} has stopped`,
      'pt-BR': `A ventoinha ${number} parou`,
    }),
    sensor_failed: (number) => ({
      en: `A temperature sensor on board ${number} gives no value`,
      'pt-BR': `Um sensor de temperatura da placa ${number} está sem leitura`,
    }),
  } satisfies Record<PartFault, (number: string) => Localized>),
);

const namedCodes: [RegExp, Localized][] = [
  [/^(fans|FanErr:\d+|fan\d+:lost)$/, faults.fan],
  [/^(PS:\d+|supply_fault|overcurrent|voltage_fault)$/, faults.supply],
  [/^(temp|overheat|regulator_overheat)$/, faults.overheated],
  [/^(ECHU\d+:\d+|chain\d+:(failure|disconnected))$/, faults.board],
  [/^(network|coinbase_unverified)$/, faults.pool],
  [/^rate$/, faults.slow],
  [/^(in_fault|failure)$/, faults.halted],
];

/** Other firmware has numbers too, with other meanings. */
const WHATSMINER = /whatsminer|^M\d\d/i;
const whatsminerCodes: [RegExp, Localized][] = [
  [/^1(1[01]|2\d|3[01])$/, faults.fan],
  [/^2\d\d$/, faults.supply],
  [/^3[02]\d$/, faults.sensor],
  [/^35\d$/, faults.overheated],
  [/^(4\d|5[34])\d$/, faults.board],
  [/^600$/, faults.ambient],
  [/^20([0-3]\d|40)$/, faults.pool],
  [/^23([1-4]\d|50)$/, faults.slow],
];

/** One of a report's `errorCodes` in words, with no full stop. */
export function describeFault(code: string, model: string, locale: Locale): string {
  const [, part = '', number = ''] = /^(\w+):(\d+)$/.exec(code) ?? [];
  const own = agentCodes.get(code) ?? partFaults.get(part)?.(number);
  if (own) return own[locale];
  const known = WHATSMINER.test(model) ? whatsminerCodes : namedCodes;
  const fault = known.find(([pattern]) => pattern.test(code))?.[1];
  const words: Localized = fault
    ? { en: `${fault.en} (code ${code})`, 'pt-BR': `${fault['pt-BR']} (código ${code})` }
    : { en: `The firmware reports: ${code}`, 'pt-BR': `O firmware informa: ${code}` };
  return words[locale];
}
