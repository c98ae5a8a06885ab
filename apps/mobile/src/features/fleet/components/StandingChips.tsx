import type { Standing } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors, radius, space, tones } from '@/lib/theme';
import { AppText, standingTones, Tappable } from '@/shared/components';
import { useFleet } from '@/stores/fleet';
import type { StandingCounts } from '../rules/list-entries';

const standings: Standing[] = ['online', 'offline', 'faulty', 'hibernating'];

interface StandingChipsProps {
  /** Shown in place of the fleet's totals. */
  foundCounts: StandingCounts | null;
  chosen: Standing | null;
  onChoose: (standing: Standing | null) => void;
}

function CountChip({
  standing,
  foundCounts,
  chosen,
  onChoose,
}: StandingChipsProps & { standing: Standing }): ReactElement {
  const { t, format } = useStrings(commonStrings);
  const count = format.number(useFleet((fleet) => (foundCounts ?? fleet.totals)?.[standing]));
  const selected = standing === chosen;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={`${t(standing)} ${count}`}
      onPress={() => onChoose(selected ? null : standing)}
      style={[styles.chip, selected && styles.selected]}
    >
      <View style={styles.count}>
        <View style={[styles.dot, { backgroundColor: tones[standingTones[standing]].text }]} />
        <AppText variant="heading" tabular>
          {count}
        </AppText>
      </View>
      <AppText variant="caption" muted={!selected}>
        {t(standing)}
      </AppText>
    </Tappable>
  );
}

/** The count stands over its word, so that all four fit one line in either language. */
export function StandingChips(props: StandingChipsProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.chips}>
      {standings.map((standing) => (
        <CountChip key={standing} standing={standing} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 1 },
  chip: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.cell,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
