import type { Challenge } from '@rigdeck/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/lib/i18n';
import { placeName } from '@/lib/place-name';
import { colors, radius, space } from '@/lib/theme';
import { GroupRow, LocationCredit } from '@/shared/components';

/** Where the sign-in seems to come from, and on what. */
export function ChallengeOrigin({ challenge }: { challenge: Challenge }): ReactElement {
  const locale = useLocale();
  return (
    <View style={styles.origin}>
      <View style={styles.frame}>
        <GroupRow
          icon="location-outline"
          title={placeName(challenge.location, locale)}
          subtitle={challenge.deviceLabel}
        />
      </View>
      <LocationCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  // The credit's touch target is taller than its words.
  origin: { marginBottom: -space.md },
  frame: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.hairline,
  },
});
