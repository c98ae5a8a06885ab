import { defineStrings } from '@/lib/i18n';

export const guardStrings = defineStrings({
  en: {
    foreignTitle: 'A pool that you did not apply',
    foreignMessage: 'This machine’s earnings may be going to someone else.',
    foreignMark: 'Pool changed to %{worker}',
    foreignCount: { one: 'Pool changed on 1 machine', other: 'Pool changed on %{count} machines' },
    putBack: { one: 'Put it back', other: 'Put them back' },
    severalGroups: 'These machines had different pools. Put back each group.',
    putBackGroup: { one: 'Put back 1 machine', other: 'Put back %{count} machines' },
    puttingBack: 'The pools are being put back.',
    filledFromTrusted:
      'These are the pools from before the change. Name them, and add any password that they need.',
    wasMe: 'This was me',
    trustTitle: 'Are these pools yours?',
    trustMessage: {
      one: 'The machine keeps them, and you are alerted if they change again.',
      other: 'The %{count} machines keep them, and you are alerted if they change again.',
    },
    mine: 'These are mine',
    learnedBanner: 'See who your machines pay.',
    review: 'Check',
    learnedTitle: 'Are these accounts yours?',
    learnedMessage:
      'Your machines came with these pool accounts, and you are alerted if they change. If one is not yours, apply a profile of your own.',
    openPools: 'One is not mine: open Pools',
  },
  'pt-BR': {
    foreignTitle: 'Uma pool que você não aplicou',
    foreignMessage: 'Os ganhos desta máquina podem estar indo para outra pessoa.',
    foreignMark: 'Pool alterada para %{worker}',
    foreignCount: '%{count} com pool alterada',
    putBack: { one: 'Restaurar', other: 'Restaurar' },
    severalGroups: 'Estas máquinas tinham pools diferentes. Restaure cada grupo.',
    putBackGroup: { one: 'Restaurar 1 máquina', other: 'Restaurar %{count} máquinas' },
    puttingBack: 'As pools estão sendo restauradas.',
    filledFromTrusted:
      'Estas são as pools de antes da mudança. Dê um nome a elas e informe a senha, se exigirem.',
    wasMe: 'Fui eu',
    trustTitle: 'Estas pools são suas?',
    trustMessage: {
      one: 'A máquina continua com elas, e você é avisado se mudarem de novo.',
      other: 'As %{count} máquinas continuam com elas, e você é avisado se mudarem de novo.',
    },
    mine: 'São minhas',
    learnedBanner: 'Veja quem recebe os ganhos.',
    review: 'Conferir',
    learnedTitle: 'Estas contas são suas?',
    learnedMessage:
      'Suas máquinas vieram com estas contas de pool, e você é avisado se elas mudarem. Se alguma não for sua, aplique um perfil seu.',
    openPools: 'Uma não é minha: abrir Pools',
  },
});
