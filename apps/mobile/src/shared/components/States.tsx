import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '@/lib/api-error';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { colors, space } from '@/lib/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** A drawing in place of the icon. */
  art?: ReactNode;
  action?: { label: string; onPress: () => void; icon?: IconName; disabled?: boolean };
}

export function EmptyState({ title, message, icon, art, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {art ?? (icon && <IconTile name={icon} size={72} />)}
      <View style={styles.words}>
        <AppText variant="section" centered>
          {title}
        </AppText>
        {message ? (
          <AppText muted centered>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useStrings(commonStrings);
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.chartLine} aria-label={t('loading')} />
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t, locale } = useStrings(commonStrings);
  return (
    <EmptyState
      art={<IconTile name="cloud-offline-outline" tone="neutral" size={72} />}
      title={t('loadFailed')}
      message={describeError(error, locale)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Data that is at hand stays on the screen, also when fetching it again fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  words: { gap: space.xs, maxWidth: 300 },
});
