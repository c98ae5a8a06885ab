import { defineStrings } from '@/lib/i18n';

export const agentStrings = defineStrings({
  en: {
    copied:
      '%{name} has two relays running from copies of one data folder. Only the older one is used. Stop one of them.',
    folder_unwritable:
      '%{name} cannot switch machines, since the relay cannot write to its data folder. Check that its disk is neither full nor read-only.',
    journal_damaged:
      '%{name} lost part of its command journal, perhaps in a power cut. Check any machine whose command is unconfirmed.',

    title: 'Start the relay',
    localOnly: 'This server’s address works only on its own computer, so run the relay there.',
    install:
      'Use a computer with Node.js that stays on in the machine’s network. Get the relay’s package from whoever runs the server (“npm pack -w apps/agent” makes it), and install it:',
    copyCa:
      'Copy ca.pem to the same folder. It is tls/ca.pem in the server’s data folder, usually ~/.rigdeck.',
    run: 'Then run this, with the machine’s address in place of %{placeholder}:',
    addressPlaceholder: 'MINER_ADDRESS',
    copy: 'Copy command',
  },
  'pt-BR': {
    copied:
      '%{name} tem dois relays em execução, com cópias da mesma pasta de dados. Só o mais antigo é usado. Pare um deles.',
    folder_unwritable:
      '%{name} não pode comandar as máquinas, pois o relay não consegue gravar na pasta de dados. Confira se o disco não está cheio nem somente para leitura.',
    journal_damaged:
      '%{name} perdeu parte do registro de comandos, talvez em uma queda de energia. Confira as máquinas com comando sem confirmação.',

    title: 'Inicie o relay',
    localOnly:
      'O endereço deste servidor só funciona no próprio computador dele, então execute o relay lá.',
    install:
      'Use um computador com Node.js que fique ligado na rede da máquina. Peça o pacote do relay a quem administra o servidor (ele é gerado com “npm pack -w apps/agent”) e instale-o:',
    copyCa:
      'Copie o ca.pem para a mesma pasta. Ele fica em tls/ca.pem, na pasta de dados do servidor, em geral ~/.rigdeck.',
    run: 'Depois execute isto, com o endereço da máquina no lugar de %{placeholder}:',
    addressPlaceholder: 'IP_DA_MAQUINA',
    copy: 'Copiar comando',
  },
});
