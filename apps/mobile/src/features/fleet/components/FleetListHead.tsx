import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AgentTroubleBanners } from '@/features/binding/components/AgentTroubleBanners';
import { ActiveBatches } from '@/features/commands/components/ActiveBatches';
import { FleetAdvice } from '@/features/alerts/components/FleetAdvice';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { AppText, Button, RoundButton, TextField } from '@/shared/components';
import { useCanSwitch } from '@/stores/fleet';
import { addToSelection, startSelecting, useSelection } from '@/stores/selection';
import type { FleetListState } from '../hooks/use-fleet-list';
import { fleetStrings } from '../strings';
import { FleetTotals } from './FleetTotals';
import { GroupChips } from './GroupChips';
import { SiteBanner } from './SiteBanner';
import { SiteChoice } from './SiteChoice';
import { SortChoice } from './SortChoice';

/** Further silent sites are marked in the site choice. */
const MOST_SITE_BANNERS = 3;

export function FleetListHead({ list }: { list: FleetListState }): ReactElement {
  const { t } = useStrings(fleetStrings);
  const { matching, isCompact, site, sites, choose } = list;
  const canSwitch = useCanSwitch();
  const selecting = useSelection((selection) => selection.selecting);
  // The totals shrink while searching, or the keyboard would cover the results.
  const [searching, setSearching] = useState(false);
  const endSearch = (): void => {
    Keyboard.dismiss();
    setSearching(false);
    choose({ search: '' });
  };
  const silentSites = (site ? [site] : sites).filter(({ silence }) => silence);
  const select = (
    <Button
      variant="plain"
      label={selecting ? t('selectMatching', { count: matching.length }) : t('select')}
      disabled={!canSwitch || matching.length === 0}
      onPress={selecting ? () => addToSelection(matching) : startSelecting}
      style={styles.select}
    />
  );
  return (
    <View style={list.canSort ? undefined : styles.spaced}>
      <View style={styles.head}>
        <SiteChoice list={list} />
        {silentSites.slice(0, MOST_SITE_BANNERS).map((silent) => (
          <SiteBanner key={silent.id} site={silent} />
        ))}
        {!searching && <FleetAdvice />}
        <AgentTroubleBanners />
        <ActiveBatches />
        <FleetTotals list={list} compact={isCompact || searching} />
        <View style={styles.line}>
          {!isCompact && <AppText variant="section">{t('machines')}</AppText>}
          {!isCompact && select}
          <View style={isCompact ? styles.search : styles.wide}>
            <TextField
              kind="search"
              icon="search"
              hideLabel
              label={t('search')}
              placeholder={t(isCompact ? 'searchShortExample' : 'searchExample')}
              value={list.search}
              onChangeText={(search) => choose({ search })}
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
          {isCompact && select}
        </View>
        <GroupChips list={list} />
      </View>
      {list.canSort && <SortChoice list={list} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm },
  spaced: { paddingBottom: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  select: { flexShrink: 1, marginLeft: 'auto' },
  search: { flexGrow: 1, flexBasis: 200 },
  wide: { width: '100%' },
});
