import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActiveBatches } from '@/features/commands/components/ActiveBatches';
import { FleetAdvice } from '@/features/alerts/components/FleetAdvice';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Button, RoundButton, TextField } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { addToSelection, startSelecting, useSelection } from '@/stores/selection';
import type { ListFilter, StandingCounts } from '../rules/list-entries';
import { fleetStrings } from '../strings';
import { FleetDayCard } from './FleetDayCard';
import { FleetHero } from './FleetHero';
import { StandingChips } from './StandingChips';

interface FleetListHeadProps {
  filter: ListFilter;
  onChange: (change: Partial<ListFilter>) => void;
  foundCounts: StandingCounts | null;
  matching: readonly string[];
}

export function FleetListHead({
  filter,
  onChange,
  foundCounts,
  matching,
}: FleetListHeadProps): ReactElement {
  const { t } = useStrings(fleetStrings);
  const canSwitch = useCanSwitch();
  const selecting = useSelection((selection) => selection.selecting);
  // The totals make way while searching, or the keyboard would cover the results.
  const [searching, setSearching] = useState(false);
  const endSearch = (): void => {
    Keyboard.dismiss();
    setSearching(false);
    onChange({ search: '' });
  };
  return (
    <View style={styles.head}>
      {!searching && <FleetAdvice />}
      <ActiveBatches />
      <View>
        {!searching && <FleetHero />}
        {!searching && <FleetDayCard />}
        <View style={styles.title}>
          <AppText variant="section">{t('machines')}</AppText>
          <Button
            variant="plain"
            label={selecting ? t('selectMatching', { count: matching.length }) : t('select')}
            disabled={!canSwitch || matching.length === 0}
            onPress={selecting ? () => addToSelection(matching) : startSelecting}
          />
        </View>
        <TextField
          kind="search"
          icon="search"
          hideLabel
          label={t('search')}
          placeholder={t('searchExample')}
          value={filter.search}
          onChangeText={(search) => onChange({ search })}
          onFocus={() => setSearching(true)}
          trailing={
            searching && (
              <RoundButton
                variant="plain"
                icon="close"
                label={t('endSearch')}
                onPress={endSearch}
              />
            )
          }
        />
      </View>
      <StandingChips
        foundCounts={foundCounts}
        chosen={filter.standing}
        onChoose={(standing) => onChange({ standing })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm, paddingBottom: space.md },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.xs,
  },
});
