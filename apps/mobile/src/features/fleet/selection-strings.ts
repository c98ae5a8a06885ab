import { defineStrings } from '@/lib/i18n';

export const selectionStrings = defineStrings({
  en: {
    selected: {
      zero: 'Tap the machines to select them',
      one: '1 selected',
      other: '%{count} selected',
    },
    endSelection: 'End selection',
    moreActions: 'More actions',
    addSchedule: 'Add a schedule',
    byPower: 'Select by kW',
    byPowerShort: 'By kW',
    byPowerAdvice:
      'Adds running machines from those that the list shows, the least efficient first, until the selection reaches this load.',
    kilowatts: 'Load to shed, in kW',
    kilowattsInvalid: 'Enter a number such as 1500 or 12.5.',
    unknownDraw: {
      one: '1 machine reports no watts, so it is not picked.',
      other: '%{count} machines report no watts, so they are not picked.',
    },
    picked: {
      zero: 'No machine can be picked.',
      one: '1 machine: %{power}.',
      other: '%{count} machines: %{power}.',
    },
    fallsShort: 'The machines in the list do not reach your figure.',
    selectThem: 'Select them',
  },
  'pt-BR': {
    selected: {
      zero: 'Toque nas máquinas para selecionar',
      one: '1 selecionada',
      other: '%{count} selecionadas',
    },
    endSelection: 'Encerrar seleção',
    moreActions: 'Mais ações',
    addSchedule: 'Adicionar agendamento',
    byPower: 'Selecionar por kW',
    byPowerShort: 'Por kW',
    byPowerAdvice:
      'Acrescenta máquinas que estão minerando, entre as que a lista mostra e das menos eficientes primeiro, até a seleção atingir esta carga.',
    kilowatts: 'Carga a cortar, em kW',
    kilowattsInvalid: 'Informe um número como 1500 ou 12,5.',
    unknownDraw: {
      one: '1 máquina não informa o consumo e fica de fora.',
      other: '%{count} máquinas não informam o consumo e ficam de fora.',
    },
    picked: {
      zero: 'Nenhuma máquina pode ser escolhida.',
      one: '1 máquina: %{power}.',
      other: '%{count} máquinas: %{power}.',
    },
    fallsShort: 'As máquinas da lista não atingem esse valor.',
    selectThem: 'Selecionar essas',
  },
});
