import type { Activity, ActivityKind } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { placeName } from '@/lib/place-name';
import { GroupRow, type IconName } from '@/shared/components';
import { activityStrings } from '../activity-strings';

const looks: Record<ActivityKind, { icon: IconName; danger?: true }> = {
  signed_in: { icon: 'log-in-outline' },
  sign_in_failed: { icon: 'alert-circle-outline', danger: true },
  code_failed: { icon: 'alert-circle-outline', danger: true },
  locked: { icon: 'lock-closed-outline', danger: true },
  signed_out: { icon: 'log-out-outline' },
  session_revoked: { icon: 'log-out-outline' },
  token_reused: { icon: 'copy-outline', danger: true },
  not_me: { icon: 'hand-left-outline', danger: true },
  password_changed: { icon: 'key-outline' },
  password_reset: { icon: 'key-outline' },
  new_country: { icon: 'earth-outline' },
  country_adopted: { icon: 'earth-outline' },
  code_requested: { icon: 'mail-unread-outline' },
  authenticator_added: { icon: 'shield-checkmark-outline' },
  authenticator_removed: { icon: 'shield-outline', danger: true },
  recovery_code_used: { icon: 'document-text-outline' },
  token_created: { icon: 'code-slash-outline' },
  token_revoked: { icon: 'code-slash-outline' },
  token_blocked: { icon: 'earth-outline', danger: true },
  token_approved: { icon: 'earth-outline' },
  schedule_saved: { icon: 'calendar-outline' },
  schedule_deleted: { icon: 'calendar-outline' },
  machines_bound: { icon: 'link-outline' },
  machine_unbound: { icon: 'unlink-outline' },
  machines_moved: { icon: 'swap-horizontal-outline' },
  destination_saved: { icon: 'notifications-outline' },
  destination_removed: { icon: 'notifications-off-outline' },
  pool_saved: { icon: 'layers-outline' },
  pool_deleted: { icon: 'layers-outline' },
  pool_applied: { icon: 'layers-outline' },
  pool_trusted: { icon: 'layers-outline' },
  pool_guard_off: { icon: 'notifications-off-outline' },
};

export function ActivityLine({ activity }: { activity: Activity }): ReactElement {
  const { t, locale, format } = useStrings(activityStrings);
  const { kind, count, subject, deviceLabel, location, createdAt } = activity;
  const place = location && placeName(location, locale);
  const when = [format.dateTime(createdAt), place].filter(Boolean).join(' · ');
  return (
    <GroupRow
      {...looks[kind]}
      title={t(kind, { count: count ?? 1 })}
      subtitle={[subject, when, deviceLabel].filter(Boolean).join('\n')}
    />
  );
}
