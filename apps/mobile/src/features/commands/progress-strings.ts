import { defineStrings } from '@/lib/i18n';

export const progressStrings = defineStrings({
  en: {
    unknownMachine: 'Unbound machine',
    progress: 'Progress',
    doneOf: '%{done} of %{total} done',
    underWay: 'Under way',
    finished: 'Finished',
    all: 'All',
    pending: 'Waiting',
    notDone: 'Not done',
    noneHere: 'No machines here',
    stop: 'Stop the rest',
    retryFailed: 'Retry the %{count} not done',
    activeBatch: '%{order}: %{pending} of %{total} to go',
    view: 'View',
    restored: 'Restored',
    restoreTitle: 'Restore these machines?',
    restoreMessage:
      'Each one takes the mode that it would have had without this hibernation. Those that should be running start in waves. Those that were already asleep, or are held for another reason, stay asleep.',
    openRestore: 'See the restore',
    notNeeded: { one: '1 more needed no change.', other: '%{count} more needed no change.' },
    askedUntil: 'Set to sleep until %{when}.',
    askedUntilWoken: 'Set to sleep until woken or restored.',
    kept: {
      one: '1 machine is kept asleep until woken',
      other: '%{count} machines are kept asleep until woken',
    },
    keptUntil: {
      one: '1 machine is kept asleep until %{when}',
      other: '%{count} machines are kept asleep until %{when}',
    },
    batches: 'Past batches',
    batchOf: { one: '%{order} · 1 machine', other: '%{order} · %{count} machines' },
    noBatches: 'No batches yet',
    noBatchesMessage:
      'Select machines on Fleet to switch them together. Each batch shows here, as does each rule that ran.',
  },
  'pt-BR': {
    unknownMachine: 'Máquina desvinculada',
    progress: 'Andamento',
    doneOf: 'Concluídas: %{done} de %{total}',
    underWay: 'Em andamento',
    finished: 'Encerrado',
    all: 'Todas',
    pending: 'Pendentes',
    notDone: 'Não concluídas',
    noneHere: 'Nenhuma máquina aqui',
    stop: 'Parar as restantes',
    retryFailed: { one: 'Repetir a não concluída', other: 'Repetir as %{count} não concluídas' },
    activeBatch: '%{order}: %{pending} de %{total} em andamento',
    view: 'Ver',
    restored: 'Restaurado',
    restoreTitle: 'Restaurar estas máquinas?',
    restoreMessage:
      'Cada uma volta ao modo em que estaria sem esta hibernação. As que deveriam minerar partem em ondas. As que já hibernavam, ou estão retidas por outro motivo, continuam hibernando.',
    openRestore: 'Ver a restauração',
    notNeeded: {
      one: 'Mais 1 não precisou mudar.',
      other: 'Outras %{count} não precisaram mudar.',
    },
    askedUntil: 'Hibernação pedida até %{when}.',
    askedUntilWoken: 'Hibernação pedida até você despertá-las ou restaurá-las.',
    kept: {
      one: '1 máquina hiberna até você despertá-la',
      other: '%{count} máquinas hibernam até você despertá-las',
    },
    keptUntil: {
      one: '1 máquina hiberna até %{when}',
      other: '%{count} máquinas hibernam até %{when}',
    },
    batches: 'Lotes anteriores',
    batchOf: { one: '%{order} · 1 máquina', other: '%{order} · %{count} máquinas' },
    noBatches: 'Nenhum lote ainda',
    noBatchesMessage:
      'Selecione máquinas na Frota para comandá-las juntas. Cada lote aparece aqui, assim como cada regra executada.',
  },
});
