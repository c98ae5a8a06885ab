import { defineStrings } from '@/lib/i18n';

export const tokenStrings = defineStrings({
  en: {
    title: 'Tokens for scripts',
    emptyTitle: 'No tokens yet',
    emptyMessage:
      'Give a script or Prometheus a token of its own, and never your password. No token can change where your earnings go.',
    add: 'New token',
    label: 'Name',
    labelHint: 'What will use it, such as “Prometheus”.',
    scope: 'What it may do',
    watch: 'Watch',
    switch: 'Watch and switch',
    watchMeaning: 'Reads machines, sites, history, alerts, commands and metrics.',
    switchMeaning:
      'Also runs machines, hibernates them and keeps them asleep. It cannot wake one that is held for a fault, heat or repair.',
    create: 'Create token',
    createdTitle: 'Copy your token',
    shownOnce: 'It is shown only now. Keep it as you would a password.',
    usage: 'The script sends it as a bearer token, in the Authorization header.',
    copy: 'Copy token',
    done: 'Done',
    neverUsed: 'Never used',
    lastUsed: 'Last used %{ago} · %{place}',
    blocked: 'Refused in a new location: %{place}',
    approve: 'Approve',
    approveTitle: 'Approve this location?',
    approveMessage:
      'The token will work from anywhere in that country or network. If your script does not run there, revoke the token instead.',
    approved: 'Location approved',
    revokeNamed: 'Revoke %{label}',
    revokeTitle: 'Revoke this token?',
    revokeMessage:
      'It stops working at once. Its commands that have not started are cancelled, except Hibernate.',
    revoke: 'Revoke',
    revoked: 'Token revoked',
  },
  'pt-BR': {
    title: 'Tokens para scripts',
    emptyTitle: 'Nenhum token ainda',
    emptyMessage:
      'Dê a um script ou ao Prometheus um token próprio, e nunca a sua senha. Nenhum token pode mudar o destino dos seus ganhos.',
    add: 'Novo token',
    label: 'Nome',
    labelHint: 'O que vai usá-lo, como “Prometheus”.',
    scope: 'O que ele pode fazer',
    watch: 'Acompanhar',
    switch: 'Acompanhar e comandar',
    watchMeaning: 'Lê máquinas, locais, histórico, alertas, comandos e métricas.',
    switchMeaning:
      'Também coloca máquinas para minerar, hiberna e as mantém hibernando. Não desperta uma que esteja retida por falha, calor ou reparo.',
    create: 'Criar token',
    createdTitle: 'Copie seu token',
    shownOnce: 'Ele só é mostrado agora. Guarde-o como uma senha.',
    usage: 'O script o envia como bearer token, no cabeçalho Authorization.',
    copy: 'Copiar token',
    done: 'Concluir',
    neverUsed: 'Nunca usado',
    lastUsed: 'Último uso %{ago} · %{place}',
    blocked: 'Recusado em um local novo: %{place}',
    approve: 'Aprovar',
    approveTitle: 'Aprovar este local?',
    approveMessage:
      'O token vai funcionar em todo esse país ou rede. Se o seu script não roda lá, revogue o token.',
    approved: 'Local aprovado',
    revokeNamed: 'Revogar %{label}',
    revokeTitle: 'Revogar este token?',
    revokeMessage:
      'Ele para de funcionar na hora. Os comandos dele que ainda não começaram são cancelados, exceto Hibernar.',
    revoke: 'Revogar',
    revoked: 'Token revogado',
  },
});
