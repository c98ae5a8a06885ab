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
    localOnly:
      'This server works only on its own computer. Start it with --miner %{placeholder}, and it runs the relay for you.',
    install:
      'Use a computer with Node.js that stays on in the machine’s network. Install the relay from this server, with sudo before npm if it asks for permission:',
    copyInstall: 'Copy install command',
    copyCa:
      'The copied command also writes ca.pem, this server’s certificate. If you type it instead, first copy tls/ca.pem from the server’s data folder.',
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
      'Este servidor só funciona no próprio computador. Inicie-o com --miner %{placeholder} e ele executa o relay para você.',
    install:
      'Use um computador com Node.js que fique ligado na rede da máquina. Instale o relay a partir deste servidor, com sudo antes do npm se faltar permissão:',
    copyInstall: 'Copiar comando de instalação',
    copyCa:
      'O comando copiado também grava o ca.pem, o certificado deste servidor. Se preferir digitá-lo, copie antes o tls/ca.pem da pasta de dados do servidor.',
    run: 'Depois execute isto, com o endereço da máquina no lugar de %{placeholder}:',
    addressPlaceholder: 'IP_DA_MAQUINA',
    copy: 'Copiar comando',
  },
});
