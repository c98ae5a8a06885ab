import { defineStrings } from '@/lib/i18n';

export const reviewStrings = defineStrings({
  en: {
    title: 'Review your account',
    intro:
      'The reset signed everyone out, but earlier changes are still in place. Undo anything that was not you.',
    changes: 'Pool and schedule changes, last 30 days',
    noChanges: 'No pool or schedule was changed.',
    openPools: 'Check your pools',
    openSchedules: 'Check your schedules',
    done: 'I have checked these',
  },
  'pt-BR': {
    title: 'Revise sua conta',
    intro:
      'A redefinição desconectou todos, mas o que foi alterado antes continua valendo. Desfaça tudo o que não foi você.',
    changes: 'Mudanças em pools e agendamentos, últimos 30 dias',
    noChanges: 'Nenhuma pool ou agendamento foi alterado.',
    openPools: 'Conferir suas pools',
    openSchedules: 'Conferir seus agendamentos',
    done: 'Já conferi',
  },
});
