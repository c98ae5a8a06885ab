import { headlineTempC, standingOf, type Locale, type Machine } from '@rigdeck/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ForeignPoolMark } from '@/features/pools/components/ForeignPool';
import { formats } from '@/lib/format';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors, radius, shadows, space } from '@/lib/theme';
import {
  AppText,
  Icon,
  IconTile,
  StandingPill,
  standingTones,
  Tappable,
} from '@/shared/components';
import { useCanSwitch, useFleet, useMachine } from '@/stores/fleet';
import { toggleSelected, useSelection } from '@/stores/selection';
import { faultsOf } from '../rules/faults';
import { currentReport } from '../rules/figures';
import { fleetStrings } from '../strings';

function figuresLine(machine: Machine, locale: Locale): string {
  const [t, format] = [fleetStrings[locale], formats[locale]];
  const report = currentReport(machine);
  if (!report) {
    const { lastSeenAt } = machine;
    return lastSeenAt ? t('lastSeen', { when: format.dateTime(lastSeenAt) }) : t('neverSeen');
  }
  return [
    // The pill of a faulty machine does not say that it has been put to sleep.
    machine.status === 'faulty' && machine.mode === 'hibernating'
      ? commonStrings[locale]('hibernating')
      : format.hashrate(report.hashrateThs).text,
    format.temperature(headlineTempC(report)).text,
    report.starting ? t('starting') : format.power(report.powerW).text,
  ].join(' · ');
}

interface MachineRowProps {
  id: string;
  maxTempC: number | null;
}

/** It reads its own machine from the store, so a report renders this row and no other. */
export const MachineRow = memo(function MachineRow({
  id,
  maxTempC,
}: MachineRowProps): ReactElement | null {
  const { locale } = useStrings(fleetStrings);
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
  const tone = standing === 'online' ? 'accent' : standingTones[standing];
  return (
    <Tappable
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selecting ? selected : undefined}
      onPress={selecting ? toggle : () => navigation.navigate('MachineDetail', { machineId: id })}
      onLongPress={canSwitch ? toggle : undefined}
      style={[styles.row, selected && styles.selected]}
    >
      <IconTile name="hardware-chip-outline" tone={tone} size={40} />
      <View style={styles.words}>
        {/* In full and on its own line: names of one site differ only at their ends. */}
        <AppText variant="strong">{machine.name}</AppText>
        <View style={styles.identity}>
          <AppText variant="caption" muted numberOfLines={1}>
            {machine.name === machine.serial ? machine.model : machine.serial}
          </AppText>
          <StandingPill standing={standing} />
        </View>
        <AppText variant="label" tabular muted={!live || standing === 'offline'}>
          {figuresLine(machine, locale)}
        </AppText>
        <ForeignPoolMark machine={machine} />
        {fault ? (
          <AppText variant="caption" color={colors.danger} numberOfLines={3}>
            {fault}
          </AppText>
        ) : null}
      </View>
      {selecting ? (
        <Icon name={selected ? 'checkbox' : 'square-outline'} size={24} />
      ) : (
        <Icon name="chevron-forward" size={16} color={colors.muted} />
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
