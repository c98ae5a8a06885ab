import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import { AppText, Icon, Tappable } from '@/shared/components';
import type { FleetListState } from '../hooks/use-fleet-list';
import { sortOrders } from '../rules/sorting';
import { fleetStrings } from '../strings';

export function SortChoice({ list }: { list: FleetListState }): ReactElement {
  const { t } = useStrings(fleetStrings);
  return (
    <View role="radiogroup" aria-label={t('sortBy')} style={styles.orders}>
      <Icon name="swap-vertical" size={16} color={colors.muted} />
      {sortOrders.map((order) => (
        <Tappable
          key={order}
          role="radio"
          aria-checked={order === list.order}
          aria-label={`${t('sortBy')} ${t(`${order}Order`)}`}
          onPress={() => list.choose({ order })}
          style={styles.target}
        >
          <View style={[styles.order, order === list.order && styles.chosen]}>
            <AppText variant="label" muted={order !== list.order} centered>
              {t(`${order}Order`)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  orders: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  target: { flexGrow: 1, justifyContent: 'center' },
  order: { padding: space.xs + 1, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.accent },
});
