import { useNavigation } from '@react-navigation/native';
import type { PoolProfile } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { BatchSheet } from '@/features/commands/components/BatchSheet';
import { orderToApply } from '@/features/commands/rules/orders';
import { useStrings } from '@/lib/i18n';
import { Button, EmptyState, OfflineNotice, QueryView } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { usePoolProfiles } from '../hooks/use-pool-profiles';
import { useProfileUses } from '../hooks/use-profile-uses';
import { poolStrings } from '../strings';
import { PoolProfileCard, type ProfileStanding } from './PoolProfileCard';
import { PoolProfileSheet } from './PoolProfileSheet';

interface PoolProfileListProps {
  /** The machines that the screen is about. By default all. */
  machineIds?: readonly string[];
  standingOf?: (profile: PoolProfile) => ProfileStanding;
  onApply: (profile: PoolProfile) => void;
}

/** The saved profiles, with adding and editing them. */
export function PoolProfileList({
  machineIds,
  standingOf,
  onApply,
}: PoolProfileListProps): ReactElement {
  const { t } = useStrings(poolStrings);
  const online = useOnline();
  const query = usePoolProfiles();
  const navigation = useNavigation();
  const uses = useProfileUses(query.data ?? [], machineIds);
  const [updating, setUpdating] = useState<{ profile: PoolProfile; machineIds: string[] }>();
  const [editing, setEditing] = useState<{ profile?: PoolProfile } | null>(null);
  const add = {
    label: t('add'),
    icon: 'add',
    disabled: !online,
    onPress: () => setEditing({}),
  } as const;
  const stopEditing = (): void => setEditing(null);

  const isForOne = machineIds?.length === 1;
  const drawCard = (profile: PoolProfile): ReactElement => {
    const { activeCount: count = 0, outdatedIds = [] } = uses.get(profile.id) ?? {};
    return (
      <PoolProfileCard
        key={profile.id}
        profile={profile}
        badge={count > 0 ? t(isForOne ? 'active' : 'activeOn', { count }) : undefined}
        outdatedCount={outdatedIds.length}
        {...standingOf?.(profile)}
        onApply={() => onApply(profile)}
        onApplyChange={
          machineIds ? undefined : () => setUpdating({ profile, machineIds: outdatedIds })
        }
        onEdit={() => setEditing({ profile })}
      />
    );
  };

  return (
    <>
      <OfflineNotice />
      <QueryView query={query}>
        {(profiles) =>
          profiles.length === 0 ? (
            <EmptyState
              icon="layers-outline"
              title={t('empty')}
              message={t('emptyMessage')}
              action={add}
            />
          ) : (
            <>
              {profiles.map(drawCard)}
              <Button variant="secondary" {...add} />
            </>
          )
        }
      </QueryView>
      {editing && <PoolProfileSheet {...editing} onSaved={stopEditing} onClose={stopEditing} />}
      {updating && (
        <BatchSheet
          {...updating}
          order={orderToApply(updating.profile)}
          onStarted={(batchId) => navigation.navigate('BatchProgress', { batchId })}
          onClose={() => setUpdating(undefined)}
        />
      )}
    </>
  );
}
