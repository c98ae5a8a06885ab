import type { Limitation, Locale, Localized } from '@rigdeck/contract';
import type { RowProblem } from '../fleet/rows';

/** Each gives the cause and then the remedy. */
export const troubleWording = {
  unreachable: {
    en: 'No answer. Check that the miner is on, on the same network as this relay, and still at this address. Listing a range lets the relay follow a miner that moves.',
    'pt-BR':
      'Sem resposta. Confira se a máquina está ligada, na mesma rede do relay e ainda neste endereço. Com uma faixa de endereços na lista, o relay encontra a máquina quando o endereço dela muda.',
  },
  wrong_password: {
    en: 'Wrong password. Put this miner’s username and password in the miners file.',
    'pt-BR': 'Senha incorreta. Informe o usuário e a senha desta máquina no arquivo de máquinas.',
  },
  write_api_off: {
    en: 'Its write API is off. In WhatsMinerTool, change the factory password and switch the API on. Then put the new password in the miners file.',
    'pt-BR':
      'A API de escrita está desligada. No WhatsMinerTool, troque a senha de fábrica e ative a API. Depois informe a nova senha no arquivo de máquinas.',
  },
  unknown_firmware: {
    en: 'Unknown firmware. Something answers here, but not as a supported miner. Check the address and ports, and the list of supported firmware.',
    'pt-BR':
      'Firmware desconhecido. Algo responde aqui, mas não como uma máquina compatível. Confira o endereço, as portas e a lista de firmwares compatíveis.',
  },
  not_ready: {
    en: 'It is still starting. Wait a few minutes.',
    'pt-BR': 'A máquina ainda está iniciando. Aguarde alguns minutos.',
  },
  refused: {
    en: 'It refuses to be read. In the miner’s own settings, allow API access from this relay’s address.',
    'pt-BR':
      'A máquina recusa a leitura. Nas configurações dela, libere o acesso à API para o endereço deste relay.',
  },
  duplicate: {
    en: 'This machine also answers at another listed address, and is watched there. List it only once.',
    'pt-BR':
      'Esta máquina também responde em outro endereço da lista e é acompanhada por lá. Liste-a só uma vez.',
  },
  identity_lost: {
    en: 'It no longer gives its serial or MAC address, so it may be another machine. Wait for it to finish starting, or restart it.',
    'pt-BR':
      'Ela deixou de informar o número de série e o MAC, então pode ser outra máquina. Espere terminar de iniciar ou reinicie-a.',
  },
  no_address: {
    en: 'Its last address is no longer listed, or now belongs to another machine. List its present address, or unbind it in the app.',
    'pt-BR':
      'O último endereço dela saiu da lista ou agora é de outra máquina. Inclua o endereço atual na lista ou desvincule a máquina no app.',
  },
  over_limit: {
    en: 'This relay already serves 5,000 machines. Move some to another relay.',
    'pt-BR': 'Este relay já atende 5.000 máquinas. Passe algumas para outro relay.',
  },
  agent_folder_unwritable: {
    en: 'This relay cannot write to its data folder, so it watches but does not switch. Check that the disk is neither full nor read-only.',
    'pt-BR':
      'Este relay não consegue gravar na pasta de dados, por isso acompanha, mas não comanda. Confira se o disco não está cheio nem somente para leitura.',
  },
  no_identity: {
    en: 'It has no serial or MAC address, so the relay cannot be sure to switch the right machine. Update its firmware, or switch it on its own page.',
    'pt-BR':
      'Ela não tem número de série nem MAC, então o relay não tem como garantir que comandaria a máquina certa. Atualize o firmware ou use a página da própria máquina.',
  },
  one_time_codes: {
    en: 'It asks for a one-time code with some commands, which the relay cannot give. To send those from Rigdeck, turn OTP off on its own page.',
    'pt-BR':
      'Ela pede um código de uso único em alguns comandos, e o relay não tem como fornecê-lo. Para enviá-los pelo Rigdeck, desative o OTP na página da própria máquina.',
  },
  web_server_down: {
    en: 'Its web server does not answer, though port 4028 does, so it cannot be switched. Check its web port, or turn its power off and on.',
    'pt-BR':
      'O servidor web dela não responde, embora a porta 4028 responda, então ela não pode ser comandada. Confira a porta web ou desligue e religue a energia.',
  },
  api_port_down: {
    en: 'Port 4433 does not answer, and this firmware stays asleep only when told through that port. Restart the miner, or check the firewall.',
    'pt-BR':
      'A porta 4433 não responde, e este firmware só permanece hibernando quando recebe o comando por ela. Reinicie a máquina ou confira o firewall.',
  },
  watch_only_firmware: {
    en: 'Rigdeck watches this firmware but does not switch it. Switch it on its own page.',
    'pt-BR':
      'O Rigdeck acompanha este firmware, mas não envia comandos a ele. Use a página da própria máquina.',
  },
} satisfies Record<RowProblem | Limitation, Localized>;

