import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors, radius, sizes, space, tones, type Tone } from '@/lib/theme';
import { AppText, standingTones, Tappable } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import type { FleetListState } from '../hooks/use-fleet-list';
import type { Group } from '../rules/list-entries';
import { fleetStrings } from '../strings';

const standings = ['online', 'offline', 'faulty', 'hibernating'] as const;
const groupTones: Record<Group, Tone> = { ...standingTones, warning: 'warning', held: 'info' };

interface CountChipProps {
  list: FleetListState;
  group: Group;
  label: string;
  count: string;
}

function CountChip({ list, group, label, count }: CountChipProps): ReactElement {
  const selected = group === list.group;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={`${label} ${count}`}
      onPress={() => list.choose({ group: selected ? null : group })}
      style={[styles.chip, !(group in standingTones) && styles.extra, selected && styles.selected]}
    >
      <View style={styles.count}>
        <View style={[styles.dot, { backgroundColor: tones[groupTones[group]].text }]} />
        <AppText variant={list.isCompact ? 'strong' : 'heading'} tabular>
          {count}
        </AppText>
      </View>
      <AppText variant="caption" muted={!selected}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Each count stands over its word, so that they share a line. Warnings and holds show only when there are any. */
export function GroupChips({ list }: { list: FleetListState }): ReactElement {
  const { t, locale, format } = useStrings(fleetStrings);
  // The server's counts, since a saved list may be partial.
  const whole = useFleet((fleet) => (list.site || list.search.trim() ? null : fleet.totals));
  const counts = { ...list.counts, ...whole };
  const chips = [
    ...standings.map((group) => ({ group, label: commonStrings[locale](group) })),
    ...(['warning', 'held'] as const)
      .filter((group) => counts[group] > 0 || group === list.group)
      .map((group) => ({ group, label: t(group) })),
  ];
  return (
    <View role="radiogroup" style={styles.chips}>
      {chips.map((chip) => (
        <CountChip
          key={chip.group}
          list={list}
          count={format.number(counts[chip.group])}
          {...chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs - 1 },
  chip: {
    flexGrow: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    paddingVertical: space.xs - 1,
    paddingHorizontal: 1,
    justifyContent: 'center',
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  extra: { maxWidth: '33%' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
