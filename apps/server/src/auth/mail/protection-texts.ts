import type { MailText } from './sign-in-texts';

/** The mails about the authenticator and about script tokens. */
export const protectionTexts = {
  authenticatorAdded: {
    en: [
      'An authenticator app now protects your Rigdeck account',
      'A new device, a new country and a password reset now also need a code from the authenticator app, or a recovery code. If you did not set it up, press "Not me" below, then ask the person who runs the server to remove it.',
    ],
    'pt-BR': [
      'Um app autenticador agora protege sua conta do Rigdeck',
      'Um aparelho novo, um país novo e a redefinição de senha agora também pedem um código do app autenticador ou um código de recuperação. Se não foi você quem o configurou, toque em "Não fui eu" abaixo e peça a quem administra o servidor para removê-lo.',
    ],
  },
  authenticatorOnNewDevice: {
    en: [
      'An authenticator app was set up for Rigdeck on a new device',
      'A new device, a new country and a password reset now also need a code from that authenticator app, or a recovery code. The "Not me" link in this mail also removes it. If it was you, delete this mail, so that nobody who reads your mail can use the link.',
    ],
    'pt-BR': [
      'Um app autenticador foi configurado no Rigdeck em um aparelho novo',
      'Um aparelho novo, um país novo e a redefinição de senha agora também pedem um código desse app autenticador ou um código de recuperação. O link "Não fui eu" deste e-mail também o remove. Se foi você, apague este e-mail, para que ninguém com acesso à sua caixa use o link.',
    ],
  },
  authenticatorRemoved: {
    en: [
      'Your Rigdeck authenticator app was removed',
      'Its codes and the recovery codes no longer work. Until you set one up again under Account > Authenticator app, whoever reads this mailbox can reset your password.',
    ],
    'pt-BR': [
      'Seu app autenticador do Rigdeck foi removido',
      'Os códigos dele e os de recuperação não valem mais. Até você configurar outro em Conta > App autenticador, quem lê esta caixa de e-mail pode redefinir a sua senha.',
    ],
  },
  watchTokenCreated: {
    en: [
      'A Rigdeck script token was created',
      'Whoever holds it can watch your fleet. You can revoke it under Account > Tokens for scripts.',
    ],
    'pt-BR': [
      'Um token de script do Rigdeck foi criado',
      'Quem o tiver pode acompanhar a sua frota. Você pode revogá-lo em Conta > Tokens para scripts.',
    ],
  },
  switchTokenCreated: {
    en: [
      'A Rigdeck script token was created',
      'Whoever holds it can watch your fleet, and run and hibernate its machines. You can revoke it under Account > Tokens for scripts.',
    ],
    'pt-BR': [
      'Um token de script do Rigdeck foi criado',
      'Quem o tiver pode acompanhar a sua frota e colocar as máquinas para minerar ou hibernar. Você pode revogá-lo em Conta > Tokens para scripts.',
    ],
  },
  tokenBlocked: {
    en: [
      'A Rigdeck script token was refused in a new location',
      'One of your script tokens was used from a place that your account does not know. If your script runs there, approve the place under Account > Tokens for scripts. If it does not, revoke the token there.',
    ],
    'pt-BR': [
      'Um token de script do Rigdeck foi recusado em um local novo',
      'Um dos seus tokens de script foi usado em um local que a sua conta não conhece. Se o seu script roda lá, aprove o local em Conta > Tokens para scripts. Se não, revogue o token.',
    ],
  },
} satisfies Record<string, MailText>;
