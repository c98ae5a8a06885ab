import type { Localized } from '@rigdeck/contract';

export type MailText = Localized<[subject: string, opening: string]>;

// No subject holds a code: subjects show on lock screens and in mail servers' logs.
export const signInTexts = {
  registration: {
    en: [
      'Confirm your Rigdeck account',
      'Enter this code in the app within 10 minutes to create your account. If you did not ask for one, ignore this mail: without the code, no account is made.',
    ],
    'pt-BR': [
      'Confirme sua conta do Rigdeck',
      'Digite este código no app em até 10 minutos para criar sua conta. Se você não pediu uma conta, ignore este e-mail: sem o código, nada é criado.',
    ],
  },
  addressTaken: {
    en: [
      'You already have a Rigdeck account',
      'Someone tried to create an account with this address, which already has one. Nothing has changed. If it was you, sign in instead, or reset your password in the app.',
    ],
    'pt-BR': [
      'Você já tem uma conta do Rigdeck',
      'Alguém tentou criar uma conta com este e-mail, que já tem uma. Nada mudou. Se foi você, entre na sua conta ou redefina a senha no app.',
    ],
  },
  signIn: {
    en: [
      'Your Rigdeck sign-in code',
      'Your password was entered on a new device or in a new location. If that was you, enter this code in the app within 10 minutes. Never give it to anyone.',
    ],
    'pt-BR': [
      'Seu código de acesso do Rigdeck',
      'Sua senha foi digitada em um aparelho ou local novo. Se foi você, digite este código no app em até 10 minutos. Nunca o informe a ninguém.',
    ],
  },
  newCountry: {
    en: [
      'Confirm your new location in Rigdeck',
      'A signed-in device has turned up in a new location, and can do nothing until it is confirmed. If you are there, enter this code in the app within 10 minutes. Never give it to anyone.',
    ],
    'pt-BR': [
      'Confirme seu novo local no Rigdeck',
      'Um aparelho conectado à sua conta apareceu em um local novo e não pode fazer nada até ser confirmado. Se você está lá, digite este código no app em até 10 minutos. Nunca o informe a ninguém.',
    ],
  },
  countryAdopted: {
    en: [
      'Rigdeck was used outside your local network',
      'Your account was used from outside the local network for the first time, on a device that you had confirmed. This country now counts as known, and any other will need a code.',
    ],
    'pt-BR': [
      'O Rigdeck foi usado fora da sua rede local',
      'Sua conta foi usada fora da rede local pela primeira vez, em um aparelho que você já tinha confirmado. Este país passa a ser conhecido, e qualquer outro vai pedir um código.',
    ],
  },
  locked: {
    en: [
      'Rigdeck sign-in is locked for 15 minutes',
      'Five wrong codes were entered for your account, so new sign-ins are locked for 15 minutes. Devices that are signed in keep working.',
    ],
    'pt-BR': [
      'Acesso ao Rigdeck bloqueado por 15 minutos',
      'Cinco códigos errados foram digitados na sua conta, então novos acessos estão bloqueados por 15 minutos. Os aparelhos já conectados continuam funcionando.',
    ],
  },
  closed: {
    en: [
      'Change your Rigdeck password',
      'Twenty wrong codes were entered for your account within 30 days, so someone may have your password. New sign-ins are closed until you change or reset it in the app. Devices that are signed in keep working.',
    ],
    'pt-BR': [
      'Troque sua senha do Rigdeck',
      'Vinte códigos errados foram digitados na sua conta em 30 dias, então alguém pode ter a sua senha. Novos acessos ficam bloqueados até você trocá-la ou redefini-la no app. Os aparelhos já conectados continuam funcionando.',
    ],
  },
  tokenReused: {
    en: [
      'A device was signed out of Rigdeck',
      'The sign-in of one of your devices was used from two copies, so we ended it. That happens when a device is restored from a backup, or when someone has copied its data. Your other devices stay signed in.',
    ],
    'pt-BR': [
      'Um aparelho foi desconectado do Rigdeck',
      'O acesso de um dos seus aparelhos foi usado por duas cópias, então nós o encerramos. Isso acontece quando um aparelho é restaurado de um backup ou quando alguém copia os dados dele. Seus outros aparelhos continuam conectados.',
    ],
  },
  disowned: {
    en: [
      'Reset your Rigdeck password',
      '"Not me" was pressed for your account. Every device is signed out, and neither the password nor any script token works now. Your machines and schedules carry on.\n\nReset your password in the app, then check your pools and schedules. If you use the old password anywhere else, change it there too.',
    ],
    'pt-BR': [
      'Redefina sua senha do Rigdeck',
      'O botão "Não fui eu" foi usado na sua conta. Todos os aparelhos foram desconectados, e a senha e os tokens de script não valem mais. Suas máquinas e agendamentos continuam funcionando.\n\nRedefina a senha no app e depois confira suas pools e agendamentos. Se você usa a senha antiga em outro lugar, troque-a lá também.',
    ],
  },
  reset: {
    en: [
      'Your Rigdeck reset code',
      'Enter this code in the app within 30 minutes to choose a new password. Never give it to anyone. If you did not ask for it, ignore this mail: nothing has changed.',
    ],
    'pt-BR': [
      'Seu código de redefinição do Rigdeck',
      'Digite este código no app em até 30 minutos para escolher uma nova senha. Nunca o informe a ninguém. Se você não o pediu, ignore este e-mail: nada mudou.',
    ],
  },
  passwordReset: {
    en: [
      'Your Rigdeck password was reset',
      'A new password was chosen with a code from this mailbox, and every device was signed out. If that was not you, secure this mailbox, then reset the password again and check your pools.',
    ],
    'pt-BR': [
      'Sua senha do Rigdeck foi redefinida',
      'Uma nova senha foi escolhida com um código enviado a este e-mail, e todos os aparelhos foram desconectados. Se não foi você, proteja este e-mail, redefina a senha de novo e confira suas pools.',
    ],
  },
  passwordChanged: {
    en: [
      'Your Rigdeck password was changed',
      'Your account has a new password. Devices other than the one that changed it must sign in again, with a code. Scripts need new tokens.',
    ],
    'pt-BR': [
      'Sua senha do Rigdeck foi alterada',
      'Sua conta tem uma nova senha. Os outros aparelhos precisam entrar novamente, com um código. Os scripts precisam de novos tokens.',
    ],
  },
} satisfies Record<string, MailText>;
