import { defineStrings } from '@/lib/i18n';

export const faultStrings = defineStrings({
  en: {
    boardHeat: 'Too hot: a board at %{temp}, limit %{limit}',
    chipHeat: 'Too hot: a chip at %{temp}, limit %{limit}',
    heat: 'Too hot',
    deadBoard: 'Not hashing',
    stoppedFan: 'Stopped',
    ofExpected: '%{title}: %{percent} of expected',
  },
  'pt-BR': {
    boardHeat: 'Muito quente: placa a %{temp}, limite de %{limit}',
    chipHeat: 'Muito quente: chip a %{temp}, limite de %{limit}',
    heat: 'Muito quente',
    deadBoard: 'Sem minerar',
    stoppedFan: 'Parada',
    ofExpected: '%{title}: %{percent} do esperado',
  },
});
