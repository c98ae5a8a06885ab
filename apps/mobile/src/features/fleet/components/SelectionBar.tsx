import { useNavigation } from '@react-navigation/native';
import { type Order, powerOf } from '@rigdeck/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { batchStrings } from '@/features/commands/batch-strings';
import { BatchSheet } from '@/features/commands/components/BatchSheet';
import { orderIcons, orderToApply, plainOrders } from '@/features/commands/rules/orders';
import { commandStrings } from '@/features/commands/strings';
import { ForeignPoolSelection } from '@/features/pools/components/ForeignPool';
import { ScheduleManySheet } from '@/features/schedules/components/ScheduleManySheet';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Button, Card, GroupRow, RoundButton, Sheet } from '@/shared/components';
import { useAndroidBack } from '@/shared/hooks/use-android-back';
import { useCanSwitch, useMachines } from '@/stores/fleet';
import { stopSelecting, useSelection } from '@/stores/selection';
import { selectionStrings } from '../selection-strings';
import { SelectionByPowerSheet } from './SelectionByPowerSheet';

/** The Dashboard's footer while machines are being selected. */
export function SelectionBar(): ReactElement {
  const { t, locale, format } = useStrings(selectionStrings);
  const say = commandStrings[locale];
  const navigation = useNavigation();
  const { ids, profile } = useSelection();
  const disabled = !useCanSwitch() || ids.size === 0;
  const [open, setOpen] = useState<Order | 'more' | 'byPower' | 'schedule' | null>(null);
  const close = (): void => setOpen(null);
  const machineIds = [...ids];
  const selected = useMachines(machineIds);
  useAndroidBack(stopSelecting);

  return (
    <Card style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.count}>
          <AppText variant="strong" aria-live="polite">
            {t('selected', { count: ids.size })}
          </AppText>
          {ids.size > 0 && (
            <AppText variant="caption" muted tabular>
              {format.powerSum(powerOf(selected)).text}
            </AppText>
          )}
        </View>
        {!profile && (
          <Button variant="plain" label={t('byPowerShort')} onPress={() => setOpen('byPower')} />
        )}
        {!profile && (
          <RoundButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t('moreActions')}
            disabled={disabled}
            onPress={() => setOpen('more')}
          />
        )}
        <RoundButton
          variant="plain"
          icon="close"
          label={t('endSelection')}
          onPress={stopSelecting}
        />
      </View>
      {!profile && <ForeignPoolSelection selected={selected} />}
      {profile ? (
        <Button
          compact
          icon={orderIcons.applyPools}
          label={batchStrings[locale]('applyProfile', { label: profile.label })}
          disabled={disabled}
          onPress={() => setOpen(orderToApply(profile))}
        />
      ) : (
        <View style={[styles.row, styles.modes]}>
          {(['run', 'hibernate'] as const).map((name) => (
            <Button
              key={name}
              compact
              icon={orderIcons[name]}
              label={say(name)}
              disabled={disabled}
              onPress={() => setOpen(plainOrders[name])}
              style={styles.mode}
            />
          ))}
        </View>
      )}

      {open === 'more' && (
        <Sheet title={t('selected', { count: ids.size })} onClose={close}>
          <View>
            {(['restart', 'locate', 'lightOff'] as const).map((name) => (
              <GroupRow
                key={name}
                icon={orderIcons[name]}
                title={say(name)}
                onPress={() => setOpen(plainOrders[name])}
              />
            ))}
            <GroupRow
              icon={orderIcons.applyPools}
              title={say('applyPools')}
              onPress={() => {
                close();
                navigation.navigate('ApplyPools', { machineIds });
              }}
            />
            <GroupRow
              icon="calendar"
              title={t('addSchedule')}
              onPress={() => setOpen('schedule')}
            />
          </View>
        </Sheet>
      )}
      {open === 'byPower' && <SelectionByPowerSheet selected={selected} onClose={close} />}
      {open === 'schedule' && <ScheduleManySheet machineIds={machineIds} onClose={close} />}
      {open && typeof open === 'object' && (
        <BatchSheet
          order={open}
          machineIds={machineIds}
          profile={profile ?? undefined}
          onClose={close}
          onStarted={(batchId) => {
            stopSelecting();
            navigation.navigate('BatchProgress', { batchId });
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.md, paddingTop: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, paddingLeft: space.sm, paddingVertical: space.xs },
  modes: { flexWrap: 'wrap', gap: space.sm },
  mode: { flexGrow: 1 },
});
