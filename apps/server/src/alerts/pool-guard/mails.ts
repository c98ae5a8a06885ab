import type { Localized, ReportedPool } from '@rigdeck/contract';
import { recordActivity } from '../../activity/activity';
import { mailNotice } from '../../activity/mail-notice';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Caller } from '../../platform/http/api';

const POOLS_LISTED = 20;

const advice: Localized = {
  en: 'If this was not you, reset your password now, then check the pools of your machines.',
  'pt-BR': 'Se não foi você, redefina sua senha agora e depois confira as pools das suas máquinas.',
};
const fieldNames: Localized<[string, string]> = {
  en: ['Profile', 'Device'],
  'pt-BR': ['Perfil', 'Dispositivo'],
};

/** Mails the owner about a change that bears on who is paid. */
export function mailPayoutChange(
  ctx: Context,
  trx: Db,
  caller: Caller,
  { label, pools = [] }: { label?: string; pools?: ReportedPool[] },
  subject: Localized,
): Promise<void> {
  const listed = pools
    .slice(0, POOLS_LISTED)
    .map(({ url, worker }, at) => `${at + 1}. ${url}\n   Worker: ${worker}`);
  if (pools.length > listed.length) listed.push('…');
  return mailNotice(ctx, trx, caller.userId, (locale) => {
    const [profile, device] = fieldNames[locale];
    const paragraphs = [
      `${subject[locale]}.`,
      `${label ? `${profile}: ${label}\n` : ''}${device}: ${caller.deviceLabel}`,
      listed.join('\n'),
      advice[locale],
    ];
    return { subject: subject[locale], text: paragraphs.filter(Boolean).join('\n\n') };
  });
}

export async function announceGuardOff(ctx: Context, trx: Db, caller: Caller): Promise<void> {
  await recordActivity(ctx, trx, caller, { kind: 'pool_guard_off' });
  await mailPayoutChange(
    ctx,
    trx,
    caller,
    {},
    {
      en: 'The alert for a changed pool was switched off',
      'pt-BR': 'O alerta de pool alterada foi desativado',
    },
  );
}

export async function announceTrusted(
  ctx: Context,
  trx: Db,
  caller: Caller,
  pools: ReportedPool[],
  count: number,
): Promise<void> {
  await recordActivity(ctx, trx, caller, { kind: 'pool_trusted', count });
  const plural = count === 1 ? '' : 's';
  await mailPayoutChange(
    ctx,
    trx,
    caller,
    { pools },
    {
      en: `Pools were accepted as yours on ${count} machine${plural}`,
      'pt-BR': `Pools foram aceitas como suas em ${count} máquina${plural}`,
    },
  );
}
