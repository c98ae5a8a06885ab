import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdSlotView } from '@/features/ads/components/AdSlotView';
import { useMaxTempC } from '@/features/alerts/hooks/use-alert-rules';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { EmptyState, LiveList } from '@/shared/components';
import { usePull } from '@/shared/hooks/use-pull';
import { useFleetList } from '../hooks/use-fleet-list';
import { refreshAll } from '../services/read-fleet';
import { fleetStrings } from '../strings';
import { FleetListHead } from './FleetListHead';
import { MachineRow } from './MachineRow';

export function FleetList(): ReactElement {
  const { t } = useStrings(fleetStrings);
  const { filter, changeFilter, foundCounts, matching, rows, hold, letGo } = useFleetList();
  const maxTempC = useMaxTempC();
  const refresh = usePull(refreshAll);
  return (
    <View style={styles.list} onTouchStart={hold} onTouchEnd={letGo} onTouchCancel={letGo}>
      <LiveList
        data={rows}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <MachineRow id={item} maxTempC={maxTempC} />}
        ListHeaderComponent={
          <FleetListHead
            filter={filter}
            onChange={changeFilter}
            foundCounts={foundCounts}
            matching={matching}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('noMatch')}
            message={t('noMatchHint')}
            action={{ label: t('showAll'), onPress: () => changeFilter() }}
          />
        }
        ListFooterComponent={<AdSlotView />}
        ListFooterComponentStyle={styles.foot}
        onScrollBeginDrag={hold}
        onScrollEndDrag={letGo}
        onMomentumScrollEnd={letGo}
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
