import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { sizes, space } from '@/lib/theme';
import { useSession } from '@/stores/session';
import { AppText } from './AppText';
import { RoundButton } from './Button';

interface TopBarProps {
  title?: string;
  /** What the screen is about, such as a machine. */
  subject?: string;
  onBack?: () => void;
}

/** The header of a stacked screen. With nothing behind it, as after a link, Back goes home. */
export function TopBar({ title, subject, onBack }: TopBarProps): ReactElement {
  const { t } = useStrings(commonStrings);
  const navigation = useNavigation();
  const home = useSession((session) => (session.phase === 'signedIn' ? 'Tabs' : 'SignIn'));
  const goBack = (): void =>
    navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: home }] });
  return (
    <View style={styles.bar}>
      <RoundButton icon="chevron-back" label={t('back')} onPress={onBack ?? goBack} />
      <View style={styles.centered}>
        {title ? (
          <AppText variant="section" centered numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        {subject ? (
          <AppText variant="caption" centered numberOfLines={1}>
            {subject}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

/** The header of a tab. */
export function TabTitle({
  title,
  subtitle,
  action,
}: {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        {subtitle ? <AppText muted>{subtitle}</AppText> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  text: { flex: 1 },
  centered: { flex: 1, marginRight: sizes.target + space.sm },
});
