import type { Machine } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BatchSheet } from '@/features/commands/components/BatchSheet';
import { PoolLines } from '@/features/commands/components/PoolLines';
import { orderToApply } from '@/features/commands/rules/orders';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { AppText, Button, QueryView, Sheet } from '@/shared/components';
import { guardStrings } from '../guard-strings';
import { usePoolProfiles } from '../hooks/use-pool-profiles';
import { putBackGroups, type PutBackGroup } from '../rules/foreign-pools';
import { PoolProfileSheet } from './PoolProfileSheet';

interface GroupStepsProps {
  group: PutBackGroup;
  onStarted: () => void;
  onClose: () => void;
}

/** Makes a profile of the trusted pools if the group has none, and then applies it. */
function GroupSteps({ group, onStarted, onClose }: GroupStepsProps): ReactElement {
  const [made, setMade] = useState<PutBackGroup['profile']>();
  const profile = group.profile ?? made;
  if (!profile)
    return <PoolProfileSheet startFrom={group.pools} onSaved={setMade} onClose={onClose} />;
  return (
    <BatchSheet
      order={orderToApply(profile)}
      machineIds={group.machineIds}
      profile={profile}
      onStarted={onStarted}
      onClose={onClose}
    />
  );
}

interface PutBackSheetProps {
  machines: Machine[];
  onClose: () => void;
}

export function PutBackSheet({ machines, onClose }: PutBackSheetProps): ReactElement {
  const { t } = useStrings(guardStrings);
  const profiles = usePoolProfiles();
  const [chosenKey, setChosenKey] = useState<string>();
  const [startedKeys, setStartedKeys] = useState<string[]>([]);
  const all = profiles.data ? putBackGroups(machines, profiles.data) : [];
  const groups = all.filter(({ key }) => !startedKeys.includes(key));
  const chosen = all.length === 1 ? all[0] : groups.find(({ key }) => key === chosenKey);

  if (chosen) {
    return (
      <GroupSteps
        group={chosen}
        onStarted={() => {
          showToast(t('puttingBack'));
          setStartedKeys([...startedKeys, chosen.key]);
        }}
        onClose={groups.length > 1 ? () => setChosenKey(undefined) : onClose}
      />
    );
  }
  return (
    <Sheet title={t('putBack', { count: machines.length })} onClose={onClose}>
      <QueryView query={profiles}>{() => <AppText muted>{t('severalGroups')}</AppText>}</QueryView>
      {groups.map(({ key, pools, machineIds }) => (
        <View key={key} style={styles.group}>
          <PoolLines pools={pools} />
          <Button
            compact
            label={t('putBackGroup', { count: machineIds.length })}
            onPress={() => setChosenKey(key)}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: space.md } });
