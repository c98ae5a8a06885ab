import type { PoolSlot } from '@rigdeck/contract';
import { recordActivity } from '../activity/activity';
import { mailPayoutChange } from '../alerts/pool-guard/mails';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { Caller } from '../platform/http/api';

interface Payout {
  label: string;
  pools: Pick<PoolSlot, 'url' | 'worker'>[];
}

export async function announceSaved(
  ctx: Context,
  trx: Db,
  caller: Caller,
  profile: Payout,
): Promise<void> {
  await recordActivity(ctx, trx, caller, { kind: 'pool_saved', subject: profile.label });
  await mailPayoutChange(ctx, trx, caller, profile, {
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
  await mailPayoutChange(ctx, trx, caller, profile, {
    en: `A pool profile is being applied to ${count} machine${plural}`,
    'pt-BR': `Um perfil de pool está sendo aplicado a ${count} máquina${plural}`,
  });
}
