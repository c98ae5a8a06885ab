import {
  alertMessage,
  inEachLocale,
  type FleetEvent,
  type Localized,
  type Severity,
} from '@rigdeck/contract';

export const putBackParams = { mode: 'running', putBackToSleep: true } as const;

interface EventWording {
  severity: Severity;
  title: Localized;
  message: Localized;
}

/** A site's return is critical too, so that it reaches whoever was told of its outage. */
export const fleetEvents: Record<FleetEvent, EventWording> = {
  agentDown: {
    severity: 'critical',
    title: { en: 'Relay not connected', 'pt-BR': 'Relay sem conexão' },
    message: {
      en: 'The relay has lost its link, so its machines cannot be watched or switched. They may still be mining. Check its power and internet.',
      'pt-BR':
        'O relay perdeu a conexão, e não é possível acompanhar nem comandar as máquinas. Elas podem estar minerando. Confira a energia e a internet dele.',
    },
  },
  agentBack: {
    severity: 'critical',
    title: { en: 'Relay is back', 'pt-BR': 'Relay de volta' },
    message: { en: 'The relay is connected again.', 'pt-BR': 'O relay está conectado de novo.' },
  },
  machinesDown: {
    severity: 'critical',
    title: { en: 'No machine answers', 'pt-BR': 'Nenhuma máquina responde' },
    message: {
      en: 'The relay is connected, but all of its machines have stopped answering. Check their power and network.',
      'pt-BR':
        'O relay está conectado, mas todas as máquinas dele pararam de responder. Confira a energia e a rede delas.',
    },
  },
  machinesBack: {
    severity: 'critical',
    title: { en: 'Machines answer again', 'pt-BR': 'Máquinas respondem de novo' },
    message: {
      en: 'Machines are answering again. You will be told of any that stay offline.',
      'pt-BR':
        'As máquinas voltaram a responder. Se alguma continuar sem conexão, você receberá um aviso.',
    },
  },
  faultHold: {
    severity: 'warning',
    title: { en: 'Kept asleep for a fault', 'pt-BR': 'Hibernação mantida por falha' },
    message: {
      en: 'It was hibernated with a fault, so no schedule will wake it. Tap Run once it is mended.',
      'pt-BR':
        'Ela foi hibernada com uma falha, e nenhum agendamento vai despertá-la. Ligue-a depois do conserto.',
    },
  },
  heatHold: {
    severity: 'critical',
    title: { en: 'Heat guard', 'pt-BR': 'Proteção contra calor' },
    message: {
      en: 'It stayed too hot, so it was told to hibernate. Only you can wake it.',
      'pt-BR':
        'Ela continuou muito quente e recebeu a ordem de hibernar. Só você pode despertá-la.',
    },
  },
  wakeSkipped: {
    severity: 'warning',
    title: { en: 'Not woken', 'pt-BR': 'Despertar ignorado' },
    message: {
      en: 'A schedule did not wake it, because it is kept asleep or in repair.',
      'pt-BR':
        'Um agendamento não a despertou, porque ela é mantida em hibernação ou está em reparo.',
    },
  },
  putBackToSleep: {
    severity: 'warning',
    title: { en: 'Sent back to sleep', 'pt-BR': 'De volta à hibernação' },
    message: inEachLocale((locale) =>
      alertMessage({ type: 'unexpectedMode', params: putBackParams, machineModel: '' }, locale),
    ),
  },
  keepsWaking: {
    severity: 'critical',
    title: { en: 'Will not stay asleep', 'pt-BR': 'Não fica em hibernação' },
    message: {
      en: 'It is running after three tries in an hour to put it back to sleep. Check the machine.',
      'pt-BR': 'Ela está ligada após três tentativas de hiberná-la em uma hora. Confira a máquina.',
    },
  },
};
