import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes';
import { commonStrings } from '@/lib/strings';
import { colors, columnLook, radius, shadows, space } from '@/lib/theme';
import { AppText, Icon, Tappable } from '@/shared/components';
import { useFleet } from '@/stores/fleet';

const tabLooks = {
  Fleet: { icon: 'grid', word: 'fleet' },
  Alerts: { icon: 'notifications', word: 'alerts' },
  Pools: { icon: 'layers', word: 'pools' },
  Account: { icon: 'person', word: 'account' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useStrings(commonStrings);
  const alertCount = useFleet((fleet) => fleet.totals?.activeAlertCount ?? 0);
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, word } = tabLooks[name as keyof TabRoutes];
          const active = index === state.index;
          const count = name === 'Alerts' ? alertCount : 0;
          const open = (): void => {
            // A list scrolls to its top on this event.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={active}
              aria-label={count > 0 ? t('alertsWithCount', { count }) : t(word)}
              onPress={open}
              style={styles.tab}
            >
              <AppText
                variant={active ? 'label' : 'caption'}
                muted={!active}
                maxFontSizeMultiplier={1.3}
              >
                {t(word)}
              </AppText>
              <View style={[styles.square, active && styles.active]}>
                <Icon
                  name={active ? icon : `${icon}-outline`}
                  size={23}
                  color={active ? colors.ink : colors.muted}
                />
                {count > 0 && (
                  <View style={styles.badge}>
                    <AppText variant="label" color={colors.card} maxFontSizeMultiplier={1}>
                      {count > 99 ? '99+' : count}
                    </AppText>
                  </View>
                )}
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.sm - 2,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: { ...columnLook, flexDirection: 'row', paddingHorizontal: space.sm },
  // The word is read before the count, and drawn below it.
  tab: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: 2 },
  square: {
    width: 48,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell - 2,
  },
  active: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  badge: {
    position: 'absolute',
    top: -2,
    left: 26,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
});
