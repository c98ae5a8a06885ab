import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdSlotView } from '@/features/ads/components/AdSlotView';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { EmptyState, LiveList } from '@/shared/components';
import { usePull } from '@/shared/hooks/use-pull';
import { useFleetList } from '../hooks/use-fleet-list';
import { useRefreshAll } from '../hooks/use-live-fleet';
import { useSteadyRows } from '../hooks/use-steady-rows';
import { fleetStrings } from '../strings';
import { FleetListHead } from './FleetListHead';
import { MachineRow } from './MachineRow';

export function FleetList(): ReactElement {
  const { t } = useStrings(fleetStrings);
  const list = useFleetList();
  const { order, isCompact } = list;
  const { rows, onTouch, onRelease } = useSteadyRows(list);
  const maxTempC = useMaxTempC();
  const refresh = usePull(useRefreshAll());
  return (
    <View
      style={styles.list}
      onTouchStart={onTouch}
      onTouchEnd={onRelease}
      onTouchCancel={onRelease}
    >
      <LiveList
        data={rows}
        keyExtractor={(id) => id}
        renderItem={({ item }) => (
          <MachineRow id={item} maxTempC={maxTempC} order={order} compact={isCompact} />
        )}
        ListHeaderComponent={<FleetListHead list={list} />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('noMatch')}
            message={t('noMatchHint')}
            action={{
              label: t('showAll'),
              onPress: () => list.choose({ search: '', group: null }),
            }}
          />
        }
        ListFooterComponent={<AdSlotView />}
        ListFooterComponentStyle={styles.foot}
        onScrollBeginDrag={onTouch}
        onScrollEndDrag={onRelease}
        onMomentumScrollEnd={onRelease}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        {...refresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.edge },
  foot: { paddingTop: space.sm, paddingBottom: space.xl },
});