const en = {
  title: 'Rigdeck relay',
  connecting: 'Connecting',
  connected: 'Connected to the server',
  disconnected: 'Not connected',
  claimCode: 'Claim code',
  claimHelp:
    'In the Rigdeck app, tap Add machine and scan a QR code below, or type a serial and this code. The code changes every 30 minutes.',
  claimed: 'This relay belongs to an account',
  claimedHelp: 'Its other machines are under Add machine in the app, and need no code.',
  minersFile: 'The last edit of the miners file was not applied',
  machines: 'Machines',
  counts: (answering: string, attention: string) =>
    `Answering: ${answering} · Need attention: ${attention}`,
  searchLabel: 'Name, serial or address',
  search: 'Search',
  refresh: 'Refresh',
  previous: 'Previous',
  next: 'Next',
  pageOf: (page: number, pages: number) => `Page ${page} of ${pages}`,
  noMatch: 'No machine matches. Try part of a name, serial or address.',
  noneYet: 'No miner found yet. Check the addresses that the relay was given, and refresh.',
  qrFor: (serial: string) => `QR code for ${serial}`,
  running: 'Running',
  hibernating: 'Hibernating',
  faulty: 'Faulty',
  offline: 'Offline',
  unreadable: 'Cannot be read',
  looking: 'Looking',
  bound: 'Bound',
  notBound: 'Not bound',
  faults: 'Fault codes',
};

export const pageWording: Record<Locale, typeof en> = {
  en,
  'pt-BR': {
    title: 'Relay Rigdeck',
    connecting: 'Conectando',
    connected: 'Conectado ao servidor',
    disconnected: 'Sem conexão',
    claimCode: 'Código de vínculo',
    claimHelp:
      'No app Rigdeck, toque em Adicionar máquina e leia um QR code abaixo, ou digite um número de série e este código. O código muda a cada 30 minutos.',
    claimed: 'Este relay pertence a uma conta',
    claimedHelp:
      'As outras máquinas dele aparecem em Adicionar máquina, no app, e dispensam o código.',
    minersFile: 'A última edição do arquivo de máquinas não foi aplicada',
    machines: 'Máquinas',
    counts: (answering, attention) =>
      `Respondendo: ${answering} · Precisam de atenção: ${attention}`,
    searchLabel: 'Nome, número de série ou endereço',
    search: 'Buscar',
    refresh: 'Atualizar',
    previous: 'Anterior',
    next: 'Próxima',
    pageOf: (page, pages) => `Página ${page} de ${pages}`,
    noMatch: 'Nenhuma máquina encontrada. Tente parte do nome, do número de série ou do endereço.',
    noneYet:
      'Nenhuma máquina encontrada ainda. Confira os endereços informados ao relay e atualize a página.',
    qrFor: (serial) => `QR code de ${serial}`,
    running: 'Minerando',
    hibernating: 'Hibernando',
    faulty: 'Com falha',
    offline: 'Sem conexão',
    unreadable: 'Sem leitura',
    looking: 'Procurando',
    bound: 'Vinculada',
    notBound: 'Não vinculada',
    faults: 'Códigos de falha',
  },
};
