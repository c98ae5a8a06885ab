import { defineStrings } from '@/lib/i18n';

export const adStrings = defineStrings({
  en: {
    mark: 'Ad',
    houseHeadline: 'Skip the peak tariff',
    houseBody: 'Rigdeck schedules put machines to sleep while power costs most.',
  },
  'pt-BR': {
    mark: 'Anúncio',
    houseHeadline: 'Fuja do horário de ponta',
    houseBody: 'Com os agendamentos do Rigdeck, as máquinas hibernam quando a energia custa mais.',
  },
});
