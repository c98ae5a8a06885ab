import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { radius, space, tones } from '@/lib/theme';
import { AppText } from '@/shared/components';
import { useServerInfo } from '@/shared/hooks/use-server-info';
import { authStrings } from '../strings';

/** On a server with no SMTP, the code waits with its host. */
export function SpoolNotice({ email }: { email: string }): ReactElement | null {
  const { t } = useStrings(authStrings);
  if (useServerInfo()?.mail !== 'spool' || !email) return null;
  return (
    <View style={styles.notice}>
      <AppText variant="caption" color={tones.info.text}>
        {t('spooled')}
      </AppText>
      {/* The flag comes first, where no line ends. */}
      <AppText selectable variant="label" color={tones.info.text}>
        {`rigdeck mail --code ${email}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.cell,
    backgroundColor: tones.info.fill,
  },
});
