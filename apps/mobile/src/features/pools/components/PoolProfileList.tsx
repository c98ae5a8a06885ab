import type { PoolProfile } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { Button, EmptyState, OfflineNotice, QueryView } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { usePoolProfiles } from '../hooks/use-pool-profiles';
import { poolStrings } from '../strings';
import { PoolProfileCard, type ProfileStanding } from './PoolProfileCard';
import { PoolProfileSheet } from './PoolProfileSheet';

interface PoolProfileListProps {
  standingOf: (profile: PoolProfile) => ProfileStanding;
  onApply: (profile: PoolProfile) => void;
}

/** The saved profiles, with adding and editing them. */
export function PoolProfileList({ standingOf, onApply }: PoolProfileListProps): ReactElement {
  const { t } = useStrings(poolStrings);
  const online = useOnline();
  const query = usePoolProfiles();
  const [editing, setEditing] = useState<{ profile?: PoolProfile } | null>(null);
  const add = {
    label: t('add'),
    icon: 'add',
    disabled: !online,
    onPress: () => setEditing({}),
  } as const;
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
              {profiles.map((profile) => (
                <PoolProfileCard
                  key={profile.id}
                  profile={profile}
                  {...standingOf(profile)}
                  onApply={() => onApply(profile)}
                  onEdit={() => setEditing({ profile })}
                />
              ))}
              <Button variant="secondary" {...add} />
            </>
          )
        }
      </QueryView>
      {editing && <PoolProfileSheet {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
