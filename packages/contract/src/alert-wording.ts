import type { AlertCause, AlertKind } from './alerts';
import type { Locale, Localized } from './locale';
import { scheduleActionNames } from './schedules';

export const alertTitles: Record<AlertKind, Localized> = {
  overTemp: { en: 'Too hot', 'pt-BR': 'Muito quente' },
  lowHashrate: { en: 'Low hashrate', 'pt-BR': 'Hashrate baixo' },
  offline: { en: 'Offline', 'pt-BR': 'Sem conexão' },
  hardwareFault: { en: 'Hardware fault', 'pt-BR': 'Falha de hardware' },
  scheduleMissed: { en: 'Schedule missed', 'pt-BR': 'Agendamento não executado' },
  unexpectedMode: { en: 'Unexpected mode change', 'pt-BR': 'Mudança de modo inesperada' },
  poolChanged: { en: 'Pool changed', 'pt-BR': 'Pool alterada' },
};

function wordings({ type, params }: AlertCause, figure: (value: number) => string): Localized {
  switch (type) {
    case 'overTemp': {
      const [temp, limit] = [params.tempC, params.limitC].map((c) => `${figure(c)}\u00a0°C`);
      const chip = params.sensor === 'chip';
      return {
        en: `A ${params.sensor} reached ${temp}. The limit is ${limit}.`,
        'pt-BR': `${chip ? 'Um chip' : 'Uma placa'} chegou a ${temp}. O limite é ${limit}.`,
      };
    }
    case 'lowHashrate': {
      if (params.percent === null) {
        return { en: 'Running, but not hashing.', 'pt-BR': 'Ligada, mas sem minerar.' };
      }
      const [percent, min] = [figure(Math.floor(params.percent)), figure(params.minPercent)];
      return {
        en: `Hashing at ${percent}% of its expected rate. The minimum is ${min}%.`,
        'pt-BR': `Minerando a ${percent}% do esperado. O mínimo é ${min}%.`,
      };
    }
    case 'offline':
      return {
        en: `No report for ${figure(params.minutes)} min.`,
        'pt-BR': `Sem enviar dados há ${figure(params.minutes)} min.`,
      };
    case 'hardwareFault':
      return {
        en: `The machine reports a fault: ${params.codes.join(', ')}.`,
        'pt-BR': `A máquina informa uma falha: ${params.codes.join(', ')}.`,
      };
    case 'scheduleMissed': {
      const action = scheduleActionNames[params.action];
      return {
        en: `“${action.en}” at ${params.time} was not confirmed. Check the machine.`,
        'pt-BR': `“${action['pt-BR']}” às ${params.time} não foi confirmado. Confira a máquina.`,
      };
    }
    case 'unexpectedMode':
      return params.mode === 'running'
        ? {
            en: 'Started running, and no command asked for it.',
            'pt-BR': 'Voltou a minerar sem que nenhum comando pedisse.',
          }
        : {
            en: 'Went into hibernation, and no command asked for it.',
            'pt-BR': 'Entrou em hibernação sem que nenhum comando pedisse.',
          };
    case 'poolChanged':
      return {
        en: `Mining to ${params.url} as ${params.worker}, which you did not apply.`,
        'pt-BR': `Minerando em ${params.url} como ${params.worker}, o que você não aplicou.`,
      };
  }
}

const figures: Localized<Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en', { maximumFractionDigits: 1 }),
  'pt-BR': new Intl.NumberFormat('pt-BR', { maximumFractionDigits: 1 }),
};

export function alertMessage(cause: AlertCause, locale: Locale): string {
  return wordings(cause, (value) => figures[locale].format(value))[locale];
}
