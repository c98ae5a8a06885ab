import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import { AppText, IconTile } from '@/shared/components';
import { useAd, type AdSlot } from '../hooks/use-ad';
import { adStrings } from '../strings';

/** Lies in the page's flow, so it covers nothing, and takes no room until an ad has loaded. */
export function AdSlotView({ slot }: { slot?: AdSlot }): ReactElement | null {
  const { t } = useStrings(adStrings);
  const ad = useAd(slot);
  if (!ad) return null;
  return (
    <View role="complementary" aria-label={t('mark')} style={styles.banner}>
      <IconTile name="flash-outline" tone="neutral" />
      <View style={styles.words}>
        <View style={styles.headline}>
          <AppText variant="strong" style={styles.words}>
            {ad.headline}
          </AppText>
          <AppText variant="label" muted style={styles.mark}>
            {t('mark')}
          </AppText>
        </View>
        <AppText variant="caption" muted>
          {ad.body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  words: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mark: {
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
