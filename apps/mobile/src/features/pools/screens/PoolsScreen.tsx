import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStrings } from '@/lib/i18n';
import { ScrollPage, TabTitle } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import { selectForProfile } from '@/stores/selection';
import { PoolProfileList } from '../components/PoolProfileList';
import { poolStrings } from '../strings';

export function PoolsScreen(): ReactElement {
  const { t } = useStrings(poolStrings);
  const navigation = useNavigation();
  const noMachines = useFleet(({ machines }) => machines.size === 0);
  return (
    <ScrollPage header={<TabTitle title={t('title')} subtitle={t('subtitle')} />}>
      <PoolProfileList
        standingOf={() => ({ obstacle: noMachines ? t('noMachines') : undefined })}
        onApply={(profile) => {
          selectForProfile(profile);
          navigation.navigate('Tabs', { screen: 'Fleet' });
        }}
      />
    </ScrollPage>
  );
}
