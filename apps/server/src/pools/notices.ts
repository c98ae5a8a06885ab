import type { Localized, PoolSlot } from '@rigdeck/contract';
import { recordActivity } from '../activity/activity';
import { mailNotice } from '../activity/mail-notice';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { Caller } from '../platform/http/api';

interface Payout {
  label: string;
  pools: Pick<PoolSlot, 'url' | 'worker'>[];
}

const advice: Localized = {
  en: 'If this was not you, reset your password now, then check the pools of your machines.',
  'pt-BR': 'Se não foi você, redefina sua senha agora e depois confira as pools das suas máquinas.',
};
const fieldNames: Localized<[string, string]> = {
  en: ['Profile', 'Device'],
  'pt-BR': ['Perfil', 'Dispositivo'],
};

function mailPayout(
  ctx: Context,
  trx: Db,
  caller: Caller,
  { label, pools }: Payout,
  subject: Localized,
): Promise<void> {
  return mailNotice(ctx, trx, caller.userId, (locale) => {
    const [profile, device] = fieldNames[locale];
    const paragraphs = [
      `${subject[locale]}.`,
      `${profile}: ${label}\n${device}: ${caller.deviceLabel}`,
      pools.map(({ url, worker }, at) => `${at + 1}. ${url}\n   Worker: ${worker}`).join('\n'),
      advice[locale],
    ];
    return { subject: subject[locale], text: paragraphs.join('\n\n') };
  });
}

export async function announceSaved(
  ctx: Context,
  trx: Db,
  caller: Caller,
  profile: Payout,
): Promise<void> {
  await recordActivity(ctx, trx, caller, { kind: 'pool_saved', subject: profile.label });
  await mailPayout(ctx, trx, caller, profile, {
    en: 'A pool profile was saved',
    'pt-BR': 'Um perfil de pool foi salvo',
  });
}

export async function announceApplied(
  ctx: Context,
  trx: Db,
  caller: Caller,
  profile: Payout,
  count: number,
): Promise<void> {
  await recordActivity(ctx, trx, caller, { kind: 'pool_applied', subject: profile.label, count });
  const plural = count === 1 ? '' : 's';
  await mailPayout(ctx, trx, caller, profile, {
    en: `A pool profile is being applied to ${count} machine${plural}`,
    'pt-BR': `Um perfil de pool está sendo aplicado a ${count} máquina${plural}`,
  });
}
