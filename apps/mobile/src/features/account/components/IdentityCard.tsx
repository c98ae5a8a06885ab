import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';
import { AppText, FigureCard } from '@/shared/components';
import { useSession } from '@/stores/session';
import { useAccountDetails } from '../hooks/use-account-queries';
import { accountStrings } from '../strings';

export function IdentityCard(): ReactElement {
  const { t, format } = useStrings(accountStrings);
  const email = useSession((session) => session.account?.email ?? '');
  const createdAt = useAccountDetails().data?.createdAt;
  return (
    <FigureCard>
      <View style={styles.row}>
        <View aria-hidden style={styles.initial}>
          <AppText variant="figure" maxFontSizeMultiplier={1}>
            {email.charAt(0).toUpperCase()}
          </AppText>
        </View>
        <View style={styles.words}>
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {email}
          </AppText>
          {createdAt ? (
            <AppText variant="caption" muted>
              {t('memberSince', { date: format.date(createdAt) })}
            </AppText>
          ) : null}
        </View>
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  initial: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell,
    backgroundColor: colors.accent,
  },
  words: { flex: 1, gap: 2 },
});
