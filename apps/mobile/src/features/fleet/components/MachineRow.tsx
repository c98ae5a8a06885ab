import { defaultAlertRules, displayNameOf, standingOf } from '@rigdeck/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HoldLabel } from '@/features/commands/components/HoldLabel';
import { ForeignPoolMark } from '@/features/pools/components/ForeignPool';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors, radius, shadows, space, tones } from '@/lib/theme';
import { AppText, Icon, IconTile, Pill, standingTones, Tappable } from '@/shared/components';
import { useCanSwitch, useFleet, useMachine } from '@/stores/fleet';
import { toggleSelected, useSelection } from '@/stores/selection';
import { faultsOf, hasWarning, warningsOf } from '../rules/faults';
import { figuresLine } from '../rules/row-wording';
import type { SortOrder } from '../rules/sorting';

interface MachineRowProps {
  id: string;
  maxTempC: number | null;
  order: SortOrder;
  compact: boolean;
}

/** It reads its own machine from the store, so a report renders this row and no other. */
export const MachineRow = memo(function MachineRow({
  id,
  maxTempC,
  order,
  compact,
}: MachineRowProps): ReactElement | null {
  const { t, locale } = useStrings(commonStrings);
  const navigation = useNavigation();
  const machine = useMachine(id);
  const canSwitch = useCanSwitch();
  const live = useFleet((fleet) => fleet.confirmed);
  const selecting = useSelection((selection) => selection.selecting);
  const selected = useSelection((selection) => selection.ids.has(id));
  if (!machine) return null;

  const standing = standingOf(machine);
  const [fault] = faultsOf(machine, maxTempC, locale);
  const toggle = (): void => toggleSelected(id);
  const warning = warningsOf(machine, locale).join(' · ');
  const tone = standing === 'online' && hasWarning(machine) ? 'warning' : standingTones[standing];
  const pill = <Pill label={t(standing)} tone={tone} />;
  // In full: names of one site differ only at their ends.
  const name = <AppText variant="strong">{displayNameOf(machine)}</AppText>;
  const figures = (
    <AppText
      variant={compact ? 'caption' : 'label'}
      tabular
      muted={!live || standing === 'offline'}
    >
      {figuresLine(machine, { order, maxTempC: maxTempC ?? defaultAlertRules.maxTempC }, locale)}
    </AppText>
  );
  return (
    <Tappable
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selecting ? selected : undefined}
      onPress={selecting ? toggle : () => navigation.navigate('MachineDetail', { machineId: id })}
      onLongPress={canSwitch ? toggle : undefined}
      style={[styles.row, compact && styles.compact, selected && styles.selected]}
    >
      {!compact && (
        <IconTile name="hardware-chip-outline" tone={tone === 'good' ? 'accent' : tone} size={40} />
      )}
      <View style={styles.words}>
        {compact ? (
          <View style={styles.identity}>
            <View style={styles.shrinking}>
              {name}
              {figures}
            </View>
            {pill}
          </View>
        ) : (
          <>
            {name}
            <View style={styles.identity}>
              <AppText variant="caption" muted numberOfLines={1}>
                {machine.serial}
              </AppText>
              {pill}
            </View>
            {figures}
          </>
        )}
        <ForeignPoolMark machine={machine} />
        {fault ? (
          <AppText variant="caption" color={colors.danger} numberOfLines={3}>
            {fault}
          </AppText>
        ) : null}
        {warning ? (
          <AppText variant="caption" color={tones.warning.text}>
            {warning}
          </AppText>
        ) : null}
        <HoldLabel machine={machine} />
      </View>
      {selecting ? (
        <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} />
      ) : (
        !compact && <Icon name="chevron-forward" size={16} color={colors.muted} />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    marginBottom: space.sm,
    padding: space.md - 2,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  compact: {
    marginBottom: space.xs,
    paddingVertical: space.xs + 1,
    paddingLeft: space.md,
    borderRadius: radius.cell,
  },
  shrinking: { flexShrink: 1 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  words: { flex: 1, gap: 1 },
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
