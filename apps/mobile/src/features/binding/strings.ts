import { defineStrings } from '@/lib/i18n';

export const bindingStrings = defineStrings({
  en: {
    title: 'Add machine',
    stepOf: 'Step %{step} of %{steps}',
    identifyTitle: 'Which machine?',
    identifyIntro: 'Scan its sticker or its QR code on your relay’s page, or type its serial.',
    scan: 'Scan a code',
    serial: 'Serial number',
    serialHint: 'No serial? Use its id from the relay’s page.',
    noAgent: 'First time here?',
    anotherAgent: 'At a new site?',
    noAgentHint: 'Set up the relay first. It finds each machine’s serial for you.',
    replaceAgent: 'Replace a relay',
    replaceAgentHint: 'Move your machines to a new computer.',

    aim: 'Hold the code inside the frame.',
    notALabel: 'That code holds no serial number. Try another one.',
    cameraDenied: 'The camera is not allowed. Allow it in the settings, or type the serial.',
    cameraFailed: 'The camera did not start. Type the serial instead.',
    openSettings: 'Open settings',
    typeInstead: 'Type it instead',

    connectTitle: 'Connect it',
    setupIntro: 'A relay, a small program on a computer near the machine, links it to Rigdeck.',
    codeIntro:
      'A relay, a small program near the machine, links it to Rigdeck. If none is running yet, see the steps below.',
    noAgentYet: 'No relay yet?',
    scannedIntro: 'The serial and the claim code were read from your relay.',
    networkTask: 'Put the machine on your network',
    ethernet: 'Ethernet',
    wifi: 'Wi-Fi',
    ethernetHow:
      'Plug it into your router or switch and turn it on. Then find its address in the router’s list of devices.',
    wifiHow:
      'Turn it on, join the Wi-Fi network that it opens (or use its maker’s app) and give it your 2.4 GHz network. Its screen or your router then shows its address.',
    claimTask: 'Enter the claim code',
    confirmTask: 'Check and bind',
    claimHow:
      'The relay prints the code and the address of its local page, where each machine has a QR code.',
    claimCode: 'Claim code',
    claimOptional: 'Leave it empty if the relay is already yours.',
    agentName: 'Site name (optional)',
    agentNameExample: 'Garage',
    unnamed: 'This machine has no name yet.',
    giveName: 'Name it',
    bind: 'Bind machine',

    waitTitle: 'Waiting for the relay',
    waitIntro: 'This takes up to 2 minutes. Keep the relay running.',
    timeLeft: '%{span} left',
    timeoutTitle: 'The relay did not check in',
    timeoutIntro:
      'Check that it is running and connected, and that the code is the one it shows now. The code changes every 30 minutes.',
    notListedTitle: 'The relay does not see it',
    notListedIntro:
      'The code was right, but the relay lists no machine %{serial}. Pick one that it found, or check the machine’s address and try again.',
    takenTitle: 'Could not bind it',
    edit: 'Check serial and code',

    offered: {
      one: 'Your relay found %{count} machine',
      other: 'Your relay found %{count} machines',
    },
    offeredMore: {
      one: 'This relay has %{count} more machine.',
      other: 'This relay has %{count} more machines.',
    },
    seeOffered: 'Add more',
    searchOffered: 'Search by name or serial',
    nameOrSerial: 'Name or serial',
    noMatch: 'No machine matches.',
    andMore: { one: 'and %{count} more', other: 'and %{count} more' },
    addNamed: 'Add %{name}',
    addAll: 'Add all %{count}',
    added: { one: '%{count} machine added.', other: '%{count} machines added.' },
  },
  'pt-BR': {
    title: 'Adicionar máquina',
    stepOf: 'Etapa %{step} de %{steps}',
    identifyTitle: 'Qual é a máquina?',
    identifyIntro: 'Leia a etiqueta dela ou o QR code na página do relay, ou digite o número.',
    scan: 'Ler um código',
    serial: 'Número de série',
    serialHint: 'Sem número de série? Use o id que a página do relay mostra.',
    noAgent: 'Primeira vez aqui?',
    anotherAgent: 'Em um local novo?',
    noAgentHint: 'Comece pelo relay. Ele descobre o número de série de cada máquina.',
    replaceAgent: 'Substituir um relay',
    replaceAgentHint: 'Passe suas máquinas para outro computador.',

    aim: 'Mantenha o código dentro da moldura.',
    notALabel: 'Esse código não contém um número de série. Tente outro.',
    cameraDenied: 'Sem acesso à câmera. Permita nas configurações ou digite o número de série.',
    cameraFailed: 'A câmera não iniciou. Digite o número de série.',
    openSettings: 'Abrir configurações',
    typeInstead: 'Prefiro digitar',

    connectTitle: 'Conecte a máquina',
    setupIntro:
      'O relay é um pequeno programa que roda em um computador perto da máquina e a conecta ao Rigdeck.',
    codeIntro:
      'O relay, um pequeno programa perto da máquina, a conecta ao Rigdeck. Se ainda não há um em execução, veja os passos abaixo.',
    noAgentYet: 'Ainda sem relay?',
    scannedIntro: 'O número de série e o código de vínculo foram lidos do seu relay.',
    networkTask: 'Coloque a máquina na sua rede',
    ethernet: 'Cabo de rede',
    wifi: 'Wi-Fi',
    ethernetHow:
      'Conecte o cabo ao roteador ou switch e ligue a máquina. Depois procure o endereço dela na lista de dispositivos do roteador.',
    wifiHow:
      'Ligue a máquina, entre na rede Wi-Fi que ela cria (ou use o app do fabricante) e informe sua rede de 2,4 GHz. O endereço aparece na tela dela ou no roteador.',
    claimTask: 'Digite o código de vínculo',
    confirmTask: 'Confira e vincule',
    claimHow:
      'O relay mostra o código e o endereço da página local dele, onde cada máquina tem um QR code.',
    claimCode: 'Código de vínculo',
    claimOptional: 'Deixe em branco se o relay já for seu.',
    agentName: 'Nome do local (opcional)',
    agentNameExample: 'Garagem',
    unnamed: 'Esta máquina ainda não tem nome.',
    giveName: 'Dar nome',
    bind: 'Vincular máquina',

    waitTitle: 'Aguardando o relay',
    waitIntro: 'Isso leva até 2 minutos. Mantenha o relay em execução.',
    timeLeft: 'Tempo restante: %{span}',
    timeoutTitle: 'O relay não respondeu',
    timeoutIntro:
      'Confira se ele está em execução e conectado, e se o código é o que ele mostra agora. O código muda a cada 30 minutos.',
    notListedTitle: 'O relay não a encontrou',
    notListedIntro:
      'O código está certo, mas o relay não lista a máquina %{serial}. Escolha uma que ele encontrou, ou confira o endereço da máquina e tente de novo.',
    takenTitle: 'Não foi possível vincular',
    edit: 'Conferir número e código',

    offered: {
      one: 'Seu relay encontrou %{count} máquina',
      other: 'Seu relay encontrou %{count} máquinas',
    },
    offeredMore: {
      one: 'Este relay tem mais %{count} máquina.',
      other: 'Este relay tem mais %{count} máquinas.',
    },
    seeOffered: 'Adicionar',
    searchOffered: 'Buscar por nome ou número',
    nameOrSerial: 'Nome ou série',
    noMatch: 'Nenhuma máquina encontrada.',
    andMore: { one: 'e mais %{count}', other: 'e mais %{count}' },
    addNamed: 'Adicionar %{name}',
    addAll: 'Adicionar todas (%{count})',
    added: { one: '%{count} máquina adicionada.', other: '%{count} máquinas adicionadas.' },
  },
});
