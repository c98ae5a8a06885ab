import { defineStrings } from '@/lib/i18n';

export const upkeepStrings = defineStrings({
  en: {
    renameTitle: 'Rename machine',
    renameAgentTitle: 'Rename site',
    name: 'Name',
    unbindTitle: 'Unbind %{name}?',
    unbind: 'Unbind',
    leftRunning: 'It keeps mining to its current pools. You can no longer switch it from here.',
    leftHibernating:
      'It stays in hibernation, and nothing will wake it. If it should mine, run it first.',
    leftOffline: 'It is offline, and stays in whatever state it is in now.',
    unbindLosses: 'Its history, alerts and schedules are deleted for good.',
    unbindAgain: 'You or a new owner can bind it again later.',
    unbound: '%{name} was unbound.',
    replaceTitle: 'Replace a relay',
    replaceIntro:
      'If the computer that ran your relay is gone, move its machines to a new one. They keep their names, history and schedules.',
    replaceTask: 'Claim the new relay',
    noCodeInLabel: 'That label holds no claim code. Scan one on the new relay’s page.',
    replaceWait:
      'Give it the addresses of all the old relay’s machines. A machine that is off now follows when the relay finds it.',
    move: 'Move my machines',
    moved: {
      one: '%{count} machine moved to the new relay.',
      other: '%{count} machines moved to the new relay.',
    },
  },
  'pt-BR': {
    renameTitle: 'Renomear máquina',
    renameAgentTitle: 'Renomear local',
    name: 'Nome',
    unbindTitle: 'Desvincular %{name}?',
    unbind: 'Desvincular',
    leftRunning: 'Ela continua minerando nas pools atuais. Você não poderá mais comandá-la daqui.',
    leftHibernating:
      'Ela continua hibernando, e nada vai despertá-la. Se ela deve minerar, coloque-a para minerar antes.',
    leftOffline: 'Ela está sem conexão e continua no estado em que estiver agora.',
    unbindLosses: 'O histórico, os alertas e os agendamentos dela são apagados para sempre.',
    unbindAgain: 'Você ou um novo dono pode vinculá-la de novo depois.',
    unbound: '%{name} foi desvinculada.',
    replaceTitle: 'Substituir um relay',
    replaceIntro:
      'Se o computador do seu relay parou de vez, passe as máquinas para um novo. Elas mantêm os nomes, o histórico e os agendamentos.',
    replaceTask: 'Vincule o novo relay',
    noCodeInLabel: 'Essa etiqueta não tem código de vínculo. Leia uma na página do novo relay.',
    replaceWait:
      'Informe a ele os endereços de todas as máquinas do relay antigo. Uma máquina desligada agora é transferida quando o relay a encontrar.',
    move: 'Transferir minhas máquinas',
    moved: {
      one: '%{count} máquina transferida para o novo relay.',
      other: '%{count} máquinas transferidas para o novo relay.',
    },
  },
});
