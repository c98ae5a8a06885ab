import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { Chip } from '@/shared/components';
import type { FleetListState } from '../hooks/use-fleet-list';
import { siteStrings } from '../site-strings';

export function SiteChoice({ list }: { list: FleetListState }): ReactElement | null {
  const { t } = useStrings(siteStrings);
  const { sites, site, choose } = list;
  if (sites.length < 2) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('site')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toTheEdges}
      contentContainerStyle={styles.chips}
    >
      <Chip label={t('allSites')} selected={!site} onPress={() => choose({ agentId: null })} />
      {sites.map(({ id, name, silence }) => (
        <Chip
          key={id}
          label={name}
          count={silence ? t('silent') : undefined}
          selected={id === site?.id}
          onPress={() => choose({ agentId: id })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -space.edge },
  chips: { gap: space.xs + 1, paddingHorizontal: space.edge },
});
