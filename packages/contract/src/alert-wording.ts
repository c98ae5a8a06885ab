import type { AlertCause, AlertKind } from './alerts';
import { describeFault } from './fault-wording';
import { inEachLocale, type Locale, type Localized } from './locale';
import type { ReportedPool } from './reports';
import { scheduleActionNames } from './schedules';

export const alertTitles: Record<AlertKind, Localized> = {
  overTemp: { en: 'Too hot', 'pt-BR': 'Muito quente' },
  lowHashrate: { en: 'Low hashrate', 'pt-BR': 'Hashrate baixo' },
  offline: { en: 'Offline', 'pt-BR': 'Sem conexão' },
  hardwareFault: { en: 'Hardware fault', 'pt-BR': 'Falha de hardware' },
  scheduleMissed: { en: 'Schedule missed', 'pt-BR': 'Agendamento não executado' },
  unexpectedMode: { en: 'Unexpected mode change', 'pt-BR': 'Mudança de modo inesperada' },
  poolChanged: { en: 'Pool changed', 'pt-BR': 'Pool alterada' },
  poolTrouble: { en: 'Pool trouble', 'pt-BR': 'Problema na pool' },
  rebooting: { en: 'Keeps restarting', 'pt-BR': 'Reiniciando sem parar' },
};

function foreignPoolWording({ url, worker, spare }: ReportedPool & { spare?: boolean }): Localized {
  const pool = { en: `${url} as ${worker}`, 'pt-BR': `${url} como ${worker}` };
  return {
    en: `${spare ? 'A pool slot holds' : 'Mining to'} ${pool.en}, which you did not apply.`,
    'pt-BR': `${spare ? 'A lista de pools tem' : 'Minerando em'} ${pool['pt-BR']}, o que você não aplicou.`,
  };
}

function wordings(
  { type, params }: AlertCause,
  model: string,
  figure: (value: number) => string,
): Localized {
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
        en: `Fell to ${percent}% of its expected rate. The minimum is ${min}%.`,
        'pt-BR': `Caiu para ${percent}% do esperado. O mínimo é ${min}%.`,
      };
    }
    case 'offline':
      return {
        en: `No report for at least ${figure(params.minutes)} min.`,
        'pt-BR': `Sem enviar dados há pelo menos ${figure(params.minutes)} min.`,
      };
    case 'hardwareFault':
      return inEachLocale((locale) =>
        params.codes.map((code) => `${describeFault(code, model, locale)}.`).join(' '),
      );
    case 'scheduleMissed': {
      const action = scheduleActionNames[params.action];
      const [when, quando] = params.time
        ? [`at ${params.time}`, `às ${params.time}`]
        : ['at the end of its pause', 'no fim da pausa'];
      return {
        en: `“${action.en}” ${when} was not confirmed. Check the machine.`,
        'pt-BR': `“${action['pt-BR']}” ${quando} não foi confirmado. Confira a máquina.`,
      };
    }
    case 'unexpectedMode':
      if (params.putBackToSleep) {
        return {
          en: 'Woke up by itself, so Rigdeck told it to hibernate again.',
          'pt-BR': 'Despertou sozinha, e o Rigdeck mandou que hibernasse de novo.',
        };
      }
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
      return inEachLocale((locale) =>
        [params, ...(params.others ?? []).map((pool) => ({ ...pool, spare: true }))]
          .map((pool) => foreignPoolWording(pool)[locale])
          .join(' '),
      );
    case 'poolTrouble':
      return params.reason === 'backup'
        ? {
            en: `Mining to its backup pool, ${params.url}. Check its first pool.`,
            'pt-BR': `Minerando na pool reserva, ${params.url}. Confira a pool principal.`,
          }
        : {
            en: 'Its pool rejects more than half of its shares.',
            'pt-BR': 'A pool rejeita mais da metade dos shares.',
          };
    case 'rebooting':
      return {
        en: 'Restarted by itself at least three times in 30 minutes.',
        'pt-BR': 'Reiniciou sozinha pelo menos três vezes em 30 minutos.',
      };
  }
}

const figures: Localized<Intl.NumberFormat> = {
  en: new Intl.NumberFormat('en', { maximumFractionDigits: 1 }),
  'pt-BR': new Intl.NumberFormat('pt-BR', { maximumFractionDigits: 1 }),
};

export function alertMessage(alert: AlertCause & { machineModel: string }, locale: Locale): string {
  return wordings(alert, alert.machineModel, (value) => figures[locale].format(value))[locale];
}
